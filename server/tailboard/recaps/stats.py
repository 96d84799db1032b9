"""The figures of a recap. Pure calculations."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from statistics import fmean
from typing import NamedTuple, TypedDict

from tailboard.logbook.enums import DispatchType

RATING_NAMES = ("mood", "stress", "energy")

# By the field names of `RecapMeasuresSchema`.
Measures = dict[str, float | None]


class CallFields(NamedTuple):
    dispatch_type: DispatchType
    acuity: int | None


class Interval(NamedTuple):
    start: datetime
    end: datetime


@dataclass
class WeekRecords:
    calls: list[CallFields] = field(default_factory=list)
    # The part of each shift that lies inside the week.
    shifts: list[Interval] = field(default_factory=list)
    # Each day's ratings and `sleep_hours`, oldest first.
    check_ins_by_day: dict[date, list[Measures]] = field(default_factory=dict)
    skill_count: int = 0


class AcuityCount(TypedDict):
    acuity: int
    count: int


class CallTypeCount(TypedDict):
    dispatch_type: str
    count: int


class RecapStats(TypedDict):
    week: Measures
    baseline: Measures | None
    baseline_week_count: int
    shift_count: int
    check_in_count: int
    skill_count: int
    acuity_counts: list[AcuityCount]
    call_type_counts: list[CallTypeCount]


def calculate_stats(week: WeekRecords, previous_weeks: Sequence[WeekRecords]) -> RecapStats:
    acuity_counts = Counter(call.acuity for call in week.calls if call.acuity is not None)
    # Sorted, so that types with equal counts keep their order between calculations.
    type_counts = Counter(sorted(call.dispatch_type for call in week.calls))
    return {
        "week": _round_measures(_calculate_measures(week)),
        "baseline": _round_measures(_calculate_baseline(previous_weeks)) if previous_weeks else None,
        "baseline_week_count": len(previous_weeks),
        "shift_count": len(week.shifts),
        "check_in_count": sum(map(len, week.check_ins_by_day.values())),
        "skill_count": week.skill_count,
        "acuity_counts": [
            {"acuity": level, "count": count} for level, count in sorted(acuity_counts.items())
        ],
        "call_type_counts": [
            {"dispatch_type": dispatch_type, "count": count}
            for dispatch_type, count in type_counts.most_common()
        ],
    }


def _calculate_measures(week: WeekRecords) -> Measures:
    """Each day has equal weight in a mean, however many check-ins it has."""
    days = week.check_ins_by_day.values()
    return {
        "call_count": len(week.calls),
        "shift_hours": _sum_hours(week.shifts),
        "sleep_hours": _calculate_mean(_find_last_sleep(check_ins) for check_ins in days),
        **{
            name: _calculate_mean(_calculate_mean(values[name] for values in check_ins) for check_ins in days)
            for name in RATING_NAMES
        },
    }


def _calculate_baseline(weeks: Sequence[WeekRecords]) -> Measures:
    weekly_measures = [_calculate_measures(week) for week in weeks]
    return {name: _calculate_mean(values[name] for values in weekly_measures) for name in weekly_measures[0]}


def _sum_hours(intervals: Sequence[Interval]) -> float:
    """Count overlapping time once."""
    total = timedelta()
    covered_until: datetime | None = None
    for start, end in sorted(intervals):
        uncovered_start = max(start, covered_until or start)
        if end > uncovered_start:
            total += end - uncovered_start
            covered_until = end
    return total / timedelta(hours=1)


def _find_last_sleep(check_ins: Sequence[Measures]) -> float | None:
    reports = (check_in["sleep_hours"] for check_in in reversed(check_ins))
    return next((hours for hours in reports if hours is not None), None)


def _calculate_mean(values: Iterable[float | None]) -> float | None:
    present_values = [value for value in values if value is not None]
    return fmean(present_values) if present_values else None


def _round_measures(measures: Measures) -> Measures:
    # Halves round up, as they do in the app. Python's `round` would turn 6.25 into 6.2.
    return {name: None if value is None else int(value * 10 + 0.5) / 10 for name, value in measures.items()}
