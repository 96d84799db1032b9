from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select, tuple_

from tailboard.communities.access import require_member
from tailboard.database import db
from tailboard.errors import InvalidInputError, NotFoundError
from tailboard.moderation.blocks import is_blocked
from tailboard.sharing.models import Reply, SharedCall
from tailboard.sharing.views import SharedCallView, build_shared_call_view

_REPLY_COUNT = select(func.count()).where(
    Reply.shared_call_id == SharedCall.id,
    ~is_blocked(blocker_id=bindparam("user_id"), blocked_id=Reply.author_id),
)
_POSTS = select(SharedCall, _REPLY_COUNT.scalar_subquery()).where(~SharedCall.removed)
_POST = _POSTS.where(SharedCall.id == bindparam("shared_call_id"))
_FEED = (
    _POSTS.where(SharedCall.community_id == bindparam("community_id"))
    .where(~is_blocked(blocker_id=bindparam("user_id"), blocked_id=SharedCall.author_id))
    .order_by(SharedCall.week_start.desc(), SharedCall.id.desc())
    .limit(bindparam("row_count"))
)


@dataclass(frozen=True)
class SharedCallPage:
    items: list[SharedCallView]
    next_cursor: UUID | None


def list_shared_calls(user_id: UUID, community_id: UUID, cursor: UUID | None, limit: int) -> SharedCallPage:
    """Return the latest week first. Within a week, posts are in the order of their random ids."""
    require_member(user_id, community_id)
    query = _FEED
    if cursor is not None:
        last_post = db.session.get(SharedCall, cursor)
        if last_post is None or last_post.community_id != community_id:
            raise InvalidInputError(errors={"cursor": ["Not a cursor of this community."]})
        query = query.where(tuple_(SharedCall.week_start, SharedCall.id) < (last_post.week_start, cursor))
    rows = db.session.execute(
        query, {"user_id": user_id, "community_id": community_id, "row_count": limit + 1}
    ).all()
    items = [build_shared_call_view(post, reply_count, user_id) for post, reply_count in rows[:limit]]
    return SharedCallPage(items, next_cursor=items[-1].id if len(rows) > limit else None)


def get_shared_call(user_id: UUID, shared_call_id: UUID) -> SharedCallView:
    row = db.session.execute(_POST, {"user_id": user_id, "shared_call_id": shared_call_id}).one_or_none()
    if row is None:
        raise NotFoundError()
    post, reply_count = row
    require_member(user_id, post.community_id)
    return build_shared_call_view(post, reply_count, user_id)
