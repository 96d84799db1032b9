"""Real websockets to two gunicorn processes and a Celery worker, which share only PostgreSQL and Redis."""

from datetime import timedelta
from queue import Queue
from uuid import uuid4

import pytest
import socketio

from dev.processes import WAIT_TIMEOUT_SECONDS
from tailboard.support.tasks import send_support_reminders
from tests.support.communities import (
    create_community,
    get_bodies,
    list_message_changes,
    list_messages,
    remove_member,
    send_message,
)
from tests.support.devices import Device
from tests.support.live_server import run_api, run_worker
from tests.support.peer_support import backdate_request


class LiveSocket:
    def __init__(self, origin=None):
        """Like React Native, the client sends the server's own origin unless `origin` is given."""
        self.client = socketio.Client(
            reconnection=False,
            handle_sigint=False,
            request_timeout=WAIT_TIMEOUT_SECONDS,
            websocket_extra_options={"origin": origin},
        )
        self.queues = {name: Queue() for name in ("connect_error", "message", "reminder")}
        for name, queue in self.queues.items():
            self.client.on(name, queue.put)

    def connect(self, url, token):
        self.client.connect(
            url, transports=["websocket"], auth={"token": token}, wait_timeout=WAIT_TIMEOUT_SECONDS
        )

    def emit(self, event, payload):
        return self.client.call(event, payload, timeout=WAIT_TIMEOUT_SECONDS)

    def wait_for_event(self, name):
        return self.queues[name].get(timeout=WAIT_TIMEOUT_SECONDS)


@pytest.fixture(scope="module")
def server_urls(config):
    with run_api(config) as first_server, run_api(config) as second_server:
        yield [str(first_server.base_url), str(second_server.base_url)]


@pytest.fixture
def connect_device(server_urls):
    live_sockets = []

    def connect_to_server(device, server_index):
        live_sockets.append(LiveSocket())
        live_sockets[-1].connect(server_urls[server_index], device.client.token)
        return live_sockets[-1]

    yield connect_to_server
    for live_socket in live_sockets:
        live_socket.client.disconnect()


def test_message_reaches_a_socket_on_another_process(community, admin, member, connect_device):
    admin_socket, member_socket = connect_device(admin, 0), connect_device(member, 1)

    message = send_message(admin_socket, community)["data"]

    assert member_socket.wait_for_event("message") == {**message, "is_own": False}


def test_unacknowledged_messages_are_stored_in_sending_order(community, member, connect_device):
    member_socket = connect_device(member, 0)
    bodies = [str(index) for index in range(20)]

    for body in bodies:
        member_socket.client.emit(
            "message", {"channel_id": community["id"], "id": str(uuid4()), "body": body}
        )
    for _ in bodies:
        member_socket.wait_for_event("message")

    assert get_bodies(list_message_changes(member, community, after_revision=0).json["items"]) == bodies


def test_reconnected_client_gets_each_message_once_in_order(
    accepted_request, requester, supporter, connect_device
):
    requester_socket, supporter_socket = connect_device(requester, 0), connect_device(supporter, 0)
    requester_socket.emit("join", {"channel_id": accepted_request["id"]})
    revision = list_messages(requester, accepted_request).json["revision"]
    requester_socket.client.disconnect()
    send_message(supporter_socket, accepted_request, "first")
    send_message(supporter_socket, accepted_request, "second")

    requester_socket = connect_device(requester, 1)
    missed_messages = list_message_changes(requester, accepted_request, after_revision=revision).json["items"]
    send_message(supporter_socket, accepted_request, "third")

    live_message = requester_socket.wait_for_event("message")
    assert get_bodies([*missed_messages, live_message]) == ["first", "second", "third"]


def test_removed_member_receives_no_message_on_either_process(community, admin, member, connect_device):
    other_community = create_community(admin, member)
    admin_socket = connect_device(admin, 0)
    member_sockets = [connect_device(member, 0), connect_device(Device(member.user), 1)]
    for member_socket in member_sockets:
        member_socket.emit("join", {"channel_id": community["id"]})
    remove_member(admin, community, member)

    send_message(admin_socket, community, "forbidden")
    send_message(admin_socket, other_community, "sentinel")

    for member_socket in member_sockets:
        assert member_socket.wait_for_event("message")["body"] == "sentinel"
        assert send_message(member_socket, community)["error"]["code"] == "not_found"


@pytest.mark.filterwarnings("ignore::celery.exceptions.AlwaysEagerIgnored")
def test_reminder_from_the_worker_reaches_a_supporter(app, config, open_request, supporter, connect_device):
    supporter_socket = connect_device(supporter, 0)
    backdate_request(open_request, timedelta(hours=24))

    with run_worker(config):
        app.extensions["celery"].send_task(send_support_reminders.name)
        payload = supporter_socket.wait_for_event("reminder")

    assert payload == {"request_id": open_request["id"], "state": "open"}


def test_refused_connection_carries_an_api_error(server_urls):
    live_socket = LiveSocket()

    with pytest.raises(socketio.exceptions.ConnectionError):
        live_socket.connect(server_urls[0], "not-a-token")

    assert live_socket.wait_for_event("connect_error")["data"]["code"] == "unauthorized"


def test_production_refuses_the_origin_of_the_browser_preview(server_urls, member):
    live_socket = LiveSocket(origin="http://localhost:8081")

    with pytest.raises(socketio.exceptions.ConnectionError):
        live_socket.connect(server_urls[0], member.client.token)
