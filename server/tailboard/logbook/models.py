"""The logbook tables. Row-level security limits each to its owner, and only `sync.writer` writes them.

`shift_id` and `call_id` between separately synced records have no foreign key, because either record
may arrive first.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Enum, ForeignKey, ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from tailboard.database import Base
from tailboard.logbook.enums import (
    CallStatus,
    CheckInKind,
    DispatchType,
    Disposition,
    SafetyFlag,
    Setting,
    Sex,
    ShiftType,
)
from tailboard.logbook.skills import SkillCategory, SkillCode


def _build_time_index(column_name: str) -> Index:
    """Index every row, but only for queries that give `column_name` a lower bound.

    Without the predicate, PostgreSQL can choose this index for lookups by id until statistics exist, which
    makes a user's first upload quadratic.
    """
    return Index(None, "user_id", column_name, postgresql_where=text(f"{column_name} > '-infinity'"))


class LogbookRecord(Base):
    __abstract__ = True

    # With `id` alone as the key, ON CONFLICT would reveal that another user has a record with that id.
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    updated_at: Mapped[datetime]


class CallChild(Base):
    """An element of one of a call's lists. Writing the call replaces all of its elements."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    call_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    list_index: Mapped[int] = mapped_column(primary_key=True, sort_order=-1)
    id: Mapped[UUID] = mapped_column(sort_order=-1)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[ForeignKeyConstraint]:
        return (
            ForeignKeyConstraint(["user_id", "call_id"], ["calls.user_id", "calls.id"], ondelete="CASCADE"),
        )


class VitalSet(CallChild):
    __tablename__ = "vital_sets"

    offset_min: Mapped[int | None]
    hr: Mapped[int | None]
    sbp: Mapped[int | None]
    dbp: Mapped[int | None]
    rr: Mapped[int | None]
    spo2: Mapped[int | None]
    gcs: Mapped[int | None]
    glucose: Mapped[int | None]


class PerformedSkill:
    skill_code: Mapped[SkillCode]
    category: Mapped[SkillCategory]
    success: Mapped[bool | None]
    attempt_count: Mapped[int | None]
    performed_at: Mapped[datetime]


class CallSkillEntry(PerformedSkill, CallChild):
    __tablename__ = "call_skill_entries"


class Call(LogbookRecord):
    __tablename__ = "calls"
    __table_args__ = (_build_time_index("occurred_at"),)

    dispatch_type: Mapped[DispatchType]
    priority: Mapped[int | None]
    setting: Mapped[Setting | None]
    safety_flags: Mapped[list[SafetyFlag]] = mapped_column(
        ARRAY(
            Enum(
                SafetyFlag, native_enum=False, length=40, values_callable=lambda flags: list(map(str, flags))
            )
        )
    )
    age_band: Mapped[int | None]
    sex: Mapped[Sex | None]
    disposition: Mapped[Disposition]
    acuity: Mapped[int | None]
    notes: Mapped[str]
    reflection: Mapped[str]
    occurred_at: Mapped[datetime]
    shift_id: Mapped[UUID | None]
    status: Mapped[CallStatus]
    is_hidden_from_home: Mapped[bool]
    has_follow_up: Mapped[bool]

    vital_sets: Mapped[list[VitalSet]] = relationship(order_by=VitalSet.list_index, viewonly=True)
    skill_entries: Mapped[list[CallSkillEntry]] = relationship(
        order_by=CallSkillEntry.list_index, viewonly=True
    )


class SkillEntry(PerformedSkill, LogbookRecord):
    """A skill that was performed outside a logged call."""

    __tablename__ = "skill_entries"
    __table_args__ = (_build_time_index("performed_at"),)

    is_simulated: Mapped[bool]


class CheckIn(LogbookRecord):
    __tablename__ = "check_ins"
    __table_args__ = (_build_time_index("created_at"),)

    kind: Mapped[CheckInKind]
    mood: Mapped[int | None]
    stress: Mapped[int | None]
    energy: Mapped[int | None]
    alertness: Mapped[int | None]
    sleep_hours: Mapped[float | None]
    note: Mapped[str | None]
    call_id: Mapped[UUID | None]
    created_at: Mapped[datetime]


class JournalEntry(LogbookRecord):
    __tablename__ = "journal_entries"
    __table_args__ = (_build_time_index("created_at"),)

    prompt_id: Mapped[str | None]
    body: Mapped[str]
    call_id: Mapped[UUID | None]
    is_conflict_copy: Mapped[bool]
    created_at: Mapped[datetime]


class Shift(LogbookRecord):
    __tablename__ = "shifts"
    __table_args__ = (_build_time_index("starts_at"),)

    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    agency_label: Mapped[str]
    type: Mapped[ShiftType]
    tz: Mapped[str]
    series_id: Mapped[UUID | None]
