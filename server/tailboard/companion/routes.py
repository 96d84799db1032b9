from collections.abc import Sequence
from datetime import datetime
from http import HTTPStatus
from typing import Any
from uuid import UUID

from tailboard.api import Blueprint
from tailboard.auth.guard import get_current_user
from tailboard.companion import history, service
from tailboard.companion.history import AiMessagePage
from tailboard.companion.language_model import CompanionPrompt
from tailboard.companion.models import AiMessage
from tailboard.companion.schemas import (
    AiConversationQuerySchema,
    AiExchangeSchema,
    AiMessageInputSchema,
    AiMessagePageSchema,
    AiMessageQuerySchema,
    AiMessageSchema,
)
from tailboard.companion.service import AiExchange
from tailboard.rate_limits import get_user_key, limiter

blueprint = Blueprint("companion", __name__, description="The AI companion.")


@blueprint.post("/ai/messages")
@limiter.limit("10/minute;200/day", key_func=get_user_key)
@blueprint.arguments(AiMessageInputSchema)
@blueprint.response(HTTPStatus.OK, AiExchangeSchema)
def send_ai_message(body: dict[str, Any]) -> AiExchange:
    """Return the companion's reply. Needs the paid tier. A field outside the allowlist is refused."""
    prompt = CompanionPrompt(
        intent=body["intent"], text=body["text"], call=body["call"], aggregates=body["aggregates"]
    )
    return service.send_message(get_current_user().id, body["id"], body["call_id"], prompt)


@blueprint.get("/ai/messages")
@blueprint.arguments(AiMessageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, AiMessagePageSchema)
def list_ai_messages(
    limit: int, call_id: UUID | None = None, before: datetime | None = None
) -> AiMessagePage:
    """Return a page of one conversation, newest first."""
    return history.list_messages(call_id, limit, before)


@blueprint.delete("/ai/messages")
@blueprint.arguments(AiConversationQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_ai_conversation(call_id: UUID | None = None) -> None:
    """Delete one conversation."""
    history.delete_conversation(call_id)


@blueprint.get("/ai/conversations")
@blueprint.response(HTTPStatus.OK, AiMessageSchema(many=True))
def list_ai_conversations() -> Sequence[AiMessage]:
    """Return the last message of each conversation, newest first."""
    return history.list_last_messages()


@blueprint.delete("/ai/conversations")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_all_ai_conversations() -> None:
    """Delete every conversation."""
    history.delete_all_conversations()
