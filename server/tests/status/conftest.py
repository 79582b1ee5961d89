"""The trip of tests.fixtures.trip_scenario, as Dad sees it."""

import pytest
from PIL import Image

from tests.trips.support import create_position_payload, encode_image, get_status_path


@pytest.fixture
def trip_overrides():
    return {}


@pytest.fixture
def trip_id(maya, sam, dad, trip_overrides):
    fields = {
        "time_zone": "UTC",
        "route_description": "Up the east ridge",
        "gear_description": "Red jacket",
        "vehicle_description": "Green Subaru",
    }
    return maya.start_trip([sam, dad], **fields | trip_overrides).raise_for_status().json()["id"]


@pytest.fixture
def status_path(session, trip_id, dad):
    return get_status_path(session, trip_id, dad)


@pytest.fixture
def get_status(client, status_path):
    return lambda: client.get(status_path).raise_for_status().json()


@pytest.fixture
def upload_position(maya, trip_id):
    def upload_position(clock_time="08:00", **overrides):
        position = create_position_payload(clock_time, **overrides)
        maya.upload_positions(trip_id, [position]).raise_for_status()

    return upload_position


@pytest.fixture
def upload_photo(maya, trip_id):
    photo = encode_image(Image.new("RGB", (8, 8)))
    return lambda: maya.upload_photo(trip_id, photo).raise_for_status()
