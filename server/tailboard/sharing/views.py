from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from tailboard.accounts.models import User
from tailboard.clock import get_current_time
from tailboard.sharing.models import Reply, SharedCall


@dataclass(frozen=True)
class SharedCallView:
    id: UUID
    community_id: UUID
    author: User | None
    is_own: bool
    payload: dict[str, Any]
    comment: str
    reply_count: int
    shared_this_week: bool


@dataclass(frozen=True)
class ReplyView:
    id: UUID
    author: User
    is_own: bool
    body: str
    shared_this_week: bool


def get_current_week_start() -> date:
    """Return the Monday of the UTC calendar week."""
    today = get_current_time().date()
    return today - timedelta(days=today.weekday())


def build_shared_call_view(post: SharedCall, reply_count: int, viewer_id: UUID) -> SharedCallView:
    return SharedCallView(
        id=post.id,
        community_id=post.community_id,
        author=post.author,
        is_own=post.author_id == viewer_id,
        payload=post.payload,
        comment=post.comment,
        reply_count=reply_count,
        shared_this_week=post.week_start == get_current_week_start(),
    )


def build_reply_view(reply: Reply, viewer_id: UUID) -> ReplyView:
    return ReplyView(
        id=reply.id,
        author=reply.author,
        is_own=reply.author_id == viewer_id,
        body=reply.body,
        shared_this_week=reply.week_start == get_current_week_start(),
    )
