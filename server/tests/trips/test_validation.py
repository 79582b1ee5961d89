import json
import math

import pytest

from tests.factories import create_trip_payload
from tests.trips.support import format_timestamp, get_error


@pytest.mark.parametrize(
    ("overrides", "expected_text"),
    [
        ({"route_name": "Loop\0"}, "route name"),
        ({"route_name": "\ud800"}, "route name"),
        ({"route_name": "x" * 101}, "100"),
        ({"gear_description": "x" * 501}, "500"),
        ({"start_point": {"label": " ", "lat": 46.5, "lon": -121.5}}, "start point"),
        ({"start_point": {"label": "Lot", "lat": math.nan, "lon": -121.5}}, "latitude"),
        ({"start_point": {"label": "Lot", "lat": 46.5, "lon": 181}}, "longitude"),
        ({"return_at": "2027-10-09T14:00:00"}, "return time"),
        ({"return_at": "9999-12-31T23:59:59Z"}, "return time"),
        ({"time_zone": "Mars/Olympus_Mons"}, "time zone"),
        ({"grace_min": 45}, "grace"),
        ({"contact_link_ids": []}, "accepted contact"),
    ],
)
def test_invalid_start_is_rejected_with_specific_message(maya, sam, overrides, expected_text):
    # The HTTP client's own encoder refuses NaN and lone surrogates.
    content = json.dumps(create_trip_payload([sam]) | overrides)

    response = maya.request("POST", "/trips", {"Content-Type": "application/json"}, content=content)

    assert response.status_code == 422
    assert expected_text in response.json()["message"]


@pytest.mark.parametrize("value", ["2027-10-09T15:00:00", "soon", None])
@pytest.mark.parametrize(
    ("command", "field"),
    [
        ("extend", "return_at"),
        ("checkin", "checked_in_at"),
        ("back", "ended_at"),
        ("cancel", "ended_at"),
    ],
)
def test_command_with_invalid_time_is_rejected(maya, trip_id, command, field, value):
    response = maya.post(f"/trips/{trip_id}/{command}", {field: value})

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("idempotency_key", ["k" * 201, "key\0"])
def test_invalid_idempotency_key_is_rejected(maya, trip_id, idempotency_key):
    response = maya.check_in(trip_id, format_timestamp("08:00"), idempotency_key)

    assert get_error(response) == (422, "invalid_input")


def test_malformed_trip_id_is_not_found(maya):
    assert get_error(maya.request("GET", "/trips/42")) == (404, "not_found")


def test_blank_route_name_is_stored_as_null(maya, sam):
    assert maya.start_trip([sam], route_name="  ").json()["route_name"] is None
