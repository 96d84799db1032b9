"""Reads and deletes the bound user's recaps."""

from collections.abc import Sequence
from functools import cache
from itertools import chain
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Row, Text, delete, func, select

from tailboard.accounts.models import User
from tailboard.billing.entitlements import has_pro_tier, require_pro_tier
from tailboard.database import db
from tailboard.errors import NotFoundError
from tailboard.recaps.generation import refresh_recaps
from tailboard.recaps.models import WeeklyRecap

_VISIBLE_RECAPS = (
    select(WeeklyRecap).where(WeeklyRecap.stats.is_not(None)).order_by(WeeklyRecap.week_start.desc())
)


def load_recaps_with_teasers(user: User) -> Sequence[Row[WeeklyRecap, object]]:
    refresh_recaps(user)
    return db.session.execute(_VISIBLE_RECAPS.add_columns(_build_preview(is_teaser=True))).all()


def list_serialized_previews(user: User) -> Sequence[str]:
    """PostgreSQL serializes the previews, because the list has no pages and grows by a row each week."""
    preview = _build_preview(is_teaser=not has_pro_tier())
    refresh_recaps(user)
    return db.session.scalars(_VISIBLE_RECAPS.with_only_columns(preview.cast(Text))).all()


def get_recap(user: User, recap_id: UUID) -> WeeklyRecap:
    require_pro_tier()
    refresh_recaps(user)
    recap = db.session.scalar(_VISIBLE_RECAPS.filter_by(id=recap_id))
    if recap is None:
        raise NotFoundError()
    return recap


def delete_recap(recap_id: UUID) -> None:
    db.session.execute(delete(WeeklyRecap).filter_by(id=recap_id))
    db.session.commit()


@cache
def _build_preview(*, is_teaser: bool) -> ColumnElement[object]:
    """A JSON object with the fields of `RecapPreviewSchema`."""
    members = {
        "id": WeeklyRecap.id,
        "week_start": WeeklyRecap.week_start,
        "call_count": WeeklyRecap.call_count.cast(Integer),
        "shift_hours": None if is_teaser else WeeklyRecap.shift_hours,
        "sleep_hours": None if is_teaser else WeeklyRecap.sleep_hours,
    }
    return func.json_build_object(*chain.from_iterable(members.items()))
