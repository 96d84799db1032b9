from tailboard.transfer import exporter
from tailboard.transfer.schemas import DataExportSchema
from tests.support.clients import create_client
from tests.support.records import build_call, build_logbook, build_timestamp
from tests.support.sync import build_deletion, sync_records


def test_export_is_an_attachment(owner_client):
    response = owner_client.get("/export")

    assert response.headers["Content-Disposition"] == 'attachment; filename="tailboard-export.json"'


def test_export_is_a_valid_document_of_version_1(owner_client):
    document = owner_client.get("/export").json

    assert (document["format"], document["version"]) == ("tailboard-export", 1)
    assert DataExportSchema().validate(document) == {}


def test_export_holds_only_own_logbook(owner_client, other_user_client):
    logbook = build_logbook()
    sync_records(owner_client, **logbook)
    sync_records(other_user_client, **build_logbook())

    assert owner_client.get("/export").json["logbook"] == logbook


def test_export_holds_profile(owner_client):
    assert owner_client.get("/export").json["profile"] == owner_client.get("/profile").json


def test_export_holds_only_own_devices_with_their_names(owner, other_user_client):
    devices = create_client(owner, "Pixel 9").get("/export").json["devices"]

    assert [device["name"] for device in devices] == ["Pixel 9"]


def test_export_omits_deleted_records(owner_client):
    call = build_call()
    sync_records(owner_client, calls=[call])
    sync_records(owner_client, deletions=[build_deletion("calls", call, 1)])

    assert call["id"] not in owner_client.get("/export").text


def test_export_lists_records_oldest_first_across_chunks(owner_client, monkeypatch):
    monkeypatch.setattr(exporter, "CHUNK_RECORD_COUNT", 2)
    calls = [build_call(occurred_at=build_timestamp(-index)) for index in range(5)]
    sync_records(owner_client, calls=calls)

    assert owner_client.get("/export").json["logbook"]["calls"] == calls[::-1]
