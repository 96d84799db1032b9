"""The socket events that a client sends."""

from typing import Any
from uuid import UUID

from tailboard.chat.access import ChannelAccess, require_channel_access
from tailboard.chat.schemas import (
    JoinAcknowledgementSchema,
    JoinInputSchema,
    MessageAcknowledgementSchema,
    MessageInputSchema,
)
from tailboard.chat.service import send_message
from tailboard.chat.views import MessageView
from tailboard.realtime.dispatch import ClientEvent


def handle_join(user_id: UUID, payload: dict[str, Any]) -> ChannelAccess:
    """Only authorize. Delivery uses session rooms, so no room outlives a membership."""
    return require_channel_access(user_id, payload["channel_id"])


def handle_message(user_id: UUID, payload: dict[str, Any]) -> MessageView:
    return send_message(user_id, payload["channel_id"], payload["id"], payload["kind"], payload["body"])


CHAT_EVENTS = (
    ClientEvent("join", handle_join, JoinInputSchema(), JoinAcknowledgementSchema(), "120/minute"),
    ClientEvent("message", handle_message, MessageInputSchema(), MessageAcknowledgementSchema(), "60/minute"),
)
