"""Reads and writes the bound user's `RecordVersion` rows in bulk."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import select

from tailboard.database import db
from tailboard.logbook.repository import match_ids, upsert_rows
from tailboard.sync.changes import RecordKey
from tailboard.sync.cursors import reserve_revisions
from tailboard.sync.merge import Version
from tailboard.sync.models import RecordVersion


def load_versions(keys: Collection[RecordKey]) -> dict[RecordKey, Version]:
    """Return the stored versions by key. A record that never existed has none."""
    if not keys:
        return {}
    version_columns = [getattr(RecordVersion, name) for name in Version._fields]
    rows = db.session.execute(
        select(RecordVersion.record_type, RecordVersion.id, *version_columns).where(
            match_ids(RecordVersion.id, [key.id for key in keys])
        )
    )
    versions = {
        RecordKey(record_type, record_id): Version(*values) for record_type, record_id, *values in rows
    }
    return {key: versions[key] for key in keys if key in versions}


def lock_versions(user_id: UUID, keys: Collection[RecordKey]) -> dict[RecordKey, Version]:
    """Like `load_versions`, but first block the user's other writers until the transaction ends."""
    reserve_revisions(user_id, 0)
    return load_versions(keys)


def save_versions(user_id: UUID, versions: Mapping[RecordKey, Version]) -> None:
    rows = [key._asdict() | version._asdict() for key, version in versions.items()]
    upsert_rows(RecordVersion, user_id, rows)
