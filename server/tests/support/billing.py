import json
from datetime import timedelta
from uuid import uuid4

from tailboard.clock import format_timestamp, get_current_time


def build_receipt(*, day_count=30, is_trial=False, **overrides):
    """Return a sandbox receipt that expires in `day_count` days."""
    expires_at = format_timestamp(get_current_time() + timedelta(days=day_count))
    defaults = {
        "subscription_id": str(uuid4()),
        "plan": "annual",
        "trial_ends": expires_at if is_trial else None,
        "expires_at": expires_at,
    }
    return json.dumps(defaults | overrides)


def redeem_receipt(client, **options):
    return client.post("/entitlement/receipts", json={"receipt": build_receipt(**options)})


def get_tier(client):
    return client.get("/entitlement").json["tier"]
