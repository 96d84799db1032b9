"""Each pytest process has its own database and Redis key prefix, both emptied after every test."""

from dataclasses import replace

import pytest
from sqlalchemy import text

from dev.databases import connect_as_owner, create_temporary_config, delete_redis_keys
from dev.processes import find_free_port
from tailboard.clock import get_current_time
from tailboard.database import Base
from tailboard.rate_limits import limiter
from tailboard.services import init_services
from tests.support.apps import activate_app, create_test_app, create_test_services
from tests.support.clients import create_client
from tests.support.users import create_user

pytest_plugins = ["tests.support.device_fixtures"]


@pytest.fixture(scope="session")
def config():
    with create_temporary_config() as base_config:
        yield replace(base_config, mail=replace(base_config.mail, port=find_free_port()))


@pytest.fixture(scope="session")
def app(config):
    return create_test_app(config)


@pytest.fixture(scope="session")
def owner_connection(config):
    """An autocommit connection that sees every user's rows."""
    with connect_as_owner(config.database_url) as connection:
        yield connection


@pytest.fixture
def services():
    return create_test_services()


@pytest.fixture
def app_context(app, services, owner_connection):
    """Lets the test use `db.session`. Requests and tasks still get their own context and session."""
    activate_app(app)
    init_services(app, services)
    with app.app_context():
        yield
    statements = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    owner_connection.execute(text(";".join(statements)))


@pytest.fixture
def rate_limits(app_context, config):
    """Enforces the rate limits, which are otherwise off."""
    limiter.enabled = True
    yield
    delete_redis_keys(config.redis_url, f"{config.redis_key_prefix}limits")


@pytest.fixture
def clock(time_machine):
    """Freezes the current time. `clock.shift(duration)` advances it."""
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
    return time_machine


@pytest.fixture
def outbox(app):
    """The Flask-Mail messages sent during the test, oldest first."""
    with app.extensions["mail"].record_messages() as messages:
        yield messages


@pytest.fixture
def client(app, app_context):
    """A client that is not signed in."""
    return app.test_client()


@pytest.fixture
def owner(app_context):
    return create_user()


@pytest.fixture
def owner_client(owner):
    return create_client(owner)


@pytest.fixture
def other_user(app_context):
    return create_user()


@pytest.fixture
def other_user_client(other_user):
    return create_client(other_user)
