"""Sends seeded valid and invalid requests to every operation in the OpenAPI document, in process."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.settings import SERVER_DIRECTORY
from tests.support.clients import create_client
from tests.support.users import create_user

EXAMPLE_COUNT = 20

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
SCHEMA.config.generation.update(with_security_parameters=False)
# The socket endpoint is documented for its types. It accepts only websocket upgrades.
OPERATIONS = [result.ok() for result in SCHEMA.exclude(path="/socket.io/").get_all_operations()]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_response_is_not_500_and_matches_schema(app, app_context, operation):
    operation.app = app
    headers = {"Authorization": f"Bearer {create_client(create_user(is_supporter=True)).token}"}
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
        response = case.call(session=app.test_client(), headers=headers)

        assert response.status_code != 500
        case.validate_response(response, checks=[response_schema_conformance])

    check_case()
