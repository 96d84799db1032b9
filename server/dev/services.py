"""The stand-ins that the dev entry point hands to `create_app`."""

from dev.push import LoggingPushSender
from tailboard.services import Services


def create_dev_services() -> Services:
    return Services(push_sender=LoggingPushSender())
