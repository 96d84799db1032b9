"""The test logins."""

from datetime import timedelta
from typing import NamedTuple

from tzlocal import get_localzone_name

from tailboard.accounts.models import Role, User
from tailboard.auth.passwords import hash_password
from tailboard.clock import get_current_time
from tailboard.database import db

SEED_PASSWORD = "tailboard-dev"
ACCOUNT_AGE = timedelta(days=200)


class SeedAccount(NamedTuple):
    email: str
    display_name: str
    role: Role
    description: str
    is_supporter: bool = False


SEED_ACCOUNTS = (
    SeedAccount("empty@example.com", "Casey", Role.STUDENT, "no records"),
    SeedAccount("medic@example.com", "Sam", Role.PARAMEDIC, "six months of records"),
    SeedAccount("pro@example.com", "Alex", Role.PARAMEDIC, "paid tier, six months of records"),
    SeedAccount("member@example.com", "Jordan", Role.EMT, "community member"),
    SeedAccount("admin@example.com", "Morgan", Role.AEMT, "community admin"),
    SeedAccount("supporter@example.com", "Dana", Role.PARAMEDIC, "peer supporter", is_supporter=True),
    SeedAccount("supporter2@example.com", "Luis", Role.AEMT, "peer supporter", is_supporter=True),
    SeedAccount("supporter3@example.com", "Priya", Role.PARAMEDIC, "peer supporter", is_supporter=True),
)


def seed_accounts() -> dict[str, User]:
    """Return the new users by email address."""
    password_hash = hash_password(SEED_PASSWORD)
    users_by_email = {
        account.email: User(
            email=account.email,
            password_hash=password_hash,
            display_name=account.display_name,
            role=account.role,
            tz=get_localzone_name(),
            is_supporter=account.is_supporter,
            created_at=get_current_time() - ACCOUNT_AGE,
        )
        for account in SEED_ACCOUNTS
    }
    db.session.add_all(users_by_email.values())
    db.session.commit()
    return users_by_email


def format_test_logins() -> str:
    heading = f'Test logins (password "{SEED_PASSWORD}"; each sign-in code is printed here):'
    return "\n".join([heading, *(f"  {account.email:<24}{account.description}" for account in SEED_ACCOUNTS)])
