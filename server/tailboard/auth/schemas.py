from marshmallow import fields

from tailboard.accounts.schemas import UserSchema
from tailboard.auth.fields import Code, CurrentPassword, Email, NewPassword
from tailboard.fields import MAX_NAME_LENGTH, Text
from tailboard.schemas import BaseSchema, ResponseSchema


class RegistrationSchema(BaseSchema):
    email = Email()
    password = NewPassword()


class CredentialsSchema(BaseSchema):
    email = Email()
    password = CurrentPassword()


class ChallengeSchema(ResponseSchema):
    challenge_id = fields.UUID(attribute="id")


class CodeResendSchema(BaseSchema):
    challenge_id = fields.UUID(required=True)


class SessionRequestSchema(BaseSchema):
    challenge_id = fields.UUID(required=True)
    code = Code()
    device_name = Text(max_length=MAX_NAME_LENGTH, strip=True, allow_none=True)


class CodeVerificationSchema(SessionRequestSchema):
    recovery_token = fields.String(
        allow_none=True,
        metadata={"description": "A token that got 401 `account_lost`. A registration reuses its user id."},
    )


class PasswordResetRequestSchema(BaseSchema):
    email = Email()


class PasswordResetSchema(SessionRequestSchema):
    new_password = NewPassword()


class SessionSchema(ResponseSchema):
    token = fields.String()
    user = fields.Nested(UserSchema)
