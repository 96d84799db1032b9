"""Turns every exception into a response with the `ApiError` body."""

import logging
from datetime import UTC, datetime

import kombu.exceptions
import redis.exceptions
import sqlalchemy.exc
from flask import Flask, Response, jsonify
from flask_limiter import RateLimitExceeded
from marshmallow import ValidationError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from tailboard.errors import (
    ApiError,
    InvalidInputError,
    PayloadTooLargeError,
    RateLimitedError,
    ServiceUnavailableError,
    UnexpectedError,
    flatten_field_errors,
)
from tailboard.logs import describe_exception
from tailboard.rate_limits import limiter

logger = logging.getLogger(__name__)

OUTAGE_ERRORS = (
    TimeoutError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.TimeoutError,
    redis.exceptions.ConnectionError,
    redis.exceptions.TimeoutError,
    kombu.exceptions.OperationalError,
)


def init_error_handlers(app: Flask) -> None:
    # flask-smorest registers a handler for HTTPException, which would take precedence over Exception.
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(Exception, _build_error_response)


def convert_to_api_error(error: Exception) -> ApiError:
    """Choose what the client is told about `error`, and log it if the client did not cause it."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, ValidationError):
        return InvalidInputError(errors=flatten_field_errors(error.normalized_messages()))
    if isinstance(error, RateLimitExceeded) and limiter.current_limit:
        return RateLimitedError(retry_at=datetime.fromtimestamp(limiter.current_limit.reset_at, UTC))
    if isinstance(error, RequestEntityTooLarge):
        return PayloadTooLargeError()
    if isinstance(error, HTTPException):
        return ApiError(error.description, code=error.name.lower().replace(" ", "_"))
    if isinstance(error, OUTAGE_ERRORS):
        logger.error("Dependency unavailable: %s", describe_exception(error))
        return ServiceUnavailableError()
    logger.error("Unhandled exception", exc_info=error)
    return UnexpectedError()


def _build_error_response(error: Exception) -> Response:
    api_error = convert_to_api_error(error)
    response = jsonify(api_error.serialize_body())
    response.status_code = api_error.status
    if api_error.retry_at:
        response.retry_after = api_error.retry_at
    return response


def _handle_http_exception(error: HTTPException) -> Response:
    """Keep the status and the headers, such as `Allow`, that Werkzeug chose."""
    response = _build_error_response(error)
    response.status_code = error.code or response.status_code
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response
