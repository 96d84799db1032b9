"""Who can see a support request.

The is_ functions are SQL conditions on User and SupportRequest. Lists, lookups and notifications share
them, so they cannot disagree. None of them reads blocks or memberships, which would identify a requester.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select

from tailboard.accounts.models import User
from tailboard.clock import get_current_time
from tailboard.database import db
from tailboard.errors import ForbiddenError, NotFoundError
from tailboard.support.models import SupporterPause, SupportRequest, SupportRequestState

ESCALATION_DELAY = timedelta(hours=24)


def is_supporter() -> ColumnElement[bool]:
    return and_(User.is_supporter, User.deleted_at.is_(None))


def is_available() -> ColumnElement[bool]:
    return and_(is_supporter(), ~exists().where(SupporterPause.user_id == User.id))


def is_overdue() -> ColumnElement[bool]:
    return SupportRequest.created_at <= get_current_time() - ESCALATION_DELAY


def is_eligible() -> ColumnElement[bool]:
    """The user can accept the request for as long as it is open."""
    is_preferred = and_(is_supporter(), SupportRequest.preferred_supporter_id == User.id)
    is_in_pool = or_(~SupportRequest.is_directed, is_overdue())
    return and_(SupportRequest.requester_id != User.id, or_(is_preferred, and_(is_in_pool, is_available())))


def is_offered() -> ColumnElement[bool]:
    return and_(SupportRequest.state == SupportRequestState.OPEN, is_eligible())


def is_participant() -> ColumnElement[bool]:
    """The user can read the thread. A supporter whom the operator has removed no longer can."""
    return or_(
        SupportRequest.requester_id == User.id, and_(SupportRequest.supporter_id == User.id, is_supporter())
    )


def is_visible() -> ColumnElement[bool]:
    return or_(is_participant(), is_offered())


def select_requests(user_id: UUID, condition: ColumnElement[bool]) -> Select[SupportRequest]:
    return select(SupportRequest).join(User, condition).where(User.id == user_id)


def require_request(
    user_id: UUID, request_id: UUID, condition: ColumnElement[bool], *, for_update: bool = False
) -> SupportRequest:
    """Raise NotFoundError unless condition holds. for_update serializes state transitions."""
    query = select_requests(user_id, condition).where(SupportRequest.id == request_id)
    if for_update:
        query = query.with_for_update(of=SupportRequest, key_share=True)
    request = db.session.scalar(query)
    if request is None:
        raise NotFoundError()
    return request


def require_participant(user_id: UUID, request_id: UUID) -> SupportRequest:
    return require_request(user_id, request_id, is_participant())


def require_supporter(user: User) -> None:
    if not user.is_supporter:
        raise ForbiddenError("Only peer supporters can do that.", code="not_supporter")
