import pytest


def test_get_profile_returns_only_public_fields(owner_client):
    response = owner_client.get("/profile")

    assert set(response.json) == {"id", "email", "display_name", "role", "tz", "is_supporter", "created_at"}


def test_update_profile_stores_onboarding_values(owner_client):
    values = {"display_name": "Sam", "role": "emt", "tz": "America/Denver"}

    owner_client.patch("/profile", json=values)

    assert owner_client.get("/profile").json.items() >= values.items()


def test_update_profile_keeps_omitted_fields(owner, owner_client):
    response = owner_client.patch("/profile", json={"role": "student"})

    assert (response.json["display_name"], response.json["tz"]) == (owner.display_name, owner.tz)


def test_update_profile_does_not_change_other_user(owner_client, other_user, other_user_client):
    owner_client.patch("/profile", json={"display_name": "Sam"})

    assert other_user_client.get("/profile").json["display_name"] == other_user.display_name


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("display_name", "   "),
        ("display_name", "a" * 81),
        ("role", "chief"),
        ("role", None),
        ("tz", "Mars/Olympus"),
        ("tz", "../etc"),
        ("is_supporter", True),
    ],
)
def test_update_profile_returns_field_error_for_invalid_value(owner_client, field_name, value):
    response = owner_client.patch("/profile", json={field_name: value})

    assert response.status_code == 422
    assert list(response.json["errors"]) == [field_name]
