"""Sample data, with a module per domain."""

from flask import Flask
from sqlalchemy import select

from dev.seed.accounts import seed_accounts
from dev.seed.communities import seed_communities
from dev.seed.logbook import seed_logbook
from dev.seed.paid_tier import seed_subscription
from dev.seed.support import seed_support_requests
from tailboard.accounts.models import User
from tailboard.database import db
from tailboard.recaps.tasks import generate_weekly_recaps


def seed_database(app: Flask) -> None:
    """Do nothing when the database has a user, so that a developer's changes survive a restart."""
    with app.app_context():
        if db.session.scalar(select(User.id).limit(1)) is None:
            _seed_domains()
        # The dev server's parent process makes no further query, so it keeps no connection.
        db.session.close()
        db.engine.dispose()


def _seed_domains() -> None:
    users_by_email = seed_accounts()
    seed_logbook(users_by_email["medic@example.com"])
    seed_logbook(users_by_email["pro@example.com"])
    seed_subscription(users_by_email["pro@example.com"])
    generate_weekly_recaps.run()
    user_ids_by_name = {user.display_name: user.id for user in users_by_email.values()}
    seed_communities(user_ids_by_name)
    seed_support_requests(user_ids_by_name)
