"""The production client against a mock endpoint on loopback."""

import json
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

import pytest

from dev.settings import LOOPBACK_HOST, build_environment
from tailboard.companion.http_model import MAX_RESPONSE_BYTES, HttpCompanionModel
from tailboard.companion.language_model import (
    CompanionFailedError,
    CompanionPrompt,
    CompanionTimeoutError,
    Turn,
)
from tailboard.companion.models import AiIntent, AiRole
from tailboard.config import CompanionConfig
from tailboard.environment import load_config
from tailboard.services import create_production_services, init_services
from tests.support.companion import send_ai_message

PROMPT = CompanionPrompt(
    intent=AiIntent.CHAT,
    text="Private sentence",
    history=[Turn(AiRole.ASSISTANT, AiIntent.QUESTION, "Earlier question")],
    call={"dispatch_type": "cardiac_arrest"},
)


class MockHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.request_headers = self.headers
        self.server.request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        with suppress(ConnectionError):
            self.send_response_only(self.server.status)
            for chunk in self.server.chunks:
                self.send_chunk(chunk)

    def send_chunk(self, chunk):
        """The headers are sent with the first chunk, so a delay before it delays the whole response."""
        if self._headers_buffer:
            self.end_headers()
        self.wfile.write(chunk)


@pytest.fixture
def endpoint():
    with ThreadingHTTPServer((LOOPBACK_HOST, 0), MockHandler) as server:
        server.status, server.chunks, server.stop_event = 200, [build_completion("Go on.")], Event()
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.stop_event.set()
        server.shutdown()


def build_completion(content):
    return json.dumps({"choices": [{"message": {"role": "assistant", "content": content}}]}).encode()


def build_url(endpoint):
    return f"http://{LOOPBACK_HOST}:{endpoint.server_port}/v1/chat/completions"


def request_reply(endpoint, **options):
    config = CompanionConfig(url=build_url(endpoint), model="local", **options)
    return HttpCompanionModel(config).generate_reply(PROMPT)


def generate_spaces(stop_event, interval_seconds):
    while not stop_event.wait(interval_seconds):
        yield b" "


def test_companion_url_connects_route_to_endpoint(app, config, paid_client, endpoint):
    environment = build_environment(config) | {"COMPANION_URL": build_url(endpoint)}
    init_services(app, create_production_services(load_config(environment)))

    response = send_ai_message(paid_client)

    assert response.json["reply"]["text"] == "Go on."


def test_reply_is_trimmed_and_storable(endpoint):
    endpoint.chunks = [build_completion("  Go\x00 on.\n")]

    assert request_reply(endpoint) == "Go on."


def test_request_holds_call_history_and_text(endpoint):
    request_reply(endpoint)

    system_message, *messages = endpoint.request_body["messages"]
    assert "cardiac_arrest" in system_message["content"]
    assert messages == [
        {"role": "assistant", "content": "Earlier question"},
        {"role": "user", "content": "Private sentence"},
    ]


def test_api_key_is_sent_as_bearer_token(endpoint):
    request_reply(endpoint, api_key="test-key")

    assert endpoint.request_headers["Authorization"] == "Bearer test-key"


@pytest.mark.parametrize("interval_seconds", [None, 0.02], ids=["no response", "endless body"])
def test_slow_endpoint_times_out(endpoint, interval_seconds):
    endpoint.chunks = generate_spaces(endpoint.stop_event, interval_seconds)

    with pytest.raises(CompanionTimeoutError):
        request_reply(endpoint, timeout_seconds=0.2)


@pytest.mark.parametrize("status", [307, 401, 429, 500])
def test_unsuccessful_status_fails(endpoint, status):
    endpoint.status = status

    with pytest.raises(CompanionFailedError):
        request_reply(endpoint)


def test_connection_closed_without_response_fails(endpoint):
    endpoint.chunks = []

    with pytest.raises(CompanionFailedError):
        request_reply(endpoint)


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"<html>Private sentence</html>", id="not JSON"),
        pytest.param(b"\xff\xfe\xfd", id="not UTF-8"),
        pytest.param(b"[" * 50_000, id="deep nesting"),
        pytest.param(b'{"choices": []}', id="no choice"),
        pytest.param(build_completion(None), id="null content"),
        pytest.param(build_completion(" "), id="blank content"),
        pytest.param(build_completion("a" * MAX_RESPONSE_BYTES), id="oversized"),
    ],
)
def test_malformed_response_fails_without_logging_text(endpoint, caplog, body):
    endpoint.chunks = [body]

    with pytest.raises(CompanionFailedError):
        request_reply(endpoint)

    assert PROMPT.text not in caplog.text
