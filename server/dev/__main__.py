"""Creates, migrates and seeds the database, then runs the API, Celery worker, beat and SMTP sink."""

import argparse
import signal
import subprocess
import sys
import time
from contextlib import ExitStack
from dataclasses import replace
from typing import NoReturn

from dev import databases, preflight
from dev.processes import build_api_command, build_worker_command, find_free_port, run_process
from dev.seed import seed_database
from dev.seed.accounts import format_test_logins
from dev.services import create_dev_services
from dev.settings import LOOPBACK_HOST, build_environment, get_api_port, load_dev_config
from dev.smtp_sink import run_smtp_sink
from tailboard import create_app
from tailboard.config import Config

ALL_INTERFACES = "0.0.0.0"
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
PROCESS_CHECK_INTERVAL_SECONDS = 0.5


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--ephemeral",
        action="store_true",
        help="for tests: loopback only, no rate limits, temporary database and Redis keys",
    )
    is_ephemeral: bool = parser.parse_args().ephemeral
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, _handle_stop_signal)

    config = load_dev_config()
    preflight.check_postgresql(config.database_url)
    preflight.check_redis(config.redis_url)
    preflight.check_port_is_free("API_PORT", get_api_port())
    with ExitStack() as stack:
        if is_ephemeral:
            config = _create_ephemeral_config(stack, config)
            api_command = build_api_command("dev", LOOPBACK_HOST, get_api_port())
        else:
            preflight.check_port_is_free("MAIL_PORT", config.mail.port)
            databases.create_database_if_missing(config.database_url)
            api_command = [*build_api_command("dev", ALL_INTERFACES, get_api_port()), "--reload"]
        _run_server(config, api_command)


def _create_ephemeral_config(stack: ExitStack, config: Config) -> Config:
    return replace(
        config,
        database_url=stack.enter_context(databases.create_temporary_database(config.database_url)),
        redis_key_prefix=stack.enter_context(databases.create_temporary_redis_prefix(config.redis_url)),
        mail=replace(config.mail, port=find_free_port()),
        rate_limits_enabled=False,
    )


def _run_server(config: Config, api_command: list[str]) -> None:
    # The in-memory scheduler leaves no schedule file behind.
    worker_command = [*build_worker_command("dev"), "--beat", "--scheduler=celery.beat.Scheduler"]
    with ExitStack() as stack:
        stack.enter_context(run_smtp_sink(config))
        worker = _start_child_process(stack, worker_command, config)
        databases.migrate_database(config.database_url)
        seed_database(create_app(config, create_dev_services()))
        # The API starts last, so a successful health check implies that the test logins exist.
        api = _start_child_process(stack, api_command, config)
        print(f"API: http://localhost:{get_api_port()}\n{format_test_logins()}", flush=True)
        _monitor_processes({"API": api, "Celery worker": worker})


def _start_child_process(stack: ExitStack, command: list[str], config: Config) -> subprocess.Popen[bytes]:
    """The child inherits a blocked SIGINT, so on Ctrl-C it waits for this process to send SIGTERM."""
    previous_mask = signal.pthread_sigmask(signal.SIG_BLOCK, {signal.SIGINT})
    process = stack.enter_context(run_process(command, build_environment(config)))
    signal.pthread_sigmask(signal.SIG_SETMASK, previous_mask)
    return process


def _monitor_processes(processes_by_name: dict[str, subprocess.Popen[bytes]]) -> NoReturn:
    while True:
        for name, process in processes_by_name.items():
            if process.poll() is not None:
                sys.exit(f"The {name} exited with status {process.returncode}.")
        time.sleep(PROCESS_CHECK_INTERVAL_SECONDS)


def _handle_stop_signal(*_args: object) -> NoReturn:
    # A process runner often forwards the terminal's signal, and the duplicate must not interrupt cleanup.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit(0)


if __name__ == "__main__":
    main()
