"""Turns the losing texts of a conflict into journal entries."""

from collections.abc import Iterator
from typing import Any
from uuid import uuid5

from sqlalchemy import select

from tailboard.clock import format_timestamp, get_current_time
from tailboard.database import db
from tailboard.logbook.definitions import RECORD_DEFINITIONS
from tailboard.logbook.enums import RecordType
from tailboard.sync.changes import INITIAL_BASE, Change, RecordKey
from tailboard.sync.merge import MergeResult, Version

COPY_DEVICE_ID = "server:conflict-copy"


def build_conflict_copies(result: MergeResult) -> Iterator[Change]:
    """Yield one journal entry per lost text. Call this before the stored record is replaced.

    A call's notes and reflection are copied separately, because together they can exceed an entry's limit.
    """
    text_fields = RECORD_DEFINITIONS[result.change.key.record_type].text_fields
    if not (result.is_conflict and result.previous_version and text_fields):
        return
    stored = _load_stored_change(result.change.key, result.previous_version)
    winner, loser = (result.change, stored) if result.is_applied else (stored, result.change)
    for field_name in text_fields:
        losing_text = _get_value(loser, field_name) or ""
        if losing_text.strip() and losing_text != _get_value(winner, field_name):
            yield _build_copy(loser, field_name)


def _load_stored_change(key: RecordKey, version: Version) -> Change:
    model = RECORD_DEFINITIONS[key.record_type].model
    row = db.session.execute(select(model.__table__).where(model.id == key.id)).mappings().one_or_none()
    record = None if row is None else dict(row)
    return Change(key, record, version.updated_at, version.device_id, version.base_updated_at)


def _get_value(change: Change, field_name: str) -> Any:
    return None if change.record is None else change.record.get(field_name)


def _build_copy(loser: Change, field_name: str) -> Change:
    """The id is the same for a retry with further edits, which therefore updates the copy.

    The copy has a device id of its own and no base. If the user has edited it since, the update is itself a
    conflict, and both texts remain.
    """
    base_updated_at = format_timestamp(loser.base_updated_at or INITIAL_BASE)
    copy_id = uuid5(loser.key.id, f"{field_name}/{loser.device_id}/{base_updated_at}")
    is_call = loser.key.record_type == RecordType.CALLS
    entry = {
        "id": copy_id,
        "prompt_id": _get_value(loser, "prompt_id"),
        "body": _get_value(loser, field_name),
        "call_id": loser.key.id if is_call else _get_value(loser, "call_id"),
        "is_conflict_copy": True,
        "created_at": get_current_time(),
        "updated_at": loser.updated_at,
    }
    key = RecordKey(RecordType.JOURNAL_ENTRIES, copy_id)
    return Change(key, entry, loser.updated_at, COPY_DEVICE_ID, INITIAL_BASE)
