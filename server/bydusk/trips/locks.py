"""Row locks on trips.

To prevent deadlocks, every transaction locks rows in the order users, contact_links, trips,
trip_contacts, deliveries. `key_share=True` selects FOR NO KEY UPDATE, which does not block the
foreign key checks of another transaction's inserts.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from bydusk.clock import get_current_time
from bydusk.errors import NotFoundError
from bydusk.models import Trip, TripState

# Bounds the transaction size after a long outage.
MAX_DUE_TRIP_COUNT = 2000

LOCK_TRIPS_QUERY = (
    select(Trip)
    .order_by(Trip.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
LOCK_TRIP_QUERY = LOCK_TRIPS_QUERY.where(Trip.id == bindparam("trip_id"))


def lock_trips(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Trip]:
    """Lock the matching trips and reload their columns."""
    return session.scalars(LOCK_TRIPS_QUERY.where(*conditions)).all()


def lock_trip(session: Session, trip_id: UUID) -> Trip:
    trip = session.scalar(LOCK_TRIP_QUERY, {"trip_id": trip_id})
    if trip is None:
        raise NotFoundError()
    return trip


def lock_due_trip_ids(
    session: Session, state: TripState, due_column: InstrumentedAttribute[datetime | None]
) -> Sequence[UUID]:
    """Lock the trips in `state` whose `due_column` has passed, skipping those already locked."""
    return session.scalars(
        select(Trip.id)
        .where(Trip.state == state, due_column <= get_current_time())
        .order_by(due_column)
        .limit(MAX_DUE_TRIP_COUNT)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
