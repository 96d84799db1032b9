"""Every route and socket event that involves a second person, called by every kind of user."""

from collections import defaultdict
from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from tailboard.chat.events import CHAT_EVENTS
from tests.support.communities import (
    build_share_payload,
    create_community,
    create_reply,
    create_report,
    list_reports,
    remove_member,
    send_message,
    share_call,
)
from tests.support.devices import create_device, discard_notifications
from tests.support.peer_support import apply_transition, create_request
from tests.support.users import create_user

BLUEPRINT_NAMES = {"chat", "communities", "moderation", "push", "sharing", "support"}

ADMIN = {"admin"}
AUTHOR_OR_ADMIN = {"author", "admin"}
MEMBERS = {"author", "admin", "member"}
REQUESTER = {"requester"}
PARTICIPANTS = {"requester", "supporter"}
SUPPORTERS = {"supporter", "other_supporter"}
EVERYONE = MEMBERS | PARTICIPANTS | SUPPORTERS | {"non_member", "removed_member"}

# (method and path, roles that are allowed). Every other role must get 403 or 404.
ROUTES = [
    ("GET /communities", EVERYONE),
    ("POST /communities", EVERYONE),
    ("POST /communities/join", EVERYONE - {"removed_member"}),
    ("GET /communities/{community}", MEMBERS),
    ("PUT /communities/{community}", ADMIN),
    ("DELETE /communities/{community}", ADMIN),
    ("POST /communities/{community}/join-code", ADMIN),
    ("PUT /communities/{community}/admin", ADMIN),
    ("PUT /communities/{community}/membership", MEMBERS),
    ("DELETE /communities/{community}/membership", MEMBERS),
    ("GET /communities/{community}/members", MEMBERS),
    ("DELETE /communities/{community}/members/{author}", ADMIN),
    ("GET /communities/{community}/removed-members", ADMIN),
    ("DELETE /communities/{community}/removed-members/{removed_member}", ADMIN),
    ("GET /communities/{community}/reports", ADMIN),
    ("DELETE /communities/{community}/reports/{report}", ADMIN),
    ("GET /communities/{community}/shared-calls", MEMBERS),
    ("POST /communities/{community}/shared-calls", MEMBERS),
    ("GET /calls/{call}/shares", EVERYONE),
    ("GET /shared-calls/{post}", MEMBERS),
    ("DELETE /shared-calls/{post}", AUTHOR_OR_ADMIN),
    ("GET /shared-calls/{post}/replies", MEMBERS),
    ("POST /shared-calls/{post}/replies", MEMBERS),
    ("DELETE /shared-calls/{post}/replies/{reply}", AUTHOR_OR_ADMIN),
    ("GET /channels/{community}/messages", MEMBERS),
    ("GET /channels/{community}/changes?after_revision=0", MEMBERS),
    ("PUT /channels/{community}/read-marker", MEMBERS),
    ("DELETE /channels/{community}/messages/{message}", AUTHOR_OR_ADMIN),
    ("GET /channels/{thread}/messages", PARTICIPANTS),
    ("GET /channels/{thread}/changes?after_revision=0", PARTICIPANTS),
    ("PUT /channels/{thread}/read-marker", PARTICIPANTS),
    ("DELETE /channels/{thread}/messages/{thread_message}", REQUESTER),
    ("GET /channels/{open_request}/messages", REQUESTER),
    ("GET /support/supporters", EVERYONE),
    ("GET /support/inbox", SUPPORTERS),
    ("PUT /support/availability", SUPPORTERS),
    ("GET /support/requests", EVERYONE),
    ("POST /support/requests", EVERYONE),
    ("GET /support/requests/{open_request}", REQUESTER | SUPPORTERS),
    ("POST /support/requests/{open_request}/accept", SUPPORTERS),
    ("POST /support/requests/{open_request}/cancel", REQUESTER),
    ("GET /support/requests/{thread}", PARTICIPANTS),
    ("POST /support/requests/{thread}/close", PARTICIPANTS),
    ("DELETE /support/requests/{thread}", REQUESTER),
    ("POST /reports", MEMBERS),
    ("POST /reports#thread", PARTICIPANTS),
    ("GET /blocks", EVERYONE),
    ("PUT /blocks/{blocked_user}", EVERYONE),
    ("DELETE /blocks/{blocked_user}", EVERYONE),
    ("PUT /push-token", EVERYONE),
    ("DELETE /push-token", EVERYONE),
    # The non-member administers another community, which must not reach this one's content.
    ("DELETE /communities/{other_community}/reports/{report}", set()),
    ("DELETE /channels/{other_community}/messages/{message}", set()),
    ("DELETE /shared-calls/{other_post}/replies/{reply}", set()),
]
CHANNELS = [("community", MEMBERS), ("thread", PARTICIPANTS), ("open_request", REQUESTER)]


@pytest.fixture
def devices(sockets):
    return {role: create_device(is_supporter=role in SUPPORTERS) for role in EVERYONE}


