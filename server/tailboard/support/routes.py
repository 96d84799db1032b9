from collections.abc import Sequence
from http import HTTPStatus
from typing import Any
from uuid import UUID

from tailboard.accounts.models import User
from tailboard.accounts.schemas import PublicProfileSchema
from tailboard.api import Blueprint
from tailboard.auth.guard import get_current_user
from tailboard.rate_limits import get_user_key, limiter
from tailboard.support import service, supporters, transitions
from tailboard.support.schemas import (
    AvailabilityInputSchema,
    SupportInboxSchema,
    SupportRequestInputSchema,
    SupportRequestSchema,
)
from tailboard.support.supporters import SupportInbox
from tailboard.support.views import SupportRequestView

blueprint = Blueprint("support", __name__, url_prefix="/support", description="Peer support.")


@blueprint.get("/supporters")
@blueprint.response(HTTPStatus.OK, PublicProfileSchema(many=True))
def list_supporters() -> Sequence[User]:
    """Return the available supporters, other than the user."""
    return supporters.list_supporters(get_current_user().id)


@blueprint.get("/inbox")
@blueprint.response(HTTPStatus.OK, SupportInboxSchema)
def get_support_inbox() -> SupportInbox:
    """Return the supporter's open requests and threads, newest first."""
    return supporters.get_inbox(get_current_user())


@blueprint.put("/availability")
@blueprint.arguments(AvailabilityInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, SupportInboxSchema)
def update_availability(is_paused: bool) -> SupportInbox:
    """Pause or resume taking new requests."""
    return supporters.set_paused(get_current_user(), is_paused)


@blueprint.get("/requests")
@blueprint.response(HTTPStatus.OK, SupportRequestSchema(many=True))
def list_support_requests() -> list[SupportRequestView]:
    """Return the user's own requests, newest first."""
    return service.list_own_requests(get_current_user().id)


@blueprint.post("/requests")
@limiter.limit("20/hour", key_func=get_user_key)
@blueprint.arguments(SupportRequestInputSchema)
@blueprint.response(HTTPStatus.CREATED, SupportRequestSchema)
def create_support_request(body: dict[str, Any]) -> SupportRequestView:
    """Ask every supporter, or one supporter for the first 24 hours."""
    return service.create_request(get_current_user().id, **body)


@blueprint.get("/requests/<uuid:request_id>")
@blueprint.response(HTTPStatus.OK, SupportRequestSchema)
def get_support_request(request_id: UUID) -> SupportRequestView:
    """Return a request that the user made, accepted or can accept."""
    return service.get_request(get_current_user().id, request_id)


@blueprint.delete("/requests/<uuid:request_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_support_request(request_id: UUID) -> None:
    """Delete the user's own request and its thread, for both sides."""
    transitions.delete_request(get_current_user().id, request_id)


@blueprint.post("/requests/<uuid:request_id>/accept")
@blueprint.response(HTTPStatus.OK, SupportRequestSchema)
def accept_support_request(request_id: UUID) -> SupportRequestView:
    """Accept an open request. Of concurrent supporters, all but one get 409."""
    return transitions.accept_request(get_current_user(), request_id)


@blueprint.post("/requests/<uuid:request_id>/close")
@blueprint.response(HTTPStatus.OK, SupportRequestSchema)
def close_support_request(request_id: UUID) -> SupportRequestView:
    """Close an accepted request. It also serves "Block": a stored block would link two requests."""
    return transitions.close_request(get_current_user().id, request_id)


@blueprint.post("/requests/<uuid:request_id>/cancel")
@blueprint.response(HTTPStatus.OK, SupportRequestSchema)
def cancel_support_request(request_id: UUID) -> SupportRequestView:
    """Cancel the user's own open request."""
    return transitions.cancel_request(get_current_user().id, request_id)
