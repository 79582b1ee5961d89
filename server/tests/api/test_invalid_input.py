import json
import re

import pytest

from tests.factories import create_trip_payload

UNREADABLE_MESSAGE = "That request couldn’t be read. Please try again."
VALID_PAYLOADS = {
    "POST /contacts": {"contact_name": "Sam", "contact_email": "sam@example.com"},
    "PATCH /account": {},
    "PUT /account/device": {},
    "POST /auth/session": {"provider": "apple", "identity_token": "a.b.c", "nonce": "n"},
    "POST /trips": create_trip_payload([]),
}


@pytest.fixture
def send_body(client, owner_headers):
    headers = owner_headers | {"Content-Type": "application/json", "Idempotency-Key": "key"}
    return lambda route, body: client.request(*route.split(), content=body, headers=headers)


@pytest.mark.parametrize(
    ("route", "overrides", "expected_message"),
    [
        ("POST /contacts", {"contact_name": "  "}, "The name can’t be empty."),
        ("POST /contacts", {"contact_name": "S" * 101}, "The name can be at most 100 characters."),
        ("POST /contacts", {"contact_email": "sam@"}, "The email address isn’t valid."),
        (
            "POST /contacts",
            {"contact_email": "a@b.co\nBcc: c@d.co"},
            "The email address isn’t valid.",
        ),
        (
            "PATCH /account",
            {"default_grace_min": float("nan")},
            "The grace period must be 0, 15, 30, 60 or 120.",
        ),
        ("PATCH /account", {"reminder_leads_min": [0]}, "The reminder setting must be at least 1."),
        (
            "PATCH /account",
            {"reminder_leads_min": [10**30]},
            "The reminder setting must be at most 1440.",
        ),
        (
            "PATCH /account",
            {"reminder_leads_min": [1, 2, 3, 4, 5, 6]},
            "The reminder setting can have at most 5 entries.",
        ),
        ("PUT /account/device", {}, "The push token is missing."),
        ("PUT /account/device", {"push_token": "../" * 16}, "The push token isn’t valid."),
        ("POST /auth/session", {"provider": "other"}, "The provider isn’t valid."),
        ("POST /trips", {"return_at": "2027-01-09T14:00"}, "The return time needs a time zone."),
    ],
)
def test_invalid_field_is_named_in_the_message(send_body, route, overrides, expected_message):
    response = send_body(route, json.dumps(VALID_PAYLOADS[route] | overrides))

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_input", "message": expected_message}


@pytest.mark.parametrize(
    ("route", "field_name", "value"),
    [
        ("POST /contacts", "contact_name", "Sam\x00"),
        ("POST /contacts", "contact_name", "Sam\ud800"),
        ("POST /contacts", "contact_email", "sam\x00@example.com"),
        ("POST /contacts", "contact_email", "sam\ud800@example.com"),
        ("PATCH /account", "display_name", "\x00"),
        ("POST /auth/session", "nonce", "\ud800"),
        ("POST /auth/session", "refresh_token", "\udfff"),
    ],
    ids=ascii,
)
def test_unstorable_character_is_rejected(send_body, route, field_name, value):
    response = send_body(route, json.dumps(VALID_PAYLOADS[route] | {field_name: value}))

    assert response.status_code == 422
    assert response.json()["message"].endswith("contains a character that can’t be saved.")


MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"contact_name": ',
    "array": b"[]",
    "nan": b"NaN",
    "invalid_utf8": b'{"contact_name": "\xff"}',
    "deep_nesting": b"[" * 100_000,
    "long_integer": b"9" * 10_000,
}


@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
def test_malformed_body_is_rejected(send_body, body):
    for route in VALID_PAYLOADS:
        response = send_body(route, body)

        assert response.status_code in (400, 422), route
        assert response.json()["message"] == UNREADABLE_MESSAGE, route


@pytest.mark.parametrize(
    "segment", ["a%00b", "%ED%A0%80", "x" * 5000], ids=["nul", "lone_surrogate", "long"]
)
def test_malformed_path_parameter_is_not_available_on_every_route(
    app, client, owner_headers, segment
):
    responses = {
        (method, path): client.request(
            method, re.sub(r"\{\w+\}", segment, path), json={}, headers=owner_headers
        )
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if "{" in path
    }

    assert {response.status_code for response in responses.values()} == {404}, responses


@pytest.mark.parametrize("page", ["invites", "status", "trips"])
def test_nul_in_a_page_token_renders_the_not_available_page(client, page):
    response = client.get(f"/web/{page}/a%00b")

    assert response.status_code == 404
    assert response.headers["Content-Type"].startswith("text/html")


@pytest.mark.parametrize(
    ("query", "expected_message"),
    [
        ("lat=nan&lon=0", "The latitude must be a number."),
        ("lat=91&lon=0", "The latitude must be at most 90."),
        ("lat=0", "The longitude is missing."),
    ],
)
def test_invalid_query_parameter_is_named(client, owner_headers, query, expected_message):
    response = client.get(f"/weather?{query}", headers=owner_headers)

    assert (response.status_code, response.json()["message"]) == (422, expected_message)
