"""Bounds the rows that PostgreSQL reads, which reveals a bad plan without a timing."""

from random import Random

import pytest
from sqlalchemy import Engine, event, text

from benchmarks.calls import generate_calls
from benchmarks.sync_requests import post_sync, push_calls
from dev.databases import connect_as_owner
from tailboard.sync.pages import MAX_PAGE_SIZE

CALL_COUNT = 1_500
BATCH_SIZE = 50
# After 5 executions, a connection keeps the plan of a foreign key check.
PLAN_CACHING_CALL_COUNT = 6
ROWS_READ_QUERY = "SELECT sum(seq_tup_read + idx_tup_fetch) FROM pg_stat_xact_user_tables"


def count_rows_read(action):
    totals = []

    def record_total(cursor, **_details):
        with cursor.connection.cursor() as statistics_cursor:
            statistics_cursor.execute(ROWS_READ_QUERY)
            totals.append(statistics_cursor.fetchone()[0])

    event_names = ("before_cursor_execute", "after_cursor_execute")
    for event_name in event_names:
        event.listen(Engine, event_name, record_total, named=True)
    try:
        action()
    finally:
        for event_name in event_names:
            event.remove(Engine, event_name, record_total)
    return sum(totals[1::2]) - sum(totals[::2])


def upload_calls(server, account, call_count):
    push_calls(server, account, generate_calls(Random(call_count), call_count))


def analyze_tables(server):
    with connect_as_owner(server.config.database_url) as connection:
        connection.execute(text("ANALYZE"))


def count_rows_by_request(server, account):
    latest_page = {"cursor": None, "has_more": True}
    while latest_page["has_more"]:
        latest_page = post_sync(server, account, {"device_id": "phone", "cursor": latest_page["cursor"]})
    changes = {"calls": generate_calls(Random(0), BATCH_SIZE)}
    push_body = {"device_id": "phone", "cursor": latest_page["cursor"], "changes": changes}
    return {
        "push": count_rows_read(lambda: post_sync(server, account, push_body)),
        "pull": count_rows_read(lambda: post_sync(server, account, {"device_id": "phone"})),
        "list": count_rows_read(lambda: server.http.get("/calls", headers=account.headers)),
    }


@pytest.mark.parametrize("analyzed_call_count", [None, 0, 50], ids=["never", "empty", "other user only"])
def test_no_request_is_quadratic_with_outdated_statistics(server, analyzed_call_count):
    if analyzed_call_count is not None:
        upload_calls(server, server.create_account(), analyzed_call_count)
        analyze_tables(server)
    account = server.create_account()
    upload_calls(server, account, PLAN_CACHING_CALL_COUNT)
    upload_calls(server, account, CALL_COUNT)

    row_counts = count_rows_by_request(server, account)

    assert max(row_counts.values()) < 3 * CALL_COUNT, row_counts


def test_no_request_reads_the_whole_logbook_with_current_statistics(server):
    # Enough pages that an index scan is the cheapest way to read one.
    call_count = 8 * MAX_PAGE_SIZE
    account = server.create_account()
    upload_calls(server, account, call_count)
    analyze_tables(server)

    row_counts = count_rows_by_request(server, account)

    assert max(row_counts.values()) < call_count, row_counts
