from collections.abc import Sequence
from uuid import UUID

from flask import current_app
from flask_socketio import SocketIO

from tailboard.realtime.devices import Device


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def emit_to_devices(event: str, payload: dict[str, object], devices: Sequence[Device]) -> None:
    """Emit to the sockets of `devices`, on any server process. Call it after the commit."""
    rooms = [get_session_room(device.session_id) for device in devices]
    # Socket.IO treats an empty list as "every connected client".
    if not rooms:
        return
    socketio: SocketIO = current_app.extensions["socketio"]
    socketio.emit(event, payload, to=rooms)  # type: ignore[arg-type]  # The stubs omit room lists.
