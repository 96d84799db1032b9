from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class PushType(StrEnum):
    COMMUNITY_MESSAGE = "community_message"
    SUPPORT_MESSAGE = "support_message"
    SUPPORT_REQUEST = "support_request"
    SUPPORT_ACCEPTED = "support_accepted"
    SUPPORT_REMINDER = "support_reminder"


@dataclass(frozen=True)
class PushPayload:
    """Passes through a vendor and appears on a lock screen, so it holds no name and no message text."""

    type: PushType
    channel_id: UUID
    body: str


class PushSender(Protocol):
    def send(self, user_id: UUID, payload: PushPayload) -> None:
        """Deliver `payload` to each `PushToken` of the user's sessions. Runs in a Celery task."""


class DisabledPushSender:
    """Used while no push vendor is connected."""

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        """Send nothing."""
