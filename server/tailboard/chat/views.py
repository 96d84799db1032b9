from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from tailboard.accounts.models import User
from tailboard.chat.models import Channel, Message, MessageKind


@dataclass(frozen=True)
class MessageView:
    """A message as one user sees it. Every message leaves the server in this form."""

    id: UUID
    channel_id: UUID
    kind: MessageKind
    body: str
    author: User | None
    is_own: bool
    is_deleted: bool
    sequence: int
    revision: int
    created_at: datetime


def build_message_view(message: Message, channel: Channel, viewer_id: UUID) -> MessageView:
    """A message in a support thread never names its author: is_own tells the two sides apart."""
    return MessageView(
        id=message.id,
        channel_id=message.channel_id,
        kind=message.kind,
        body=message.body,
        author=message.author if channel.community_id is not None else None,
        is_own=message.author_id == viewer_id,
        is_deleted=message.is_deleted,
        sequence=message.sequence,
        revision=message.revision,
        created_at=message.created_at,
    )
