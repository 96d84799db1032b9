"""After a restore, the server holds `restored_entry` and devices resend what they had confirmed."""

import pytest
from sqlalchemy import text

from tests.support.records import build_call, build_journal_entry
from tests.support.sync import build_deletion, build_edit, post_sync, pull_journal, pull_logbook, sync_records


@pytest.fixture
def rotate_epoch(app):
    return lambda: app.test_cli_runner().invoke(args=["sync", "rotate-epoch"], catch_exceptions=False)


@pytest.fixture
def restored_entry(push_entry, rotate_epoch):
    entry = build_journal_entry(body="A")
    push_entry("phone", entry)
    rotate_epoch()
    return entry


def mark_confirmed(change):
    return change | {"base_updated_at": change["updated_at"]}


def test_cursor_from_previous_epoch_returns_409_and_writes_nothing(owner_client, rotate_epoch):
    cursor = sync_records(owner_client)["cursor"]
    rotate_epoch()

    response = post_sync(owner_client, cursor=cursor, calls=[build_call()])

    assert (response.status_code, response.json["code"]) == (409, "cursor_expired")
    assert pull_logbook(owner_client)["calls"] == []


def test_cursor_from_current_epoch_is_accepted(owner_client, rotate_epoch):
    rotate_epoch()
    cursor = sync_records(owner_client)["cursor"]

    assert post_sync(owner_client, cursor=cursor).status_code == 200


def test_second_rotation_invalidates_cursors_again(owner_client, rotate_epoch):
    rotate_epoch()
    cursor = sync_records(owner_client)["cursor"]

    rotate_epoch()

    assert post_sync(owner_client, cursor=cursor).status_code == 409


def test_cursor_ahead_of_counter_returns_409(owner_client, owner_connection):
    cursor = sync_records(owner_client, calls=[build_call()])["cursor"]

    owner_connection.execute(text("UPDATE revision_counters SET revision = 0"))

    assert post_sync(owner_client, cursor=cursor).status_code == 409


def test_version_confirmed_after_backup_replaces_restored_row(owner_client, restored_entry, push_entry):
    push_entry("tablet", mark_confirmed(build_edit(restored_entry, 1, body="A B")))

    assert pull_journal(owner_client) == (["A B"], [])


def test_deletion_confirmed_after_backup_removes_restored_row(owner_client, restored_entry):
    deletion = mark_confirmed(build_deletion("journal_entries", restored_entry, 1))

    sync_records(owner_client, device_id="tablet", deletions=[deletion])

    assert pull_journal(owner_client) == ([], [])


def test_outdated_version_from_idle_device_makes_no_copy(owner_client, restored_entry, push_entry):
    push_entry("phone", build_edit(restored_entry, 1, body="B"))

    push_entry("tablet", mark_confirmed(restored_entry))

    assert pull_journal(owner_client) == (["B"], [])


@pytest.mark.parametrize(("minutes", "expected"), [(1, (["A C"], ["A B"])), (3, (["A B"], ["A C"]))])
def test_version_missing_from_backup_conflicts_with_edit_after_restore(
    owner_client, restored_entry, push_entry, minutes, expected
):
    push_entry("tablet", build_edit(restored_entry, 2, body="A C"))

    push_entry("phone", mark_confirmed(build_edit(restored_entry, minutes, body="A B")))

    assert pull_journal(owner_client) == expected
