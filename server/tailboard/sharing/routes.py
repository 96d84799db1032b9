from collections.abc import Sequence
from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from tailboard.api import Blueprint
from tailboard.auth.guard import get_current_user
from tailboard.rate_limits import get_user_key, limiter
from tailboard.sharing import feed, replies, service
from tailboard.sharing.feed import SharedCallPage
from tailboard.sharing.schemas import (
    CallShareSchema,
    ReplyInputSchema,
    ReplySchema,
    SharedCallInputSchema,
    SharedCallPageSchema,
    SharedCallQuerySchema,
    SharedCallSchema,
)
from tailboard.sharing.views import ReplyView, SharedCallView

blueprint = Blueprint("sharing", __name__, description="Anonymized calls and their discussion.")


@blueprint.get("/communities/<uuid:community_id>/shared-calls")
@blueprint.arguments(SharedCallQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, SharedCallPageSchema)
def list_shared_calls(community_id: UUID, limit: int, cursor: UUID | None = None) -> SharedCallPage:
    """Return a page of posts: the latest week first, and in random order within a week."""
    return feed.list_shared_calls(get_current_user().id, community_id, cursor, limit)


@blueprint.post("/communities/<uuid:community_id>/shared-calls")
@limiter.limit("30/hour", key_func=get_user_key)
@blueprint.arguments(SharedCallInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, SharedCallSchema)
def share_call(community_id: UUID, call_id: UUID, payload: dict[str, Any], comment: str) -> SharedCallView:
    """Post an anonymized call. A field outside the allowlist is refused."""
    return service.share_call(get_current_user().id, community_id, call_id, payload, comment)


@blueprint.get("/calls/<uuid:call_id>/shares")
@blueprint.response(HTTPStatus.OK, CallShareSchema(many=True))
def list_call_shares(call_id: UUID) -> Sequence[Row[UUID, UUID, str]]:
    """Return the posts that the user made from one of their calls."""
    return service.list_call_shares(get_current_user().id, call_id)


@blueprint.get("/shared-calls/<uuid:shared_call_id>")
@blueprint.response(HTTPStatus.OK, SharedCallSchema)
def get_shared_call(shared_call_id: UUID) -> SharedCallView:
    """Return one post."""
    return feed.get_shared_call(get_current_user().id, shared_call_id)


@blueprint.delete("/shared-calls/<uuid:shared_call_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_shared_call(shared_call_id: UUID) -> None:
    """Erase a post and its replies, as its author or the community's admin."""
    service.delete_shared_call(get_current_user().id, shared_call_id)


@blueprint.get("/shared-calls/<uuid:shared_call_id>/replies")
@blueprint.response(HTTPStatus.OK, ReplySchema(many=True))
def list_replies(shared_call_id: UUID) -> list[ReplyView]:
    """Return every reply, oldest first."""
    return replies.list_replies(get_current_user().id, shared_call_id)


@blueprint.post("/shared-calls/<uuid:shared_call_id>/replies")
@limiter.limit("30/minute", key_func=get_user_key)
@blueprint.arguments(ReplyInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, ReplySchema)
def create_reply(shared_call_id: UUID, body: str, idempotency_key: UUID | None) -> ReplyView:
    """Reply to a post."""
    return replies.create_reply(get_current_user().id, shared_call_id, body, idempotency_key)


@blueprint.delete("/shared-calls/<uuid:shared_call_id>/replies/<uuid:reply_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_reply(shared_call_id: UUID, reply_id: UUID) -> None:
    """Delete a reply, as its author or the community's admin."""
    replies.delete_reply(get_current_user().id, shared_call_id, reply_id)
