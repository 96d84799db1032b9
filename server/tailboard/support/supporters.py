from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from tailboard.accounts.models import User
from tailboard.database import db
from tailboard.support.access import is_available, is_offered, require_supporter, select_requests
from tailboard.support.models import SupporterPause, SupportRequest, SupportRequestState
from tailboard.support.transitions import end_active_requests
from tailboard.support.views import SupportRequestView, load_request_views, select_requests_for_views

INBOX_CLOSED_REQUEST_COUNT = 20


@dataclass(frozen=True)
class SupportInbox:
    is_paused: bool
    requests: list[SupportRequestView]


def list_supporters(user_id: UUID) -> Sequence[User]:
    """Return the supporters to whom the user can direct a request."""
    return db.session.scalars(
        select(User)
        .where(is_available(), User.id != user_id)
        .order_by(func.lower(User.display_name), User.id)
    ).all()


def get_inbox(user: User) -> SupportInbox:
    require_supporter(user)
    is_paused = db.session.get(SupporterPause, user.id) is not None
    return SupportInbox(is_paused, load_request_views(user.id, _build_inbox_query()))


def set_paused(user: User, is_paused: bool) -> SupportInbox:
    """A pause keeps accepted threads, and requests that were already directed to the user."""
    require_supporter(user)
    if is_paused:
        db.session.execute(insert(SupporterPause).values(user_id=user.id).on_conflict_do_nothing())
    else:
        db.session.execute(delete(SupporterPause).filter_by(user_id=user.id))
    inbox = SupportInbox(is_paused, load_request_views(user.id, _build_inbox_query()))
    db.session.commit()
    return inbox


def add_supporter(user: User) -> None:
    user.is_supporter = True
    db.session.commit()


def remove_supporter(user: User) -> None:
    """Also close the user's accepted threads, so that no requester waits for a reply."""
    user.is_supporter = False
    db.session.execute(delete(SupporterPause).filter_by(user_id=user.id))
    db.session.commit()
    end_active_requests(SupportRequest.supporter_id == user.id)


@cache
def _build_inbox_query() -> Select[SupportRequest]:
    """Select the open requests offered to user_id, and their accepted and latest closed threads."""
    newest_first = SupportRequest.created_at.desc()
    own_ids = select(SupportRequest.id).where(SupportRequest.supporter_id == bindparam("user_id"))
    open_ids = select_requests(is_offered()).with_only_columns(SupportRequest.id)
    accepted_ids = own_ids.where(SupportRequest.state == SupportRequestState.ACCEPTED)
    closed_ids = own_ids.where(SupportRequest.state == SupportRequestState.CLOSED).order_by(newest_first)
    inbox_ids = open_ids.union_all(accepted_ids, closed_ids.limit(INBOX_CLOSED_REQUEST_COUNT))
    return select_requests_for_views(SupportRequest.id.in_(inbox_ids))
