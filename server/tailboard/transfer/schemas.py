from flask_smorest.fields import Upload
from marshmallow import INCLUDE, fields, validate

from tailboard.fields import Timestamp
from tailboard.schemas import BaseSchema, ResponseSchema
from tailboard.sync.schemas import RecordListsSchema

EXPORT_FORMAT = "tailboard-export"
# Increment this when a record gains a field or an enumeration value that an older server would refuse.
EXPORT_VERSION = 1


class DataExportSchema(ResponseSchema):
    class Meta:
        # Each of `EXPORT_SECTIONS` is an additional property.
        unknown = INCLUDE

    format = fields.String(validate=validate.Equal(EXPORT_FORMAT))
    version = fields.Integer()
    exported_at = Timestamp()
    logbook = fields.Nested(RecordListsSchema)


class ImportUploadSchema(BaseSchema):
    file = Upload(required=True)


class ImportResultSchema(ResponseSchema):
    restored_count = fields.Integer()
    skipped_count = fields.Integer(
        metadata={"description": "Records whose stored version is equal or newer."}
    )
