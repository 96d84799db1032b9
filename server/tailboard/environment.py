"""Reads and checks the production settings. `.env.example` describes each variable."""

from collections.abc import Mapping

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from tailboard.config import CompanionConfig, Config, MailConfig, SmtpSecurity
from tailboard.errors import flatten_field_errors

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "example", "password", "secret", "tailboard")


class ConfigError(Exception):
    """Its message names each missing or invalid variable, without the value."""


def _validate_secret(secret: str) -> None:
    if (
        len(secret) < MIN_SECRET_LENGTH
        or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTERS
        or any(word in secret.lower() for word in PLACEHOLDER_WORDS)
    ):
        raise ValidationError(
            f"Must be at least {MIN_SECRET_LENGTH} random characters. Use `openssl rand -hex 32`."
        )


def _validate_database_url(database_url: str) -> None:
    error = ValidationError("Must be a postgresql:// URL.")
    try:
        backend_name = make_url(database_url).get_backend_name()
    except (ArgumentError, ValueError):
        raise error from None
    if backend_name not in ("postgres", "postgresql"):
        raise error


class EnvironmentSchema(Schema):
    SECRET_KEY = fields.String(required=True, validate=_validate_secret)
    DATABASE_URL = fields.String(required=True, validate=_validate_database_url)
    REDIS_URL = fields.String(
        required=True, validate=validate.Regexp("rediss?://", error="Must be a redis:// or rediss:// URL.")
    )
    REDIS_KEY_PREFIX = fields.String(load_default="tailboard:")
    MAIL_SERVER = fields.String(required=True)
    MAIL_PORT = fields.Integer(load_default=587, validate=validate.Range(1, 65535))
    MAIL_SECURITY = fields.Enum(SmtpSecurity, by_value=True, load_default=SmtpSecurity.STARTTLS)
    MAIL_SENDER = fields.String(required=True)
    MAIL_USERNAME = fields.String(load_default=None)
    MAIL_PASSWORD = fields.String(load_default=None)
    COMPANION_URL = fields.Url(load_default=None, schemes={"http", "https"}, require_tld=False)
    COMPANION_MODEL = fields.String(load_default="default")
    COMPANION_API_KEY = fields.String(load_default=None)
    # No default: too low makes all clients share one rate limit, and too high lets them forge addresses.
    TRUSTED_PROXY_COUNT = fields.Integer(required=True, validate=validate.Range(min=0))


def load_config(environment: Mapping[str, str]) -> Config:
    """An empty variable counts as unset."""
    try:
        values = EnvironmentSchema(unknown=EXCLUDE).load(
            {name: value for name, value in environment.items() if value}
        )
    except ValidationError as error:
        problems = flatten_field_errors(error.messages).items()
        raise ConfigError("\n".join(f"{name}: {messages[0]}" for name, messages in problems)) from None
    companion = None
    if values["COMPANION_URL"]:
        companion = CompanionConfig(
            url=values["COMPANION_URL"], model=values["COMPANION_MODEL"], api_key=values["COMPANION_API_KEY"]
        )
    return Config(
        secret_key=values["SECRET_KEY"],
        database_url=values["DATABASE_URL"],
        redis_url=values["REDIS_URL"],
        redis_key_prefix=values["REDIS_KEY_PREFIX"],
        trusted_proxy_count=values["TRUSTED_PROXY_COUNT"],
        companion=companion,
        mail=MailConfig(
            host=values["MAIL_SERVER"],
            port=values["MAIL_PORT"],
            security=values["MAIL_SECURITY"],
            sender=values["MAIL_SENDER"],
            username=values["MAIL_USERNAME"],
            password=values["MAIL_PASSWORD"],
        ),
    )
