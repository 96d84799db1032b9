from datetime import date
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tailboard.accounts.models import User
from tailboard.database import Base


class SharedCall(Base):
    """A post. Only its week is stored, because the time of a post approximates the time of its call."""

    __tablename__ = "shared_calls"
    __table_args__ = (Index(None, "community_id", "week_start", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    community_id: Mapped[UUID] = mapped_column(ForeignKey("communities.id", ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    comment: Mapped[str]
    # A removed post keeps an empty row, so that a page cursor that names it stays valid.
    removed: Mapped[bool] = mapped_column(default=False)
    week_start: Mapped[date]

    author: Mapped[User | None] = relationship(lazy="joined")


class SharedCallLink(Base):
    """Private to the author: the call from which the post `id` was made."""

    __tablename__ = "shared_call_links"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(
        ForeignKey("shared_calls.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # No foreign key: the call may not have synced yet, and a post can outlive its call.
    call_id: Mapped[UUID]


class Reply(Base):
    __tablename__ = "replies"
    __table_args__ = (UniqueConstraint("shared_call_id", "sequence"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    shared_call_id: Mapped[UUID] = mapped_column(ForeignKey("shared_calls.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    body: Mapped[str]
    # Orders the replies of one post.
    sequence: Mapped[int]
    week_start: Mapped[date]

    author: Mapped[User] = relationship(lazy="joined")
