import json
import re
from datetime import date, timedelta

import pytest

from benchmarks.queries import record_queries
from dev.settings import SERVER_DIRECTORY
from tests.support.records import build_call, build_check_in, build_shift, build_skill_entry

WEEKLY_TOTALS = json.loads((SERVER_DIRECTORY.parent / "test/fixtures/weeklyTotals.json").read_text())
TUESDAY = "2027-01-05T12:00Z"
NEXT_MONDAY = "2027-01-11T18:00Z"


@pytest.mark.parametrize("case", WEEKLY_TOTALS["cases"], ids=lambda case: case["title"])
def test_weekly_totals_match_app(create_account, case):
    weeks = case["expected_weeks"]
    account = create_account(f"{weeks[0]['week_start']}T12:00Z", tz=WEEKLY_TOTALS["tz"])
    account.log_calls(*case["call_times"])
    account.sync_records(shifts=[build_shift(**times) for times in case["shifts"]])

    account.run_job(f"{date.fromisoformat(weeks[-1]['week_start']) + timedelta(weeks=1)}T12:00Z")

    totals = [{name: preview[name] for name in weeks[0]} for preview in reversed(account.list_previews())]
    assert totals == [week for week in weeks if week["call_count"] or week["shift_hours"]]


def test_acuity_counts_are_ordered_by_level_and_omit_calls_without_patient(account):
    calls = [
        build_call(occurred_at=TUESDAY, acuity=4),
        build_call(occurred_at=TUESDAY, acuity=None, disposition="cancelled"),
        build_call(occurred_at=TUESDAY, acuity=1),
    ]
    account.sync_records(calls=calls)

    account.run_job(NEXT_MONDAY)

    stats = account.get_latest_recap()["stats"]
    assert stats["acuity_counts"] == [{"acuity": 1, "count": 1}, {"acuity": 4, "count": 1}]


def test_most_frequent_call_type_is_first(account):
    calls = [build_call(occurred_at=TUESDAY, dispatch_type=name) for name in ("burns", "fall", "fall")]
    account.sync_records(calls=calls)

    account.run_job(NEXT_MONDAY)

    stats = account.get_latest_recap()["stats"]
    assert [entry["dispatch_type"] for entry in stats["call_type_counts"]] == ["fall", "burns"]


def test_skill_count_includes_skills_inside_and_outside_calls(account):
    calls = [build_call(occurred_at=TUESDAY), build_call(occurred_at=TUESDAY, skill_entries=[])]
    account.sync_records(calls=calls, skill_entries=[build_skill_entry(performed_at=TUESDAY)])

    account.run_job(NEXT_MONDAY)

    assert account.get_latest_recap()["stats"]["skill_count"] == 2


def test_sleep_is_mean_of_each_days_last_report(account):
    sleep_by_time = {"05T12": 5, "05T13": 8, "05T14": None, "07T12": 0}
    check_ins = [
        build_check_in(created_at=f"2027-01-{time}:00Z", sleep_hours=hours)
        for time, hours in sleep_by_time.items()
    ]
    account.sync_records(check_ins=check_ins)

    account.run_job(NEXT_MONDAY)

    assert account.list_previews()[0]["sleep_hours"] == 4


def test_sunday_evening_check_in_belongs_to_local_week(create_account):
    account = create_account(TUESDAY, tz="America/Los_Angeles")
    account.sync_records(check_ins=[build_check_in(created_at="2027-01-11T05:30Z")])

    account.run_job(NEXT_MONDAY)

    assert account.get_call_counts() == {"2027-01-04": 0}


def test_summary_compares_week_with_previous_weeks(account):
    account.log_calls("2026-12-29T12:00Z", *[TUESDAY] * 4)
    check_ins = [
        build_check_in(created_at="2026-12-29T12:00Z", sleep_hours=6.5, stress=2),
        build_check_in(created_at=TUESDAY, sleep_hours=6.5, stress=4),
    ]
    account.sync_records(check_ins=check_ins)

    account.run_job(NEXT_MONDAY)

    assert account.get_latest_recap()["summary"] == (
        "You logged 4 calls, more than usual. Sleep averaged 6.5 hours, about your usual. "
        "Stress averaged 4 out of 5, higher than usual."
    )


def test_generation_reads_no_text_vitals_age_or_sex(account):
    account.log_calls(TUESDAY)

    with record_queries() as statements:
        account.run_job(NEXT_MONDAY)

    identifiers = set(re.findall(r"\w+", " ".join(statements)))
    assert "dispatch_type" in identifiers
    assert not identifiers & {
        "notes",
        "note",
        "reflection",
        "journal_entries",
        "vital_sets",
        "age_band",
        "sex",
    }
