"""Posting and removing shared calls. Neither emits an event or a push, whose arrival would date the call."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select

from tailboard.communities.access import lock_community, require_author_or_admin, require_member
from tailboard.communities.models import Community
from tailboard.database import db
from tailboard.errors import ConflictError, NotFoundError
from tailboard.sharing.models import SharedCall, SharedCallLink
from tailboard.sharing.views import SharedCallView, build_shared_call_view, get_current_week_start

_CALL_SHARES = (
    select(
        SharedCall.id.label("shared_call_id"), SharedCall.community_id, Community.name.label("community_name")
    )
    .join_from(SharedCallLink, SharedCall)
    .join_from(SharedCall, Community)
    .where(SharedCallLink.user_id == bindparam("user_id"), SharedCallLink.call_id == bindparam("call_id"))
    .order_by(Community.name)
)


def share_call(
    user_id: UUID, community_id: UUID, call_id: UUID, payload: dict[str, Any], comment: str
) -> SharedCallView:
    lock_community(community_id)
    require_member(user_id, community_id)
    if any(share.community_id == community_id for share in list_call_shares(user_id, call_id)):
        raise ConflictError("You have already shared this call with this community.", code="already_shared")

    post = SharedCall(
        community_id=community_id,
        author_id=user_id,
        payload=payload,
        comment=comment,
        week_start=get_current_week_start(),
    )
    db.session.add(post)
    db.session.flush()
    db.session.add(SharedCallLink(user_id=user_id, id=post.id, call_id=call_id))
    db.session.commit()
    return build_shared_call_view(post, reply_count=0, viewer_id=user_id)


def list_call_shares(user_id: UUID, call_id: UUID) -> Sequence[Row[UUID, UUID, str]]:
    """Include communities that the author has left, where the posts can still be withdrawn."""
    return db.session.execute(_CALL_SHARES, {"user_id": user_id, "call_id": call_id}).all()


def delete_shared_call(user_id: UUID, shared_call_id: UUID) -> None:
    post = require_shared_call(shared_call_id, for_update=True)
    require_author_or_admin(user_id, post.community_id, post.author_id)
    erase_shared_call(post)


def erase_shared_call(post: SharedCall) -> None:
    """Replace the post with an empty row.

    Deleting it first cascades to its replies and to the author's link, which row-level security hides from
    an admin.
    """
    db.session.delete(post)
    db.session.flush()
    db.session.add(
        SharedCall(
            id=post.id,
            community_id=post.community_id,
            week_start=post.week_start,
            payload={},
            comment="",
            removed=True,
        )
    )
    db.session.commit()


def require_shared_call(shared_call_id: UUID, *, for_update: bool = False) -> SharedCall:
    """Raise `NotFoundError` for a missing or removed post. The caller authorizes the user."""
    post = db.session.get(
        SharedCall, shared_call_id, with_for_update={"of": SharedCall} if for_update else None
    )
    if post is None or post.removed:
        raise NotFoundError()
    return post
