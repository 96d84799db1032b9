"""Shared by the operator's commands that name an account."""

import click

from tailboard.accounts.models import User
from tailboard.accounts.users import find_user_by_email


def require_user(email: str) -> User:
    user = find_user_by_email(email)
    if user is None:
        raise click.ClickException(f"No account has email={email!r}")
    return user
