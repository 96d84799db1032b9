"""Input fields for credentials."""

from typing import Any

from marshmallow import validate

from tailboard.accounts.users import normalize_email
from tailboard.fields import Text

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128
MAX_CODE_LENGTH = 32

# ASCII without quoting or comments, so that a mail library cannot parse it as a different address.
_EMAIL_PATTERN = r"^[a-z0-9!#$%&'*+/=^_`{|}~-]+(\.[a-z0-9!#$%&'*+/=^_`{|}~-]+)*@([a-z0-9-]+\.)+[a-z0-9-]{2,}$"


class Email(Text):
    def __init__(self) -> None:
        super().__init__(required=True, max_length=MAX_EMAIL_LENGTH)
        self.validators.append(validate.Regexp(_EMAIL_PATTERN, error="Enter a valid email address."))

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return normalize_email(super()._deserialize(value, *args, **kwargs))


class NewPassword(Text):
    def __init__(self) -> None:
        super().__init__(required=True, min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)


class CurrentPassword(Text):
    def __init__(self) -> None:
        super().__init__(required=True, min_length=1, max_length=MAX_PASSWORD_LENGTH)


class Code(Text):
    def __init__(self) -> None:
        super().__init__(required=True, min_length=1, max_length=MAX_CODE_LENGTH, strip=True)
