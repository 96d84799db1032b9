import re
import tomllib
from collections.abc import Sequence
from pathlib import Path

from tailboard.companion.language_model import CompanionPrompt

SCRIPT = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))


def choose_question(prompt: CompanionPrompt) -> str:
    return _choose_least_used(SCRIPT["call_questions" if prompt.call else "general_questions"], prompt)


def choose_chat_reply(prompt: CompanionPrompt) -> str:
    for topic in SCRIPT["topics"]:
        reply: str = topic["reply"]
        is_available = topic.get("is_repeatable") or _count_uses(reply, prompt) == 0
        if is_available and re.search(rf"\b(?:{topic['pattern']})", prompt.text, re.IGNORECASE):
            return reply
    return f"{_choose_least_used(SCRIPT['acknowledgements'], prompt)} {choose_question(prompt)}"


def _choose_least_used(sentences: Sequence[str], prompt: CompanionPrompt) -> str:
    return min(sentences, key=lambda sentence: _count_uses(sentence, prompt))


def _count_uses(sentence: str, prompt: CompanionPrompt) -> int:
    return sum(sentence in turn.text for turn in prompt.history)
