from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tailboard.database import Base


class CommunityKind(StrEnum):
    CREW = "crew"
    CLASS = "class"
    AGENCY = "agency"


class Community(Base):
    __tablename__ = "communities"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    kind: Mapped[CommunityKind]
    join_code: Mapped[str] = mapped_column(unique=True)
    admin_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="RESTRICT"), index=True)
    created_at: Mapped[datetime]


class Membership(Base):
    """A current member. The admin role is not stored here: it follows from Community.admin_id."""

    __tablename__ = "memberships"

    community_id: Mapped[UUID] = mapped_column(
        ForeignKey("communities.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    is_muted: Mapped[bool] = mapped_column(default=False)
    joined_at: Mapped[datetime]


class RemovedMember(Base):
    """A user who cannot rejoin until the admin deletes this row."""

    __tablename__ = "removed_members"

    community_id: Mapped[UUID] = mapped_column(
        ForeignKey("communities.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
