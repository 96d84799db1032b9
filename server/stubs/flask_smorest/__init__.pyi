"""The part of flask-smorest that the server uses. The package ships no type information."""

from collections.abc import Callable
from typing import Any, ClassVar, TypeAlias, TypeVar

import flask
from apispec import APISpec
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

_ViewT = TypeVar("_ViewT", bound=Callable[..., Any])
_Schema: TypeAlias = Schema | type[Schema] | dict[str, Any]
_ViewDecorator: TypeAlias = Callable[[Callable[..., Any]], Callable[..., flask.Response]]

class Blueprint(flask.Blueprint):
    ARGUMENTS_PARSER: ClassVar[FlaskParser]
    def __init__(
        self, name: str, import_name: str, *, url_prefix: str | None = ..., description: str = ...
    ) -> None: ...
    def arguments(self, schema: _Schema, *, location: str = ..., **kwargs: Any) -> _ViewDecorator: ...
    def response(self, status_code: int, schema: _Schema | None = ..., **kwargs: Any) -> _ViewDecorator: ...
    @staticmethod
    def doc(**kwargs: Any) -> Callable[[_ViewT], _ViewT]: ...

class Api:
    ERROR_SCHEMA: ClassVar[type[Schema]]
    spec: APISpec
    def __init__(self, app: flask.Flask, *, spec_kwargs: dict[str, Any]) -> None: ...
    def register_blueprint(self, blp: Blueprint) -> None: ...
