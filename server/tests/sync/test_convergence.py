"""Seeded random schedules of three devices that follow the client rules in docs/sync-and-api.md."""

from datetime import datetime, timedelta
from random import Random

import pytest

from tailboard.clock import format_timestamp
from tailboard.sync.changes import advance_timestamp
from tests.support.records import REFERENCE_TIME, build_journal_entry
from tests.support.sync import sync_records

CLOCK_SKEW_MINUTES = {"phone": 0, "tablet": -90, "laptop": -600}
STEP_COUNT = 80


class Device:
    def __init__(self, client, device_id):
        self.client, self.device_id, self.cursor = client, device_id, None
        # A row is a journal entry, or a deletion if it has no body.
        self.rows = {}
        self.pending_bases = {}

    def get_bodies(self):
        return {row["id"]: row["body"] for row in self.rows.values() if "body" in row}

    def write_row(self, row, minutes):
        previous_updated_at = self.rows[row["id"]]["updated_at"]
        now = REFERENCE_TIME + timedelta(minutes=minutes + CLOCK_SKEW_MINUTES[self.device_id])
        updated_at = advance_timestamp(now, datetime.fromisoformat(previous_updated_at))
        self.rows[row["id"]] = row | {"updated_at": format_timestamp(updated_at)}
        self.pending_bases.setdefault(row["id"], previous_updated_at)

    def sync_rows(self, *, is_response_dropped=False):
        changes = [
            self.rows[row_id] | {"base_updated_at": base} for row_id, base in self.pending_bases.items()
        ]
        page = sync_records(
            self.client,
            device_id=self.device_id,
            cursor=self.cursor,
            journal_entries=[change for change in changes if "body" in change],
            deletions=[change for change in changes if "body" not in change],
        )
        if not is_response_dropped:
            self.rows |= {row["id"]: row for row in page["changes"]["journal_entries"] + page["deletions"]}
            self.cursor, self.pending_bases = page["cursor"], {}


def run_schedule(random, devices):
    """Return the words that were written and that no device deleted while showing them."""
    expected_words = set()
    for step in range(STEP_COUNT):
        device = random.choice(devices)
        [action] = random.choices(["edit", "delete", "sync", "drop"], weights=[9, 1, 5, 5])
        bodies = device.get_bodies()
        if action in ("sync", "drop") or not bodies:
            device.sync_rows(is_response_dropped=action == "drop")
            continue
        row = device.rows[random.choice(sorted(bodies, key=bodies.get))]
        if action == "edit":
            device.write_row(row | {"body": f"{row['body']} word{step}"}, step)
            expected_words.add(f"word{step}")
        else:
            device.write_row({"record_type": "journal_entries", "id": row["id"]}, step)
            expected_words -= set(row["body"].split())
    return expected_words


@pytest.mark.parametrize("seed", range(8))
def test_devices_converge_and_lose_no_text(owner_client, seed):
    sync_records(owner_client, journal_entries=[build_journal_entry(body=body) for body in ("A", "B")])
    devices = [Device(owner_client, device_id) for device_id in CLOCK_SKEW_MINUTES]

    expected_words = run_schedule(Random(seed), devices)
    for device in devices * 2:
        device.sync_rows()

    assert devices[0].rows == devices[1].rows == devices[2].rows
    assert expected_words <= set(" ".join(devices[0].get_bodies().values()).split())
