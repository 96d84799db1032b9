"""The production processes while PostgreSQL or Redis, started by the test, is stopped and restarted."""

from dataclasses import replace

import pytest

from dev.databases import migrate_database
from dev.mailbox import Mailbox
from dev.processes import find_free_port, wait_until
from dev.settings import LOOPBACK_HOST
from dev.smtp_sink import run_smtp_sink
from tests.support.auth import start_registration
from tests.support.instances import create_cluster, run_postgresql, run_redis
from tests.support.live_server import run_api, run_worker

pytestmark = pytest.mark.usefixtures("app_context")


def send_requests(api, email):
    return [api.get("/health").status_code, start_registration(api, email).status_code]


def test_api_returns_503_during_postgresql_outage_and_recovers(config, email):
    with create_cluster() as cluster, run_api(replace(config, database_url=cluster.database_url)) as api:
        with run_postgresql(cluster):
            migrate_database(cluster.database_url)
            assert send_requests(api, email) == [200, 200]

        assert send_requests(api, email) == [503, 503]

        with run_postgresql(cluster):
            assert send_requests(api, email) == [200, 200]


def test_api_and_worker_recover_from_redis_outage(config, email):
    redis_port = find_free_port()
    config = replace(config, redis_url=f"redis://{LOOPBACK_HOST}:{redis_port}/0")
    mailbox = Mailbox(config)

    with run_smtp_sink(config), run_worker(config), run_api(config) as api:
        with run_redis(redis_port):
            assert send_requests(api, email) == [200, 200]
            wait_until(lambda: mailbox.list_mail(email))

        assert send_requests(api, email) == [503, 503]

        # Redis restarts empty, so the mail below is the second one.
        with run_redis(redis_port):
            assert send_requests(api, email) == [200, 200]
            wait_until(lambda: mailbox.list_mail(email))
