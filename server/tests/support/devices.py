from contextvars import Context
from uuid import uuid4

from flask import current_app

from tailboard.services import get_services
from tests.support.clients import create_client
from tests.support.users import create_user


class Device:
    """A signed-in phone: an HTTP client, an in-process socket and a push token."""

    def __init__(self, user):
        self.user = user
        self.user_id = str(user.id)
        self.client = create_client(user)
        self.socket = connect_socket({"token": self.client.token})
        self.client.put("/push-token", json={"token": uuid4().hex})

    def emit(self, event, *arguments):
        """Return the acknowledgement."""
        return Context().run(self.socket.emit, event, *arguments, callback=True)

    def drain_events(self):
        """Return the (name, payload) of each event since the previous call."""
        return [
            (event["name"], event["args"] if event["name"] == "message" else event["args"][0])
            for event in self.socket.get_received()
        ]

    def drain_payloads(self, event_name):
        return [payload for name, payload in self.drain_events() if name == event_name]

    def drain_pushes(self):
        return get_services().push_sender.payloads_by_user_id.pop(self.user.id, [])


def create_device(**user_fields):
    return Device(create_user(**user_fields))


def connect_socket(auth):
    """Needs the `sockets` fixture. As in `ApiClient`, a new `Context` hides the test's app context."""
    app = current_app.test_client().application
    return Context().run(app.extensions["socketio"].test_client, app, auth=auth)


def discard_notifications(*devices):
    for device in devices:
        device.drain_events()
        device.drain_pushes()
