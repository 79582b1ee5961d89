import pytest


def test_new_account_has_default_settings(client, owner, owner_headers):
    assert client.get("/account", headers=owner_headers).json() == {
        "id": str(owner.id),
        "display_name": "Maya",
        "email": "maya@example.com",
        "default_grace_min": 30,
        "reminder_leads_min": [60, 15],
        "is_weather_enabled": True,
    }


@pytest.mark.parametrize(
    "changes",
    [
        {"display_name": "Maya Lund"},
        {"default_grace_min": 0},
        {"reminder_leads_min": []},
        {"is_weather_enabled": False},
    ],
    ids=str,
)
def test_update_changes_only_the_given_field(client, owner_headers, changes):
    original_account = client.get("/account", headers=owner_headers).json()

    client.patch("/account", json=changes, headers=owner_headers)

    assert client.get("/account", headers=owner_headers).json() == original_account | changes


def test_null_keeps_the_value(client, owner_headers):
    response = client.patch("/account", json={"display_name": None}, headers=owner_headers)

    assert response.json()["display_name"] == "Maya"


def test_update_ignores_the_email_field(client, owner_headers):
    response = client.patch("/account", json={"email": "sam@example.com"}, headers=owner_headers)

    assert response.json()["email"] == "maya@example.com"


def test_reminder_leads_are_deduplicated_and_sorted(client, owner_headers):
    payload = {"reminder_leads_min": [15, 120, 15]}

    response = client.patch("/account", json=payload, headers=owner_headers)

    assert response.json()["reminder_leads_min"] == [120, 15]


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [("  Maya\n Lund ", "Maya Lund"), ("Zoe\u0308", "Zoë"), ("Maya\u202e", "Maya")],
)
def test_display_name_is_normalized(client, owner_headers, display_name, expected_name):
    response = client.patch("/account", json={"display_name": display_name}, headers=owner_headers)

    assert response.json()["display_name"] == expected_name
