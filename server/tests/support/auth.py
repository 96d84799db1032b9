"""The requests of the sign-in flows."""

from flask import current_app

from tests.support.users import PASSWORD

# Outside the alphabet of every generated code.
WRONG_CODE = "OOOOOO"
NEW_PASSWORD = "replacement-password"


def start_registration(client, email, password=PASSWORD):
    return client.post("/auth/register", json={"email": email, "password": password})


def start_sign_in(client, email, password=PASSWORD):
    return client.post("/auth/password", json={"email": email, "password": password})


def start_password_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def verify_code(client, challenge, code):
    return client.post("/auth/verify", json={**challenge, "code": code})


def complete_password_reset(client, challenge, code, new_password=NEW_PASSWORD):
    body = {**challenge, "code": code, "new_password": new_password}
    return client.post("/auth/password-reset/verify", json=body)


def send_wrong_codes(client, challenge, attempt_count):
    return [verify_code(client, challenge, WRONG_CODE) for _ in range(attempt_count)]


def get_profile(token):
    return current_app.test_client(token=token).get("/profile")
