import pytest

from dev.smtp_sink import find_code
from tests.support.auth import start_sign_in


@pytest.fixture
def challenge(clock, client, owner, outbox):
    """The response body of a sign-in by `owner` with the correct password."""
    return start_sign_in(client, owner.email).json


@pytest.fixture
def code(challenge, outbox):
    return find_code(outbox[0].body)
