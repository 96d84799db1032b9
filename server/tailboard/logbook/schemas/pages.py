"""Keyset pagination of the CRUD lists."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from marshmallow import Schema, ValidationError, fields, validate

from tailboard.clock import format_timestamp
from tailboard.fields import Timestamp
from tailboard.schemas import BaseSchema, ResponseSchema


class ListCursor(NamedTuple):
    """The sort key of a page's last record. The id orders records with equal timestamps."""

    timestamp: datetime
    id: UUID


class ListCursorField(fields.Field[ListCursor]):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(metadata={"type": "string"}, **kwargs)

    def _serialize(self, value: ListCursor | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else f"{format_timestamp(value.timestamp)}_{value.id}"

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> ListCursor:
        timestamp, _, record_id = str(value).partition("_")
        try:
            return ListCursor(Timestamp().deserialize(timestamp), UUID(record_id))
        except (ValidationError, ValueError):
            raise ValidationError("Not a valid cursor.") from None


class RecordListQuerySchema(BaseSchema):
    limit = fields.Integer(validate=validate.Range(1, 500), load_default=100)
    cursor = ListCursorField()


def build_page_schema(record_name: str, record_schema: Schema) -> type[Schema]:
    return ResponseSchema.from_dict(
        {"items": fields.List(fields.Nested(record_schema)), "next_cursor": ListCursorField(allow_none=True)},
        name=f"{record_name}PageSchema",
    )
