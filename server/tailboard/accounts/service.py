"""Changes that signed-in users make to their own account."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from tailboard.accounts.models import Role, User
from tailboard.accounts.users import assign_verified_email
from tailboard.auth import mail_content
from tailboard.auth.challenges import (
    ChallengeExpiredError,
    consume_challenge,
    delete_user_challenges,
    lock_challenge,
    start_challenge,
)
from tailboard.auth.models import Challenge, ChallengePurpose, DeviceSession
from tailboard.auth.passwords import verify_password
from tailboard.auth.service import replace_password
from tailboard.auth.sessions import list_sessions
from tailboard.database import db
from tailboard.errors import InvalidInputError
from tailboard.mail.tasks import MailContent, enqueue_mail


@dataclass(frozen=True)
class DeviceView:
    id: UUID
    name: str | None
    is_current: bool
    created_at: datetime
    last_used_at: datetime


def update_profile(
    user: User, *, display_name: str | None = None, role: Role | None = None, tz: str | None = None
) -> User:
    """Set the given values and keep the others."""
    user.display_name = display_name or user.display_name
    user.role = role or user.role
    user.tz = tz or user.tz
    db.session.commit()
    return user


def change_password(session: DeviceSession, password: str, new_password: str) -> None:
    confirm_password(session.user, password)
    replace_password(session.user, new_password, excluded_session_id=session.id)
    _commit_with_notice(session.user.email, mail_content.PASSWORD_CHANGED)


def start_email_change(user: User, email: str, password: str) -> Challenge:
    confirm_password(user, password)
    if email == user.email:
        raise InvalidInputError(errors={"email": ["This is already your address."]})
    return start_challenge(ChallengePurpose.EMAIL_CHANGE, email, user_id=user.id)


def complete_email_change(user: User, challenge_id: UUID, code: str) -> User:
    challenge = lock_challenge(challenge_id, [ChallengePurpose.EMAIL_CHANGE])
    if challenge.user_id != user.id:
        raise ChallengeExpiredError()
    consume_challenge(challenge, code)
    previous_email = user.email
    assign_verified_email(user, challenge.email)
    # Codes that went to the previous mailbox must stop working.
    delete_user_challenges(user.id)
    _commit_with_notice(previous_email, mail_content.EMAIL_CHANGED)
    return user


def list_devices(current_session: DeviceSession) -> list[DeviceView]:
    return [
        DeviceView(
            id=session.id,
            name=session.device_name,
            is_current=session.id == current_session.id,
            created_at=session.created_at,
            last_used_at=session.last_used_at,
        )
        for session in list_sessions(current_session.user_id)
    ]


def confirm_password(user: User, password: str) -> None:
    """Raise a field error for a wrong `password`. A 401 would make the app leave the signed-in screens."""
    if not verify_password(password, user.password_hash):
        message = "That isn't your current password."
        raise InvalidInputError(message, code="invalid_password", errors={"password": [message]})


def _commit_with_notice(recipient: str, notice: MailContent) -> None:
    """Enqueue first, so that a broker outage cancels the change instead of hiding it from `recipient`."""
    enqueue_mail(recipient, notice)
    db.session.commit()
