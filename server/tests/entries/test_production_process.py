import json

import pytest
from sqlalchemy import text
from websockets.sync.client import connect

from tests.factories import insert_contact_link, insert_trip
from tests.fakes.smtp_sink import find_free_port
from tests.processes import run_server_process, wait_until


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def server(session_factory, database_url, smtp_sink, log_path):
    with (
        log_path.open("w") as log_file,
        run_server_process(
            database_url,
            smtp_sink.url,
            log_file,
            app_arguments=["bydusk.main:app"],
            GOOGLE_CLIENT_ID="client-id",
            WEATHER_URL=f"http://127.0.0.1:{find_free_port()}",
        ) as server,
    ):
        yield server


@pytest.fixture
def stop_and_read_log(capfd, server, log_path):
    """A function that returns the server's standard output and standard error."""

    def stop_and_read():
        server.stop()
        return log_path.read_text() + capfd.readouterr().err

    return stop_and_read


@pytest.fixture
def failing_constraint(engine):
    """Makes PostgreSQL reject each new contact with an error that quotes the row."""
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE contact_links ADD CONSTRAINT failing CHECK (false)"))
    yield
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE contact_links DROP CONSTRAINT failing"))


def test_there_is_no_dev_route(server):
    responses = [
        server.client.post("/dev/identity-tokens"),
        server.client.post(f"/dev/trips/{'0' * 32}/due", json={"delay_seconds": "invalid"}),
        server.client.get("/dev/logins"),
        server.client.get("/dev/pushes"),
    ]

    assert {response.status_code for response in responses} == {404}


def test_provider_without_settings_is_rejected(server, identity_provider):
    payload = identity_provider.create_session_request("Maya", "maya@example.com").model_dump()

    response = server.client.post("/auth/session", json=payload)

    assert (response.status_code, response.json()["code"]) == (401, "unsupported_provider")


def test_cross_origin_requests_are_not_allowed(server):
    response = server.client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_access_log_is_json_with_route_templates(server, stop_and_read_log):
    server.client.post("/invites/short-token/accept")

    records = [json.loads(line) for line in stop_and_read_log().splitlines()]

    (record,) = [record for record in records if record.get("method") == "POST"]
    assert (record["route"], record["status_code"]) == ("/invites/{token}/accept", 404)


def test_log_has_no_token_or_coordinate(server, session, owner, owner_headers, stop_and_read_log):
    trip = insert_trip(session, owner, [insert_contact_link(session, owner)])
    status_token = trip.contacts[0].status_token
    for path in (
        f"/web/status/{status_token}",
        f"/unknown/{trip.owner_token}",
        "/weather?lat=46.5033&lon=-121.4798",
    ):
        server.client.get(path, headers=owner_headers)
    websocket_url = f"{server.url.replace('http', 'ws')}/status/{status_token}/live"
    with connect(websocket_url, proxy=None) as websocket:
        websocket.recv()

    log = stop_and_read_log()

    assert "/status/{token}/live" in log
    assert "weather_unavailable" in log
    secrets = [status_token, trip.owner_token, owner_headers["Authorization"].split()[1], "121.4"]
    assert [secret for secret in secrets if secret in log] == []


def test_logged_exception_has_no_user_data(
    server, owner_headers, failing_constraint, stop_and_read_log
):
    payload = {"contact_name": "Samuel", "contact_email": "sam@example.com"}
    server.client.post("/contacts", json=payload, headers=owner_headers)

    log = stop_and_read_log()

    assert "CheckViolation" in log
    assert [value for value in payload.values() if value in log] == []


def test_logged_bounce_has_no_address(server, owner_headers, smtp_sink, stop_and_read_log):
    smtp_sink.recipient_replies["sam@example.com"] = "550 <sam@example.com> is unknown"
    server.client.headers.update(owner_headers)
    server.client.post(
        "/contacts", json={"contact_name": "Sam", "contact_email": "sam@example.com"}
    )
    wait_until(lambda: server.client.get("/contacts").json()[0]["invite_status"] == "failed")

    assert "sam@example.com" not in stop_and_read_log()
