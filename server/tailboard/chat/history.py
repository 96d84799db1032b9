from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select

from tailboard.chat.access import is_message_visible, require_channel_access
from tailboard.chat.models import Channel, Message
from tailboard.chat.views import MessageView, build_message_view
from tailboard.database import db


@dataclass(frozen=True)
class MessagePage:
    items: list[MessageView]
    has_more: bool
    revision: int


def list_messages(user_id: UUID, channel_id: UUID, before_sequence: int | None, limit: int) -> MessagePage:
    """Return a page of history, newest first, without deleted messages."""
    channel = require_channel_access(user_id, channel_id).channel
    query = _select_messages(user_id, channel).where(~Message.is_deleted)
    if before_sequence is not None:
        query = query.where(Message.sequence < before_sequence)
    messages = db.session.scalars(query.order_by(Message.sequence.desc()).limit(limit + 1)).all()
    items = [build_message_view(message, channel, user_id) for message in messages[:limit]]
    return MessagePage(items, has_more=len(messages) > limit, revision=channel.revision)


def list_message_changes(user_id: UUID, channel_id: UUID, after_revision: int, limit: int) -> MessagePage:
    """Return the messages that were sent or deleted after after_revision, oldest change first."""
    channel = require_channel_access(user_id, channel_id).channel
    query = _select_messages(user_id, channel).where(Message.revision > after_revision)
    messages = db.session.scalars(query.order_by(Message.revision).limit(limit + 1)).all()
    items = [build_message_view(message, channel, user_id) for message in messages[:limit]]
    has_more = len(messages) > limit
    # channel.revision was read before the messages, so a concurrent send can repeat but is never skipped.
    return MessagePage(items, has_more, revision=items[-1].revision if has_more else channel.revision)


def _select_messages(user_id: UUID, channel: Channel) -> Select[Message]:
    return select(Message).join(Channel).where(Channel.id == channel.id, is_message_visible(user_id))
