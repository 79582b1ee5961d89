"""Maya starts a trip at 08:00, due back at 14:00 with a deadline of 14:15, for Sam and Dad."""

from datetime import datetime

import pytest

from tests.factories import insert_contact_link, insert_user
from tests.trips.support import TravellerClient, format_timestamp, get_status_path


@pytest.fixture(autouse=True)
def set_time(time_machine):
    def set_time(clock_time, day_offset=0):
        instant = datetime.fromisoformat(format_timestamp(clock_time, day_offset))
        time_machine.move_to(instant, tick=False)

    set_time("08:00")
    return set_time


@pytest.fixture
def run_worker_at(set_time, run_worker_until_idle):
    def run_worker_at(clock_time, day_offset=0):
        set_time(clock_time, day_offset)
        run_worker_until_idle()

    return run_worker_at


@pytest.fixture
def maya(client, session):
    return TravellerClient(client, session, insert_user(session, "Maya"))


@pytest.fixture
def jonas(client, session):
    return TravellerClient(client, session, insert_user(session, "Jonas"))


@pytest.fixture
def sam(session, maya):
    return insert_contact_link(session, maya.user, "Sam")


@pytest.fixture
def dad(session, maya):
    return insert_contact_link(session, maya.user, "Dad")


@pytest.fixture
def trip_id(maya, sam, dad):
    return maya.start_trip([sam, dad]).raise_for_status().json()["id"]


@pytest.fixture
def post_contact_action(client, session, trip_id):
    def post_contact_action(link, action, note=None):
        status_path = get_status_path(session, trip_id, link)
        return client.post(f"{status_path}/{action}", json={"note": note})

    return post_contact_action


@pytest.fixture
def overdue_trip_id(trip_id, run_worker_at):
    run_worker_at("14:15")
    return trip_id


@pytest.fixture
def resolved_trip_id(overdue_trip_id, sam, post_contact_action):
    post_contact_action(sam, "reached").raise_for_status()
    return overdue_trip_id
