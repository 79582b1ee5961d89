import math
from urllib.parse import parse_qs, urlsplit

import pytest
from pydantic import SecretStr

from bydusk.status.schemas import StatusResponse
from bydusk.web.plot import build_plot
from bydusk.web.static_map import build_static_map_url, compute_url_signature
from tests.factories import insert_track

REMOTE_TRIPS = pytest.mark.parametrize(
    ("trip_overrides", "position"),
    [
        ({"start_point": {"label": "Beach", "lat": 0, "lon": 179.99}}, {"lat": 0, "lon": -179.99}),
        ({"start_point": {"label": "Ice", "lat": 89.99, "lon": 0}}, {"lat": 89.99, "lon": 180}),
        ({"start_point": {"label": "Pole", "lat": -90, "lon": 0}}, {"lat": -89.98, "lon": 45}),
    ],
    ids=["antimeridian", "north-pole", "south-pole"],
)
# Each position above is 0.02 degrees of arc from its start point.
REMOTE_TRIP_DISTANCE_M = 2224


@pytest.fixture
def load_status(get_status):
    return lambda: StatusResponse.model_validate(get_status())


@pytest.fixture
def get_map_url(load_status, settings):
    settings.google_maps_static_key = "maps-key"
    return lambda: build_static_map_url(load_status(), settings)


@REMOTE_TRIPS
def test_scale_bar_measures_the_true_distance(load_status, upload_position, position):
    upload_position(**position)

    plot = build_plot(load_status())

    scale_value, scale_unit = plot.scale_label.split()
    scale_m = float(scale_value) * {"m": 1, "km": 1000}[scale_unit]
    bar_count = math.dist(plot.start[:2], plot.last[:2]) / plot.scale_bar_length
    assert bar_count * scale_m == pytest.approx(REMOTE_TRIP_DISTANCE_M, rel=0.01)


def test_plot_has_north_at_the_top(load_status, upload_position):
    upload_position(lat=46.6, lon=-121.4)

    plot = build_plot(load_status())

    assert plot.last.y < plot.start.y
    assert plot.last.x > plot.start.x


def test_plot_contains_the_whole_accuracy_circle(load_status, upload_position):
    upload_position(accuracy_m=50_000)

    plot = build_plot(load_status())

    assert 0 < plot.last.y - plot.last.radius < plot.last.y + plot.last.radius < plot.height


def test_plot_without_positions_is_centred_on_the_start(load_status):
    plot = build_plot(load_status())

    assert (plot.start.x, plot.start.y) == (plot.width / 2, plot.height / 2)


def test_page_without_key_does_not_refer_to_google(client, status_page_path):
    assert "googleapis" not in client.get(status_page_path).text


def test_map_image_sends_only_the_origin_as_referrer(client, status_page_path, get_map_url):
    escaped_url = get_map_url().replace("&", "&amp;")

    assert (
        f'src="{escaped_url}" alt="" referrerpolicy="origin"' in client.get(status_page_path).text
    )


def test_map_url_marks_start_and_last_position(get_map_url, upload_position):
    upload_position()

    markers = parse_qs(urlsplit(get_map_url()).query)["markers"]

    locations = [marker.rpartition("|")[2] for marker in markers]
    assert locations == ["46.50330,-121.47980", "46.52300,-121.45120"]


def test_map_url_of_longest_track_is_within_the_length_limit(get_map_url, session, trip_id):
    insert_track(session, trip_id, 20_000)

    assert 4000 < len(get_map_url()) < 8192


def test_map_url_ends_with_the_signature_of_its_path_and_query(get_map_url, settings):
    settings.google_maps_signing_secret = SecretStr("SmVmZQ==")

    unsigned_url, signature = get_map_url().split("&signature=")

    path_and_query = unsigned_url.removeprefix("https://maps.googleapis.com")
    assert signature == compute_url_signature(path_and_query, "SmVmZQ==")


def test_signature_is_base64url_hmac_sha1():
    # Test case 2 of RFC 2202, whose key is "Jefe".
    signature = compute_url_signature("what do ya want for nothing?", "SmVmZQ==")

    assert signature == "7_zfauXrL6LSdBbV8YTfnCWafHk="


@REMOTE_TRIPS
def test_trip_outside_the_mercator_map_has_no_map_url(get_map_url, upload_position, position):
    upload_position(**position)

    assert get_map_url() is None
