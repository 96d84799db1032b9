"""Derives the bound user's tier from their subscriptions, so that expiry needs no job and deletes nothing."""

from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus

from sqlalchemy import select

from tailboard.billing.models import PlanId, Subscription, Tier
from tailboard.clock import get_current_time
from tailboard.database import db
from tailboard.errors import ApiError


class ProRequiredError(ApiError):
    status = HTTPStatus.PAYMENT_REQUIRED
    code = "pro_required"
    message = "This is part of Tailboard Pro."


@dataclass(frozen=True, kw_only=True)
class Entitlement:
    tier: Tier = Tier.FREE
    plan: PlanId | None = None
    trial_ends: datetime | None = None
    expires_at: datetime | None = None
    is_trial_available: bool = True


def get_entitlement() -> Entitlement:
    subscriptions = db.session.scalars(select(Subscription).order_by(Subscription.expires_at)).all()
    if not subscriptions:
        return Entitlement()
    latest = subscriptions[-1]
    return Entitlement(
        tier=Tier.PRO if latest.expires_at > get_current_time() else Tier.FREE,
        plan=latest.plan,
        trial_ends=latest.trial_ends,
        expires_at=latest.expires_at,
        is_trial_available=not any(subscription.trial_ends for subscription in subscriptions),
    )


def has_pro_tier() -> bool:
    return get_entitlement().tier is Tier.PRO


def require_pro_tier() -> None:
    if not has_pro_tier():
        raise ProRequiredError()
