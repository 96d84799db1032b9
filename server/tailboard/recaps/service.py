"""Reads and deletes the bound user's recaps."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import delete, select

from tailboard.accounts.models import User
from tailboard.billing.entitlements import has_pro_tier, require_pro_tier
from tailboard.database import db
from tailboard.errors import NotFoundError
from tailboard.recaps.generation import refresh_recaps
from tailboard.recaps.models import WeeklyRecap
from tailboard.recaps.stats import Measures

_VISIBLE_RECAPS = (
    select(WeeklyRecap).where(WeeklyRecap.stats.is_not(None)).order_by(WeeklyRecap.week_start.desc())
)


@dataclass(frozen=True, kw_only=True)
class RecapPreview:
    id: UUID
    week_start: date
    call_count: float | None
    shift_hours: float | None
    sleep_hours: float | None


def load_recaps(user: User) -> Sequence[WeeklyRecap]:
    refresh_recaps(user)
    return db.session.scalars(_VISIBLE_RECAPS).all()


def build_preview(recap_id: UUID, week_start: date, measures: Measures, *, is_teaser: bool) -> RecapPreview:
    return RecapPreview(
        id=recap_id,
        week_start=week_start,
        call_count=measures.get("call_count"),
        shift_hours=None if is_teaser else measures.get("shift_hours"),
        sleep_hours=None if is_teaser else measures.get("sleep_hours"),
    )


def list_recaps(user: User) -> list[RecapPreview]:
    is_teaser = not has_pro_tier()
    refresh_recaps(user)
    query = _VISIBLE_RECAPS.with_only_columns(
        WeeklyRecap.id, WeeklyRecap.week_start, WeeklyRecap.stats["week"]
    )
    return [build_preview(*row, is_teaser=is_teaser) for row in db.session.execute(query)]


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
