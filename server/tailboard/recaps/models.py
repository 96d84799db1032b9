from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import Computed, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tailboard.clock import get_current_time
from tailboard.database import Base
from tailboard.recaps.stats import RecapStats


def _extract_week_measure(name: str) -> Computed:
    return Computed(f"((stats -> 'week') ->> '{name}')::double precision", persisted=True)


class WeeklyRecap(Base):
    __tablename__ = "weekly_recaps"
    __table_args__ = (UniqueConstraint("user_id", "week_start"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    week_start: Mapped[date]
    # Null while the week has no record. The API hides such a row until a late sync fills it.
    stats: Mapped[RecapStats | None] = mapped_column(JSONB(none_as_null=True))
    # The list of previews reads these columns, because each access to `stats` decompresses it.
    call_count: Mapped[float | None] = mapped_column(_extract_week_measure("call_count"))
    shift_hours: Mapped[float | None] = mapped_column(_extract_week_measure("shift_hours"))
    sleep_hours: Mapped[float | None] = mapped_column(_extract_week_measure("sleep_hours"))
    summary: Mapped[str] = mapped_column(default="")
    is_stale: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class RecapCursor(Base):
    """The last week that was generated for a user. It only advances, so a deleted recap stays deleted."""

    __tablename__ = "recap_cursors"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    week_start: Mapped[date]
