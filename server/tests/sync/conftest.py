import pytest

from tests.support.sync import sync_records


@pytest.fixture
def push_entry(owner_client):
    """Sends one journal entry from one of the owner's devices."""
    return lambda device_id, entry: sync_records(owner_client, device_id=device_id, journal_entries=[entry])
