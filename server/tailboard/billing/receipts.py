from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from tailboard.billing.models import PlanId


@dataclass(frozen=True, kw_only=True)
class VerifiedReceipt:
    # The store's id of the subscription, which stays the same across renewals.
    subscription_id: str
    plan: PlanId
    trial_ends: datetime | None
    expires_at: datetime


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        """Return the subscription's current state, or None when the store did not issue `receipt`."""


class DisabledReceiptVerifier:
    """Used while no store is connected."""

    def verify_receipt(self, receipt: str) -> None:
        """Accept no receipt."""
