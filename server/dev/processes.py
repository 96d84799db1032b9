"""Starts and stops the API and worker processes of the dev server, tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from typing import Any, TypeVar

from dev.settings import LOOPBACK_HOST, SERVER_DIRECTORY

POLL_INTERVAL_SECONDS = 0.05
WAIT_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 15

ResultT = TypeVar("ResultT")


def build_api_command(package: str, host: str, port: int) -> list[str]:
    """`package` has a `wsgi` module. The other settings come from gunicorn.conf.py."""
    options = [f"--bind={host}:{port}", "--graceful-timeout=1", "--log-level=critical"]
    return [sys.executable, "-m", "gunicorn", f"{package}.wsgi:app", *options]


def build_worker_command(package: str) -> list[str]:
    return [sys.executable, "-m", "celery", "--quiet", f"--app={package}.worker", "worker", "--pool=solo"]


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str], **popen_options: Any
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` with `environment` added to the current one, and stop it when the block ends."""
    popen_options.setdefault("cwd", SERVER_DIRECTORY)
    process = subprocess.Popen(
        command, env={**os.environ, **environment}, stdin=subprocess.DEVNULL, **popen_options
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


def wait_until(get_result: Callable[[], ResultT | None]) -> ResultT:
    """Call `get_result` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result.__qualname__} stayed falsy for {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def wait_for_port(process: subprocess.Popen[bytes], port: int) -> None:
    wait_until(lambda: process.poll() is not None or is_port_open(port))
    if process.returncode is not None:
        raise ChildProcessError(f"{process.args!r} exited with status {process.returncode} during start-up")


def is_port_open(port: int) -> bool:
    with socket.socket() as client_socket:
        return client_socket.connect_ex((LOOPBACK_HOST, port)) == 0


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        return int(server_socket.getsockname()[1])
