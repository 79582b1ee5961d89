import pytest

METERS_PER_LAT_DEGREE = 111_195


@pytest.fixture
def complete_trip(maya, sam, time_machine):
    def complete_trip(label, north_offset_m):
        time_machine.shift(60)
        lat = 46.5 + north_offset_m / METERS_PER_LAT_DEGREE
        trip = maya.start_trip([sam], start_point={"label": label, "lat": lat, "lon": -121.5})
        return maya.end_trip(trip.json()["id"]).json()

    return complete_trip


def get_labels(traveller):
    return [point["label"] for point in traveller.get_json("/start-points")]


def test_start_point_60_m_from_saved_one_adds_no_entry(maya, complete_trip):
    complete_trip("Trailhead", 0)
    [saved_point] = maya.get_json("/start-points")

    complete_trip("Trailhead", 60)

    assert [point["id"] for point in maya.get_json("/start-points")] == [saved_point["id"]]


def test_start_point_101_m_from_saved_one_adds_entry(maya, complete_trip):
    complete_trip("Trailhead", 0)
    complete_trip("Upper lot", 101)

    assert get_labels(maya) == ["Upper lot", "Trailhead"]


def test_nearest_saved_point_is_relabelled_and_listed_first(maya, complete_trip):
    complete_trip("Trailhead", 0)
    complete_trip("Upper lot", 150)
    complete_trip("Lower lot", 60)

    assert get_labels(maya) == ["Lower lot", "Upper lot"]


def test_trip_keeps_exact_coordinates_when_saved_point_is_reused(complete_trip):
    complete_trip("Trailhead", 0)

    trip = complete_trip("Trailhead", 60)

    assert trip["start_point"]["lat"] == 46.5 + 60 / METERS_PER_LAT_DEGREE


def test_eleventh_start_point_evicts_least_recently_used(maya, complete_trip):
    for index in range(11):
        complete_trip(f"Lot {index}", index * 1000)

    assert get_labels(maya) == [f"Lot {index}" for index in range(10, 0, -1)]
