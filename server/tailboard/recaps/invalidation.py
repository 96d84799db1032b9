"""Marks the recaps that a logbook write can change. Each is recomputed when it is next read."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import func, select, update

from tailboard.database import db
from tailboard.logbook.definitions import RecordDefinition
from tailboard.logbook.models import JournalEntry
from tailboard.logbook.repository import match_ids
from tailboard.recaps.models import WeeklyRecap
from tailboard.recaps.weeks import BASELINE_PERIOD, SHIFT_LOOKBACK, WEEK
from tailboard.sync.changes import Change

# PostgreSQL compares `week_start` as midnight in UTC, and no zone is this far from UTC.
ZONE_MARGIN = timedelta(days=1)


def invalidate_recaps(definition: RecordDefinition, changes: Sequence[Change]) -> None:
    """Call this before writing `changes`, while the table still holds the records' previous times."""
    if not changes or definition.model is JournalEntry:
        return
    new_times = [change.record[definition.sort_field] for change in changes if change.record]
    changed_period = (
        select(
            func.least(func.min(definition.sort_column), min(new_times, default=None)).label("start"),
            func.greatest(func.max(definition.sort_column), max(new_times, default=None)).label("end"),
        )
        .where(match_ids(definition.model.id, [change.key.id for change in changes]))
        .subquery()
    )
    is_affected = WeeklyRecap.week_start.between(
        changed_period.c.start - (WEEK + ZONE_MARGIN),
        changed_period.c.end + (SHIFT_LOOKBACK + BASELINE_PERIOD + ZONE_MARGIN),
    )
    db.session.execute(
        update(WeeklyRecap)
        .where(is_affected)
        .values(is_stale=True)
        .execution_options(synchronize_session=False)
    )
