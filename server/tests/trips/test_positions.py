from datetime import timedelta

import pytest
from sqlalchemy import func, select

from bydusk.clock import get_current_time
from bydusk.models import Position
from tests.factories import insert_track
from tests.trips.support import create_position_payload, format_timestamp, get_status_path


@pytest.fixture(autouse=True)
def set_time_to_1400(trip_id, set_time):
    set_time("14:00")


def get_stored_times(session):
    recorded_times = session.scalars(select(Position.recorded_at).order_by(Position.recorded_at))
    return [f"{recorded_at:%H:%M}" for recorded_at in recorded_times]


def test_offline_positions_keep_their_original_times(session, maya, trip_id):
    positions = [create_position_payload(time) for time in ("11:00", "10:00", "09:00")]

    maya.upload_positions(trip_id, positions)

    assert get_stored_times(session) == ["09:00", "10:00", "11:00"]


def test_older_upload_does_not_replace_last_position(client, session, maya, sam, trip_id):
    maya.upload_positions(trip_id, [create_position_payload("11:00")])
    maya.upload_positions(trip_id, [create_position_payload("10:00")])

    status = client.get(get_status_path(session, trip_id, sam)).json()

    assert status["last_position"]["recorded_at"] == format_timestamp("11:00")


def test_position_dated_next_year_does_not_hide_correct_one(maya, trip_id):
    future_position = create_position_payload("14:00", recorded_at=format_timestamp("14:00", 365))
    maya.upload_positions(trip_id, [future_position])

    response = maya.upload_positions(trip_id, [create_position_payload("13:00")])

    assert response.json()["last_position"]["recorded_at"] == format_timestamp("13:00")


def test_position_over_five_minutes_ahead_is_dropped(session, maya, trip_id):
    maya.upload_positions(trip_id, [create_position_payload(time) for time in ("14:05", "14:06")])

    assert get_stored_times(session) == ["14:05"]


def test_imprecise_position_does_not_hide_precise_one(client, session, maya, sam, trip_id):
    maya.upload_positions(trip_id, [create_position_payload("13:00", accuracy_m=8)])
    maya.upload_positions(trip_id, [create_position_payload("13:30", accuracy_m=2200, lat=46.55)])

    status = client.get(get_status_path(session, trip_id, sam)).json()

    assert status["last_position"]["accuracy_m"] == 2200
    assert status["last_precise_position"]["accuracy_m"] == 8


@pytest.mark.parametrize(
    "invalid_position",
    [
        create_position_payload("09:00", lat=91),
        create_position_payload("09:00", lon="NaN"),
        create_position_payload("09:00", accuracy_m=-1),
        create_position_payload("09:00", recorded_at="2027-10-09T09:00:00"),
        None,
    ],
)
def test_invalid_position_is_dropped_alone(session, maya, trip_id, invalid_position):
    valid_positions = [create_position_payload("10:00"), create_position_payload("11:00")]

    maya.upload_positions(trip_id, [invalid_position, *valid_positions]).raise_for_status()

    assert get_stored_times(session) == ["10:00", "11:00"]


@pytest.mark.parametrize("battery_level", [-1, 85, "NaN"])
def test_invalid_battery_level_is_stored_as_unknown(maya, trip_id, battery_level):
    position = create_position_payload("10:00", battery_level=battery_level)

    response = maya.upload_positions(trip_id, [position])

    assert response.json()["last_position"] == position | {"battery_level": None}


def test_repeated_position_is_stored_once(session, maya, trip_id):
    position = create_position_payload("10:00")

    maya.upload_positions(trip_id, [position, position])
    maya.upload_positions(trip_id, [position]).raise_for_status()

    assert get_stored_times(session) == ["10:00"]


def test_ended_trip_accepts_positions_recorded_until_its_end(session, maya, trip_id):
    maya.end_trip(trip_id, format_timestamp("13:00"))

    maya.upload_positions(trip_id, [create_position_payload(time) for time in ("13:01", "12:59")])

    assert get_stored_times(session) == ["12:59"]


def test_reopenable_trip_accepts_positions_after_resolution(
    session, maya, resolved_trip_id, set_time
):
    set_time("15:00")

    maya.upload_positions(resolved_trip_id, [create_position_payload("15:00")])

    assert get_stored_times(session) == ["15:00"]


@pytest.mark.parametrize(("position_count", "expected_status"), [(0, 200), (500, 200), (501, 422)])
def test_batch_is_limited_to_500_positions(maya, trip_id, position_count, expected_status):
    positions = [create_position_payload("10:00")] * position_count

    assert maya.upload_positions(trip_id, positions).status_code == expected_status


def test_invalid_positions_count_toward_batch_limit(maya, trip_id):
    assert maya.upload_positions(trip_id, [{}] * 501).status_code == 422


def test_newest_20000_positions_are_kept(session, maya, trip_id):
    insert_track(session, trip_id, 20_000, interval=timedelta(seconds=1))

    maya.upload_positions(trip_id, [create_position_payload("14:01")])

    position_count, oldest_time = session.execute(
        select(func.count(), func.min(Position.recorded_at))
    ).one()
    assert position_count == 20_000
    assert oldest_time == get_current_time() - timedelta(seconds=19_998)


@pytest.mark.parametrize("position_count", [0, 1, 2, 199, 200])
def test_short_track_has_every_position(session, maya, trip_id, position_count):
    insert_track(session, trip_id, position_count)

    assert len(maya.get_json(f"/trips/{trip_id}/track")["points"]) == position_count


@pytest.mark.parametrize("position_count", [201, 20_000])
def test_long_track_is_downsampled_between_its_endpoints(session, maya, trip_id, position_count):
    insert_track(session, trip_id, position_count)

    lats = [point["lat"] for point in maya.get_json(f"/trips/{trip_id}/track")["points"]]

    expected_endpoints = session.execute(select(func.min(Position.lat), func.max(Position.lat)))
    assert len(set(lats)) == 200
    assert lats == sorted(lats)
    assert (lats[0], lats[-1]) == expected_endpoints.one()
