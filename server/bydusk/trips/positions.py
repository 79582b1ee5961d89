from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from bydusk.changes import publish_trip_changes
from bydusk.clock import get_current_time
from bydusk.models import Position, Trip
from bydusk.trips.locks import lock_trip
from bydusk.trips.schedule import MAX_CLOCK_SKEW
from bydusk.trips.schemas import PositionReport, TrackPoint
from bydusk.trips.transitions import can_reopen_trip

MAX_POSITION_COUNT = 20_000
MAX_TRACK_POINT_COUNT = 200


def get_max_recorded_at(trip: Trip) -> datetime:
    """Return the latest acceptable recorded_at.

    The app uploads its backlog after the back command, so an ended trip accepts positions up to
    ended_at. A reopenable trip accepts later ones because a reopened alert needs them.
    """
    if trip.ended_at is None or can_reopen_trip(trip):
        return get_current_time() + MAX_CLOCK_SKEW
    return trip.ended_at


def store_positions(session: Session, trip: Trip, reports: Sequence[PositionReport]) -> None:
    lock_trip(session, trip.id)
    max_recorded_at = get_max_recorded_at(trip)
    rows = [
        {"trip_id": trip.id, **report.model_dump()}
        for report in reports
        if report.recorded_at <= max_recorded_at
    ]
    if not rows:
        return
    session.execute(
        insert(Position).on_conflict_do_nothing().execution_options(render_nulls=True), rows
    )
    delete_excess_positions(session, trip.id)
    publish_trip_changes(session, [trip.id])


def delete_excess_positions(session: Session, trip_id: UUID) -> None:
    newest_excess_time = (
        select(Position.recorded_at)
        .where(Position.trip_id == trip_id)
        .order_by(Position.recorded_at.desc())
        .offset(MAX_POSITION_COUNT)
        .limit(1)
        .scalar_subquery()
    )
    session.execute(
        delete(Position).where(
            Position.trip_id == trip_id, Position.recorded_at <= newest_excess_time
        ),
        execution_options={"synchronize_session": False},
    )


def get_last_position(session: Session, trip_id: UUID) -> PositionReport | None:
    position = session.scalar(
        select(Position)
        .where(Position.trip_id == trip_id)
        .order_by(Position.recorded_at.desc())
        .limit(1)
    )
    return None if position is None else PositionReport.model_validate(position)


def get_track(session: Session, trip_id: UUID) -> list[TrackPoint]:
    """Return every nth position, oldest first, always with the first and the last."""
    position_count = session.scalars(select(func.count()).where(Position.trip_id == trip_id)).one()
    stride = position_count // (MAX_TRACK_POINT_COUNT - 1) + 1
    row_index = (func.row_number().over(order_by=Position.recorded_at) - 1).label("row_index")
    positions = (
        select(Position.lat, Position.lon, row_index).where(Position.trip_id == trip_id).subquery()
    )
    rows = session.execute(
        select(positions.c.lat, positions.c.lon)
        .where(
            or_(positions.c.row_index % stride == 0, positions.c.row_index == position_count - 1)
        )
        .order_by(positions.c.row_index)
    )
    return [TrackPoint(lat=lat, lon=lon) for lat, lon in rows]
