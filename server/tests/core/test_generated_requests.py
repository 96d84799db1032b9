"""Sends seeded valid and invalid requests to every operation in the OpenAPI document, in process."""

from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.settings import SERVER_DIRECTORY
from tests.support import communities
from tests.support.billing import redeem_receipt
from tests.support.devices import create_device
from tests.support.peer_support import create_request
from tests.support.records import RECORD_BUILDERS
from tests.support.sync import sync_records

EXAMPLE_COUNT = 20

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
SCHEMA.config.generation.update(with_security_parameters=False)
# The socket endpoint is documented for its types. It accepts only websocket upgrades.
OPERATIONS = [result.ok() for result in SCHEMA.exclude(path="/socket.io/").get_all_operations()]


@pytest.fixture
def device(sockets):
    """A paying supporter, whom no route refuses before it reads the request."""
    device = create_device(is_supporter=True)
    redeem_receipt(device.client)
    return device


@pytest.fixture
def existing_ids(device, member):
    """Ids that `device` can access, by parameter name. A generated id would end most requests with 404."""
    record_id = str(uuid4())
    sync_records(device.client, **{name: [build(id=record_id)] for name, build in RECORD_BUILDERS.items()})
    community = communities.create_community(device, member)
    post = communities.share_call(member, community).json
    communities.create_report(device, community, "shared_call", post)
    return {
        **dict.fromkeys(["record_id", "call_id"], record_id),
        **dict.fromkeys(["community_id", "channel_id"], community["id"]),
        **dict.fromkeys(["member_id", "user_id"], member.user_id),
        **dict.fromkeys(["shared_call_id", "content_id"], post["id"]),
        "message_id": communities.send_message(member, community)["data"]["id"],
        "reply_id": communities.create_reply(member, post).json["id"],
        "report_id": communities.list_reports(device, community).json[0]["id"],
        "request_id": create_request(member).json["id"],
    }


def replace_ids(values, existing_ids):
    if not isinstance(values, dict):
        return values
    return {
        name: existing_ids.get(name, value) if isinstance(value, str) else value
        for name, value in values.items()
    }


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_response_is_not_500_and_matches_schema(app, device, existing_ids, operation):
    operation.app = app
    headers = {"Authorization": f"Bearer {device.client.token}"}
    cases = operation.as_strategy(schemathesis.GenerationMode.POSITIVE)
    if operation.body or operation.query:
        cases |= operation.as_strategy(schemathesis.GenerationMode.NEGATIVE)

    @given(cases)
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def check_case(case):
        case.path_parameters = replace_ids(case.path_parameters, existing_ids)
        case.body = replace_ids(case.body, existing_ids)

        response = case.call(session=app.test_client(), headers=headers)

        assert response.status_code != 500
        case.validate_response(response, checks=[response_schema_conformance])

    check_case()
