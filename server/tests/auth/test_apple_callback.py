import json
from urllib.parse import parse_qsl

import pytest

FORM = {"code": "c1", "id_token": "a.b.c", "state": "s1"}


def get_redirect_parameters(client, form):
    response = client.post("/auth/apple/callback", data=form, follow_redirects=False)
    base_url, _, query = response.headers["Location"].partition("?")
    assert (response.status_code, base_url) == (303, "bydusk://auth/apple")
    return dict(parse_qsl(query))


def test_callback_relays_the_credentials_to_the_app(client):
    assert get_redirect_parameters(client, FORM) == FORM


def test_callback_relays_the_name_of_a_first_sign_in(client):
    user = json.dumps({"name": {"firstName": "Zoë", "lastName": "A&B=C #1"}})

    parameters = get_redirect_parameters(client, FORM | {"user": user})

    assert parameters == FORM | {"display_name": "Zoë A&B=C #1"}


@pytest.mark.parametrize("user", ["{", "[]", '{"name": 5}', '{"email": "maya@example.com"}'])
def test_callback_ignores_a_user_field_without_a_name(client, user):
    assert get_redirect_parameters(client, FORM | {"user": user}) == FORM


def test_callback_relays_a_cancellation(client):
    form = {"error": "user_cancelled_authorize", "state": "s1"}

    assert get_redirect_parameters(client, form) == form


def test_callback_without_a_token_relays_an_error(client):
    parameters = get_redirect_parameters(client, {"state": "s1"})

    assert parameters == {"error": "invalid_request", "state": "s1"}
