"""Changes that signed-in users make to their own account."""

from tailboard.accounts.models import Role, User
from tailboard.database import db


def update_profile(
    user: User, *, display_name: str | None = None, role: Role | None = None, tz: str | None = None
) -> User:
    """Set the given values and keep the others."""
    user.display_name = display_name or user.display_name
    user.role = role or user.role
    user.tz = tz or user.tz
    db.session.commit()
    return user
