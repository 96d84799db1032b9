"""One-time codes."""

import hmac
import re
import secrets
import string
from uuid import UUID

from tailboard.auth.models import ChallengePurpose
from tailboard.config import get_config

CODE_LIFETIME_MINUTES = 10
CODE_LENGTH = 6
# A reset code is the only factor, so it is longer. Its alphabet omits look-alikes: 0, O, 1, I and L.
RESET_CODE_LENGTH = 10
RESET_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

_SEPARATORS = re.compile(r"\W")


def generate_code(purpose: ChallengePurpose) -> str:
    if purpose is ChallengePurpose.PASSWORD_RESET:
        return "".join(secrets.choice(RESET_CODE_ALPHABET) for _ in range(RESET_CODE_LENGTH))
    return "".join(secrets.choice(string.digits) for _ in range(CODE_LENGTH))


def hash_code(challenge_id: UUID, code: str) -> str:
    """Ignore the case of `code`, and spaces or punctuation that were typed or pasted with it."""
    return compute_keyed_hash(f"code:{challenge_id}:{_SEPARATORS.sub('', code).upper()}")


def compute_keyed_hash(value: str) -> str:
    """Hash a guessable `value` so that it cannot be recovered without `Config.secret_key`."""
    return hmac.new(get_config().secret_key.encode(), value.encode(), "sha256").hexdigest()
