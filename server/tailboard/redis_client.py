"""The Redis client, and the timeouts that every Redis connection on the request path shares."""

from flask import Flask, current_app
from redis import Redis

from tailboard.config import Config

REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 5}


def init_redis(app: Flask, config: Config) -> None:
    app.extensions["tailboard.redis"] = Redis.from_url(config.redis_url, **REDIS_TIMEOUT_OPTIONS)


def get_redis() -> Redis:
    """Return the client. Callers start each key with `Config.redis_key_prefix`."""
    client: Redis = current_app.extensions["tailboard.redis"]
    return client
