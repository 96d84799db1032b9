"""A production worker against SMTP servers on loopback."""

import socket
from dataclasses import replace

import pytest
from aiosmtpd.controller import Controller

from dev.databases import create_temporary_redis_prefix
from dev.mailbox import Mailbox
from dev.processes import WAIT_TIMEOUT_SECONDS, wait_until
from dev.smtp_sink import find_code, run_smtp_sink
from tests.support.apps import create_test_app
from tests.support.auth import start_registration, verify_code
from tests.support.live_server import run_worker


class RecipientRefusingHandler:
    async def handle_RCPT(self, _server, _session, _envelope, address, _options):  # noqa: N802
        return f"450 Mailbox {address} is unavailable"


@pytest.fixture
def queue_config(config):
    """Has its own queue, so that no later worker receives this test's retries."""
    with create_temporary_redis_prefix(config.redis_url) as redis_key_prefix:
        yield replace(config, redis_key_prefix=redis_key_prefix)


@pytest.fixture
def client(app_context, queue_config):
    app = create_test_app(queue_config)
    app.extensions["celery"].conf.task_always_eager = False
    return app.test_client()


@pytest.fixture(autouse=True)
def worker_log_path(queue_config, tmp_path):
    path = tmp_path / "worker.log"
    with path.open("w") as log_file, run_worker(queue_config, stdout=log_file, stderr=log_file):
        yield path


def test_unresponsive_smtp_server_does_not_block_request_and_delivery_is_retried(config, client, email):
    with socket.create_server((config.mail.host, config.mail.port)) as server_socket:
        server_socket.settimeout(WAIT_TIMEOUT_SECONDS)
        response = start_registration(client, email)
        unanswered_connection, _ = server_socket.accept()

    with unanswered_connection, run_smtp_sink(config):
        wait_until(lambda: Mailbox(config).list_mail(email))

    assert response.status_code == 200


def test_code_requested_during_smtp_outage_arrives_afterwards(config, client, email, worker_log_path):
    challenge = start_registration(client, email).json
    wait_until(lambda: "ConnectionRefusedError" in worker_log_path.read_text())

    with run_smtp_sink(config):
        [mail] = wait_until(lambda: Mailbox(config).list_mail(email))

    assert verify_code(client, challenge, find_code(mail["body"])).status_code == 200


def test_refused_recipient_is_not_logged(config, client, email, worker_log_path, request):
    controller = Controller(
        RecipientRefusingHandler(), config.mail.host, config.mail.port, ready_timeout=WAIT_TIMEOUT_SECONDS
    )
    controller.start()
    request.addfinalizer(controller.stop)

    start_registration(client, email)
    wait_until(lambda: worker_log_path.read_text().count("SMTPRecipientsRefused") > 1)

    assert email not in worker_log_path.read_text()


def test_arguments_of_unknown_or_failed_task_are_not_logged(client, email, worker_log_path):
    celery = client.application.extensions["celery"]

    celery.send_task("tailboard.unknown_task", [email])
    celery.send_task("tailboard.mail.tasks.send_mail", kwargs={email: email})
    celery.send_task("tailboard.auth.tasks.delete_expired_credentials")
    wait_until(lambda: "outcome=success" in worker_log_path.read_text())

    assert "send_mail outcome=failure" in worker_log_path.read_text()
    assert email not in worker_log_path.read_text()
