"""Closes an account at once and leaves erasing its data to `purge_deleted_accounts`."""

from contextlib import suppress

from kombu.exceptions import OperationalError
from sqlalchemy import delete

from tailboard.accounts.models import User
from tailboard.accounts.service import confirm_password
from tailboard.accounts.tasks import purge_deleted_accounts
from tailboard.auth.challenges import delete_user_challenges
from tailboard.auth.models import Challenge
from tailboard.auth.sessions import delete_user_sessions
from tailboard.clock import get_current_time
from tailboard.database import db


def delete_account(user: User, password: str) -> None:
    confirm_password(user, password)
    user.deleted_at = get_current_time()
    delete_user_challenges(user.id)
    # A registration challenge holds the address without a user id.
    db.session.execute(delete(Challenge).where(Challenge.email == user.email, Challenge.user_id.is_(None)))
    delete_user_sessions(user.id)
    db.session.commit()
    # The deletion has succeeded. If the broker is down, the next periodic run does the purge.
    with suppress(OperationalError):
        purge_deleted_accounts.delay()
