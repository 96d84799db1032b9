"""Unread counts and the newest message, for lists of communities and support requests."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import BindParameter, Select, and_, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from tailboard.chat.access import is_message_visible, require_channel_access
from tailboard.chat.models import Channel, Message, ReadMarker
from tailboard.chat.views import MessageView, build_message_view
from tailboard.database import db, execute_core, match_ids

# A badge shows "99+", so a higher count is never displayed.
MAX_UNREAD_COUNT = 100
# The count reads at most this many of a channel's newest messages, whichever plan PostgreSQL picks.
UNREAD_SCAN_LIMIT = 1_000

_ADVANCE_READ_MARKER = insert(ReadMarker).on_conflict_do_update(
    index_elements=[ReadMarker.channel_id, ReadMarker.user_id],
    set_={"sequence": func.greatest(ReadMarker.sequence, insert(ReadMarker).excluded.sequence)},
)


@dataclass(frozen=True)
class ChannelActivity:
    unread_count: int = 0
    last_message: MessageView | None = None


def get_channel_activity(user_id: UUID, channel_ids: Sequence[UUID]) -> Mapping[UUID, ChannelActivity]:
    """The caller authorizes channel_ids. Any other id maps to an empty ChannelActivity."""
    limits = {"max_unread_count": MAX_UNREAD_COUNT, "scan_limit": UNREAD_SCAN_LIMIT}
    rows = db.session.execute(_build_activity_query(), {"user_id": user_id, "ids": channel_ids, **limits})
    activity: dict[UUID, ChannelActivity] = defaultdict(ChannelActivity)
    for channel, unread_count, message in rows:
        message_view = build_message_view(message, channel, user_id) if message else None
        activity[channel.id] = ChannelActivity(unread_count, message_view)
    return activity


def mark_channel_read(user_id: UUID, channel_id: UUID, sequence: int) -> None:
    channel = require_channel_access(user_id, channel_id).channel
    advance_read_marker(user_id, channel_id, min(sequence, channel.revision))
    db.session.commit()


def advance_read_marker(user_id: UUID, channel_id: UUID, sequence: int) -> None:
    """Never move the marker back, so requests from several devices can arrive in any order."""
    execute_core(_ADVANCE_READ_MARKER, {"channel_id": channel_id, "user_id": user_id, "sequence": sequence})


@cache
def _build_activity_query() -> Select[Channel, int, Message]:
    user_id: BindParameter[UUID | None] = bindparam("user_id")
    newest_sequences = (
        select(Message.sequence)
        .where(Message.channel_id == Channel.id, ~Message.is_deleted, is_message_visible(user_id))
        .order_by(Message.sequence.desc())
        .correlate(Channel, ReadMarker)
    )
    unread_sequences = newest_sequences.where(
        Message.author_id != user_id,
        Message.sequence > func.greatest(ReadMarker.sequence, Channel.revision - bindparam("scan_limit")),
    ).limit(bindparam("max_unread_count"))
    unread_count_query = select(func.count()).select_from(unread_sequences.subquery()).scalar_subquery()
    last_sequence = newest_sequences.limit(1).scalar_subquery()
    last_message = aliased(Message)
    return (
        select(Channel, unread_count_query, last_message)
        .select_from(Channel)
        .outerjoin(ReadMarker, and_(ReadMarker.channel_id == Channel.id, ReadMarker.user_id == user_id))
        .outerjoin(
            last_message, and_(last_message.channel_id == Channel.id, last_message.sequence == last_sequence)
        )
        .where(match_ids(Channel.id))
    )
