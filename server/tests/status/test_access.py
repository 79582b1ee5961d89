import pytest

from bydusk.models import Trip
from bydusk.status.access import begin_snapshot, get_trip_contact_by_token
from bydusk.status.service import build_status
from tests.factories import insert_contact_link, insert_track
from tests.queries import count_queries
from tests.trips.support import get_status_path

PAYLOAD_AND_PAGE = pytest.mark.parametrize("path_format", ["{}", "/web{}"])
EVERY_RESOURCE = pytest.mark.parametrize(
    "path_format", ["{}", "/web{}", "{}/photo", "{}/track.gpx"]
)


@pytest.fixture(autouse=True)
def upload_private_data(upload_position, upload_photo):
    upload_position()
    upload_photo()


@pytest.fixture
def get_resource(client, status_path, path_format):
    return lambda: client.get(path_format.format(status_path))


@pytest.fixture
def assert_not_available(client, get_resource, path_format):
    def assert_not_available():
        response = get_resource()
        unknown_token_response = client.get(path_format.format("/status/unknown"))
        assert (response.status_code, response.text) == (404, unknown_token_response.text)
        assert "Not available" in response.text

    return assert_not_available


@EVERY_RESOURCE
def test_running_trip_is_readable_and_never_cached(get_resource):
    response = get_resource()

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


@EVERY_RESOURCE
def test_removed_contact_loses_access(assert_not_available, maya, dad):
    maya.remove_contact(dad)

    assert_not_available()


@EVERY_RESOURCE
def test_deleted_trip_is_not_available(assert_not_available, maya, trip_id):
    maya.end_trip(trip_id)
    maya.delete_trip(trip_id)

    assert_not_available()


@PAYLOAD_AND_PAGE
def test_link_expires_seven_days_after_the_end(
    get_resource, assert_not_available, maya, trip_id, set_time
):
    maya.end_trip(trip_id)
    set_time("07:59", day_offset=7)
    assert get_resource().status_code == 200

    set_time("08:00", day_offset=7)

    assert_not_available()


@pytest.mark.parametrize("path_format", ["{}/photo", "{}/track.gpx"])
def test_ended_trip_serves_no_photo_or_track(assert_not_available, maya, trip_id):
    maya.end_trip(trip_id)

    assert_not_available()


@PAYLOAD_AND_PAGE
def test_resolved_trip_shows_no_position_or_rescuer_text(get_resource, resolved_trip_id):
    text = get_resource().raise_for_status().text

    private_values = ["46.52", "121.4", "east ridge", "Red jacket", "Green Subaru", "/photo"]
    assert [value for value in private_values if value in text] == []


def test_reopened_trip_shows_its_position_again(resolved_trip_id, post_contact_action, dad):
    status = post_contact_action(dad, "reopen").json()

    assert (status["state"], status["last_position"]["lat"]) == ("overdue", 46.523)


@PAYLOAD_AND_PAGE
def test_contact_sees_no_address_and_no_other_token(
    get_resource, session, overdue_trip_id, post_contact_action, maya, sam, dad
):
    post_contact_action(sam, "help-called")
    private_values = [
        maya.user.email,
        sam.contact_email,
        sam.invite_token,
        dad.invite_token,
        get_status_path(session, overdue_trip_id, sam).removeprefix("/status/"),
        session.get(Trip, overdue_trip_id).owner_token,
    ]

    text = get_resource().raise_for_status().text

    assert [value for value in private_values if value in text] == []


def test_position_stored_after_the_access_check_is_not_read(
    session_factory, status_path, maya, dad, upload_position
):
    with session_factory() as session:
        begin_snapshot(session)
        viewer = get_trip_contact_by_token(session, status_path.removeprefix("/status/"))
        maya.remove_contact(dad)
        upload_position("08:01", lat=47)

        assert build_status(session, viewer).last_position.lat == 46.523


@PAYLOAD_AND_PAGE
def test_query_count_does_not_grow_with_the_trip(
    app, get_resource, session, maya, overdue_trip_id, post_contact_action
):
    expected_count = count_queries(app.state.engine, get_resource)
    insert_track(session, overdue_trip_id, 500)
    for _ in range(5):
        link = insert_contact_link(session, maya.user)
        maya.add_contact(overdue_trip_id, link)
        post_contact_action(link, "help-called").raise_for_status()

    assert count_queries(app.state.engine, get_resource) == expected_count
