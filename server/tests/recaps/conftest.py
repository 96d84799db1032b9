from functools import partial

import pytest

from tests.support.recaps import RecapAccount


@pytest.fixture
def create_account(time_machine, app_context):
    return partial(RecapAccount, time_machine)


@pytest.fixture
def account(create_account):
    """Paid, in New York, and registered in the week that starts on 2026-11-30."""
    return create_account("2026-12-01T12:00Z")
