import pytest

from tailboard.api import DEFAULT_MAX_BODY_BYTES
from tailboard.errors import flatten_field_errors


@pytest.mark.parametrize(
    "body",
    [b"{", b'{"tz": "\xff"}', b"[" * 100_000, b"1" * 10_000],
    ids=["truncated", "invalid UTF-8", "deep nesting", "huge integer"],
)
def test_unparsable_body_returns_422(owner_client, body):
    response = owner_client.patch("/profile", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "invalid_json")


@pytest.mark.parametrize("body", ["null", "[]", '"text"', '{"\\ud800": 1}'])
def test_body_of_wrong_shape_returns_422(owner_client, body):
    response = owner_client.patch("/profile", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "invalid_input")


def test_oversized_body_returns_413(owner_client):
    response = owner_client.patch("/profile", json={"display_name": "a" * DEFAULT_MAX_BODY_BYTES})

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_unknown_path_returns_404(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_wrong_method_returns_405_with_allowed_methods(client):
    response = client.get("/auth/verify")

    assert (response.status_code, response.json["code"]) == (405, "method_not_allowed")
    assert "POST" in response.allow


@pytest.mark.parametrize("path", ["/health", "/profile", "/unknown"])
def test_response_is_not_cacheable(client, path):
    assert client.get(path).headers["Cache-Control"] == "no-store"


def test_nested_field_errors_are_keyed_by_dotted_path():
    messages = {"vital_sets": {0: {"spo2": ["Too high."]}}, "notes": ["Too long."]}

    assert flatten_field_errors(messages) == {"vital_sets.0.spo2": ["Too high."], "notes": ["Too long."]}
