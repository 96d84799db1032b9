"""The SQLAlchemy engine, session and declarative base."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    ARRAY,
    URL,
    ColumnElement,
    DateTime,
    Enum,
    Executable,
    MetaData,
    Result,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, registry

from tailboard.clock import get_current_time
from tailboard.config import Config

CONNECT_TIMEOUT_SECONDS = 3
POOL_SIZE = 15
POOL_TIMEOUT_SECONDS = 10
UNACKNOWLEDGED_DATA_TIMEOUT_MS = 10_000

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

# VARCHAR instead of a PostgreSQL enum type, so that a new member needs no migration.
STRING_ENUM_TYPE = Enum(
    StrEnum, native_enum=False, length=40, values_callable=lambda enum: [member.value for member in enum]
)

# The clock is read at each execution, so a module-level statement can contain this parameter.
CURRENT_TIME = bindparam("current_time", callable_=get_current_time, type_=DateTime(timezone=True))


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    registry = registry(
        metadata=metadata,
        type_annotation_map={str: Text, datetime: DateTime(timezone=True), StrEnum: STRING_ENUM_TYPE},
    )


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_engine_url(database_url: str) -> URL:
    """Select psycopg2, because SQLAlchemy maps a bare `postgresql://` to psycopg 3."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")


def init_database(app: Flask, config: Config) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = build_engine_url(config.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "hide_parameters": True,
        "pool_pre_ping": True,
        "pool_size": POOL_SIZE,
        # An overflow connection is closed after use, so a busy process would reconnect repeatedly.
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "connect_args": {
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": UNACKNOWLEDGED_DATA_TIMEOUT_MS,
        },
    }
    db.init_app(app)


def execute_core(
    statement: Executable, parameters: Mapping[str, Any] | Sequence[Mapping[str, Any]] | None = None
) -> Result[*tuple[Any, ...]]:
    """Execute in the session's transaction without the ORM: no autoflush, and no loaded object is updated."""
    return db.session.connection().execute(statement, parameters)


def match_ids(column: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """The condition that `column` is in the list that the statement's parameter `ids` holds."""
    return column == any_(bindparam("ids", type_=ARRAY(Uuid)))
