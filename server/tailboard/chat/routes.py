from http import HTTPStatus
from uuid import UUID

from tailboard.api import Blueprint
from tailboard.auth.guard import get_current_user
from tailboard.chat import activity, history, service
from tailboard.chat.history import MessagePage
from tailboard.chat.schemas import (
    MessageChangesQuerySchema,
    MessageHistoryQuerySchema,
    MessagePageSchema,
    ReadMarkerInputSchema,
)

blueprint = Blueprint(
    "chat",
    __name__,
    url_prefix="/channels/<uuid:channel_id>",
    description="Community chat and support threads. Messages are sent over the socket.",
)


@blueprint.get("/messages")
@blueprint.arguments(MessageHistoryQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, MessagePageSchema)
def list_messages(channel_id: UUID, limit: int, before_sequence: int | None = None) -> MessagePage:
    """Return a page of history, newest first."""
    return history.list_messages(get_current_user().id, channel_id, before_sequence, limit)


@blueprint.get("/changes")
@blueprint.arguments(MessageChangesQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, MessagePageSchema)
def list_message_changes(channel_id: UUID, limit: int, after_revision: int) -> MessagePage:
    """Return what was sent or deleted after a revision, oldest change first."""
    return history.list_message_changes(get_current_user().id, channel_id, after_revision, limit)


@blueprint.delete("/messages/<uuid:message_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_message(channel_id: UUID, message_id: UUID) -> None:
    """Delete the user's own message, or any message as the community's admin."""
    service.delete_message(get_current_user().id, channel_id, message_id)


@blueprint.put("/read-marker")
@blueprint.arguments(ReadMarkerInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def mark_channel_read(channel_id: UUID, sequence: int) -> None:
    """Mark the messages up to a sequence as read. No other user is told."""
    activity.mark_channel_read(get_current_user().id, channel_id, sequence)
