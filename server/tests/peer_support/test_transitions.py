from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from tests.support.communities import get_bodies, list_messages, send_message
from tests.support.peer_support import apply_transition, create_request, get_request, list_inbox_ids

ACTIONS_BY_STATE = {
    "open": [],
    "accepted": ["accept"],
    "closed": ["accept", "close"],
    "cancelled": ["cancel"],
}
NEXT_STATES = {
    ("open", "accept"): "accepted",
    ("open", "cancel"): "cancelled",
    ("accepted", "close"): "closed",
}


@pytest.mark.parametrize("state", ACTIONS_BY_STATE)
@pytest.mark.parametrize("action", ["accept", "close", "cancel"])
def test_only_the_specified_transitions_succeed(open_request, requester, supporter, state, action):
    devices = {"accept": supporter, "close": requester, "cancel": requester}
    for previous_action in ACTIONS_BY_STATE[state]:
        apply_transition(devices[previous_action], open_request, previous_action)

    response = apply_transition(devices[action], open_request, action)

    assert response.status_code == (200 if (state, action) in NEXT_STATES else 409)
    assert get_request(requester, open_request).json["state"] == NEXT_STATES.get((state, action), state)


def test_two_supporters_who_accept_at_once_give_one_acceptance(requester, supporter, other_supporter):
    barrier = Barrier(2)

    def accept_request(device, request):
        barrier.wait()
        return apply_transition(device, request, "accept").status_code, device.user_id

    for _ in range(10):
        request = create_request(requester).json
        with ThreadPoolExecutor() as executor:
            user_ids_by_status = dict(
                executor.map(accept_request, [supporter, other_supporter], [request] * 2)
            )

        assert set(user_ids_by_status) == {200, 409}
        assert get_request(requester, request).json["supporter"]["id"] == user_ids_by_status[200]
        assert [push["type"] for push in requester.drain_pushes()] == ["support_accepted"]


@pytest.mark.parametrize(("action", "expected_state"), [("accept", "accepted"), ("cancel", "cancelled")])
def test_request_leaves_the_other_inboxes(
    open_request, requester, supporter, other_supporter, action, expected_state
):
    apply_transition(supporter if action == "accept" else requester, open_request, action)

    expected_events = [("request:update", {"request_id": open_request["id"], "state": expected_state})]
    assert other_supporter.drain_events() == requester.drain_events() == expected_events
    assert list_inbox_ids(other_supporter) == []


def test_refused_acceptance_does_not_reveal_that_the_thread_closed(
    accepted_request, supporter, other_supporter
):
    expected_error = apply_transition(other_supporter, accepted_request, "accept").json
    apply_transition(supporter, accepted_request, "close")

    response = apply_transition(other_supporter, accepted_request, "accept")

    assert response.json == expected_error


def test_closing_notifies_only_the_participants(accepted_request, requester, supporter, other_supporter):
    apply_transition(requester, accepted_request, "close")

    expected_events = [("request:update", {"request_id": accepted_request["id"], "state": "closed"})]
    assert requester.drain_events() == supporter.drain_events() == expected_events
    assert other_supporter.drain_events() == []


def test_closed_thread_is_read_only(accepted_request, requester, supporter):
    send_message(supporter, accepted_request, "Take care")
    apply_transition(supporter, accepted_request, "close")

    acknowledgement = send_message(requester, accepted_request)

    assert acknowledgement["error"]["code"] == "thread_closed"
    assert requester.emit("join", {"channel_id": accepted_request["id"]})["data"] == {"can_send": False}
    assert get_bodies(list_messages(requester, accepted_request).json["items"]) == ["Take care"]


def test_resend_after_closing_still_confirms_the_stored_message(accepted_request, requester, supporter):
    message = send_message(requester, accepted_request)["data"]
    apply_transition(supporter, accepted_request, "close")

    acknowledgement = send_message(requester, accepted_request, id=message["id"])

    assert acknowledgement["data"] == message
