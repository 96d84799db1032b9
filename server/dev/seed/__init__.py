"""Sample data, with a module per domain."""

from sqlalchemy import select

from dev.seed.accounts import seed_accounts
from dev.seed.communities import seed_communities
from dev.seed.logbook import seed_logbook
from dev.seed.support import seed_support_requests
from dev.services import create_dev_services
from tailboard import create_app
from tailboard.accounts.models import User
from tailboard.config import Config
from tailboard.database import db


def seed_database(config: Config) -> None:
    """Do nothing when the database has a user, so that a developer's changes survive a restart."""
    with create_app(config, create_dev_services()).app_context():
        if db.session.scalar(select(User.id).limit(1)) is None:
            _seed_domains()
        db.session.close()
        db.engine.dispose()


def _seed_domains() -> None:
    users_by_email = seed_accounts()
    seed_logbook(users_by_email["medic@example.com"])
    seed_logbook(users_by_email["pro@example.com"])
    user_ids_by_name = {user.display_name: user.id for user in users_by_email.values()}
    seed_communities(user_ids_by_name)
    seed_support_requests(user_ids_by_name)
