"""Derive a recap's preview columns from its stats, and index the supporters."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

PREVIEW_COLUMNS = ("call_count", "shift_hours", "sleep_hours")


def upgrade() -> None:
    for name in PREVIEW_COLUMNS:
        computed = sa.Computed(f"((stats -> 'week') ->> '{name}')::double precision", persisted=True)
        op.add_column("weekly_recaps", sa.Column(name, sa.Double, computed))
    op.create_index("ix_users_supporters", "users", ["id"], postgresql_where=sa.text("is_supporter"))


def downgrade() -> None:
    op.drop_index("ix_users_supporters")
    for name in PREVIEW_COLUMNS:
        op.drop_column("weekly_recaps", name)
