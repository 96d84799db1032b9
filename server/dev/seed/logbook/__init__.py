"""Six months of logbook records that end at the current time."""

from datetime import datetime
from random import Random
from zoneinfo import ZoneInfo

from flask import current_app

from dev.seed.logbook.calls import generate_calls
from dev.seed.logbook.check_ins import generate_daily_check_ins, generate_post_call_check_ins
from dev.seed.logbook.entries import generate_journal_entries, generate_skill_entries
from dev.seed.logbook.shifts import generate_shifts
from tailboard.accounts.models import User
from tailboard.clock import get_current_time
from tailboard.database import db
from tailboard.logbook.definitions import RECORD_DEFINITIONS
from tailboard.logbook.enums import RecordType
from tailboard.logbook.schemas.base import Record
from tailboard.row_security import bind_user
from tailboard.sync.changes import Change, RecordKey
from tailboard.sync.writer import apply_changes

SEED_DEVICE_ID = "seed"


def seed_logbook(user: User) -> None:
    now = get_current_time().astimezone(ZoneInfo(user.tz))
    changes = [
        _build_change(record_type, values, now)
        for record_type, records in generate_logbook(Random(user.email), now).items()
        for values in records
    ]
    with current_app.app_context():
        bind_user(user.id)
        apply_changes(user.id, changes)
        db.session.commit()


def generate_logbook(random: Random, now: datetime) -> dict[RecordType, list[Record]]:
    """`now` is in the user's time zone. The records omit `updated_at` and the fields that have defaults."""
    shifts = generate_shifts(now)
    calls = generate_calls(random, shifts, now)
    return {
        RecordType.SHIFTS: shifts,
        RecordType.CALLS: calls,
        RecordType.CHECK_INS: [
            *generate_daily_check_ins(random, shifts, now),
            *generate_post_call_check_ins(random, calls),
        ],
        RecordType.JOURNAL_ENTRIES: generate_journal_entries(random, now),
        RecordType.SKILL_ENTRIES: generate_skill_entries(now),
    }


def _build_change(record_type: RecordType, values: Record, now: datetime) -> Change:
    definition = RECORD_DEFINITIONS[record_type]
    updated_at = min(values[definition.sort_field], now)
    # The round trip applies the defaults and the validation of a synced record.
    record = definition.schema.load(definition.schema.dump(values | {"updated_at": updated_at}))
    return Change(RecordKey(record_type, record["id"]), record, record["updated_at"], SEED_DEVICE_ID)
