from http import HTTPStatus

from flask import Response
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from tailboard.api import Blueprint, limit_body_size
from tailboard.auth.guard import get_current_user
from tailboard.rate_limits import get_user_key, limiter
from tailboard.transfer import exporter, importer
from tailboard.transfer.errors import MAX_FILE_MEGABYTES, FileTooLargeError
from tailboard.transfer.schemas import EXPORT_FORMAT, DataExportSchema, ImportResultSchema, ImportUploadSchema

blueprint = Blueprint("transfer", __name__, description="Export and restore of the user's own data.")


@blueprint.get("/export")
@limiter.limit("60/hour", key_func=get_user_key)
@blueprint.response(HTTPStatus.OK, DataExportSchema)
def export_data() -> Response:
    """Return all of the user's own data as versioned JSON."""
    headers = {"Content-Disposition": f'attachment; filename="{EXPORT_FORMAT}.json"'}
    return Response(exporter.export_data(get_current_user()), mimetype="application/json", headers=headers)


@blueprint.post("/import")
@limiter.limit("60/hour", key_func=get_user_key)
@limit_body_size(MAX_FILE_MEGABYTES * 1024 * 1024)
@blueprint.arguments(ImportUploadSchema, location="files")
@blueprint.response(HTTPStatus.OK, ImportResultSchema)
def import_data(files: dict[str, FileStorage]) -> importer.ImportResult:
    """Restore the logbook records of an export. Newer records are kept, and deleted ones come back."""
    return importer.import_data(get_current_user().id, files["file"].read())


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversized_upload(_error: RequestEntityTooLarge) -> tuple[dict[str, object], int]:
    return FileTooLargeError().serialize_body(), FileTooLargeError.status
