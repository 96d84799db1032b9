"""`flask supporters`: the operator decides who is a peer supporter."""

import click
from flask.cli import AppGroup
from sqlalchemy import select

from tailboard.accounts.commands import require_user
from tailboard.accounts.models import User
from tailboard.database import db
from tailboard.support import supporters
from tailboard.support.access import is_available, is_supporter

supporter_commands = AppGroup("supporters", help="Manage the pool of peer supporters.")


@supporter_commands.command("list")
def list_supporters() -> None:
    """Print each supporter's address and availability."""
    rows = db.session.execute(select(User.email, is_available()).where(is_supporter()).order_by(User.email))
    for email, is_accepting in rows:
        click.echo(f"{email}\t{'available' if is_accepting else 'paused'}")


@supporter_commands.command("add")
@click.argument("email")
def add_supporter(email: str) -> None:
    """Make the account EMAIL a supporter."""
    user = require_user(email)
    supporters.add_supporter(user)
    click.echo(f"Added supporter {user.email}")


@supporter_commands.command("remove")
@click.argument("email")
def remove_supporter(email: str) -> None:
    """Remove the account EMAIL from the pool and close its threads."""
    user = require_user(email)
    supporters.remove_supporter(user)
    click.echo(f"Removed supporter {user.email}")
