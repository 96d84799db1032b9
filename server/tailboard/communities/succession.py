from uuid import UUID

from sqlalchemy import select

from tailboard.accounts.models import User
from tailboard.communities.models import Community, Membership
from tailboard.database import db


def replace_admin(user_id: UUID) -> None:
    """Give each of the user's communities to its longest-standing member, or delete it if it has none.

    The caller commits. No event is emitted, because it would tell members the moment of the deletion.
    """
    query = select(Community).filter_by(admin_id=user_id).order_by(Community.id).with_for_update()
    for community in db.session.scalars(query).all():
        successor_id = db.session.scalar(
            select(Membership.user_id)
            .join(User)
            .where(Membership.community_id == community.id, User.id != user_id, User.deleted_at.is_(None))
            .order_by(Membership.joined_at, Membership.user_id)
            .limit(1)
        )
        if successor_id is None:
            db.session.delete(community)
        else:
            community.admin_id = successor_id
