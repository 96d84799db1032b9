"""The same five operations for each record type: `/calls`, `/check-ins`, `/journal-entries` and so on."""

import json
from http import HTTPStatus
from typing import Any
from uuid import UUID

from flask import Response

from tailboard.api import Blueprint
from tailboard.auth.guard import get_current_user
from tailboard.logbook import service
from tailboard.logbook.definitions import RECORD_DEFINITIONS
from tailboard.logbook.enums import RecordType
from tailboard.logbook.models import LogbookRecord
from tailboard.logbook.schemas.base import Record
from tailboard.logbook.schemas.pages import ListCursorField, RecordListQuerySchema, build_page_schema
from tailboard.serialized_json import join_json_array, join_json_object
from tailboard.sync.changes import RecordKey

blueprint = Blueprint("logbook", __name__, description="The signed-in user's private records.")


def _register_routes(record_type: RecordType, singular_name: str) -> None:
    definition = RECORD_DEFINITIONS[record_type]
    list_path = "/" + record_type.replace("_", "-")
    record_path = f"{list_path}/<uuid:record_id>"

    @blueprint.get(list_path, endpoint=f"list_{record_type}")
    @blueprint.arguments(RecordListQuerySchema, location="query")
    @blueprint.response(HTTPStatus.OK, build_page_schema(definition.model.__name__, definition.schema))
    def list_records(query: dict[str, Any]) -> Response:
        """Return a page of records, newest first."""
        page = service.list_records(record_type, **query)
        members = {
            "items": join_json_array(page.serialized_records),
            "next_cursor": json.dumps(ListCursorField().serialize("next_cursor", page)),
        }
        return Response(join_json_object(members), mimetype="application/json")

    @blueprint.post(list_path, endpoint=f"create_{singular_name}")
    @blueprint.arguments(definition.input_schema)
    @blueprint.response(HTTPStatus.CREATED, definition.schema)
    def create_record(body: Record) -> Record:
        """Create a record."""
        return service.create_record(get_current_user().id, record_type, body)

    @blueprint.get(record_path, endpoint=f"get_{singular_name}")
    @blueprint.response(HTTPStatus.OK, definition.schema)
    def get_record(record_id: UUID) -> LogbookRecord:
        """Return a record."""
        return service.get_record(get_current_user().id, RecordKey(record_type, record_id))

    @blueprint.put(record_path, endpoint=f"replace_{singular_name}")
    @blueprint.arguments(definition.input_schema)
    @blueprint.response(HTTPStatus.OK, definition.schema)
    def replace_record(body: Record, record_id: UUID) -> Record:
        """Replace a record. An `updated_at` that is older than the stored one gets 409."""
        return service.replace_record(get_current_user().id, RecordKey(record_type, record_id), body)

    @blueprint.delete(record_path, endpoint=f"delete_{singular_name}")
    @blueprint.response(HTTPStatus.NO_CONTENT)
    def delete_record(record_id: UUID) -> None:
        """Delete a record and leave a tombstone."""
        service.delete_record(get_current_user().id, RecordKey(record_type, record_id))


_register_routes(RecordType.CALLS, "call")
_register_routes(RecordType.CHECK_INS, "check_in")
_register_routes(RecordType.JOURNAL_ENTRIES, "journal_entry")
_register_routes(RecordType.SHIFTS, "shift")
_register_routes(RecordType.SKILL_ENTRIES, "skill_entry")
