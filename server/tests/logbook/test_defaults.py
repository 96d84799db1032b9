import pytest

from tailboard.clock import format_timestamp, get_current_time
from tests.support.records import build_call, build_journal_entry, build_shift, build_timestamp
from tests.support.sync import sync_records


def test_call_needs_only_type_and_disposition(owner_client):
    call = build_call(disposition="no_patient")
    minimal_call = {name: call[name] for name in ("id", "dispatch_type", "disposition", "updated_at")}

    page = sync_records(owner_client, calls=[minimal_call])

    blank_values = dict.fromkeys(["priority", "setting", "age_band", "sex", "acuity"])
    assert page["changes"]["calls"] == [call | blank_values | {"vital_sets": [], "skill_entries": []}]


def test_shift_without_zone_uses_zone_of_user(owner, owner_client):
    shift = build_shift(starts_at="2026-10-31T11:00:00.000Z", ends_at="2026-11-02T12:00:00.000Z")
    del shift["tz"]

    page = sync_records(owner_client, shifts=[shift])

    assert page["changes"]["shifts"] == [shift | {"tz": owner.tz}]


@pytest.mark.parametrize(
    ("path", "body", "time_field"),
    [
        ("/calls", {"dispatch_type": "fall", "disposition": "cancelled"}, "occurred_at"),
        ("/check-ins", {"mood": 3}, "created_at"),
        ("/journal-entries", {"body": "Long night."}, "created_at"),
        ("/skill-entries", {"skill_code": "iv_access"}, "performed_at"),
    ],
)
def test_create_defaults_to_current_time(clock, owner_client, path, body, time_field):
    record = owner_client.post(path, json=body).json

    assert record[time_field] == format_timestamp(get_current_time())


def test_replace_defaults_to_stored_time(owner_client):
    entry = owner_client.post("/journal-entries", json=build_journal_entry()).json

    response = owner_client.put(f"/journal-entries/{entry['id']}", json={"body": "Edited"})

    assert response.json["created_at"] == entry["created_at"]


def test_skill_entry_of_call_defaults_to_time_of_call(owner_client):
    call = build_call(occurred_at=build_timestamp(-90), skill_entries=[{"skill_code": "iv_access"}])

    [stored_call] = sync_records(owner_client, calls=[call])["changes"]["calls"]

    assert stored_call["skill_entries"][0]["performed_at"] == call["occurred_at"]


def test_vital_sets_without_ids_get_distinct_ids(owner_client):
    call = owner_client.post("/calls", json=build_call(vital_sets=[{"hr": 80}, {"hr": 90}])).json

    assert len({vital_set["id"] for vital_set in call["vital_sets"]}) == 2


def test_null_optional_field_gets_its_default(owner_client):
    defaults = {"notes": "", "safety_flags": [], "vital_sets": [], "status": "saved", "has_follow_up": False}
    call = build_call(**dict.fromkeys(defaults))

    page = sync_records(owner_client, calls=[call])

    assert page["changes"]["calls"] == [call | defaults]


@pytest.mark.parametrize("body", [{}, {"changes": None, "deletions": None}, {"changes": {"calls": None}}])
def test_sync_without_values_returns_first_page(owner_client, body):
    call = build_call()
    sync_records(owner_client, calls=[call])

    response = owner_client.post("/sync", json=body)

    assert response.json["changes"]["calls"] == [call]
