"""Reads the bound user's changes after a cursor."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy import Text, bindparam, select

from tailboard.database import execute_core
from tailboard.logbook.enums import RecordType
from tailboard.serialized_json import join_json_array, join_json_object
from tailboard.sync.changes import RecordKey
from tailboard.sync.cursors import Cursor, get_latest_cursor
from tailboard.sync.models import RecordVersion
from tailboard.sync.versions import load_versions

MAX_PAGE_SIZE = 500

_IS_IN_RANGE = RecordVersion.revision.between(bindparam("first_revision"), bindparam("last_revision"))
_IS_REQUIRED = RecordVersion.revision.in_(bindparam("required_revisions"))
_ROWS = select(
    RecordVersion.record_type,
    RecordVersion.id.cast(Text),
    RecordVersion.updated_at,
    RecordVersion.record_json,
).order_by(RecordVersion.revision)
_ROWS_IN_RANGE = _ROWS.where(_IS_IN_RANGE)
_ROWS_IN_RANGE_OR_REQUIRED = _ROWS.where(_IS_IN_RANGE | _IS_REQUIRED)
_FIRST_OMITTED_REVISION = (
    _ROWS_IN_RANGE.with_only_columns(RecordVersion.revision).offset(bindparam("max_row_count")).limit(1)
)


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
    # The counter is read first and bounds every later query, so a concurrent commit is never skipped.
    latest_cursor = get_latest_cursor()
    max_row_count = MAX_PAGE_SIZE - len(required_revisions)
    last_revision = _find_last_revision(start_revision + 1, latest_cursor.revision, max_row_count)
    rows = execute_core(
        _ROWS_IN_RANGE_OR_REQUIRED if required_revisions else _ROWS_IN_RANGE,
        {
            "first_revision": start_revision + 1,
            "last_revision": last_revision,
            "required_revisions": required_revisions,
        },
    )

    page = Page(Cursor(latest_cursor.epoch, last_revision), has_more=last_revision < latest_cursor.revision)
    for record_type, record_id, updated_at, record_json in rows:
        if record_json is None:
            page.deletions.append(Deletion(record_type, record_id, updated_at))
        else:
            page.serialized_records[record_type].append(record_json)
    return page


def _find_last_revision(first_revision: int, latest_revision: int, max_row_count: int) -> int:
    """Return the end of the longest range from `first_revision` that holds at most `max_row_count` rows."""
    if latest_revision - first_revision < max_row_count:
        return latest_revision
    first_omitted_revision: int | None = execute_core(
        _FIRST_OMITTED_REVISION,
        {"first_revision": first_revision, "last_revision": latest_revision, "max_row_count": max_row_count},
    ).scalar()
    return latest_revision if first_omitted_revision is None else first_omitted_revision - 1
