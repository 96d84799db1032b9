from dataclasses import replace

import pytest

from benchmarks.server import Server, connect_in_process
from dev.databases import create_temporary_database, migrate_database
from tailboard.database import db
from tests.support.apps import create_test_app


@pytest.fixture
def server(config):
    """An in-process server with a new database, so that no other test affects the planner's statistics."""
    with create_temporary_database(config.database_url) as database_url:
        migrate_database(database_url)
        server_config = replace(config, database_url=database_url)
        app = create_test_app(server_config)
        with connect_in_process(app) as http:
            yield Server(server_config, app, http)
        with app.app_context():
            db.engine.dispose()
