"""Last write wins, and which of the two versions is a conflict. This module does no I/O."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from tailboard.sync.changes import INITIAL_BASE, Change

# An evicted entry can cause a redundant conflict copy, never a lost text.
MAX_HISTORY_LENGTH = 50

# The device_id and the POSIX updated_at of a received change.
HistoryEntry = tuple[str, float]


class Version(NamedTuple):
    """The sync state of one record. See `RecordVersion` for the meaning of each field."""

    updated_at: datetime
    is_deleted: bool
    device_id: str
    base_updated_at: datetime
    history: list[HistoryEntry]
    epoch: UUID
    revision: int


@dataclass(frozen=True, slots=True)
class MergeResult:
    """`is_conflict` means that the winner's writer never saw the loser, whose text must be preserved."""

    change: Change
    previous_version: Version | None
    version: Version
    is_applied: bool
    is_conflict: bool

    @property
    def is_superseded(self) -> bool:
        """False for a retry of the stored version, which is not applied again but did not lose."""
        stored, change = self.version, self.change
        return (stored.device_id, stored.updated_at) != (change.device_id, change.updated_at)


def merge_change(change: Change, stored: Version | None, epoch: UUID, revision: int) -> MergeResult:
    """Decide between `change` and `stored`. A tie keeps the stored version, so retries are idempotent."""
    if stored is None or change.updated_at > stored.updated_at:
        version = _create_version(change, stored, epoch, revision)
        is_conflict = stored is not None and not _descends_from(change, stored, epoch)
        return MergeResult(change, stored, version, is_applied=True, is_conflict=is_conflict)
    if _was_received(change, stored):
        return MergeResult(change, stored, stored, is_applied=False, is_conflict=False)
    version = stored._replace(history=_extend_history(stored.history, change))
    return MergeResult(change, stored, version, is_applied=False, is_conflict=True)


def _create_version(change: Change, stored: Version | None, epoch: UUID, revision: int) -> Version:
    base_updated_at = change.base_updated_at or INITIAL_BASE
    if stored is not None and _continues_branch(change, stored):
        base_updated_at = stored.base_updated_at
    return Version(
        updated_at=change.updated_at,
        is_deleted=change.record is None,
        device_id=change.device_id,
        base_updated_at=base_updated_at,
        history=_extend_history(stored.history if stored else [], change),
        epoch=epoch,
        revision=revision,
    )


def _extend_history(history: list[HistoryEntry], change: Change) -> list[HistoryEntry]:
    return [*history, (change.device_id, change.updated_at.timestamp())][-MAX_HISTORY_LENGTH:]


def _descends_from(change: Change, stored: Version, epoch: UUID) -> bool:
    """Return whether the writer of `change` had seen the stored version."""
    if change.base_updated_at is None or _continues_branch(change, stored):
        return True
    if change.base_updated_at == stored.updated_at:
        # If this device lost a tie, the base could equally be its own version.
        return (change.device_id, stored.updated_at.timestamp()) not in map(tuple, stored.history)
    # A row restored from a backup precedes the versions that were confirmed after the backup was taken.
    return stored.epoch != epoch and change.base_updated_at > stored.updated_at


def _continues_branch(change: Change, stored: Version) -> bool:
    """Return whether only this device has written since the base of `change`.

    Such a base is stale after a dropped response. An edit draft that was opened before another device's
    write has an earlier base than the branch, and conflicts although its own device wrote last.
    """
    base_updated_at = change.base_updated_at or stored.updated_at
    return change.device_id == stored.device_id and base_updated_at >= stored.base_updated_at


def _was_received(change: Change, stored: Version) -> bool:
    """Return whether the text of `change` was already stored or copied, or replaced by its own device.

    After an epoch change, a device also resends unedited versions that other devices wrote.
    """
    change_timestamp = change.updated_at.timestamp()
    is_unedited = change.base_updated_at == change.updated_at
    return any(
        (device_id == change.device_id and timestamp >= change_timestamp)
        or (is_unedited and timestamp == change_timestamp)
        for device_id, timestamp in stored.history
    )
