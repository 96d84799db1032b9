import pytest
from sqlalchemy import select

from dev.smtp_sink import find_code
from tailboard.accounts.users import find_user_by_email
from tailboard.auth.models import Challenge
from tailboard.database import db
from tests.support.auth import (
    NEW_PASSWORD,
    get_profile,
    start_registration,
    start_sign_in,
    verify_code,
)
from tests.support.users import PASSWORD

EMAIL = "new.provider@example.com"


def register_account(client, outbox, email=EMAIL, password=PASSWORD):
    challenge = start_registration(client, email, password).json
    return verify_code(client, challenge, find_code(outbox[-1].body))


def test_verified_registration_returns_working_session(client, outbox):
    session = register_account(client, outbox).json

    assert get_profile(session["token"]).json == session["user"]


def test_new_user_needs_onboarding(client, outbox):
    user = register_account(client, outbox).json["user"]

    assert (user["role"], user["display_name"]) == (None, None)


def test_unverified_registration_creates_no_user(client):
    start_registration(client, EMAIL)

    assert find_user_by_email(EMAIL) is None


def test_registration_trims_and_lowercases_email(client, outbox):
    response = register_account(client, outbox, email="  New.O'Neil+ems@Example.COM\n")

    assert response.json["user"]["email"] == "new.o'neil+ems@example.com"


def test_challenge_stores_only_hashes_of_code_and_password(client, outbox):
    start_registration(client, EMAIL)

    challenge = db.session.scalars(select(Challenge)).one()

    assert challenge.code_hash != find_code(outbox[0].body)
    assert challenge.password_hash.startswith("$argon2id$v=19$m=19456,t=2,p=1$")


def test_later_registration_does_not_replace_password_of_earlier_one(client, outbox):
    challenge = start_registration(client, EMAIL, PASSWORD).json
    start_registration(client, EMAIL, NEW_PASSWORD)

    verify_code(client, challenge, find_code(outbox[0].body))

    assert start_sign_in(client, EMAIL, PASSWORD).status_code == 200
    assert start_sign_in(client, EMAIL, NEW_PASSWORD).status_code == 401


def test_second_verified_registration_of_one_address_returns_409(client, outbox):
    challenge = start_registration(client, EMAIL).json
    register_account(client, outbox)

    response = verify_code(client, challenge, find_code(outbox[0].body))

    assert (response.status_code, response.json["code"]) == (409, "email_taken")


def test_password_matches_in_either_unicode_normalization_form(client, outbox):
    register_account(client, outbox, password="caf\u00e9 at three")

    response = start_sign_in(client, EMAIL, "cafe\u0301 at three")

    assert response.status_code == 200


@pytest.mark.parametrize(("length", "expected_status"), [(9, 422), (10, 200), (128, 200), (129, 422)])
def test_password_length_is_limited(client, length, expected_status):
    response = start_registration(client, EMAIL, "p" * length)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "email",
    [
        "",
        "provider",
        "provider@example",
        "provider@example..com",
        "a@example.com,b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        '"a@example.org"@example.com',
        "a" * 250 + "@example.com",
        None,
    ],
)
def test_invalid_email_returns_field_error(client, email):
    response = start_registration(client, email)

    assert (response.status_code, list(response.json["errors"])) == (422, ["email"])
