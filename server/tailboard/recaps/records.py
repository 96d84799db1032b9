"""Reads the columns that a recap needs. They include no text, vital sign, age or sex."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select

from tailboard.database import db
from tailboard.logbook.models import Call, CallSkillEntry, CheckIn, Shift, SkillEntry
from tailboard.recaps.stats import CallFields, Interval, WeekRecords
from tailboard.recaps.weeks import SHIFT_LOOKBACK, WEEK, convert_to_utc, get_week_start, list_weeks

RecordsByWeek = defaultdict[date, WeekRecords]


@dataclass(frozen=True)
class Period:
    start: datetime
    end: datetime
    zone: ZoneInfo

    def match_column(self, column: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
        return and_(column >= self.start, column < self.end)


def load_week_records(first_week: date, last_week: date, zone: ZoneInfo) -> dict[date, WeekRecords]:
    """Return the bound user's records by week. A week without a record is absent."""
    period = Period(convert_to_utc(first_week, zone), convert_to_utc(last_week + WEEK, zone), zone)
    records_by_week: RecordsByWeek = defaultdict(WeekRecords)
    for add_records in (_add_calls, _add_skill_entries, _add_check_ins, _add_shifts):
        add_records(records_by_week, period)
    return dict(records_by_week)


def _add_calls(records_by_week: RecordsByWeek, period: Period) -> None:
    skill_count_query = select(func.count()).where(CallSkillEntry.call_id == Call.id).scalar_subquery()
    query = select(Call.occurred_at, Call.dispatch_type, Call.acuity, skill_count_query).where(
        period.match_column(Call.occurred_at)
    )
    for occurred_at, dispatch_type, acuity, skill_count in db.session.execute(query):
        week = records_by_week[get_week_start(occurred_at, period.zone)]
        week.calls.append(CallFields(dispatch_type, acuity))
        week.skill_count += skill_count


def _add_skill_entries(records_by_week: RecordsByWeek, period: Period) -> None:
    query = select(SkillEntry.performed_at).where(period.match_column(SkillEntry.performed_at))
    for performed_at in db.session.scalars(query):
        records_by_week[get_week_start(performed_at, period.zone)].skill_count += 1


def _add_check_ins(records_by_week: RecordsByWeek, period: Period) -> None:
    query = (
        select(CheckIn.created_at, CheckIn.mood, CheckIn.stress, CheckIn.energy, CheckIn.sleep_hours)
        .where(period.match_column(CheckIn.created_at))
        .order_by(CheckIn.created_at)
    )
    for created_at, mood, stress, energy, sleep_hours in db.session.execute(query):
        week = records_by_week[get_week_start(created_at, period.zone)]
        check_ins = week.check_ins_by_day.setdefault(created_at.astimezone(period.zone).date(), [])
        check_ins.append({"mood": mood, "stress": stress, "energy": energy, "sleep_hours": sleep_hours})


def _add_shifts(records_by_week: RecordsByWeek, period: Period) -> None:
    zone = period.zone
    query = select(Shift.starts_at, Shift.ends_at).where(
        Shift.starts_at.between(period.start - SHIFT_LOOKBACK, period.end)
    )
    for starts_at, ends_at in db.session.execute(query):
        for week_start in list_weeks(get_week_start(starts_at, zone), get_week_start(ends_at, zone)):
            start = max(starts_at, period.start, convert_to_utc(week_start, zone))
            end = min(ends_at, period.end, convert_to_utc(week_start + WEEK, zone))
            if start < end:
                records_by_week[week_start].shifts.append(Interval(start, end))
