from http import HTTPStatus
from typing import Any
from uuid import UUID

from tailboard.accounts import deletion, schemas, service
from tailboard.accounts.models import User
from tailboard.api import Blueprint
from tailboard.auth.guard import get_current_session, get_current_user
from tailboard.auth.models import Challenge
from tailboard.auth.rate_limits import limit_password_checks_per_user
from tailboard.auth.schemas import ChallengeSchema
from tailboard.auth.sessions import revoke_session

blueprint = Blueprint("accounts", __name__, description="The signed-in user's profile, account and devices.")


@blueprint.get("/profile")
@blueprint.response(HTTPStatus.OK, schemas.UserSchema)
def get_profile() -> User:
    """Return the signed-in user."""
    return get_current_user()


@blueprint.patch("/profile")
@blueprint.arguments(schemas.ProfileUpdateSchema)
@blueprint.response(HTTPStatus.OK, schemas.UserSchema)
def update_profile(body: dict[str, Any]) -> User:
    """Change the display name, role or time zone. Omitted fields keep their values."""
    return service.update_profile(get_current_user(), **body)


@blueprint.post("/account/password")
@limit_password_checks_per_user
@blueprint.arguments(schemas.PasswordChangeSchema)
@blueprint.response(HTTPStatus.NO_CONTENT)
def change_password(body: dict[str, Any]) -> None:
    """Set a new password and sign every other device out."""
    service.change_password(get_current_session(), **body)


@blueprint.post("/account/email")
@limit_password_checks_per_user
@blueprint.arguments(schemas.EmailChangeRequestSchema)
@blueprint.response(HTTPStatus.OK, ChallengeSchema)
def start_email_change(body: dict[str, Any]) -> Challenge:
    """Email a code to the new address."""
    return service.start_email_change(get_current_user(), **body)


@blueprint.post("/account/email/verify")
@blueprint.arguments(schemas.EmailChangeSchema)
@blueprint.response(HTTPStatus.OK, schemas.UserSchema)
def complete_email_change(body: dict[str, Any]) -> User:
    """Switch to the new address and notify the previous one."""
    return service.complete_email_change(get_current_user(), **body)


@blueprint.delete("/account")
@limit_password_checks_per_user
@blueprint.arguments(schemas.AccountDeletionSchema)
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_account(body: dict[str, Any]) -> None:
    """Sign every device out and queue the erasure of the account's data."""
    deletion.delete_account(get_current_user(), **body)


@blueprint.get("/devices")
@blueprint.response(HTTPStatus.OK, schemas.DeviceSchema(many=True))
def list_devices() -> list[service.DeviceView]:
    """List the signed-in devices, most recently used first."""
    return service.list_devices(get_current_session())


@blueprint.delete("/devices/<uuid:device_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def revoke_device(device_id: UUID) -> None:
    """Sign one device out."""
    revoke_session(get_current_user().id, device_id)
