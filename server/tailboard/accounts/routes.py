from http import HTTPStatus
from typing import Any

from tailboard.accounts import service
from tailboard.accounts.models import User
from tailboard.accounts.schemas import ProfileUpdateSchema, UserSchema
from tailboard.api import Blueprint
from tailboard.auth.guard import get_current_user

blueprint = Blueprint("accounts", __name__, description="The signed-in user's profile and account.")


@blueprint.get("/profile")
@blueprint.response(HTTPStatus.OK, UserSchema)
def get_profile() -> User:
    """Return the signed-in user."""
    return get_current_user()


@blueprint.patch("/profile")
@blueprint.arguments(ProfileUpdateSchema)
@blueprint.response(HTTPStatus.OK, UserSchema)
def update_profile(body: dict[str, Any]) -> User:
    """Change the display name, role or time zone. Omitted fields keep their values."""
    return service.update_profile(get_current_user(), **body)
