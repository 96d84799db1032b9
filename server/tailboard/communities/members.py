from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, func, select, update

from tailboard.accounts.models import User
from tailboard.chat.activity import advance_read_marker
from tailboard.chat.models import Channel
from tailboard.clock import get_current_time
from tailboard.communities.access import lock_community, require_admin, require_member
from tailboard.communities.join_codes import normalize_join_code
from tailboard.communities.models import Community, Membership, RemovedMember
from tailboard.communities.notifications import list_member_devices, notify_community_changed
from tailboard.communities.service import CommunityView, commit_community_change, get_community
from tailboard.database import db
from tailboard.errors import ConflictError, ForbiddenError, NotFoundError
from tailboard.moderation.blocks import is_blocked

MAX_MEMBER_COUNT = 500

_LOCKED_COMMUNITY_ID = (
    select(Community.id).filter_by(join_code=bindparam("join_code")).with_for_update(key_share=True)
)
_ADMISSION = select(
    exists()
    .where(RemovedMember.community_id == Channel.id, RemovedMember.user_id == bindparam("user_id"))
    .label("is_removed"),
    exists()
    .where(Membership.community_id == Channel.id, Membership.user_id == bindparam("user_id"))
    .label("is_member"),
    select(func.count()).where(Membership.community_id == Channel.id).label("member_count"),
    Channel.revision.label("channel_revision"),
).where(Channel.id == bindparam("community_id"))


@dataclass(frozen=True)
class MemberView:
    profile: User
    is_admin: bool
    is_blocked: bool


def list_members(user_id: UUID, community_id: UUID) -> list[MemberView]:
    community = require_member(user_id, community_id)
    rows = db.session.execute(
        select(User, is_blocked(blocker_id=user_id, blocked_id=User.id))
        .join_from(User, Membership)
        .where(Membership.community_id == community_id)
        .order_by(User.id != community.admin_id, func.lower(User.display_name), User.id)
    )
    return [MemberView(member, member.id == community.admin_id, has_block) for member, has_block in rows]


def join_community(user_id: UUID, join_code: str) -> CommunityView:
    """Joining again is a no-op, so a retry is safe."""
    community_id = db.session.scalar(_LOCKED_COMMUNITY_ID, {"join_code": normalize_join_code(join_code)})
    if community_id is None:
        raise NotFoundError("No community has that code. Check it with the admin.", code="invalid_join_code")
    admission = db.session.execute(_ADMISSION, {"community_id": community_id, "user_id": user_id}).one()
    if admission.is_removed:
        raise ForbiddenError(
            "You were removed from this community. Its admin can allow you back.",
            code="removed_from_community",
        )
    if admission.is_member:
        return get_community(user_id, community_id)
    if admission.member_count >= MAX_MEMBER_COUNT:
        raise ConflictError(f"This community is full at {MAX_MEMBER_COUNT} members.", code="community_full")

    db.session.add(Membership(community_id=community_id, user_id=user_id, joined_at=get_current_time()))
    # Earlier messages are readable, but do not count as unread.
    advance_read_marker(user_id, community_id, admission.channel_revision)
    return commit_community_change(user_id, community_id)


def set_muted(user_id: UUID, community_id: UUID, is_muted: bool) -> CommunityView:
    db.session.execute(
        update(Membership).filter_by(community_id=community_id, user_id=user_id).values(is_muted=is_muted)
    )
    db.session.commit()
    return get_community(user_id, community_id)


def leave_community(user_id: UUID, community_id: UUID) -> None:
    lock_community(community_id)
    _end_membership(require_member(user_id, community_id), user_id)


def remove_member(user_id: UUID, community_id: UUID, member_id: UUID) -> None:
    lock_community(community_id)
    community = require_admin(user_id, community_id)
    require_member(member_id, community_id)
    db.session.add(RemovedMember(community_id=community_id, user_id=member_id))
    _end_membership(community, member_id)


def list_removed_members(user_id: UUID, community_id: UUID) -> Sequence[User]:
    require_admin(user_id, community_id)
    return db.session.scalars(
        select(User)
        .join(RemovedMember)
        .where(RemovedMember.community_id == community_id, User.deleted_at.is_(None))
        .order_by(func.lower(User.display_name), User.id)
    ).all()


def allow_removed_member(user_id: UUID, community_id: UUID, member_id: UUID) -> None:
    require_admin(user_id, community_id)
    db.session.execute(delete(RemovedMember).filter_by(community_id=community_id, user_id=member_id))
    db.session.commit()


def transfer_admin(user_id: UUID, community_id: UUID, member_id: UUID) -> CommunityView:
    lock_community(community_id)
    community = require_admin(user_id, community_id)
    require_member(member_id, community_id)
    community.admin_id = member_id
    return commit_community_change(user_id, community_id)


def _end_membership(community: Community, member_id: UUID) -> None:
    if member_id == community.admin_id:
        raise ConflictError(
            "Make another member the admin first, or delete the community.", code="admin_cannot_leave"
        )
    devices = list_member_devices(community.id)
    db.session.execute(delete(Membership).filter_by(community_id=community.id, user_id=member_id))
    db.session.commit()
    notify_community_changed(community.id, devices)
