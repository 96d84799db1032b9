from celery import shared_task
from sqlalchemy import delete, select

from tailboard.accounts.models import User
from tailboard.database import db


@shared_task
def purge_deleted_accounts() -> None:
    """Delete each closed account's row. ON DELETE rules erase or detach its rows in every other table."""
    for user_id in db.session.scalars(select(User.id).where(User.deleted_at.is_not(None))).all():
        db.session.execute(delete(User).where(User.id == user_id))
        db.session.commit()
