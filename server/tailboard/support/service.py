from uuid import UUID, uuid4

from sqlalchemy import func, select

from tailboard.chat.models import Channel, MessageKind
from tailboard.chat.service import append_message
from tailboard.clock import get_current_time
from tailboard.database import db
from tailboard.errors import ConflictError
from tailboard.idempotency import derive_row_id, lock_user
from tailboard.push.sender import PushType
from tailboard.push.service import queue_push
from tailboard.support.access import is_visible, require_request
from tailboard.support.models import SupportRequest, SupportRequestKind, SupportRequestState
from tailboard.support.notifications import emit_request_event, get_offered_supporter_ids
from tailboard.support.supporters import list_supporters
from tailboard.support.views import SupportRequestView, build_request_view, load_request_views

MAX_OPEN_REQUEST_COUNT = 5


def list_own_requests(user_id: UUID) -> list[SupportRequestView]:
    query = select(SupportRequest).where(SupportRequest.requester_id == user_id)
    return load_request_views(user_id, query.order_by(SupportRequest.created_at.desc()))


def get_request(user_id: UUID, request_id: UUID) -> SupportRequestView:
    return build_request_view(user_id, require_request(user_id, request_id, is_visible()))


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
        return build_request_view(user_id, stored_request)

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
    channel = Channel(id=request.id, support_request_id=request.id)
    db.session.add(channel)
    db.session.flush()
    if message:
        append_message(channel, user_id, uuid4(), MessageKind.TEXT, message)
    db.session.commit()

    supporter_ids = get_offered_supporter_ids(request)
    emit_request_event("request:new", request, supporter_ids)
    emit_request_event("request:update", request, [user_id])
    queue_push(PushType.SUPPORT_REQUEST, request.id, supporter_ids)
    return build_request_view(user_id, request)


def _check_open_request_count(user_id: UUID) -> None:
    open_count = db.session.execute(
        select(func.count()).where(
            SupportRequest.requester_id == user_id, SupportRequest.state == SupportRequestState.OPEN
        )
    ).scalar_one()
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
