"""Errors that services raise. `error_handlers` turns them into responses."""

from datetime import datetime
from http import HTTPStatus

from marshmallow import fields

from tailboard.fields import Timestamp
from tailboard.schemas import BaseSchema

FieldErrors = dict[str, list[str]]


class ApiErrorSchema(BaseSchema):
    code = fields.String(required=True, metadata={"description": "Machine-readable cause."})
    message = fields.String(required=True, metadata={"description": "A sentence that the app can show."})
    errors = fields.Dict(
        keys=fields.String(),
        values=fields.List(fields.String()),
        metadata={"description": "Messages by dotted field path, such as `vital_sets.0.spo2`."},
    )
    retry_at = Timestamp()
    attempts_left = fields.Integer()


class ApiError(Exception):
    """A refused request. The app shows `message` to the user and branches on `code`."""

    status = HTTPStatus.BAD_REQUEST
    code = "bad_request"
    message = "The request could not be read."

    def __init__(
        self,
        message: str | None = None,
        *,
        code: str | None = None,
        errors: FieldErrors | None = None,
        retry_at: datetime | None = None,
        attempts_left: int | None = None,
    ) -> None:
        self.message = message or self.message
        self.code = code or self.code
        self.errors = errors
        self.retry_at = retry_at
        self.attempts_left = attempts_left
        super().__init__(self.code)

    def serialize_body(self) -> dict[str, object]:
        return {key: value for key, value in ApiErrorSchema().dump(self).items() if value is not None}


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"
    message = "Sign in to continue."


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"
    message = "You don't have permission to do that."


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = "That doesn't exist, or is no longer available."


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "conflict"
    message = "That has changed since you opened it."


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"
    message = "That is too large to send."


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"
    message = "Some of the values are not valid."


class LockedError(ApiError):
    status = HTTPStatus.LOCKED
    code = "locked"
    message = "Too many wrong codes. Try again later."


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"
    message = "Too many tries. Wait a little, then try again."


class UnexpectedError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"
    message = "Something went wrong on our side. Try again."


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "Tailboard's server is temporarily unavailable. Try again shortly."


def flatten_field_errors(messages: object, path: str = "") -> FieldErrors:
    """Convert marshmallow's nested `ValidationError.messages` to messages by dotted field path."""
    if not isinstance(messages, dict):
        message_list = messages if isinstance(messages, list) else [messages]
        return {path or "_schema": [str(message) for message in message_list]}
    field_errors: FieldErrors = {}
    for key, nested_messages in messages.items():
        field_errors |= flatten_field_errors(nested_messages, f"{path}.{key}" if path else str(key))
    return field_errors
