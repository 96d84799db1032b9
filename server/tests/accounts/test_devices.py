from datetime import timedelta

from dev.smtp_sink import find_code
from tests.support.auth import start_sign_in
from tests.support.clients import create_client


def list_device_names(client):
    return [device["name"] for device in client.get("/devices").json]


def get_device_id(client):
    return next(device["id"] for device in client.get("/devices").json if device["is_current"])


def test_sign_in_stores_device_name(client, owner, owner_client, outbox):
    challenge = start_sign_in(client, owner.email).json

    client.post(
        "/auth/verify", json={**challenge, "code": find_code(outbox[0].body), "device_name": "Pixel 9"}
    )

    assert "Pixel 9" in list_device_names(owner_client)


def test_list_has_only_own_devices_and_marks_current_one(owner, other_user_client):
    phone_client = create_client(owner, "Phone")
    create_client(owner, "Tablet")

    devices = phone_client.get("/devices").json

    assert {device["name"]: device["is_current"] for device in devices} == {"Phone": True, "Tablet": False}


def test_list_omits_expired_device(clock, owner):
    create_client(owner, "Previous phone")
    clock.shift(timedelta(days=90))

    assert list_device_names(create_client(owner, "Phone")) == ["Phone"]


def test_revoked_device_gets_401(owner, owner_client):
    tablet_client = create_client(owner)

    owner_client.delete(f"/devices/{get_device_id(tablet_client)}")

    assert tablet_client.get("/profile").status_code == 401


def test_device_of_other_user_cannot_be_revoked(owner_client, other_user_client):
    owner_client.delete(f"/devices/{get_device_id(other_user_client)}")

    assert other_user_client.get("/profile").status_code == 200
