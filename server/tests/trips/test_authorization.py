import pytest
from PIL import Image

from bydusk.trips.router import router
from tests.factories import insert_contact_link
from tests.trips.support import create_position_payload, encode_image, format_timestamp, get_error

TRIP_ROUTES = [
    (method, route.path)
    for route in router.routes
    for method in route.methods
    if "{trip_id}" in route.path
]


@pytest.mark.parametrize(("method", "path"), TRIP_ROUTES)
def test_route_rejects_trip_id_of_another_user(session, maya, jonas, trip_id, method, path):
    photo = encode_image(Image.new("RGB", (8, 8)))
    maya.upload_photo(trip_id, photo)
    expected_trip = maya.get_trip(trip_id)
    body = {
        "return_at": format_timestamp("15:00"),
        "checked_in_at": format_timestamp("08:00"),
        "ended_at": format_timestamp("08:00"),
        "contact_link_id": str(insert_contact_link(session, jonas.user).id),
        "positions": [create_position_payload("08:00")],
    }
    options = {"files": {"photo": photo}} if method == "PUT" else {"json": body}

    response = jonas.request(method, path.format(trip_id=trip_id), **options)

    assert get_error(response) == (404, "not_found")
    assert maya.get_trip(trip_id) == expected_trip


def test_start_rejects_trip_id_of_another_user(session, jonas, trip_id):
    response = jonas.start_trip([insert_contact_link(session, jonas.user)], id=trip_id)

    assert get_error(response) == (404, "not_found")


def test_start_rejects_contact_of_another_user(session, jonas, sam):
    response = jonas.start_trip([insert_contact_link(session, jonas.user), sam])

    assert get_error(response) == (404, "not_found")


def test_contact_of_another_user_cannot_be_added(session, maya, jonas, trip_id):
    response = maya.add_contact(trip_id, insert_contact_link(session, jonas.user))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("path", "expected_body"),
    [
        ("/trips", {"trips": [], "next_cursor": None}),
        ("/trips/latest", {"trip": None}),
        ("/start-points", []),
    ],
)
def test_list_excludes_data_of_other_users(maya, jonas, trip_id, path, expected_body):
    maya.end_trip(trip_id)

    assert jonas.get_json(path) == expected_body
