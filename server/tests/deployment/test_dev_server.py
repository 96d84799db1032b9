import os
import signal
import socket
import subprocess
import sys

import psutil
import pytest
from redis import Redis
from sqlalchemy.exc import OperationalError

from dev.databases import connect_as_owner
from dev.processes import WAIT_TIMEOUT_SECONDS, find_free_port, run_process, wait_until
from dev.seed.accounts import SEED_PASSWORD
from dev.settings import LOOPBACK_HOST
from dev.smtp_sink import find_code
from tests.support.auth import start_sign_in, verify_code
from tests.support.live_server import connect_to_api

COMMAND = [sys.executable, "-m", "dev", "--ephemeral"]


def has_exited(process):
    try:
        return process.status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True


@pytest.fixture
def dev_server():
    port = find_free_port()
    with (
        run_process(
            COMMAND, {"API_PORT": str(port)}, stderr=subprocess.PIPE, start_new_session=True
        ) as process,
        connect_to_api(process, port) as api,
    ):
        yield process, api


def test_seeded_account_signs_in_with_code_from_dev_mail(dev_server):
    _, api = dev_server
    challenge = start_sign_in(api, "medic@example.com", SEED_PASSWORD).json()

    [mail] = wait_until(lambda: api.get("/dev/mail", params={"to": "medic@example.com"}).json())

    assert verify_code(api, challenge, find_code(mail["body"])).status_code == 200


def test_sigterm_leaves_no_process_database_or_redis_key(config, dev_server):
    process, _ = dev_server
    child_processes = psutil.Process(process.pid).children(recursive=True)
    environment = child_processes[0].environ()

    process.send_signal(signal.SIGTERM)

    assert process.wait(WAIT_TIMEOUT_SECONDS) == 0
    wait_until(lambda: all(has_exited(child) for child in child_processes))
    assert Redis.from_url(config.redis_url).keys(f"{environment['REDIS_KEY_PREFIX']}*") == []
    with pytest.raises(OperationalError, match="does not exist"):
        connect_as_owner(environment["DATABASE_URL"])


def test_ctrl_c_stops_server_without_traceback(dev_server):
    process, _ = dev_server

    os.killpg(process.pid, signal.SIGINT)
    _, stderr = process.communicate(timeout=WAIT_TIMEOUT_SECONDS)

    assert process.returncode == 0
    assert b"Traceback" not in stderr


@pytest.mark.parametrize(("name", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")])
def test_unreachable_server_gives_one_line_that_names_variable(name, scheme):
    # Bound but not listening, so connections are refused and no other process can take the port.
    with socket.socket() as closed_socket:
        closed_socket.bind((LOOPBACK_HOST, 0))
        url = f"{scheme}://{LOOPBACK_HOST}:{closed_socket.getsockname()[1]}/0"

        with run_process(COMMAND, {name: url}, stderr=subprocess.PIPE) as process:
            _, stderr = process.communicate(timeout=WAIT_TIMEOUT_SECONDS)

    [line] = stderr.decode().splitlines()
    assert name in line
    assert process.returncode == 1
