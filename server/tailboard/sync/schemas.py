import secrets

from marshmallow import fields

from tailboard.fields import StringEnum, Text, Timestamp
from tailboard.logbook.definitions import RECORD_DEFINITIONS
from tailboard.logbook.enums import RecordType
from tailboard.logbook.schemas.base import LogbookSchema, RecordChangeSchema
from tailboard.schemas import ResponseSchema
from tailboard.sync.fields import CursorField, UnvalidatedRecord

MAX_BATCH_SIZE = 500

# The service enforces the limit on the sum of all lists, and answers 413.
BATCH_METADATA = {"maxItems": MAX_BATCH_SIZE}

RecordChangesSchema = LogbookSchema.from_dict(
    {
        record_type.value: fields.List(UnvalidatedRecord(definition.change_schema), metadata=BATCH_METADATA)
        for record_type, definition in RECORD_DEFINITIONS.items()
    },
    name="RecordChangesSchema",
)

RecordListsSchema = ResponseSchema.from_dict(
    {
        record_type.value: fields.List(fields.Nested(definition.schema))
        for record_type, definition in RECORD_DEFINITIONS.items()
    },
    name="RecordListsSchema",
)


class DeletionChangeSchema(RecordChangeSchema):
    record_type = StringEnum(RecordType, required=True)


class SyncRequestSchema(LogbookSchema):
    cursor = CursorField(load_default=None)
    # Without an id, each request counts as a new device, which can add a conflict copy but loses no text.
    device_id = Text(min_length=1, max_length=64, load_default=secrets.token_hex)
    changes = fields.Nested(RecordChangesSchema, load_default=dict)
    deletions = fields.List(fields.Nested(DeletionChangeSchema), load_default=list, metadata=BATCH_METADATA)


class RecordReferenceSchema(ResponseSchema):
    record_type = StringEnum(RecordType)
    id = fields.String()


class DeletionSchema(RecordReferenceSchema):
    updated_at = Timestamp()


class RejectedRecordSchema(RecordReferenceSchema):
    errors = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))


class SyncResponseSchema(ResponseSchema):
    cursor = CursorField(attribute="page.cursor")
    has_more = fields.Boolean(attribute="page.has_more")
    changes = fields.Nested(RecordListsSchema)
    deletions = fields.List(fields.Nested(DeletionSchema), attribute="page.deletions")
    rejected_records = fields.List(fields.Nested(RejectedRecordSchema))
    superseded_records = fields.List(
        fields.Nested(RecordReferenceSchema),
        metadata={"description": "The sent versions that lost. `changes` or `deletions` holds each winner."},
    )
