from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from sqlalchemy import CompoundSelect, bindparam, select, union_all

from tailboard.accounts.models import User
from tailboard.auth.models import DeviceSession
from tailboard.realtime.devices import Device, load_devices, select_devices
from tailboard.realtime.emitter import emit_to_devices
from tailboard.support.access import is_offered
from tailboard.support.models import SupportRequest
from tailboard.support.schemas import SupportRequestEventSchema

_EVENT_SCHEMA = SupportRequestEventSchema()

_IS_REQUEST = SupportRequest.id == bindparam("request_id")
_VIEWER_IDS: CompoundSelect[UUID | None] = union_all(
    select(SupportRequest.requester_id).where(_IS_REQUEST),
    select(SupportRequest.supporter_id).where(_IS_REQUEST),
    select(User.id).join(SupportRequest, is_offered()).where(_IS_REQUEST),
)
_VIEWER_DEVICES = select_devices().where(DeviceSession.user_id.in_(_VIEWER_IDS))


def list_viewer_devices(request: SupportRequest) -> list[Device]:
    """Call it before a transition, to include the supporters from whose inbox the request disappears."""
    return load_devices(_VIEWER_DEVICES, request_id=request.id)


def emit_request_event(
    event: Literal["request:new", "request:update", "reminder"],
    request: SupportRequest,
    devices: Sequence[Device],
) -> None:
    emit_to_devices(event, _EVENT_SCHEMA.dump(request), devices)
