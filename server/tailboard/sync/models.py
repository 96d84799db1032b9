from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tailboard.database import Base
from tailboard.logbook.enums import RecordType
from tailboard.sync.merge import HistoryEntry


class RecordVersion(Base):
    """The sync state of one record. With `is_deleted` it is a permanent tombstone without content."""

    __tablename__ = "record_versions"
    # Every row matches the predicate. It keeps PostgreSQL from choosing this index for a lookup by id.
    __table_args__ = (Index(None, "user_id", "revision", postgresql_where=text("revision > 0")),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    record_type: Mapped[RecordType] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]
    is_deleted: Mapped[bool]
    device_id: Mapped[str]
    # The base of the first of the consecutive writes by `device_id`, which together form a branch.
    base_updated_at: Mapped[datetime]
    # The most recently received changes, including those that lost. It identifies retries.
    history: Mapped[list[HistoryEntry]] = mapped_column(JSONB)
    epoch: Mapped[UUID]
    revision: Mapped[int] = mapped_column(BigInteger)
    # The record as a pull returns it, or null in a tombstone. Serializing at write time halves a full pull.
    # A migration that changes a record's fields or values must change this text too.
    record_json: Mapped[str | None]


class RevisionCounter(Base):
    """A user's highest revision. A writer locks it until commit, so revisions become visible in order."""

    __tablename__ = "revision_counters"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)


class SyncEpoch(Base):
    """Holds the server-wide epoch in one row, and no row before the first rotation."""

    __tablename__ = "sync_epochs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
