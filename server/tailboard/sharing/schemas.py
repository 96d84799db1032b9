from typing import Any

from marshmallow import fields
from marshmallow.validate import Range

from tailboard.accounts.schemas import PublicProfileSchema
from tailboard.chat.schemas import MAX_MESSAGE_LENGTH
from tailboard.fields import Text
from tailboard.idempotency import IdempotentInputSchema
from tailboard.schemas import BaseSchema, ResponseSchema
from tailboard.sharing.payload import SharePayloadSchema


class StoredJson(fields.Nested):
    """Dumps a JSON column as it is. The nested schema validated it on input, and describes it in OpenAPI."""

    def serialize(self, attr: str, obj: Any, *args: Any, **kwargs: Any) -> Any:
        return self.get_value(obj, attr)


class SharedCallSchema(ResponseSchema):
    id = fields.UUID()
    community_id = fields.UUID()
    # Null once the author's account is deleted.
    author = fields.Nested(PublicProfileSchema, allow_none=True)
    is_own = fields.Boolean()
    payload = StoredJson(SharePayloadSchema)
    comment = fields.String()
    reply_count = fields.Integer()
    shared_this_week = fields.Boolean()


class SharedCallInputSchema(BaseSchema):
    call_id = fields.UUID(required=True, metadata={"description": "Stored for the author only."})
    payload = fields.Nested(SharePayloadSchema, required=True)
    comment = Text(max_length=MAX_MESSAGE_LENGTH, strip=True, load_default="")


class SharedCallQuerySchema(BaseSchema):
    cursor = fields.UUID()
    limit = fields.Integer(load_default=20, validate=Range(1, 50))


class SharedCallPageSchema(ResponseSchema):
    items = fields.List(fields.Nested(SharedCallSchema))
    next_cursor = fields.UUID(allow_none=True)


class CallShareSchema(ResponseSchema):
    shared_call_id = fields.UUID()
    community_id = fields.UUID()
    community_name = fields.String()


class ReplySchema(ResponseSchema):
    id = fields.UUID()
    author = fields.Nested(PublicProfileSchema)
    is_own = fields.Boolean()
    body = fields.String()
    shared_this_week = fields.Boolean()


class ReplyInputSchema(IdempotentInputSchema):
    body = Text(min_length=1, max_length=MAX_MESSAGE_LENGTH, strip=True, required=True)
