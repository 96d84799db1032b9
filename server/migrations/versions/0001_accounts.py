"""Create the application role, users, sessions and challenges."""

import sqlalchemy as sa
from alembic import op

from migrations.access import grant_shared_table
from tailboard.row_security import APPLICATION_ROLE

revision = "0001"
down_revision = None

# Roles are cluster-wide, so another database may have created this one, or be doing so concurrently.
CREATE_APPLICATION_ROLE = f"""
DO $$
BEGIN
    BEGIN
        IF to_regrole('{APPLICATION_ROLE}') IS NULL THEN
            CREATE ROLE {APPLICATION_ROLE} NOLOGIN;
        END IF;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END;
    BEGIN
        SET LOCAL ROLE {APPLICATION_ROLE};
        RESET ROLE;
    EXCEPTION WHEN insufficient_privilege THEN
        GRANT {APPLICATION_ROLE} TO CURRENT_USER;
    END;
END $$
"""


def upgrade() -> None:
    op.execute(CREATE_APPLICATION_ROLE)
    op.execute(f"GRANT USAGE ON SCHEMA public TO {APPLICATION_ROLE}")

    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False),
        sa.Column("password_hash", sa.Text, nullable=False),
        sa.Column("display_name", sa.Text),
        sa.Column("role", sa.String(40)),
        sa.Column("tz", sa.Text, nullable=False),
        sa.Column("is_supporter", sa.Boolean, nullable=False),
        sa.Column("failed_code_count", sa.Integer, nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.Index("ix_users_email", "email", unique=True, postgresql_where=sa.text("deleted_at IS NULL")),
    )
    grant_shared_table("users")

    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True
        ),
        sa.Column("device_name", sa.Text),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    grant_shared_table("sessions")

    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("purpose", sa.String(40), nullable=False),
        sa.Column("email", sa.Text, nullable=False, index=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), index=True),
        sa.Column("password_hash", sa.Text),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("code_sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_code_count", sa.Integer, nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True)),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    grant_shared_table("challenges")


def downgrade() -> None:
    op.drop_table("challenges")
    op.drop_table("sessions")
    op.drop_table("users")
    op.execute(f"REVOKE USAGE ON SCHEMA public FROM {APPLICATION_ROLE}")
