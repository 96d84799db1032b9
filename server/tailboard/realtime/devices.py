"""The signed-in devices to which an event or a push is addressed."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, select

from tailboard.auth.models import DeviceSession
from tailboard.auth.sessions import is_session_active
from tailboard.database import db
from tailboard.push.models import PushToken


class Device(NamedTuple):
    session_id: UUID
    user_id: UUID
    accepts_push: bool


DeviceQuery = Select[UUID, UUID, bool]


def select_devices(*push_conditions: ColumnElement[bool]) -> DeviceQuery:
    """Select the devices of every user. One accepts pushes if it has a token and `push_conditions` hold."""
    has_push_token = exists().where(PushToken.session_id == DeviceSession.id)
    return (
        select(DeviceSession.id, DeviceSession.user_id, and_(has_push_token, *push_conditions))
        .select_from(DeviceSession)
        .where(is_session_active())
    )


def load_devices(query: DeviceQuery, **parameters: UUID) -> list[Device]:
    return [Device(*row) for row in db.session.execute(query, parameters)]


def partition_devices(devices: Sequence[Device], user_id: UUID) -> tuple[list[Device], list[Device]]:
    """Return the devices of `user_id`, and those of the other users."""
    return (
        [device for device in devices if device.user_id == user_id],
        [device for device in devices if device.user_id != user_id],
    )
