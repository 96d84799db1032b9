"""The allowlist of call fields that another person may see. Any other field, at any level, is refused."""

from marshmallow import fields

from tailboard.fields import StringEnum
from tailboard.logbook.schemas.calls import (
    MAX_SKILL_ENTRIES,
    MAX_VITAL_SETS,
    CallInputSchema,
    VitalSetInputSchema,
)
from tailboard.logbook.schemas.fields import BoundedList
from tailboard.logbook.skills import SkillCode
from tailboard.schemas import ResponseSchema

# Fields are picked by name instead of inherited, so that a new logbook field is never shared by default.
_CALL_FIELDS = CallInputSchema().fields
_VITAL_SET_FIELDS = VitalSetInputSchema().fields


class SharedVitalSetSchema(ResponseSchema):
    offset_min = _VITAL_SET_FIELDS["offset_min"]
    hr = _VITAL_SET_FIELDS["hr"]
    sbp = _VITAL_SET_FIELDS["sbp"]
    dbp = _VITAL_SET_FIELDS["dbp"]
    rr = _VITAL_SET_FIELDS["rr"]
    spo2 = _VITAL_SET_FIELDS["spo2"]
    gcs = _VITAL_SET_FIELDS["gcs"]
    glucose = _VITAL_SET_FIELDS["glucose"]


class SharePayloadSchema(ResponseSchema):
    dispatch_type = _CALL_FIELDS["dispatch_type"]
    setting = _CALL_FIELDS["setting"]
    age_band = _CALL_FIELDS["age_band"]
    sex = _CALL_FIELDS["sex"]
    vital_sets = BoundedList(fields.Nested(SharedVitalSetSchema), max_length=MAX_VITAL_SETS)
    interventions = BoundedList(StringEnum(SkillCode), max_length=MAX_SKILL_ENTRIES)
    disposition = _CALL_FIELDS["disposition"]
    acuity = _CALL_FIELDS["acuity"]
