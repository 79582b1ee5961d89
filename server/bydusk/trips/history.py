"""An owner's trips, paged by the keyset (started_at, id)."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import exists, select, tuple_
from sqlalchemy.orm import Session

from bydusk.errors import InvalidInputError
from bydusk.fields import Instant
from bydusk.models import RUNNING_STATES, EventKind, Trip, TripEvent
from bydusk.trips.responses import build_trip_summary
from bydusk.trips.schemas import TripPage

PAGE_SIZE = 30
NEWEST_FIRST = (Trip.started_at.desc(), Trip.id.desc())
CURSOR_ADAPTER = TypeAdapter(tuple[Instant, UUID])


def encode_cursor(trip: Trip) -> str:
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json((trip.started_at, trip.id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(
            "invalid_cursor", "We couldn’t load more trips. Refresh the list and try again."
        ) from error


def get_trip_page(session: Session, owner_id: UUID, cursor: str | None) -> TripPage:
    was_help_called = exists().where(
        TripEvent.trip_id == Trip.id, TripEvent.kind == EventKind.HELP_CALLED
    )
    query = (
        select(Trip, was_help_called)
        .where(Trip.owner_id == owner_id, Trip.state.not_in(RUNNING_STATES))
        .order_by(*NEWEST_FIRST)
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        query = query.where(tuple_(Trip.started_at, Trip.id) < decode_cursor(cursor))
    rows = session.execute(query).all()
    return TripPage(
        trips=[build_trip_summary(*row) for row in rows[:PAGE_SIZE]],
        next_cursor=encode_cursor(rows[PAGE_SIZE - 1].Trip) if len(rows) > PAGE_SIZE else None,
    )


def find_latest_trip(session: Session, owner_id: UUID) -> Trip | None:
    """Return the running trip, or else the one that started last."""
    query = select(Trip).where(Trip.owner_id == owner_id)
    running_trip = session.scalar(query.where(Trip.state.in_(RUNNING_STATES)))
    return running_trip or session.scalar(query.order_by(*NEWEST_FIRST).limit(1))
