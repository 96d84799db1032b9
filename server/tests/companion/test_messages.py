from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from unittest.mock import DEFAULT
from uuid import uuid4

import pytest

from dev.companion.model import CLINICAL_ADVICE
from tailboard.companion.language_model import CompanionTimeoutError
from tailboard.companion.service import REPLACEMENT_REPLY
from tailboard.database import db
from tailboard.services import create_production_services, init_services
from tests.support.communities import build_share_payload
from tests.support.companion import list_ai_messages, send_ai_message

AGGREGATES = {"day_count": 90, "call_count": 120, "shift_hours": 700}
TIMESTAMP = "2027-01-10T03:15:00.000Z"


def test_free_user_is_refused_before_model_is_called(owner_client, generate_reply):
    response = send_ai_message(owner_client)

    assert (response.status_code, response.json["code"]) == (402, "pro_required")
    generate_reply.assert_not_called()


def test_message_is_stored_with_its_reply(paid_client):
    exchange = send_ai_message(paid_client).json

    assert list_ai_messages(paid_client) == [exchange["reply"], exchange["message"]]


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"occurred_at": TIMESTAMP}, "occurred_at"),
        ({"call": build_share_payload(occurred_at=TIMESTAMP)}, "call.occurred_at"),
        ({"call": build_share_payload(notes="Private")}, "call.notes"),
        ({"call": build_share_payload(age_band=47)}, "call.age_band"),
        ({"call": build_share_payload(vital_sets=[{"taken_at": TIMESTAMP}])}, "call.vital_sets.0.taken_at"),
        ({"intent": "patterns", "aggregates": AGGREGATES | {"start": TIMESTAMP}}, "aggregates.start"),
        ({"aggregates": AGGREGATES}, "aggregates"),
        ({"intent": "narrative"}, "call"),
        ({"text": " "}, "text"),
        ({"text": "a" * 2_001}, "text"),
    ],
)
def test_input_outside_allowlist_is_refused(paid_client, fields, expected_path):
    response = send_ai_message(paid_client, **fields)

    assert list(response.json["errors"]) == [expected_path]


def test_model_receives_only_current_conversation(paid_client, generate_reply):
    call_id = str(uuid4())
    send_ai_message(paid_client, "General")
    reply = send_ai_message(paid_client, "First", call_id=call_id).json["reply"]

    send_ai_message(paid_client, "Second", call_id=call_id)

    [prompt] = generate_reply.call_args.args
    assert [turn.text for turn in prompt.history] == ["First", reply["text"]]


def test_retry_returns_stored_exchange_without_calling_model(paid_client, generate_reply):
    exchange = send_ai_message(paid_client).json

    response = send_ai_message(paid_client, id=exchange["message"]["id"])

    assert response.json == exchange
    generate_reply.assert_called_once()


def test_retry_after_timeout_stores_one_exchange(paid_client, generate_reply):
    message_id = str(uuid4())
    generate_reply.side_effect = [CompanionTimeoutError(), "Go on."]

    status_codes = [send_ai_message(paid_client, id=message_id).status_code for _ in range(2)]

    assert status_codes == [504, 200]
    assert len(list_ai_messages(paid_client)) == 2


def test_retry_during_first_attempt_stores_one_exchange(paid_client, generate_reply):
    message_id, barrier = str(uuid4()), Barrier(2, timeout=60)
    generate_reply.side_effect = lambda _prompt: f"Reply {barrier.wait()}"

    with ThreadPoolExecutor() as executor:
        first, second = executor.map(lambda _: send_ai_message(paid_client, id=message_id).json, range(2))

    assert first == second
    assert len(list_ai_messages(paid_client)) == 2


def test_no_database_connection_is_held_during_model_request(paid_client, generate_reply):
    connection_counts = []
    generate_reply.side_effect = lambda _prompt: (
        connection_counts.append(db.engine.pool.checkedout()) or DEFAULT
    )

    send_ai_message(paid_client)

    assert connection_counts == [0]


def test_clinical_advice_is_replaced_and_not_offered_as_narrative(paid_client, generate_reply):
    generate_reply.return_value = CLINICAL_ADVICE

    reply = send_ai_message(paid_client, intent="narrative", call=build_share_payload()).json["reply"]

    assert (reply["text"], reply["intent"]) == (REPLACEMENT_REPLY, "chat")


def test_eleventh_message_in_a_minute_is_rate_limited(paid_client, rate_limits):
    status_codes = [send_ai_message(paid_client).status_code for _ in range(11)]

    assert status_codes == [200] * 10 + [429]


def test_production_without_companion_url_returns_503(app, config, paid_client):
    init_services(app, create_production_services(config))

    response = send_ai_message(paid_client)

    assert (response.status_code, response.json["code"]) == (503, "companion_unavailable")
