from tests.support.records import RECORD_BUILDERS, build_timestamp


def post_sync(client, *, device_id="phone", cursor=None, deletions=(), **changes):
    body = {"cursor": cursor, "device_id": device_id, "changes": changes, "deletions": deletions}
    return client.post("/sync", json=body)


def sync_records(client, **options):
    """Return the body of a `post_sync` that must succeed."""
    response = post_sync(client, **options)
    assert response.status_code == 200, response.json
    return response.json


def pull_logbook(client):
    """Return every record by type, as a new device receives them."""
    logbook = {record_type: [] for record_type in RECORD_BUILDERS}
    page = {"cursor": None, "has_more": True}
    while page["has_more"]:
        page = sync_records(client, device_id="new-device", cursor=page["cursor"])
        for record_type, records in page["changes"].items():
            logbook[record_type] += records
    return logbook


def build_edit(record, minutes, **changed_fields):
    """Return a change that is based on `record` and written at `build_timestamp(minutes)`."""
    version = {"updated_at": build_timestamp(minutes), "base_updated_at": record["updated_at"]}
    return record | version | changed_fields


def build_deletion(record_type, record, minutes):
    return {
        "record_type": record_type,
        "id": record["id"],
        "updated_at": build_timestamp(minutes),
        "base_updated_at": record["updated_at"],
    }


def pull_journal(client):
    """Return the sorted bodies of the ordinary entries, and those of the conflict copies."""
    entries = pull_logbook(client)["journal_entries"]
    return (
        sorted(entry["body"] for entry in entries if not entry["is_conflict_copy"]),
        sorted(entry["body"] for entry in entries if entry["is_conflict_copy"]),
    )
