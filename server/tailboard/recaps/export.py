from tailboard.accounts.models import User
from tailboard.billing.entitlements import get_entitlement
from tailboard.recaps.schemas import RecapPreviewSchema, WeeklyRecapSchema
from tailboard.recaps.service import build_preview, load_recaps


def export_recaps(user: User) -> list[object]:
    """A recap that the user could open while paid stays complete after expiry. Any other is a teaser."""
    expires_at = get_entitlement().expires_at
    recap_schema, preview_schema = WeeklyRecapSchema(), RecapPreviewSchema()
    return [
        recap_schema.dump(recap)
        if expires_at and recap.created_at <= expires_at
        else preview_schema.dump(
            build_preview(recap.id, recap.week_start, recap.stats["week"], is_teaser=True)
        )
        for recap in load_recaps(user)
        if recap.stats
    ]
