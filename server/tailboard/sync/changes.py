"""The unit of every write to the logbook, whether it comes from sync, the CRUD endpoints or an import."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from tailboard.logbook.enums import RecordType
from tailboard.logbook.schemas.base import Record

# The base of a record that the server never confirmed to its writer. It precedes every version.
INITIAL_BASE = datetime(1900, 1, 1, tzinfo=UTC)

TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)


class RecordKey(NamedTuple):
    record_type: RecordType
    id: UUID


@dataclass(frozen=True, slots=True)
class Change:
    """A new version of one record.

    `record` is None for a deletion. `base_updated_at` is the version that the writer started from;
    None replaces an older stored version without a conflict check.
    """

    key: RecordKey
    record: Record | None
    updated_at: datetime
    device_id: str
    base_updated_at: datetime | None = None


def advance_timestamp(updated_at: datetime, previous_updated_at: datetime) -> datetime:
    """Return `updated_at`, or the first timestamp after `previous_updated_at` if that is later."""
    return max(updated_at, previous_updated_at + TIMESTAMP_RESOLUTION)
