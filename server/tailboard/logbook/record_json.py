"""Lets PostgreSQL serialize records, which is several times faster than the ORM with marshmallow.

The JSON is derived from the models' columns and relationships. tests/logbook/test_record_json.py checks
that it equals the output of the response schemas.
"""

import json
from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Select, Text, func, inspect, select

from tailboard.database import Base, db
from tailboard.logbook.definitions import RecordDefinition
from tailboard.logbook.models import CallChild
from tailboard.logbook.repository import match_ids

# The format of `clock.format_timestamp`. Application connections use UTC.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def serialize_records(definition: RecordDefinition, record_ids: Collection[UUID]) -> str:
    """Return the JSON array of the records in `record_ids` that exist, oldest first."""
    if not record_ids:
        return "[]"
    model = definition.model
    rows = _select_fields(model).where(match_ids(model.id, record_ids)).order_by(definition.sort_column)
    return db.session.scalars(select(_build_json_array(rows).cast(Text))).one()


def join_json_object(members: Mapping[str, str]) -> str:
    """Return the JSON object of `members`, whose values are already serialized."""
    return "{" + ",".join(f"{json.dumps(name)}:{value}" for name, value in members.items()) + "}"


def _select_fields(model: type[Base]) -> Select[*tuple[Any, ...]]:
    mapper = inspect(model)
    internal_names = {"user_id", "call_id", "list_index"} if issubclass(model, CallChild) else {"user_id"}
    values: dict[str, ColumnElement[Any]] = {
        name: func.to_char(column, TIMESTAMP_FORMAT) if isinstance(column.type, DateTime) else column
        for name, column in mapper.columns.items()
        if name not in internal_names
    }
    for name, relationship in mapper.relationships.items():
        child_model = relationship.mapper.class_
        children = _select_fields(child_model).where(relationship.primaryjoin).correlate(mapper.local_table)
        values[name] = _build_json_array(children.order_by(child_model.list_index))
    return select(*(value.label(name) for name, value in values.items()))


def _build_json_array(rows: Select[*tuple[Any, ...]]) -> ColumnElement[Any]:
    """Unlike json_agg, array_to_json(ARRAY(...)) gives `[]` for no rows and adds no whitespace."""
    return func.array_to_json(func.array(select(rows.subquery().table_valued()).scalar_subquery()))
