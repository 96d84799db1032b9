from sqlalchemy import select

from tailboard.accounts.models import User
from tailboard.database import db
from tailboard.support.models import SupportRequest
from tailboard.support.schemas import SupportRequestSchema


def export_support_requests(user: User) -> object:
    """Return the requests that the user made. Those that they accepted belong to the requesters."""
    requests = db.session.scalars(
        select(SupportRequest).filter_by(requester_id=user.id).order_by(SupportRequest.created_at)
    )
    return SupportRequestSchema(only=["id", "kind", "state", "anonymous", "created_at"]).dump(
        requests, many=True
    )
