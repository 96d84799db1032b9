from sqlalchemy import select

from tailboard.accounts.models import User
from tailboard.chat.models import Message
from tailboard.clock import format_timestamp
from tailboard.database import db


def export_messages(user: User) -> list[dict[str, object]]:
    """Return only what the user wrote. The other side of a conversation is not their data."""
    rows = db.session.execute(
        select(Message.channel_id, Message.kind, Message.body, Message.created_at)
        .filter_by(author_id=user.id, is_deleted=False)
        .order_by(Message.channel_id, Message.sequence)
    )
    return [
        {
            "channel_id": str(channel_id),
            "kind": kind,
            "body": body,
            "created_at": format_timestamp(created_at),
        }
        for channel_id, kind, body, created_at in rows
    ]
