from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Row, bindparam, exists, func, select
from sqlalchemy.orm import aliased

from tailboard.chat.activity import get_channel_activity
from tailboard.chat.models import Channel
from tailboard.chat.views import MessageView
from tailboard.clock import get_current_time
from tailboard.communities.access import lock_community, require_admin
from tailboard.communities.join_codes import generate_join_code
from tailboard.communities.models import Community, CommunityKind, Membership
from tailboard.communities.notifications import list_member_devices, notify_community_changed
from tailboard.database import db
from tailboard.errors import NotFoundError
from tailboard.idempotency import derive_row_id, lock_user

_MEMBER_COUNT = select(func.count()).where(aliased(Membership).community_id == Community.id).scalar_subquery()
_COMMUNITIES = (
    select(Community, Membership.is_muted, _MEMBER_COUNT)
    .join_from(Community, Membership)
    .where(Membership.user_id == bindparam("user_id"))
    .order_by(func.lower(Community.name), Community.id)
)
_COMMUNITY = _COMMUNITIES.where(Community.id == bindparam("community_id"))


@dataclass(frozen=True)
class CommunityView:
    """A community as one member sees it."""

    id: UUID
    name: str
    kind: CommunityKind
    is_admin: bool
    is_muted: bool
    join_code: str | None
    member_count: int
    unread_count: int
    last_message: MessageView | None


def list_communities(user_id: UUID) -> list[CommunityView]:
    return _load_views(user_id, db.session.execute(_COMMUNITIES, {"user_id": user_id}).all())


def get_community(user_id: UUID, community_id: UUID) -> CommunityView:
    rows = db.session.execute(_COMMUNITY, {"user_id": user_id, "community_id": community_id}).all()
    if not rows:
        raise NotFoundError()
    return _load_views(user_id, rows)[0]


def create_community(
    user_id: UUID, name: str, kind: CommunityKind, idempotency_key: UUID | None = None
) -> CommunityView:
    lock_user(user_id)
    # A support request's id is also a channel id, so the same idempotency_key must not give the same id.
    community_id = derive_row_id(user_id, idempotency_key, namespace="community")
    if db.session.get(Community, community_id):
        return get_community(user_id, community_id)

    now = get_current_time()
    community = Community(
        id=community_id,
        name=name,
        kind=kind,
        join_code=_generate_unused_code(),
        admin_id=user_id,
        created_at=now,
    )
    db.session.add(community)
    db.session.flush()
    db.session.add(Channel(id=community.id, community_id=community.id))
    db.session.add(Membership(community_id=community.id, user_id=user_id, joined_at=now))
    view = get_community(user_id, community.id)
    db.session.commit()
    return view


def update_community(user_id: UUID, community_id: UUID, name: str, kind: CommunityKind) -> CommunityView:
    lock_community(community_id)
    community = require_admin(user_id, community_id)
    community.name = name
    community.kind = kind
    return commit_community_change(user_id, community_id)


def commit_community_change(user_id: UUID, community_id: UUID) -> CommunityView:
    """Commit, notify every member, and return the community as user_id sees it."""
    view = get_community(user_id, community_id)
    devices = list_member_devices(community_id)
    db.session.commit()
    notify_community_changed(community_id, devices)
    return view


def rotate_join_code(user_id: UUID, community_id: UUID) -> CommunityView:
    lock_community(community_id)
    require_admin(user_id, community_id).join_code = _generate_unused_code()
    db.session.commit()
    return get_community(user_id, community_id)


def delete_community(user_id: UUID, community_id: UUID) -> None:
    lock_community(community_id)
    community = require_admin(user_id, community_id)
    devices = list_member_devices(community_id)
    db.session.delete(community)
    db.session.commit()
    notify_community_changed(community_id, devices)


def _generate_unused_code() -> str:
    while True:
        join_code = generate_join_code()
        if not db.session.scalar(select(exists().where(Community.join_code == join_code))):
            return join_code


def _load_views(user_id: UUID, rows: Sequence[Row[Community, bool, int]]) -> list[CommunityView]:
    activity = get_channel_activity(user_id, [community.id for community, _, _ in rows])
    return [
        CommunityView(
            id=community.id,
            name=community.name,
            kind=community.kind,
            is_admin=community.admin_id == user_id,
            is_muted=is_muted,
            join_code=community.join_code if community.admin_id == user_id else None,
            member_count=member_count,
            unread_count=activity[community.id].unread_count,
            last_message=activity[community.id].last_message,
        )
        for community, is_muted, member_count in rows
    ]
