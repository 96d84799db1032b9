"""Real API and Celery worker processes, for behaviour that the test client and eager tasks cannot show."""

from contextlib import contextmanager

import httpx

from dev.processes import (
    WAIT_TIMEOUT_SECONDS,
    build_api_command,
    build_worker_command,
    find_free_port,
    run_process,
    wait_for_port,
)
from dev.settings import LOOPBACK_HOST, build_environment


@contextmanager
def run_api(config, package="tailboard", **popen_options):
    """Yield an HTTP client for a new gunicorn process."""
    port = find_free_port()
    with (
        run_process(
            build_api_command(package, LOOPBACK_HOST, port), build_environment(config), **popen_options
        ) as process,
        connect_to_api(process, port) as client,
    ):
        yield client


@contextmanager
def connect_to_api(process, port):
    wait_for_port(process, port)
    base_url = f"http://{LOOPBACK_HOST}:{port}"
    with httpx.Client(base_url=base_url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False) as client:
        client.get("/health")
        yield client


def run_worker(config, package="tailboard", **popen_options):
    return run_process(build_worker_command(package), build_environment(config), **popen_options)
