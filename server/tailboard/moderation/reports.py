"""Reports reach the operator, and the admin when the content is in a community."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select
from sqlalchemy.dialects.postgresql import insert

from tailboard.accounts.models import User
from tailboard.chat.access import require_channel_access
from tailboard.chat.models import Message
from tailboard.communities.access import require_admin
from tailboard.database import db
from tailboard.errors import NotFoundError
from tailboard.moderation.content import Content, erase_content, find_content
from tailboard.moderation.models import Report, ReportedContentType, ReportReason
from tailboard.sharing.models import Reply, SharedCall
from tailboard.support.models import SupportRequest


@dataclass(frozen=True)
class ReportView:
    """Omits the reporter, and the time of the report, which could identify them or date a post."""

    id: UUID
    channel_id: UUID
    content_type: ReportedContentType
    content_id: UUID
    shared_call_id: UUID | None
    text: str | None
    author: User | None
    reason: ReportReason
    details: str


def create_report(
    user_id: UUID,
    *,
    channel_id: UUID,
    content_type: ReportedContentType,
    content_id: UUID,
    reason: ReportReason,
    details: str,
) -> None:
    """Reporting the same content again replaces the reason and details."""
    require_channel_access(user_id, channel_id)
    content = find_content(channel_id, content_type, content_id)
    if content is None:
        raise NotFoundError()
    key = {
        "reporter_id": user_id,
        "channel_id": channel_id,
        "content_type": content_type,
        "content_id": content_id,
    }
    explanation = {"reason": reason, "details": details, "is_dismissed_by_admin": False}
    db.session.execute(
        insert(Report)
        .values(**key, **explanation, author_id=_get_author_id(content, channel_id, reporter_id=user_id))
        .on_conflict_do_update(index_elements=list(key), set_=explanation)
    )
    db.session.commit()


def list_community_reports(user_id: UUID, community_id: UUID) -> list[ReportView]:
    community = require_admin(user_id, community_id)
    # Reports outlive a deleted community, whose creator can recreate its id with the same idempotency key.
    is_in_community = and_(Report.channel_id == community_id, Report.created_at >= community.created_at)
    return list_reports(is_in_community, ~Report.is_dismissed_by_admin)


def dismiss_report(user_id: UUID, community_id: UUID, report_id: UUID) -> None:
    """Hide the report from the admin only, because it may be about the admin."""
    require_admin(user_id, community_id)
    report = db.session.scalar(select(Report).filter_by(id=report_id, channel_id=community_id))
    if report is None:
        raise NotFoundError()
    report.is_dismissed_by_admin = True
    db.session.commit()


def resolve_report(report: Report, *, should_erase_content: bool) -> None:
    content = find_content(report.channel_id, report.content_type, report.content_id)
    if should_erase_content and content is not None:
        erase_content(content)
    db.session.delete(report)
    db.session.commit()


def list_reports(*conditions: ColumnElement[bool]) -> list[ReportView]:
    """Return the oldest first, each with the current text of its content."""
    is_message = _is_reported(ReportedContentType.MESSAGE, Message.id)
    is_post = _is_reported(ReportedContentType.SHARED_CALL, SharedCall.id)
    content_text = func.coalesce(Message.body, SharedCall.comment, Reply.body)
    rows = db.session.execute(
        select(Report, content_text, func.coalesce(SharedCall.id, Reply.shared_call_id))
        .select_from(Report)
        .outerjoin(Message, and_(is_message, Message.channel_id == Report.channel_id, ~Message.is_deleted))
        .outerjoin(SharedCall, and_(is_post, ~SharedCall.removed))
        .outerjoin(Reply, _is_reported(ReportedContentType.REPLY, Reply.id))
        .where(*conditions)
        .order_by(Report.created_at, Report.id)
    )
    return [
        ReportView(
            id=report.id,
            channel_id=report.channel_id,
            content_type=report.content_type,
            content_id=report.content_id,
            shared_call_id=shared_call_id,
            text=text,
            author=report.author,
            reason=report.reason,
            details=report.details,
        )
        for report, text, shared_call_id in rows
    ]


def _is_reported(
    content_type: ReportedContentType, id_column: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    return and_(Report.content_type == content_type, Report.content_id == id_column)


def _get_author_id(content: Content, channel_id: UUID, reporter_id: UUID) -> UUID | None:
    """Return the user whom the report is about, or None for an anonymous requester."""
    if isinstance(content, SupportRequest):
        author_id = content.supporter_id if content.requester_id == reporter_id else content.requester_id
    else:
        author_id = content.author_id
    request = db.session.get(SupportRequest, channel_id)
    is_anonymous = request is not None and request.anonymous and request.requester_id == author_id
    return None if is_anonymous else author_id
