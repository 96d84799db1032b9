"""The allowlist of undated figures that the app sends with the `patterns` intent. It admits no free text."""

from enum import StrEnum

from marshmallow import fields, validate

from tailboard.fields import StrictInteger, StringEnum
from tailboard.logbook.schemas.fields import BoundedList
from tailboard.schemas import BaseSchema

MAX_DAY_COUNT = 366
MAX_CALL_COUNT = 100_000
# Covers ratings and hours of sleep.
MEAN_RANGE = validate.Range(0, 24)


class AggregateMeasure(StrEnum):
    MOOD = "mood"
    STRESS = "stress"
    ENERGY = "energy"
    SLEEP = "sleep"


class AggregateCondition(StrEnum):
    NIGHT_SHIFT = "night_shift"
    TWENTY_FOUR_HOUR_SHIFT = "twenty_four_hour_shift"
    SHORT_SLEEP = "short_sleep"
    CRITICAL_CALL = "critical_call"
    HIGH_VOLUME = "high_volume"


class AggregateMeanSchema(BaseSchema):
    measure = StringEnum(AggregateMeasure, required=True)
    mean = fields.Float(required=True, validate=MEAN_RANGE)
    day_count = StrictInteger(minimum=1, maximum=MAX_DAY_COUNT, required=True)


class AggregatePatternSchema(AggregateMeanSchema):
    """The mean on days with `condition`, against the mean on other days."""

    condition = StringEnum(AggregateCondition, required=True)
    other_mean = fields.Float(required=True, validate=MEAN_RANGE)
    other_day_count = StrictInteger(minimum=1, maximum=MAX_DAY_COUNT, required=True)


class AggregatesSchema(BaseSchema):
    day_count = StrictInteger(minimum=1, maximum=MAX_DAY_COUNT, required=True)
    call_count = StrictInteger(minimum=0, maximum=MAX_CALL_COUNT, required=True)
    shift_hours = StrictInteger(minimum=0, maximum=24 * MAX_DAY_COUNT, required=True)
    means = BoundedList(fields.Nested(AggregateMeanSchema), max_length=len(AggregateMeasure))
    patterns = BoundedList(
        fields.Nested(AggregatePatternSchema), max_length=len(AggregateMeasure) * len(AggregateCondition)
    )
