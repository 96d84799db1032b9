"""Sample peer support requests."""

from dev.seed.samples import UserIdsByName, load_samples, rewind_clock, seed_messages
from tailboard.accounts.models import User
from tailboard.database import db
from tailboard.support.models import SupportRequestKind
from tailboard.support.service import create_request
from tailboard.support.transitions import accept_request


def seed_support_requests(user_ids: UserIdsByName) -> None:
    for sample in load_samples("support.toml")["requests"]:
        with rewind_clock(sample["hours_ago"]):
            request = create_request(
                user_ids[sample["requester"]],
                SupportRequestKind(sample["kind"]),
                anonymous=sample["anonymous"],
                preferred_supporter_id=None,
                message=sample["message"],
            )
        if "supporter" in sample:
            accept_request(db.session.get_one(User, user_ids[sample["supporter"]]), request.id)
            seed_messages(request.id, sample["replies"], user_ids)
