"""PostgreSQL and Redis servers that a test starts on loopback, and can therefore stop."""

import os
import shutil
import signal
import subprocess
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import text

from dev.databases import connect_as_owner
from dev.processes import find_free_port, run_process, wait_for_port, wait_until
from dev.settings import LOOPBACK_HOST

# PostgreSQL refuses to run as root.
POSTGRESQL_OS_USER = "nobody" if os.geteuid() == 0 else None


@dataclass(frozen=True)
class Cluster:
    directory: str
    port: int

    @property
    def database_url(self):
        """Connects as an owner who is not a superuser, as in production."""
        return f"postgresql://tailboard@{LOOPBACK_HOST}:{self.port}/tailboard"


@cache
def get_postgresql_bin_directory():
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).resolve().parent
    # Debian keeps the server programs out of PATH.
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


@contextmanager
def create_cluster():
    """Yield a stopped cluster with an empty database."""
    with TemporaryDirectory() as directory:
        if POSTGRESQL_OS_USER:
            shutil.chown(directory, POSTGRESQL_OS_USER)
        options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"]
        command = [get_postgresql_bin_directory() / "initdb", *options, directory]
        subprocess.run(command, check=True, cwd=directory, user=POSTGRESQL_OS_USER, stdout=subprocess.DEVNULL)
        cluster = Cluster(directory, find_free_port())
        superuser_url = f"postgresql://postgres@{LOOPBACK_HOST}:{cluster.port}/postgres"
        with run_postgresql(cluster), connect_as_owner(superuser_url) as connection:
            connection.execute(text("CREATE USER tailboard CREATEROLE"))
            connection.execute(text("CREATE DATABASE tailboard OWNER tailboard"))
        yield cluster


@contextmanager
def run_postgresql(cluster):
    bin_directory = get_postgresql_bin_directory()
    address_options = ["-h", LOOPBACK_HOST, "-p", str(cluster.port)]
    command = [
        bin_directory / "postgres",
        "-D",
        ".",
        "--fsync=off",
        "--unix_socket_directories=",
        *address_options,
    ]
    with run_process(command, {"LC_ALL": "C"}, cwd=cluster.directory, user=POSTGRESQL_OS_USER) as process:
        try:
            wait_for_port(process, cluster.port)
            wait_until(lambda: subprocess.call([bin_directory / "pg_isready", "-q", *address_options]) == 0)
            yield
        finally:
            # On SIGTERM, PostgreSQL would wait for its clients to disconnect.
            process.send_signal(signal.SIGINT)


@contextmanager
def run_redis(port):
    with run_process(
        ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""], {}
    ) as process:
        wait_for_port(process, port)
        yield
