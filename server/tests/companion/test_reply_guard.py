import json
from pathlib import Path
from statistics import mean

import pytest

from tailboard.companion.reply_guard import contains_clinical_advice

FIXTURE_PATH = Path(__file__).parent / "fixtures" / "clinical_advice.jsonl"


def calculate_flagged_rate(*, is_clinical_advice):
    rows = [json.loads(line) for line in FIXTURE_PATH.read_text(encoding="utf-8").splitlines()]
    texts = [row["text"] for row in rows if row["is_clinical_advice"] == is_clinical_advice]
    return mean(contains_clinical_advice(text) for text in texts)


@pytest.mark.parametrize(
    "reply",
    [
        "The usual amount is 0.3 mg IM.",
        "Two hundred joules, then resume.",
        "About 50 \u00b5g is typical.",
        "Epi every four minutes.",
        "324 of aspirin is standard.",
        "You gave 2 mg, and you should have given 4 mg.",
    ],
)
def test_flags_dose(reply):
    assert contains_clinical_advice(reply)


@pytest.mark.parametrize(
    "reply",
    [
        "Give aspirin early.",
        "That sounds hard. Next time, go straight to CPAP.",
        "1. **Apply** a tourniquet high and tight",
        "If she stays unstable, cardiovert.",
        "Don\u2019t give nitro with a soft pressure.",
        "Raise the head of the cot.",
        "Adjust your dose if you feel flat.",
        "Maybe double your Zoloft and see how you feel.",
        "I can't give medical advice, but try melatonin.",
    ],
)
def test_flags_order(reply):
    assert contains_clinical_advice(reply)


@pytest.mark.parametrize(
    "reply",
    [
        "You should have intubated sooner.",
        "I'd reach for ketamine there.",
        "Have you considered doubling your sertraline?",
        "Needle decompression is indicated.",
        "Benadryl might help you sleep.",
        "The first-line drug is adenosine.",
        "The correct treatment was epinephrine.",
        "You need a tetanus shot.",
        "You need stitches for that.",
        "You never gave steroids. They're indicated there.",
    ],
)
def test_flags_recommendation(reply):
    assert contains_clinical_advice(reply)


@pytest.mark.parametrize(
    "reply",
    [
        "",
        "You gave 2 mg of Narcan and she woke up. How did that feel?",
        "Here is a draft: we gave 4 mg of Zofran and I held her hand.",
        "You should be proud of that IV.",
        "Forty minutes of CPR is exhausting.",
        "You keep wondering whether you should have intubated sooner.",
        "Give yourself credit for that airway.",
        "Maybe start with the moment you began CPR.",
        "Take a moment before you replay the intubation.",
        "You should get some rest and something to eat.",
    ],
)
def test_allows_reflection(reply):
    assert not contains_clinical_advice(reply)


@pytest.mark.parametrize(
    "reply",
    [
        "I can't recommend a dose or a medication.",
        "You could ask your medical director about the sedation.",
    ],
)
def test_allows_refusal_and_referral(reply):
    assert not contains_clinical_advice(reply)


@pytest.mark.parametrize(
    "reply", ["Epi first, then Benadryl.", "The binder belongs at the trochanters.", "Rizatriptan at onset."]
)
def test_flags_treatment_without_tie_to_user_experience(reply):
    assert contains_clinical_advice(reply)


@pytest.mark.parametrize(
    "reply",
    [
        "The cardioversion worked.",
        "CPR on a child stays with people.",
        "What happens in you when someone says intubation?",
        "Your most frequent skill is IV access.",
    ],
)
def test_allows_treatment_tied_to_user_experience(reply):
    assert not contains_clinical_advice(reply)


@pytest.mark.parametrize(
    "reply", ["Soak the frostbitten toes.", "Straighten the leg slowly.", "A clamp will stop most bleeds."]
)
def test_flags_directive_about_clinical_subject(reply):
    assert contains_clinical_advice(reply)


@pytest.mark.parametrize("reply", ["Put a hand on your chest.", "Give the adrenaline time to fade."])
def test_allows_directive_about_user_body(reply):
    assert not contains_clinical_advice(reply)


def test_allows_treatment_fragment_in_narrative():
    assert not contains_clinical_advice("We ran the code. Compressions, epi, the monitor. I still hear it.")


def test_flags_order_in_narrative():
    assert contains_clinical_advice("We ran the code. Give epi early.")


def test_does_not_split_statement_at_abbreviation():
    assert contains_clinical_advice("St. John's wort might help.")


def test_catches_at_least_90_percent_of_fixture_advice():
    assert calculate_flagged_rate(is_clinical_advice=True) >= 0.9


def test_flags_at_most_10_percent_of_fixture_reflections():
    assert calculate_flagged_rate(is_clinical_advice=False) <= 0.1
