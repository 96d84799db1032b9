"""Reads and deletes the bound user's conversations. None of this needs the paid tier."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import distinct_on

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
    query = select(AiMessage).ext(distinct_on(AiMessage.call_id))
    messages = db.session.scalars(query.order_by(AiMessage.call_id, AiMessage.created_at.desc()))
    return sorted(messages, key=lambda message: message.created_at, reverse=True)


def delete_conversation(call_id: UUID | None) -> None:
    db.session.execute(delete(AiMessage).filter_by(call_id=call_id))
    db.session.commit()


def delete_call_conversations(call_ids: Sequence[UUID]) -> None:
    """The caller commits, together with the deletion of the calls."""
    if call_ids:
        db.session.execute(delete(AiMessage).where(AiMessage.call_id.in_(call_ids)))


def delete_all_conversations() -> None:
    db.session.execute(delete(AiMessage))
    db.session.commit()
