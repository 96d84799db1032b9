"""One round of sync: write a device's batch, then read its next page."""

from dataclasses import dataclass
from uuid import UUID

from marshmallow import ValidationError

from tailboard.database import db
from tailboard.errors import FieldErrors, PayloadTooLargeError, flatten_field_errors
from tailboard.logbook.definitions import RECORD_DEFINITIONS
from tailboard.logbook.enums import RecordType
from tailboard.logbook.schemas.base import Record
from tailboard.sync.changes import INITIAL_BASE, Change, RecordKey
from tailboard.sync.cursors import Cursor, validate_cursor
from tailboard.sync.pages import Page, read_page
from tailboard.sync.schemas import MAX_BATCH_SIZE
from tailboard.sync.writer import apply_changes


@dataclass(frozen=True)
class RejectedRecord:
    record_type: RecordType
    id: str
    errors: FieldErrors


@dataclass(frozen=True)
class SyncResult:
    page: Page
    rejected_records: list[RejectedRecord]
    superseded_records: list[RecordKey]


def sync_records(
    user_id: UUID,
    *,
    cursor: Cursor | None,
    device_id: str,
    changes: dict[str, list[Record]],
    deletions: list[Record],
) -> SyncResult:
    """`changes` holds unvalidated records by type. An invalid one is rejected while the others commit."""
    if sum(map(len, changes.values())) + len(deletions) > MAX_BATCH_SIZE:
        raise PayloadTooLargeError(f"Send at most {MAX_BATCH_SIZE} records at a time.")
    if cursor:
        validate_cursor(cursor)

    batch, rejected_records = _validate_records(changes, device_id)
    batch += [_build_change(deletion["record_type"], deletion, None, device_id) for deletion in deletions]
    results = apply_changes(user_id, batch)
    # Reading before the commit keeps the counter locked, so no other writer can replace the winners.
    page = read_page(
        start_revision=cursor.revision if cursor else 0,
        required_keys=[result.change.key for result in results if not result.is_applied],
    )
    db.session.commit()
    superseded_records = [result.change.key for result in results if result.is_superseded]
    return SyncResult(page, rejected_records, superseded_records)


def _validate_records(
    records_by_type: dict[str, list[Record]], device_id: str
) -> tuple[list[Change], list[RejectedRecord]]:
    changes, rejected_records = [], []
    for record_type, definition in RECORD_DEFINITIONS.items():
        for raw_record in records_by_type.get(record_type, []):
            try:
                record = definition.change_schema.load(raw_record)
            except ValidationError as error:
                errors = flatten_field_errors(error.messages)
                rejected_records.append(RejectedRecord(record_type, raw_record["id"], errors))
            else:
                definition.fill_omitted_times(record, record["updated_at"])
                changes.append(_build_change(record_type, record, record, device_id))
    return changes, rejected_records


def _build_change(record_type: RecordType, header: Record, record: Record | None, device_id: str) -> Change:
    """`header` has the fields of `RecordChangeSchema`, where a null base differs from an omitted one."""
    base_updated_at = (header["base_updated_at"] or INITIAL_BASE) if "base_updated_at" in header else None
    return Change(
        RecordKey(record_type, header["id"]), record, header["updated_at"], device_id, base_updated_at
    )
