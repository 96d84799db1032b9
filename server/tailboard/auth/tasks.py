from celery import shared_task
from sqlalchemy import delete

from tailboard.auth.models import Challenge, DeviceSession
from tailboard.auth.sessions import is_session_active
from tailboard.clock import get_current_time
from tailboard.database import db


@shared_task
def delete_expired_credentials() -> None:
    db.session.execute(delete(Challenge).where(Challenge.expires_at <= get_current_time()))
    db.session.execute(delete(DeviceSession).where(~is_session_active()))
    db.session.commit()
