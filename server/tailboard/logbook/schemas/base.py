"""The three forms of a record. Each record type declares its fields and rules once, on its input schema."""

from functools import cached_property
from typing import Any, ClassVar

from marshmallow import fields, pre_load

from tailboard.fields import Timestamp
from tailboard.schemas import BaseSchema, ResponseSchema

# A record as its schema loads it.
Record = dict[str, Any]


class LogbookSchema(BaseSchema):
    """Ignores `implied_fields`, which the server derives, and reads a null optional field as omitted."""

    implied_fields: ClassVar[frozenset[str]] = frozenset({"user_id"})

    @cached_property
    def non_nullable_optional_fields(self) -> list[str]:
        return [name for name, field in self.fields.items() if not (field.required or field.allow_none)]

    @pre_load
    def remove_ignored_fields(self, data: object, **kwargs: Any) -> object:
        if not isinstance(data, dict):
            return data
        null_fields = [name for name in self.non_nullable_optional_fields if data.get(name) is None]
        values = data.copy()
        for name in (*self.implied_fields, *null_fields):
            values.pop(name, None)
        return values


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
