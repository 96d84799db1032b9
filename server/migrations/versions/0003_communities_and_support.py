"""Create communities, shared calls, peer support, chat, moderation and push tokens."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

from migrations.access import grant_shared_table, protect_private_table

revision = "0003"
down_revision = "0002"

SHARED_TABLES = (
    "communities",
    "memberships",
    "removed_members",
    "shared_calls",
    "replies",
    "support_requests",
    "supporter_pauses",
    "channels",
    "messages",
    "read_markers",
    "blocks",
    "reports",
    "push_tokens",
)


def upgrade() -> None:
    _create_community_tables()
    _create_sharing_tables()
    _create_support_tables()
    _create_chat_tables()
    _create_moderation_tables()
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text, primary_key=True),
        _build_reference("session_id", "sessions", nullable=False, index=True),
    )
    for table_name in SHARED_TABLES:
        grant_shared_table(table_name)
    protect_private_table("shared_call_links")


def downgrade() -> None:
    for table_name in ("shared_call_links", *reversed(SHARED_TABLES)):
        op.drop_table(table_name)


def _build_reference(name: str, table_name: str, ondelete: str = "CASCADE", **options: Any) -> sa.Column[Any]:
    return sa.Column(name, sa.Uuid, sa.ForeignKey(f"{table_name}.id", ondelete=ondelete), **options)


def _create_community_tables() -> None:
    op.create_table(
        "communities",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("join_code", sa.Text, nullable=False, unique=True),
        _build_reference("admin_id", "users", "RESTRICT", nullable=False, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "memberships",
        _build_reference("community_id", "communities", primary_key=True),
        _build_reference("user_id", "users", primary_key=True, index=True),
        sa.Column("is_muted", sa.Boolean, nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "removed_members",
        _build_reference("community_id", "communities", primary_key=True),
        _build_reference("user_id", "users", primary_key=True, index=True),
    )


def _create_sharing_tables() -> None:
    op.create_table(
        "shared_calls",
        sa.Column("id", sa.Uuid, primary_key=True),
        _build_reference("community_id", "communities", nullable=False),
        _build_reference("author_id", "users", "SET NULL", index=True),
        sa.Column("payload", JSONB, nullable=False),
        sa.Column("comment", sa.Text, nullable=False),
        sa.Column("removed", sa.Boolean, nullable=False),
        sa.Column("week_start", sa.Date, nullable=False),
        sa.Index(None, "community_id", "week_start", "id"),
    )
    op.create_table(
        "shared_call_links",
        _build_reference("user_id", "users", primary_key=True),
        _build_reference("id", "shared_calls", primary_key=True, index=True),
        sa.Column("call_id", sa.Uuid, nullable=False),
    )
    op.create_table(
        "replies",
        sa.Column("id", sa.Uuid, primary_key=True),
        _build_reference("shared_call_id", "shared_calls", nullable=False),
        _build_reference("author_id", "users", nullable=False, index=True),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("sequence", sa.Integer, nullable=False),
        sa.Column("week_start", sa.Date, nullable=False),
        sa.UniqueConstraint("shared_call_id", "sequence"),
    )


def _create_support_tables() -> None:
    op.create_table(
        "support_requests",
        sa.Column("id", sa.Uuid, primary_key=True),
        _build_reference("requester_id", "users", nullable=False, index=True),
        sa.Column("anonymous", sa.Boolean, nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("state", sa.String(40), nullable=False),
        sa.Column("is_directed", sa.Boolean, nullable=False),
        _build_reference("preferred_supporter_id", "users", "SET NULL", index=True),
        _build_reference("supporter_id", "users", "SET NULL", index=True),
        sa.Column("is_reminder_sent", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_support_requests_open", "created_at", postgresql_where=sa.text("state = 'open'")),
    )
    op.create_table("supporter_pauses", _build_reference("user_id", "users", primary_key=True))


def _create_chat_tables() -> None:
    op.create_table(
        "channels",
        sa.Column("id", sa.Uuid, primary_key=True),
        _build_reference("community_id", "communities", index=True),
        _build_reference("support_request_id", "support_requests", index=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(community_id, support_request_id) = 1"
            " AND id = coalesce(community_id, support_request_id)",
            name="one_parent",
        ),
    )
    op.create_table(
        "messages",
        _build_reference("channel_id", "channels", primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        _build_reference("author_id", "users", nullable=False, index=True),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("sequence", sa.BigInteger, nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("is_deleted", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_messages_sequence", "channel_id", "sequence", unique=True),
        sa.Index("ix_messages_revision", "channel_id", "revision", unique=True),
    )
    op.create_table(
        "read_markers",
        _build_reference("channel_id", "channels", primary_key=True),
        _build_reference("user_id", "users", primary_key=True, index=True),
        sa.Column("sequence", sa.BigInteger, nullable=False),
    )


def _create_moderation_tables() -> None:
    op.create_table(
        "blocks",
        _build_reference("blocker_id", "users", primary_key=True),
        _build_reference("blocked_id", "users", primary_key=True, index=True),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid, primary_key=True),
        _build_reference("reporter_id", "users", nullable=False),
        sa.Column("channel_id", sa.Uuid, nullable=False, index=True),
        sa.Column("content_id", sa.Uuid, nullable=False),
        sa.Column("content_type", sa.String(40), nullable=False),
        _build_reference("author_id", "users", "SET NULL", index=True),
        sa.Column("reason", sa.String(40), nullable=False),
        sa.Column("details", sa.Text, nullable=False),
        sa.Column("is_dismissed_by_admin", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("reporter_id", "channel_id", "content_type", "content_id"),
    )
