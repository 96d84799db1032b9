import secrets
import unicodedata

JOIN_CODE_LENGTH = 8
# Omits the look-alike groups 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
JOIN_CODE_ALPHABET = "34679ACDEFGHJKMNPRTWXY"


def generate_join_code() -> str:
    return "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))


def normalize_join_code(text: str) -> str:
    """Drop case, spaces, dashes and the invisible characters that come with a pasted code."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text))).upper()
