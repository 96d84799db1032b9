from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import joinedload

from tailboard.accounts.models import Role, User
from tailboard.chat.activity import ChannelActivity, get_channel_activity
from tailboard.chat.views import MessageView
from tailboard.database import db
from tailboard.support.models import SupportRequest, SupportRequestKind, SupportRequestState


@dataclass(frozen=True)
class SupportRequestView:
    """A request as one user sees it. It never holds the requester's id."""

    id: UUID
    kind: SupportRequestKind
    state: SupportRequestState
    anonymous: bool
    is_requester: bool
    requester_name: str | None
    requester_role: Role | None
    preferred_supporter: User | None
    supporter: User | None
    unread_count: int
    last_message: MessageView | None
    created_at: datetime


def select_requests_for_views(condition: ColumnElement[bool]) -> Select[SupportRequest]:
    """Build a query for load_request_views, newest first. In condition, user_id is the viewer's id."""
    return (
        select(SupportRequest)
        .where(condition)
        .order_by(SupportRequest.created_at.desc())
        .options(
            joinedload(SupportRequest.requester),
            joinedload(SupportRequest.preferred_supporter),
            joinedload(SupportRequest.supporter),
        )
    )


def load_request_views(viewer_id: UUID, query: Select[SupportRequest]) -> list[SupportRequestView]:
    return _load_views(viewer_id, db.session.scalars(query, {"user_id": viewer_id}).all())


def load_request_view(viewer_id: UUID, request: SupportRequest) -> SupportRequestView:
    return _load_views(viewer_id, [request])[0]


def build_new_request_view(request: SupportRequest, first_message: MessageView | None) -> SupportRequestView:
    """Return the requester's view without an activity query: nobody else has written in the thread."""
    return _build_view(request.requester_id, request, ChannelActivity(last_message=first_message))


def _load_views(viewer_id: UUID, requests: Sequence[SupportRequest]) -> list[SupportRequestView]:
    readable_thread_ids = [
        request.id for request in requests if viewer_id in (request.requester_id, request.supporter_id)
    ]
    activity = get_channel_activity(viewer_id, readable_thread_ids)
    return [_build_view(viewer_id, request, activity[request.id]) for request in requests]


def _build_view(viewer_id: UUID, request: SupportRequest, activity: ChannelActivity) -> SupportRequestView:
    can_see_preference = viewer_id in (request.requester_id, request.preferred_supporter_id)
    return SupportRequestView(
        id=request.id,
        kind=request.kind,
        state=request.state,
        anonymous=request.anonymous,
        is_requester=request.requester_id == viewer_id,
        requester_name=None if request.anonymous else request.requester.display_name,
        requester_role=None if request.anonymous else request.requester.role,
        preferred_supporter=request.preferred_supporter if can_see_preference else None,
        supporter=request.supporter,
        unread_count=activity.unread_count,
        last_message=activity.last_message,
        created_at=request.created_at,
    )
