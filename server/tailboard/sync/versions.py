"""Reads and writes the bound user's `RecordVersion` rows in bulk."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import select, update

from tailboard.database import db
from tailboard.logbook.definitions import RECORD_DEFINITIONS
from tailboard.logbook.enums import RecordType
from tailboard.logbook.record_json import select_fields, select_json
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
    """Call this after the records are written, because it serializes them."""
    rows = [key._asdict() | version._asdict() for key, version in versions.items()]
    upsert_rows(RecordVersion, user_id, rows)
    for record_type in {key.record_type for key in versions}:
        _update_record_json(record_type, [key.id for key in versions if key.record_type == record_type])


def _update_record_json(record_type: RecordType, record_ids: Collection[UUID]) -> None:
    model = RECORD_DEFINITIONS[record_type].model
    record = select_fields(model).where(model.id == RecordVersion.id).correlate(RecordVersion)
    db.session.execute(
        update(RecordVersion)
        .where(RecordVersion.record_type == record_type, match_ids(RecordVersion.id, record_ids))
        .values(record_json=select_json(record).scalar_subquery())
        .execution_options(synchronize_session=False)
    )
