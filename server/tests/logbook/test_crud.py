import pytest

from tests.support.records import RECORD_BUILDERS, build_call, build_journal_entry, build_timestamp
from tests.support.sync import build_edit, pull_journal, pull_logbook, sync_records

FUTURE_TIMESTAMP = "2199-01-01T00:00:00.000Z"


def create_call(client, **overrides):
    return client.post("/calls", json=build_call(**overrides)).json


@pytest.mark.parametrize("record_type", RECORD_BUILDERS)
def test_created_record_reaches_devices(owner_client, record_type):
    record = RECORD_BUILDERS[record_type]()

    response = owner_client.post(f"/{record_type.replace('_', '-')}", json=record)

    assert (response.status_code, response.json) == (201, record)
    assert pull_logbook(owner_client)[record_type] == [record]


def test_create_assigns_omitted_id_and_updated_at(owner_client):
    entry = owner_client.post("/journal-entries", json={"body": "A", "created_at": build_timestamp()}).json

    assert owner_client.get(f"/journal-entries/{entry['id']}").json == entry


def test_create_returns_409_for_existing_id(owner_client):
    call = create_call(owner_client)

    response = owner_client.post("/calls", json=call)

    assert (response.status_code, response.json["code"]) == (409, "record_exists")


def test_create_returns_422_with_field_errors(owner_client):
    response = owner_client.post("/calls", json=build_call(acuity=6))

    assert (response.status_code, response.json["errors"]) == (422, {"acuity": ["Must be between 1 and 5."]})


def test_replace_supersedes_version_from_fast_clock(owner_client):
    call = create_call(owner_client, updated_at=FUTURE_TIMESTAMP)

    response = owner_client.put(f"/calls/{call['id']}", json=call | {"notes": "Edited"})

    assert response.json == call | {"notes": "Edited", "updated_at": "2199-01-01T00:00:00.001Z"}
    assert pull_logbook(owner_client)["calls"] == [response.json]


def test_replace_returns_409_for_stale_version(owner_client):
    call = create_call(owner_client)
    owner_client.put(f"/calls/{call['id']}", json=call | {"notes": "First"})

    response = owner_client.put(f"/calls/{call['id']}", json=call | {"notes": "Second"})

    assert (response.status_code, response.json["code"]) == (409, "stale_record")


def test_replace_returns_422_for_id_that_differs_from_path(owner_client):
    call = create_call(owner_client)

    response = owner_client.put(f"/calls/{call['id']}", json=build_call())

    assert (response.status_code, list(response.json["errors"])) == (422, ["id"])


def test_replace_conflicts_with_offline_edit(owner_client):
    entry = build_journal_entry(body="A")
    sync_records(owner_client, journal_entries=[entry])
    replacement = entry | {"body": "A C", "updated_at": build_timestamp(2)}
    owner_client.put(f"/journal-entries/{entry['id']}", json=replacement)

    sync_records(owner_client, journal_entries=[build_edit(entry, 1, body="A B")])

    assert pull_journal(owner_client) == (["A C"], ["A B"])


def test_delete_sends_tombstone_to_devices(owner_client):
    call = create_call(owner_client, updated_at=FUTURE_TIMESTAMP)

    response = owner_client.delete(f"/calls/{call['id']}")

    assert response.status_code == 204
    assert [deletion["id"] for deletion in sync_records(owner_client)["deletions"]] == [call["id"]]


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_deleted_record_returns_404(owner_client, method):
    call = create_call(owner_client)
    owner_client.delete(f"/calls/{call['id']}")

    response = owner_client.open(f"/calls/{call['id']}", method=method, json=call)

    assert response.status_code == 404


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_record_of_other_user_returns_404(owner_client, other_user_client, method):
    call = create_call(owner_client)

    response = other_user_client.open(f"/calls/{call['id']}", method=method, json=call)

    assert response.status_code == 404


def test_list_pages_newest_first_through_equal_timestamps(owner_client):
    calls = [create_call(owner_client, occurred_at=build_timestamp(minutes)) for minutes in (-1, 0, -1, -2)]

    first_page = owner_client.get("/calls?limit=2").json
    last_page = owner_client.get(f"/calls?limit=2&cursor={first_page['next_cursor']}").json

    expected_calls = sorted(calls, key=lambda call: (call["occurred_at"], call["id"]), reverse=True)
    assert first_page["items"] + last_page["items"] == expected_calls
    assert last_page["next_cursor"] is None


def test_list_omits_records_of_other_user(owner_client, other_user_client):
    create_call(owner_client)

    assert other_user_client.get("/calls").json == {"items": [], "next_cursor": None}


@pytest.mark.parametrize("query", ["limit=0", "limit=501", "cursor=x", f"cursor={FUTURE_TIMESTAMP}_x"])
def test_list_returns_422_for_invalid_query(owner_client, query):
    assert owner_client.get(f"/calls?{query}").status_code == 422
