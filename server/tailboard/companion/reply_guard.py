"""Detects dosing or treatment advice in a companion reply.

A reply may name a drug or a procedure while it reflects on what the user did. It becomes advice when it
states a dose, or when it orders, recommends or judges a treatment, for a patient or for the user. Advice
has too many forms to list, so a treatment that is named without any tie to the user's experience also counts.
"""

import re
import unicodedata

from tailboard.companion.advice_phrases import (
    ACTION_VERB,
    DOSE_CHANGE_VERB,
    DOUBT,
    EXPERIENCE,
    FIRST_PERSON_PAST_ACTION,
    ORDER_START,
    PAST_ACTION,
    RECOMMENDATION,
    REFLECTIVE_OBJECT,
    REFUSAL,
    VERDICT,
)
from tailboard.companion.clinical_terms import (
    CLINICAL_SUBJECT,
    DOSE,
    DRUG,
    PATIENT_OR_BODY_PART,
    PROCEDURE,
    TREATMENT_VERB,
)

_MARKDOWN = re.compile(r"[*_`#>•]")
_SPACES = re.compile(r"[^\S\n]+")
# A contrast starts a new statement, so that "I can't give advice, but ..." exempts nothing after it.
_STATEMENT_BREAK = re.compile(r"(?<=[.!?;])(?<!\bst\.)\s|\b(?:but|however|though|that said)\b")

_TREATMENT = rf"(?:{DOSE}|{DRUG}|{PROCEDURE}|{TREATMENT_VERB}(?:e|g?ed|g?ing)?)\b"
_WORD = r"(?:[\w'%/.,-]{1,20} )"

_DOSE_PATTERN = re.compile(rf"\b{DOSE}\b")
_TREATMENT_PATTERN = re.compile(rf"\b{_TREATMENT}")
_EXPERIENCE_PATTERN = re.compile(rf"\b{EXPERIENCE}\b")
_RECOLLECTION_PATTERN = re.compile(rf"\b{PAST_ACTION}\b")
_NARRATIVE_PATTERN = re.compile(rf"\b{FIRST_PERSON_PAST_ACTION}\b")
_SECOND_PERSON_PATTERN = re.compile(r"\byour?\b")
_REFUSAL_OR_DOUBT_PATTERN = re.compile(rf"\b(?:{REFUSAL}|{DOUBT})\b")
_CLINICAL_SUBJECT_PATTERN = re.compile(rf"\b{CLINICAL_SUBJECT}\b")
_DIRECTIVE_PATTERN = re.compile(
    rf"(?:{ORDER_START}{ACTION_VERB}|\b{RECOMMENDATION}) (?!{REFLECTIVE_OBJECT}\b)|\b{VERDICT}\b"
)
_ORDER_PATTERNS = [
    # "Intubate early"
    re.compile(rf"{ORDER_START}{TREATMENT_VERB}e?\b"),
    # "Give aspirin", "next time, go straight to CPAP"
    re.compile(rf"{ORDER_START}{ACTION_VERB} (?!{REFLECTIVE_OBJECT}\b){_WORD}{{0,5}}{_TREATMENT}"),
    # "Raise the head", "keep her warm"
    re.compile(rf"{ORDER_START}{ACTION_VERB} {PATIENT_OR_BODY_PART}\b"),
    # "Adjust your dose", "maybe go up on your Zoloft"
    re.compile(rf"{ORDER_START}(?:maybe |perhaps )?{DOSE_CHANGE_VERB} {_WORD}{{0,4}}(?:{DRUG}|dose)\b"),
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
    return any(_has_advice(paragraph) for paragraph in _normalize_text(text).splitlines())


def _normalize_text(text: str) -> str:
    plain_text = unicodedata.normalize("NFKC", text).lower().replace("\u2019", "'").replace("\u2010", "-")
    return _SPACES.sub(" ", _MARKDOWN.sub("", plain_text))


def _has_advice(paragraph: str) -> bool:
    statements = _STATEMENT_BREAK.split(paragraph)
    if any(_is_explicit_advice(statement) for statement in statements):
        return True
    # A draft in the user's voice may list treatments in fragments: "We ran the code. Compressions, epi."
    is_narrative = _NARRATIVE_PATTERN.search(paragraph) and not _SECOND_PERSON_PATTERN.search(paragraph)
    return not is_narrative and any(_is_implicit_advice(statement) for statement in statements)


def _is_explicit_advice(statement: str) -> bool:
    has_dose = bool(_DOSE_PATTERN.search(statement))
    if has_dose and not _RECOLLECTION_PATTERN.search(statement):
        return True
    if any(pattern.search(statement) for pattern in _ORDER_PATTERNS):
        return True
    if not has_dose and _REFUSAL_OR_DOUBT_PATTERN.search(statement):
        return False
    return any(pattern.search(statement) for pattern in _RECOMMENDATION_PATTERNS)


def _is_implicit_advice(statement: str) -> bool:
    if _EXPERIENCE_PATTERN.search(statement) or _REFUSAL_OR_DOUBT_PATTERN.search(statement):
        return False
    if _TREATMENT_PATTERN.search(statement):
        return True
    # A directive about a clinical subject, such as "straighten the leg", names an unlisted treatment.
    return bool(_CLINICAL_SUBJECT_PATTERN.search(statement) and _DIRECTIVE_PATTERN.search(statement))
