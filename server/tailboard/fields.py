"""marshmallow fields that every domain uses for input that reaches PostgreSQL."""

import re
from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Any, TypeVar
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, validate

from tailboard.clock import format_timestamp, normalize_timestamp

MAX_NAME_LENGTH = 80
MIN_YEAR = 1970
MAX_YEAR = 2199

# PostgreSQL refuses U+0000, and UTF-8 cannot encode a surrogate. The JSON parser joins valid pairs.
_UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")

EnumT = TypeVar("EnumT", bound=StrEnum)


def normalize_text(text: str) -> str:
    return _UNSTORABLE_CHARACTERS.sub("", text)


class Text(fields.String):
    """A string without unstorable characters. The length limits apply after normalization and `strip`."""

    def __init__(self, *, max_length: int, min_length: int = 0, strip: bool = False, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.strip = strip
        self.validators.append(validate.Length(max=max_length, error="Use at most {max:,} characters."))
        if min_length:
            message = "This can't be empty." if min_length == 1 else "Use at least {min} characters."
            self.validators.append(validate.Length(min=min_length, error=message))

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = normalize_text(super()._deserialize(value, *args, **kwargs))
        return text.strip() if self.strip else text


class Timestamp(fields.AwareDateTime):
    """Loads ISO 8601 with any offset as UTC milliseconds, and dumps like `Date.toISOString()`."""

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else format_timestamp(value)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        timestamp = super()._deserialize(value, *args, **kwargs)
        if not MIN_YEAR <= timestamp.year <= MAX_YEAR:
            raise ValidationError(f"The year must be between {MIN_YEAR} and {MAX_YEAR}.")
        return normalize_timestamp(timestamp)


class StrictInteger(fields.Integer):
    """A JSON integer within inclusive bounds. Strings, booleans and fractions are refused."""

    def __init__(self, *, minimum: int, maximum: int, **kwargs: Any) -> None:
        super().__init__(strict=True, **kwargs)
        self.validators.append(validate.Range(minimum, maximum, error="Must be between {min} and {max}."))


class StrictBoolean(fields.Boolean):
    """A JSON boolean. Numbers and strings such as "yes" are refused."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> bool:
        if not isinstance(value, bool):
            raise self.make_error("invalid")
        return value


class StringEnum(fields.Enum[EnumT]):
    """A `StrEnum` member, by value. OpenAPI describes it as a component with the name of `enum`."""

    def __init__(self, enum: type[EnumT], **kwargs: Any) -> None:
        super().__init__(enum, by_value=fields.String, **kwargs)
        self.members_by_value = {member.value: member for member in enum}

    def deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        # A full sync batch holds thousands of these, so a known value skips the generic checks.
        has_callbacks = self.validators or self.pre_load or self.post_load
        if isinstance(value, str) and value in self.members_by_value and not has_callbacks:
            return self.members_by_value[value]
        return super().deserialize(value, *args, **kwargs)


class TimeZone(fields.String):
    """An IANA time zone name that `zoneinfo` can load."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        name = super()._deserialize(value, *args, **kwargs)
        if name not in _get_time_zone_names():
            raise ValidationError("Not a known time zone.")
        return name


@cache
def _get_time_zone_names() -> set[str]:
    # Both are files in the time zone database, but JavaScript's Intl refuses them.
    return available_timezones() - {"localtime", "Factory"}
