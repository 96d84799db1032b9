from datetime import datetime

from tailboard.recaps.tasks import generate_weekly_recaps
from tests.support.billing import redeem_receipt
from tests.support.clients import create_client
from tests.support.records import build_call
from tests.support.sync import sync_records
from tests.support.users import create_user


class RecapAccount:
    """A user who registers at `created_at`, on a frozen clock that only `run_job` advances."""

    def __init__(self, time_machine, created_at, *, tz="America/New_York", is_paid=True):
        self._time_machine = time_machine
        self._set_time(created_at)
        self.user = create_user(tz=tz)
        self.client = create_client(self.user)
        if is_paid:
            redeem_receipt(self.client, day_count=365)

    def sync_records(self, **changes):
        """Each record's `updated_at` is far enough ahead for the server to accept a future record."""
        stamped_changes = {
            record_type: [record | {"updated_at": "2100-01-01T00:00:00Z"} for record in records]
            for record_type, records in changes.items()
        }
        assert sync_records(self.client, **stamped_changes)["rejected_records"] == []

    def log_calls(self, *timestamps):
        calls = [build_call(occurred_at=timestamp) for timestamp in timestamps]
        self.sync_records(calls=calls)
        return calls

    def run_job(self, timestamp):
        self._set_time(timestamp)
        generate_weekly_recaps()

    def list_previews(self):
        return self.client.get("/recaps").json

    def get_call_counts(self):
        return {preview["week_start"]: preview["call_count"] for preview in self.list_previews()}

    def get_latest_recap(self):
        return self.client.get(f"/recaps/{self.list_previews()[0]['id']}").json

    def _set_time(self, timestamp):
        self._time_machine.move_to(datetime.fromisoformat(timestamp).timestamp(), tick=False)
