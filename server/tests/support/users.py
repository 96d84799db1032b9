from itertools import count

from flask import current_app

from tailboard.accounts.models import Role, User
from tailboard.auth.passwords import hash_password
from tailboard.database import db

PASSWORD = "correct-password"

_PASSWORD_HASH = hash_password(PASSWORD)
_user_numbers = count(1)


def create_user(**overrides):
    """Commit an onboarded user. The result is detached, so it stays readable after the row is deleted."""
    user_number = next(_user_numbers)
    defaults = {
        "email": f"provider{user_number}@example.com",
        "password_hash": _PASSWORD_HASH,
        "display_name": f"Provider {user_number}",
        "role": Role.PARAMEDIC,
        "tz": "America/New_York",
    }
    user = User(**(defaults | overrides))
    with current_app.app_context():
        db.session.add(user)
        db.session.commit()
        db.session.refresh(user)
    return user
