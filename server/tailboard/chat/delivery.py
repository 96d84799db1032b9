"""Sends a committed message to the devices that may see it at that moment."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import exists, select

from tailboard.accounts.models import User
from tailboard.auth.models import DeviceSession
from tailboard.auth.sessions import is_session_active
from tailboard.chat.models import Channel, Message
from tailboard.chat.schemas import MessageSchema
from tailboard.chat.views import build_message_view
from tailboard.communities.models import Membership
from tailboard.database import db
from tailboard.moderation.blocks import is_blocked
from tailboard.push.models import PushToken
from tailboard.push.sender import PushType
from tailboard.push.service import queue_push_for_registered_users
from tailboard.realtime.emitter import emit_to_sessions
from tailboard.support.access import is_participant
from tailboard.support.models import SupportRequest

_MESSAGE_SCHEMA = MessageSchema()


class RecipientDevice(NamedTuple):
    session_id: UUID
    user_id: UUID
    accepts_push: bool


def deliver_message(channel: Channel, message: Message) -> None:
    devices = _list_recipient_devices(channel, message.author_id)
    author_devices = [device for device in devices if device.user_id == message.author_id]
    other_devices = [device for device in devices if device.user_id != message.author_id]

    payload = _MESSAGE_SCHEMA.dump(build_message_view(message, channel, message.author_id))
    emit_to_sessions("message", {**payload, "is_own": False}, [device.session_id for device in other_devices])
    emit_to_sessions("message", payload, [device.session_id for device in author_devices])
    if not message.is_deleted:
        push_type = PushType.SUPPORT_MESSAGE if channel.community_id is None else PushType.COMMUNITY_MESSAGE
        user_ids = {device.user_id for device in other_devices if device.accepts_push}
        queue_push_for_registered_users(push_type, channel.id, list(user_ids))


def _list_recipient_devices(channel: Channel, author_id: UUID) -> list[RecipientDevice]:
    """One query serves both the events and the push, because it runs for every message."""
    has_push_token = exists().where(PushToken.session_id == DeviceSession.id)
    if channel.community_id is not None:
        query = (
            select(DeviceSession.id, DeviceSession.user_id, has_push_token & ~Membership.is_muted)
            .join_from(DeviceSession, Membership, Membership.user_id == DeviceSession.user_id)
            .where(Membership.community_id == channel.id)
            .where(~is_blocked(blocker_id=Membership.user_id, blocked_id=author_id))
        )
    else:
        query = (
            select(DeviceSession.id, DeviceSession.user_id, has_push_token)
            .join_from(DeviceSession, User)
            .join(SupportRequest, is_participant())
            .where(SupportRequest.id == channel.id)
        )
    return [RecipientDevice(*row) for row in db.session.execute(query.where(is_session_active()))]
