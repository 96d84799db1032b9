"""The request id, access log line and headers of every response."""

import logging
import secrets
import time

from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


def init_request_hooks(app: Flask) -> None:
    """Call this before registering any `before_request` function that can refuse a request."""
    app.before_request(_start_request)
    app.after_request(_set_response_headers)
    app.after_request(_log_response)


def _start_request() -> None:
    g.request_id = secrets.token_hex(8)
    g.request_start_time = time.perf_counter()


def _set_response_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["X-Request-Id"] = g.request_id
    return response


def _log_response(response: Response) -> Response:
    # The endpoint instead of the URL, whose ids and query would link requests to a person.
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    logger.info("endpoint=%s status=%d duration_ms=%d", request.endpoint, response.status_code, duration_ms)
    return response
