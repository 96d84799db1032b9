from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tailboard.accounts.models import User
from tailboard.database import Base


class MessageKind(StrEnum):
    TEXT = "text"
    CRISIS_RESOURCES = "crisis_resources"


class Channel(Base):
    """The chat of a community or the thread of a support request. It has the id of its parent."""

    __tablename__ = "channels"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(community_id, support_request_id) = 1"
            " AND id = coalesce(community_id, support_request_id)",
            name="one_parent",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    community_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("communities.id", ondelete="CASCADE"), index=True
    )
    support_request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("support_requests.id", ondelete="CASCADE"), index=True
    )
    # Incremented by each send and deletion under the row lock, so revisions commit in order.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        Index("ix_messages_sequence", "channel_id", "sequence", unique=True),
        Index("ix_messages_revision", "channel_id", "revision", unique=True),
    )

    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[MessageKind]
    body: Mapped[str]
    # Channel.revision when the message was sent, and when it last changed.
    sequence: Mapped[int] = mapped_column(BigInteger)
    revision: Mapped[int] = mapped_column(BigInteger)
    is_deleted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    author: Mapped[User] = relationship(lazy="joined")


class ReadMarker(Base):
    """Determines the user's own unread count. It is never sent to anyone else."""

    __tablename__ = "read_markers"

    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    sequence: Mapped[int] = mapped_column(BigInteger)
