import pytest

from dev.smtp_sink import find_code
from tests.support.auth import (
    NEW_PASSWORD,
    WRONG_CODE,
    complete_password_reset,
    get_profile,
    start_password_reset,
    start_sign_in,
    verify_code,
)


@pytest.fixture
def challenge(client, owner, outbox):
    return start_password_reset(client, owner.email).json


def test_reset_code_has_ten_characters(code):
    assert len(code) == 10


def test_reset_replaces_password(client, owner, challenge, code):
    complete_password_reset(client, challenge, code)

    assert start_sign_in(client, owner.email).status_code == 401
    assert start_sign_in(client, owner.email, NEW_PASSWORD).status_code == 200


def test_reset_signs_device_in(client, challenge, code):
    token = complete_password_reset(client, challenge, code).json["token"]

    assert get_profile(token).status_code == 200


def test_reset_revokes_other_sessions(client, owner_client, challenge, code):
    complete_password_reset(client, challenge, code)

    assert owner_client.get("/profile").status_code == 401


def test_reset_cancels_sign_in_started_with_previous_password(client, owner, outbox, challenge, code):
    sign_in_challenge = start_sign_in(client, owner.email).json

    complete_password_reset(client, challenge, code)

    assert verify_code(client, sign_in_challenge, find_code(outbox[1].body)).status_code == 422


def test_reset_code_ignores_case(client, challenge, code):
    assert complete_password_reset(client, challenge, code.lower()).status_code == 200


def test_reset_code_is_single_use(client, challenge, code):
    complete_password_reset(client, challenge, code)

    assert complete_password_reset(client, challenge, code).json["code"] == "challenge_expired"


def test_resend_invalidates_previous_code(client, challenge, code):
    client.post("/auth/resend", json=challenge)

    assert complete_password_reset(client, challenge, code).json["code"] == "invalid_code"


def test_short_password_does_not_consume_code(client, challenge, code):
    complete_password_reset(client, challenge, code, new_password="short")

    assert complete_password_reset(client, challenge, code).status_code == 200


def test_reset_code_is_not_accepted_for_sign_in(client, challenge, code):
    assert verify_code(client, challenge, code).json["code"] == "challenge_expired"


def test_sign_in_code_is_not_accepted_for_reset(client, owner, outbox):
    sign_in_challenge = start_sign_in(client, owner.email).json

    response = complete_password_reset(client, sign_in_challenge, find_code(outbox[0].body))

    assert response.json["code"] == "challenge_expired"


def test_wrong_reset_codes_lock_only_their_challenge(client, owner, challenge):
    responses = [complete_password_reset(client, challenge, WRONG_CODE) for _ in range(5)]

    assert responses[-1].status_code == 423
    assert start_sign_in(client, owner.email).status_code == 200
