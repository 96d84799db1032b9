from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select

from tailboard.chat.access import is_message_visible, require_channel_access
from tailboard.chat.models import Channel, Message
from tailboard.chat.schemas import MAX_REVISION
from tailboard.chat.views import MessageView, build_message_view
from tailboard.database import db

_MESSAGES = (
    select(Message)
    .join(Channel)
    .where(Channel.id == bindparam("channel_id"), is_message_visible(bindparam("user_id")))
    .limit(bindparam("row_count"))
)
_HISTORY = _MESSAGES.where(~Message.is_deleted, Message.sequence < bindparam("before_sequence")).order_by(
    Message.sequence.desc()
)
_CHANGES = _MESSAGES.where(Message.revision > bindparam("after_revision")).order_by(Message.revision)


@dataclass(frozen=True)
class MessagePage:
    items: list[MessageView]
    has_more: bool
    revision: int


def list_messages(user_id: UUID, channel_id: UUID, before_sequence: int | None, limit: int) -> MessagePage:
    """Return a page of history, newest first, without deleted messages."""
    channel = require_channel_access(user_id, channel_id).channel
    parameters = {"user_id": user_id, "channel_id": channel_id, "row_count": limit + 1}
    messages = db.session.scalars(
        _HISTORY, parameters | {"before_sequence": before_sequence or MAX_REVISION}
    ).all()
    items = [build_message_view(message, channel, user_id) for message in messages[:limit]]
    return MessagePage(items, has_more=len(messages) > limit, revision=channel.revision)


def list_message_changes(user_id: UUID, channel_id: UUID, after_revision: int, limit: int) -> MessagePage:
    """Return the messages that were sent or deleted after after_revision, oldest change first."""
    channel = require_channel_access(user_id, channel_id).channel
    parameters = {"user_id": user_id, "channel_id": channel_id, "row_count": limit + 1}
    messages = db.session.scalars(_CHANGES, parameters | {"after_revision": after_revision}).all()
    items = [build_message_view(message, channel, user_id) for message in messages[:limit]]
    has_more = len(messages) > limit
    # channel.revision was read before the messages, so a concurrent send can repeat but is never skipped.
    return MessagePage(items, has_more, revision=items[-1].revision if has_more else channel.revision)
