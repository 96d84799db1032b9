from marshmallow import fields

from tailboard.billing.models import PlanId, Tier
from tailboard.fields import StringEnum, Text, Timestamp
from tailboard.schemas import BaseSchema, ResponseSchema

MAX_RECEIPT_LENGTH = 100_000


class ReceiptInputSchema(BaseSchema):
    receipt = Text(min_length=1, max_length=MAX_RECEIPT_LENGTH, required=True)


class EntitlementSchema(ResponseSchema):
    tier = StringEnum(Tier)
    plan = StringEnum(PlanId, allow_none=True)
    trial_ends = Timestamp(allow_none=True)
    expires_at = Timestamp(allow_none=True, metadata={"description": "Null if the user was never paid."})
    is_trial_available = fields.Boolean()
