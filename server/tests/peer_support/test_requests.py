from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.communities import get_bodies, list_messages, send_message
from tests.support.peer_support import (
    apply_transition,
    backdate_request,
    create_request,
    delete_request,
    get_request,
    list_inbox_ids,
    set_paused,
)
from tests.support.tables import find_tables_containing


def test_request_reaches_every_supporter_and_nobody_else(requester, supporter, other_supporter, non_member):
    request = create_request(requester, kind="check_in").json

    for device in (supporter, other_supporter):
        assert list_inbox_ids(device) == [request["id"]]
        assert device.drain_events() == [("request:new", {"request_id": request["id"], "state": "open"})]
        assert [push["type"] for push in device.drain_pushes()] == ["support_request"]
    assert non_member.drain_events() == []


def test_requester_who_is_a_supporter_gets_only_an_update_of_their_own_request(supporter):
    create_request(supporter)

    assert [name for name, _ in supporter.drain_events()] == ["request:update"]
    assert supporter.drain_pushes() == []


@pytest.mark.parametrize("message", ["", "Rough shift"])
def test_creation_response_equals_the_stored_request(requester, supporter, message):
    fields = {"anonymous": False, "preferred_supporter_id": supporter.user_id, "message": message}

    request = create_request(requester, **fields).json

    assert request == get_request(requester, request).json


def test_named_request_shows_the_name_but_not_the_id(requester, supporter):
    request = create_request(requester, anonymous=False).json

    response = get_request(supporter, request)

    assert response.json["requester_name"] == requester.user.display_name
    assert requester.user_id not in response.text


def test_directed_request_reaches_only_the_preferred_supporter(requester, supporter, other_supporter):
    request = create_request(requester, preferred_supporter_id=supporter.user_id).json
    backdate_request(request, timedelta(hours=23))

    assert list_inbox_ids(supporter) == [request["id"]]
    assert (list_inbox_ids(other_supporter), other_supporter.drain_events()) == ([], [])
    assert apply_transition(other_supporter, request, "accept").status_code == 404


def test_directed_request_opens_to_all_after_24_hours(clock, requester, supporter, other_supporter):
    request = create_request(requester, preferred_supporter_id=supporter.user_id).json

    clock.shift(timedelta(hours=24))

    assert list_inbox_ids(other_supporter) == [request["id"]]
    assert get_request(other_supporter, request).json["preferred_supporter"] is None


def test_request_cannot_be_directed_to_an_unavailable_user(requester, supporter, non_member):
    set_paused(supporter, True)

    responses = [
        create_request(requester, preferred_supporter_id=user.user_id) for user in (supporter, non_member)
    ]

    assert [response.json["code"] for response in responses] == ["supporter_unavailable"] * 2


def test_supporter_cannot_see_or_accept_their_own_request(supporter):
    request = create_request(supporter).json

    assert list_inbox_ids(supporter) == []
    assert apply_transition(supporter, request, "accept").status_code == 404


def test_sixth_open_request_is_refused(requester):
    responses = [create_request(requester) for _ in range(6)]

    assert [response.status_code for response in responses] == [201] * 5 + [409]


def test_thread_is_hidden_from_supporters_while_the_request_is_open(requester, supporter):
    request = create_request(requester, message="Rough shift").json

    send_message(requester, request, "Still awake")

    [inbox_request] = supporter.client.get("/support/inbox").json["requests"]
    assert (inbox_request["last_message"], inbox_request["unread_count"]) == (None, 0)
    assert supporter.drain_payloads("message") == []


def test_accepting_supporter_reads_what_was_written_before(requester, supporter):
    request = create_request(requester, message="Rough shift").json
    send_message(requester, request, "Still awake")

    response = apply_transition(supporter, request, "accept")

    assert response.json["unread_count"] == 2
    assert get_bodies(list_messages(supporter, request).json["items"]) == ["Still awake", "Rough shift"]


def test_own_request_shows_the_supporter_and_unread_replies(accepted_request, requester, supporter):
    send_message(supporter, accepted_request, "I'm here")

    [request] = requester.client.get("/support/requests").json

    assert request["supporter"]["display_name"] == supporter.user.display_name
    assert (request["unread_count"], request["last_message"]["body"]) == (1, "I'm here")


def test_delete_erases_the_thread_for_both_sides(accepted_request, requester, supporter, owner_connection):
    send_message(supporter, accepted_request)

    delete_request(requester, accepted_request)

    assert [payload["state"] for payload in supporter.drain_payloads("request:update")] == ["closed"]
    assert find_tables_containing(owner_connection, accepted_request["id"]) == []


def test_concurrent_retries_create_and_announce_one_request(requester, supporter):
    idempotency_key = str(uuid4())

    with ThreadPoolExecutor() as executor:
        attempts = [
            executor.submit(create_request, requester, idempotency_key=idempotency_key) for _ in range(3)
        ]

    assert [attempt.result().json["id"] for attempt in attempts] == list_inbox_ids(supporter) * 3
    assert len(supporter.drain_pushes()) == 1


def test_idempotency_key_of_another_user_does_not_return_their_request(requester, supporter):
    idempotency_key = str(uuid4())
    request = create_request(requester, idempotency_key=idempotency_key).json

    other_request = create_request(supporter, idempotency_key=idempotency_key).json

    assert other_request["id"] != request["id"]
