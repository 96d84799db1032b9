"""Turns a prompt into the messages of a chat-completions request."""

import json

from tailboard.companion.language_model import CompanionPrompt
from tailboard.companion.models import AiIntent, AiRole

BASE_INSTRUCTION = (
    "You are a reflection companion in a private journal for EMS providers. You offer wellness support only. "
    "Never give dosing, treatment or diagnostic advice, and never judge the care that was given: refer such "
    "questions to the user's protocols or medical director. Never ask for a name, a place, a date or an "
    "exact age. If the user may be at risk of self-harm, encourage them to call or text 988 now. "
    "Write calm, plain US English without praise, exclamation marks, emoji or Markdown."
)

INTENT_INSTRUCTIONS = {
    AiIntent.CHAT: "Reply in at most three sentences, with at most one open question.",
    AiIntent.QUESTION: "Ask one open, reflective question that you have not asked yet.",
    AiIntent.PATTERNS: (
        "Point out at most two patterns in the aggregates, with their figures. Ratings run from 1 to 5. "
        "Claim no cause, and say so if there is too little data."
    ),
    AiIntent.NARRATIVE: (
        "Draft a short first-person reflection on the call, using the user's own words wherever possible. "
        "Invent no fact or feeling. Reply with the draft only."
    ),
}


def build_chat_messages(prompt: CompanionPrompt) -> list[dict[str, str]]:
    paragraphs = [BASE_INSTRUCTION, INTENT_INSTRUCTIONS[prompt.intent]]
    if prompt.call:
        paragraphs.append(f"The call (acuity 1 is critical, 5 is minor): {json.dumps(prompt.call)}")
    if prompt.aggregates:
        paragraphs.append(f"The aggregates: {json.dumps(prompt.aggregates)}")
    return [
        {"role": "system", "content": "\n\n".join(paragraphs)},
        *({"role": turn.role, "content": turn.text} for turn in prompt.history),
        {"role": AiRole.USER, "content": prompt.text},
    ]
