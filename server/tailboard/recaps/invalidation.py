"""Marks the recaps that a logbook write can change. Each is recomputed when it is next read."""

from collections.abc import Sequence
from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import Date, Update, bindparam, cast, func, select, update

from tailboard.database import execute_core, match_ids
from tailboard.logbook.definitions import RecordDefinition
from tailboard.logbook.models import JournalEntry
from tailboard.logbook.schemas.base import Record
from tailboard.recaps.models import WeeklyRecap
from tailboard.recaps.weeks import BASELINE_PERIOD, SHIFT_LOOKBACK, WEEK

# `week_start` is a local date that is compared with dates in UTC, and no zone is this far from UTC.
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
    first_time = func.least(func.min(definition.sort_column), bindparam("first_time"))
    last_time = func.greatest(func.max(definition.sort_column), bindparam("last_time"))
    # Under row-level security, the index on `week_start` serves only a comparison with another date.
    affected_period = (
        select(
            cast(first_time - (WEEK + ZONE_MARGIN), Date).label("start"),
            cast(last_time + (SHIFT_LOOKBACK + BASELINE_PERIOD + ZONE_MARGIN), Date).label("end"),
        )
        .where(match_ids(definition.model.id))
        .subquery()
    )
    is_affected = WeeklyRecap.week_start.between(affected_period.c.start, affected_period.c.end)
    return update(WeeklyRecap).where(is_affected, ~WeeklyRecap.is_stale).values(is_stale=True)
