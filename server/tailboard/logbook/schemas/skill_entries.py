from typing import Any
from uuid import uuid4

from marshmallow import fields, post_load

from tailboard.fields import StrictBoolean, StringEnum, Timestamp
from tailboard.logbook.schemas.base import (
    LogbookSchema,
    Record,
    RecordChangeSchema,
    RecordInputSchema,
    StoredRecordSchema,
)
from tailboard.logbook.schemas.fields import OptionalInteger
from tailboard.logbook.skills import SKILL_CATEGORIES, SkillCategory, SkillCode
from tailboard.schemas import ResponseSchema


class PerformedSkillSchema(LogbookSchema):
    implied_fields = frozenset({"user_id", "call_id", "category"})

    skill_code = StringEnum(SkillCode, required=True)
    category = StringEnum(SkillCategory)
    success = StrictBoolean(load_default=None)
    attempt_count = OptionalInteger(minimum=1, maximum=10)
    performed_at = Timestamp()

    @post_load
    def derive_category(self, entry: Record, **kwargs: Any) -> Record:
        """Overwrite `category` from the catalog, so that an app with an older catalog is not rejected."""
        entry["category"] = SKILL_CATEGORIES[entry["skill_code"]]
        return entry


class CallSkillEntryInputSchema(PerformedSkillSchema):
    id = fields.UUID(load_default=uuid4)


class CallSkillEntrySchema(ResponseSchema, CallSkillEntryInputSchema):
    pass


class SkillEntryInputSchema(PerformedSkillSchema, RecordInputSchema):
    is_simulated = StrictBoolean(load_default=False)


class SkillEntryChangeSchema(RecordChangeSchema, SkillEntryInputSchema):
    pass


class SkillEntrySchema(StoredRecordSchema, SkillEntryInputSchema):
    pass
