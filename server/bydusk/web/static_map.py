"""The URL of the Google static map, which the contact's browser requests directly."""

import base64
import hmac
from urllib.parse import urlencode

from bydusk.settings import Settings
from bydusk.status.schemas import StatusResponse
from bydusk.trips.schemas import TrackPoint
from bydusk.web.plot import PLOT_HEIGHT, PLOT_WIDTH

STATIC_MAP_ORIGIN = "https://maps.googleapis.com"
STATIC_MAP_PATH = "/maps/api/staticmap"
MAX_MERCATOR_LAT = 85
START_POINT_ZOOM = 13


def format_location(point: TrackPoint) -> str:
    return f"{point.lat:.5f},{point.lon:.5f}"


def is_within_map_bounds(points: list[TrackPoint]) -> bool:
    """Return False for polar points and for points on both sides of the antimeridian."""
    lons = [point.lon for point in points]
    is_polar = any(abs(point.lat) > MAX_MERCATOR_LAT for point in points)
    return not is_polar and max(lons) - min(lons) <= 180


def compute_url_signature(path_and_query: str, signing_secret: str) -> str:
    digest = hmac.digest(base64.urlsafe_b64decode(signing_secret), path_and_query.encode(), "sha1")
    return base64.urlsafe_b64encode(digest).decode()


def build_static_map_url(status: StatusResponse, settings: Settings) -> str | None:
    if not settings.google_maps_static_key or status.start_point is None:
        return None
    styled_points = {
        "color:0x0f172a|label:S": status.start_point,
        "color:white|size:mid": status.last_precise_position,
        "color:0x2563eb": status.last_position,
    }
    markers = {style: point for style, point in styled_points.items() if point is not None}
    if not is_within_map_bounds([*markers.values(), *status.track]):
        return None

    # The image covers the plot exactly, so that Google's attribution is never cropped.
    parameters = [("size", f"{PLOT_WIDTH}x{PLOT_HEIGHT}"), ("scale", "2"), ("maptype", "terrain")]
    parameters += [
        ("markers", f"{style}|{format_location(point)}") for style, point in markers.items()
    ]
    if len(markers) == 1:
        parameters.append(("zoom", str(START_POINT_ZOOM)))
    if len(status.track) > 1:
        locations = "|".join(map(format_location, status.track))
        parameters.append(("path", f"color:0x2563ebff|weight:3|{locations}"))
    parameters.append(("key", settings.google_maps_static_key))

    path_and_query = f"{STATIC_MAP_PATH}?{urlencode(parameters, safe=',:')}"
    if settings.google_maps_signing_secret:
        signing_secret = settings.google_maps_signing_secret.get_secret_value()
        path_and_query += f"&signature={compute_url_signature(path_and_query, signing_secret)}"
    return STATIC_MAP_ORIGIN + path_and_query
