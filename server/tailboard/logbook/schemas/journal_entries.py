from marshmallow import fields

from tailboard.fields import MAX_NAME_LENGTH, StrictBoolean, Text, Timestamp
from tailboard.logbook.schemas.base import RecordChangeSchema, RecordInputSchema, StoredRecordSchema


class JournalEntryInputSchema(RecordInputSchema):
    prompt_id = Text(max_length=MAX_NAME_LENGTH, load_default=None)
    body = Text(max_length=50_000, required=True)
    call_id = fields.UUID(load_default=None)
    is_conflict_copy = StrictBoolean(load_default=False)
    created_at = Timestamp()


class JournalEntryChangeSchema(RecordChangeSchema, JournalEntryInputSchema):
    pass


class JournalEntrySchema(StoredRecordSchema, JournalEntryInputSchema):
    pass
