"""The parts of an export besides the logbook. Import ignores them, so a file grants no role or membership."""

from collections.abc import Callable

from tailboard.accounts.export import export_devices
from tailboard.accounts.models import User
from tailboard.accounts.schemas import UserSchema
from tailboard.billing.export import export_entitlement
from tailboard.chat.export import export_messages
from tailboard.communities.export import export_memberships
from tailboard.companion.export import export_ai_messages
from tailboard.moderation.export import export_blocked_users, export_reports
from tailboard.recaps.export import export_recaps
from tailboard.sharing.export import export_replies, export_shared_calls
from tailboard.support.export import export_support_requests

# Each function returns JSON-compatible data that belongs to the user, and nothing that others wrote.
EXPORT_SECTIONS: dict[str, Callable[[User], object]] = {
    "profile": UserSchema().dump,
    "devices": export_devices,
    "communities": export_memberships,
    "shared_calls": export_shared_calls,
    "replies": export_replies,
    "messages": export_messages,
    "support_requests": export_support_requests,
    "blocked_users": export_blocked_users,
    "reports": export_reports,
    "entitlement": export_entitlement,
    "ai_messages": export_ai_messages,
    "weekly_recaps": export_recaps,
}
