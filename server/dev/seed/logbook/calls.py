"""Calls drawn from the scenarios/ directory, so that type, acuity, vitals, skills and notes agree."""

import tomllib
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from random import Random
from uuid import uuid4

from tailboard.logbook.enums import DispatchType, Disposition, SafetyFlag, Setting, Sex
from tailboard.logbook.schemas.base import Record
from tailboard.logbook.skills import SkillCode

SCENARIO_DIRECTORY = Path(__file__).parent / "scenarios"
CALL_DURATION = timedelta(minutes=50)
NOTE_PROBABILITY = 0.7
VITAL_NAMES = ("hr", "sbp", "dbp", "rr", "spo2", "gcs", "glucose")
MAX_VITAL_DEVIATIONS = (6, 8, 5, 1, 1, 0, 6)
SKILLS_WITH_ATTEMPTS = frozenset(
    {
        SkillCode.ENDOTRACHEAL_INTUBATION,
        SkillCode.IO_ACCESS,
        SkillCode.IV_ACCESS,
        SkillCode.IV_BOLUS_MEDICATION,
        SkillCode.SUPRAGLOTTIC_AIRWAY,
        SkillCode.SYNCHRONIZED_CARDIOVERSION,
    }
)
SKILLS_REQUIRING_IV = frozenset(
    {SkillCode.FLUID_BOLUS, SkillCode.IV_BOLUS_MEDICATION, SkillCode.IV_INFUSION_MEDICATION}
)


@dataclass(frozen=True, eq=False)
class Scenario:
    """`call` holds fixed fields, `weight` is a relative frequency, and `vitals` rows follow VITAL_NAMES."""

    call: Record
    weight: int
    settings: Sequence[str]
    notes: Sequence[str]
    safety_flags: Sequence[str] = ()
    age_bands: Sequence[int] = ()
    vitals: Sequence[Sequence[int]] = ()
    skill_codes: Sequence[str] = ()
    reflection: str = ""


def generate_calls(random: Random, shifts: Sequence[Record], now: datetime) -> list[Record]:
    scenarios = _load_scenarios()
    weights = [scenario.weight for scenario in scenarios]
    calls = []
    latest_calls: dict[Scenario, Record] = {}
    for shift in shifts:
        for occurred_at in _generate_call_times(random, shift["starts_at"], min(shift["ends_at"], now)):
            [scenario] = random.choices(scenarios, weights)
            latest_calls[scenario] = _build_call(random, scenario, occurred_at) | {"shift_id": shift["id"]}
            calls.append(latest_calls[scenario])
    # Notes may repeat, but a repeated reflection would be unrealistic.
    for scenario, call in latest_calls.items():
        call["reflection"] = scenario.reflection
    return calls


def _load_scenarios() -> list[Scenario]:
    return [
        Scenario(**values)
        for path in sorted(SCENARIO_DIRECTORY.glob("*.toml"))
        for values in tomllib.loads(path.read_text(encoding="utf-8"))["scenarios"]
    ]


def _generate_call_times(random: Random, start: datetime, end: datetime) -> Iterator[datetime]:
    occurred_at = start + timedelta(minutes=random.randint(20, 110))
    while occurred_at + CALL_DURATION <= end:
        yield occurred_at
        max_gap_minutes = 240 if 7 <= occurred_at.hour < 21 else 480
        occurred_at += timedelta(minutes=random.randint(80, max_gap_minutes))


def _build_call(random: Random, scenario: Scenario, occurred_at: datetime) -> Record:
    return scenario.call | {
        "id": uuid4(),
        "dispatch_type": DispatchType(scenario.call["dispatch_type"]),
        "disposition": Disposition(scenario.call["disposition"]),
        "setting": Setting(random.choice(scenario.settings)),
        "safety_flags": [SafetyFlag(flag) for flag in scenario.safety_flags],
        "age_band": random.choice(scenario.age_bands) if scenario.age_bands else None,
        "sex": random.choice([Sex.FEMALE, Sex.MALE]) if scenario.age_bands else None,
        "notes": random.choice(scenario.notes) if random.random() < NOTE_PROBABILITY else "",
        "occurred_at": occurred_at,
        "vital_sets": [_build_vital_set(random, scenario, index) for index in range(len(scenario.vitals))],
        "skill_entries": [
            _build_skill_entry(random, scenario, SkillCode(code)) | {"performed_at": occurred_at}
            for code in scenario.skill_codes
        ],
    }


def _build_vital_set(random: Random, scenario: Scenario, index: int) -> Record:
    vital_set: Record = {"id": uuid4(), "offset_min": index * random.choice([10, 15, 20])}
    if index == 0 and SkillCode.BLOOD_GLUCOSE_MEASUREMENT in scenario.skill_codes:
        vital_set["glucose"] = random.randint(88, 164)
    for name, value, deviation in zip(
        VITAL_NAMES, scenario.vitals[index], MAX_VITAL_DEVIATIONS, strict=False
    ):
        vital_set[name] = value + random.randint(-deviation, deviation)
    return vital_set


def _build_skill_entry(random: Random, scenario: Scenario, skill_code: SkillCode) -> Record:
    entry: Record = {"id": uuid4(), "skill_code": skill_code}
    if skill_code == SkillCode.IV_ACCESS:
        attempt_count = random.choice([1, 1, 1, 2])
        is_required = not SKILLS_REQUIRING_IV.isdisjoint(scenario.skill_codes)
        return entry | {"attempt_count": attempt_count, "success": is_required or attempt_count == 1}
    if skill_code in SKILLS_WITH_ATTEMPTS:
        return entry | {"attempt_count": 1, "success": True}
    return entry
