"""A 24/48 rotation at one agency, and a second job around each Kelly day (a rotation shift that is off)."""

from datetime import datetime, timedelta
from uuid import uuid4

from tailboard.logbook.enums import ShiftType
from tailboard.logbook.schemas.base import Record

HISTORY_DAYS = 183
FUTURE_DAYS = 60
ROTATION_DAYS = 3
KELLY_CYCLE_DAYS = 15
KELLY_DAY_OFFSET = 9
VACATION_DAY_OFFSETS = range(-113, -101)
PRIMARY_AGENCY = "County EMS"
SECOND_AGENCY = "Valley Ambulance"


def generate_shifts(now: datetime) -> list[Record]:
    """Return the shifts in chronological order. One of them is in progress at `now`."""
    current_start = _get_current_shift_start(now)
    rotation = {"type": ShiftType.TWENTY_FOUR_HOUR, "agency_label": PRIMARY_AGENCY, "series_id": uuid4()}
    shifts = []
    for day_offset in range(-HISTORY_DAYS, FUTURE_DAYS, ROTATION_DAYS):
        if day_offset in VACATION_DAY_OFFSETS:
            continue
        starts_at = current_start + timedelta(days=day_offset)
        cycle_index, cycle_day = divmod(day_offset, KELLY_CYCLE_DAYS)
        if cycle_day == KELLY_DAY_OFFSET:
            shifts += _build_second_job_shifts(starts_at, has_day_shift=cycle_index % 3 == 0)
        else:
            shifts.append(_build_shift(starts_at, hours=24) | rotation)
    return shifts


def _get_current_shift_start(now: datetime) -> datetime:
    """Crews change at 07:00, or at noon when that would leave too little time for calls so far."""
    start = now.replace(hour=12 if 7 <= now.hour < 10 else 7, minute=0, second=0, microsecond=0)
    return start if start <= now else start - timedelta(days=1)


def _build_second_job_shifts(kelly_day: datetime, *, has_day_shift: bool) -> list[Record]:
    first_type = ShiftType.DAY if has_day_shift else ShiftType.NIGHT
    return [
        _build_shift(day.replace(hour=7 if shift_type == ShiftType.DAY else 19), hours=12)
        | {"type": shift_type, "agency_label": SECOND_AGENCY}
        for day, shift_type in ((kelly_day - timedelta(days=1), first_type), (kelly_day, ShiftType.NIGHT))
    ]


def _build_shift(starts_at: datetime, *, hours: int) -> Record:
    ends_at = starts_at + timedelta(hours=hours)
    return {"id": uuid4(), "starts_at": starts_at, "ends_at": ends_at, "tz": str(starts_at.tzinfo)}
