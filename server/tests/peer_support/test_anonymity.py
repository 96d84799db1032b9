import json
import re
from datetime import timedelta

import pytest

from tailboard.support.tasks import send_support_reminders
from tests.support.communities import (
    block_user,
    create_report,
    delete_message,
    list_message_changes,
    list_messages,
    mark_read,
    send_message,
)
from tests.support.devices import create_device
from tests.support.peer_support import (
    apply_transition,
    backdate_request,
    create_request,
    delete_request,
    get_request,
)

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
TIMESTAMP_PATTERN = re.compile(r"\d{4}-\d\d-\d\dT[\d:.]+Z")


def fetch_supporter_views(supporter, request):
    responses = [
        *map(supporter.client.get, ["/support/inbox", "/support/requests", "/blocks", "/export"]),
        get_request(supporter, request),
        list_messages(supporter, request),
        list_message_changes(supporter, request, after_revision=0),
        apply_transition(supporter, request, "cancel"),
    ]
    return [*(response.json for response in responses), supporter.emit("join", {"channel_id": request["id"]})]


def record_request_lifecycle(requester, supporter, **request_fields):
    """Return, as JSON, every response, acknowledgement, event and push that `supporter` receives."""
    request = create_request(requester, message="Opening message", **request_fields).json
    received = fetch_supporter_views(supporter, request)

    backdate_request(request, timedelta(hours=24))
    send_support_reminders()
    received += [apply_transition(supporter, request, "accept").json for _ in range(2)]
    message = send_message(requester, request, "Second message")["data"]
    received += [
        send_message(supporter, request, "Reply"),
        send_message(supporter, request, id=message["id"]),
        delete_message(supporter, message).json,
        mark_read(supporter, request, message["sequence"]).text,
        create_report(supporter, request, "message", message).text,
        create_report(supporter, request, "support_thread", request).text,
    ]
    received += fetch_supporter_views(supporter, request)

    delete_message(requester, message)
    received += [apply_transition(supporter, request, "close").json, send_message(supporter, request)]
    received += fetch_supporter_views(supporter, request)

    delete_request(requester, request)
    received += fetch_supporter_views(supporter, request)
    return json.dumps([received, supporter.drain_events(), supporter.drain_pushes()])


def test_lifecycle_covers_every_support_event_and_push(requester, supporter):
    _, events, pushes = json.loads(record_request_lifecycle(requester, supporter))

    assert {name for name, _ in events} == {"request:new", "reminder", "request:update", "message"}
    assert {push["type"] for push in pushes} == {"support_request", "support_reminder", "support_message"}


@pytest.mark.parametrize("is_directed", [False, True])
def test_supporter_receives_nothing_that_identifies_the_requester(requester, supporter, is_directed):
    user = requester.user
    preferred_supporter_id = supporter.user_id if is_directed else None

    transcript = record_request_lifecycle(requester, supporter, preferred_supporter_id=preferred_supporter_id)

    identifiers = [str(user.id), user.id.hex, user.email, user.display_name, user.role, user.tz]
    assert [identifier for identifier in identifiers if identifier in transcript] == []


def test_lifecycle_of_a_named_request_does_contain_the_name(requester, supporter):
    transcript = record_request_lifecycle(requester, supporter, anonymous=False)

    assert requester.user.display_name in transcript


def test_two_requests_of_one_requester_share_no_id(requester, supporter):
    first_ids = set(UUID_PATTERN.findall(record_request_lifecycle(requester, supporter)))
    later_supporter = create_device(is_supporter=True)
    second_ids = set(UUID_PATTERN.findall(record_request_lifecycle(requester, later_supporter)))

    assert first_ids & second_ids == set()


def test_community_blocks_change_nothing_in_peer_support(requester, supporter):
    def record_conversation():
        request = create_request(requester).json
        open_inbox = supporter.client.get("/support/inbox").json
        apply_transition(supporter, request, "accept")
        send_message(requester, request)
        responses = [supporter.client.get("/support/inbox").json, list_messages(supporter, request).json]
        delete_request(requester, request)
        transcript = json.dumps([open_inbox, responses, supporter.drain_events(), supporter.drain_pushes()])
        return TIMESTAMP_PATTERN.sub("", UUID_PATTERN.sub("", transcript))

    expected_transcript = record_conversation()
    block_user(supporter, requester)
    block_user(requester, supporter)

    assert record_conversation() == expected_transcript
