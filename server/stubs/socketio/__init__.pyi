"""The part of python-socketio that the server uses. The package ships no type information."""

from collections.abc import Mapping

class RedisManager:
    def __init__(self, url: str, *, channel: str, redis_options: Mapping[str, object]) -> None: ...
