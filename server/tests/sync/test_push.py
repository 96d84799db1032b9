import pytest
from sqlalchemy import text

from tests.support.records import (
    build_call,
    build_journal_entry,
    build_logbook,
    build_shift,
    build_timestamp,
    build_vital_set,
)
from tests.support.sync import build_deletion, build_edit, post_sync, pull_logbook, sync_records


def test_records_of_every_type_reach_another_device_unchanged(owner_client):
    logbook = build_logbook()

    sync_records(owner_client, **logbook)

    assert pull_logbook(owner_client) == logbook


def test_newer_version_replaces_stored_record(owner_client):
    shift = build_shift()
    sync_records(owner_client, shifts=[shift])

    page = sync_records(owner_client, device_id="tablet", shifts=[build_edit(shift, 1, type="other")])

    assert page["superseded_records"] == []
    assert [shift["type"] for shift in pull_logbook(owner_client)["shifts"]] == ["other"]


@pytest.mark.parametrize("minutes", [-1, 0], ids=["older", "tie"])
def test_losing_change_returns_stored_version_from_before_cursor(owner_client, minutes):
    shift = build_shift()
    cursor = sync_records(owner_client, shifts=[shift])["cursor"]

    page = sync_records(
        owner_client, device_id="tablet", cursor=cursor, shifts=[build_edit(shift, minutes, type="other")]
    )

    assert page["superseded_records"] == [{"record_type": "shifts", "id": shift["id"]}]
    assert page["changes"]["shifts"] == [shift]


def test_retry_of_accepted_change_is_not_superseded(owner_client):
    call = build_call()
    sync_records(owner_client, calls=[call])

    page = sync_records(owner_client, calls=[call])

    assert page["superseded_records"] == []
    assert page["changes"]["calls"] == [call]


def test_edit_replaces_lists_of_call_and_keeps_their_order(owner_client):
    call = build_call(vital_sets=[build_vital_set(hr=hr) for hr in (60, 70, 80)])
    sync_records(owner_client, calls=[call])
    vital_sets = [call["vital_sets"][2], call["vital_sets"][0]]

    page = sync_records(owner_client, calls=[build_edit(call, 1, vital_sets=vital_sets, skill_entries=[])])

    [stored_call] = page["changes"]["calls"]
    assert (stored_call["vital_sets"], stored_call["skill_entries"]) == (vital_sets, [])


def test_calls_can_repeat_a_vital_set_id(owner_client):
    vital_sets = [build_vital_set()] * 2

    page = sync_records(owner_client, calls=[build_call(vital_sets=vital_sets) for _ in range(2)])

    assert [call["vital_sets"] for call in page["changes"]["calls"]] == [vital_sets, vital_sets]


def test_records_of_different_types_can_share_an_id(owner_client):
    call = build_call()
    sync_records(owner_client, calls=[call])

    page = sync_records(owner_client, shifts=[build_shift(id=call["id"])])

    assert (len(page["changes"]["calls"]), len(page["changes"]["shifts"])) == (1, 1)


def test_batch_keeps_newest_duplicate(owner_client):
    entry = build_journal_entry()
    duplicates = [build_edit(entry, 1, body="B"), build_edit(entry, 2, body="C"), entry]

    page = sync_records(owner_client, journal_entries=duplicates)

    assert [entry["body"] for entry in page["changes"]["journal_entries"]] == ["C"]


def test_newer_deletion_supersedes_change_in_same_batch(owner_client):
    call = build_call()

    page = sync_records(owner_client, calls=[call], deletions=[build_deletion("calls", call, 1)])

    assert page["changes"]["calls"] == []
    assert page["deletions"] == [{"record_type": "calls", "id": call["id"], "updated_at": build_timestamp(1)}]


@pytest.mark.parametrize("table_name", ["calls", "vital_sets", "call_skill_entries"])
def test_deletion_removes_content_from_database(owner_client, owner_connection, table_name):
    call = build_call()
    sync_records(owner_client, calls=[call])

    sync_records(owner_client, deletions=[build_deletion("calls", call, 1)])

    assert owner_connection.scalar(text(f"SELECT count(*) FROM {table_name}")) == 0


def test_tombstone_holds_no_text(owner_client, owner_connection):
    entry = build_journal_entry(body="Private")
    sync_records(owner_client, journal_entries=[entry])

    sync_records(owner_client, deletions=[build_deletion("journal_entries", entry, 1)])

    assert "Private" not in owner_connection.scalar(text("SELECT record_versions::text FROM record_versions"))


def test_tombstone_supersedes_creation_that_arrives_late(owner_client):
    call = build_call()
    cursor = sync_records(owner_client, deletions=[build_deletion("calls", call, 1)])["cursor"]

    page = sync_records(owner_client, cursor=cursor, calls=[call])

    assert [deletion["id"] for deletion in page["deletions"]] == [call["id"]]
    assert pull_logbook(owner_client)["calls"] == []


def test_invalid_record_is_rejected_while_others_commit(owner_client):
    invalid_call, valid_call = build_call(vital_sets=[build_vital_set(spo2=140)]), build_call()

    page = sync_records(owner_client, calls=[invalid_call, valid_call])

    errors = {"vital_sets.0.spo2": ["Must be between 0 and 100."]}
    assert page["rejected_records"] == [{"record_type": "calls", "id": invalid_call["id"], "errors": errors}]
    assert pull_logbook(owner_client)["calls"] == [valid_call]


def test_text_is_stored_without_null_character(owner_client):
    entry = build_journal_entry(body="Pasted\x00 text")

    sync_records(owner_client, journal_entries=[entry])

    assert pull_logbook(owner_client)["journal_entries"] == [entry | {"body": "Pasted text"}]


def test_batch_over_500_changes_and_deletions_returns_413(owner_client):
    shifts = [build_shift() for _ in range(500)]

    response = post_sync(owner_client, shifts=shifts, deletions=[build_deletion("calls", build_call(), 1)])

    assert response.status_code == 413
    assert pull_logbook(owner_client)["shifts"] == []


def test_oversized_body_returns_413(owner_client):
    entries = [build_journal_entry(body="x" * 50_000) for _ in range(90)]

    response = post_sync(owner_client, journal_entries=entries)

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_largest_valid_record_fits_in_one_request(owner_client):
    call = build_call(notes="🚑" * 10_000, reflection="🚑" * 50_000, vital_sets=[build_vital_set()] * 50)

    page = sync_records(owner_client, calls=[call])

    assert page["changes"]["calls"] == [call]


@pytest.mark.parametrize(
    ("body", "expected_path"),
    [
        ({"device_id": ""}, "device_id"),
        ({"cursor": "12"}, "cursor"),
        ({"cursor": 12}, "cursor"),
        ({"changes": {"patients": []}}, "changes.patients"),
        ({"changes": {"calls": {}}}, "changes.calls"),
        ({"changes": {"calls": [None]}}, "changes.calls.0"),
        ({"changes": {"calls": [{"id": 7}]}}, "changes.calls.0"),
        ({"deletions": [build_deletion("patients", build_call(), 1)]}, "deletions.0.record_type"),
    ],
)
def test_malformed_envelope_returns_422(owner_client, body, expected_path):
    response = owner_client.post("/sync", json={"device_id": "phone"} | body)

    assert response.status_code == 422
    assert list(response.json["errors"]) == [expected_path]
