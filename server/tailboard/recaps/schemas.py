from marshmallow import fields, pre_dump

from tailboard.fields import StringEnum
from tailboard.logbook.enums import DispatchType
from tailboard.recaps.stats import CallTypeCount
from tailboard.schemas import ResponseSchema


class RecapPreviewSchema(ResponseSchema):
    id = fields.UUID()
    week_start = fields.Date()
    call_count = fields.Integer()
    shift_hours = fields.Float(allow_none=True, metadata={"description": "Null in a free user's teaser."})
    sleep_hours = fields.Float(
        allow_none=True, metadata={"description": "Null in a teaser, or if unreported."}
    )


class RecapMeasuresSchema(ResponseSchema):
    call_count = fields.Float()
    shift_hours = fields.Float()
    sleep_hours = fields.Float(allow_none=True)
    mood = fields.Float(allow_none=True)
    stress = fields.Float(allow_none=True)
    energy = fields.Float(allow_none=True)


class RecapAcuityCountSchema(ResponseSchema):
    acuity = fields.Integer()
    count = fields.Integer()


class RecapCallTypeCountSchema(ResponseSchema):
    dispatch_type = StringEnum(DispatchType)
    count = fields.Integer()

    @pre_dump
    def parse_dispatch_type(self, entry: CallTypeCount, **_kwargs: object) -> CallTypeCount:
        """JSONB returns a plain string, and `StringEnum` dumps only members."""
        return {**entry, "dispatch_type": DispatchType(entry["dispatch_type"])}


class RecapStatsSchema(ResponseSchema):
    week = fields.Nested(RecapMeasuresSchema)
    baseline = fields.Nested(
        RecapMeasuresSchema,
        allow_none=True,
        metadata={"description": "The mean of those of the four previous weeks that have records."},
    )
    baseline_week_count = fields.Integer()
    shift_count = fields.Integer()
    check_in_count = fields.Integer()
    skill_count = fields.Integer()
    acuity_counts = fields.List(fields.Nested(RecapAcuityCountSchema))
    call_type_counts = fields.List(fields.Nested(RecapCallTypeCountSchema))


class WeeklyRecapSchema(ResponseSchema):
    id = fields.UUID()
    week_start = fields.Date()
    summary = fields.String()
    stats = fields.Nested(RecapStatsSchema)
