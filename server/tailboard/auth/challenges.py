"""Sends the code of a challenge and checks it, with a lockout after repeated wrong codes."""

import hmac
import secrets
from collections.abc import Collection
from datetime import timedelta
from typing import NoReturn
from uuid import UUID, uuid4

from sqlalchemy import delete, select

from tailboard.accounts.models import User
from tailboard.accounts.users import find_user_by_email
from tailboard.auth import mail_content
from tailboard.auth.codes import CODE_LIFETIME_MINUTES, generate_code, hash_code
from tailboard.auth.models import Challenge, ChallengePurpose
from tailboard.clock import get_current_time
from tailboard.database import db
from tailboard.errors import InvalidInputError, LockedError
from tailboard.mail.tasks import MailContent, enqueue_mail

CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
# Longer than a lockout, so that the user can request a new code when one ends.
CHALLENGE_LIFETIME = timedelta(hours=1)
MAX_FAILED_CODE_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=15)


class ChallengeExpiredError(InvalidInputError):
    code = "challenge_expired"
    message = "That code is no longer valid. Go back and start again."


def start_challenge(
    purpose: ChallengePurpose, email: str, *, user_id: UUID | None = None, password_hash: str | None = None
) -> Challenge:
    challenge = Challenge(
        id=uuid4(),
        purpose=purpose,
        email=email,
        user_id=user_id,
        password_hash=password_hash,
        expires_at=get_current_time() + CHALLENGE_LIFETIME,
    )
    _send_code(challenge)
    return challenge


def resend_code(challenge_id: UUID) -> Challenge:
    """Replace the code. The count of wrong codes is kept."""
    challenge = lock_challenge(challenge_id, list(ChallengePurpose))
    if get_current_time() + CODE_LIFETIME > challenge.expires_at:
        raise ChallengeExpiredError()
    _send_code(challenge)
    return challenge


def lock_challenge(challenge_id: UUID, purposes: Collection[ChallengePurpose]) -> Challenge:
    """Lock the challenge and its user for the transaction, so that concurrent attempts are all counted.

    The user is locked first, as in every transaction that changes both, which prevents deadlocks.
    """
    db.session.execute(
        select(User.id)
        .join(Challenge)
        .where(Challenge.id == challenge_id)
        .with_for_update(of=User, key_share=True)
    )
    challenge = db.session.get(Challenge, challenge_id, with_for_update=True)
    if challenge is None or challenge.purpose not in purposes or challenge.expires_at <= get_current_time():
        raise ChallengeExpiredError()
    return challenge


def consume_challenge(challenge: Challenge, code: str) -> None:
    """Delete a locked `challenge` in the caller's transaction, or raise unless `code` is its valid code."""
    counter = _get_attempt_counter(challenge)
    _check_lockout(counter)
    if challenge.code_sent_at + CODE_LIFETIME <= get_current_time():
        raise InvalidInputError("That code has expired. Ask for a new one.", code="code_expired")
    if not hmac.compare_digest(hash_code(challenge.id, code), challenge.code_hash):
        _reject_code(counter)
    counter.failed_code_count = 0
    db.session.delete(challenge)


def delete_user_challenges(user_id: UUID) -> None:
    db.session.execute(delete(Challenge).where(Challenge.user_id == user_id))


def _send_code(challenge: Challenge) -> None:
    _check_lockout(_get_attempt_counter(challenge))
    refusal = _find_refusal(challenge)
    # The code of a refused challenge is never sent. The challenge otherwise behaves like any other.
    code = secrets.token_hex() if refusal else generate_code(challenge.purpose)
    challenge.code_hash = hash_code(challenge.id, code)
    challenge.code_sent_at = get_current_time()
    db.session.add(challenge)
    db.session.commit()
    enqueue_mail(challenge.email, refusal or mail_content.build_code_mail(challenge.purpose, code))


def _find_refusal(challenge: Challenge) -> MailContent | None:
    """Return the mail that replaces the code for an ineligible address. The response is unaffected."""
    is_registered = find_user_by_email(challenge.email) is not None
    if challenge.purpose in (ChallengePurpose.REGISTRATION, ChallengePurpose.EMAIL_CHANGE):
        return mail_content.ADDRESS_ALREADY_REGISTERED if is_registered else None
    return None if is_registered else mail_content.ADDRESS_NOT_REGISTERED


def _get_attempt_counter(challenge: Challenge) -> User | Challenge:
    """Only a sign-in counts against the account, so that nobody can lock it without its password."""
    if challenge.purpose is ChallengePurpose.SIGN_IN:
        return db.session.get_one(User, challenge.user_id)
    return challenge


def _check_lockout(counter: User | Challenge) -> None:
    if counter.locked_until and counter.locked_until > get_current_time():
        raise LockedError(retry_at=counter.locked_until)


def _reject_code(counter: User | Challenge) -> NoReturn:
    counter.failed_code_count += 1
    attempts_left = MAX_FAILED_CODE_COUNT - counter.failed_code_count
    if attempts_left == 0:
        counter.failed_code_count = 0
        counter.locked_until = get_current_time() + LOCKOUT_DURATION
    db.session.commit()
    _check_lockout(counter)
    message = "That code isn't right."
    raise InvalidInputError(
        message, code="invalid_code", errors={"code": [message]}, attempts_left=attempts_left
    )
