"""Writes all of a user's own data as one JSON document."""

import json
from collections.abc import Iterator

from tailboard.accounts.models import User
from tailboard.clock import format_timestamp, get_current_time
from tailboard.database import db
from tailboard.logbook.definitions import RECORD_DEFINITIONS, RecordDefinition
from tailboard.logbook.record_json import select_fields, select_json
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
    records = db.session.scalars(
        select_json(select_fields(definition.model).order_by(definition.sort_column))
    )
    yield "["
    for index, chunk in enumerate(records.partitions(CHUNK_RECORD_COUNT)):
        yield ("," if index else "") + ",".join(chunk)
    yield "]"
