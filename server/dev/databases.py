"""Creates, migrates and drops the databases of the dev server, tests and benchmarks."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace

import alembic.command
import alembic.config
from redis import Redis
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from dev.settings import SERVER_DIRECTORY, load_dev_config
from tailboard.config import Config
from tailboard.database import CONNECT_TIMEOUT_SECONDS, build_engine_url


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def connect_as_owner(database_url: str) -> Connection:
    """Open an autocommit connection that row-level security does not restrict."""
    engine = create_engine(
        build_engine_url(database_url),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    return engine.connect()


def connect_to_maintenance_database(server_url: str) -> Connection:
    return connect_as_owner(replace_database_name(server_url, "postgres"))


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"))


def build_alembic_config(database_url: str) -> alembic.config.Config:
    return alembic.config.Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    alembic.command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on the server of `server_url`, then drop it."""
    name = f"tailboard_temp_{secrets.token_hex(6)}"
    database_url = replace_database_name(server_url, name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_maintenance_database(server_url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def delete_redis_keys(redis_url: str, key_prefix: str) -> None:
    with Redis.from_url(redis_url) as client:
        for key in client.scan_iter(match=f"{key_prefix}*", count=1000):
            client.delete(key)


@contextmanager
def create_temporary_redis_prefix(redis_url: str) -> Iterator[str]:
    """Yield an unused key prefix, then delete its keys."""
    key_prefix = f"tailboard_temp_{secrets.token_hex(6)}:"
    try:
        yield key_prefix
    finally:
        delete_redis_keys(redis_url, key_prefix)


@contextmanager
def create_temporary_config() -> Iterator[Config]:
    """Yield the dev config with its own migrated database, Redis key prefix and secret key."""
    config = load_dev_config()
    with (
        create_temporary_database(config.database_url) as database_url,
        create_temporary_redis_prefix(config.redis_url) as redis_key_prefix,
    ):
        migrate_database(database_url)
        yield replace(
            config,
            secret_key=secrets.token_hex(32),
            database_url=database_url,
            redis_key_prefix=redis_key_prefix,
        )
