from dataclasses import dataclass

from celery import shared_task
from celery.exceptions import SoftTimeLimitExceeded

from tailboard.mail.smtp import deliver_mail

# Also ends a delivery to a server that answers each command just within the socket timeout.
TIME_LIMIT_SECONDS = 15
# With delays of 2, 4, 8, 16, 32, then 60 seconds, the retries span the 10 minutes that a code is valid.
MAX_RETRY_COUNT = 14


@dataclass(frozen=True)
class MailContent:
    subject: str
    body: str


def enqueue_mail(recipient: str, content: MailContent) -> None:
    send_mail.delay(recipient, content.subject, content.body)


@shared_task(
    # smtplib's and ssl's exceptions derive from OSError.
    autoretry_for=(OSError, SoftTimeLimitExceeded),
    max_retries=MAX_RETRY_COUNT,
    retry_backoff=2,
    retry_backoff_max=60,
    retry_jitter=False,
    soft_time_limit=TIME_LIMIT_SECONDS,
)
def send_mail(recipient: str, subject: str, body: str) -> None:
    deliver_mail(recipient, subject, body)
