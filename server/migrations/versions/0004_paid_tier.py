"""Create subscriptions, companion messages and weekly recaps, and index the logbook by time."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

from migrations.access import grant_shared_table, protect_private_table

revision = "0004"
down_revision = "0003"

PRIVATE_TABLES = ("subscriptions", "ai_messages", "weekly_recaps")

TIME_COLUMNS = {
    "calls": "occurred_at",
    "check_ins": "created_at",
    "journal_entries": "created_at",
    "shifts": "starts_at",
    "skill_entries": "performed_at",
}


def upgrade() -> None:
    op.create_table(
        "subscriptions",
        _build_user_key(),
        sa.Column("id", sa.Text, primary_key=True, unique=True),
        sa.Column("plan", sa.String(40)),
        sa.Column("trial_ends", sa.DateTime(timezone=True)),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "ai_messages",
        _build_user_key(),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("call_id", sa.Uuid),
        sa.Column("role", sa.String(40), nullable=False),
        sa.Column("intent", sa.String(40), nullable=False),
        sa.Column("text", sa.Text, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index(None, "user_id", "call_id", "created_at"),
    )
    op.create_table(
        "weekly_recaps",
        _build_user_key(),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("week_start", sa.Date, nullable=False),
        sa.Column("stats", JSONB),
        sa.Column("summary", sa.Text, nullable=False),
        sa.Column("is_stale", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("user_id", "week_start"),
    )
    op.create_table("recap_cursors", _build_user_key(), sa.Column("week_start", sa.Date, nullable=False))
    grant_shared_table("recap_cursors")
    for table_name in PRIVATE_TABLES:
        protect_private_table(table_name)
    for table_name, column_name in TIME_COLUMNS.items():
        predicate = sa.text(f"{column_name} > '-infinity'")
        op.create_index(None, table_name, ["user_id", column_name], postgresql_where=predicate)


def downgrade() -> None:
    for table_name, column_name in TIME_COLUMNS.items():
        op.drop_index(f"ix_{table_name}_user_id_{column_name}")
    for table_name in ("recap_cursors", *PRIVATE_TABLES):
        op.drop_table(table_name)


def _build_user_key() -> sa.Column[Any]:
    return sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
