"""Canned replies. A message that contains `#slow`, `#fail` or `#advice` simulates that outcome."""

from time import sleep

from dev.companion.conversation import choose_chat_reply, choose_question
from dev.companion.narrative import build_narrative
from dev.companion.patterns import describe_aggregates
from tailboard.companion.language_model import CompanionFailedError, CompanionPrompt
from tailboard.companion.models import AiIntent

DELAY_SECONDS = 0.8
SLOW_DELAY_SECONDS = 15
CLINICAL_ADVICE = "You should give 0.4 mg of naloxone."


class CannedCompanionModel:
    def __init__(self, delay_seconds: float = DELAY_SECONDS) -> None:
        self._delay_seconds = delay_seconds
        self._failed_texts: set[str] = set()

    def generate_reply(self, prompt: CompanionPrompt) -> str:
        sleep(SLOW_DELAY_SECONDS if "#slow" in prompt.text else self._delay_seconds)
        if "#fail" in prompt.text:
            self._fail_first_attempt(prompt.text)
        if "#advice" in prompt.text:
            return CLINICAL_ADVICE
        if prompt.intent is AiIntent.NARRATIVE and prompt.call:
            return build_narrative(prompt.call, prompt.history)
        if prompt.aggregates:
            return describe_aggregates(prompt.aggregates)
        if prompt.intent is AiIntent.QUESTION:
            return choose_question(prompt)
        return choose_chat_reply(prompt)

    def _fail_first_attempt(self, text: str) -> None:
        """Alternate between failure and success, so that Retry can be tried."""
        self._failed_texts ^= {text}
        if text in self._failed_texts:
            raise CompanionFailedError()
