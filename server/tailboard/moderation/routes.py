from collections.abc import Sequence
from http import HTTPStatus
from typing import Any
from uuid import UUID

from tailboard.accounts.models import User
from tailboard.accounts.schemas import PublicProfileSchema
from tailboard.api import Blueprint
from tailboard.auth.guard import get_current_user
from tailboard.moderation import blocks, reports
from tailboard.moderation.reports import ReportView
from tailboard.moderation.schemas import ReportInputSchema, ReportSchema
from tailboard.rate_limits import get_user_key, limiter

blueprint = Blueprint("moderation", __name__, description="Reports and blocked users.")


@blueprint.post("/reports")
@limiter.limit("30/hour", key_func=get_user_key)
@blueprint.arguments(ReportInputSchema)
@blueprint.response(HTTPStatus.NO_CONTENT)
def create_report(body: dict[str, Any]) -> None:
    """Report content. A report from a support thread reaches only the operator."""
    reports.create_report(get_current_user().id, **body)


@blueprint.get("/communities/<uuid:community_id>/reports")
@blueprint.response(HTTPStatus.OK, ReportSchema(many=True))
def list_reports(community_id: UUID) -> list[ReportView]:
    """Return the community's reports, without their reporters. Admin only."""
    return reports.list_community_reports(get_current_user().id, community_id)


@blueprint.delete("/communities/<uuid:community_id>/reports/<uuid:report_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def dismiss_report(community_id: UUID, report_id: UUID) -> None:
    """Remove a report from the admin's list. The operator still sees it."""
    reports.dismiss_report(get_current_user().id, community_id, report_id)


@blueprint.get("/blocks")
@blueprint.response(HTTPStatus.OK, PublicProfileSchema(many=True))
def list_blocked_users() -> Sequence[User]:
    """Return the users whom the user has blocked."""
    return blocks.list_blocked_users(get_current_user().id)


@blueprint.put("/blocks/<uuid:user_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def block_user(user_id: UUID) -> None:
    """Hide a user's messages, posts and replies in every community. Peer support is unaffected."""
    blocks.block_user(get_current_user().id, blocked_id=user_id)


@blueprint.delete("/blocks/<uuid:user_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def unblock_user(user_id: UUID) -> None:
    """Show a blocked user's content again."""
    blocks.unblock_user(get_current_user().id, blocked_id=user_id)
