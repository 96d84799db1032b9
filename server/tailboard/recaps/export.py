from tailboard.accounts.models import User
from tailboard.billing.entitlements import get_entitlement
from tailboard.recaps.schemas import WeeklyRecapSchema
from tailboard.recaps.service import load_recaps_with_teasers


def export_recaps(user: User) -> list[object]:
    """A recap that the user could open while paid stays complete after expiry. Any other is a teaser."""
    expires_at = get_entitlement().expires_at
    recap_schema = WeeklyRecapSchema()
    return [
        recap_schema.dump(recap) if expires_at and recap.created_at <= expires_at else teaser
        for recap, teaser in load_recaps_with_teasers(user)
    ]
