from uuid import uuid4

import pytest

from tests.support.commands import run_command
from tests.support.companion import list_ai_messages, send_ai_message
from tests.support.records import build_call
from tests.support.sync import build_deletion, build_edit, sync_records
from tests.support.tables import find_tables_containing
from tests.support.users import PASSWORD

CALL_ID = str(uuid4())


@pytest.fixture
def expired_client(owner, paid_client):
    """Has a general conversation and a later one about CALL_ID, and is no longer paid."""
    send_ai_message(paid_client, "General text")
    send_ai_message(paid_client, "Call text", call_id=CALL_ID)
    run_command("entitlements", "revoke", owner.email)
    return paid_client


def list_conversation_call_ids(client):
    return [message["call_id"] for message in client.get("/ai/conversations").json]


def test_conversations_are_listed_newest_first(expired_client):
    assert list_conversation_call_ids(expired_client) == [CALL_ID, None]


def test_second_page_continues_before_first(expired_client):
    [reply] = list_ai_messages(expired_client, limit=1)

    [message] = list_ai_messages(expired_client, before=reply["created_at"])

    assert message["text"] == "General text"


@pytest.mark.parametrize(("query", "expected_call_ids"), [({}, [CALL_ID]), ({"call_id": CALL_ID}, [None])])
def test_deleting_one_conversation_keeps_the_other(expired_client, query, expected_call_ids):
    expired_client.delete("/ai/messages", query_string=query)

    assert list_conversation_call_ids(expired_client) == expected_call_ids


@pytest.mark.parametrize("is_synced", [True, False])
def test_deleting_call_deletes_its_conversation(expired_client, is_synced):
    call = build_call(id=CALL_ID)
    sync_records(expired_client, calls=[call] if is_synced else [])

    sync_records(expired_client, deletions=[build_deletion("calls", call, minutes=1)])

    assert list_conversation_call_ids(expired_client) == [None]


def test_reply_is_not_stored_when_call_is_deleted_during_request(paid_client, generate_reply):
    def delete_call_and_reply(_prompt):
        sync_records(paid_client, deletions=[build_deletion("calls", build_call(id=CALL_ID), minutes=1)])
        return "That sounds heavy."

    generate_reply.side_effect = delete_call_and_reply

    response = send_ai_message(paid_client, call_id=CALL_ID)

    assert list_conversation_call_ids(paid_client) == []
    assert (response.status_code, response.json["code"]) == (404, "call_deleted")


def test_restored_call_accepts_messages(paid_client):
    call = build_call(id=CALL_ID)
    sync_records(paid_client, deletions=[build_deletion("calls", call, minutes=1)])
    sync_records(paid_client, calls=[build_edit(call, minutes=2)])

    send_ai_message(paid_client, call_id=CALL_ID)

    assert list_conversation_call_ids(paid_client) == [CALL_ID]


def test_deletion_that_loses_to_later_edit_keeps_conversation(expired_client):
    call = build_call(id=CALL_ID)
    sync_records(expired_client, calls=[call])
    sync_records(expired_client, calls=[build_edit(call, minutes=2)])

    sync_records(expired_client, deletions=[build_deletion("calls", call, minutes=1)])

    assert list_conversation_call_ids(expired_client) == [CALL_ID, None]


def test_all_conversations_can_be_deleted(expired_client):
    expired_client.delete("/ai/conversations")

    assert list_conversation_call_ids(expired_client) == []


def test_other_user_cannot_read_conversation(expired_client, other_user_client):
    assert list_ai_messages(other_user_client, call_id=CALL_ID) == []


def test_other_user_cannot_delete_conversations(expired_client, other_user_client):
    other_user_client.delete("/ai/conversations")

    assert list_conversation_call_ids(expired_client) == [CALL_ID, None]


def test_export_holds_messages_after_expiry(expired_client):
    messages = expired_client.get("/export").json["ai_messages"]

    assert [message["text"] for message in messages if message["role"] == "user"] == [
        "General text",
        "Call text",
    ]


def test_account_purge_erases_messages_and_subscription(owner, expired_client, owner_connection):
    expired_client.delete("/account", json={"password": PASSWORD})

    assert find_tables_containing(owner_connection, owner.id) == []
