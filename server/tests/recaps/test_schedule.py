from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

import pytest

from tailboard.recaps.tasks import generate_weekly_recaps


@pytest.mark.parametrize(
    ("tz", "week_start", "due_at"),
    [
        pytest.param("America/New_York", "2027-01-04", "2027-01-11T11:00Z", id="standard time"),
        pytest.param("America/New_York", "2027-03-08", "2027-03-15T10:00Z", id="spring clock change"),
        pytest.param("America/New_York", "2026-10-26", "2026-11-02T11:00Z", id="autumn clock change"),
        pytest.param("Asia/Kolkata", "2027-01-04", "2027-01-11T00:30Z", id="half-hour zone"),
        pytest.param("Pacific/Kiritimati", "2027-01-04", "2027-01-10T16:00Z", id="Sunday in UTC"),
    ],
)
def test_recap_is_due_on_monday_at_six_local_time(create_account, tz, week_start, due_at):
    account = create_account(f"{week_start}T12:00Z", tz=tz)
    account.log_calls(f"{week_start}T12:00Z")

    account.run_job((datetime.fromisoformat(due_at) - timedelta(seconds=1)).isoformat())
    early_counts = account.get_call_counts()
    account.run_job(due_at)

    assert (early_counts, account.get_call_counts()) == ({}, {week_start: 1})


def test_missed_weeks_with_records_are_generated_after_downtime(account):
    account.log_calls("2026-12-15T12:00Z", "2027-01-05T12:00Z")

    account.run_job("2027-01-21T12:00Z")

    assert account.get_call_counts() == {"2027-01-04": 1, "2026-12-14": 1}


def test_concurrent_runs_generate_one_recap(app, account, time_machine, caplog):
    account.log_calls("2026-12-01T12:00Z")
    time_machine.shift(timedelta(weeks=1))
    task = app.extensions["celery"].tasks[generate_weekly_recaps.name]

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: task(), range(4)))

    assert len(account.list_previews()) == 1
    assert "failed" not in caplog.text


def test_deleted_recap_stays_deleted(account):
    account.log_calls("2027-01-05T12:00Z")
    account.run_job("2027-01-11T12:00Z")

    account.client.delete(f"/recaps/{account.list_previews()[0]['id']}")
    account.log_calls("2027-01-06T12:00Z")
    account.run_job("2027-01-18T12:00Z")

    assert account.list_previews() == []
