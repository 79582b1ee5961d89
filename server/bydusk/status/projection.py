import math

from bydusk.geo import Coordinates, compute_distance_m


def compute_bearing_degrees(origin: Coordinates, target: Coordinates) -> float:
    """Return the initial great-circle bearing, clockwise from true north."""
    origin_lat, target_lat = math.radians(origin.lat), math.radians(target.lat)
    lon_delta = math.radians(target.lon - origin.lon)
    east = math.sin(lon_delta) * math.cos(target_lat)
    north = math.cos(origin_lat) * math.sin(target_lat)
    north -= math.sin(origin_lat) * math.cos(target_lat) * math.cos(lon_delta)
    return math.degrees(math.atan2(east, north)) % 360


def project_to_plane(origin: Coordinates, target: Coordinates) -> tuple[float, float]:
    """Return the metres east and north of origin in the azimuthal equidistant projection.

    The projection is continuous across the poles and the antimeridian.
    """
    distance_m = compute_distance_m(origin, target)
    bearing = math.radians(compute_bearing_degrees(origin, target))
    return distance_m * math.sin(bearing), distance_m * math.cos(bearing)
