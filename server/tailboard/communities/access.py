"""Authorization for communities. A non-member gets 404, so an id reveals nothing."""

from uuid import UUID

from sqlalchemy import bindparam, select

from tailboard.communities.models import Community, Membership
from tailboard.database import db, execute_core
from tailboard.errors import ForbiddenError, NotFoundError

_COMMUNITY_OF_MEMBER = (
    select(Community)
    .join(Membership)
    .where(Community.id == bindparam("community_id"), Membership.user_id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)
_LOCK_COMMUNITY = select(Community.id).filter_by(id=bindparam("community_id")).with_for_update(key_share=True)


def require_member(user_id: UUID, community_id: UUID) -> Community:
    community = db.session.scalar(_COMMUNITY_OF_MEMBER, {"community_id": community_id, "user_id": user_id})
    if community is None:
        raise NotFoundError()
    return community


def require_admin(user_id: UUID, community_id: UUID) -> Community:
    community = require_member(user_id, community_id)
    if community.admin_id != user_id:
        raise ForbiddenError("Only the community's admin can do that.", code="not_admin")
    return community


def require_author_or_admin(user_id: UUID, community_id: UUID, author_id: UUID | None) -> None:
    """An author needs no membership, so leaving does not end the right to delete a post or reply."""
    if user_id != author_id:
        require_admin(user_id, community_id)


def lock_community(community_id: UUID) -> None:
    """Serialize membership changes, so that the admin is always a member. Call it before authorizing."""
    execute_core(_LOCK_COMMUNITY, {"community_id": community_id})
