"""Looks up and stores users by email address."""

from psycopg2.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from tailboard.accounts.models import User
from tailboard.database import db
from tailboard.errors import ConflictError


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(
        select(User).where(User.email == normalize_email(email), User.deleted_at.is_(None))
    )


def assign_verified_email(user: User, email: str) -> None:
    """Raise `ConflictError` if another account took `email` after its code was sent.

    The error reveals that the address is registered, so the caller must have verified the code.
    """
    user.email = email
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ConflictError("This address already has an account.", code="email_taken") from None
        raise
