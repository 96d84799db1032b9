"""Gives socket events the authentication, rate limits, validation and error bodies of HTTP requests."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

import limits
import socketio.exceptions
from flask import session
from flask_socketio import join_room
from marshmallow import Schema

from tailboard.auth.guard import authenticate_token
from tailboard.error_handlers import convert_to_api_error
from tailboard.errors import RateLimitedError, UnauthorizedError
from tailboard.rate_limits import get_user_key, limiter
from tailboard.realtime.emitter import get_session_room

CONNECT_RATE_LIMIT = "60/minute"


@dataclass(frozen=True)
class ClientEvent:
    name: str
    handler: Callable[[UUID, dict[str, Any]], object]
    payload_schema: Schema
    acknowledgement_schema: Schema
    rate_limit: str


def handle_connect(auth: object = None) -> None:
    """Refuse the connection with an `ApiError` body as its data unless `auth.token` is valid."""
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        if not isinstance(token, str):
            raise UnauthorizedError()
        device_session = authenticate_token(token)
        _enforce_rate_limit("connect", CONNECT_RATE_LIMIT)
    except Exception as error:
        body = convert_to_api_error(error).serialize_body()
        raise socketio.exceptions.ConnectionRefusedError(body["message"], body) from None
    session["token"] = token
    join_room(get_session_room(device_session.id))


def dispatch_event(event: ClientEvent, *arguments: Any) -> object:
    """Return the acknowledgement. The token is checked each time, because it can be revoked meanwhile."""
    try:
        user_id = authenticate_token(session["token"]).user_id
        _enforce_rate_limit(event.name, event.rate_limit)
        payload = event.payload_schema.load(arguments[0] if arguments else {})
        return event.acknowledgement_schema.dump({"data": event.handler(user_id, payload), "error": None})
    except Exception as error:
        return {"data": None, "error": convert_to_api_error(error).serialize_body()}


def _enforce_rate_limit(event_name: str, rate_limit: str) -> None:
    """Count per user, across their sockets and all server processes."""
    limit = limits.parse(rate_limit)
    key = f"socket/{event_name}/{get_user_key()}"
    if limiter.enabled and not limiter.limiter.hit(limit, key):
        reset_time = limiter.limiter.get_window_stats(limit, key).reset_time
        raise RateLimitedError(retry_at=datetime.fromtimestamp(reset_time, UTC))
