"""Restores the logbook records of an export, in one transaction."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from marshmallow import ValidationError

from tailboard.database import db
from tailboard.errors import flatten_field_errors
from tailboard.logbook.definitions import RECORD_DEFINITIONS
from tailboard.logbook.enums import RecordType
from tailboard.logbook.schemas.base import Record
from tailboard.sync.changes import Change, RecordKey, advance_timestamp
from tailboard.sync.versions import lock_versions
from tailboard.sync.writer import apply_changes
from tailboard.transfer.errors import InvalidRecordError
from tailboard.transfer.parser import parse_logbook

IMPORT_DEVICE_ID = "server:import"

# Each batch waits for PostgreSQL, which lets the process serve other requests during a long import.
BATCH_SIZE = 500


@dataclass(frozen=True)
class ImportResult:
    restored_count: int
    skipped_count: int


def import_data(user_id: UUID, content: bytes) -> ImportResult:
    logbook = parse_logbook(content)
    restored_count = sum(
        _restore_records(user_id, record_type, records)
        for record_type in RecordType
        for records in _validate_batches(record_type, logbook[record_type])
    )
    db.session.commit()
    return ImportResult(restored_count, skipped_count=sum(map(len, logbook.values())) - restored_count)


def _validate_batches(record_type: RecordType, raw_records: Sequence[Any]) -> Iterator[list[Record]]:
    for start in range(0, len(raw_records), BATCH_SIZE):
        batch = raw_records[start : start + BATCH_SIZE]
        yield [_validate_record(record_type, index, record) for index, record in enumerate(batch, start)]


def _validate_record(record_type: RecordType, index: int, raw_record: Any) -> Record:
    definition = RECORD_DEFINITIONS[record_type]
    try:
        record: Record = definition.schema.load(raw_record)
    except ValidationError as error:
        errors = flatten_field_errors(error.messages, f"logbook.{record_type}.{index}")
        raise InvalidRecordError(errors=errors) from None
    definition.fill_omitted_times(record, record["updated_at"])
    return record


def _restore_records(user_id: UUID, record_type: RecordType, records: Sequence[Record]) -> int:
    """Write the records that are missing, deleted or outdated, and return their number."""
    keys = [RecordKey(record_type, record["id"]) for record in records]
    stored_versions = lock_versions(user_id, keys)
    changes = []
    for key, record in zip(keys, records, strict=True):
        stored = stored_versions.get(key)
        if stored and stored.is_deleted:
            # The record must also supersede the copies of the tombstone that devices hold.
            record["updated_at"] = advance_timestamp(record["updated_at"], stored.updated_at)
        if stored is None or record["updated_at"] > stored.updated_at:
            changes.append(Change(key, record, record["updated_at"], IMPORT_DEVICE_ID))
    return len(apply_changes(user_id, changes))
