import math
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_008.8


class Coordinates(NamedTuple):
    lat: float
    lon: float


def compute_distance_m(origin: Coordinates, target: Coordinates) -> float:
    """Return the great-circle distance by the haversine formula."""
    origin_lat, target_lat = math.radians(origin.lat), math.radians(target.lat)
    lon_delta = math.radians(target.lon - origin.lon)
    haversine = (
        math.sin((target_lat - origin_lat) / 2) ** 2
        + math.cos(origin_lat) * math.cos(target_lat) * math.sin(lon_delta / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(min(1.0, math.sqrt(haversine)))
