"""`flask entitlements`: the operator grants and revokes the paid tier."""

from datetime import timedelta

import click
from flask.cli import AppGroup

from tailboard.accounts.commands import require_user
from tailboard.billing.subscriptions import expire_subscriptions, grant_subscription
from tailboard.clock import format_timestamp, get_current_time
from tailboard.row_security import bind_user

MAX_GRANT_DAYS = 36_500

entitlement_commands = AppGroup("entitlements", help="Grant and revoke the paid tier.")


@entitlement_commands.command("grant")
@click.argument("email")
@click.option("--days", "day_count", type=click.IntRange(1, MAX_GRANT_DAYS), default=365, show_default=True)
def grant_entitlement(email: str, day_count: int) -> None:
    """Give the account EMAIL the paid tier, starting now."""
    user = require_user(email)
    expires_at = get_current_time() + timedelta(days=day_count)
    bind_user(user.id)
    grant_subscription(user.id, expires_at)
    click.echo(f"Granted the paid tier to {user.email} until {format_timestamp(expires_at)}")


@entitlement_commands.command("revoke")
@click.argument("email")
def revoke_entitlement(email: str) -> None:
    """Return the account EMAIL to the free tier. A purchase that the store still confirms can be restored."""
    user = require_user(email)
    bind_user(user.id)
    expire_subscriptions()
    click.echo(f"Revoked the paid tier of {user.email}")
