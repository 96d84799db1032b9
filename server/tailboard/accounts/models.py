from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tailboard.clock import get_current_time
from tailboard.database import Base


class Role(StrEnum):
    EMT = "emt"
    AEMT = "aemt"
    PARAMEDIC = "paramedic"
    STUDENT = "student"
    OTHER = "other"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        # Partial, so that an address can register again while its deleted account awaits the purge.
        Index("ix_users_email", "email", unique=True, postgresql_where=text("deleted_at IS NULL")),
        Index("ix_users_supporters", "id", postgresql_where=text("is_supporter")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str]
    password_hash: Mapped[str]
    # `display_name` and `role` are null until onboarding.
    display_name: Mapped[str | None]
    role: Mapped[Role | None]
    tz: Mapped[str] = mapped_column(default="UTC")
    is_supporter: Mapped[bool] = mapped_column(default=False)
    failed_code_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]
