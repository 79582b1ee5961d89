"""Geometry of the SVG plot of the start point, track and last positions, in viewBox units."""

import math
from dataclasses import dataclass
from typing import NamedTuple

from bydusk.formatting import format_distance
from bydusk.geo import Coordinates
from bydusk.status.projection import project_to_plane
from bydusk.status.schemas import StatusResponse
from bydusk.trips.schemas import PositionReport, TrackPoint

PLOT_WIDTH = 360
PLOT_HEIGHT = 204
# Keeps the markers clear of the edges, the scale bar and the north arrow.
HORIZONTAL_PADDING = 50
VERTICAL_PADDING = 40
MIN_EXTENT_M = 400
MAX_SCALE_BAR_LENGTH = 90


class Circle(NamedTuple):
    x: float
    y: float
    radius: float


@dataclass(frozen=True)
class Plot:
    start: Circle
    last: Circle | None
    last_precise: Circle | None
    track_points: str
    scale_bar_length: float
    scale_label: str
    width: int = PLOT_WIDTH
    height: int = PLOT_HEIGHT


def project_point(origin: TrackPoint, point: TrackPoint) -> Circle:
    """Return the point's offset from origin and its accuracy radius, in metres."""
    east_m, north_m = project_to_plane(
        Coordinates(origin.lat, origin.lon), Coordinates(point.lat, point.lon)
    )
    return Circle(east_m, north_m, point.accuracy_m if isinstance(point, PositionReport) else 0)


class Viewport:
    """The scale and offset that fit circles given in metres into the plot."""

    def __init__(self, circles: list[Circle]) -> None:
        west = min(circle.x - circle.radius for circle in circles)
        east = max(circle.x + circle.radius for circle in circles)
        south = min(circle.y - circle.radius for circle in circles)
        north = max(circle.y + circle.radius for circle in circles)
        self.center_x, self.center_y = (west + east) / 2, (south + north) / 2
        self.units_per_metre = min(
            (PLOT_WIDTH - 2 * HORIZONTAL_PADDING) / max(east - west, MIN_EXTENT_M),
            (PLOT_HEIGHT - 2 * VERTICAL_PADDING) / max(north - south, MIN_EXTENT_M),
        )

    def transform_circle(self, circle: Circle) -> Circle:
        return Circle(
            round(PLOT_WIDTH / 2 + (circle.x - self.center_x) * self.units_per_metre, 1),
            round(PLOT_HEIGHT / 2 - (circle.y - self.center_y) * self.units_per_metre, 1),
            round(circle.radius * self.units_per_metre, 1),
        )


def round_down_scale_distance(distance_m: float) -> float:
    """Return the largest distance of the form 1, 2 or 5 × 10ⁿ that is at most distance_m."""
    magnitude = 10.0 ** math.floor(math.log10(distance_m))
    return next((step * magnitude for step in (5, 2) if step * magnitude <= distance_m), magnitude)


def build_plot(status: StatusResponse) -> Plot | None:
    origin = status.start_point
    if origin is None:
        return None
    start = project_point(origin, origin)
    track = [project_point(origin, point) for point in status.track]
    last, last_precise = (
        project_point(origin, position) if position else None
        for position in (status.last_position, status.last_precise_position)
    )
    viewport = Viewport([start, *track, *filter(None, [last, last_precise])])
    scale_distance_m = round_down_scale_distance(MAX_SCALE_BAR_LENGTH / viewport.units_per_metre)
    return Plot(
        start=viewport.transform_circle(start),
        last=viewport.transform_circle(last) if last else None,
        last_precise=viewport.transform_circle(last_precise) if last_precise else None,
        track_points=" ".join(f"{x},{y}" for x, y, _ in map(viewport.transform_circle, track)),
        scale_bar_length=round(scale_distance_m * viewport.units_per_metre, 1),
        scale_label=format_distance(scale_distance_m),
    )
