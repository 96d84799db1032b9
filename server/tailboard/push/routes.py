from http import HTTPStatus

from tailboard.api import Blueprint
from tailboard.auth.guard import get_current_session
from tailboard.push import service
from tailboard.push.schemas import PushTokenInputSchema

blueprint = Blueprint("push", __name__, description="Push registration of the signed-in device.")


@blueprint.put("/push-token")
@blueprint.arguments(PushTokenInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def register_push_token(token: str) -> None:
    """Register this device for pushes, replacing its previous token."""
    service.register_push_token(get_current_session().id, token)


@blueprint.delete("/push-token")
@blueprint.response(HTTPStatus.NO_CONTENT)
def unregister_push_token() -> None:
    """Stop pushes to this device."""
    service.unregister_push_token(get_current_session().id)
