"""Commits a message and sends it to the devices that may see it at that moment."""

from uuid import UUID

from sqlalchemy import bindparam

from tailboard.accounts.models import User
from tailboard.chat.models import Channel, Message
from tailboard.chat.schemas import MessageSchema
from tailboard.chat.views import build_message_view
from tailboard.communities.models import Membership
from tailboard.communities.notifications import MEMBER_DEVICES
from tailboard.database import db
from tailboard.moderation.blocks import is_blocked
from tailboard.push.sender import PushType
from tailboard.push.service import enqueue_push
from tailboard.realtime.devices import Device, load_devices, partition_devices, select_devices
from tailboard.realtime.emitter import emit_to_devices
from tailboard.support.access import is_participant
from tailboard.support.models import SupportRequest

_MESSAGE_SCHEMA = MessageSchema()

_COMMUNITY_DEVICES = MEMBER_DEVICES.where(
    ~is_blocked(blocker_id=Membership.user_id, blocked_id=bindparam("author_id"))
)
_THREAD_DEVICES = (
    select_devices()
    .join(User)
    .join(SupportRequest, is_participant())
    .where(SupportRequest.id == bindparam("request_id"))
)


def commit_and_deliver_message(channel: Channel, message: Message, *, with_push: bool) -> None:
    """No query follows the commit, so a database failure cannot leave a stored message unemitted."""
    devices = _list_recipient_devices(channel, message.author_id)
    payload = _MESSAGE_SCHEMA.dump(build_message_view(message, channel, message.author_id))
    db.session.commit()

    author_devices, other_devices = partition_devices(devices, message.author_id)
    emit_to_devices("message", {**payload, "is_own": False}, other_devices)
    emit_to_devices("message", payload, author_devices)
    if with_push:
        push_type = PushType.COMMUNITY_MESSAGE if channel.community_id else PushType.SUPPORT_MESSAGE
        enqueue_push(push_type, channel.id, other_devices)


def _list_recipient_devices(channel: Channel, author_id: UUID) -> list[Device]:
    if channel.community_id is None:
        return load_devices(_THREAD_DEVICES, request_id=channel.id)
    return load_devices(_COMMUNITY_DEVICES, community_id=channel.id, author_id=author_id)
