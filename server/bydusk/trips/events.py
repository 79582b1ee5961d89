"""The event log of a trip."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, func, insert, literal, select
from sqlalchemy.orm import Session

from bydusk.changes import publish_trip_changes
from bydusk.clock import get_current_time
from bydusk.database import match_any
from bydusk.formatting import format_instant
from bydusk.models import ContactLink, EventKind, Trip, TripEvent
from bydusk.trips.schemas import TripEventResponse

SYSTEM_ACTOR = "Bydusk"
EVENT_DESCRIPTIONS = {
    EventKind.START: "{actor} started the trip",
    EventKind.EXTEND: "{actor} extended the trip",
    EventKind.CHECKIN: "{actor} checked in",
    # These two are logged at enqueue time, so their text must not imply a successful delivery.
    EventKind.REMINDER: "Return time reminder",
    EventKind.OVERDUE_SENT: "Overdue alert raised",
    EventKind.REACHED: "{actor} reached them",
    EventKind.HELP_CALLED: "{actor} called for help",
    EventKind.BACK: "{actor} is back",
    EventKind.CANCEL: "{actor} cancelled the trip",
    EventKind.REOPENED: "{actor} reopened the alert",
    EventKind.CONTACT_ADDED: "{actor} was added as a contact",
    EventKind.CONTACT_OPTED_OUT: "{actor} stopped being a contact",
}

EVENTS_QUERY = (
    select(TripEvent)
    .where(TripEvent.trip_id == bindparam("trip_id"))
    .order_by(TripEvent.sequence_number)
)


def record_event(session: Session, event: TripEvent) -> TripEvent:
    session.add(event)
    session.flush()
    publish_trip_changes(session, [event.trip_id])
    return event


def record_owner_event(
    session: Session, trip: Trip, kind: EventKind, at: datetime, idempotency_key: str | None
) -> TripEvent:
    event = TripEvent(
        trip_id=trip.id,
        kind=kind,
        actor=trip.owner.display_name,
        return_at=trip.return_at,
        at=at,
        idempotency_key=idempotency_key,
    )
    return record_event(session, event)


def record_contact_event(
    session: Session, trip: Trip, kind: EventKind, link: ContactLink, note: str | None = None
) -> TripEvent:
    event = TripEvent(
        trip_id=trip.id, kind=kind, actor=link.contact_name, contact_link_id=link.id, note=note
    )
    return record_event(session, event)


def record_system_events(
    session: Session, trip_ids: Sequence[UUID], kind: EventKind
) -> dict[UUID, UUID]:
    """Log one event for each trip in one statement, and return the event ids by trip id."""
    rows = select(
        func.gen_random_uuid(),
        Trip.id,
        literal(kind.value),
        literal(SYSTEM_ACTOR),
        literal(get_current_time()),
    ).where(match_any(Trip.id, trip_ids))
    events = session.execute(
        insert(TripEvent)
        .from_select(["id", "trip_id", "kind", "actor", "at"], rows)
        .returning(TripEvent.trip_id, TripEvent.id)
    ).all()
    publish_trip_changes(session, trip_ids)
    return {event.trip_id: event.id for event in events}


def has_event(session: Session, trip: Trip, condition: ColumnElement[bool]) -> bool:
    return session.scalars(select(exists().where(TripEvent.trip_id == trip.id, condition))).one()


def is_replay(session: Session, trip: Trip, idempotency_key: str | None) -> bool:
    return idempotency_key is not None and has_event(
        session, trip, TripEvent.idempotency_key == idempotency_key
    )


def describe_event(event: TripEvent, time_zone: str) -> str:
    description = EVENT_DESCRIPTIONS[event.kind].format(actor=event.actor)
    if event.kind is EventKind.EXTEND and event.return_at is not None:
        return f"{description} to {format_instant(event.return_at, time_zone)}"
    return description


def get_events(session: Session, trip: Trip) -> Sequence[TripEvent]:
    return session.scalars(EVENTS_QUERY, {"trip_id": trip.id}).all()


def build_event_response(event: TripEvent, time_zone: str) -> TripEventResponse:
    return TripEventResponse(
        id=event.id,
        kind=event.kind,
        actor=event.actor,
        note=event.note,
        at=event.at,
        description=describe_event(event, time_zone),
    )
