"""Weeks that start on Monday in a user's time zone, each identified by the date of that Monday."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

WEEK = timedelta(weeks=1)
GENERATION_TIME = time(hour=6)
# A recap compares its week with the weeks in this period before it.
BASELINE_PERIOD = 4 * WEEK
# Exceeds the longest shift, which is 48 wall-clock hours.
SHIFT_LOOKBACK = timedelta(days=3)


def get_week_start(instant: datetime, zone: ZoneInfo) -> date:
    day = instant.astimezone(zone).date()
    return day - timedelta(days=day.weekday())


def convert_to_utc(day: date, zone: ZoneInfo, local_time: time = time.min) -> datetime:
    """Python subtracts datetimes that share a zone in wall-clock time, so elapsed time needs UTC."""
    return datetime.combine(day, local_time, zone).astimezone(UTC)


def get_latest_due_week(now: datetime, zone: ZoneInfo) -> date:
    """A week is due from GENERATION_TIME on the Monday after it."""
    current_week = get_week_start(now, zone)
    is_previous_week_due = now >= convert_to_utc(current_week, zone, GENERATION_TIME)
    return current_week - (WEEK if is_previous_week_due else 2 * WEEK)


def list_weeks(first_week: date, last_week: date) -> list[date]:
    """Both bounds are inclusive."""
    return [first_week + index * WEEK for index in range((last_week - first_week) // WEEK + 1)]
