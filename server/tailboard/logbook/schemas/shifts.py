from datetime import timedelta
from typing import Any
from zoneinfo import ZoneInfo

from marshmallow import ValidationError, fields, validates_schema

from tailboard.auth.guard import get_current_user
from tailboard.fields import MAX_NAME_LENGTH, StringEnum, Text, Timestamp, TimeZone
from tailboard.logbook.enums import ShiftType
from tailboard.logbook.schemas.base import Record, RecordChangeSchema, RecordInputSchema, StoredRecordSchema

MAX_SHIFT_HOURS = 48


class ShiftInputSchema(RecordInputSchema):
    starts_at = Timestamp(required=True)
    ends_at = Timestamp(required=True, metadata={"x_max_wall_clock_hours": MAX_SHIFT_HOURS})
    agency_label = Text(max_length=MAX_NAME_LENGTH, load_default="")
    type = StringEnum(ShiftType, required=True)
    tz = TimeZone(load_default=lambda: get_current_user().tz)
    series_id = fields.UUID(load_default=None)

    @validates_schema
    def validate_duration(self, shift: Record, **kwargs: Any) -> None:
        if shift["ends_at"] <= shift["starts_at"]:
            raise ValidationError("A shift must end after it starts.", "ends_at")
        zone = ZoneInfo(shift["tz"])
        # Python subtracts two datetimes with the same tzinfo as wall-clock times, ignoring their offsets.
        wall_clock_duration = shift["ends_at"].astimezone(zone) - shift["starts_at"].astimezone(zone)
        if wall_clock_duration > timedelta(hours=MAX_SHIFT_HOURS):
            raise ValidationError(f"A shift can be at most {MAX_SHIFT_HOURS} hours long.", "ends_at")


class ShiftChangeSchema(RecordChangeSchema, ShiftInputSchema):
    pass


class ShiftSchema(StoredRecordSchema, ShiftInputSchema):
    pass
