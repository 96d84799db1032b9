"""Finds and erases the content that a report names."""

from uuid import UUID

from sqlalchemy import select

from tailboard.chat.models import Message
from tailboard.chat.service import erase_message
from tailboard.database import db
from tailboard.moderation.models import ReportedContentType
from tailboard.sharing.models import Reply, SharedCall
from tailboard.sharing.service import erase_shared_call
from tailboard.support.models import SupportRequest
from tailboard.support.transitions import end_request

Content = Message | SharedCall | Reply | SupportRequest


def find_content(channel_id: UUID, content_type: ReportedContentType, content_id: UUID) -> Content | None:
    """Return None when the content is deleted or belongs to another channel."""
    match content_type:
        case ReportedContentType.MESSAGE:
            return db.session.scalar(
                select(Message).filter_by(id=content_id, channel_id=channel_id, is_deleted=False)
            )
        case ReportedContentType.SHARED_CALL:
            return db.session.scalar(
                select(SharedCall).filter_by(id=content_id, community_id=channel_id, removed=False)
            )
        case ReportedContentType.REPLY:
            return db.session.scalar(
                select(Reply)
                .join(SharedCall)
                .where(Reply.id == content_id, SharedCall.community_id == channel_id)
            )
        case ReportedContentType.SUPPORT_THREAD:
            return db.session.get(SupportRequest, content_id) if content_id == channel_id else None


def erase_content(content: Content) -> None:
    match content:
        case Message():
            erase_message(content)
        case SharedCall():
            erase_shared_call(content)
        case Reply():
            db.session.delete(content)
            db.session.commit()
        case SupportRequest():
            end_request(content, should_delete=True)
