from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from tailboard.communities.models import Membership
from tailboard.communities.schemas import CommunityEventSchema
from tailboard.database import db
from tailboard.realtime.emitter import emit_to_users


def get_member_ids(community_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(select(Membership.user_id).filter_by(community_id=community_id)).all()


def notify_community_changed(community_id: UUID, user_ids: Sequence[UUID]) -> None:
    emit_to_users("community:update", CommunityEventSchema().dump({"community_id": community_id}), user_ids)
