"""Accepts the unsigned JSON receipts that the app's sandbox billing service issues."""

from marshmallow import ValidationError

from tailboard.billing.models import PlanId
from tailboard.billing.receipts import VerifiedReceipt
from tailboard.fields import MAX_NAME_LENGTH, StringEnum, Text, Timestamp
from tailboard.schemas import BaseSchema


class SandboxReceiptSchema(BaseSchema):
    subscription_id = Text(min_length=1, max_length=MAX_NAME_LENGTH, required=True)
    plan = StringEnum(PlanId, required=True)
    trial_ends = Timestamp(load_default=None)
    expires_at = Timestamp(required=True)


class SandboxReceiptVerifier:
    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        try:
            return VerifiedReceipt(**SandboxReceiptSchema().loads(receipt))
        except (ValueError, ValidationError):
            return None
