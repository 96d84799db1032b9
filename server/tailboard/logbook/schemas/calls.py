from datetime import timedelta
from typing import Any
from uuid import uuid4

from marshmallow import ValidationError, fields, validates_schema

from tailboard.clock import get_current_time
from tailboard.fields import StrictBoolean, StrictInteger, StringEnum, Text, Timestamp
from tailboard.logbook.enums import CallStatus, DispatchType, Disposition, SafetyFlag, Setting, Sex
from tailboard.logbook.schemas.base import (
    LogbookSchema,
    Record,
    RecordChangeSchema,
    RecordInputSchema,
    StoredRecordSchema,
)
from tailboard.logbook.schemas.fields import BoundedList, MultipleOf, OptionalInteger
from tailboard.logbook.schemas.skill_entries import CallSkillEntryInputSchema, CallSkillEntrySchema
from tailboard.schemas import ResponseSchema

AGE_BAND_YEARS = 10
MAX_VITAL_SETS = 50
MAX_SKILL_ENTRIES = 100
MAX_CLOCK_SKEW = timedelta(hours=24)
DISPOSITIONS_WITHOUT_PATIENT = frozenset({Disposition.CANCELLED, Disposition.NO_PATIENT})


class VitalSetInputSchema(LogbookSchema):
    implied_fields = frozenset({"user_id", "call_id"})

    id = fields.UUID(load_default=uuid4)
    offset_min = OptionalInteger(minimum=0, maximum=1440)
    hr = OptionalInteger(minimum=0, maximum=300)
    sbp = OptionalInteger(minimum=0, maximum=300)
    dbp = OptionalInteger(minimum=0, maximum=250)
    rr = OptionalInteger(minimum=0, maximum=80)
    spo2 = OptionalInteger(minimum=0, maximum=100)
    gcs = OptionalInteger(minimum=3, maximum=15)
    glucose = OptionalInteger(minimum=10, maximum=1000)

    @validates_schema
    def validate_blood_pressure(self, vital_set: Record, **kwargs: Any) -> None:
        systolic, diastolic = vital_set["sbp"], vital_set["dbp"]
        if systolic is not None and diastolic is not None and diastolic > systolic:
            raise ValidationError("Diastolic can't be above systolic.", "dbp")


class VitalSetSchema(ResponseSchema, VitalSetInputSchema):
    pass


class CallInputSchema(RecordInputSchema):
    dispatch_type = StringEnum(DispatchType, required=True)
    priority = OptionalInteger(minimum=1, maximum=4)
    setting = StringEnum(Setting, load_default=None)
    safety_flags = BoundedList(StringEnum(SafetyFlag), max_length=len(SafetyFlag))
    age_band = StrictInteger(
        minimum=0,
        maximum=90,
        validate=MultipleOf(AGE_BAND_YEARS),
        load_default=None,
        metadata={"multipleOf": AGE_BAND_YEARS},
    )
    sex = StringEnum(Sex, load_default=None)
    disposition = StringEnum(Disposition, required=True)
    acuity = OptionalInteger(minimum=1, maximum=5)
    notes = Text(max_length=10_000, load_default="")
    reflection = Text(max_length=50_000, load_default="")
    occurred_at = Timestamp()
    shift_id = fields.UUID(load_default=None)
    status = StringEnum(CallStatus, load_default=CallStatus.SAVED)
    is_hidden_from_home = StrictBoolean(load_default=False)
    has_follow_up = StrictBoolean(load_default=False)
    vital_sets = BoundedList(fields.Nested(VitalSetInputSchema), max_length=MAX_VITAL_SETS)
    skill_entries = BoundedList(fields.Nested(CallSkillEntryInputSchema), max_length=MAX_SKILL_ENTRIES)

    @validates_schema
    def validate_acuity(self, call: Record, **kwargs: Any) -> None:
        has_patient = call["disposition"] not in DISPOSITIONS_WITHOUT_PATIENT
        if has_patient and call["acuity"] is None:
            raise ValidationError("Choose an acuity.", "acuity")
        if not has_patient and call["acuity"] is not None:
            raise ValidationError("A call without a patient has no acuity.", "acuity")

    @validates_schema
    def validate_occurred_at(self, call: Record, **kwargs: Any) -> None:
        """`updated_at` shows the device's clock, so a clock that runs fast never causes a rejection."""
        server_time = get_current_time()
        latest_time = max(server_time, call.get("updated_at", server_time)) + MAX_CLOCK_SKEW
        if call.get("occurred_at", server_time) > latest_time:
            raise ValidationError("A call can't be in the future.", "occurred_at")


class CallChangeSchema(RecordChangeSchema, CallInputSchema):
    pass


class CallSchema(StoredRecordSchema, CallInputSchema):
    vital_sets = BoundedList(fields.Nested(VitalSetSchema), max_length=MAX_VITAL_SETS)
    skill_entries = BoundedList(fields.Nested(CallSkillEntrySchema), max_length=MAX_SKILL_ENTRIES)
