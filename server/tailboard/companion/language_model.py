from collections.abc import Sequence
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any, NamedTuple, NoReturn, Protocol

from tailboard.companion.models import AiIntent, AiRole
from tailboard.errors import ApiError, ServiceUnavailableError


class Turn(NamedTuple):
    role: AiRole
    intent: AiIntent
    text: str


@dataclass(frozen=True, kw_only=True)
class CompanionPrompt:
    """Everything that a model receives. It holds no id and no timestamp."""

    intent: AiIntent
    text: str
    # Oldest first.
    history: Sequence[Turn] = ()
    # As loaded by `SharePayloadSchema` and `AggregatesSchema`.
    call: dict[str, Any] | None = None
    aggregates: dict[str, Any] | None = None


class CompanionFailedError(ApiError):
    status = HTTPStatus.BAD_GATEWAY
    code = "companion_failed"
    message = "The companion couldn't answer."


class CompanionTimeoutError(ApiError):
    status = HTTPStatus.GATEWAY_TIMEOUT
    code = "companion_timeout"
    message = "The companion took too long to answer."


class CompanionModel(Protocol):
    def generate_reply(self, prompt: CompanionPrompt) -> str:
        """Return storable, non-empty text, or raise an `ApiError`."""


class DisabledCompanionModel:
    """Used while `COMPANION_URL` is unset."""

    def generate_reply(self, prompt: CompanionPrompt) -> NoReturn:
        raise ServiceUnavailableError(
            "The companion isn't available right now.", code="companion_unavailable"
        )
