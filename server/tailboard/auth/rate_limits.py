"""Limits on guessing passwords and on sending mail."""

from http import HTTPStatus

from flask import request
from marshmallow import EXCLUDE, Schema, ValidationError

from tailboard.api import load_json_body
from tailboard.auth.codes import compute_keyed_hash
from tailboard.auth.schemas import CodeResendSchema, PasswordResetRequestSchema
from tailboard.errors import InvalidInputError
from tailboard.rate_limits import get_user_key, limiter


def _get_body_key(schema: type[Schema], field_name: str) -> str:
    """Key on the parsed value, so that every spelling shares one count, and keep the value out of Redis."""
    try:
        value = schema(unknown=EXCLUDE).load(load_json_body(request))[field_name]
    except (InvalidInputError, ValidationError):
        # The view refuses this request and reports the errors of all its fields.
        return "invalid"
    return compute_keyed_hash(f"{field_name}:{value}")


def _get_email_key() -> str:
    return _get_body_key(PasswordResetRequestSchema, "email")


def _get_challenge_key() -> str:
    return _get_body_key(CodeResendSchema, "challenge_id")


# High enough for a class of students who register together from one IP address.
limit_per_client = limiter.limit("60/minute;600/hour")

limit_mail_per_email = limiter.limit(
    "5/hour;15/day",
    key_func=_get_email_key,
    deduct_when=lambda response: response.status_code == HTTPStatus.OK,
)

limit_mail_per_challenge = limiter.limit("5/hour", key_func=_get_challenge_key)

limit_wrong_passwords_per_email = limiter.limit(
    "10 per 15 minutes",
    key_func=_get_email_key,
    deduct_when=lambda response: response.status_code == HTTPStatus.UNAUTHORIZED,
)

limit_password_checks_per_user = limiter.shared_limit(
    "10 per 15 minutes", scope="password_checks", key_func=get_user_key
)
