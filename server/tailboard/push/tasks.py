from collections.abc import Sequence
from uuid import UUID

from celery import shared_task

from tailboard.push.sender import PushPayload, PushType
from tailboard.services import get_services

# A requester's lock screen must not show that they asked for support.
PUSH_BODIES = {
    PushType.COMMUNITY_MESSAGE: "You have a new message.",
    PushType.SUPPORT_MESSAGE: "You have a new message.",
    PushType.SUPPORT_ACCEPTED: "You have an update.",
    PushType.SUPPORT_REQUEST: "There is a new request in your inbox.",
    PushType.SUPPORT_REMINDER: "A request in your inbox is still waiting.",
}


@shared_task
def send_pushes(type_name: str, channel_id: str, user_ids: Sequence[str]) -> None:
    push_type = PushType(type_name)
    payload = PushPayload(push_type, UUID(channel_id), PUSH_BODIES[push_type])
    for user_id in user_ids:
        get_services().push_sender.send(UUID(user_id), payload)
