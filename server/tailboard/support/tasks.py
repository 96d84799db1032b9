from celery import shared_task
from sqlalchemy import select

from tailboard.database import db
from tailboard.push.sender import PushType
from tailboard.push.service import queue_push
from tailboard.support.access import is_overdue
from tailboard.support.models import SupportRequest, SupportRequestState
from tailboard.support.notifications import emit_request_event, get_offered_supporter_ids


@shared_task
def send_support_reminders() -> None:
    """Reminds the supporters of each overdue request once, however often or concurrently it runs."""
    query = (
        select(SupportRequest)
        .where(SupportRequest.state == SupportRequestState.OPEN, is_overdue())
        .where(~SupportRequest.is_reminder_sent)
        .with_for_update(key_share=True, skip_locked=True)
        .limit(1)
    )
    while request := db.session.scalar(query):
        supporter_ids = get_offered_supporter_ids(request)
        emit_request_event("reminder", request, supporter_ids)
        queue_push(PushType.SUPPORT_REMINDER, request.id, supporter_ids)
        # Committed last: if the worker dies first, the next run repeats the reminder instead of losing it.
        request.is_reminder_sent = True
        db.session.commit()
