"""Keeps the SMTP sink's mail in Redis, where the API process can read it."""

import json
from datetime import timedelta
from typing import TypedDict, cast

from redis import Redis

from tailboard.config import Config

RETENTION = timedelta(hours=1)


class StoredMail(TypedDict):
    subject: str
    body: str


class Mailbox:
    def __init__(self, config: Config) -> None:
        self._redis = Redis.from_url(config.redis_url)
        self._key_prefix = config.redis_key_prefix

    def add_mail(self, recipient: str, mail: StoredMail) -> None:
        self._redis.lpush(self._build_key(recipient), json.dumps(mail))
        self._redis.expire(self._build_key(recipient), RETENTION)

    def list_mail(self, recipient: str) -> list[StoredMail]:
        """Return the mail of `recipient`, newest first."""
        values = cast(list[bytes], self._redis.lrange(self._build_key(recipient), 0, -1))
        return [json.loads(value) for value in values]

    def _build_key(self, recipient: str) -> str:
        return f"{self._key_prefix}mail:{recipient.lower()}"
