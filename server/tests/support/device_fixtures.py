"""Fixtures for tests that involve several users. Each starts with no pending event or push."""

import pytest
from socketio import Manager

from tests.support.communities import create_community
from tests.support.devices import create_device, discard_notifications
from tests.support.peer_support import apply_transition, create_request


@pytest.fixture
def sockets(app, app_context, monkeypatch):
    """Delivers events in process, because Flask-SocketIO's test client refuses a message queue."""
    server = app.extensions["socketio"].server
    manager = Manager()
    manager.set_server(server)
    monkeypatch.setattr(server, "manager", manager)


@pytest.fixture
def admin(sockets):
    return create_device()


@pytest.fixture
def member(sockets):
    return create_device()


@pytest.fixture
def non_member(sockets):
    return create_device()


@pytest.fixture
def community(admin, member):
    community = create_community(admin, member)
    discard_notifications(admin, member)
    return community


@pytest.fixture
def requester(sockets):
    """No other user has this name, role or time zone, so a test can search for them."""
    return create_device(display_name="Morgan Quillfeather", role="student", tz="Pacific/Honolulu")


@pytest.fixture
def supporter(sockets):
    return create_device(is_supporter=True)


@pytest.fixture
def other_supporter(sockets):
    return create_device(is_supporter=True)


@pytest.fixture
def open_request(requester, supporter, other_supporter):
    request = create_request(requester).json
    discard_notifications(requester, supporter, other_supporter)
    return request


@pytest.fixture
def accepted_request(open_request, requester, supporter, other_supporter):
    request = apply_transition(supporter, open_request, "accept").json
    discard_notifications(requester, supporter, other_supporter)
    return request
