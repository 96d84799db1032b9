import json
from http import HTTPStatus
from typing import Any

import click
from flask import Response

from tailboard.api import Blueprint, limit_body_size
from tailboard.auth.guard import get_current_user
from tailboard.serialized_json import join_json_object
from tailboard.sync import cursors, service
from tailboard.sync.schemas import SyncRequestSchema, SyncResponseSchema

MAX_BODY_BYTES = 4 * 1024 * 1024

# PostgreSQL serializes `changes`.
ENVELOPE_SCHEMA = SyncResponseSchema(exclude=["changes"])

blueprint = Blueprint("sync", __name__, description="Offline-first synchronization of the logbook.")


@blueprint.post("/sync")
@limit_body_size(MAX_BODY_BYTES)
@blueprint.arguments(SyncRequestSchema)
@blueprint.response(HTTPStatus.OK, SyncResponseSchema)
def sync_records(body: dict[str, Any]) -> Response:
    """Write a batch of local changes, and return the next page of changes after the cursor."""
    result = service.sync_records(get_current_user().id, **body)
    members = {name: json.dumps(value) for name, value in ENVELOPE_SCHEMA.dump(result).items()}
    members["changes"] = result.page.serialize_changes()
    return Response(join_json_object(members), mimetype="application/json")


@blueprint.cli.command("rotate-epoch")
def rotate_epoch() -> None:
    """Make every device send its records again. Run this after restoring a backup."""
    click.echo(f"The sync epoch is now {cursors.rotate_epoch()}.")
