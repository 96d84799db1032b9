import pytest

from tests.support.billing import redeem_receipt


@pytest.fixture
def paid_client(owner_client):
    redeem_receipt(owner_client)
    return owner_client


@pytest.fixture
def generate_reply(services):
    """A mock that wraps the canned model's method."""
    return services.companion_model.generate_reply
