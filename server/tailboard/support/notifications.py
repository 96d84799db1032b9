from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from sqlalchemy import select

from tailboard.accounts.models import User
from tailboard.database import db
from tailboard.realtime.emitter import emit_to_users
from tailboard.support.access import is_offered
from tailboard.support.models import SupportRequest
from tailboard.support.schemas import SupportRequestEventSchema


def get_offered_supporter_ids(request: SupportRequest) -> Sequence[UUID]:
    """Return the supporters whose inbox lists the request as open."""
    return db.session.scalars(
        select(User.id).join(SupportRequest, is_offered()).where(SupportRequest.id == request.id)
    ).all()


def get_viewer_ids(request: SupportRequest) -> list[UUID]:
    """Call it before a transition, to include the supporters from whose inbox the request disappears."""
    if request.supporter_id is not None:
        return [request.requester_id, request.supporter_id]
    return [request.requester_id, *get_offered_supporter_ids(request)]


def emit_request_event(
    event: Literal["request:new", "request:update", "reminder"],
    request: SupportRequest,
    user_ids: Sequence[UUID],
) -> None:
    emit_to_users(event, SupportRequestEventSchema().dump(request), user_ids)
