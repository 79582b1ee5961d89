from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from bydusk.models import Position

MAX_PRECISE_ACCURACY_M = 100

# Not aliased(): a subquery alias populates its columns on first use, which is not thread-safe.
# UNION merges a trip's two rows if its last position is precise.
REPORTED_POSITIONS_QUERY = select(Position).from_statement(
    text(f"""
        SELECT reported.* FROM unnest(CAST(:trip_ids AS uuid[])) AS trip (id), LATERAL (
            (SELECT * FROM positions WHERE trip_id = trip.id ORDER BY recorded_at DESC LIMIT 1)
            UNION (
                SELECT * FROM positions
                WHERE trip_id = trip.id AND accuracy_m <= {MAX_PRECISE_ACCURACY_M}
                ORDER BY recorded_at DESC LIMIT 1
            )
        ) AS reported
        ORDER BY recorded_at DESC
    """)
)


class ReportedPositions(NamedTuple):
    last: Position | None = None
    # Set only if the accuracy_m of `last` exceeds MAX_PRECISE_ACCURACY_M.
    last_precise: Position | None = None


def get_reported_positions(
    session: Session, trip_ids: Iterable[UUID]
) -> dict[UUID, ReportedPositions]:
    """Return an entry for each of trip_ids, including the trips without a position."""
    positions: dict[UUID, list[Position]] = {trip_id: [] for trip_id in trip_ids}
    for position in session.scalars(REPORTED_POSITIONS_QUERY, {"trip_ids": list(positions)}):
        positions[position.trip_id].append(position)
    return {trip_id: ReportedPositions(*rows) for trip_id, rows in positions.items()}
