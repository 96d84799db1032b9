import json
from io import BytesIO

import pytest

from tests.support.records import build_call, build_journal_entry, build_logbook, build_shift
from tests.support.sync import build_deletion, build_edit, pull_journal, pull_logbook, sync_records


def post_import(client, content):
    return client.post("/import", data={"file": (BytesIO(content), "export.json")})


@pytest.fixture
def logbook(owner_client):
    logbook = build_logbook() | {"journal_entries": [build_journal_entry(body="Café\n🚑")]}
    sync_records(owner_client, **logbook)
    return logbook


@pytest.fixture
def export_content(owner_client, logbook):
    return owner_client.get("/export").data


def test_import_into_new_account_gives_equal_records(other_user_client, logbook, export_content):
    response = post_import(other_user_client, export_content)

    assert response.json == {"restored_count": 5, "skipped_count": 0}
    assert pull_logbook(other_user_client) == logbook


def test_second_import_changes_nothing(owner_client, logbook, export_content):
    owner_client.delete(f"/calls/{logbook['calls'][0]['id']}")
    post_import(owner_client, export_content)
    expected_page = sync_records(owner_client)

    response = post_import(owner_client, export_content)

    assert response.json == {"restored_count": 0, "skipped_count": 5}
    assert sync_records(owner_client) == expected_page


def test_import_keeps_newer_record(owner_client, logbook, export_content):
    sync_records(owner_client, journal_entries=[build_edit(logbook["journal_entries"][0], 1, body="Newer")])

    post_import(owner_client, export_content)

    assert pull_journal(owner_client) == (["Newer"], [])


def test_import_replaces_older_record(other_user_client, logbook, export_content):
    sync_records(other_user_client, calls=[build_edit(logbook["calls"][0], -1, acuity=5)])

    post_import(other_user_client, export_content)

    assert pull_logbook(other_user_client) == logbook


def test_restored_record_reaches_device_that_holds_tombstone(owner_client, logbook, export_content):
    [call] = logbook["calls"]
    deletion = build_deletion("calls", call, 1)
    cursor = sync_records(owner_client, deletions=[deletion])["cursor"]

    post_import(owner_client, export_content)

    [restored_call] = sync_records(owner_client, cursor=cursor)["changes"]["calls"]
    assert restored_call["updated_at"] > deletion["updated_at"]
    assert restored_call | {"updated_at": call["updated_at"]} == call


def test_invalid_record_rolls_back_whole_import(other_user_client, export_content):
    document = json.loads(export_content)
    document["logbook"]["shifts"].append(build_shift(type="double"))

    response = post_import(other_user_client, json.dumps(document).encode())

    assert (response.status_code, response.json["code"]) == (422, "import_invalid_record")
    assert list(response.json["errors"]) == ["logbook.shifts.1.type"]
    assert not any(pull_logbook(other_user_client).values())


def test_duplicate_in_file_counts_as_skipped(other_user_client, export_content):
    document = json.loads(export_content)
    document["logbook"]["calls"] = [build_call()] * 2

    response = post_import(other_user_client, json.dumps(document).encode())

    assert response.json == {"restored_count": 5, "skipped_count": 1}


def test_import_ignores_sections_other_than_logbook(other_user_client, export_content):
    document = json.loads(export_content)
    document["profile"] |= {"is_supporter": True, "role": "student"}
    expected_profile = other_user_client.get("/profile").json

    response = post_import(other_user_client, json.dumps(document).encode())

    assert response.status_code == 200
    assert other_user_client.get("/profile").json == expected_profile


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_file_saved_by_editor_imports_like_original(other_user_client, logbook, export_content, encoding):
    text = json.dumps(json.loads(export_content), indent="\t", sort_keys=True, ensure_ascii=False)

    post_import(other_user_client, text.replace("\n", "\r\n").encode(encoding))

    assert pull_logbook(other_user_client) == logbook


def test_oversized_upload_returns_413_that_names_limit(owner_client):
    response = post_import(owner_client, bytes(64 * 1024 * 1024 + 1))

    assert (response.status_code, response.json["code"]) == (413, "import_too_large")
    assert "64 MB" in response.json["message"]


def test_request_without_file_returns_422(owner_client):
    response = owner_client.post("/import", json={})

    assert (response.status_code, list(response.json["errors"])) == (422, ["file"])
