"""Commits a message and sends it to the devices that may see it at that moment."""

from sqlalchemy import bindparam, exists, select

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

_HAS_PUSH_TOKEN = exists().where(PushToken.session_id == DeviceSession.id)
_DEVICES = select(DeviceSession.id.label("session_id"), DeviceSession.user_id).where(is_session_active())
_COMMUNITY_DEVICES = (
    _DEVICES.add_columns((_HAS_PUSH_TOKEN & ~Membership.is_muted).label("accepts_push"))
    .join_from(DeviceSession, Membership, Membership.user_id == DeviceSession.user_id)
    .where(Membership.community_id == bindparam("channel_id"))
    .where(~is_blocked(blocker_id=Membership.user_id, blocked_id=bindparam("author_id")))
)
_THREAD_DEVICES = (
    _DEVICES.add_columns(_HAS_PUSH_TOKEN.label("accepts_push"))
    .join_from(DeviceSession, User)
    .join(SupportRequest, is_participant())
    .where(SupportRequest.id == bindparam("channel_id"))
)


def commit_and_deliver_message(channel: Channel, message: Message, *, with_push: bool) -> None:
    """No query follows the commit, so a database failure cannot leave a stored message unemitted."""
    is_community = channel.community_id is not None
    devices = db.session.execute(
        _COMMUNITY_DEVICES if is_community else _THREAD_DEVICES,
        {"channel_id": channel.id, "author_id": message.author_id},
    ).all()
    payload = _MESSAGE_SCHEMA.dump(build_message_view(message, channel, message.author_id))
    db.session.commit()

    author_devices = [device for device in devices if device.user_id == message.author_id]
    other_devices = [device for device in devices if device.user_id != message.author_id]
    emit_to_sessions("message", {**payload, "is_own": False}, [device.session_id for device in other_devices])
    emit_to_sessions("message", payload, [device.session_id for device in author_devices])
    if with_push:
        push_type = PushType.COMMUNITY_MESSAGE if is_community else PushType.SUPPORT_MESSAGE
        user_ids = {device.user_id for device in other_devices if device.accepts_push}
        queue_push_for_registered_users(push_type, channel.id, list(user_ids))
