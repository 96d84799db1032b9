"""Signed session tokens."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from tailboard.accounts.models import User
from tailboard.auth.models import DeviceSession
from tailboard.database import db
from tailboard.sync.cursors import get_latest_cursor


def create_token(session: DeviceSession, lifetime: timedelta) -> str:
    claims = {"sid": str(session.id), "epoch": get_latest_cursor().epoch.hex}
    token: str = create_access_token(str(session.user_id), expires_delta=lifetime, additional_claims=claims)
    return token


def read_claims(token: str) -> dict[str, Any]:
    """Return no claims when `token` is malformed, forged or expired."""
    try:
        return decode_token(token)
    except (PyJWTError, JWTExtendedException, UnicodeError):
        return {}


def find_lost_user_id(token: str) -> UUID | None:
    """Return the user id in `token` if a backup that lacks this user was restored after it was issued."""
    claims = read_claims(token)
    if "epoch" not in claims or claims["epoch"] == get_latest_cursor().epoch.hex:
        return None
    user_id = UUID(claims["sub"])
    return None if db.session.get(User, user_id) else user_id
