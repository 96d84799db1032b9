from http import HTTPStatus
from typing import Any

from tailboard.api import Blueprint
from tailboard.auth import challenges, rate_limits, schemas, service, sessions
from tailboard.auth.guard import get_current_session, get_current_user
from tailboard.auth.models import Challenge
from tailboard.auth.sessions import SessionGrant

blueprint = Blueprint("auth", __name__, url_prefix="/auth", description="Two-step sign-in and sessions.")


@blueprint.post("/register")
@rate_limits.limit_per_client
@rate_limits.limit_mail_per_email
@rate_limits.limit_mail_per_email_and_client
@blueprint.arguments(schemas.RegistrationSchema)
@blueprint.response(HTTPStatus.OK, schemas.ChallengeSchema)
def start_registration(body: dict[str, Any]) -> Challenge:
    """Email a code that creates the account when it is verified."""
    return service.start_registration(**body)


@blueprint.post("/password")
@rate_limits.limit_per_client
@rate_limits.limit_wrong_passwords_per_email
@rate_limits.limit_wrong_passwords_per_email_and_client
@blueprint.arguments(schemas.CredentialsSchema)
@blueprint.response(HTTPStatus.OK, schemas.ChallengeSchema)
def start_sign_in(body: dict[str, Any]) -> Challenge:
    """Check the password and email a sign-in code."""
    return service.start_sign_in(**body)


@blueprint.post("/verify")
@rate_limits.limit_per_client
@blueprint.arguments(schemas.CodeVerificationSchema)
@blueprint.response(HTTPStatus.OK, schemas.SessionSchema)
def verify_code(body: dict[str, Any]) -> SessionGrant:
    """Exchange a registration or sign-in code for a session.

    A wrong code returns 422 with `attempts_left`. The fifth returns 423 with `retry_at`.
    """
    return service.verify_code(**body)


@blueprint.post("/resend")
@rate_limits.limit_per_client
@rate_limits.limit_mail_per_challenge
@blueprint.arguments(schemas.CodeResendSchema)
@blueprint.response(HTTPStatus.OK, schemas.ChallengeSchema)
def resend_code(body: dict[str, Any]) -> Challenge:
    """Email a new code for a challenge of any purpose. The previous code stops working."""
    return challenges.resend_code(**body)


@blueprint.post("/password-reset")
@rate_limits.limit_per_client
@rate_limits.limit_mail_per_email
@rate_limits.limit_mail_per_email_and_client
@blueprint.arguments(schemas.PasswordResetRequestSchema)
@blueprint.response(HTTPStatus.OK, schemas.ChallengeSchema)
def start_password_reset(body: dict[str, Any]) -> Challenge:
    """Email a 10-character reset code."""
    return service.start_password_reset(**body)


@blueprint.post("/password-reset/verify")
@rate_limits.limit_per_client
@blueprint.arguments(schemas.PasswordResetSchema)
@blueprint.response(HTTPStatus.OK, schemas.SessionSchema)
def complete_password_reset(body: dict[str, Any]) -> SessionGrant:
    """Set a new password, sign this device in and sign every other device out."""
    return service.complete_password_reset(**body)


@blueprint.post("/renew")
@blueprint.response(HTTPStatus.OK, schemas.SessionSchema)
def renew_session() -> SessionGrant:
    """Extend this device's session to 90 days from now, and return a token that lasts as long."""
    return sessions.renew_session(get_current_session())


@blueprint.post("/sign-out")
@blueprint.response(HTTPStatus.NO_CONTENT)
def sign_out() -> None:
    """Revoke this device's session."""
    sessions.revoke_session(get_current_user().id, get_current_session().id)
