"""Runs the commands in docs/deployment.md, as an owner who is not a superuser, across two clusters."""

import os
import re
import sys
from dataclasses import replace
from pathlib import Path
from types import SimpleNamespace

import pytest
from sqlalchemy import select

from dev.processes import run_process
from dev.settings import SERVER_DIRECTORY, build_environment
from tailboard.database import db
from tailboard.logbook.models import JournalEntry
from tests.support.apps import create_test_app
from tests.support.auth import get_profile
from tests.support.clients import create_client
from tests.support.instances import create_cluster, get_postgresql_bin_directory, run_postgresql
from tests.support.records import build_journal_entry
from tests.support.sync import post_sync, pull_logbook, sync_records
from tests.support.users import create_user

DEPLOYMENT_GUIDE_PATH = SERVER_DIRECTORY.parent / "docs" / "deployment.md"


def run_documented_commands(heading, config, backup_path):
    """Run every shell block in the guide's section with this `heading`."""
    section = DEPLOYMENT_GUIDE_PATH.read_text().split(f"\n## {heading}\n")[1].split("\n## ")[0]
    script = "".join(re.findall(r"```sh\n(.*?)```", section, re.DOTALL))
    directories = [Path(sys.executable).parent, get_postgresql_bin_directory(), os.environ["PATH"]]
    environment = {"PATH": os.pathsep.join(map(str, directories)), "BACKUP_FILE": str(backup_path)}
    with run_process(["sh", "-euc", script], build_environment(config) | environment) as process:
        assert process.wait() == 0


@pytest.fixture(scope="module")
def backup_path(tmp_path_factory):
    return tmp_path_factory.mktemp("backup") / "tailboard.dump"


@pytest.fixture(scope="module")
def device(config, backup_path):
    """The state of a device that synced one entry before the backup and one after it."""
    entries = [build_journal_entry(body="Before the backup"), build_journal_entry(body="After the backup")]
    with create_cluster() as cluster, run_postgresql(cluster):
        config = replace(config, database_url=cluster.database_url)
        run_documented_commands("Migrations", config, backup_path)
        with create_test_app(config).app_context():
            user = create_user()
            client = create_client(user)
            sync_records(client, journal_entries=entries[:1])
            run_documented_commands("Backup", config, backup_path)
            cursor = sync_records(client, journal_entries=entries[1:])["cursor"]
    return SimpleNamespace(user=user, token=client.token, cursor=cursor, entries=entries)


@pytest.fixture(scope="module", autouse=True)
def _restore_into_new_cluster(config, backup_path, device):
    with create_cluster() as cluster, run_postgresql(cluster):
        config = replace(config, database_url=cluster.database_url)
        run_documented_commands("Restore", config, backup_path)
        with create_test_app(config).app_context():
            yield


def pull_journal_bodies(client):
    return sorted(entry["body"] for entry in pull_logbook(client)["journal_entries"])


def test_record_synced_after_backup_returns_from_its_device(device):
    client = create_client(device.user)
    assert pull_journal_bodies(client) == ["Before the backup"]

    response = post_sync(client, cursor=device.cursor)
    sync_records(
        client, journal_entries=[entry | {"base_updated_at": entry["updated_at"]} for entry in device.entries]
    )

    assert response.status_code == 409
    assert pull_journal_bodies(client) == ["After the backup", "Before the backup"]


def test_restore_keeps_row_level_security():
    assert db.session.scalars(select(JournalEntry)).all() == []


def test_restore_revokes_sessions_in_backup(device):
    assert get_profile(device.token).status_code == 401
