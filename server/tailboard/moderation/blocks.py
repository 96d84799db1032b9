"""A block hides the blocked user's community messages, posts and replies from the blocker."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from tailboard.accounts.models import User
from tailboard.database import db
from tailboard.errors import InvalidInputError, NotFoundError
from tailboard.moderation.models import Block

UserIdExpression = UUID | SQLColumnExpression[UUID | None]


def is_blocked(*, blocker_id: UserIdExpression, blocked_id: UserIdExpression) -> Exists:
    """The query condition. Each id is a value or a column of the enclosing query."""
    return (
        exists().where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id).correlate_except(Block)
    )


def list_blocked_users(user_id: UUID) -> Sequence[User]:
    return db.session.scalars(
        select(User)
        .where(is_blocked(blocker_id=user_id, blocked_id=User.id), User.deleted_at.is_(None))
        .order_by(func.lower(User.display_name), User.id)
    ).all()


def block_user(user_id: UUID, blocked_id: UUID) -> None:
    if blocked_id == user_id:
        raise InvalidInputError("You can't block yourself.")
    if db.session.get(User, blocked_id) is None:
        raise NotFoundError()
    db.session.execute(
        insert(Block).values(blocker_id=user_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    db.session.commit()


def unblock_user(user_id: UUID, blocked_id: UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=user_id, blocked_id=blocked_id))
    db.session.commit()
