from datetime import datetime, timedelta

import pytest

from bydusk import formatting


@pytest.mark.parametrize(
    ("instant", "time_zone", "expected"),
    [
        ("2027-10-09T21:00Z", "America/Los_Angeles", "Sat 9 Oct, 2:00 PM PDT"),
        ("2027-10-09T00:05Z", "UTC", "Sat 9 Oct, 12:05 AM UTC"),
        ("2027-11-07T07:30Z", "America/Denver", "Sun 7 Nov, 1:30 AM MDT"),
        ("2027-11-07T08:30Z", "America/Denver", "Sun 7 Nov, 1:30 AM MST"),
        ("2027-10-09T21:00Z", "Asia/Kathmandu", "Sun 10 Oct, 2:45 AM UTC+5:45"),
        ("2027-10-09T15:00Z", "America/Sao_Paulo", "Sat 9 Oct, 12:00 PM UTC-3"),
    ],
)
def test_instant_has_weekday_date_and_zone(instant, time_zone, expected):
    assert formatting.format_instant(datetime.fromisoformat(instant), time_zone) == expected


@pytest.mark.parametrize(
    ("minutes", "expected"),
    [
        (-4, "less than a minute"),
        (0.99, "less than a minute"),
        (1, "1 minute"),
        (52.9, "52 minutes"),
        (107, "1 hour 47 minutes"),
        (120, "2 hours"),
        (1470, "1 day"),
        (3075, "2 days 3 hours"),
    ],
)
def test_duration_is_rounded_down_to_two_units(minutes, expected):
    assert formatting.format_duration(timedelta(minutes=minutes)) == expected


@pytest.mark.parametrize(
    ("distance_m", "expected"),
    [(0, "1 m"), (8.4, "8 m"), (999.6, "1 km"), (3096, "3.1 km"), (1_000_000, "1,000 km")],
)
def test_distance_uses_metres_below_one_kilometre(distance_m, expected):
    assert formatting.format_distance(distance_m) == expected


@pytest.mark.parametrize(
    ("bearing", "expected"), [(0, "north"), (44, "north-east"), (190, "south"), (359, "north")]
)
def test_bearing_maps_to_nearest_compass_direction(bearing, expected):
    assert formatting.format_compass_direction(bearing) == expected


def test_decimal_degrees_have_no_negative_zero():
    assert formatting.format_decimal_degrees(-0.000001, -121.4512) == "0.00000, -121.45120"


@pytest.mark.parametrize(
    ("lat", "lon", "expected"),
    [
        (46.523, -121.4512, "46°31.380′N 121°27.072′W"),
        (46.999995, 7.05, "47°00.000′N 7°03.000′E"),
        (-0.5, -0.5, "0°30.000′S 0°30.000′W"),
        (-90, 180, "90°00.000′S 180°00.000′E"),
    ],
)
def test_degrees_and_minutes_carry_and_name_the_hemisphere(lat, lon, expected):
    assert formatting.format_degrees_minutes(lat, lon) == expected


@pytest.mark.parametrize(
    ("lat", "lon", "expected"),
    [
        (46.523, -121.4512, "10T 618791E 5153324N"),
        (-45, 171, "59G 500000E 5017050N"),
        (0, 180, "1N 166021E 0N"),
        (84.1, 0, None),
        (-80.1, 0, None),
    ],
)
def test_utm_is_defined_outside_the_polar_regions(lat, lon, expected):
    assert formatting.format_utm(lat, lon) == expected
