"""Registration, sign-in and password reset.

Each does the same work and gives the same response whether or not the address is registered.
"""

from uuid import UUID, uuid4

from tailboard.accounts.models import User
from tailboard.accounts.users import assign_verified_email, find_user_by_email
from tailboard.auth.challenges import (
    consume_challenge,
    delete_user_challenges,
    lock_challenge,
    start_challenge,
)
from tailboard.auth.models import Challenge, ChallengePurpose
from tailboard.auth.passwords import hash_password, verify_password
from tailboard.auth.sessions import SessionGrant, create_session, delete_user_sessions
from tailboard.auth.tokens import find_lost_user_id
from tailboard.database import db
from tailboard.errors import UnauthorizedError


def start_registration(email: str, password: str) -> Challenge:
    return start_challenge(ChallengePurpose.REGISTRATION, email, password_hash=hash_password(password))


def start_sign_in(email: str, password: str) -> Challenge:
    user = find_user_by_email(email)
    # Returns the connection to the pool, which a burst of sign-ins waiting for Argon2 would exhaust.
    db.session.commit()
    is_password_correct = verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise UnauthorizedError("That email and password don't match.", code="invalid_credentials")
    return start_challenge(ChallengePurpose.SIGN_IN, email, user_id=user.id)


def verify_code(
    challenge_id: UUID, code: str, device_name: str | None = None, recovery_token: str | None = None
) -> SessionGrant:
    challenge = lock_challenge(challenge_id, [ChallengePurpose.REGISTRATION, ChallengePurpose.SIGN_IN])
    consume_challenge(challenge, code)
    return create_session(challenge.user_id or _create_user(challenge, recovery_token).id, device_name)


def start_password_reset(email: str) -> Challenge:
    user = find_user_by_email(email)
    return start_challenge(ChallengePurpose.PASSWORD_RESET, email, user_id=user.id if user else None)


def complete_password_reset(
    challenge_id: UUID, code: str, new_password: str, device_name: str | None = None
) -> SessionGrant:
    challenge = lock_challenge(challenge_id, [ChallengePurpose.PASSWORD_RESET])
    consume_challenge(challenge, code)
    user = db.session.get_one(User, challenge.user_id)
    replace_password(user, new_password)
    return create_session(user.id, device_name)


def replace_password(user: User, new_password: str, *, excluded_session_id: UUID | None = None) -> None:
    """Set the password and revoke whatever the previous one gave access to. The caller commits."""
    user.password_hash = hash_password(new_password)
    delete_user_challenges(user.id)
    delete_user_sessions(user.id, excluded_session_id=excluded_session_id)


def _create_user(challenge: Challenge, recovery_token: str | None) -> User:
    """Devices store a logbook by user id, so reusing a lost account's id lets them upload it again."""
    lost_user_id = find_lost_user_id(recovery_token) if recovery_token else None
    user = User(id=lost_user_id or uuid4(), password_hash=challenge.password_hash)
    assign_verified_email(user, challenge.email)
    return user
