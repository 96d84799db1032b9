from datetime import date, datetime
from unittest.mock import ANY, patch
from zoneinfo import ZoneInfo

import pytest

from tests.support.records import build_shift
from tests.support.sync import sync_records

EDIT_TIME = "2100-01-02T00:00:00Z"


@pytest.fixture
def calls(account):
    """Two calls in the week of 2027-01-04, whose recap has been generated."""
    logged_calls = account.log_calls("2027-01-05T12:00Z", "2027-01-06T12:00Z")
    account.run_job("2027-01-11T12:00Z")
    return logged_calls


@pytest.fixture(params=["Pacific/Kiritimati", "Etc/GMT+12"], ids=["UTC+14", "UTC-12"])
def extreme_zone_account(request, create_account):
    """Has one call in the week of 2027-01-04, whose recap has been generated."""
    account = create_account("2026-12-01T12:00Z", tz=request.param)
    account.log_calls("2027-01-06T12:00Z")
    account.run_job("2027-01-13T12:00Z")
    return account


def add_utc_offset(account, local_time):
    return datetime.fromisoformat(local_time).replace(tzinfo=ZoneInfo(account.user.tz)).isoformat()


def delete_call(account, call):
    sync_records(
        account.client, deletions=[{"record_type": "calls", "id": call["id"], "updated_at": EDIT_TIME}]
    )


def test_late_sync_updates_recap(account, calls):
    account.log_calls("2027-01-10T23:59-05:00")

    assert account.get_call_counts() == {"2027-01-04": 3}


def test_late_sync_fills_week_that_had_no_recap(account, calls):
    account.log_calls("2026-12-02T12:00Z")

    assert account.get_call_counts() == {"2027-01-04": 2, "2026-11-30": 1}


def test_late_sync_updates_baseline_of_later_recap(account, calls):
    account.log_calls("2026-12-07T00:00-05:00")

    assert account.get_latest_recap()["stats"]["baseline"]["call_count"] == 1


def test_late_call_in_last_minute_of_local_week_updates_recap(extreme_zone_account):
    account = extreme_zone_account

    account.log_calls(add_utc_offset(account, "2027-01-10T23:59"))

    assert account.get_call_counts() == {"2027-01-04": 2}


def test_late_shift_that_ends_in_first_minute_of_baseline_updates_recap(extreme_zone_account):
    account = extreme_zone_account
    shift = build_shift(
        starts_at=add_utc_offset(account, "2026-12-05T00:01"),
        ends_at=add_utc_offset(account, "2026-12-07T00:01"),
    )

    account.sync_records(shifts=[shift])

    assert account.get_latest_recap()["stats"]["baseline_week_count"] == 1


def test_deleted_call_is_removed_from_summary(account, calls):
    delete_call(account, calls[0])

    assert account.get_latest_recap()["summary"] == "You logged 1 call."


def test_recap_disappears_with_last_record_of_its_week(account, calls):
    for call in calls:
        delete_call(account, call)

    assert account.list_previews() == []


def test_call_moved_to_another_week_updates_both_recaps(account, calls):
    sync_records(
        account.client, calls=[calls[0] | {"occurred_at": "2026-12-01T12:00Z", "updated_at": EDIT_TIME}]
    )

    assert account.get_call_counts() == {"2027-01-04": 1, "2026-11-30": 1}


def test_new_recap_reads_five_weeks_while_older_recap_is_stale(account, calls):
    account.run_job("2027-02-01T12:00Z")
    account.log_calls("2026-12-02T12:00Z")

    with patch("tailboard.recaps.generation.load_week_records", return_value={}) as load_week_records:
        account.run_job("2027-02-08T12:00Z")

    load_week_records.assert_called_once_with(date(2027, 1, 4), date(2027, 2, 1), ANY)
