from uuid import uuid4

import pytest


@pytest.fixture
def email():
    """An address whose mailbox in the SMTP sink is empty."""
    return f"{uuid4()}@example.com"
