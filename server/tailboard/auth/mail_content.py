"""The text of each email about an account."""

from dataclasses import replace

from tailboard.auth.codes import CODE_LIFETIME_MINUTES
from tailboard.auth.models import ChallengePurpose
from tailboard.mail.tasks import MailContent

_CODE_PARAGRAPHS = "{code}\n\nIt expires in {minutes} minutes. Tailboard will never ask you to share it.\n\n"
_IGNORE_SENTENCE = "If this wasn't you, you can ignore this email."

_CODE_TEMPLATES = {
    ChallengePurpose.REGISTRATION: MailContent(
        "Confirm your email for Tailboard",
        f"Enter this code in Tailboard to create your account:\n\n{_CODE_PARAGRAPHS}{_IGNORE_SENTENCE}",
    ),
    ChallengePurpose.SIGN_IN: MailContent(
        "Your Tailboard sign-in code",
        f"Enter this code in Tailboard to sign in:\n\n{_CODE_PARAGRAPHS}"
        "If this wasn't you, someone else knows your password. Change it in Settings.",
    ),
    ChallengePurpose.PASSWORD_RESET: MailContent(
        "Reset your Tailboard password",
        f"Enter this code in Tailboard to choose a new password:\n\n{_CODE_PARAGRAPHS}{_IGNORE_SENTENCE}",
    ),
    ChallengePurpose.EMAIL_CHANGE: MailContent(
        "Confirm your new email for Tailboard",
        f"Enter this code in Tailboard to start using this address:\n\n{_CODE_PARAGRAPHS}{_IGNORE_SENTENCE}",
    ),
}

ADDRESS_ALREADY_REGISTERED = MailContent(
    "You already have a Tailboard account",
    "This address was just entered for another Tailboard account, but it already has one. Sign in with it "
    f"instead. You can reset your password from the sign-in screen.\n\n{_IGNORE_SENTENCE}",
)

ADDRESS_NOT_REGISTERED = MailContent(
    "No Tailboard account uses this address",
    "A password reset was requested for this address, but it has no Tailboard account. You may have "
    f"signed up with a different one.\n\n{_IGNORE_SENTENCE}",
)

PASSWORD_CHANGED = MailContent(
    "Your Tailboard password was changed",
    "Your password was just changed, and your other devices were signed out.\n\n"
    "If this wasn't you, reset your password from the sign-in screen now.",
)

# It omits the new address, because an employer may control the old mailbox.
EMAIL_CHANGED = MailContent(
    "Your Tailboard email was changed",
    "Your Tailboard account no longer uses this address.\n\n"
    "If this wasn't you, reply to this email right away.",
)


def build_code_mail(purpose: ChallengePurpose, code: str) -> MailContent:
    template = _CODE_TEMPLATES[purpose]
    return replace(template, body=template.body.format(code=code, minutes=CODE_LIFETIME_MINUTES))
