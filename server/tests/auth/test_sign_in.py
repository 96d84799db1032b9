from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest

from dev.smtp_sink import find_code
from tests.support.auth import get_profile, start_sign_in, verify_code


def test_password_and_code_give_session(client, owner, challenge, code):
    token = verify_code(client, challenge, code).json["token"]

    assert get_profile(token).json["id"] == str(owner.id)


def test_six_digit_code_is_sent_to_account_address(owner, outbox, code):
    assert [message.recipients for message in outbox] == [[owner.email]]
    assert (len(code), code.isdigit()) == (6, True)


def test_email_is_case_insensitive(client, owner):
    response = start_sign_in(client, f" {owner.email.upper()} ")

    assert response.status_code == 200


def test_wrong_password_returns_401_and_sends_no_mail(client, owner, outbox):
    response = start_sign_in(client, owner.email, "wrong")

    assert (response.status_code, response.json["code"]) == (401, "invalid_credentials")
    assert outbox == []


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0"])
def test_code_may_contain_separator(client, challenge, code, separator):
    response = verify_code(client, challenge, f" {code[:3]}{separator}{code[3:]}\n")

    assert response.status_code == 200


def test_code_is_accepted_once_among_concurrent_requests(client, challenge, code):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: verify_code(client, challenge, code), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_unknown_challenge_returns_challenge_expired(client):
    response = verify_code(client, {"challenge_id": uuid4()}, "123456")

    assert (response.status_code, response.json["code"]) == (422, "challenge_expired")


def test_code_is_valid_just_before_ten_minutes(clock, client, challenge, code):
    clock.shift(timedelta(minutes=9, seconds=59))

    assert verify_code(client, challenge, code).status_code == 200


def test_code_expires_after_ten_minutes(clock, client, challenge, code):
    clock.shift(timedelta(minutes=10))

    assert verify_code(client, challenge, code).json["code"] == "code_expired"


def test_resend_replaces_expired_code(clock, client, challenge, outbox):
    clock.shift(timedelta(minutes=20))

    client.post("/auth/resend", json=challenge)

    assert verify_code(client, challenge, find_code(outbox[-1].body)).status_code == 200


def test_resend_is_refused_when_code_would_outlive_challenge(clock, client, challenge):
    clock.shift(timedelta(minutes=51))

    response = client.post("/auth/resend", json=challenge)

    assert response.json["code"] == "challenge_expired"
