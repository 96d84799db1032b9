"""Settings that differ between deployments."""

from dataclasses import dataclass, field
from enum import StrEnum

from flask import Flask, current_app


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


@dataclass(frozen=True, kw_only=True)
class MailConfig:
    host: str
    port: int
    security: SmtpSecurity
    sender: str
    username: str | None = None
    password: str | None = field(default=None, repr=False)


@dataclass(frozen=True, kw_only=True)
class CompanionConfig:
    url: str = field(repr=False)
    model: str
    api_key: str | None = field(default=None, repr=False)
    timeout_seconds: float = 25


@dataclass(frozen=True, kw_only=True)
class Config:
    secret_key: str = field(repr=False)
    database_url: str = field(repr=False)
    redis_url: str = field(repr=False)
    # Starts the name of every Redis key, queue and channel. It includes the trailing separator.
    redis_key_prefix: str
    mail: MailConfig
    companion: CompanionConfig | None = None
    trusted_proxy_count: int = 0
    rate_limits_enabled: bool = True
    # None allows only the API's own origin, which is the one that React Native sends.
    allowed_socket_origin: str | None = None


def init_config(app: Flask, config: Config) -> None:
    app.extensions["tailboard.config"] = config


def get_config() -> Config:
    config: Config = current_app.extensions["tailboard.config"]
    return config
