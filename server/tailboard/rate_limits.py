"""Request limits, counted in Redis. A limit applies per client unless it sets `key_func`."""

from ipaddress import AddressValueError, IPv6Address, IPv6Network

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from tailboard.auth.guard import get_current_user
from tailboard.config import Config
from tailboard.redis_client import REDIS_TIMEOUT_OPTIONS

IPV6_PREFIX_LENGTH = 64


def get_client_key() -> str:
    """Return the client's IPv4 address, or its IPv6 prefix, within which it can choose any address."""
    remote_address = get_remote_address()
    try:
        address = IPv6Address(remote_address)
    except AddressValueError:
        return remote_address
    return str(address.ipv4_mapped or IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))


limiter = Limiter(get_client_key)


def init_rate_limits(app: Flask, config: Config) -> None:
    app.config.update(
        RATELIMIT_ENABLED=config.rate_limits_enabled,
        RATELIMIT_STORAGE_URI=config.redis_url,
        RATELIMIT_STORAGE_OPTIONS={"key_prefix": f"{config.redis_key_prefix}limits", **REDIS_TIMEOUT_OPTIONS},
    )
    limiter.init_app(app)


def get_user_key() -> str:
    """The `key_func` of a limit that applies per signed-in user."""
    return str(get_current_user().id)
