"""The only writes that change the bound user's tier."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from tailboard.billing.entitlements import Entitlement, get_entitlement
from tailboard.billing.models import Subscription
from tailboard.billing.receipts import VerifiedReceipt
from tailboard.clock import get_current_time
from tailboard.database import db
from tailboard.errors import ConflictError, InvalidInputError
from tailboard.services import get_services


def redeem_receipt(user_id: UUID, receipt: str) -> Entitlement:
    """Store a purchase, a renewal or a restored purchase. Repeating it changes nothing."""
    verified_receipt = get_services().receipt_verifier.verify_receipt(receipt)
    if verified_receipt is None:
        raise InvalidInputError("That purchase couldn't be confirmed.", code="invalid_receipt")
    if _is_repeated_trial(verified_receipt):
        raise ConflictError("This account has already had its free trial.", code="trial_used")

    subscription_id = verified_receipt.subscription_id
    values = {
        "plan": verified_receipt.plan,
        "trial_ends": verified_receipt.trial_ends,
        "expires_at": verified_receipt.expires_at,
    }
    db.session.execute(
        insert(Subscription).values(user_id=user_id, id=subscription_id, **values).on_conflict_do_nothing()
    )
    # Row-level security hides another user's subscription from this statement.
    updated_id = db.session.scalar(
        update(Subscription).filter_by(id=subscription_id).values(values).returning(Subscription.id)
    )
    if updated_id is None:
        raise ConflictError("That purchase belongs to another Tailboard account.", code="receipt_in_use")
    db.session.commit()
    return get_entitlement()


def grant_subscription(user_id: UUID, expires_at: datetime) -> None:
    """Replace the user's previous grant, if any."""
    db.session.merge(Subscription(user_id=user_id, id=f"operator:{user_id}", expires_at=expires_at))
    db.session.commit()


def expire_subscriptions() -> None:
    now = get_current_time()
    db.session.execute(update(Subscription).where(Subscription.expires_at > now).values(expires_at=now))
    db.session.commit()


def _is_repeated_trial(receipt: VerifiedReceipt) -> bool:
    # After its trial a subscription is paid for, so it is accepted whatever preceded it.
    if receipt.trial_ends is None or receipt.trial_ends <= get_current_time():
        return False
    other_trials = select(Subscription).where(
        Subscription.trial_ends.is_not(None), Subscription.id != receipt.subscription_id
    )
    return db.session.scalar(other_trials.limit(1)) is not None
