from typing import Any

from marshmallow import ValidationError, fields, validates_schema
from marshmallow.validate import Range

from tailboard.accounts.schemas import PublicProfileSchema
from tailboard.chat.models import MessageKind
from tailboard.errors import ApiErrorSchema
from tailboard.fields import StrictInteger, StringEnum, Text, Timestamp
from tailboard.schemas import BaseSchema, ResponseSchema

MAX_MESSAGE_LENGTH = 2000
# The largest integer that JavaScript represents exactly.
MAX_REVISION = 2**53 - 1


class MessageSchema(ResponseSchema):
    """Also the payload of the `message` event from the server."""

    id = fields.UUID()
    channel_id = fields.UUID()
    kind = StringEnum(MessageKind)
    body = fields.String()
    author = fields.Nested(PublicProfileSchema, allow_none=True)
    is_own = fields.Boolean()
    is_deleted = fields.Boolean()
    sequence = fields.Integer(metadata={"description": "Sort key within the channel. It has gaps."})
    revision = fields.Integer(metadata={"description": "Of two copies of a message, the higher is newer."})
    created_at = Timestamp()


class MessagePageSchema(ResponseSchema):
    items = fields.List(fields.Nested(MessageSchema))
    has_more = fields.Boolean()
    revision = fields.Integer(metadata={"description": "The after_revision from which to catch up."})


class PageSizeQuerySchema(BaseSchema):
    limit = fields.Integer(load_default=50, validate=Range(1, 100))


class MessageHistoryQuerySchema(PageSizeQuerySchema):
    before_sequence = fields.Integer(validate=Range(1, MAX_REVISION))


class MessageChangesQuerySchema(PageSizeQuerySchema):
    after_revision = fields.Integer(required=True, validate=Range(0, MAX_REVISION))


class ReadMarkerInputSchema(BaseSchema):
    sequence = StrictInteger(minimum=0, maximum=MAX_REVISION, required=True)


class JoinInputSchema(BaseSchema):
    """Payload of the `join` event."""

    channel_id = fields.UUID(required=True)


class MessageInputSchema(BaseSchema):
    """Payload of the `message` event from a client."""

    channel_id = fields.UUID(required=True)
    id = fields.UUID(required=True, metadata={"description": "Random, and the same for each resend."})
    kind = StringEnum(MessageKind, load_default=MessageKind.TEXT)
    body = Text(max_length=MAX_MESSAGE_LENGTH, strip=True, load_default="")

    @validates_schema
    def validate_body(self, message: dict[str, Any], **_options: Any) -> None:
        if message["kind"] is MessageKind.TEXT and not message["body"]:
            raise ValidationError("Write a message first.", "body")


class ChannelAccessSchema(ResponseSchema):
    can_send = fields.Boolean()


class AcknowledgementSchema(ResponseSchema):
    """Exactly one of `data` and `error` is null."""

    error = fields.Nested(ApiErrorSchema, allow_none=True)


class JoinAcknowledgementSchema(AcknowledgementSchema):
    data = fields.Nested(ChannelAccessSchema, allow_none=True)


class MessageAcknowledgementSchema(AcknowledgementSchema):
    data = fields.Nested(MessageSchema, allow_none=True)
