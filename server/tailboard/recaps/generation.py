"""Creates and recomputes the bound user's recaps.

Both hold the logbook's lock, so that a concurrent write cannot lose its invalidation.
"""

from collections.abc import Sequence
from zoneinfo import ZoneInfo

from sqlalchemy import select

from tailboard.accounts.models import User
from tailboard.clock import get_current_time
from tailboard.database import db
from tailboard.recaps.models import RecapCursor, WeeklyRecap
from tailboard.recaps.records import load_week_records
from tailboard.recaps.stats import calculate_stats
from tailboard.recaps.summary import format_summary
from tailboard.recaps.weeks import BASELINE_PERIOD, WEEK, get_latest_due_week, get_week_start, list_weeks
from tailboard.sync.cursors import lock_logbook

_STALE_RECAPS = select(WeeklyRecap).where(WeeklyRecap.is_stale).order_by(WeeklyRecap.week_start)
_HAS_STALE_RECAPS = select(_STALE_RECAPS.exists())


def create_due_recaps(user: User) -> None:
    """Create one recap for each week that has become due since the last call, or since registration."""
    lock_logbook(user.id)
    zone = ZoneInfo(user.tz)
    cursor = db.session.get(RecapCursor, user.id) or RecapCursor(
        user_id=user.id, week_start=get_week_start(user.created_at, zone) - WEEK
    )
    db.session.add(cursor)
    if due_weeks := list_weeks(cursor.week_start + WEEK, get_latest_due_week(get_current_time(), zone)):
        recaps = [WeeklyRecap(user_id=user.id, week_start=week_start) for week_start in due_weeks]
        _compute_recaps(recaps, zone)
        db.session.add_all(recaps)
        cursor.week_start = due_weeks[-1]
    db.session.commit()


def refresh_recaps(user: User) -> None:
    if db.session.scalar(_HAS_STALE_RECAPS):
        lock_logbook(user.id)
        _compute_recaps(db.session.scalars(_STALE_RECAPS).all(), ZoneInfo(user.tz))
        db.session.commit()


def _compute_recaps(recaps: Sequence[WeeklyRecap], zone: ZoneInfo) -> None:
    """Read every record between the first and the last of `recaps`, which must be oldest first."""
    if not recaps:
        return
    records_by_week = load_week_records(recaps[0].week_start - BASELINE_PERIOD, recaps[-1].week_start, zone)
    for recap in recaps:
        records = records_by_week.get(recap.week_start)
        baseline_weeks = list_weeks(recap.week_start - BASELINE_PERIOD, recap.week_start - WEEK)
        baseline_records = [records_by_week[week] for week in baseline_weeks if week in records_by_week]
        recap.stats = calculate_stats(records, baseline_records) if records else None
        recap.summary = format_summary(recap.stats) if recap.stats else ""
        recap.is_stale = False
