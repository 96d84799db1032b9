from marshmallow import fields

from tailboard.accounts.models import Role
from tailboard.fields import MAX_NAME_LENGTH, StringEnum, Text, Timestamp, TimeZone
from tailboard.schemas import BaseSchema, ResponseSchema


class UserSchema(ResponseSchema):
    id = fields.UUID()
    email = fields.String()
    display_name = fields.String(allow_none=True)
    role = StringEnum(Role, allow_none=True)
    tz = fields.String()
    is_supporter = fields.Boolean()
    created_at = Timestamp()


class ProfileUpdateSchema(BaseSchema):
    display_name = Text(min_length=1, max_length=MAX_NAME_LENGTH, strip=True)
    role = StringEnum(Role)
    tz = TimeZone()
