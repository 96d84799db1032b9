from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from tailboard.companion.aggregates import AggregatesSchema
from tailboard.companion.models import AiIntent, AiRole
from tailboard.fields import StringEnum, Text, Timestamp
from tailboard.schemas import BaseSchema, ResponseSchema
from tailboard.sharing.payload import SharePayloadSchema

MAX_TEXT_LENGTH = 2_000
MAX_PAGE_SIZE = 100


class AiMessageInputSchema(BaseSchema):
    """The allowlist of what the companion receives. Any other field, at any level, is refused."""

    id = fields.UUID(required=True, metadata={"description": "A retry sends the same id."})
    intent = StringEnum(AiIntent, load_default=AiIntent.CHAT)
    text = Text(min_length=1, max_length=MAX_TEXT_LENGTH, strip=True, required=True)
    call_id = fields.UUID(load_default=None, metadata={"description": "Selects the conversation."})
    call = fields.Nested(SharePayloadSchema, load_default=None)
    aggregates = fields.Nested(AggregatesSchema, load_default=None)

    @validates_schema
    def validate_context(self, values: dict[str, Any], **_kwargs: object) -> None:
        if values["intent"] is AiIntent.NARRATIVE and values["call"] is None:
            raise ValidationError("Required when intent is narrative.", "call")
        if (values["intent"] is AiIntent.PATTERNS) != (values["aggregates"] is not None):
            raise ValidationError("Required when intent is patterns, and otherwise refused.", "aggregates")


class AiConversationQuerySchema(BaseSchema):
    call_id = fields.UUID(metadata={"description": "Omitted for the general conversation."})


class AiMessageQuerySchema(AiConversationQuerySchema):
    before = Timestamp(metadata={"description": "`created_at` of the previous page's last message."})
    limit = fields.Integer(load_default=50, validate=validate.Range(1, MAX_PAGE_SIZE))


class AiMessageSchema(ResponseSchema):
    id = fields.UUID()
    call_id = fields.UUID(allow_none=True)
    role = StringEnum(AiRole)
    intent = StringEnum(AiIntent)
    text = fields.String()
    created_at = Timestamp()


class AiExchangeSchema(ResponseSchema):
    message = fields.Nested(AiMessageSchema)
    reply = fields.Nested(AiMessageSchema)


class AiMessagePageSchema(ResponseSchema):
    items = fields.List(fields.Nested(AiMessageSchema))
    has_more = fields.Boolean()
