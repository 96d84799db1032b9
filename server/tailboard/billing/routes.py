from http import HTTPStatus

from tailboard.api import Blueprint
from tailboard.auth.guard import get_current_user
from tailboard.billing import entitlements, subscriptions
from tailboard.billing.entitlements import Entitlement
from tailboard.billing.schemas import EntitlementSchema, ReceiptInputSchema
from tailboard.rate_limits import get_user_key, limiter

blueprint = Blueprint("billing", __name__, description="The paid tier.")


@blueprint.get("/entitlement")
@blueprint.response(HTTPStatus.OK, EntitlementSchema)
def get_entitlement() -> Entitlement:
    """Return the user's tier and its expiry."""
    return entitlements.get_entitlement()


@blueprint.post("/entitlement/receipts")
@limiter.limit("30/hour", key_func=get_user_key)
@blueprint.arguments(ReceiptInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, EntitlementSchema)
def redeem_receipt(receipt: str) -> Entitlement:
    """Verify a store receipt and apply it to the user's entitlement."""
    return subscriptions.redeem_receipt(get_current_user().id, receipt)
