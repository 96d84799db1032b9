"""The dev server's settings, read from the environment with local defaults."""

import os
from pathlib import Path

from sqlalchemy import make_url

from tailboard.config import Config, MailConfig, SmtpSecurity

SERVER_DIRECTORY = Path(__file__).parent.parent
LOOPBACK_HOST = "127.0.0.1"
DEV_SECRET_KEY = "tailboard-development-only-secret-key"


def get_api_port() -> int:
    return int(os.environ.get("API_PORT") or 5050)


def load_dev_config() -> Config:
    database_url = os.environ.get("DATABASE_URL") or "postgresql:///tailboard_dev"
    default_key_prefix = f"{make_url(database_url).database}_{get_api_port()}:"
    return Config(
        secret_key=os.environ.get("SECRET_KEY") or DEV_SECRET_KEY,
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL") or f"redis://{LOOPBACK_HOST}:6379/0",
        redis_key_prefix=os.environ.get("REDIS_KEY_PREFIX") or default_key_prefix,
        mail=MailConfig(
            host=LOOPBACK_HOST,
            port=int(os.environ.get("MAIL_PORT") or 2525),
            security=SmtpSecurity.NONE,
            sender="Tailboard <no-reply@example.com>",
        ),
    )
