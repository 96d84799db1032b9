from sqlalchemy import select

from tailboard.accounts.models import User
from tailboard.database import db
from tailboard.sharing.models import Reply, SharedCall, SharedCallLink


def export_shared_calls(user: User) -> list[dict[str, object]]:
    rows = db.session.execute(
        select(SharedCall, SharedCallLink.call_id)
        .join_from(SharedCall, SharedCallLink)
        .where(SharedCall.author_id == user.id)
        .order_by(SharedCall.week_start, SharedCall.id)
    )
    return [
        {
            "id": str(post.id),
            "community_id": str(post.community_id),
            "call_id": str(call_id),
            "payload": post.payload,
            "comment": post.comment,
        }
        for post, call_id in rows
    ]


def export_replies(user: User) -> list[dict[str, object]]:
    replies = db.session.scalars(
        select(Reply).filter_by(author_id=user.id).order_by(Reply.shared_call_id, Reply.sequence)
    )
    return [{"shared_call_id": str(reply.shared_call_id), "body": reply.body} for reply in replies]
