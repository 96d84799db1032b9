from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tailboard.accounts.models import User
from tailboard.database import Base


class SupportRequestKind(StrEnum):
    TALK = "talk"
    CHECK_IN = "check_in"


class SupportRequestState(StrEnum):
    OPEN = "open"
    ACCEPTED = "accepted"
    CLOSED = "closed"
    CANCELLED = "cancelled"


# The state in which a request ends, by the state from which it is ended.
FINAL_STATES = {
    SupportRequestState.OPEN: SupportRequestState.CANCELLED,
    SupportRequestState.ACCEPTED: SupportRequestState.CLOSED,
}
ACTIVE_STATES = tuple(FINAL_STATES)


class SupportRequest(Base):
    __tablename__ = "support_requests"
    __table_args__ = (
        Index("ix_support_requests_open", "created_at", postgresql_where=text("state = 'open'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    anonymous: Mapped[bool]
    kind: Mapped[SupportRequestKind]
    state: Mapped[SupportRequestState] = mapped_column(default=SupportRequestState.OPEN)
    # Outlives `preferred_supporter_id`, so that deleting that account does not widen the audience early.
    is_directed: Mapped[bool]
    preferred_supporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    supporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    is_reminder_sent: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    requester: Mapped[User] = relationship(foreign_keys=requester_id)
    preferred_supporter: Mapped[User | None] = relationship(foreign_keys=preferred_supporter_id)
    supporter: Mapped[User | None] = relationship(foreign_keys=supporter_id)


class SupporterPause(Base):
    """Exists while a supporter takes no new requests."""

    __tablename__ = "supporter_pauses"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
