"""Reads the bound user's changes after a cursor."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy import ColumnElement, Text, select

from tailboard.database import db
from tailboard.logbook.enums import RecordType
from tailboard.logbook.record_json import join_json_array, join_json_object
from tailboard.sync.changes import RecordKey
from tailboard.sync.cursors import Cursor, get_latest_cursor
from tailboard.sync.models import RecordVersion
from tailboard.sync.versions import load_versions

MAX_PAGE_SIZE = 500


@dataclass(frozen=True)
class Deletion:
    record_type: RecordType
    id: str
    updated_at: datetime


@dataclass(frozen=True)
class Page:
    cursor: Cursor
    has_more: bool
    serialized_records: defaultdict[RecordType, list[str]] = field(default_factory=lambda: defaultdict(list))
    deletions: list[Deletion] = field(default_factory=list)

    def serialize_changes(self) -> str:
        return join_json_object(
            {record_type: join_json_array(self.serialized_records[record_type]) for record_type in RecordType}
        )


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
    rows = db.session.execute(
        select(
            RecordVersion.record_type,
            RecordVersion.id.cast(Text),
            RecordVersion.updated_at,
            RecordVersion.record_json,
        )
        .where(is_in_page)
        .order_by(RecordVersion.revision)
    )

    page = Page(Cursor(latest_cursor.epoch, end_revision), has_more=first_omitted_revision is not None)
    for record_type, record_id, updated_at, record_json in rows:
        if record_json is None:
            page.deletions.append(Deletion(record_type, record_id, updated_at))
        else:
            page.serialized_records[record_type].append(record_json)
    return page
