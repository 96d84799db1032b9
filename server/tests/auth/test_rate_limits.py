from uuid import uuid4

import pytest
from flask import current_app

from tailboard.redis_client import get_redis
from tests.support.auth import send_wrong_codes, start_password_reset, start_registration, start_sign_in

pytestmark = pytest.mark.usefixtures("rate_limits")


def create_client_at(ip_address):
    client = current_app.test_client()
    client.environ_base["REMOTE_ADDR"] = ip_address
    return client


def send_wrong_passwords(client, email, attempt_count):
    return [start_sign_in(client, email, "wrong-password") for _ in range(attempt_count)]


def test_client_is_limited_with_retry_time(client):
    *_, last_allowed_response, response = send_wrong_codes(client, {"challenge_id": uuid4()}, 61)

    assert (last_allowed_response.status_code, response.status_code) == (422, 429)
    assert response.json.keys() == {"code", "message", "retry_at"}


@pytest.mark.parametrize("start_flow", [start_registration, start_password_reset])
def test_mail_to_one_address_is_limited_in_any_spelling(client, start_flow):
    responses = [start_flow(client, " " * index + "Provider@example.com") for index in range(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]


@pytest.mark.parametrize("start_flow", [start_registration, start_password_reset])
def test_mail_requests_do_not_block_another_client(start_flow):
    for _ in range(20):
        start_flow(create_client_at("192.0.2.1"), "provider@example.com")

    assert start_flow(create_client_at("192.0.2.2"), "provider@example.com").status_code == 200


def test_mail_to_one_address_is_limited_across_clients():
    clients = [create_client_at(f"192.0.2.{index}") for index in range(21)]

    responses = [start_password_reset(client, "provider@example.com") for client in clients]

    assert [response.status_code for response in responses] == [200] * 20 + [429]


def test_resends_of_one_challenge_are_limited(client, challenge):
    responses = [client.post("/auth/resend", json=challenge) for _ in range(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]


def test_wrong_passwords_limit_only_their_address(client, owner, other_user):
    send_wrong_passwords(client, owner.email, 10)

    assert start_sign_in(client, owner.email).status_code == 429
    assert start_sign_in(client, other_user.email).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_wrong_passwords_limit_only_their_network(owner, first_address, second_address, expected_status):
    send_wrong_passwords(create_client_at(first_address), owner.email, 10)

    assert start_sign_in(create_client_at(second_address), owner.email).status_code == expected_status


def test_wrong_passwords_are_limited_across_clients(owner):
    for index in range(10):
        send_wrong_passwords(create_client_at(f"192.0.2.{index}"), owner.email, 10)

    assert start_sign_in(create_client_at("192.0.2.10"), owner.email).status_code == 429


def test_wrong_password_limit_also_applies_to_unregistered_address(client):
    responses = send_wrong_passwords(client, "unregistered@example.com", 11)

    assert [response.status_code for response in responses] == [401] * 10 + [429]


def test_password_guesses_from_signed_in_device_are_limited(owner_client):
    responses = [owner_client.delete("/account", json={"password": "wrong"}) for _ in range(11)]

    assert [response.status_code for response in responses] == [422] * 10 + [429]


@pytest.mark.parametrize("path", ["/auth/register", "/auth/password", "/auth/resend"])
@pytest.mark.parametrize("body", ["", "[]", "{", '{"email": 1, "challenge_id": 1}'])
def test_body_without_limit_key_returns_422(client, path, body):
    assert client.post(path, data=body).status_code == 422


def test_invalid_email_does_not_hide_other_field_errors(client):
    response = start_registration(client, "invalid", "short")

    assert response.json["errors"].keys() == {"email", "password"}


def test_limit_keys_are_prefixed_and_contain_no_email(client, config):
    start_registration(client, "provider@example.com")

    keys = get_redis().keys(f"{config.redis_key_prefix}*")

    assert keys
    assert not any(b"provider" in key for key in keys)
