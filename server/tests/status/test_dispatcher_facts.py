import re

import gpxpy
import pytest

pytestmark = pytest.mark.usefixtures("overdue_trip_id")


@pytest.fixture
def get_facts(get_status):
    return lambda: {fact["label"]: fact["value"] for fact in get_status()["dispatcher_facts"]}


def create_start_override(lat, lon, label="Camp"):
    return {"start_point": {"label": label, "lat": lat, "lon": lon}}


def test_facts_answer_the_questions_of_a_dispatcher(get_facts, upload_position):
    upload_position("12:28", battery_level=0.34)

    assert get_facts() == {
        "Name": "Maya",
        "Start point": "Eagle Ridge trailhead",
        "Start point in decimal degrees": "46.50330, -121.47980",
        "Departure": "Sat 9 Oct, 8:00 AM UTC",
        "Due back": "Sat 9 Oct, 2:00 PM UTC",
        "Last position": "Sat 9 Oct, 12:28 PM UTC (1 hour 47 minutes ago)\n"
        "3.1 km north-east of the start point\n"
        "Accurate to within 8 m",
        "Last position in decimal degrees": "46.52300, -121.45120",
        "Last position in degrees and decimal minutes": "46°31.380′N 121°27.072′W",
        "Last position in UTM": "10T 618791E 5153324N",
        "Phone battery": "34% at the last position",
        "Route": "Eagle Ridge loop\nUp the east ridge",
        "Clothing and gear": "Red jacket",
        "Vehicle": "Green Subaru",
    }


def test_start_point_has_every_format_when_no_position_is_reported(get_facts):
    facts = get_facts()

    assert facts["Last position"] == "No position reported"
    assert {"Start point in UTM", "Start point in degrees and decimal minutes"} <= facts.keys()


def test_empty_battery_is_reported(get_facts, upload_position):
    upload_position(battery_level=0)

    assert get_facts()["Phone battery"] == "0% at the last position"


def test_older_position_uploaded_later_is_not_the_last(get_facts, upload_position):
    upload_position("11:15")
    upload_position("10:15")

    assert "11:15 AM UTC (3 hours ago)" in get_facts()["Last position"]


def test_position_from_a_fast_clock_has_no_negative_age(get_facts, upload_position):
    upload_position("14:19")

    assert "(less than a minute ago)" in get_facts()["Last position"]


def test_imprecise_position_does_not_hide_the_precise_one(get_status, upload_position):
    upload_position("10:00", accuracy_m=8)
    upload_position("10:30", accuracy_m=900)
    upload_position("11:00", accuracy_m=2200, lat=46.55)

    status = get_status()

    assert status["last_position"]["description"].startswith("Within 2.2 km")
    assert status["last_precise_position"]["description"].startswith("Within 8 m")


def test_precise_last_position_is_shown_alone(get_status, upload_position):
    upload_position("10:00", accuracy_m=4)
    upload_position("11:00", accuracy_m=30)

    assert get_status()["last_precise_position"] is None


@pytest.mark.parametrize(
    ("trip_overrides", "lat", "lon", "expected"),
    [
        (create_start_override(-16.8, 179.99), -16.8, -179.99, "2.1 km east of the start point"),
        (create_start_override(89.99, 0), 89.99, 180, "2.2 km north of the start point"),
        (create_start_override(46.5, 7.5), 46.5001, 7.5, "At the start point"),
    ],
    ids=["antimeridian", "pole", "start"],
)
def test_offset_from_start_is_the_shortest_path(get_facts, upload_position, lat, lon, expected):
    upload_position(lat=lat, lon=lon)

    assert expected in get_facts()["Last position"]


def test_polar_position_omits_utm(get_facts, upload_position):
    upload_position(lat=-89.5)

    assert "Last position in UTM" not in get_facts()


def test_gpx_lists_positions_in_recorded_order(client, get_status, upload_position):
    upload_position("11:00", lat=46.52)
    upload_position("10:00", lat=0.00001)

    document = gpxpy.parse(client.get(get_status()["gpx_path"]).text)

    points = document.tracks[0].segments[0].points
    assert [(point.time.hour, point.latitude) for point in points] == [(10, 0.00001), (11, 46.52)]


def test_gpx_writes_coordinates_without_an_exponent(client, status_path, upload_position):
    upload_position("10:00", lat=0.00001)

    document = client.get(f"{status_path}/track.gpx").text

    assert re.findall(r'lat="([^"]+)"', document) == ["46.5033000", "0.0000100", "0.00001"]


def test_gpx_marks_the_last_and_the_last_precise_position(client, status_path, upload_position):
    upload_position("10:00", accuracy_m=8)
    upload_position("11:00", accuracy_m=2200)

    _start, *waypoints = gpxpy.parse(client.get(f"{status_path}/track.gpx").text).waypoints

    assert [(point.name, point.time.hour, point.description) for point in waypoints] == [
        ("Last position", 11, "Within 2.2 km"),
        ("Last precise position", 10, "Within 8 m"),
    ]


MARKUP_LABEL = "</name><wpt/> & ]]> مريم 🥾"


@pytest.mark.parametrize("trip_overrides", [create_start_override(46.5, 7.5, MARKUP_LABEL)])
def test_gpx_keeps_markup_as_text(client, status_path):
    document = gpxpy.parse(client.get(f"{status_path}/track.gpx").text)

    assert [waypoint.name for waypoint in document.waypoints] == [f"Start: {MARKUP_LABEL}"]
