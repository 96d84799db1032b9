"""Journal entries and skills lab sessions."""

import tomllib
from datetime import datetime, timedelta
from pathlib import Path
from random import Random
from uuid import uuid4

from tailboard.logbook.schemas.base import Record
from tailboard.logbook.skills import SkillCode

JOURNAL_PATH = Path(__file__).parent / "journal_entries.toml"
LAB_SKILLS_BY_DAYS_AGO = {
    19: (SkillCode.ENDOTRACHEAL_INTUBATION, SkillCode.CRICOTHYROTOMY, SkillCode.SUPRAGLOTTIC_AIRWAY),
    73: (SkillCode.NEEDLE_DECOMPRESSION, SkillCode.IO_ACCESS),
    148: (SkillCode.TRANSCUTANEOUS_PACING, SkillCode.ENDOTRACHEAL_INTUBATION),
}


def generate_journal_entries(random: Random, now: datetime) -> list[Record]:
    return [
        {
            "id": uuid4(),
            "prompt_id": entry.get("prompt_id"),
            "body": entry["body"],
            "created_at": (now - timedelta(days=entry["days_ago"])).replace(
                hour=20, minute=random.randrange(60)
            ),
        }
        for entry in tomllib.loads(JOURNAL_PATH.read_text(encoding="utf-8"))["entries"]
    ]


def generate_skill_entries(now: datetime) -> list[Record]:
    return [
        {
            "id": uuid4(),
            "skill_code": skill_code,
            "success": True,
            "attempt_count": 1,
            "is_simulated": True,
            "performed_at": (now - timedelta(days=days_ago)).replace(hour=14, minute=0),
        }
        for days_ago, skill_codes in LAB_SKILLS_BY_DAYS_AGO.items()
        for skill_code in skill_codes
    ]
