from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import bindparam, select, text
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

LAST_POSITION_QUERY = (
    select(Position)
    .where(Position.trip_id == bindparam("trip_id"))
    .order_by(Position.recorded_at.desc())
    .limit(1)
)
# One JSON parameter avoids the per-row cost of executemany.
INSERT_POSITIONS_STATEMENT = text("""
    INSERT INTO positions (trip_id, received_at, recorded_at, lat, lon, accuracy_m, battery_level)
    SELECT :trip_id, :received_at, recorded_at, lat, lon, accuracy_m, battery_level
    FROM json_populate_recordset(NULL::positions, :reports)
    ON CONFLICT DO NOTHING
""")
# Counting takes half as long as an OFFSET from the newest position.
DELETE_EXCESS_STATEMENT = text("""
    DELETE FROM positions WHERE trip_id = :trip_id AND recorded_at < (
        SELECT recorded_at FROM positions WHERE trip_id = :trip_id ORDER BY recorded_at LIMIT 1
        OFFSET (SELECT greatest(count(*) - :max_count, 0) FROM positions WHERE trip_id = :trip_id)
    )
""")
# percentile_disc sorts only the timestamps. LIMIT forces one index lookup for each sample.
# Subtracting 1e-6 keeps a rounding error from skipping a row.
TRACK_QUERY = text("""
    SELECT CAST(coalesce(json_agg(points ORDER BY sampled_at), '[]') AS text)
    FROM (
        SELECT DISTINCT unnest(
            percentile_disc(ARRAY(
                SELECT greatest(index - 1e-6, 0) / CAST(:last_index AS float8)
                FROM generate_series(0, :last_index) AS index
            )) WITHIN GROUP (ORDER BY recorded_at)
        ) AS sampled_at
        FROM positions WHERE trip_id = :trip_id
    ) AS samples, LATERAL (
        SELECT lat, lon FROM positions WHERE trip_id = :trip_id AND recorded_at = sampled_at LIMIT 1
    ) AS points
""")
TRACK_ADAPTER = TypeAdapter(list[TrackPoint])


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
    valid_reports = [report for report in reports if report.recorded_at <= max_recorded_at]
    if not valid_reports:
        return
    session.execute(
        INSERT_POSITIONS_STATEMENT,
        {
            "trip_id": trip.id,
            "received_at": get_current_time(),
            "reports": to_json(valid_reports).decode(),
        },
    )
    session.execute(DELETE_EXCESS_STATEMENT, {"trip_id": trip.id, "max_count": MAX_POSITION_COUNT})
    publish_trip_changes(session, [trip.id])


def get_last_position(session: Session, trip_id: UUID) -> PositionReport | None:
    position = session.scalar(LAST_POSITION_QUERY, {"trip_id": trip_id})
    return None if position is None else PositionReport.model_validate(position)


def get_track(session: Session, trip_id: UUID) -> list[TrackPoint]:
    """Return evenly spaced positions, oldest first, including the first and the last."""
    parameters = {"trip_id": trip_id, "last_index": MAX_TRACK_POINT_COUNT - 1}
    return TRACK_ADAPTER.validate_json(session.scalars(TRACK_QUERY, parameters).one())
