"""What differs between the record types, so that sync, CRUD and export each have one implementation."""

from dataclasses import dataclass
from datetime import datetime

from marshmallow import Schema
from sqlalchemy import ColumnElement

from tailboard.logbook.enums import RecordType
from tailboard.logbook.models import Call, CheckIn, JournalEntry, LogbookRecord, Shift, SkillEntry
from tailboard.logbook.schemas import calls, check_ins, journal_entries, shifts, skill_entries
from tailboard.logbook.schemas.base import Record


@dataclass(frozen=True, kw_only=True)
class RecordDefinition:
    model: type[LogbookRecord]
    sort_field: str
    schema: Schema
    input_schema: Schema
    change_schema: Schema
    # The fields whose losing value a sync conflict preserves as a journal entry.
    text_fields: tuple[str, ...] = ()

    @property
    def sort_column(self) -> ColumnElement[datetime]:
        return self.model.__table__.columns[self.sort_field]

    def fill_omitted_times(self, record: Record, default_time: datetime) -> None:
        """Default `sort_field` to `default_time`, and the time of a call's skill entries to the call's."""
        record_time = record.setdefault(self.sort_field, default_time)
        for skill_entry in record.get("skill_entries", []):
            skill_entry.setdefault("performed_at", record_time)


RECORD_DEFINITIONS = {
    RecordType.CALLS: RecordDefinition(
        model=Call,
        sort_field="occurred_at",
        schema=calls.CallSchema(),
        input_schema=calls.CallInputSchema(),
        change_schema=calls.CallChangeSchema(),
        text_fields=("notes", "reflection"),
    ),
    RecordType.CHECK_INS: RecordDefinition(
        model=CheckIn,
        sort_field="created_at",
        schema=check_ins.CheckInSchema(),
        input_schema=check_ins.CheckInInputSchema(),
        change_schema=check_ins.CheckInChangeSchema(),
        text_fields=("note",),
    ),
    RecordType.JOURNAL_ENTRIES: RecordDefinition(
        model=JournalEntry,
        sort_field="created_at",
        schema=journal_entries.JournalEntrySchema(),
        input_schema=journal_entries.JournalEntryInputSchema(),
        change_schema=journal_entries.JournalEntryChangeSchema(),
        text_fields=("body",),
    ),
    RecordType.SHIFTS: RecordDefinition(
        model=Shift,
        sort_field="starts_at",
        schema=shifts.ShiftSchema(),
        input_schema=shifts.ShiftInputSchema(),
        change_schema=shifts.ShiftChangeSchema(),
    ),
    RecordType.SKILL_ENTRIES: RecordDefinition(
        model=SkillEntry,
        sort_field="performed_at",
        schema=skill_entries.SkillEntrySchema(),
        input_schema=skill_entries.SkillEntryInputSchema(),
        change_schema=skill_entries.SkillEntryChangeSchema(),
    ),
}
