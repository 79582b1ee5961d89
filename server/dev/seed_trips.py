"""Builds finished trips, with event logs and tracks, for the seed data."""

import math
from collections.abc import Iterator, Sequence
from datetime import UTC, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from bydusk.clock import get_current_time
from bydusk.geo import EARTH_RADIUS_M
from bydusk.models import (
    ContactLink,
    EventKind,
    Position,
    Trip,
    TripContact,
    TripEvent,
    TripState,
    User,
)
from bydusk.trips.events import SYSTEM_ACTOR

TIME_ZONE = ZoneInfo("America/Los_Angeles")
GRACE_MIN = 30
POSITION_INTERVAL = timedelta(minutes=5)
STATES_BY_FINAL_EVENT = {
    EventKind.BACK: TripState.ENDED,
    EventKind.CANCEL: TripState.CANCELLED,
    EventKind.REACHED: TripState.RESOLVED_REACHED,
}


class SeedRoute(NamedTuple):
    name: str
    start_label: str
    lat: float
    lon: float
    start_time: time
    planned_duration_min: int
    loop_radius_m: float
    description: str | None = None


class SeedEvent(NamedTuple):
    kind: EventKind
    elapsed_min: int
    # The contact who acted; None for the owner and the system.
    contact_link: ContactLink | None = None
    note: str | None = None
    extension_min: int = 0


def generate_track(trip: Trip, ended_at: datetime, radius_m: float) -> Iterator[Position]:
    """Yield positions along an irregular loop that begins and ends at the start point."""
    interval_count = (ended_at - trip.started_at) // POSITION_INTERVAL
    for index in range(interval_count + 1):
        angle = math.tau * index / interval_count
        scale = 1 + 0.16 * math.sin(3 * angle + radius_m) + 0.06 * math.sin(8 * angle)
        radius_degrees = math.degrees(scale * radius_m / EARTH_RADIUS_M)
        lon_offset = radius_degrees * math.sin(angle) / math.cos(math.radians(trip.start_lat))
        recorded_at = trip.started_at + index * POSITION_INTERVAL
        yield Position(
            trip_id=trip.id,
            lat=trip.start_lat + 0.7 * radius_degrees * (1 - math.cos(angle)),
            lon=trip.start_lon + lon_offset,
            accuracy_m=6 + index % 7,
            battery_level=round(0.96 - 0.005 * index, 2),
            recorded_at=recorded_at,
            received_at=recorded_at,
        )


def get_actor(owner: User, event: SeedEvent) -> str:
    if event.kind in (EventKind.REMINDER, EventKind.OVERDUE_SENT):
        return SYSTEM_ACTOR
    return event.contact_link.contact_name if event.contact_link else owner.display_name


def apply_event(session: Session, trip: Trip, event: SeedEvent) -> None:
    at = trip.started_at + timedelta(minutes=event.elapsed_min)
    trip.return_at += timedelta(minutes=event.extension_min)
    trip.deadline_at += timedelta(minutes=event.extension_min)
    if event.kind is EventKind.OVERDUE_SENT:
        trip.overdue_at = at
        for contact in trip.contacts:
            contact.alerted_at = at
    session.add(
        TripEvent(
            trip_id=trip.id,
            kind=event.kind,
            actor=get_actor(trip.owner, event),
            contact_link_id=event.contact_link.id if event.contact_link else None,
            note=event.note,
            return_at=trip.return_at,
            at=at,
        )
    )


def insert_finished_trip(
    session: Session,
    days_ago: int,
    route: SeedRoute,
    contact_links: Sequence[ContactLink],
    *events: SeedEvent,
) -> Trip:
    """Insert a trip of the owner of contact_links. The last event determines its state."""
    start_date = get_current_time().astimezone(TIME_ZONE).date() - timedelta(days=days_ago)
    started_at = datetime.combine(start_date, route.start_time, TIME_ZONE).astimezone(UTC)
    return_at = started_at + timedelta(minutes=route.planned_duration_min)
    ended_at = started_at + timedelta(minutes=events[-1].elapsed_min)
    trip = Trip(
        owner=contact_links[0].owner,
        state=STATES_BY_FINAL_EVENT[events[-1].kind],
        start_label=route.start_label,
        start_lat=route.lat,
        start_lon=route.lon,
        route_name=route.name,
        route_description=route.description,
        gear_description="Red shell, grey pack, whistle and headlamp",
        vehicle_description="Green Subaru Outback, WA plate BYD 2041",
        time_zone=TIME_ZONE.key,
        started_at=started_at,
        return_at=return_at,
        grace_min=GRACE_MIN,
        deadline_at=return_at + timedelta(minutes=GRACE_MIN),
        ended_at=ended_at,
        contacts=[TripContact(contact_link=link) for link in contact_links],
    )
    session.add(trip)
    session.flush()
    for event in (SeedEvent(EventKind.START, 0), *events):
        apply_event(session, trip, event)
    if trip.state is not TripState.CANCELLED:
        session.add_all(generate_track(trip, ended_at, route.loop_radius_m))
    return trip
