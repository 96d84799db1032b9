from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tailboard.accounts.models import User
from tailboard.clock import get_current_time
from tailboard.database import Base


class ReportedContentType(StrEnum):
    MESSAGE = "message"
    SHARED_CALL = "shared_call"
    REPLY = "reply"
    SUPPORT_THREAD = "support_thread"


class ReportReason(StrEnum):
    PATIENT_INFORMATION = "patient_information"
    HARASSMENT = "harassment"
    SPAM = "spam"
    OTHER = "other"


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Report(Base):
    """Exists until the operator resolves it. It copies no content, so deleting content erases it fully."""

    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("reporter_id", "channel_id", "content_type", "content_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Neither id has a foreign key, so that deleting the content or its channel does not delete the report.
    channel_id: Mapped[UUID] = mapped_column(index=True)
    content_id: Mapped[UUID]
    content_type: Mapped[ReportedContentType]
    # Null when the author is an anonymous requester or has deleted their account.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    reason: Mapped[ReportReason]
    details: Mapped[str]
    is_dismissed_by_admin: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    author: Mapped[User | None] = relationship(foreign_keys=author_id, lazy="joined")
