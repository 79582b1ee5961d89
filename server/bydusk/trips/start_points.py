from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from bydusk.clock import get_current_time
from bydusk.geo import Coordinates, compute_distance_m
from bydusk.models import StartPoint, Trip
from bydusk.trips.schemas import LabelledPoint

MAX_START_POINT_COUNT = 10
REUSE_RADIUS_M = 100


def get_start_points(session: Session, owner_id: UUID) -> Sequence[StartPoint]:
    """Return the owner's start points, most recently used first."""
    return session.scalars(
        select(StartPoint)
        .where(StartPoint.owner_id == owner_id)
        .order_by(StartPoint.last_used_at.desc())
    ).all()


def compute_offset_m(saved_point: StartPoint, lat: float, lon: float) -> float:
    return compute_distance_m(Coordinates(saved_point.lat, saved_point.lon), Coordinates(lat, lon))


def record_start_point_use(session: Session, owner_id: UUID, point: LabelledPoint) -> None:
    """Relabel the nearest saved point within REUSE_RADIUS_M, or else save `point`."""
    now = get_current_time()
    saved_points = get_start_points(session, owner_id)
    nearest_point = min(
        saved_points, key=lambda saved: compute_offset_m(saved, point.lat, point.lon), default=None
    )
    if nearest_point and compute_offset_m(nearest_point, point.lat, point.lon) <= REUSE_RADIUS_M:
        nearest_point.label = point.label
        nearest_point.last_used_at = now
        return
    for evicted_point in saved_points[MAX_START_POINT_COUNT - 1 :]:
        session.delete(evicted_point)
    session.add(StartPoint(owner_id=owner_id, last_used_at=now, **point.model_dump()))


def delete_unused_start_points(session: Session, owner_id: UUID) -> None:
    """Delete the saved points with none of the owner's trips within REUSE_RADIUS_M."""
    trip_starts = session.execute(
        select(Trip.start_lat, Trip.start_lon).where(Trip.owner_id == owner_id).distinct()
    ).all()
    for point in get_start_points(session, owner_id):
        if all(compute_offset_m(point, lat, lon) > REUSE_RADIUS_M for lat, lon in trip_starts):
            session.delete(point)
