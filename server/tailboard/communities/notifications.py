from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam

from tailboard.auth.models import DeviceSession
from tailboard.communities.models import Membership
from tailboard.communities.schemas import CommunityEventSchema
from tailboard.realtime.devices import Device, load_devices, select_devices
from tailboard.realtime.emitter import emit_to_devices

MEMBER_DEVICES = (
    select_devices(~Membership.is_muted)
    .join(Membership, Membership.user_id == DeviceSession.user_id)
    .where(Membership.community_id == bindparam("community_id"))
)

_EVENT_SCHEMA = CommunityEventSchema()


def list_member_devices(community_id: UUID) -> list[Device]:
    return load_devices(MEMBER_DEVICES, community_id=community_id)


def notify_community_changed(community_id: UUID, devices: Sequence[Device]) -> None:
    emit_to_devices("community:update", _EVENT_SCHEMA.dump({"community_id": community_id}), devices)
