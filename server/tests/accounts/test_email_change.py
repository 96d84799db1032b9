import pytest

from dev.smtp_sink import find_code
from tests.support.auth import (
    WRONG_CODE,
    complete_password_reset,
    start_password_reset,
    start_sign_in,
    verify_code,
)
from tests.support.users import PASSWORD, create_user

NEW_EMAIL = "personal@example.org"


def start_email_change(client, email=NEW_EMAIL, password=PASSWORD):
    return client.post("/account/email", json={"email": email, "password": password})


def complete_email_change(client, challenge, code):
    return client.post("/account/email/verify", json={**challenge, "code": code})


@pytest.fixture
def challenge(owner_client, outbox):
    return start_email_change(owner_client).json


@pytest.fixture
def code(challenge, outbox):
    return find_code(outbox[0].body)


def test_code_is_sent_to_new_address(challenge, outbox):
    assert [message.recipients for message in outbox] == [[NEW_EMAIL]]


def test_verified_change_moves_sign_in_to_new_address(client, owner, owner_client, challenge, code):
    complete_email_change(owner_client, challenge, code)

    assert start_sign_in(client, NEW_EMAIL).status_code == 200
    assert start_sign_in(client, owner.email).status_code == 401


def test_wrong_code_keeps_address(owner, owner_client, challenge):
    complete_email_change(owner_client, challenge, WRONG_CODE)

    assert owner_client.get("/profile").json["email"] == owner.email


def test_change_needs_password(owner_client):
    response = start_email_change(owner_client, password="wrong-password")

    assert (response.status_code, response.json["code"]) == (422, "invalid_password")


def test_current_address_returns_field_error(owner, owner_client):
    response = start_email_change(owner_client, owner.email.upper())

    assert (response.status_code, list(response.json["errors"])) == (422, ["email"])


def test_previous_address_is_notified_without_new_address(owner, owner_client, outbox, challenge, code):
    complete_email_change(owner_client, challenge, code)

    assert outbox[-1].recipients == [owner.email]
    assert NEW_EMAIL not in outbox[-1].body


def test_change_invalidates_code_sent_to_previous_address(
    client, owner, owner_client, outbox, challenge, code
):
    reset_challenge = start_password_reset(client, owner.email).json

    complete_email_change(owner_client, challenge, code)

    assert complete_password_reset(client, reset_challenge, find_code(outbox[1].body)).status_code == 422


def test_address_registered_after_code_was_sent_returns_409(owner_client, challenge, code):
    create_user(email=NEW_EMAIL)

    assert complete_email_change(owner_client, challenge, code).status_code == 409


def test_other_user_cannot_complete_change(other_user_client, challenge, code):
    assert complete_email_change(other_user_client, challenge, code).json["code"] == "challenge_expired"


def test_email_change_code_is_not_accepted_for_sign_in(client, challenge, code):
    assert verify_code(client, challenge, code).json["code"] == "challenge_expired"