def create_resources(devices):
    """Return the ids that the paths in `ROUTES` name."""
    admin, author, member = devices["admin"], devices["author"], devices["member"]
    community = create_community(admin, author, member, devices["removed_member"])
    remove_member(admin, community, devices["removed_member"])
    other_community = create_community(devices["non_member"])
    post = share_call(author, community).json
    create_report(member, community, "shared_call", post)
    thread = create_request(devices["requester"]).json
    apply_transition(devices["supporter"], thread, "accept")
    return {
        "author": author.user_id,
        "blocked_user": create_user().id,
        "call": str(uuid4()),
        "community": community["id"],
        "join_code": community["join_code"],
        "message": send_message(author, community)["data"]["id"],
        "open_request": create_request(devices["requester"]).json["id"],
        "other_community": other_community["id"],
        "other_post": share_call(devices["non_member"], other_community).json["id"],
        "post": post["id"],
        "removed_member": devices["removed_member"].user_id,
        "reply": create_reply(author, post).json["id"],
        "report": list_reports(admin, community).json[0]["id"],
        "thread": thread["id"],
        "thread_message": send_message(devices["requester"], thread)["data"]["id"],
    }


def build_body(route, ids):
    def build_report(channel, message):
        return {
            "channel_id": ids[channel],
            "content_type": "message",
            "content_id": ids[message],
            "reason": "spam",
        }

    return {
        "POST /communities": {"name": "C Shift", "kind": "crew"},
        "POST /communities/join": {"join_code": ids["join_code"]},
        "PUT /communities/{community}": {"name": "C Shift", "kind": "crew"},
        "PUT /communities/{community}/admin": {"member_id": ids["author"]},
        "PUT /communities/{community}/membership": {"is_muted": True},
        "POST /communities/{community}/shared-calls": {
            "call_id": ids["call"],
            "payload": build_share_payload(),
        },
        "POST /shared-calls/{post}/replies": {"body": "Reply"},
        "PUT /channels/{community}/read-marker": {"sequence": 1},
        "PUT /channels/{thread}/read-marker": {"sequence": 1},
        "PUT /support/availability": {"is_paused": False},
        "POST /support/requests": {"kind": "talk", "anonymous": True},
        "POST /reports": build_report("community", "message"),
        "POST /reports#thread": build_report("thread", "thread_message"),
        "PUT /push-token": {"token": "device-token"},
    }.get(route)


@pytest.mark.parametrize(("route", "allowed_roles"), ROUTES, ids=[route for route, _ in ROUTES])
def test_route_admits_only_its_roles(devices, route, allowed_roles):
    method, path = route.split()
    ids = create_resources(devices)

    def call_route(role):
        return devices[role].client.open(path.format(**ids), method=method, json=build_body(route, ids))

    for role in EVERYONE - allowed_roles:
        assert call_route(role).status_code in {403, 404}, role
    for role in allowed_roles:
        # 409 follows authorization: it answers a second acceptance or closing, and the admin's leaving.
        assert call_route(role).status_code in {200, 201, 204, 409}, role
        if allowed_roles == AUTHOR_OR_ADMIN:
            ids = create_resources(devices)


@pytest.mark.parametrize("event_name", [event.name for event in CHAT_EVENTS])
@pytest.mark.parametrize(("channel", "allowed_roles"), CHANNELS, ids=[channel for channel, _ in CHANNELS])
def test_client_event_admits_only_its_roles(devices, event_name, channel, allowed_roles):
    channel_id = create_resources(devices)[channel]

    def emit_event(device):
        fields = {"join": {}, "message": {"id": str(uuid4()), "body": "Hello"}}[event_name]
        return device.emit(event_name, {"channel_id": channel_id, **fields})["error"]

    error_codes = {role: error["code"] for role, device in devices.items() if (error := emit_event(device))}

    assert error_codes == dict.fromkeys(EVERYONE - allowed_roles, "not_found")


@pytest.mark.parametrize(("channel", "allowed_roles"), CHANNELS, ids=[channel for channel, _ in CHANNELS])
def test_message_reaches_only_its_roles(devices, channel, allowed_roles):
    channel_id = create_resources(devices)[channel]
    sender_role = min(allowed_roles)
    discard_notifications(*devices.values())

    send_message(devices[sender_role], {"id": channel_id})

    assert {role for role, device in devices.items() if device.drain_events()} == allowed_roles
    assert {role for role, device in devices.items() if device.drain_pushes()} == allowed_roles - {
        sender_role
    }


def test_community_update_reaches_only_members(devices):
    community_id = create_resources(devices)["community"]
    discard_notifications(*devices.values())

    devices["admin"].client.delete(f"/communities/{community_id}")

    assert {role for role, device in devices.items() if device.drain_events()} == MEMBERS


def test_matrix_covers_every_route(app):
    def find_endpoint(route):
        method, path = route.split()
        return app.url_map.bind("").match(urlsplit(path.format_map(defaultdict(uuid4))).path, method)[0]

    expected_endpoints = {name for name in app.view_functions if name.split(".")[0] in BLUEPRINT_NAMES}

    assert {find_endpoint(route) for route, _ in ROUTES} == expected_endpoints
