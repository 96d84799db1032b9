"""Create the logbook and its sync state."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.schema import SchemaItem

from migrations.access import grant_shared_table, protect_private_table

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    _create_call_tables()
    _create_record_table(
        "skill_entries",
        *_build_skill_columns(),
        sa.Column("is_simulated", sa.Boolean, nullable=False),
    )
    _create_record_table(
        "check_ins",
        sa.Column("kind", sa.String(40), nullable=False),
        *(sa.Column(name, sa.Integer) for name in ("mood", "stress", "energy", "alertness")),
        sa.Column("sleep_hours", sa.Double),
        sa.Column("note", sa.Text),
        sa.Column("call_id", sa.Uuid),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    _create_record_table(
        "journal_entries",
        sa.Column("prompt_id", sa.Text),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("call_id", sa.Uuid),
        sa.Column("is_conflict_copy", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    _create_record_table(
        "shifts",
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_label", sa.Text, nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("tz", sa.Text, nullable=False),
        sa.Column("series_id", sa.Uuid),
    )
    _create_sync_tables()


def downgrade() -> None:
    for table_name in (
        "sync_epochs",
        "revision_counters",
        "record_versions",
        "shifts",
        "journal_entries",
        "check_ins",
        "skill_entries",
        "call_skill_entries",
        "vital_sets",
        "calls",
    ):
        op.drop_table(table_name)


def _create_call_tables() -> None:
    _create_record_table(
        "calls",
        sa.Column("dispatch_type", sa.String(40), nullable=False),
        sa.Column("priority", sa.Integer),
        sa.Column("setting", sa.String(40)),
        sa.Column("safety_flags", sa.ARRAY(sa.String(40)), nullable=False),
        sa.Column("age_band", sa.Integer),
        sa.Column("sex", sa.String(40)),
        sa.Column("disposition", sa.String(40), nullable=False),
        sa.Column("acuity", sa.Integer),
        sa.Column("notes", sa.Text, nullable=False),
        sa.Column("reflection", sa.Text, nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shift_id", sa.Uuid),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("is_hidden_from_home", sa.Boolean, nullable=False),
        sa.Column("has_follow_up", sa.Boolean, nullable=False),
    )
    vital_names = ("offset_min", "hr", "sbp", "dbp", "rr", "spo2", "gcs", "glucose")
    _create_call_child_table("vital_sets", *(sa.Column(name, sa.Integer) for name in vital_names))
    _create_call_child_table("call_skill_entries", *_build_skill_columns())


def _create_sync_tables() -> None:
    _create_private_table(
        "record_versions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("record_type", sa.String(40), primary_key=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean, nullable=False),
        sa.Column("device_id", sa.Text, nullable=False),
        sa.Column("base_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("history", JSONB, nullable=False),
        sa.Column("epoch", sa.Uuid, nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("record_json", sa.Text),
    )
    op.create_index(
        None, "record_versions", ["user_id", "revision"], postgresql_where=sa.text("revision > 0")
    )
    _create_private_table("revision_counters", sa.Column("revision", sa.BigInteger, nullable=False))
    op.create_table("sync_epochs", sa.Column("id", sa.Uuid, primary_key=True))
    grant_shared_table("sync_epochs")


def _create_private_table(table_name: str, *columns: SchemaItem) -> None:
    user_column = sa.Column(
        "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    op.create_table(table_name, user_column, *columns)
    protect_private_table(table_name)


def _create_record_table(table_name: str, *columns: SchemaItem) -> None:
    _create_private_table(
        table_name,
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        *columns,
    )


def _create_call_child_table(table_name: str, *columns: SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("user_id", sa.Uuid, primary_key=True),
        sa.Column("call_id", sa.Uuid, primary_key=True),
        sa.Column("list_index", sa.Integer, primary_key=True),
        sa.Column("id", sa.Uuid, nullable=False),
        *columns,
        sa.ForeignKeyConstraint(["user_id", "call_id"], ["calls.user_id", "calls.id"], ondelete="CASCADE"),
    )
    protect_private_table(table_name)


def _build_skill_columns() -> list[SchemaItem]:
    return [
        sa.Column("skill_code", sa.String(40), nullable=False),
        sa.Column("category", sa.String(40), nullable=False),
        sa.Column("success", sa.Boolean),
        sa.Column("attempt_count", sa.Integer),
        sa.Column("performed_at", sa.DateTime(timezone=True), nullable=False),
    ]
