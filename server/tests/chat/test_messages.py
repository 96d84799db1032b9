from unittest.mock import Mock, patch
from uuid import uuid4

import pytest
from sqlalchemy import event

from tailboard.database import db
from tests.support.communities import delete_message, get_bodies, list_messages, send_message
from tests.support.devices import Device
from tests.support.tables import find_tables_containing


def test_message_reaches_other_members_with_its_author(community, admin, member):
    sent_message = send_message(member, community, "Rig is restocked")["data"]

    assert admin.drain_payloads("message") == [{**sent_message, "is_own": False}]
    assert sent_message["author"]["id"] == member.user_id


def test_message_reaches_the_other_devices_of_its_author(community, member):
    second_device = Device(member.user)

    send_message(member, community)

    assert [message["is_own"] for message in second_device.drain_payloads("message")] == [True]


def test_message_without_recipients_is_not_broadcast(open_request, requester, non_member):
    send_message(requester, open_request)

    assert non_member.drain_events() == []


def test_resend_stores_and_pushes_one_message(community, admin, member):
    message_id = str(uuid4())

    acknowledgements = [send_message(member, community, id=message_id) for _ in range(2)]

    assert acknowledgements[0] == acknowledgements[1]
    assert len(admin.drain_pushes()) == 1
    assert len(list_messages(admin, community).json["items"]) == 1


def test_resend_delivers_message_that_failed_after_commit(community, admin, member):
    message_id = str(uuid4())
    with patch("tailboard.chat.delivery.emit_to_devices", side_effect=ConnectionError):
        send_message(member, community, id=message_id)

    send_message(member, community, id=message_id)

    assert [message["id"] for message in admin.drain_payloads("message")] == [message_id]


def test_send_needs_no_database_connection_after_commit(community, member):
    on_checkout = Mock()
    event.listen(db.engine, "checkout", on_checkout)

    send_message(member, community)

    event.remove(db.engine, "checkout", on_checkout)
    assert on_checkout.call_count == 1


def test_id_of_another_users_message_is_refused(community, admin, member):
    message = send_message(admin, community)["data"]

    acknowledgement = send_message(member, community, id=message["id"])

    assert acknowledgement["error"]["code"] == "message_id_conflict"


@pytest.mark.parametrize(
    ("body", "expected_body"),
    [
        ("  pasted\x00 text\ud83d\n", "pasted text"),
        ("<b>'; DROP TABLE messages; --", "<b>'; DROP TABLE messages; --"),
        pytest.param("🚑" * 2000, "🚑" * 2000, id="maximum length"),
    ],
    ids=ascii,
)
def test_body_is_stored_as_plain_text(community, member, body, expected_body):
    send_message(member, community, body)

    assert get_bodies(list_messages(member, community).json["items"]) == [expected_body]


def test_crisis_resources_message_needs_no_body(accepted_request, requester, supporter):
    send_message(supporter, accepted_request, "", kind="crisis_resources")

    assert [message["kind"] for message in requester.drain_payloads("message")] == ["crisis_resources"]


def test_delete_erases_the_text(community, member, owner_connection):
    message = send_message(member, community, "Sent by mistake")["data"]

    delete_message(member, message)

    assert list_messages(member, community).json["items"] == []
    assert find_tables_containing(owner_connection, "Sent by mistake") == []


def test_delete_reaches_other_members_as_a_newer_revision(community, admin, member):
    delete_message(member, send_message(member, community)["data"])

    sent_message, deleted_message = admin.drain_payloads("message")

    assert (deleted_message["id"], deleted_message["is_deleted"]) == (sent_message["id"], True)
    assert deleted_message["revision"] > sent_message["revision"]


def test_repeated_delete_delivers_deletion_that_failed_after_commit(community, admin, member):
    message = send_message(member, community)["data"]
    with patch("tailboard.chat.delivery.emit_to_devices", side_effect=ConnectionError):
        delete_message(member, message)

    delete_message(member, message)

    assert [payload["is_deleted"] for payload in admin.drain_payloads("message")] == [False, True]
