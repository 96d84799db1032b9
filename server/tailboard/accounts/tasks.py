from celery import shared_task
from sqlalchemy import delete, select

from tailboard.accounts.models import User
from tailboard.communities.succession import replace_admin
from tailboard.database import db
from tailboard.support.transitions import end_deleted_user_requests


@shared_task
def purge_deleted_accounts() -> None:
    """Delete each closed account's row. ON DELETE rules erase or detach its rows in every other table."""
    for user_id in db.session.scalars(select(User.id).where(User.deleted_at.is_not(None))).all():
        end_deleted_user_requests(user_id)
        replace_admin(user_id)
        db.session.execute(delete(User).where(User.id == user_id))
        db.session.commit()
