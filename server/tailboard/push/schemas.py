from marshmallow import fields

from tailboard.fields import StringEnum, Text
from tailboard.push.sender import PushType
from tailboard.schemas import BaseSchema, ResponseSchema

MAX_PUSH_TOKEN_LENGTH = 512


class PushTokenInputSchema(BaseSchema):
    token = Text(min_length=1, max_length=MAX_PUSH_TOKEN_LENGTH, required=True)


class PushPayloadSchema(ResponseSchema):
    type = StringEnum(PushType)
    channel_id = fields.UUID(metadata={"description": "The community or support request to open."})
    body = fields.String()
