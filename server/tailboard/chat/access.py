"""Who can read a channel and write to it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, or_, select

from tailboard.chat.models import Channel, Message
from tailboard.communities.access import require_member
from tailboard.database import db
from tailboard.errors import NotFoundError
from tailboard.moderation.blocks import UserIdExpression, is_blocked
from tailboard.support.access import require_participant
from tailboard.support.models import ACTIVE_STATES

_CHANNEL = select(Channel).filter_by(id=bindparam("channel_id")).execution_options(populate_existing=True)
_LOCKED_CHANNEL = _CHANNEL.with_for_update(key_share=True)


@dataclass(frozen=True)
class ChannelAccess:
    channel: Channel
    can_send: bool
    is_admin: bool


def get_channel(channel_id: UUID, *, for_update: bool = False) -> Channel:
    """The caller authorizes channel_id. for_update locks Channel.revision."""
    channel = db.session.scalar(_LOCKED_CHANNEL if for_update else _CHANNEL, {"channel_id": channel_id})
    if channel is None:
        raise NotFoundError()
    return channel


def require_channel_access(user_id: UUID, channel_id: UUID, *, for_update: bool = False) -> ChannelAccess:
    """Raise NotFoundError unless the user can read the channel."""
    channel = get_channel(channel_id, for_update=for_update)
    if channel.community_id is not None:
        community = require_member(user_id, channel_id)
        return ChannelAccess(channel, can_send=True, is_admin=community.admin_id == user_id)
    request = require_participant(user_id, channel_id)
    return ChannelAccess(channel, can_send=request.state in ACTIVE_STATES, is_admin=False)


def is_message_visible(user_id: UserIdExpression) -> ColumnElement[bool]:
    """SQL condition on Channel and Message.

    Blocks apply only in communities: a message missing from a support thread would identify its author.
    """
    return or_(Channel.community_id.is_(None), ~is_blocked(blocker_id=user_id, blocked_id=Message.author_id))
