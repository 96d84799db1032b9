"""External services, which the entry point hands to `create_app`."""

from dataclasses import dataclass

from flask import Flask, current_app

from tailboard.billing.receipts import DisabledReceiptVerifier, ReceiptVerifier
from tailboard.companion.http_model import HttpCompanionModel
from tailboard.companion.language_model import CompanionModel, DisabledCompanionModel
from tailboard.config import Config
from tailboard.push.sender import DisabledPushSender, PushSender


@dataclass(frozen=True, kw_only=True)
class Services:
    """One field per interface whose implementation differs between production, development and tests."""

    companion_model: CompanionModel
    push_sender: PushSender
    receipt_verifier: ReceiptVerifier


def create_production_services(config: Config) -> Services:
    return Services(
        companion_model=HttpCompanionModel(config.companion)
        if config.companion
        else DisabledCompanionModel(),
        push_sender=DisabledPushSender(),
        receipt_verifier=DisabledReceiptVerifier(),
    )


def init_services(app: Flask, services: Services) -> None:
    app.extensions["tailboard.services"] = services


def get_services() -> Services:
    services: Services = current_app.extensions["tailboard.services"]
    return services
