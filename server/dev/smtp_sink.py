"""A loopback SMTP server that delivers nothing. It stores each message and prints its code."""

import email
import email.policy
import re
from collections.abc import Iterator
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.mailbox import Mailbox, StoredMail
from tailboard.config import Config

START_TIMEOUT_SECONDS = 60

_CODE_LINE = re.compile(r"^(\d{6}|[A-Z2-9]{10})$", re.MULTILINE)


def find_code(mail_body: str) -> str | None:
    match = _CODE_LINE.search(mail_body)
    return match[0] if match else None


class SinkHandler:
    def __init__(self, mailbox: Mailbox) -> None:
        self._mailbox = mailbox

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(envelope.original_content or b"", policy=email.policy.default)
        mail = StoredMail(subject=message["Subject"], body=message.get_content().replace("\r\n", "\n"))
        for recipient in envelope.rcpt_tos:
            self._mailbox.add_mail(recipient, mail)
            print(f"Mail to {recipient}: {mail['subject']}  {find_code(mail['body']) or ''}", flush=True)
        return "250 OK"


@contextmanager
def run_smtp_sink(config: Config) -> Iterator[None]:
    controller = Controller(
        SinkHandler(Mailbox(config)),
        hostname=config.mail.host,
        port=config.mail.port,
        server_hostname="localhost",
        ready_timeout=START_TIMEOUT_SECONDS,
    )
    controller.start()
    try:
        yield
    finally:
        controller.stop()
