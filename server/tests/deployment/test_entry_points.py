"""The production entry points, run from a copy of the server that has no dev package."""

import shutil
import subprocess

import pytest

from dev.mailbox import Mailbox
from dev.processes import (
    WAIT_TIMEOUT_SECONDS,
    build_api_command,
    build_worker_command,
    run_process,
    wait_until,
)
from dev.seed.accounts import SEED_ACCOUNTS, SEED_PASSWORD
from dev.settings import DEV_SECRET_KEY, LOOPBACK_HOST, SERVER_DIRECTORY, build_environment
from dev.smtp_sink import find_code, run_smtp_sink
from tailboard.api import DEFAULT_MAX_BODY_BYTES
from tests.support.auth import start_registration, start_sign_in, verify_code
from tests.support.live_server import run_api, run_worker

pytestmark = pytest.mark.usefixtures("app_context")


@pytest.fixture(scope="module")
def release_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("release")
    shutil.copytree(SERVER_DIRECTORY / "tailboard", directory / "tailboard")
    shutil.copy(SERVER_DIRECTORY / "gunicorn.conf.py", directory)
    return directory


@pytest.fixture(scope="module")
def api(config, release_directory):
    with run_api(config, cwd=release_directory) as client:
        yield client


def test_user_can_register(config, release_directory, api, email):
    with run_smtp_sink(config), run_worker(config, cwd=release_directory):
        challenge = start_registration(api, email).json()
        [mail] = wait_until(lambda: Mailbox(config).list_mail(email))

    assert verify_code(api, challenge, find_code(mail["body"])).status_code == 200


def test_dev_route_does_not_exist(api, email):
    assert api.get("/dev/mail", params={"to": email}).status_code == 404


def test_dev_logins_do_not_exist(api):
    statuses = {start_sign_in(api, account.email, SEED_PASSWORD).status_code for account in SEED_ACCOUNTS}

    assert statuses == {401}


def test_browser_origin_is_not_allowed(api):
    response = api.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_oversized_chunked_body_returns_413(api):
    response = api.post("/auth/verify", content=iter([b" " * DEFAULT_MAX_BODY_BYTES, b"{}"]))

    assert response.status_code == 413


@pytest.mark.parametrize(
    "command",
    [build_api_command("tailboard", LOOPBACK_HOST, port=0), build_worker_command("tailboard")],
    ids=["api", "worker"],
)
def test_process_refuses_weak_secret_and_names_variable(config, command):
    environment = build_environment(config) | {"SECRET_KEY": DEV_SECRET_KEY}

    with run_process(command, environment, stderr=subprocess.PIPE) as process:
        _, stderr = process.communicate(timeout=WAIT_TIMEOUT_SECONDS)

    assert process.returncode != 0
    assert b"SECRET_KEY: Must be" in stderr
