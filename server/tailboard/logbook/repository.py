"""Bulk statements on the bound user's rows. Row-level security supplies the user filter."""

import json
from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    any_,
    delete,
    func,
    inspect,
    literal,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert

from tailboard.database import Base, db
from tailboard.logbook.models import LogbookRecord
from tailboard.logbook.schemas.base import Record

Row = Mapping[str, Any]


def match_ids(column: SQLColumnExpression[UUID], ids: Collection[UUID | str]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, with one array parameter instead of one parameter per id."""
    array_literal = "{" + ",".join(map(str, ids)) + "}"
    return column == any_(literal(array_literal).cast(ARRAY(Uuid)))


def upsert_records(model: type[LogbookRecord], user_id: UUID, records: Sequence[Record]) -> None:
    """Insert or replace `records`, including the elements of a call's lists."""
    if not records:
        return
    relationships = inspect(model).relationships
    record_ids = [str(record["id"]) for record in records]
    omitted_lists = dict.fromkeys(relationships.keys())
    upsert_rows(model, user_id, [record | omitted_lists for record in records])
    for name, relationship in relationships.items():
        child_model = relationship.mapper.class_
        children = [
            {**child, "call_id": record_id, "list_index": index}
            for record_id, record in zip(record_ids, records, strict=True)
            for index, child in enumerate(record[name])
        ]
        _delete_rows(child_model, match_ids(child_model.call_id, record_ids))
        db.session.execute(_build_insert(child_model, user_id, children))


def delete_records(model: type[LogbookRecord], record_ids: Collection[UUID]) -> None:
    if record_ids:
        _delete_rows(model, match_ids(model.id, record_ids))


def upsert_rows(model: type[Base], user_id: UUID, rows: Sequence[Row]) -> None:
    mapper = inspect(model)
    statement = _build_insert(model, user_id, rows)
    new_values = {
        column: statement.excluded[column.name] for column in mapper.columns if not column.primary_key
    }
    db.session.execute(statement.on_conflict_do_update(index_elements=mapper.primary_key, set_=new_values))


def _delete_rows(model: type[Base], condition: ColumnElement[bool]) -> None:
    db.session.execute(delete(model).where(condition).execution_options(synchronize_session=False))


def _build_insert(model: type[Base], user_id: UUID, rows: Sequence[Row]) -> Insert:
    """Pass `rows` as one JSON parameter, which is much faster to bind than a parameter per value.

    PostgreSQL ignores the keys that are not columns.
    """
    names = [column.name for column in inspect(model).columns if column.name != "user_id"]
    rows_json = json.dumps(rows, default=str, separators=(",", ":"), check_circular=False)
    row_type: ColumnElement[None] = literal_column(f"NULL::{model.__tablename__}")
    source = func.json_populate_recordset(row_type, rows_json).table_valued(*names)
    return insert(model).from_select(["user_id", *names], select(literal(user_id), *source.columns))
