from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select

from tailboard.chat.models import Channel, MessageKind
from tailboard.chat.service import append_message
from tailboard.chat.views import MessageView, build_message_view
from tailboard.clock import get_current_time
from tailboard.database import db
from tailboard.errors import ConflictError
from tailboard.idempotency import derive_row_id, lock_user
from tailboard.push.sender import PushType
from tailboard.push.service import enqueue_push
from tailboard.realtime.devices import partition_devices
from tailboard.support.access import is_visible, require_request, select_request_by_id
from tailboard.support.models import SupportRequest, SupportRequestKind, SupportRequestState
from tailboard.support.notifications import emit_request_event, list_viewer_devices
from tailboard.support.supporters import list_supporters
from tailboard.support.views import (
    SupportRequestView,
    build_new_request_view,
    load_request_view,
    load_request_views,
    select_requests_for_views,
)

MAX_OPEN_REQUEST_COUNT = 5

_IS_OWN_REQUEST = SupportRequest.requester_id == bindparam("user_id")
_OWN_REQUESTS = select_requests_for_views(_IS_OWN_REQUEST)
_OPEN_REQUEST_COUNT = select(func.count()).where(
    _IS_OWN_REQUEST, SupportRequest.state == SupportRequestState.OPEN
)
_VISIBLE_REQUEST = select_request_by_id(is_visible())


def list_own_requests(user_id: UUID) -> list[SupportRequestView]:
    return load_request_views(user_id, _OWN_REQUESTS)


def get_request(user_id: UUID, request_id: UUID) -> SupportRequestView:
    return load_request_view(user_id, require_request(_VISIBLE_REQUEST, user_id, request_id))


def create_request(
    user_id: UUID,
    kind: SupportRequestKind,
    anonymous: bool,
    preferred_supporter_id: UUID | None,
    message: str,
    idempotency_key: UUID | None = None,
) -> SupportRequestView:
    """A non-empty message starts the thread, so only the supporter who accepts can read it."""
    # The lock also serializes the count of open requests with the insert.
    lock_user(user_id)
    request_id = derive_row_id(user_id, idempotency_key)
    if stored_request := db.session.get(SupportRequest, request_id):
        return load_request_view(user_id, stored_request)

    _check_open_request_count(user_id)
    if preferred_supporter_id is not None:
        _check_supporter_available(user_id, preferred_supporter_id)

    request = SupportRequest(
        id=request_id,
        requester_id=user_id,
        anonymous=anonymous,
        kind=kind,
        is_directed=preferred_supporter_id is not None,
        preferred_supporter_id=preferred_supporter_id,
        created_at=get_current_time(),
    )
    db.session.add(request)
    db.session.flush()
    first_message = _create_thread(request, message)
    view = build_new_request_view(request, first_message)
    requester_devices, supporter_devices = partition_devices(list_viewer_devices(request), user_id)
    db.session.commit()

    emit_request_event("request:new", request, supporter_devices)
    emit_request_event("request:update", request, requester_devices)
    enqueue_push(PushType.SUPPORT_REQUEST, request.id, supporter_devices)
    return view


def _create_thread(request: SupportRequest, body: str) -> MessageView | None:
    """Return the thread's first message, or None when body is empty."""
    channel = Channel(id=request.id, support_request_id=request.id)
    db.session.add(channel)
    db.session.flush()
    if not body:
        return None
    message = append_message(channel, request.requester_id, uuid4(), MessageKind.TEXT, body)
    db.session.flush()
    return build_message_view(message, channel, request.requester_id)


def _check_open_request_count(user_id: UUID) -> None:
    open_count = db.session.scalars(_OPEN_REQUEST_COUNT, {"user_id": user_id}).one()
    if open_count >= MAX_OPEN_REQUEST_COUNT:
        raise ConflictError(
            f"You have {open_count} requests waiting. Cancel one to send another. "
            "If it can't wait, use Crisis help.",
            code="too_many_open_requests",
        )


def _check_supporter_available(user_id: UUID, supporter_id: UUID) -> None:
    if supporter_id not in {supporter.id for supporter in list_supporters(user_id)}:
        raise ConflictError(
            "That supporter isn't available right now. Pick another, or send it to every supporter.",
            code="supporter_unavailable",
        )
