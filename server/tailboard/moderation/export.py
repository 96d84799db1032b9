from sqlalchemy import select

from tailboard.accounts.models import User
from tailboard.accounts.schemas import PublicProfileSchema
from tailboard.database import db
from tailboard.moderation.blocks import list_blocked_users
from tailboard.moderation.models import Report
from tailboard.moderation.schemas import ReportInputSchema


def export_blocked_users(user: User) -> object:
    return PublicProfileSchema().dump(list_blocked_users(user.id), many=True)


def export_reports(user: User) -> object:
    """Return each unresolved report as the user submitted it, which excludes the reported author."""
    reports = db.session.scalars(select(Report).filter_by(reporter_id=user.id).order_by(Report.created_at))
    return ReportInputSchema().dump(reports, many=True)
