"""An account that was created after the backup that the operator restored."""

import pytest
from sqlalchemy import delete

from dev.smtp_sink import find_code
from tailboard.accounts.models import User
from tailboard.auth.models import DeviceSession
from tailboard.sync.cursors import rotate_epoch
from tests.support.auth import get_profile, start_registration, verify_code


@pytest.fixture
def register_with_token(client, outbox):
    def register(email, recovery_token):
        challenge = start_registration(client, email).json | {"recovery_token": recovery_token}
        return verify_code(client, challenge, find_code(outbox[-1].body)).json["user"]["id"]

    return register


@pytest.fixture
def lost_token(owner_client, owner_connection):
    owner_connection.execute(delete(User))
    rotate_epoch()
    return owner_client.token


def test_token_of_lost_account_gets_its_own_error_code(lost_token):
    response = get_profile(lost_token)

    assert (response.status_code, response.json["code"]) == (401, "account_lost")


def test_registration_with_token_of_lost_account_reuses_its_id(owner, lost_token, register_with_token):
    assert register_with_token(owner.email, lost_token) == str(owner.id)


def test_previous_token_stays_revoked_after_recovery(owner, lost_token, register_with_token):
    register_with_token(owner.email, lost_token)

    assert get_profile(lost_token).json["code"] == "unauthorized"


def test_token_without_signature_recovers_nothing(owner, lost_token, register_with_token):
    unsigned_token = lost_token.rpartition(".")[0] + "."

    assert register_with_token(owner.email, unsigned_token) != str(owner.id)


def test_deleted_account_is_not_recovered(owner, owner_client, owner_connection, register_with_token):
    owner_connection.execute(delete(User))

    assert register_with_token(owner.email, owner_client.token) != str(owner.id)


def test_account_in_backup_is_not_reported_as_lost(owner_client, owner_connection):
    owner_connection.execute(delete(DeviceSession))
    rotate_epoch()

    assert get_profile(owner_client.token).json["code"] == "unauthorized"
