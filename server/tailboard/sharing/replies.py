from uuid import UUID

from sqlalchemy import func, select

from tailboard.communities.access import require_author_or_admin, require_member
from tailboard.database import db
from tailboard.errors import ConflictError, NotFoundError
from tailboard.idempotency import derive_row_id
from tailboard.moderation.blocks import is_blocked
from tailboard.sharing.models import Reply
from tailboard.sharing.service import require_shared_call
from tailboard.sharing.views import ReplyView, build_reply_view, get_current_week_start

MAX_REPLY_COUNT = 200


def list_replies(user_id: UUID, shared_call_id: UUID) -> list[ReplyView]:
    require_member(user_id, require_shared_call(shared_call_id).community_id)
    replies = db.session.scalars(
        select(Reply)
        .where(Reply.shared_call_id == shared_call_id)
        .where(~is_blocked(blocker_id=user_id, blocked_id=Reply.author_id))
        .order_by(Reply.sequence)
    )
    return [build_reply_view(reply, user_id) for reply in replies]


def create_reply(
    user_id: UUID, shared_call_id: UUID, body: str, idempotency_key: UUID | None = None
) -> ReplyView:
    require_member(user_id, require_shared_call(shared_call_id, for_update=True).community_id)
    reply_id = derive_row_id(user_id, idempotency_key)
    if stored_reply := db.session.get(Reply, reply_id):
        return build_reply_view(stored_reply, user_id)

    reply_count, last_sequence = db.session.execute(
        select(func.count(), func.coalesce(func.max(Reply.sequence), 0)).where(
            Reply.shared_call_id == shared_call_id
        )
    ).one()
    if reply_count >= MAX_REPLY_COUNT:
        raise ConflictError(f"This discussion is full at {MAX_REPLY_COUNT} replies.", code="too_many_replies")

    reply = Reply(
        id=reply_id,
        shared_call_id=shared_call_id,
        author_id=user_id,
        body=body,
        sequence=last_sequence + 1,
        week_start=get_current_week_start(),
    )
    db.session.add(reply)
    db.session.commit()
    return build_reply_view(reply, user_id)


def delete_reply(user_id: UUID, shared_call_id: UUID, reply_id: UUID) -> None:
    post = require_shared_call(shared_call_id, for_update=True)
    reply = db.session.scalar(select(Reply).filter_by(id=reply_id, shared_call_id=shared_call_id))
    if reply is None:
        raise NotFoundError()
    require_author_or_admin(user_id, post.community_id, reply.author_id)
    db.session.delete(reply)
    db.session.commit()
