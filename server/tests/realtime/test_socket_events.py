from uuid import uuid4

import pytest
from sqlalchemy import delete

from tailboard.auth.models import DeviceSession
from tailboard.auth.sessions import SESSION_LIFETIME
from tests.support.communities import send_message
from tests.support.devices import Device, connect_socket


def revoke_sessions(connection, device):
    connection.execute(delete(DeviceSession).filter_by(user_id=device.user.id))


@pytest.mark.parametrize("auth", [None, {}, {"token": 5}, {"token": "not-a-token"}, ["token"]])
def test_connection_without_a_valid_token_is_refused(sockets, auth):
    assert not connect_socket(auth).is_connected()


def test_revoked_session_cannot_send(community, member, owner_connection):
    revoke_sessions(owner_connection, member)

    acknowledgement = send_message(member, community)

    assert acknowledgement["error"]["code"] == "unauthorized"


def test_revoked_session_receives_nothing(community, admin, member, owner_connection):
    revoke_sessions(owner_connection, member)

    send_message(admin, community)

    assert (member.drain_events(), member.drain_pushes()) == ([], [])


def test_expired_session_receives_nothing(clock, community, admin, member):
    clock.shift(SESSION_LIFETIME)

    acknowledgement = send_message(Device(admin.user), community)

    assert acknowledgement["error"] is None
    assert (member.drain_events(), member.drain_pushes()) == ([], [])


@pytest.mark.parametrize("event", ["join", "message"])
@pytest.mark.parametrize("arguments", [[], [None], ["text"], [[1]], [{}], [{"channel_id": 7}]], ids=str)
def test_malformed_payload_gets_an_error_acknowledgement(member, event, arguments):
    acknowledgement = member.emit(event, *arguments)

    assert (acknowledgement["data"], acknowledgement["error"]["code"]) == (None, "invalid_input")


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        pytest.param("x" * 2001, "Use at most 2,000 characters.", id="oversized"),
        pytest.param(" \n", "Write a message first.", id="blank"),
    ],
)
def test_invalid_body_gets_a_field_error(community, member, body, expected_message):
    acknowledgement = send_message(member, community, body)

    assert acknowledgement["error"]["errors"] == {"body": [expected_message]}


def test_unknown_channel_is_refused_like_a_forbidden_one(community, non_member):
    unknown_acknowledgement = non_member.emit("join", {"channel_id": str(uuid4())})
    forbidden_acknowledgement = non_member.emit("join", {"channel_id": community["id"]})

    assert unknown_acknowledgement == forbidden_acknowledgement


def test_message_rate_limit_spans_the_devices_of_one_user(community, admin, member, rate_limits):
    for _ in range(60):
        member.emit("message", {})

    error = send_message(Device(member.user), community)["error"]

    assert (error["code"], "retry_at" in error) == ("rate_limited", True)
    assert send_message(admin, community)["error"] is None
