from datetime import datetime, timedelta

import pytest

from bydusk.clock import get_current_time
from dev.app import create_dev_app
from dev.seed import seed_empty_database
from tests.factories import create_trip_payload, insert_trip
from tests.processes import wait_until


@pytest.fixture
def app(settings, session_factory):
    app = create_dev_app(settings)
    yield app
    app.state.engine.dispose()


@pytest.fixture
def use_login(client, database_url):
    """A function that authenticates `client` as the named test login of a seeded database."""
    seed_empty_database(database_url)
    logins = {login["display_name"]: login for login in client.get("/dev/logins").json()}

    def use(display_name):
        payload = client.post("/dev/identity-tokens", json=logins[display_name]).json()
        session_token = client.post("/auth/session", json=payload).json()["session_token"]
        client.headers["Authorization"] = f"Bearer {session_token}"

    return use


def test_new_user_has_no_contacts(client, use_login):
    use_login("Alex")

    assert client.get("/contacts").json() == []


def test_traveller_has_contacts_in_every_state(client, use_login):
    use_login("Maya")

    states = {contact["state"] for contact in client.get("/contacts").json()}

    assert states == {"accepted", "invited", "declined"}


def test_traveller_has_history_with_every_outcome(client, use_login):
    use_login("Maya")

    states = {trip["state"] for trip in client.get("/trips").json()["trips"]}

    assert states == {"ended", "cancelled", "resolved_reached"}


def test_watcher_can_open_the_travellers_last_trip(client, use_login):
    use_login("Sam")

    (traveller,) = client.get("/watching").json()["travellers"]

    status = client.get(f"/status/{traveller['trip']['status_token']}").json()
    assert status["traveller_name"] == "Maya"


def test_due_control_alerts_the_watcher_by_email_and_push(client, use_login, smtp_sink):
    use_login("Maya")
    link_id = client.get("/contacts").json()[0]["id"]
    payload = create_trip_payload([], contact_link_ids=[link_id])
    client.post("/trips", json=payload, headers={"Idempotency-Key": "start"})

    with client:
        client.post(f"/dev/trips/{payload['id']}/due", json={"delay_seconds": 0})
        subjects = wait_until(lambda: smtp_sink.get_subjects("sam@example.com"))
        pushes = wait_until(lambda: client.get("/dev/pushes").json())

    assert "Maya is overdue" in subjects[0]
    assert pushes[0]["data"]["path"].startswith("/watched-trips/")


def test_due_control_defaults_to_ten_seconds(client, session, owner, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    trip = insert_trip(session, owner, [])

    client.post(f"/dev/trips/{trip.id}/due")

    session.refresh(trip)
    assert trip.deadline_at == get_current_time() + timedelta(seconds=10)


def test_fake_sunset_is_near_18_00_solar_time_at_the_equator(client, owner_headers):
    brief = client.get("/weather?lat=0&lon=7.5", headers=owner_headers).json()

    assert f"{datetime.fromisoformat(brief['sunset']):%H:%M}" == "17:30"


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://127.0.0.1:8081", True),
        ("http://localhost.example.com", False),
    ],
)
def test_only_loopback_origins_are_allowed(client, origin, is_allowed):
    response = client.get("/dev/logins", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
