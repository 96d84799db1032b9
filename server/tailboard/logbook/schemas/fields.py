"""Fields and validators that only the logbook records use."""

from contextlib import suppress
from typing import Any

from marshmallow import ValidationError, fields, validate

from tailboard.fields import StrictInteger


class OptionalInteger(StrictInteger):
    """Null when omitted. A full batch holds thousands of these, so a valid one skips the generic checks."""

    def __init__(self, *, minimum: int, maximum: int) -> None:
        super().__init__(minimum=minimum, maximum=maximum, load_default=None)
        self.valid_values = range(minimum, maximum + 1)

    def deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        if type(value) is int and value in self.valid_values:
            return value
        return super().deserialize(value, *args, **kwargs)


class BoundedList(fields.List[Any]):
    """An optional list whose length is checked before its elements, so an oversized one fails quickly."""

    def __init__(self, element_field: fields.Field[Any], *, max_length: int) -> None:
        self.validate_length = validate.Length(max=max_length, error="Use at most {max}.")
        super().__init__(element_field, validate=self.validate_length, load_default=list)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list):
            self.validate_length(value)
            if isinstance(self.inner, fields.Nested):
                # One load of the whole list is faster than a load per element, but a field error makes it
                # skip the schema validators of every element. An invalid list is therefore loaded again.
                with suppress(ValidationError):
                    return list(self.inner.schema.load(value, many=True))
        return super()._deserialize(value, *args, **kwargs)


class MultipleOf(validate.Validator):
    def __init__(self, step: float) -> None:
        self.step = step

    def __call__(self, value: float) -> float:
        if value % self.step:
            raise ValidationError(f"Use steps of {self.step}.")
        return value
