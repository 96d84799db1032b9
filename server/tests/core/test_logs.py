import logging

import pytest
from sqlalchemy import text

from dev.smtp_sink import find_code
from tailboard.accounts import service as account_service
from tailboard.database import db
from tailboard.logs import RedactingFormatter
from tests.support.auth import get_profile, start_sign_in, verify_code
from tests.support.users import PASSWORD

PRIVATE_TEXT = "Long night at the station"


@pytest.fixture(autouse=True)
def _format_like_production(caplog):
    caplog.set_level(logging.INFO, "tailboard")
    previous_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(RedactingFormatter())
    yield
    caplog.handler.setFormatter(previous_formatter)


def violate_constraint(_user, display_name):
    db.session.execute(text("INSERT INTO users (display_name) VALUES (:name)"), {"name": display_name})


def cast_invalid_value(_user, display_name):
    db.session.execute(text("SELECT CAST(:name AS uuid)"), {"name": display_name})


def parse_invalid_value(_user, display_name):
    int(display_name)


def test_request_is_logged_with_id_from_response_header(client, caplog):
    request_id = client.get("/health").headers["X-Request-Id"]

    assert f"request_id={request_id} endpoint=health.get_health status=200" in caplog.text


def test_sign_in_logs_no_credential_or_identity(client, owner, outbox, caplog):
    challenge = start_sign_in(client, owner.email).json
    code = find_code(outbox[0].body)

    token = verify_code(client, challenge, code).json["token"]
    get_profile(token)

    private_values = [owner.email, str(owner.id), PASSWORD, challenge["challenge_id"], code, token]
    assert [value for value in private_values if value in caplog.text] == []


def test_url_is_not_logged(client, caplog):
    client.get("/private-path?search=private-query")

    assert "status=404" in caplog.text
    assert "private" not in caplog.text


@pytest.mark.parametrize(
    ("failing_service", "expected_description"),
    [
        (violate_constraint, "psycopg2.errors.NotNullViolation"),
        (cast_invalid_value, "psycopg2.errors.InvalidTextRepresentation"),
        (parse_invalid_value, "builtins.ValueError"),
    ],
)
def test_exception_is_logged_without_input(
    owner_client, caplog, monkeypatch, failing_service, expected_description
):
    monkeypatch.setattr(account_service, "update_profile", failing_service)

    response = owner_client.patch("/profile", json={"display_name": PRIVATE_TEXT})

    assert expected_description in caplog.text
    assert PRIVATE_TEXT not in caplog.text + response.text
