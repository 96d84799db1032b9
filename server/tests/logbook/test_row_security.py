"""Isolation between users, with queries that have no user filter, on a cluster that the test owns."""

from dataclasses import replace

import pytest
from sqlalchemy import make_url, text
from sqlalchemy.exc import ProgrammingError

from dev.databases import migrate_database
from tailboard.database import db
from tailboard.row_security import bind_user
from tests.support.apps import create_test_app
from tests.support.instances import create_cluster, run_postgresql
from tests.support.records import RECORD_BUILDERS, build_call, build_logbook
from tests.support.sync import build_deletion, build_edit, pull_logbook, sync_records

TABLE_NAMES = [*RECORD_BUILDERS, "vital_sets", "call_skill_entries", "record_versions", "revision_counters"]


@pytest.fixture(scope="module")
def cluster():
    with create_cluster() as cluster, run_postgresql(cluster):
        migrate_database(cluster.database_url)
        yield cluster


@pytest.fixture(scope="module", params=["postgres", "tailboard"], ids=["superuser", "ordinary owner"])
def app(request, config, cluster):
    database_url = make_url(cluster.database_url).set(username=request.param)
    return create_test_app(replace(config, database_url=str(database_url)))


@pytest.fixture
def app_context(app):
    with app.app_context():
        yield


@pytest.fixture(autouse=True)
def logbook(owner_client):
    logbook = build_logbook()
    sync_records(owner_client, **logbook)
    return logbook


def select_visible_user_ids():
    return {name: set(db.session.scalars(text(f"SELECT user_id FROM {name}"))) for name in TABLE_NAMES}


def test_unfiltered_query_returns_only_rows_of_bound_user(other_user, other_user_client):
    sync_records(other_user_client, **build_logbook())

    bind_user(other_user.id)

    assert select_visible_user_ids() == {name: {other_user.id} for name in TABLE_NAMES}


def test_unfiltered_query_without_bound_user_returns_nothing():
    assert not any(select_visible_user_ids().values())


def test_pooled_connection_keeps_no_user_from_previous_request():
    with db.engine.connect() as connection:
        assert connection.scalar(text("SELECT count(*) FROM calls")) == 0


def test_unfiltered_delete_leaves_rows_of_other_users(owner_client, other_user, logbook):
    bind_user(other_user.id)

    for name in TABLE_NAMES:
        db.session.execute(text(f"DELETE FROM {name}"))
    db.session.commit()

    assert pull_logbook(owner_client) == logbook


def test_row_cannot_be_assigned_to_other_user(owner, other_user):
    bind_user(owner.id)

    with pytest.raises(ProgrammingError, match="row-level security"):
        db.session.execute(text("UPDATE journal_entries SET user_id = :user_id"), {"user_id": other_user.id})


def test_same_id_from_other_user_neither_reveals_nor_changes_record(owner_client, other_user_client, logbook):
    older_call = build_edit(logbook["calls"][0], -1, acuity=5)

    page = sync_records(other_user_client, calls=[older_call])

    assert (page["superseded_records"], page["changes"]["calls"][0]["acuity"]) == ([], 5)
    assert pull_logbook(owner_client) == logbook


def test_deletion_from_other_user_leaves_record(owner_client, other_user_client, logbook):
    sync_records(other_user_client, deletions=[build_deletion("calls", logbook["calls"][0], 1)])

    assert pull_logbook(owner_client) == logbook


def test_user_id_in_record_is_ignored(owner, owner_client, other_user_client, logbook):
    page = sync_records(other_user_client, calls=[build_call(user_id=str(owner.id))])

    assert len(page["changes"]["calls"]) == 1
    assert pull_logbook(owner_client) == logbook
