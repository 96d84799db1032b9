"""The state machine: open -> accepted -> closed, and open -> cancelled."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from tailboard.accounts.models import User
from tailboard.database import db
from tailboard.errors import ConflictError, ForbiddenError
from tailboard.push.sender import PushType
from tailboard.push.service import enqueue_push
from tailboard.realtime.devices import partition_devices
from tailboard.support.access import (
    is_eligible,
    is_participant,
    require_request,
    require_supporter,
    select_request_by_id,
)
from tailboard.support.models import ACTIVE_STATES, FINAL_STATES, SupportRequest, SupportRequestState
from tailboard.support.notifications import emit_request_event, list_viewer_devices
from tailboard.support.views import SupportRequestView, load_request_view

_LOCKED_REQUEST_OF_PARTICIPANT = select_request_by_id(is_participant(), for_update=True)
_LOCKED_REQUEST_OF_SUPPORTER = select_request_by_id(
    or_(is_eligible(), SupportRequest.supporter_id == User.id), for_update=True
)

_CONFLICT_MESSAGES = {
    SupportRequestState.OPEN: "This request hasn't been accepted yet.",
    SupportRequestState.ACCEPTED: "A supporter has already accepted this request.",
    SupportRequestState.CLOSED: "This conversation is already closed.",
    SupportRequestState.CANCELLED: "This request was canceled.",
}


def accept_request(user: User, request_id: UUID) -> SupportRequestView:
    require_supporter(user)
    request = require_request(_LOCKED_REQUEST_OF_SUPPORTER, user.id, request_id)
    if request.state != SupportRequestState.OPEN:
        # One message for every state, so that another supporter cannot follow the conversation's progress.
        raise ConflictError("This request is no longer open.", code="invalid_transition")
    devices = list_viewer_devices(request)
    request.state = SupportRequestState.ACCEPTED
    request.supporter = user
    db.session.flush()
    view = load_request_view(user.id, request)
    db.session.commit()

    requester_devices, _ = partition_devices(devices, request.requester_id)
    emit_request_event("request:update", request, devices)
    enqueue_push(PushType.SUPPORT_ACCEPTED, request.id, requester_devices)
    return view


def close_request(user_id: UUID, request_id: UUID) -> SupportRequestView:
    request = require_request(_LOCKED_REQUEST_OF_PARTICIPANT, user_id, request_id)
    _require_state(request, SupportRequestState.ACCEPTED)
    end_request(request)
    return load_request_view(user_id, request)


def cancel_request(user_id: UUID, request_id: UUID) -> SupportRequestView:
    request = _lock_own_request(user_id, request_id)
    _require_state(request, SupportRequestState.OPEN)
    end_request(request)
    return load_request_view(user_id, request)


def delete_request(user_id: UUID, request_id: UUID) -> None:
    """Delete the request and its thread for both sides."""
    end_request(_lock_own_request(user_id, request_id), should_delete=True)


def end_request(request: SupportRequest, *, should_delete: bool = False) -> None:
    devices = list_viewer_devices(request)
    request.state = FINAL_STATES.get(request.state, request.state)
    if should_delete:
        db.session.delete(request)
    db.session.commit()
    emit_request_event("request:update", request, devices)


def end_active_requests(condition: ColumnElement[bool]) -> None:
    """Cancel or close each matching request, with the same events as when a participant does it."""
    query = (
        select(SupportRequest)
        .where(condition, SupportRequest.state.in_(ACTIVE_STATES))
        .with_for_update(key_share=True)
        .limit(1)
    )
    while request := db.session.scalar(query):
        end_request(request)


def end_deleted_user_requests(user_id: UUID) -> None:
    """Notify the other participant of each request, unless the user is its anonymous requester.

    Anonymous requests disappear with the user's row and without an event. Simultaneous events would link
    them to each other, and to the member who disappears from a community at that moment.
    """
    is_named_requester = and_(SupportRequest.requester_id == user_id, ~SupportRequest.anonymous)
    end_active_requests(or_(is_named_requester, SupportRequest.supporter_id == user_id))


def _lock_own_request(user_id: UUID, request_id: UUID) -> SupportRequest:
    request = require_request(_LOCKED_REQUEST_OF_PARTICIPANT, user_id, request_id)
    if request.requester_id != user_id:
        raise ForbiddenError("Only the person who asked for support can do that.", code="not_requester")
    return request


def _require_state(request: SupportRequest, expected_state: SupportRequestState) -> None:
    if request.state != expected_state:
        raise ConflictError(_CONFLICT_MESSAGES[request.state], code="invalid_transition")
