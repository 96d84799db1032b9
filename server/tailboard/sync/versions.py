"""Reads and writes the bound user's `RecordVersion` rows in bulk."""

from collections.abc import Collection, Mapping
from functools import cache
from uuid import UUID

from sqlalchemy import inspect, select
from sqlalchemy.dialects.postgresql import Insert, insert

from tailboard.database import execute_core, match_ids
from tailboard.logbook.definitions import RECORD_DEFINITIONS
from tailboard.logbook.enums import RecordType
from tailboard.logbook.record_json import select_fields, select_json
from tailboard.logbook.repository import build_row_source, insert_rows
from tailboard.sync.changes import RecordKey
from tailboard.sync.cursors import lock_logbook
from tailboard.sync.merge import Version
from tailboard.sync.models import RecordVersion

_VERSIONS_BY_ID = select(
    RecordVersion.record_type, RecordVersion.id, *(getattr(RecordVersion, name) for name in Version._fields)
).where(match_ids(RecordVersion.id))


def load_versions(keys: Collection[RecordKey]) -> dict[RecordKey, Version]:
    """Return the stored versions by key. A record that never existed has none."""
    if not keys:
        return {}
    rows = execute_core(_VERSIONS_BY_ID, {"ids": [key.id for key in keys]})
    versions = {
        RecordKey(record_type, record_id): Version(*values) for record_type, record_id, *values in rows
    }
    return {key: versions[key] for key in keys if key in versions}


def lock_versions(user_id: UUID, keys: Collection[RecordKey]) -> dict[RecordKey, Version]:
    """Like `load_versions`, but first block the user's other writers until the transaction ends."""
    lock_logbook(user_id)
    return load_versions(keys)


def save_versions(user_id: UUID, versions: Mapping[RecordKey, Version]) -> None:
    """Call this after the records are written, because it serializes them."""
    for record_type in {key.record_type for key in versions}:
        rows = [key._asdict() | versions[key]._asdict() for key in versions if key.record_type == record_type]
        insert_rows(_build_upsert(record_type), user_id, rows)


@cache
def _build_upsert(record_type: RecordType) -> Insert:
    model = RECORD_DEFINITIONS[record_type].model
    source = build_row_source(RecordVersion)
    record = select_fields(model).where(model.id == source.c.id).correlate(source)
    values = {**dict(source.columns.items()), "record_json": select_json(record).scalar_subquery()}
    statement = insert(RecordVersion).from_select(list(values), select(*values.values()))
    return statement.on_conflict_do_update(
        index_elements=inspect(RecordVersion).primary_key,
        set_={name: statement.excluded[name] for name in (*Version._fields, "record_json")},
    )
