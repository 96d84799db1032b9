"""The stand-ins that the dev entry point hands to `create_app`."""

from dev.billing import SandboxReceiptVerifier
from dev.companion.model import CannedCompanionModel
from dev.push import LoggingPushSender
from tailboard.services import Services


def create_dev_services() -> Services:
    return Services(
        companion_model=CannedCompanionModel(),
        push_sender=LoggingPushSender(),
        receipt_verifier=SandboxReceiptVerifier(),
    )
