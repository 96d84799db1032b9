"""Device sessions."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.exc import StaleDataError

from tailboard.accounts.models import User
from tailboard.auth.models import DeviceSession
from tailboard.auth.tokens import create_token
from tailboard.clock import get_current_time
from tailboard.database import CURRENT_TIME, db
from tailboard.errors import UnauthorizedError

SESSION_LIFETIME = timedelta(days=90)


@dataclass(frozen=True)
class SessionGrant:
    token: str
    user: User


def is_session_active() -> ColumnElement[bool]:
    """The query condition for a session that has not expired. A revoked session has no row."""
    return DeviceSession.expires_at > CURRENT_TIME


_ACTIVE_SESSION = (
    select(DeviceSession)
    .filter_by(id=bindparam("session_id"), user_id=bindparam("user_id"))
    .where(is_session_active())
    .options(joinedload(DeviceSession.user, innerjoin=True))
)


def create_session(user_id: UUID, device_name: str | None) -> SessionGrant:
    session = DeviceSession(user_id=user_id, device_name=device_name or None)
    db.session.add(session)
    return renew_session(session)


def renew_session(session: DeviceSession) -> SessionGrant:
    """Extend `session` and commit. Earlier tokens stay valid, so a lost response signs nobody out."""
    session.last_used_at = get_current_time()
    session.expires_at = session.last_used_at + SESSION_LIFETIME
    try:
        db.session.commit()
    except StaleDataError:
        # Another device revoked the session after this request was authenticated.
        raise UnauthorizedError() from None
    return SessionGrant(create_token(session, SESSION_LIFETIME), session.user)


def find_active_session(user_id: UUID, session_id: UUID) -> DeviceSession | None:
    return db.session.scalar(_ACTIVE_SESSION, {"user_id": user_id, "session_id": session_id})


def list_sessions(user_id: UUID) -> Sequence[DeviceSession]:
    return db.session.scalars(
        select(DeviceSession)
        .where(DeviceSession.user_id == user_id, is_session_active())
        .order_by(DeviceSession.last_used_at.desc())
    ).all()


def revoke_session(user_id: UUID, session_id: UUID) -> None:
    """Do nothing when `user_id` has no such session, so that a retry succeeds."""
    db.session.execute(
        delete(DeviceSession).where(DeviceSession.user_id == user_id, DeviceSession.id == session_id)
    )
    db.session.commit()


def delete_user_sessions(user_id: UUID, *, excluded_session_id: UUID | None = None) -> None:
    db.session.execute(
        delete(DeviceSession).where(
            DeviceSession.user_id == user_id, DeviceSession.id.is_distinct_from(excluded_session_id)
        )
    )
