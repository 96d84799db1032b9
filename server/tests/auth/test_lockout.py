from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from dev.smtp_sink import find_code
from tailboard.clock import format_timestamp, get_current_time
from tests.support.auth import (
    WRONG_CODE,
    send_wrong_codes,
    start_registration,
    start_sign_in,
    verify_code,
)


def test_wrong_codes_report_attempts_left(client, challenge):
    responses = send_wrong_codes(client, challenge, 4)

    assert {(response.status_code, response.json["code"]) for response in responses} == {
        (422, "invalid_code")
    }
    assert [response.json["attempts_left"] for response in responses] == [4, 3, 2, 1]


def test_fifth_wrong_code_returns_423_with_retry_time(client, challenge):
    response = send_wrong_codes(client, challenge, 5)[-1]

    assert response.status_code == 423
    assert response.json["retry_at"] == format_timestamp(get_current_time() + timedelta(minutes=15))


def test_correct_code_is_refused_during_lockout(client, challenge, code):
    send_wrong_codes(client, challenge, 5)

    assert verify_code(client, challenge, code).status_code == 423


def test_correct_password_is_refused_during_lockout(client, owner, challenge):
    send_wrong_codes(client, challenge, 5)

    assert start_sign_in(client, owner.email).status_code == 423


def test_resend_is_refused_during_lockout(client, challenge):
    send_wrong_codes(client, challenge, 5)

    assert client.post("/auth/resend", json=challenge).status_code == 423


def test_signed_in_device_works_during_lockout(client, owner_client, challenge):
    send_wrong_codes(client, challenge, 5)

    assert owner_client.get("/profile").status_code == 200


def test_correct_password_does_not_reset_count(client, owner, challenge):
    send_wrong_codes(client, challenge, 4)

    second_challenge = start_sign_in(client, owner.email).json

    assert verify_code(client, second_challenge, WRONG_CODE).status_code == 423


def test_resend_does_not_reset_count(client, challenge):
    send_wrong_codes(client, challenge, 4)

    client.post("/auth/resend", json=challenge)

    assert verify_code(client, challenge, WRONG_CODE).status_code == 423


def test_correct_code_resets_count(client, owner, challenge, code):
    send_wrong_codes(client, challenge, 4)

    verify_code(client, challenge, code)

    second_challenge = start_sign_in(client, owner.email).json
    assert verify_code(client, second_challenge, WRONG_CODE).json["attempts_left"] == 4


def test_lockout_ends_after_fifteen_minutes(clock, client, challenge, outbox):
    send_wrong_codes(client, challenge, 5)

    clock.shift(timedelta(minutes=15))
    client.post("/auth/resend", json=challenge)

    assert verify_code(client, challenge, find_code(outbox[-1].body)).status_code == 200


def test_concurrent_wrong_codes_across_challenges_are_all_counted(client, owner):
    challenges = [start_sign_in(client, owner.email).json for _ in range(4)]

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda body: verify_code(client, body, WRONG_CODE), challenges * 3))

    assert sorted(response.status_code for response in responses) == [422] * 4 + [423] * 8


def test_wrong_registration_codes_do_not_lock_existing_account(client, owner):
    send_wrong_codes(client, start_registration(client, owner.email).json, 5)

    assert start_sign_in(client, owner.email).status_code == 200
