from sqlalchemy import select

from tailboard.accounts.models import User
from tailboard.clock import format_timestamp
from tailboard.communities.models import Community, Membership
from tailboard.database import db


def export_memberships(user: User) -> list[dict[str, object]]:
    rows = db.session.execute(
        select(Community, Membership.joined_at)
        .join_from(Community, Membership)
        .where(Membership.user_id == user.id)
        .order_by(Membership.joined_at)
    )
    return [
        {
            "id": str(community.id),
            "name": community.name,
            "kind": community.kind,
            "is_admin": community.admin_id == user.id,
            "joined_at": format_timestamp(joined_at),
        }
        for community, joined_at in rows
    ]
