"""Lets PostgreSQL serialize records, which is several times faster than the ORM with marshmallow.

The JSON is derived from the models' columns and relationships. tests/logbook/test_record_json.py checks
that it equals the output of the response schemas.
"""

from typing import Any

from sqlalchemy import ColumnElement, DateTime, Select, Text, func, inspect, select

from tailboard.database import Base
from tailboard.logbook.models import CallChild

# The format of `clock.format_timestamp`. Application connections use UTC.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'

FieldSelect = Select[*tuple[Any, ...]]


def select_fields(model: type[Base]) -> FieldSelect:
    """Select one column per field of the response schema, with the field's name and wire format."""
    mapper = inspect(model)
    internal_names = {"user_id", "call_id", "list_index"} if issubclass(model, CallChild) else {"user_id"}
    values: dict[str, ColumnElement[Any]] = {
        name: func.to_char(column, TIMESTAMP_FORMAT) if isinstance(column.type, DateTime) else column
        for name, column in mapper.columns.items()
        if name not in internal_names
    }
    for name, relationship in mapper.relationships.items():
        child_model = relationship.mapper.class_
        children = (
            select_fields(child_model)
            .where(relationship.primaryjoin)
            .correlate(model)
            .order_by(child_model.list_index)
            .subquery()
        )
        # Unlike json_agg, this gives `[]` for no rows and adds no whitespace.
        values[name] = func.array_to_json(func.array(select(children.table_valued()).scalar_subquery()))
    return select(*(value.label(name) for name, value in values.items()))


def select_json(rows: FieldSelect) -> Select[str]:
    """Select each of `rows` as the text of a JSON object."""
    return select(func.row_to_json(rows.subquery().table_valued()).cast(Text))
