"""Reads and deletes the bound user's conversations. None of this needs the paid tier."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select

from tailboard.companion.models import AiMessage
from tailboard.database import db


@dataclass(frozen=True)
class AiMessagePage:
    items: Sequence[AiMessage]
    has_more: bool


def list_messages(call_id: UUID | None, limit: int, before: datetime | None = None) -> AiMessagePage:
    query = select(AiMessage).filter_by(call_id=call_id).order_by(AiMessage.created_at.desc())
    if before:
        query = query.where(AiMessage.created_at < before)
    messages = db.session.scalars(query.limit(limit + 1)).all()
    return AiMessagePage(messages[:limit], has_more=len(messages) > limit)


def list_last_messages() -> Sequence[AiMessage]:
    position = func.row_number().over(partition_by=AiMessage.call_id, order_by=AiMessage.created_at.desc())
    positions = select(AiMessage.id, position.label("position")).subquery()
    is_last = AiMessage.id.in_(select(positions.c.id).where(positions.c.position == 1))
    return db.session.scalars(select(AiMessage).where(is_last).order_by(AiMessage.created_at.desc())).all()


def delete_conversation(call_id: UUID | None) -> None:
    db.session.execute(delete(AiMessage).filter_by(call_id=call_id))
    db.session.commit()


def delete_all_conversations() -> None:
    db.session.execute(delete(AiMessage))
    db.session.commit()
