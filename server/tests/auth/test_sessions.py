from datetime import timedelta

import jwt
import pytest
from flask_jwt_extended import create_access_token, decode_token
from sqlalchemy import select

from tailboard.auth.models import Challenge, DeviceSession
from tailboard.auth.tasks import delete_expired_credentials
from tailboard.database import db
from tests.support.auth import get_profile, start_registration
from tests.support.clients import create_client


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer a=b", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_returns_401(client, header):
    response = client.get("/profile", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_token_signed_with_previous_key_returns_401(owner_client):
    previous_key = jwt.Key.from_secret("previous-secret-key-of-sufficient-length", "HS256")

    token = jwt.encode(decode_token(owner_client.token), previous_key)

    assert get_profile(token).status_code == 401


def test_token_whose_subject_does_not_own_its_session_returns_401(owner_client, other_user):
    session_id = decode_token(owner_client.token)["sid"]

    token = create_access_token(str(other_user.id), additional_claims={"sid": session_id})

    assert get_profile(token).status_code == 401


def test_unused_session_expires_after_ninety_days(clock, owner_client):
    clock.shift(timedelta(days=90))

    assert owner_client.get("/profile").status_code == 401


def test_renewal_extends_session(clock, owner_client):
    clock.shift(timedelta(days=89))

    token = owner_client.post("/auth/renew").json["token"]
    clock.shift(timedelta(days=89))

    assert get_profile(token).status_code == 200


def test_previous_token_works_after_renewal(owner_client):
    owner_client.post("/auth/renew")

    assert owner_client.get("/profile").status_code == 200


def test_sign_out_revokes_every_token_of_session(owner_client):
    renewed_token = owner_client.post("/auth/renew").json["token"]

    owner_client.post("/auth/sign-out")

    assert owner_client.get("/profile").status_code == 401
    assert get_profile(renewed_token).status_code == 401


def test_sign_out_keeps_other_device_signed_in(owner, owner_client):
    second_client = create_client(owner)

    owner_client.post("/auth/sign-out")

    assert second_client.get("/profile").status_code == 200


def test_cleanup_deletes_only_expired_sessions(clock, owner):
    create_client(owner, "expired")
    clock.shift(timedelta(days=90))
    create_client(owner, "active")

    delete_expired_credentials()

    assert db.session.scalars(select(DeviceSession.device_name)).all() == ["active"]


def test_cleanup_deletes_only_expired_challenges(clock, client):
    start_registration(client, "expired@example.com")
    clock.shift(timedelta(hours=1))
    start_registration(client, "active@example.com")

    delete_expired_credentials()

    assert db.session.scalars(select(Challenge.email)).all() == ["active@example.com"]
