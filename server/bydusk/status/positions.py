from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, true
from sqlalchemy.orm import Session, aliased

from bydusk.models import Position, Trip

MAX_PRECISE_ACCURACY_M = 100

NEWEST_POSITION_QUERY = (
    select(Position).where(Position.trip_id == Trip.id).order_by(Position.recorded_at.desc())
)
LastPosition = aliased(Position, NEWEST_POSITION_QUERY.limit(1).lateral())
LastPrecisePosition = aliased(
    Position,
    NEWEST_POSITION_QUERY.where(
        LastPosition.accuracy_m > MAX_PRECISE_ACCURACY_M,
        Position.accuracy_m <= MAX_PRECISE_ACCURACY_M,
    )
    .limit(1)
    .lateral(),
)
REPORTED_POSITIONS_QUERY = (
    select(LastPosition, LastPrecisePosition)
    .select_from(Trip)
    .join(LastPosition, true())
    .outerjoin(LastPrecisePosition, true())
    .where(Trip.id.in_(bindparam("trip_ids")))
)


class ReportedPositions(NamedTuple):
    last: Position | None = None
    # Set only if the accuracy_m of `last` exceeds MAX_PRECISE_ACCURACY_M.
    last_precise: Position | None = None


def get_reported_positions(
    session: Session, trip_ids: Iterable[UUID]
) -> dict[UUID, ReportedPositions]:
    """Return an entry for each of trip_ids, including the trips without a position."""
    positions = dict.fromkeys(trip_ids, ReportedPositions())
    rows = session.execute(REPORTED_POSITIONS_QUERY, {"trip_ids": list(positions)})
    return positions | {last.trip_id: ReportedPositions(last, precise) for last, precise in rows}
