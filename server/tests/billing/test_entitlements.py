import json
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import BytesIO

import pytest

from tailboard.services import create_production_services, init_services
from tests.support.billing import get_tier, redeem_receipt
from tests.support.commands import run_command

PAID_ENTITLEMENT = {"tier": "pro", "plan": "annual", "expires_at": "2199-01-01T00:00:00.000Z"}


def test_new_account_is_free_with_trial_available(owner_client):
    entitlement = owner_client.get("/entitlement").json

    assert (entitlement["tier"], entitlement["is_trial_available"]) == ("free", True)


def test_trial_receipt_grants_paid_tier_and_uses_trial(owner_client):
    entitlement = redeem_receipt(owner_client, day_count=7, is_trial=True).json

    assert (entitlement["tier"], entitlement["is_trial_available"]) == ("pro", False)


def test_tier_returns_to_free_at_expiry(clock, owner_client):
    redeem_receipt(owner_client, day_count=7)

    clock.shift(timedelta(days=7))

    assert get_tier(owner_client) == "free"


def test_renewal_extends_subscription(clock, owner_client):
    redeem_receipt(owner_client, subscription_id="renewed", day_count=7)
    clock.shift(timedelta(days=8))

    redeem_receipt(owner_client, subscription_id="renewed")

    assert get_tier(owner_client) == "pro"


def test_expired_receipt_does_not_end_another_subscription(owner_client):
    redeem_receipt(owner_client)

    assert redeem_receipt(owner_client, day_count=-1).json["tier"] == "pro"


def test_trial_can_be_restored(owner_client):
    redeem_receipt(owner_client, subscription_id="trial", is_trial=True)

    assert redeem_receipt(owner_client, subscription_id="trial", is_trial=True).json["tier"] == "pro"


def test_second_trial_is_refused(owner_client):
    redeem_receipt(owner_client, day_count=-1, is_trial=True)

    response = redeem_receipt(owner_client, is_trial=True)

    assert response.json["code"] == "trial_used"
    assert get_tier(owner_client) == "free"


def test_receipt_serves_one_of_two_concurrent_accounts(owner_client, other_user_client):
    clients = [owner_client, other_user_client]

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda client: redeem_receipt(client, subscription_id="same"), clients))

    assert {response.json.get("code") for response in responses} == {None, "receipt_in_use"}
    assert sorted(map(get_tier, clients)) == ["free", "pro"]


def test_operator_grants_paid_tier(owner, owner_client, other_user_client):
    run_command("entitlements", "grant", owner.email, "--days", "30")

    assert (get_tier(owner_client), get_tier(other_user_client)) == ("pro", "free")


def test_operator_revokes_paid_tier(owner, owner_client, other_user_client):
    redeem_receipt(owner_client)
    redeem_receipt(other_user_client)

    run_command("entitlements", "revoke", owner.email)

    assert (get_tier(owner_client), get_tier(other_user_client)) == ("free", "pro")


class TestWithProductionServices:
    @pytest.fixture(autouse=True)
    def production_services(self, app, app_context, config):
        init_services(app, create_production_services(config))

    def test_sandbox_receipt_is_refused(self, owner_client):
        response = redeem_receipt(owner_client)

        assert response.json["code"] == "invalid_receipt"
        assert get_tier(owner_client) == "free"

    @pytest.mark.parametrize("method", ["POST", "PUT", "PATCH"])
    @pytest.mark.parametrize("path", ["/entitlement", "/entitlement/receipts", "/profile", "/sync"])
    def test_entitlement_fields_are_refused(self, owner_client, method, path):
        response = owner_client.open(path, method=method, json=PAID_ENTITLEMENT)

        assert response.status_code in (405, 422)
        assert get_tier(owner_client) == "free"

    def test_import_ignores_entitlement(self, owner_client):
        content = json.dumps(owner_client.get("/export").json | {"entitlement": PAID_ENTITLEMENT}).encode()

        response = owner_client.post("/import", data={"file": (BytesIO(content), "export.json")})

        assert response.status_code == 200
        assert get_tier(owner_client) == "free"
