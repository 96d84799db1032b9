from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tailboard.database import Base


class AiRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class AiIntent(StrEnum):
    """What a user message asks for, and what an assistant message holds."""

    CHAT = "chat"
    QUESTION = "question"
    PATTERNS = "patterns"
    NARRATIVE = "narrative"


class AiMessage(Base):
    """The call fields and aggregates that accompany a message are not stored."""

    __tablename__ = "ai_messages"
    __table_args__ = (Index(None, "user_id", "call_id", "created_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Null in the general conversation. No foreign key, because the call may not have synced yet.
    call_id: Mapped[UUID | None]
    role: Mapped[AiRole]
    intent: Mapped[AiIntent]
    text: Mapped[str]
    created_at: Mapped[datetime]
