import re
from typing import Any
from uuid import UUID

from marshmallow import ValidationError, fields

from tailboard.sync.cursors import Cursor

CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]{32})\.(?P<revision>[0-9]{1,18})")


class CursorField(fields.Field[Cursor]):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(metadata={"type": "string", "description": "An opaque sync position."}, **kwargs)

    def _serialize(self, value: Cursor | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else f"{value.epoch.hex}.{value.revision}"

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Cursor:
        match = CURSOR_PATTERN.fullmatch(value) if isinstance(value, str) else None
        if match is None:
            raise ValidationError("Not a valid cursor.")
        return Cursor(UUID(match["epoch"]), int(match["revision"]))


class UnvalidatedRecord(fields.Nested):
    """Documents its schema, but leaves validation to the service, which rejects records one by one."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        if not isinstance(value, dict) or not isinstance(value.get("id"), str):
            raise ValidationError("Must be an object with a string id.")
        return value
