"""The dev server's settings, read from the environment with local defaults."""

import os
import sys
from pathlib import Path

from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from tailboard.config import Config, MailConfig, SmtpSecurity

SERVER_DIRECTORY = Path(__file__).parent.parent
LOOPBACK_HOST = "127.0.0.1"
DEV_SECRET_KEY = "tailboard-development-only-secret-key"


def get_api_port() -> int:
    return int(os.environ.get("API_PORT") or 5050)


def load_dev_config() -> Config:
    database_url = os.environ.get("DATABASE_URL") or "postgresql:///tailboard_dev"
    default_key_prefix = f"{_get_database_name(database_url)}_{get_api_port()}:"
    return Config(
        secret_key=os.environ.get("SECRET_KEY") or DEV_SECRET_KEY,
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL") or f"redis://{LOOPBACK_HOST}:6379/0",
        redis_key_prefix=os.environ.get("REDIS_KEY_PREFIX") or default_key_prefix,
        rate_limits_enabled=os.environ.get("DEV_RATE_LIMITS") != "off",
        # The browser preview is served from another port.
        allowed_socket_origin="*",
        mail=MailConfig(
            host=LOOPBACK_HOST,
            port=int(os.environ.get("MAIL_PORT") or 2525),
            security=SmtpSecurity.NONE,
            sender="Tailboard <no-reply@example.com>",
        ),
    )


def build_environment(config: Config) -> dict[str, str]:
    """Return the variables from which a child process loads `config`."""
    return {
        "SECRET_KEY": config.secret_key,
        "DATABASE_URL": config.database_url,
        "REDIS_URL": config.redis_url,
        "REDIS_KEY_PREFIX": config.redis_key_prefix,
        "MAIL_SERVER": config.mail.host,
        "MAIL_PORT": str(config.mail.port),
        "MAIL_SECURITY": config.mail.security,
        "MAIL_SENDER": config.mail.sender,
        "TRUSTED_PROXY_COUNT": str(config.trusted_proxy_count),
        "DEV_RATE_LIMITS": "on" if config.rate_limits_enabled else "off",
    }


def _get_database_name(database_url: str) -> str | None:
    try:
        return make_url(database_url).database
    except (ArgumentError, ValueError):
        sys.exit("DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST:PORT/DATABASE.")
