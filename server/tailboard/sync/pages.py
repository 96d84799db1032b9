"""Reads the bound user's changes after a cursor."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select

from tailboard.database import db
from tailboard.logbook.definitions import RECORD_DEFINITIONS
from tailboard.logbook.enums import RecordType
from tailboard.logbook.record_json import join_json_object, serialize_records
from tailboard.sync.changes import RecordKey
from tailboard.sync.cursors import Cursor, get_latest_cursor
from tailboard.sync.models import RecordVersion
from tailboard.sync.versions import load_versions

MAX_PAGE_SIZE = 500


@dataclass(frozen=True)
class Page:
    cursor: Cursor
    has_more: bool
    changes_json: str
    deletions: Sequence[RecordVersion]


def read_page(start_revision: int, required_keys: Sequence[RecordKey]) -> Page:
    """Return the next changes after `start_revision`, and the records in `required_keys` in any case."""
    required_revisions = [version.revision for version in load_versions(required_keys).values()]
    latest_cursor = get_latest_cursor()
    # The counter is read first and bounds every later query, so a concurrent commit is never skipped.
    first_omitted_revision = db.session.scalar(
        select(RecordVersion.revision)
        .where(RecordVersion.revision.between(start_revision + 1, latest_cursor.revision))
        .order_by(RecordVersion.revision)
        .offset(MAX_PAGE_SIZE - len(required_revisions))
        .limit(1)
    )
    end_revision = latest_cursor.revision if first_omitted_revision is None else first_omitted_revision - 1
    is_in_page: ColumnElement[bool] = RecordVersion.revision.between(start_revision + 1, end_revision)
    if required_revisions:
        is_in_page |= RecordVersion.revision.in_(required_revisions)
    return Page(
        cursor=Cursor(latest_cursor.epoch, end_revision),
        has_more=first_omitted_revision is not None,
        changes_json=_serialize_changes(is_in_page),
        deletions=db.session.scalars(select(RecordVersion).where(is_in_page, RecordVersion.is_deleted)).all(),
    )


def _serialize_changes(is_in_page: ColumnElement[bool]) -> str:
    record_ids: dict[RecordType, list[UUID]] = {record_type: [] for record_type in RecordType}
    rows = db.session.execute(
        select(RecordVersion.record_type, RecordVersion.id).where(is_in_page, ~RecordVersion.is_deleted)
    )
    for record_type, record_id in rows:
        record_ids[record_type].append(record_id)
    return join_json_object(
        {
            record_type: serialize_records(definition, record_ids[record_type])
            for record_type, definition in RECORD_DEFINITIONS.items()
        }
    )
