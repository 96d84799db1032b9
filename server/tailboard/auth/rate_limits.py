"""Limits on guessing passwords and on sending mail.

Any client's requests count against a limit per email. Each such limit is therefore paired with a much
lower one per email and client, so that a single client cannot exhaust it and lock the account's owner out.
"""

from http import HTTPStatus

from flask import Response, request
from marshmallow import EXCLUDE, Schema, ValidationError

from tailboard.api import load_json_body
from tailboard.auth.codes import compute_keyed_hash
from tailboard.auth.schemas import CodeResendSchema, PasswordResetRequestSchema
from tailboard.errors import InvalidInputError
from tailboard.rate_limits import get_client_key, get_user_key, limiter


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


def _get_email_and_client_key() -> str:
    return f"{_get_email_key()}:{get_client_key()}"


def _get_challenge_key() -> str:
    return _get_body_key(CodeResendSchema, "challenge_id")


def _is_successful(response: Response) -> bool:
    return response.status_code == HTTPStatus.OK


def _is_unauthorized(response: Response) -> bool:
    return response.status_code == HTTPStatus.UNAUTHORIZED


# High enough for a class of students who register together from one IP address.
limit_per_client = limiter.limit("60/minute;600/hour")

limit_mail_per_email = limiter.limit("20/hour;60/day", key_func=_get_email_key, deduct_when=_is_successful)

limit_mail_per_email_and_client = limiter.limit(
    "5/hour;15/day", key_func=_get_email_and_client_key, deduct_when=_is_successful
)

limit_mail_per_challenge = limiter.limit("5/hour", key_func=_get_challenge_key)

limit_wrong_passwords_per_email = limiter.limit(
    "100/hour", key_func=_get_email_key, deduct_when=_is_unauthorized
)

limit_wrong_passwords_per_email_and_client = limiter.limit(
    "10 per 15 minutes;20/hour", key_func=_get_email_and_client_key, deduct_when=_is_unauthorized
)

limit_password_checks_per_user = limiter.shared_limit(
    "10 per 15 minutes", scope="password_checks", key_func=get_user_key
)
