"""A registered and an unregistered address must be indistinguishable by response and by cost."""

from collections import Counter

import argon2.low_level
import pytest
from sqlalchemy import event

from dev.smtp_sink import find_code
from tailboard.database import db
from tests.support.auth import (
    WRONG_CODE,
    complete_password_reset,
    send_wrong_codes,
    start_password_reset,
    start_registration,
    start_sign_in,
)
from tests.support.users import PASSWORD

UNREGISTERED_EMAIL = "unregistered@example.com"


def attempt_registration(client, email):
    response = start_registration(client, email)
    resend_response = client.post("/auth/resend", json=response.json)
    return [response, resend_response, *send_wrong_codes(client, response.json, 6)]


def attempt_sign_in(client, email):
    return [start_sign_in(client, email, "wrong-password")]


def attempt_password_reset(client, email):
    response = start_password_reset(client, email)
    return [response, *(complete_password_reset(client, response.json, WRONG_CODE) for _ in range(6))]


def attempt_email_change(client, email):
    response = client.post("/account/email", json={"email": email, "password": PASSWORD})
    return [response, client.post("/account/email/verify", json={**response.json, "code": WRONG_CODE})]


FLOWS = [attempt_registration, attempt_sign_in, attempt_password_reset, attempt_email_change]


def summarize_responses(responses):
    return [(response.status_code, response.json | {"challenge_id": None}) for response in responses]


@pytest.fixture
def operation_counts(app_context, monkeypatch):
    """Counts SQL statements and Argon2 runs, which account for the duration of a request."""
    counts = Counter()

    def count_statement(*_args):
        counts["sql"] += 1

    def wrap_argon2_function(function):
        def count_call(*args, **kwargs):
            counts["argon2"] += 1
            return function(*args, **kwargs)

        return count_call

    for name in ("hash_secret", "verify_secret"):
        monkeypatch.setattr(argon2.low_level, name, wrap_argon2_function(getattr(argon2.low_level, name)))
    event.listen(db.engine, "before_cursor_execute", count_statement)
    yield counts
    event.remove(db.engine, "before_cursor_execute", count_statement)


@pytest.mark.parametrize("run_flow", FLOWS)
def test_responses_do_not_depend_on_registration(clock, owner, other_user_client, run_flow):
    registered_responses = run_flow(other_user_client, owner.email)
    unregistered_responses = run_flow(other_user_client, UNREGISTERED_EMAIL)

    assert summarize_responses(registered_responses) == summarize_responses(unregistered_responses)


@pytest.mark.parametrize("run_flow", FLOWS)
def test_cost_does_not_depend_on_registration(owner, other_user_client, outbox, operation_counts, run_flow):
    def measure_cost(email):
        operation_counts.clear()
        outbox.clear()
        run_flow(other_user_client, email)
        return {**operation_counts, "mail": len(outbox)}

    # passlib creates its dummy hash on first use.
    measure_cost("warm-up@example.com")

    assert measure_cost(owner.email) == measure_cost(UNREGISTERED_EMAIL)


def test_sign_in_with_unregistered_address_runs_argon2(client, operation_counts):
    start_sign_in(client, UNREGISTERED_EMAIL)

    assert operation_counts["argon2"] > 0


def test_wrong_password_does_not_reveal_lockout(client, owner, challenge):
    send_wrong_codes(client, challenge, 5)

    assert start_sign_in(client, owner.email, "wrong-password").status_code == 401


def test_registration_of_existing_address_mails_notice_without_code(client, owner, outbox):
    start_registration(client, owner.email)

    assert outbox[0].subject == "You already have a Tailboard account"
    assert find_code(outbox[0].body) is None


def test_reset_of_unregistered_address_mails_notice_without_code(client, outbox):
    start_password_reset(client, UNREGISTERED_EMAIL)

    assert outbox[0].subject == "No Tailboard account uses this address"
    assert find_code(outbox[0].body) is None
