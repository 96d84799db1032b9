from marshmallow import fields

from tailboard.accounts.schemas import PublicProfileSchema
from tailboard.chat.schemas import MAX_MESSAGE_LENGTH
from tailboard.fields import StringEnum, Text
from tailboard.moderation.models import ReportedContentType, ReportReason
from tailboard.schemas import BaseSchema, ResponseSchema


class ReportInputSchema(BaseSchema):
    channel_id = fields.UUID(required=True, metadata={"description": "The community or support request."})
    content_type = StringEnum(ReportedContentType, required=True)
    content_id = fields.UUID(required=True)
    reason = StringEnum(ReportReason, required=True)
    details = Text(max_length=MAX_MESSAGE_LENGTH, strip=True, load_default="")


class ReportSchema(ResponseSchema):
    id = fields.UUID()
    content_type = StringEnum(ReportedContentType)
    content_id = fields.UUID()
    shared_call_id = fields.UUID(allow_none=True, metadata={"description": "Set for a post or a reply."})
    text = fields.String(allow_none=True, metadata={"description": "Null once the content is deleted."})
    author = fields.Nested(PublicProfileSchema, allow_none=True)
    reason = StringEnum(ReportReason)
    details = fields.String()
