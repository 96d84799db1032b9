from marshmallow import fields

from tailboard.accounts.schemas import PublicProfileSchema
from tailboard.chat.schemas import MessageSchema
from tailboard.communities.models import CommunityKind
from tailboard.fields import MAX_NAME_LENGTH, StrictBoolean, StringEnum, Text
from tailboard.idempotency import IdempotentInputSchema
from tailboard.schemas import BaseSchema, ResponseSchema


class CommunitySchema(ResponseSchema):
    id = fields.UUID(metadata={"description": "Also the id of the community's chat channel."})
    name = fields.String()
    kind = StringEnum(CommunityKind)
    is_admin = fields.Boolean()
    is_muted = fields.Boolean()
    join_code = fields.String(allow_none=True, metadata={"description": "Null unless is_admin."})
    member_count = fields.Integer()
    unread_count = fields.Integer()
    last_message = fields.Nested(MessageSchema, allow_none=True)


class CommunityInputSchema(BaseSchema):
    name = Text(min_length=1, max_length=MAX_NAME_LENGTH, strip=True, required=True)
    kind = StringEnum(CommunityKind, required=True)


class CommunityCreationSchema(CommunityInputSchema, IdempotentInputSchema):
    pass


class JoinCodeInputSchema(BaseSchema):
    join_code = Text(min_length=1, max_length=MAX_NAME_LENGTH, strip=True, required=True)


class MembershipInputSchema(BaseSchema):
    is_muted = StrictBoolean(required=True)


class AdminInputSchema(BaseSchema):
    member_id = fields.UUID(required=True)


class MemberSchema(ResponseSchema):
    profile = fields.Nested(PublicProfileSchema)
    is_admin = fields.Boolean()
    is_blocked = fields.Boolean(metadata={"description": "Whether the caller has blocked this member."})


class CommunityEventSchema(ResponseSchema):
    """Payload of the `community:update` event."""

    community_id = fields.UUID()
