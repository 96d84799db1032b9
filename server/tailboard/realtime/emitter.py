from collections.abc import Sequence
from uuid import UUID

from flask import current_app
from flask_socketio import SocketIO
from sqlalchemy import select

from tailboard.auth.models import DeviceSession
from tailboard.auth.sessions import is_session_active
from tailboard.database import db


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def emit_to_users(event: str, payload: dict[str, object], user_ids: Sequence[UUID]) -> None:
    """Emit to each device that is signed in now, on any server process. Call it after the commit."""
    session_ids = db.session.scalars(
        select(DeviceSession.id).where(DeviceSession.user_id.in_(user_ids), is_session_active())
    )
    emit_to_sessions(event, payload, session_ids.all())


def emit_to_sessions(event: str, payload: dict[str, object], session_ids: Sequence[UUID]) -> None:
    rooms = [get_session_room(session_id) for session_id in session_ids]
    # Socket.IO treats an empty list as "every connected client".
    if not rooms:
        return
    socketio: SocketIO = current_app.extensions["socketio"]
    socketio.emit(event, payload, to=rooms)  # type: ignore[arg-type]  # The stubs omit room lists.
