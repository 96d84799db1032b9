from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from tailboard.fields import StringEnum, Text, Timestamp
from tailboard.logbook.enums import CheckInKind
from tailboard.logbook.schemas.base import Record, RecordChangeSchema, RecordInputSchema, StoredRecordSchema
from tailboard.logbook.schemas.fields import MultipleOf, OptionalInteger

SLEEP_HOURS_STEP = 0.5
VALUE_FIELDS = ("mood", "stress", "energy", "alertness", "sleep_hours", "note")


class CheckInInputSchema(RecordInputSchema):
    kind = StringEnum(CheckInKind, load_default=CheckInKind.GENERAL)
    mood = OptionalInteger(minimum=1, maximum=5)
    stress = OptionalInteger(minimum=1, maximum=5)
    energy = OptionalInteger(minimum=1, maximum=5)
    alertness = OptionalInteger(minimum=1, maximum=5)
    sleep_hours = fields.Float(
        validate=[
            validate.Range(0, 24, error="Must be between {min} and {max}."),
            MultipleOf(SLEEP_HOURS_STEP),
        ],
        load_default=None,
        metadata={"multipleOf": SLEEP_HOURS_STEP},
    )
    note = Text(max_length=2_000, load_default=None)
    call_id = fields.UUID(load_default=None)
    created_at = Timestamp()

    @validates_schema
    def validate_has_value(self, check_in: Record, **kwargs: Any) -> None:
        if all(check_in[name] in (None, "") for name in VALUE_FIELDS):
            raise ValidationError("Set at least one value.")


class CheckInChangeSchema(RecordChangeSchema, CheckInInputSchema):
    pass


class CheckInSchema(StoredRecordSchema, CheckInInputSchema):
    pass
