"""Who can see a support request.

The is_ functions are SQL conditions on User and SupportRequest. Lists, lookups and notifications share
them, so they cannot disagree. None of them reads blocks or memberships, which would identify a requester.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, exists, or_, select

from tailboard.accounts.models import User
from tailboard.database import CURRENT_TIME, db
from tailboard.errors import ForbiddenError, NotFoundError
from tailboard.support.models import SupporterPause, SupportRequest, SupportRequestState

ESCALATION_DELAY = timedelta(hours=24)


def is_supporter() -> ColumnElement[bool]:
    return and_(User.is_supporter, User.deleted_at.is_(None))


def is_available() -> ColumnElement[bool]:
    return and_(is_supporter(), ~exists().where(SupporterPause.user_id == User.id))


def is_overdue() -> ColumnElement[bool]:
    return SupportRequest.created_at <= CURRENT_TIME - ESCALATION_DELAY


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


def select_requests(condition: ColumnElement[bool]) -> Select[SupportRequest]:
    """Select the requests for which condition holds with the user in the parameter user_id."""
    return select(SupportRequest).join(User, condition).where(User.id == bindparam("user_id"))


def select_request_by_id(
    condition: ColumnElement[bool], *, for_update: bool = False
) -> Select[SupportRequest]:
    """Build a query for require_request. for_update serializes state transitions."""
    query = select_requests(condition).where(SupportRequest.id == bindparam("request_id"))
    return query.with_for_update(of=SupportRequest, key_share=True) if for_update else query


_REQUEST_OF_PARTICIPANT = select_request_by_id(is_participant())


def require_request(query: Select[SupportRequest], user_id: UUID, request_id: UUID) -> SupportRequest:
    request = db.session.scalar(query, {"user_id": user_id, "request_id": request_id})
    if request is None:
        raise NotFoundError()
    return request


def require_participant(user_id: UUID, request_id: UUID) -> SupportRequest:
    return require_request(_REQUEST_OF_PARTICIPANT, user_id, request_id)


def require_supporter(user: User) -> None:
    if not user.is_supporter:
        raise ForbiddenError("Only peer supporters can do that.", code="not_supporter")
