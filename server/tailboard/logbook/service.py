"""Reads and writes single records. The writes go through `sync.writer`, so they reach every device."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import literal_column, select, tuple_

from tailboard.clock import get_current_time
from tailboard.database import db
from tailboard.errors import ConflictError, InvalidInputError, NotFoundError
from tailboard.logbook.definitions import RECORD_DEFINITIONS
from tailboard.logbook.enums import RecordType
from tailboard.logbook.models import LogbookRecord
from tailboard.logbook.schemas.base import Record
from tailboard.logbook.schemas.pages import ListCursor
from tailboard.sync.changes import Change, RecordKey, advance_timestamp
from tailboard.sync.merge import Version
from tailboard.sync.models import RecordVersion
from tailboard.sync.versions import lock_versions
from tailboard.sync.writer import apply_changes

API_DEVICE_ID = "server:api"


@dataclass(frozen=True)
class RecordPage:
    serialized_records: Sequence[str]
    next_cursor: ListCursor | None


def list_records(record_type: RecordType, *, limit: int, cursor: ListCursor | None = None) -> RecordPage:
    """Return the records after `cursor`, newest first."""
    definition = RECORD_DEFINITIONS[record_type]
    model, sort_column = definition.model, definition.sort_column
    record_json = select(RecordVersion.record_json).filter_by(record_type=record_type, id=model.id)
    statement = (
        select(sort_column.label("timestamp"), model.id, record_json.label("record_json"))
        # Every row matches. The time index serves only queries that have a lower bound.
        .where(sort_column > literal_column("'-infinity'"))
        .order_by(sort_column.desc(), model.id.desc())
    )
    if cursor:
        statement = statement.where(tuple_(sort_column, model.id) < cursor)
    rows = db.session.execute(statement.limit(limit + 1)).all()
    page_rows = rows[:limit]
    next_cursor = ListCursor(page_rows[-1].timestamp, page_rows[-1].id) if len(rows) > limit else None
    return RecordPage([row.record_json for row in page_rows], next_cursor)


def get_record(user_id: UUID, key: RecordKey) -> LogbookRecord:
    record = db.session.get(RECORD_DEFINITIONS[key.record_type].model, (user_id, key.id))
    if record is None:
        raise NotFoundError()
    return record


def create_record(user_id: UUID, record_type: RecordType, values: Record) -> Record:
    key = RecordKey(record_type, values.get("id") or uuid4())
    stored = lock_versions(user_id, [key]).get(key)
    if stored and not stored.is_deleted:
        raise ConflictError("A record with this id already exists.", code="record_exists")
    RECORD_DEFINITIONS[record_type].fill_omitted_times(values, get_current_time())
    return _save_record(user_id, key, values, stored)


def replace_record(user_id: UUID, key: RecordKey, values: Record) -> Record:
    stored = _lock_existing_version(user_id, key)
    if values.get("id", key.id) != key.id:
        raise InvalidInputError(errors={"id": ["Must equal the id in the path."]})
    definition = RECORD_DEFINITIONS[key.record_type]
    stored_time = db.session.scalars(select(definition.sort_column).filter_by(id=key.id)).one()
    definition.fill_omitted_times(values, stored_time)
    return _save_record(user_id, key, values, stored)


def delete_record(user_id: UUID, key: RecordKey) -> None:
    updated_at = advance_timestamp(get_current_time(), _lock_existing_version(user_id, key).updated_at)
    apply_changes(user_id, [Change(key, None, updated_at, API_DEVICE_ID)])
    db.session.commit()


def _lock_existing_version(user_id: UUID, key: RecordKey) -> Version:
    stored = lock_versions(user_id, [key]).get(key)
    if stored is None or stored.is_deleted:
        raise NotFoundError()
    return stored


def _save_record(user_id: UUID, key: RecordKey, values: Record, stored: Version | None) -> Record:
    updated_at = _resolve_updated_at(values.get("updated_at"), stored)
    record = values | {"id": key.id, "updated_at": updated_at}
    apply_changes(user_id, [Change(key, record, updated_at, API_DEVICE_ID)])
    db.session.commit()
    return record


def _resolve_updated_at(requested: datetime | None, stored: Version | None) -> datetime:
    """The server assigns the timestamp when the request omits it or repeats the stored one."""
    if stored is None:
        return requested or get_current_time()
    if requested is None or requested == stored.updated_at:
        return advance_timestamp(get_current_time(), stored.updated_at)
    if requested < stored.updated_at:
        raise ConflictError(code="stale_record")
    return requested
