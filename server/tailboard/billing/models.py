from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tailboard.database import Base


class Tier(StrEnum):
    FREE = "free"
    PRO = "pro"


class PlanId(StrEnum):
    MONTHLY = "monthly"
    ANNUAL = "annual"


class Subscription(Base):
    """A store subscription or an operator's grant. The one that expires last is the user's entitlement."""

    __tablename__ = "subscriptions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    # Unique across users, so that one receipt serves one account.
    id: Mapped[str] = mapped_column(primary_key=True, unique=True)
    # Null for an operator's grant.
    plan: Mapped[PlanId | None]
    trial_ends: Mapped[datetime | None]
    expires_at: Mapped[datetime]
