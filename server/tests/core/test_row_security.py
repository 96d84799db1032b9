"""How a user is bound to the database session. None of these queries has a user filter."""

import pytest
from sqlalchemy import select

from tailboard.database import db
from tailboard.logbook.models import JournalEntry
from tailboard.row_security import bind_user
from tests.support.records import build_journal_entry
from tests.support.sync import sync_records


@pytest.fixture(autouse=True)
def _create_entries(owner_client, other_user_client):
    for client in (owner_client, other_user_client):
        sync_records(client, journal_entries=[build_journal_entry()])


def select_author_ids(session):
    return session.scalars(select(JournalEntry.user_id)).all()


def test_unbound_session_sees_no_private_row():
    assert select_author_ids(db.session) == []


def test_connection_outside_session_sees_no_private_row():
    with db.engine.connect() as connection:
        assert select_author_ids(connection) == []


def test_binding_applies_to_open_transaction(owner):
    db.session.execute(select(1))

    bind_user(owner.id)

    assert select_author_ids(db.session) == [owner.id]


def test_binding_applies_to_later_transactions(owner):
    bind_user(owner.id)
    db.session.execute(select(1))

    db.session.rollback()

    assert select_author_ids(db.session) == [owner.id]


def test_binding_ends_with_app_context(app, owner):
    # Empties the pool, so that both contexts use the same connection.
    db.engine.dispose()
    with app.app_context():
        bind_user(owner.id)
        db.session.execute(select(1))
        db.session.commit()

    assert select_author_ids(db.session) == []
