from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError

from dev.seed import seed_database
from dev.seed.accounts import SEED_ACCOUNTS, SEED_PASSWORD
from dev.smtp_sink import find_code
from tailboard.accounts.tasks import purge_deleted_accounts
from tailboard.accounts.users import find_user_by_email
from tests.support.auth import start_password_reset, start_registration, start_sign_in, verify_code
from tests.support.clients import create_client
from tests.support.records import build_logbook
from tests.support.sync import pull_logbook, sync_records
from tests.support.tables import find_tables_containing
from tests.support.users import PASSWORD


def delete_account(client, password=PASSWORD):
    return client.delete("/account", json={"password": password})


@pytest.fixture
def unavailable_purge_queue(app_context, monkeypatch):
    monkeypatch.setattr(purge_deleted_accounts, "delay", Mock(side_effect=OperationalError))


def test_wrong_password_keeps_account(owner_client):
    response = delete_account(owner_client, "wrong-password")

    assert response.json["code"] == "invalid_password"
    assert owner_client.get("/profile").status_code == 200


def test_deletion_succeeds_when_purge_cannot_be_queued(owner_client, unavailable_purge_queue):
    assert delete_account(owner_client).status_code == 204


def test_every_session_is_revoked_before_purge(owner, owner_client, unavailable_purge_queue):
    second_client = create_client(owner)

    delete_account(owner_client)

    assert owner_client.get("/profile").status_code == 401
    assert second_client.get("/profile").status_code == 401


def test_sign_in_is_refused_before_purge(client, owner, owner_client, outbox, unavailable_purge_queue):
    challenge = start_sign_in(client, owner.email).json

    delete_account(owner_client)

    assert verify_code(client, challenge, find_code(outbox[0].body)).status_code == 422
    assert start_sign_in(client, owner.email).status_code == 401


def test_address_can_register_again_before_purge(
    client, owner, owner_client, outbox, unavailable_purge_queue
):
    delete_account(owner_client)

    challenge = start_registration(client, owner.email).json
    response = verify_code(client, challenge, find_code(outbox[0].body))

    assert response.json["user"]["id"] != str(owner.id)


def test_purge_keeps_records_of_other_user(owner_client, other_user_client):
    sync_records(other_user_client, **build_logbook())
    expected_logbook = pull_logbook(other_user_client)

    delete_account(owner_client)

    assert pull_logbook(other_user_client) == expected_logbook


def test_purge_leaves_no_data_of_any_seeded_user_in_any_table(app, client, owner_connection):
    seed_database(app)

    for account in SEED_ACCOUNTS:
        user = find_user_by_email(account.email)
        start_registration(client, user.email)
        start_password_reset(client, user.email)

        delete_account(create_client(user), SEED_PASSWORD)

        assert find_tables_containing(owner_connection, user.id) == []
        assert find_tables_containing(owner_connection, user.email) == []

    # Every row contains the empty string, so this finds rows that have outlived all users.
    assert find_tables_containing(owner_connection, "") == []
