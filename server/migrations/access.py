"""A migration calls one of these for each table that it creates; otherwise the server cannot use it."""

from alembic import op

from tailboard.row_security import APPLICATION_ROLE


def grant_shared_table(table_name: str) -> None:
    """Let the application read and write every row. The table's services authorize each access."""
    op.execute(f"GRANT SELECT, INSERT, UPDATE, DELETE ON {table_name} TO {APPLICATION_ROLE}")


def protect_private_table(table_name: str) -> None:
    """Let the application read and write only the rows whose `user_id` is the bound user."""
    grant_shared_table(table_name)
    # Without FORCE, so that the owner's data migrations and pg_dump see every row.
    op.execute(f"ALTER TABLE {table_name} ENABLE ROW LEVEL SECURITY")
    op.execute(
        f"CREATE POLICY owner_only ON {table_name} "
        "USING (user_id = NULLIF(current_setting('app.user_id', true), '')::uuid)"
    )
