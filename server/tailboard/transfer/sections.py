"""The parts of an export besides the logbook. Import ignores them, so a file grants no role or membership."""

from collections.abc import Callable

from tailboard.accounts.models import User
from tailboard.accounts.schemas import DeviceSchema, UserSchema
from tailboard.auth.sessions import list_sessions


def _export_devices(user: User) -> object:
    return DeviceSchema(many=True).dump(list_sessions(user.id))


# Each function returns JSON-compatible data that belongs to the user, and nothing about anyone else.
EXPORT_SECTIONS: dict[str, Callable[[User], object]] = {
    "profile": UserSchema().dump,
    "devices": _export_devices,
}
