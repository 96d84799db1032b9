"""One exchange with the companion."""

from dataclasses import dataclass, replace
from datetime import timedelta
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tailboard.billing.entitlements import require_pro_tier
from tailboard.clock import get_current_time
from tailboard.companion.history import list_messages
from tailboard.companion.language_model import CompanionPrompt, Turn
from tailboard.companion.models import AiIntent, AiMessage, AiRole
from tailboard.companion.reply_guard import contains_clinical_advice
from tailboard.database import db, execute_core, match_ids
from tailboard.errors import NotFoundError
from tailboard.logbook.enums import RecordType
from tailboard.services import get_services
from tailboard.sync.changes import RecordKey
from tailboard.sync.versions import lock_versions

CONTEXT_MESSAGE_COUNT = 20

REPLACEMENT_REPLY = (
    "I can't help with dosing or treatment. Your protocols and your medical director are the place for that. "
    "If you want to talk about how it felt, I'm here."
)

_MESSAGES_BY_ID = select(AiMessage).where(match_ids(AiMessage.id))
# Of two concurrent attempts with one id, the first to finish is kept.
_INSERT_MESSAGE = insert(AiMessage).on_conflict_do_nothing()


@dataclass(frozen=True)
class AiExchange:
    message: AiMessage
    reply: AiMessage


def send_message(
    user_id: UUID, message_id: UUID, call_id: UUID | None, prompt: CompanionPrompt
) -> AiExchange:
    """Store the message with its reply. A failure stores nothing, and a retry returns the same pair."""
    reply_id = uuid5(message_id, "reply")
    messages = _load_messages(message_id, reply_id)
    if reply_id not in messages:
        require_pro_tier()
        reply = _generate_reply(replace(prompt, history=_load_history(call_id)))
        if call_id is not None:
            _check_call_not_deleted(user_id, call_id)
        message = Turn(AiRole.USER, prompt.intent, prompt.text)
        _insert_turns(user_id, call_id, {message_id: message, reply_id: reply})
        messages = _load_messages(message_id, reply_id)
        db.session.commit()
    return AiExchange(message=messages[message_id], reply=messages[reply_id])


def _load_messages(*message_ids: UUID) -> dict[UUID, AiMessage]:
    return {message.id: message for message in db.session.scalars(_MESSAGES_BY_ID, {"ids": message_ids})}


def _load_history(call_id: UUID | None) -> list[Turn]:
    messages = list_messages(call_id, CONTEXT_MESSAGE_COUNT).items
    return [Turn(message.role, message.intent, message.text) for message in reversed(messages)]


def _generate_reply(prompt: CompanionPrompt) -> Turn:
    # Ending the transaction returns its connection to the pool during the model request.
    db.session.commit()
    text = get_services().companion_model.generate_reply(prompt)
    if contains_clinical_advice(text):
        return Turn(AiRole.ASSISTANT, AiIntent.CHAT, REPLACEMENT_REPLY)
    return Turn(AiRole.ASSISTANT, prompt.intent, text)


def _check_call_not_deleted(user_id: UUID, call_id: UUID) -> None:
    """A call that has not synced yet passes. The lock delays a deletion until the turns are committed."""
    key = RecordKey(RecordType.CALLS, call_id)
    version = lock_versions(user_id, [key]).get(key)
    if version is not None and version.is_deleted:
        raise NotFoundError("That call was deleted.", code="call_deleted")


def _insert_turns(user_id: UUID, call_id: UUID | None, turns_by_id: dict[UUID, Turn]) -> None:
    now = get_current_time()
    rows = [
        {"user_id": user_id, "id": turn_id, "call_id": call_id, **turn._asdict()}
        # `created_at` orders a conversation, so each turn gets its own millisecond.
        | {"created_at": now + timedelta(milliseconds=index)}
        for index, (turn_id, turn) in enumerate(turns_by_id.items())
    ]
    execute_core(_INSERT_MESSAGE, rows)
