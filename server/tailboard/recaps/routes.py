from http import HTTPStatus
from uuid import UUID

from flask import Response

from tailboard.api import Blueprint
from tailboard.auth.guard import get_current_user
from tailboard.recaps import service
from tailboard.recaps.models import WeeklyRecap
from tailboard.recaps.schemas import RecapPreviewSchema, WeeklyRecapSchema
from tailboard.serialized_json import join_json_array

blueprint = Blueprint("recaps", __name__, description="Weekly recaps.")


@blueprint.get("/recaps")
@blueprint.response(HTTPStatus.OK, RecapPreviewSchema(many=True))
def list_recaps() -> Response:
    """Return a preview of every recap, newest first. A free user receives only teasers."""
    previews = service.list_serialized_previews(get_current_user())
    return Response(join_json_array(previews), mimetype="application/json")


@blueprint.get("/recaps/<uuid:recap_id>")
@blueprint.response(HTTPStatus.OK, WeeklyRecapSchema)
def get_recap(recap_id: UUID) -> WeeklyRecap:
    """Return a full recap. Needs the paid tier."""
    return service.get_recap(get_current_user(), recap_id)


@blueprint.delete("/recaps/<uuid:recap_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_recap(recap_id: UUID) -> None:
    """Delete a recap permanently, on either tier."""
    service.delete_recap(recap_id)
