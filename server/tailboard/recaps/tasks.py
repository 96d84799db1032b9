import logging
from collections.abc import Iterator
from uuid import UUID
from zoneinfo import ZoneInfo

from celery import shared_task
from flask import current_app
from sqlalchemy import or_, select

from tailboard.accounts.models import User
from tailboard.clock import get_current_time
from tailboard.database import db
from tailboard.recaps.generation import create_due_recaps
from tailboard.recaps.models import RecapCursor
from tailboard.recaps.weeks import get_latest_due_week
from tailboard.row_security import bind_user

logger = logging.getLogger(__name__)


@shared_task
def generate_weekly_recaps() -> None:
    """Generates each due recap once, however late, often or concurrently it runs."""
    for user_id in _find_due_user_ids():
        with current_app.app_context():
            bind_user(user_id)
            try:
                create_due_recaps(db.session.get_one(User, user_id))
            # The user stays due for the next run, and must not block the users after them.
            except Exception:
                logger.exception("Recap generation failed for one user")


def _find_due_user_ids() -> Iterator[UUID]:
    now = get_current_time()
    for tz in db.session.scalars(select(User.tz).distinct()).all():
        due_week = get_latest_due_week(now, ZoneInfo(tz))
        is_due = or_(RecapCursor.week_start.is_(None), RecapCursor.week_start < due_week)
        yield from db.session.scalars(
            select(User.id).outerjoin(RecapCursor).where(User.tz == tz, User.deleted_at.is_(None), is_due)
        ).all()
