"""Marks the recaps that a logbook write can change. Each is recomputed when it is next read."""

from collections.abc import Sequence
from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import Update, bindparam, func, select, update

from tailboard.database import execute_core, match_ids
from tailboard.logbook.definitions import RecordDefinition
from tailboard.logbook.models import JournalEntry
from tailboard.logbook.schemas.base import Record
from tailboard.recaps.models import WeeklyRecap
from tailboard.recaps.weeks import BASELINE_PERIOD, SHIFT_LOOKBACK, WEEK

# PostgreSQL compares `week_start` as midnight in UTC, and no zone is this far from UTC.
ZONE_MARGIN = timedelta(days=1)


def invalidate_recaps(
    definition: RecordDefinition, stored_ids: Sequence[UUID], new_records: Sequence[Record]
) -> None:
    """Call this before the write, while the table still holds the previous times of `stored_ids`."""
    if not (stored_ids or new_records) or definition.model is JournalEntry:
        return
    times = [record[definition.sort_field] for record in new_records]
    execute_core(
        _build_update(definition),
        {"ids": stored_ids, "first_time": min(times, default=None), "last_time": max(times, default=None)},
    )


@cache
def _build_update(definition: RecordDefinition) -> Update:
    changed_period = (
        select(
            func.least(func.min(definition.sort_column), bindparam("first_time")).label("start"),
            func.greatest(func.max(definition.sort_column), bindparam("last_time")).label("end"),
        )
        .where(match_ids(definition.model.id))
        .subquery()
    )
    is_affected = WeeklyRecap.week_start.between(
        changed_period.c.start - (WEEK + ZONE_MARGIN),
        changed_period.c.end + (SHIFT_LOOKBACK + BASELINE_PERIOD + ZONE_MARGIN),
    )
    return update(WeeklyRecap).where(is_affected, ~WeeklyRecap.is_stale).values(is_stale=True)
