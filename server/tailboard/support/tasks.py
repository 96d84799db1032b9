from celery import shared_task
from sqlalchemy import select

from tailboard.database import db
from tailboard.push.sender import PushType
from tailboard.push.service import enqueue_push
from tailboard.realtime.devices import partition_devices
from tailboard.support.access import is_overdue
from tailboard.support.models import SupportRequest, SupportRequestState
from tailboard.support.notifications import emit_request_event, list_viewer_devices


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
        _, supporter_devices = partition_devices(list_viewer_devices(request), request.requester_id)
        emit_request_event("reminder", request, supporter_devices)
        enqueue_push(PushType.SUPPORT_REMINDER, request.id, supporter_devices)
        # Committed last: if the worker dies first, the next run repeats the reminder instead of losing it.
        request.is_reminder_sent = True
        db.session.commit()
