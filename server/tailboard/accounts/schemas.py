from marshmallow import fields

from tailboard.accounts.models import Role
from tailboard.auth.fields import Code, CurrentPassword, Email, NewPassword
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


class PublicProfileSchema(ResponseSchema):
    """What other users can see of a user."""

    id = fields.UUID()
    display_name = fields.String(allow_none=True)
    role = StringEnum(Role, allow_none=True)


class ProfileUpdateSchema(BaseSchema):
    display_name = Text(min_length=1, max_length=MAX_NAME_LENGTH, strip=True)
    role = StringEnum(Role)
    tz = TimeZone()


class PasswordChangeSchema(BaseSchema):
    password = CurrentPassword()
    new_password = NewPassword()


class EmailChangeRequestSchema(BaseSchema):
    email = Email()
    password = CurrentPassword()


class EmailChangeSchema(BaseSchema):
    challenge_id = fields.UUID(required=True)
    code = Code()


class AccountDeletionSchema(BaseSchema):
    password = CurrentPassword()


class DeviceSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String(allow_none=True)
    is_current = fields.Boolean()
    created_at = Timestamp()
    last_used_at = Timestamp()
