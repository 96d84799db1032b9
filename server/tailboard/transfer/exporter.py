"""Writes all of a user's own data as one JSON document."""

import json
from collections.abc import Iterator

from sqlalchemy import select

from tailboard.accounts.models import User
from tailboard.clock import format_timestamp, get_current_time
from tailboard.database import db
from tailboard.logbook.definitions import RECORD_DEFINITIONS, RecordDefinition
from tailboard.logbook.record_json import serialize_records
from tailboard.transfer.schemas import EXPORT_FORMAT, EXPORT_VERSION
from tailboard.transfer.sections import EXPORT_SECTIONS

CHUNK_RECORD_COUNT = 1_000


def export_data(user: User) -> list[bytes]:
    """Return the document in chunks, so that memory holds only one copy of it.

    It is complete before the response starts: a failure cannot leave a truncated file with status 200, and a
    slow download holds no database connection.
    """
    return [chunk.encode() for chunk in _generate_document(user)]


def _generate_document(user: User) -> Iterator[str]:
    # `format` comes first, so that import recognizes a truncated file.
    members = {
        "format": EXPORT_FORMAT,
        "version": EXPORT_VERSION,
        "exported_at": format_timestamp(get_current_time()),
        **{name: export_section(user) for name, export_section in EXPORT_SECTIONS.items()},
    }
    yield json.dumps(members, ensure_ascii=False).removesuffix("}") + ', "logbook": {'
    for index, (record_type, definition) in enumerate(RECORD_DEFINITIONS.items()):
        yield f'{"," if index else ""}"{record_type}":'
        yield from _generate_record_array(definition)
    yield "}}\n"


def _generate_record_array(definition: RecordDefinition) -> Iterator[str]:
    record_ids = db.session.scalars(select(definition.model.id).order_by(definition.sort_column)).all()
    yield "["
    separator = ""
    for start in range(0, len(record_ids), CHUNK_RECORD_COUNT):
        array_json = serialize_records(definition, record_ids[start : start + CHUNK_RECORD_COUNT])
        # The array is empty if its records were deleted after the ids were read.
        if elements := array_json[1:-1]:
            yield separator + elements
            separator = ","
    yield "]"
