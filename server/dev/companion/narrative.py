"""Builds a draft from the call's fields and the user's own sentences."""

import re
from collections.abc import Sequence
from typing import Any

from tailboard.companion.language_model import Turn
from tailboard.companion.models import AiIntent, AiRole
from tailboard.companion.reply_guard import contains_clinical_advice
from tailboard.logbook.enums import DispatchType, Disposition, Setting, Sex

SETTING_PHRASES = {
    Setting.HOME: " at a home",
    Setting.STREET: " on the street",
    Setting.CARE_FACILITY: " at a care facility",
    Setting.MEDICAL_FACILITY: " at a medical facility",
    Setting.WORKPLACE: " at a workplace",
    Setting.SCHOOL: " at a school",
    Setting.PUBLIC_PLACE: " in a public place",
    Setting.OUTDOORS: " outdoors",
}

OUTCOME_SENTENCES = {
    Disposition.TRANSPORTED: "We transported.",
    Disposition.REFUSED: "It ended in a refusal.",
    Disposition.TREATED_AND_RELEASED: "We treated and released on scene.",
    Disposition.DECEASED: "The patient did not survive.",
    Disposition.TRANSFERRED_CARE: "We handed care to another crew.",
    Disposition.CANCELLED: "We were cancelled.",
    Disposition.NO_PATIENT: "There turned out to be no patient.",
}

YOUNG_PATIENT_PHRASES = {0: "a child", 10: "a young person"}
ADULT_PHRASES = {Sex.FEMALE: "a woman in her", Sex.MALE: "a man in his"}


def build_narrative(call: dict[str, Any], history: Sequence[Turn]) -> str:
    facts = [_describe_dispatch(call), _describe_patient(call), OUTCOME_SENTENCES[call["disposition"]]]
    statements = [_format_sentence(turn.text) for turn in history if _is_own_statement(turn)]
    paragraphs = [" ".join(filter(None, facts)), " ".join(statements) or "What stays with me is…"]
    return "\n\n".join(paragraphs)


def _describe_dispatch(call: dict[str, Any]) -> str:
    dispatch_type = call["dispatch_type"]
    noun = "call" if dispatch_type is DispatchType.OTHER else f"{dispatch_type.replace('_', ' ')} call"
    article = "an" if noun[0] in "aeiou" else "a"
    return f"We were sent to {article} {noun}{SETTING_PHRASES.get(call['setting'], '')}."


def _describe_patient(call: dict[str, Any]) -> str | None:
    age_band = call["age_band"]
    if age_band is None:
        return None
    adult_phrase = f"{ADULT_PHRASES.get(call['sex'], 'someone in their')} {age_band}s"
    return f"The patient was {YOUNG_PATIENT_PHRASES.get(age_band, adult_phrase)}."


def _is_own_statement(turn: Turn) -> bool:
    is_typed = turn.role is AiRole.USER and turn.intent is AiIntent.CHAT
    return is_typed and not turn.text.endswith("?") and not contains_clinical_advice(turn.text)


def _format_sentence(text: str) -> str:
    sentence = re.sub(r"\s*#(?:slow|fail|advice)", "", text).strip()
    return sentence[:1].upper() + sentence[1:] + ("" if sentence.endswith((".", "!", "…")) else ".")
