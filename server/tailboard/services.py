"""External services, which the entry point hands to `create_app`."""

from dataclasses import dataclass

from flask import Flask, current_app

from tailboard.push.sender import DisabledPushSender, PushSender


@dataclass(frozen=True, kw_only=True)
class Services:
    """One field per interface whose implementation differs between production, development and tests."""

    push_sender: PushSender


def create_production_services() -> Services:
    return Services(push_sender=DisabledPushSender())


def init_services(app: Flask, services: Services) -> None:
    app.extensions["tailboard.services"] = services


def get_services() -> Services:
    services: Services = current_app.extensions["tailboard.services"]
    return services
