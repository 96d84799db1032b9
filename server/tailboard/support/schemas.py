from marshmallow import fields

from tailboard.accounts.models import Role
from tailboard.accounts.schemas import PublicProfileSchema
from tailboard.chat.schemas import MAX_MESSAGE_LENGTH, MessageSchema
from tailboard.fields import StrictBoolean, StringEnum, Text, Timestamp
from tailboard.idempotency import IdempotentInputSchema
from tailboard.schemas import BaseSchema, ResponseSchema
from tailboard.support.models import SupportRequestKind, SupportRequestState


class SupportRequestSchema(ResponseSchema):
    id = fields.UUID(metadata={"description": "Also the channel id of the request's thread."})
    kind = StringEnum(SupportRequestKind)
    state = StringEnum(SupportRequestState)
    anonymous = fields.Boolean()
    is_requester = fields.Boolean()
    requester_name = fields.String(allow_none=True)
    requester_role = StringEnum(Role, allow_none=True)
    preferred_supporter = fields.Nested(PublicProfileSchema, allow_none=True)
    supporter = fields.Nested(PublicProfileSchema, allow_none=True)
    unread_count = fields.Integer()
    last_message = fields.Nested(MessageSchema, allow_none=True)
    created_at = Timestamp()


class SupportRequestInputSchema(IdempotentInputSchema):
    kind = StringEnum(SupportRequestKind, required=True)
    anonymous = StrictBoolean(required=True)
    preferred_supporter_id = fields.UUID(load_default=None)
    message = Text(max_length=MAX_MESSAGE_LENGTH, strip=True, load_default="")


class SupportInboxSchema(ResponseSchema):
    is_paused = fields.Boolean()
    requests = fields.List(fields.Nested(SupportRequestSchema))


class AvailabilityInputSchema(BaseSchema):
    is_paused = StrictBoolean(required=True)


class SupportRequestEventSchema(ResponseSchema):
    """Payload of the `request:new`, `request:update` and `reminder` events."""

    request_id = fields.UUID(attribute="id")
    state = StringEnum(SupportRequestState)
