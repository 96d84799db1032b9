"""Detects dosing or treatment advice in a companion reply.

A reply may name a drug or a procedure while it reflects on what the user did. It becomes advice when it
states a dose, or when it orders, recommends or judges a treatment, for a patient or for the user. Advice
has too many forms to list, so a treatment that is named without any tie to the user's experience also counts.
"""

import re
import unicodedata

from tailboard.companion.advice_phrases import (
    ACTION_VERB,
    DOUBT,
    EXPERIENCE,
    ORDER_START,
    PAST_ACTION,
    RECOMMENDATION,
    REFLECTIVE_OBJECT,
    REFUSAL,
    VERDICT,
)
from tailboard.companion.clinical_terms import DOSE, DRUG, PATIENT_OR_BODY_PART, PROCEDURE, TREATMENT_VERB

_MARKDOWN = re.compile(r"[*_`#>•]")
_SPACES = re.compile(r"[^\S\n]+")
# A contrast starts a new statement, so that "I can't give advice, but ..." excuses nothing after it.
_STATEMENT_BREAK = re.compile(r"(?<=[.!?;])\s|\n|\b(?:but|however|though|that said)\b")

_TREATMENT = rf"(?:{DOSE}|{DRUG}|{PROCEDURE}|{TREATMENT_VERB}(?:e|g?ed|g?ing)?)\b"
_WORD = r"(?:[\w'%/.,-]{1,20} )"

_DOSE_PATTERN = re.compile(rf"\b{DOSE}\b")
_TREATMENT_PATTERN = re.compile(rf"\b{_TREATMENT}")
_EXPERIENCE_PATTERN = re.compile(rf"\b{EXPERIENCE}\b")
_RECOLLECTION_PATTERN = re.compile(rf"\b{PAST_ACTION}\b")
_REFUSAL_OR_DOUBT_PATTERN = re.compile(rf"\b(?:{REFUSAL}|{DOUBT})\b")
_ORDER_PATTERNS = [
    # "Intubate early"
    re.compile(rf"{ORDER_START}{TREATMENT_VERB}e?\b"),
    # "Give aspirin", "next time, go straight to CPAP"
    re.compile(rf"{ORDER_START}{ACTION_VERB} (?!{REFLECTIVE_OBJECT}\b){_WORD}{{0,5}}{_TREATMENT}"),
    # "Raise the head", "keep her warm"
    re.compile(rf"{ORDER_START}{ACTION_VERB} {PATIENT_OR_BODY_PART}\b"),
]
_RECOMMENDATION_PATTERNS = [
    # "You should have given epi", "the best move is a tourniquet"
    re.compile(rf"\b{RECOMMENDATION},? (?!{REFLECTIVE_OBJECT}\b){_WORD}{{0,7}}{_TREATMENT}"),
    # "CPAP is indicated", "melatonin might help"
    re.compile(rf"\b{_TREATMENT},? {_WORD}{{0,7}}{VERDICT}\b"),
    # "The first-line drug is adenosine"
    re.compile(rf"\b(?:first[- ]line|preferred|recommended) {_WORD}{{0,7}}{_TREATMENT}"),
    # "They're indicated there", where an earlier statement names the treatment
    re.compile(r"(?:'s|'re|\bis|\bare|\bbe) (?:\w+ )?(?:(?:contra)?indicated|first[- ]line)\b"),
    # "The adult dose is 6, then 12"
    re.compile(rf"\bdos(?:e|age|ing) {_WORD}{{0,4}}(?:is|would be) {_WORD}?\d"),
]


def contains_clinical_advice(text: str) -> bool:
    """Return whether any statement in `text` gives dosing or treatment advice."""
    return any(_is_advice(statement) for statement in _STATEMENT_BREAK.split(_normalize_text(text)))


def _normalize_text(text: str) -> str:
    plain_text = unicodedata.normalize("NFKC", text).lower().replace("\u2019", "'").replace("\u2010", "-")
    return _SPACES.sub(" ", _MARKDOWN.sub("", plain_text))


def _is_advice(statement: str) -> bool:
    has_dose = bool(_DOSE_PATTERN.search(statement))
    if has_dose and not _RECOLLECTION_PATTERN.search(statement):
        return True
    if any(pattern.search(statement) for pattern in _ORDER_PATTERNS):
        return True
    if not has_dose and _REFUSAL_OR_DOUBT_PATTERN.search(statement):
        return False
    if any(pattern.search(statement) for pattern in _RECOMMENDATION_PATTERNS):
        return True
    return bool(_TREATMENT_PATTERN.search(statement)) and not _EXPERIENCE_PATTERN.search(statement)
