"""Device sessions and their tokens."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from tailboard.accounts.models import User
from tailboard.auth.models import DeviceSession
from tailboard.clock import get_current_time
from tailboard.database import db

SESSION_LIFETIME = timedelta(days=90)


@dataclass(frozen=True)
class SessionGrant:
    token: str
    user: User


def is_session_active() -> ColumnElement[bool]:
    """The query condition for a session that has not expired. A revoked session has no row."""
    return DeviceSession.expires_at > get_current_time()


def create_session(user_id: UUID, device_name: str | None) -> SessionGrant:
    session = DeviceSession(user_id=user_id, device_name=device_name)
    db.session.add(session)
    return renew_session(session)


def renew_session(session: DeviceSession) -> SessionGrant:
    """Extend `session` and commit. Earlier tokens stay valid, so a lost response signs nobody out."""
    session.last_used_at = get_current_time()
    session.expires_at = session.last_used_at + SESSION_LIFETIME
    db.session.commit()
    token = create_access_token(
        str(session.user_id), expires_delta=SESSION_LIFETIME, additional_claims={"sid": str(session.id)}
    )
    return SessionGrant(token, session.user)


def find_session(token: str) -> DeviceSession | None:
    """Return None when `token` is malformed, forged, expired or revoked."""
    try:
        session_id = decode_token(token).get("sid")
    except (PyJWTError, JWTExtendedException, UnicodeError):
        return None
    return db.session.scalar(
        select(DeviceSession)
        .where(DeviceSession.id == session_id, is_session_active())
        .options(joinedload(DeviceSession.user, innerjoin=True))
    )
