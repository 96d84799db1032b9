"""The three forms of a record. Each record type declares its fields and rules once, on its input schema."""

from typing import Any, ClassVar

from marshmallow import fields, pre_load

from tailboard.fields import Timestamp
from tailboard.schemas import BaseSchema, ResponseSchema

# A record as its schema loads it.
Record = dict[str, Any]


class LogbookSchema(BaseSchema):
    """Accepts and ignores `implied_fields`, whose values follow from the session or the enclosing call."""

    implied_fields: ClassVar[frozenset[str]] = frozenset({"user_id"})

    @pre_load
    def remove_implied_fields(self, data: object, **kwargs: Any) -> object:
        if not isinstance(data, dict) or self.implied_fields.isdisjoint(data):
            return data
        return {name: value for name, value in data.items() if name not in self.implied_fields}


class RecordInputSchema(LogbookSchema):
    """The body of POST and PUT, where the server can assign `id` and `updated_at`."""

    id = fields.UUID()
    updated_at = Timestamp()


class RecordChangeSchema(LogbookSchema):
    """An element of a sync request."""

    id = fields.UUID(required=True)
    updated_at = Timestamp(required=True)
    base_updated_at = Timestamp(
        allow_none=True,
        metadata={
            "description": "The last `updated_at` that the server confirmed to this device, or null if none. "
            "When omitted, an older stored version is replaced without a conflict check."
        },
    )


class StoredRecordSchema(LogbookSchema, ResponseSchema):
    """A record in a response or an export file."""

    id = fields.UUID(required=True)
    updated_at = Timestamp(required=True)
