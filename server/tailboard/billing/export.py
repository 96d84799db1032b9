from tailboard.accounts.models import User
from tailboard.billing.entitlements import get_entitlement
from tailboard.billing.schemas import EntitlementSchema


def export_entitlement(_user: User) -> object:
    return EntitlementSchema().dump(get_entitlement())
