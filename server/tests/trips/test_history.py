import pytest

from bydusk.trips.history import PAGE_SIZE
from tests.factories import insert_ended_trips
from tests.trips.support import format_timestamp, get_error


@pytest.fixture
def insert_history(session, maya):
    def insert_history(trip_count):
        """Return the trip ids, newest first."""
        trips = insert_ended_trips(session, maya.user, [], trip_count, trips_per_day=4)
        trips.sort(key=lambda trip: (trip.started_at, trip.id), reverse=True)
        return [str(trip.id) for trip in trips]

    return insert_history


def get_trip_ids(page):
    return [trip["id"] for trip in page["trips"]]


def test_history_excludes_running_trip(maya, trip_id):
    assert maya.get_json("/trips") == {"trips": [], "next_cursor": None}


def test_pages_list_each_trip_once_newest_first(maya, insert_history):
    expected_ids = insert_history(2 * PAGE_SIZE)

    first_page = maya.get_json("/trips")
    last_page = maya.get_json("/trips", cursor=first_page["next_cursor"])

    assert get_trip_ids(first_page) + get_trip_ids(last_page) == expected_ids
    assert last_page["next_cursor"] is None


def test_cursor_is_valid_after_its_trip_is_deleted(maya, insert_history):
    trip_ids = insert_history(PAGE_SIZE + 1)
    cursor = maya.get_json("/trips")["next_cursor"]

    maya.delete_trip(trip_ids[PAGE_SIZE - 1]).raise_for_status()

    assert get_trip_ids(maya.get_json("/trips", cursor=cursor)) == trip_ids[PAGE_SIZE:]


@pytest.mark.parametrize("cursor", ["abc", "é", "\0", "W10="])
def test_malformed_cursor_is_rejected(maya, cursor):
    response = maya.request("GET", "/trips", params={"cursor": cursor})

    assert get_error(response) == (422, "invalid_cursor")


def test_history_shows_alert_and_help_call(maya, sam, overdue_trip_id, post_contact_action):
    post_contact_action(sam, "help-called")
    maya.end_trip(overdue_trip_id)
    maya.end_trip(maya.start_trip([sam]).json()["id"])

    trips = maya.get_json("/trips")["trips"]

    outcomes = [(trip["was_overdue"], trip["was_help_called"]) for trip in trips]
    assert outcomes == [(False, False), (True, True)]


def test_latest_trip_is_null_for_new_user(maya):
    assert maya.get_json("/trips/latest") == {"trip": None}


def test_latest_trip_is_most_recently_started(maya, insert_history):
    trip_ids = insert_history(5)

    assert maya.get_json("/trips/latest")["trip"]["id"] == trip_ids[0]


def test_latest_trip_prefers_running_trip_to_later_start(maya, sam, insert_history):
    insert_history(1)
    running_trip = maya.start_trip([sam], started_at=format_timestamp("08:00", -3)).json()

    assert maya.get_json("/trips/latest")["trip"] == running_trip
