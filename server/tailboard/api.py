"""The flask-smorest API, and the `Blueprint` class that every domain's routes use."""

import json
from collections.abc import Callable, Iterable
from functools import wraps
from typing import Any, NoReturn, ParamSpec, TypeVar

import flask_smorest
from flask import Flask, Request, request
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser
from werkzeug.routing import Rule

from tailboard.auth.guard import PUBLIC_ENDPOINTS
from tailboard.errors import ApiErrorSchema, InvalidInputError, PayloadTooLargeError, flatten_field_errors
from tailboard.openapi import ExactTypePlugin

DEFAULT_MAX_BODY_BYTES = 1024 * 1024

P = ParamSpec("P")
ResultT = TypeVar("ResultT")


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        return load_json_body(req)

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        # webargs nests the messages under their location, such as "json" or "query".
        [messages] = error.messages_dict.values()
        raise InvalidInputError(errors=flatten_field_errors(messages))


class Blueprint(flask_smorest.Blueprint):
    """Names each OpenAPI operation after its view function: `get_profile` becomes `getProfile`."""

    ARGUMENTS_PARSER = RequestParser()

    def add_url_rule(
        self, rule: str, endpoint: str | None = None, view_func: Any = None, *args: Any, **options: Any
    ) -> None:
        view_name = endpoint or view_func.__name__
        operation: dict[str, object] = {"operationId": _convert_to_camel_case(view_name)}
        if f"{self.name}.{view_name}" in PUBLIC_ENDPOINTS:
            operation["security"] = []
        super().add_url_rule(rule, endpoint, self.doc(**operation)(view_func), *args, **options)


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ApiErrorSchema


def init_api(app: Flask, blueprints: Iterable[Blueprint], extra_paths: dict[str, dict[str, Any]]) -> None:
    """`extra_paths` holds the OpenAPI operations, by path, that no blueprint serves."""
    app.config["MAX_CONTENT_LENGTH"] = DEFAULT_MAX_BODY_BYTES
    api = Api(
        app,
        spec_kwargs={
            "title": "Tailboard API",
            "version": "1",
            "openapi_version": "3.1.0",
            "marshmallow_plugin": ExactTypePlugin(),
            "security": [{"sessionToken": []}],
        },
    )
    api.spec.components.security_scheme("sessionToken", {"type": "http", "scheme": "bearer"})
    for blueprint in blueprints:
        api.register_blueprint(blueprint)
    for path, operations in extra_paths.items():
        rule = Rule(path)
        rule.bind(app.url_map)
        api.spec.path(rule=rule, operations=operations)
    app.extensions["tailboard.api"] = api


def build_openapi_document(app: Flask) -> dict[str, Any]:
    api: Api = app.extensions["tailboard.api"]
    document = api.spec.to_dict()
    # flask-smorest registers this component even though no route uses its pagination.
    document["components"]["schemas"].pop("PaginationMetadata", None)
    return document


def load_json_body(http_request: Request) -> Any:
    """Treat an empty body as an empty object, so that each missing field gets its own error."""
    body = http_request.get_data()
    # Werkzeug truncates a chunked body at the limit instead of refusing it.
    if http_request.content_length is None and len(body) == http_request.max_content_length:
        raise PayloadTooLargeError()
    try:
        return json.loads(body or "{}")
    # Deep nesting raises RecursionError. Bad syntax, bad UTF-8 and huge integers raise ValueError.
    except (ValueError, RecursionError):
        raise InvalidInputError("The request body is not valid JSON.", code="invalid_json") from None


def limit_body_size(max_bytes: int) -> Callable[[Callable[P, ResultT]], Callable[P, ResultT]]:
    """Replace `DEFAULT_MAX_BODY_BYTES` for one view. Apply it above `Blueprint.arguments`."""

    def decorate_view(view: Callable[P, ResultT]) -> Callable[P, ResultT]:
        @wraps(view)
        def call_view(*args: P.args, **kwargs: P.kwargs) -> ResultT:
            request.max_content_length = max_bytes
            return view(*args, **kwargs)

        return call_view

    return decorate_view


def _convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)
