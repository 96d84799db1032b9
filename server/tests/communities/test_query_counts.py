from sqlalchemy import event

from tailboard.database import db
from tests.support.communities import (
    block_user,
    create_community,
    create_reply,
    create_report,
    join_community,
    remove_member,
    send_message,
    share_call,
)
from tests.support.devices import create_device
from tests.support.peer_support import apply_transition, create_request

CALL_ID = "7c9e6679-7425-40de-944b-e07fc1f90ae7"
LIST_PATHS = [
    "/blocks",
    f"/calls/{CALL_ID}/shares",
    "/channels/{community}/changes?after_revision=0",
    "/channels/{community}/messages",
    "/communities",
    "/communities/{community}/members",
    "/communities/{community}/removed-members",
    "/communities/{community}/reports",
    "/communities/{community}/shared-calls",
    "/shared-calls/{post}/replies",
    "/support/inbox",
    "/support/requests",
    "/support/supporters",
]


def count_queries(action, *arguments):
    statements = []

    def record_statement(_connection, _cursor, statement, *_details):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    action(*arguments)
    event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def add_row_to_every_list(viewer, community, post):
    author, removed_member = create_device(is_supporter=True), create_device()
    for device in (author, removed_member):
        join_community(device, community["join_code"])
    remove_member(viewer, community, removed_member)
    block_user(viewer, removed_member)
    create_report(viewer, community, "message", send_message(author, community)["data"])
    share_call(author, community)
    create_reply(author, post)
    other_community = create_community(author, viewer)
    send_message(author, other_community)
    share_call(viewer, other_community, call_id=CALL_ID)
    apply_transition(author, create_request(viewer, preferred_supporter_id=author.user_id).json, "accept")
    apply_transition(viewer, create_request(author, anonymous=False, message="Hello").json, "accept")


def test_query_counts_do_not_grow_with_rows_or_recipients(supporter):
    community = create_community(supporter)
    post = share_call(supporter, community).json
    paths = [path.format(community=community["id"], post=post["id"]) for path in LIST_PATHS]

    def count_queries_by_operation():
        query_counts = {path: count_queries(supporter.client.get, path) for path in paths}
        return query_counts | {"message": count_queries(send_message, supporter, community)}

    add_row_to_every_list(supporter, community, post)
    expected_counts = count_queries_by_operation()
    for _ in range(3):
        add_row_to_every_list(supporter, community, post)

    assert count_queries_by_operation() == expected_counts
