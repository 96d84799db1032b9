"""Requires a session token on every endpoint that is not listed as public."""

from uuid import UUID

from flask import Flask, g, request
from flask_jwt_extended import JWTManager
from jwt import Key

from tailboard.accounts.models import User
from tailboard.auth.models import DeviceSession
from tailboard.auth.sessions import find_active_session
from tailboard.auth.tokens import find_lost_user_id, read_claims
from tailboard.config import Config
from tailboard.errors import UnauthorizedError
from tailboard.row_security import bind_user

PUBLIC_ENDPOINTS = frozenset(
    {
        "auth.complete_password_reset",
        "auth.resend_code",
        "auth.start_password_reset",
        "auth.start_registration",
        "auth.start_sign_in",
        "auth.verify_code",
        "health.get_health",
    }
)

# Tolerates clock differences between the server that issued a token and the one that reads it.
CLOCK_SKEW_SECONDS = 60


def init_authentication(app: Flask, config: Config) -> None:
    app.config.update(
        JWT_SECRET_KEY=Key.from_secret(config.secret_key, "HS256"),
        JWT_DECODE_LEEWAY=CLOCK_SKEW_SECONDS,
        JWT_COOKIE_CSRF_PROTECT=False,
    )
    JWTManager(app)
    app.before_request(_authenticate_request)


def authenticate_token(token: str) -> DeviceSession:
    """Make the owner of `token` the current user of this app context, or raise `UnauthorizedError`."""
    claims = read_claims(token)
    if "sid" not in claims:
        raise UnauthorizedError()
    # Binding the signed subject before the lookup opens the transaction saves a statement per request.
    user_id = UUID(claims["sub"])
    bind_user(user_id)
    session = find_active_session(user_id, UUID(claims["sid"]))
    if session is None:
        raise UnauthorizedError(code="account_lost" if find_lost_user_id(token) else None)
    g.device_session = session
    return session


def get_current_session() -> DeviceSession:
    session: DeviceSession = g.device_session
    return session


def get_current_user() -> User:
    return get_current_session().user


def _authenticate_request() -> None:
    # Flask answers unmatched URLs and OPTIONS itself, without calling a view.
    if request.endpoint is None or request.method == "OPTIONS" or request.endpoint in PUBLIC_ENDPOINTS:
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError()
    authenticate_token(authorization.token)
