import pytest

from tailboard.recaps.schemas import RecapPreviewSchema
from tests.support.billing import redeem_receipt
from tests.support.commands import run_command
from tests.support.records import build_check_in

TUESDAY = "2027-01-05T12:00Z"


@pytest.fixture
def free_account(create_account):
    account = create_account(TUESDAY, is_paid=False)
    account.log_calls(TUESDAY)
    account.sync_records(check_ins=[build_check_in(created_at=TUESDAY)])
    account.run_job("2027-01-11T12:00Z")
    return account


@pytest.fixture
def recap_path(free_account):
    return f"/recaps/{free_account.list_previews()[0]['id']}"


def test_free_user_receives_teaser(free_account):
    [teaser] = free_account.list_previews()

    assert (teaser["call_count"], teaser["shift_hours"], teaser["sleep_hours"]) == (1, None, None)


def test_paid_users_preview_repeats_the_values_of_the_recap(free_account):
    redeem_receipt(free_account.client)
    recap = free_account.get_latest_recap()
    values = recap | recap["stats"]["week"]

    [preview] = free_account.list_previews()

    assert preview == {name: values[name] for name in RecapPreviewSchema().fields}


def test_free_user_cannot_open_recap(free_account, recap_path):
    assert free_account.client.get(recap_path).status_code == 402


def test_free_users_export_holds_only_teasers(free_account):
    assert free_account.client.get("/export").json["weekly_recaps"] == free_account.list_previews()


def test_export_holds_full_recap_after_expiry(free_account):
    redeem_receipt(free_account.client)
    expected_recap = free_account.get_latest_recap()

    run_command("entitlements", "revoke", free_account.user.email)

    assert free_account.client.get("/export").json["weekly_recaps"] == [expected_recap]


def test_free_user_can_delete_recap(free_account, recap_path):
    free_account.client.delete(recap_path)

    assert free_account.list_previews() == []


def test_other_user_can_neither_read_nor_delete_recap(create_account, free_account, recap_path):
    other_client = create_account("2027-01-12T12:00Z").client

    response = other_client.get(recap_path)
    other_client.delete(recap_path)

    assert response.status_code == 404
    assert len(free_account.list_previews()) == 1
