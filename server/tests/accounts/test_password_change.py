from tests.support.auth import NEW_PASSWORD, start_sign_in
from tests.support.clients import create_client
from tests.support.users import PASSWORD


def change_password(client, password=PASSWORD):
    return client.post("/account/password", json={"password": password, "new_password": NEW_PASSWORD})


def test_change_replaces_password(client, owner, owner_client):
    change_password(owner_client)

    assert start_sign_in(client, owner.email, PASSWORD).status_code == 401
    assert start_sign_in(client, owner.email, NEW_PASSWORD).status_code == 200


def test_wrong_current_password_returns_field_error(owner_client):
    response = change_password(owner_client, "wrong-password")

    assert (response.status_code, list(response.json["errors"])) == (422, ["password"])


def test_change_revokes_only_other_sessions_of_user(owner, owner_client, other_user_client):
    second_client = create_client(owner)

    change_password(owner_client)

    assert second_client.get("/profile").status_code == 401
    assert owner_client.get("/profile").status_code == 200
    assert other_user_client.get("/profile").status_code == 200


def test_change_notifies_user(owner, owner_client, outbox):
    change_password(owner_client)

    [message] = outbox
    assert (message.recipients, message.subject) == ([owner.email], "Your Tailboard password was changed")
