from datetime import timedelta

from flask import current_app

from tailboard.accounts.models import User
from tailboard.billing.models import PlanId, Subscription
from tailboard.database import db
from tailboard.row_security import bind_user


def seed_subscription(user: User) -> None:
    """An annual plan that began with a trial when the account was created."""
    trial_ends = user.created_at + timedelta(days=7)
    subscription = Subscription(
        user_id=user.id,
        id=f"seed:{user.id}",
        plan=PlanId.ANNUAL,
        trial_ends=trial_ends,
        expires_at=trial_ends + timedelta(days=365),
    )
    with current_app.app_context():
        bind_user(user.id)
        db.session.add(subscription)
        db.session.commit()
