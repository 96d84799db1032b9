"""Exits with one line that names the variable to fix when the dev server cannot start."""

import sys

from redis import Redis, RedisError
from sqlalchemy.exc import OperationalError

from dev.databases import connect_to_maintenance_database
from dev.processes import is_port_open
from tailboard.redis_client import REDIS_TIMEOUT_OPTIONS


def check_postgresql(database_url: str) -> None:
    try:
        connect_to_maintenance_database(database_url).close()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL to its address. ({reason})")


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, **REDIS_TIMEOUT_OPTIONS) as client:
            client.ping()
    except (RedisError, ValueError) as error:
        sys.exit(f"Cannot connect to Redis. Start it, or set REDIS_URL to its address. ({error})")


def check_port_is_free(variable_name: str, port: int) -> None:
    if is_port_open(port):
        sys.exit(f"Port {port} is in use. Stop the process that uses it, or set {variable_name}.")
