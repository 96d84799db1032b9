from uuid import UUID

from tailboard.chat.access import get_channel, require_channel_access
from tailboard.chat.delivery import commit_and_deliver_message
from tailboard.chat.models import Channel, Message, MessageKind
from tailboard.chat.views import MessageView, build_message_view
from tailboard.clock import get_current_time
from tailboard.database import db
from tailboard.errors import ConflictError, ForbiddenError, NotFoundError


def send_message(
    user_id: UUID, channel_id: UUID, message_id: UUID, kind: MessageKind, body: str
) -> MessageView:
    """A repeated message_id stores nothing, so a resend is safe.

    The stored message is emitted again, because the first attempt may have failed after its commit.
    """
    access = require_channel_access(user_id, channel_id, for_update=True)
    message = db.session.get(Message, (channel_id, message_id))
    is_new = message is None
    if message is None:
        if not access.can_send:
            raise ConflictError("This conversation is closed.", code="thread_closed")
        message = append_message(access.channel, user_id, message_id, kind, body)
    elif message.author_id != user_id:
        raise ConflictError("That message could not be sent.", code="message_id_conflict")
    commit_and_deliver_message(access.channel, message, with_push=is_new)
    return build_message_view(message, access.channel, user_id)


def append_message(
    channel: Channel, author_id: UUID, message_id: UUID, kind: MessageKind, body: str
) -> Message:
    """The caller holds the lock on channel, or has just created it, and commits."""
    channel.revision += 1
    message = Message(
        channel_id=channel.id,
        id=message_id,
        author_id=author_id,
        kind=kind,
        body=body,
        sequence=channel.revision,
        revision=channel.revision,
        created_at=get_current_time(),
    )
    db.session.add(message)
    return message


def delete_message(user_id: UUID, channel_id: UUID, message_id: UUID) -> None:
    access = require_channel_access(user_id, channel_id)
    message = db.session.get(Message, (channel_id, message_id))
    if message is None:
        raise NotFoundError()
    if message.author_id != user_id and not access.is_admin:
        raise ForbiddenError("You can only delete your own messages.", code="not_author")
    erase_message(message)


def erase_message(message: Message) -> None:
    """Leave a row without text, from which a client that was offline learns of the deletion."""
    channel = get_channel(message.channel_id, for_update=True)
    if not message.is_deleted:
        channel.revision += 1
        message.revision = channel.revision
        message.body = ""
        message.is_deleted = True
    commit_and_deliver_message(channel, message, with_push=False)
