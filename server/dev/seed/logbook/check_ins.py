"""Check-ins with gaps, in which night shifts and short sleep raise stress and lower mood and energy."""

from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from dev.seed.logbook.calls import CALL_DURATION
from dev.seed.logbook.shifts import HISTORY_DAYS, VACATION_DAY_OFFSETS
from tailboard.logbook.enums import CheckInKind, ShiftType
from tailboard.logbook.schemas.base import Record

DAILY_PROBABILITY = 0.82
POST_CALL_PROBABILITY = 0.3
NOTE_PROBABILITY = 0.15
RESTED_SLEEP_HOURS = 7.5
SLEEP_HOURS_AFTER_SHIFT: dict[ShiftType | None, float] = {
    ShiftType.NIGHT: 4.5,
    ShiftType.TWENTY_FOUR_HOUR: 5.5,
}
TIRED_NOTES = ("Up three times overnight.", "Running on coffee.", "Could not wind down after shift.")
RESTED_NOTES = ("Long walk this morning.", "Slept straight through.", "Good to have a slow start.")


def generate_daily_check_ins(random: Random, shifts: Sequence[Record], now: datetime) -> Iterator[Record]:
    shift_types_by_end_date = {shift["ends_at"].date(): shift["type"] for shift in shifts}
    for day_offset in range(-HISTORY_DAYS, 1):
        created_at = (now + timedelta(days=day_offset)).replace(hour=9, minute=random.randrange(60))
        is_skipped = day_offset in VACATION_DAY_OFFSETS or random.random() > DAILY_PROBABILITY
        if created_at <= now and not is_skipped:
            values = _generate_daily_values(random, shift_types_by_end_date.get(created_at.date()))
            yield {"id": uuid4(), "created_at": created_at, **values}


def generate_post_call_check_ins(random: Random, calls: Sequence[Record]) -> Iterator[Record]:
    for call in calls:
        is_critical = call.get("acuity") == 1
        if is_critical or random.random() < POST_CALL_PROBABILITY:
            created_at = call["occurred_at"] + CALL_DURATION
            yield {
                "id": uuid4(),
                "kind": CheckInKind.POST_CALL,
                "alertness": _generate_rating(random, 2.2 if created_at.hour < 7 else 3.9),
                "stress": _generate_rating(random, 3.8) if is_critical else None,
                "call_id": call["id"],
                "created_at": created_at,
            }


def _generate_daily_values(random: Random, ended_shift_type: ShiftType | None) -> Record:
    mean_sleep_hours = SLEEP_HOURS_AFTER_SHIFT.get(ended_shift_type, RESTED_SLEEP_HOURS)
    sleep_hours = round(random.triangular(mean_sleep_hours - 2, mean_sleep_hours + 2) * 2) / 2
    sleep_deficit = RESTED_SLEEP_HOURS - sleep_hours
    night_effect = 0.8 if ended_shift_type == ShiftType.NIGHT else 0
    notes = TIRED_NOTES if sleep_deficit > 1 else RESTED_NOTES
    return {
        "mood": _generate_rating(random, 3.9 - 0.25 * sleep_deficit - night_effect / 2),
        "stress": _generate_rating(random, 2.1 + 0.3 * sleep_deficit + night_effect),
        "energy": _generate_rating(random, 3.8 - 0.5 * sleep_deficit),
        "sleep_hours": sleep_hours,
        "note": random.choice(notes) if random.random() < NOTE_PROBABILITY else None,
    }


def _generate_rating(random: Random, mean: float) -> int:
    return min(5, max(1, round(random.gauss(mean, 0.5))))
