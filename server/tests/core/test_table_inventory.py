from sqlalchemy import text

from tailboard.database import Base
from tailboard.row_security import APPLICATION_ROLE

# No policy protects these tables, so their services must authorize each access.
SHARED_TABLES = {
    "blocks",
    "challenges",
    "channels",
    "communities",
    "memberships",
    "messages",
    "push_tokens",
    "read_markers",
    "recap_cursors",
    "removed_members",
    "replies",
    "reports",
    "sessions",
    "shared_calls",
    "support_requests",
    "supporter_pauses",
    "sync_epochs",
    "users",
}

SELECT_TABLES_WITHOUT_POLICY = text("""
    SELECT tablename FROM pg_tables
    WHERE schemaname = 'public' AND NOT (
        rowsecurity AND tablename IN (SELECT tablename FROM pg_policies WHERE policyname = 'owner_only')
    )
""")

SELECT_TABLES_WITHOUT_GRANT = text("""
    SELECT relname FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
        AND NOT has_table_privilege(:role, oid, 'SELECT')
""")


def test_every_table_has_policy_or_is_listed_as_shared(owner_connection):
    table_names = set(owner_connection.scalars(SELECT_TABLES_WITHOUT_POLICY))

    assert table_names == SHARED_TABLES | {"alembic_version"}


def test_every_table_is_granted_to_application_role(owner_connection):
    table_names = owner_connection.scalars(SELECT_TABLES_WITHOUT_GRANT, {"role": APPLICATION_ROLE}).all()

    assert table_names == ["alembic_version"]


def test_primary_key_of_private_table_starts_with_user_id():
    private_tables = [table for table in Base.metadata.sorted_tables if table.name not in SHARED_TABLES]

    assert [table.name for table in private_tables if table.primary_key.columns[0].name != "user_id"] == []


def test_only_foreign_keys_that_purge_handles_can_block_it():
    constraints = [key for table in Base.metadata.sorted_tables for key in table.foreign_key_constraints]

    blocking_names = [key.name for key in constraints if key.ondelete not in ("CASCADE", "SET NULL")]

    assert blocking_names == ["fk_communities_admin_id"]
