"""Row locks on trips.

To prevent deadlocks, every transaction locks rows in the order users, contact_links, trips,
trip_contacts, deliveries. `key_share=True` selects FOR NO KEY UPDATE, which does not block the
foreign key checks of another transaction's inserts.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from bydusk.clock import get_current_time
from bydusk.errors import NotFoundError
from bydusk.models import Trip, TripState

# Bounds the transaction size after a long outage.
MAX_DUE_TRIP_COUNT = 2000


def lock_trips(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Trip]:
    """Lock the matching trips and reload their columns."""
    return session.scalars(
        select(Trip)
        .where(*conditions)
        .order_by(Trip.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()


def lock_trip(session: Session, trip_id: UUID) -> Trip:
    trips = lock_trips(session, Trip.id == trip_id)
    if not trips:
        raise NotFoundError()
    return trips[0]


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
