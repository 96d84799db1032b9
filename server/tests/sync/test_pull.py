from concurrent.futures import ThreadPoolExecutor

import pytest

from tailboard.sync import pages
from tests.support.clients import create_client
from tests.support.records import (
    build_call,
    build_check_in,
    build_journal_entry,
    build_logbook,
    build_shift,
    build_timestamp,
)
from tests.support.sync import build_deletion, build_edit, pull_journal, pull_logbook, sync_records

WRITER_COUNT = 4


def get_record_ids(records_by_type):
    return [record["id"] for records in records_by_type.values() for record in records]


def get_page_size(page):
    return len(get_record_ids(page["changes"])) + len(page["deletions"])


def test_new_account_gets_empty_final_page(owner_client):
    page = owner_client.post("/sync", json={"device_id": "phone"}).json

    assert (get_page_size(page), page["has_more"]) == (0, False)


def test_cursor_returns_only_later_changes(owner_client):
    cursor = sync_records(owner_client, calls=[build_call()])["cursor"]
    shift = build_shift()
    sync_records(owner_client, device_id="tablet", shifts=[shift])

    page = sync_records(owner_client, cursor=cursor)

    assert get_record_ids(page["changes"]) == [shift["id"]]


def test_page_holds_500_records_across_types_and_deletions(owner_client):
    sync_records(owner_client, deletions=[build_deletion("calls", build_call(), 1) for _ in range(200)])
    sync_records(owner_client, shifts=[build_shift() for _ in range(200)])
    sync_records(owner_client, check_ins=[build_check_in() for _ in range(101)])

    first_page = sync_records(owner_client)
    second_page = sync_records(owner_client, cursor=first_page["cursor"])

    assert (get_page_size(first_page), first_page["has_more"]) == (500, True)
    assert (get_page_size(second_page), second_page["has_more"]) == (1, False)


def test_exactly_full_page_is_final(owner_client):
    page = sync_records(owner_client, shifts=[build_shift() for _ in range(500)])

    assert (get_page_size(page), page["has_more"]) == (500, False)


@pytest.mark.parametrize("page_size", [1, 2, 3, 4, 6, 7])
def test_pages_return_each_record_once_across_revision_gaps(owner_client, monkeypatch, page_size):
    first, second, third, fourth = (build_shift() for _ in range(4))
    edited_second = second | {"updated_at": build_timestamp(1)}
    sync_records(owner_client, shifts=[first, second, third])
    sync_records(owner_client, shifts=[fourth, edited_second])
    # A retry reserves revisions and uses none. The stored ones are now 1, 3, 4 and 5 of 7.
    sync_records(owner_client, shifts=[first, third])
    monkeypatch.setattr(pages, "MAX_PAGE_SIZE", page_size)

    assert pull_logbook(owner_client)["shifts"] == [first, third, fourth, edited_second]


def test_winner_beyond_page_is_returned_within_page_limit(owner_client):
    sync_records(owner_client, check_ins=[build_check_in() for _ in range(500)])
    shift = build_shift()
    sync_records(owner_client, shifts=[shift])

    page = sync_records(owner_client, device_id="tablet", shifts=[build_edit(shift, -1)])

    assert page["changes"]["shifts"] == [shift]
    assert (get_page_size(page), page["has_more"]) == (500, True)


def test_puller_misses_no_record_of_concurrent_writers(owner, owner_client):
    logbooks = [build_logbook() for _ in range(60)]
    writer_client = create_client(owner)
    pulled_ids, cursor, is_complete = [], None, False

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(sync_records, writer_client, **logbook) for logbook in logbooks]
        while not is_complete:
            are_writers_done = all(future.done() for future in futures)
            page = sync_records(owner_client, device_id="puller", cursor=cursor)
            pulled_ids += get_record_ids(page["changes"])
            cursor, is_complete = page["cursor"], are_writers_done and not page["has_more"]

    expected_ids = [record_id for logbook in logbooks for record_id in get_record_ids(logbook)]
    assert sorted(pulled_ids) == sorted(expected_ids)


def test_simultaneous_edits_of_one_entry_lose_no_text(owner_client, push_entry):
    entry = build_journal_entry()
    device_ids = [f"device-{index}" for index in range(8)]
    edits = [build_edit(entry, index + 1, body=device_id) for index, device_id in enumerate(device_ids)]

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        list(executor.map(push_entry, device_ids, edits))

    assert pull_journal(owner_client) == (device_ids[-1:], device_ids[:-1])
