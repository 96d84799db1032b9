"""Bulk statements on the bound user's rows. Row-level security supplies the user filter."""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import (
    ColumnElement,
    Delete,
    Insert,
    TableValuedAlias,
    bindparam,
    delete,
    func,
    insert,
    inspect,
    literal_column,
    select,
)

from tailboard.database import Base, execute_core, match_ids
from tailboard.logbook.models import LogbookRecord
from tailboard.logbook.schemas.base import Record


def insert_records(model: type[LogbookRecord], user_id: UUID, records: Sequence[Record]) -> None:
    """Insert `records`, including the elements of a call's lists."""
    relationships = inspect(model).relationships
    omitted_lists = dict.fromkeys(relationships.keys())
    insert_rows(_build_insert(model), user_id, [record | omitted_lists for record in records])
    for name, relationship in relationships.items():
        child_model: type[Base] = relationship.mapper.class_
        children = [
            {**child, "call_id": record["id"], "list_index": index}
            for record in records
            for index, child in enumerate(record[name])
        ]
        insert_rows(_build_insert(child_model), user_id, children)


def delete_records(model: type[LogbookRecord], record_ids: Sequence[UUID]) -> None:
    """Deleting a call cascades to the elements of its lists."""
    if record_ids:
        execute_core(_build_delete(model), {"ids": record_ids})


def build_row_source(model: type[Base]) -> TableValuedAlias:
    """The `rows` of `insert_rows`, as a table with the columns of `model`. Other keys are ignored."""
    row_type: ColumnElement[None] = literal_column(f"NULL::{model.__tablename__}")
    names = model.__table__.columns.keys()
    return func.json_populate_recordset(row_type, bindparam("rows_json")).table_valued(*names)


def insert_rows(statement: Insert, user_id: UUID, rows: Sequence[Mapping[str, Any]]) -> None:
    """Pass `rows` as one JSON parameter, which is much faster to bind than a parameter per value."""
    if rows:
        rows_json = orjson.dumps([{**row, "user_id": user_id} for row in rows]).decode()
        execute_core(statement, {"rows_json": rows_json})


@cache
def _build_insert(model: type[Base]) -> Insert:
    source = build_row_source(model)
    return insert(model).from_select(source.columns.keys(), select(source))


@cache
def _build_delete(model: type[LogbookRecord]) -> Delete:
    return delete(model).where(match_ids(model.id))
