"""Positions in a user's sequence of changes."""

from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from tailboard.database import db, execute_core
from tailboard.errors import ConflictError
from tailboard.sync.models import RevisionCounter, SyncEpoch

INITIAL_EPOCH = UUID(int=0)

_EPOCH = func.coalesce(select(SyncEpoch.id).limit(1).scalar_subquery(), INITIAL_EPOCH)
_EPOCH_AND_REVISION = select(_EPOCH, func.coalesce(select(RevisionCounter.revision).scalar_subquery(), 0))
_ADVANCE_COUNTER = (
    insert(RevisionCounter)
    .values(user_id=bindparam("user_id"), revision=bindparam("revision_count"))
    .on_conflict_do_update(
        index_elements=[RevisionCounter.user_id],
        set_={"revision": RevisionCounter.revision + bindparam("revision_count")},
    )
    .returning(_EPOCH, RevisionCounter.revision)
)


class Cursor(NamedTuple):
    epoch: UUID
    revision: int


def get_latest_cursor() -> Cursor:
    """Return the position after the bound user's last write."""
    return Cursor(*execute_core(_EPOCH_AND_REVISION).one())


def validate_cursor(cursor: Cursor) -> None:
    """Refuse a cursor from before a restore. One that is ahead of the counter reveals a missed rotation."""
    latest_cursor = get_latest_cursor()
    if cursor.epoch != latest_cursor.epoch or cursor.revision > latest_cursor.revision:
        raise ConflictError(
            "The server was restored from a backup. Sync everything again.", code="cursor_expired"
        )


def reserve_revisions(user_id: UUID, revision_count: int) -> tuple[UUID, range]:
    """Return the epoch and the new revisions. The user's counter stays locked until the transaction ends."""
    parameters = {"user_id": user_id, "revision_count": revision_count}
    epoch, last_revision = execute_core(_ADVANCE_COUNTER, parameters).one()
    return epoch, range(last_revision - revision_count + 1, last_revision + 1)


def lock_logbook(user_id: UUID) -> None:
    """Block the other writers of the user's logbook until the transaction ends."""
    reserve_revisions(user_id, revision_count=0)


def rotate_epoch() -> UUID:
    """Invalidate every cursor. The epoch is random, so restoring one backup twice cannot repeat it."""
    epoch = SyncEpoch(id=uuid4())
    db.session.execute(delete(SyncEpoch))
    db.session.add(epoch)
    db.session.commit()
    return epoch.id
