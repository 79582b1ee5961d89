import re
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from bydusk.app import create_app
from tests.fakes.smtp_sink import find_free_port

SESSION_ERROR = {"code": "invalid_session", "message": "Please sign in again."}
PUBLIC_ROUTE_PATTERN = re.compile(
    r"post /auth/.*|get /health|\w+ /status/.*|\w+ /invites/\{token\}(/accept|/decline|/opt-out)?"
)


@pytest.fixture
def client_without_database(settings, adapters):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/bydusk"
    app = create_app(settings.model_copy(update={"database_url": database_url}), adapters)
    return TestClient(app)


def test_every_route_that_is_not_public_requires_a_session(app, client):
    responses = {
        (method, path): client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if not PUBLIC_ROUTE_PATTERN.fullmatch(f"{method} {path}")
    }

    assert {response.status_code for response in responses.values()} == {401}, responses


@pytest.mark.parametrize("authorization", [b"", b"Basic abc", b"Bearer unknown", b"Bearer \xff"])
def test_invalid_authorization_asks_for_sign_in(client, authorization):
    response = client.get("/account", headers={"Authorization": authorization})

    assert (response.status_code, response.json()) == (401, SESSION_ERROR)


@pytest.mark.parametrize(
    ("path", "expected_status_code", "expected_code"),
    [("/unknown", 404, "not_found"), ("/auth/session", 405, "method_not_allowed")],
)
def test_routing_error_has_a_code(client, path, expected_status_code, expected_code):
    response = client.get(path)

    assert (response.status_code, response.json()["code"]) == (expected_status_code, expected_code)


def test_database_outage_returns_503_and_not_401(client_without_database):
    response = client_without_database.get("/account", headers={"Authorization": "Bearer token"})

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_database_outage_renders_a_page_for_a_browser(client_without_database):
    response = client_without_database.get("/web/status/token")

    assert response.status_code == 503
    assert response.headers["Content-Type"].startswith("text/html")


def test_database_outage_returns_the_note_of_a_form(client_without_database):
    response = client_without_database.post("/web/status/token/reached", data={"note": "At <km> 4"})

    assert response.status_code == 503
    assert 'method="post" action="/web/status/token/reached"' in response.text
    assert ">At &lt;km&gt; 4</textarea>" in response.text


def test_unexpected_error_reveals_no_detail(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_error",
        "message": "Something went wrong on our side. Please try again.",
    }
