"""Builds the owner's view of a trip."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy.orm import Session

from bydusk.models import EventKind, Trip, TripEvent
from bydusk.notifications.queries import get_alert_statuses, get_channels
from bydusk.trips.events import build_event_response, get_events
from bydusk.trips.photos import has_photo
from bydusk.trips.positions import get_last_position
from bydusk.trips.schemas import LabelledPoint, TripContactResponse, TripResponse, TripSummary
from bydusk.trips.trip_contacts import get_trip_contact_links


def build_trip_summary(trip: Trip, was_help_called: bool) -> TripSummary:
    return TripSummary(
        id=trip.id,
        state=trip.state,
        start_point=LabelledPoint(label=trip.start_label, lat=trip.start_lat, lon=trip.start_lon),
        route_name=trip.route_name,
        time_zone=trip.time_zone,
        started_at=trip.started_at,
        return_at=trip.return_at,
        ended_at=trip.ended_at,
        was_overdue=trip.overdue_at is not None,
        was_help_called=was_help_called,
    )


def build_trip_response(session: Session, trip: Trip) -> TripResponse:
    events = get_events(session, trip)
    was_help_called = any(event.kind is EventKind.HELP_CALLED for event in events)
    return TripResponse(
        **dict(build_trip_summary(trip, was_help_called)),
        grace_min=trip.grace_min,
        deadline_at=trip.deadline_at,
        planned_duration_min=round(get_planned_duration(trip, events) / timedelta(minutes=1)),
        owner_confirmed_at=trip.owner_confirmed_at,
        route_description=trip.route_description,
        gear_description=trip.gear_description,
        vehicle_description=trip.vehicle_description,
        has_photo=has_photo(session, trip.id),
        last_position=get_last_position(session, trip.id),
        contacts=get_trip_contacts(session, trip),
        events=[build_event_response(event, trip.time_zone) for event in events],
    )


def get_planned_duration(trip: Trip, events: Sequence[TripEvent]) -> timedelta:
    initial_return_times = (event.return_at for event in events if event.kind is EventKind.START)
    return (next(initial_return_times, None) or trip.return_at) - trip.started_at


def get_trip_contacts(session: Session, trip: Trip) -> list[TripContactResponse]:
    links = get_trip_contact_links(session, trip)
    channels = get_channels(session, links)
    alert_statuses = get_alert_statuses(session, trip)
    return [
        TripContactResponse(
            contact_link_id=link.id,
            contact_name=link.contact_name,
            channels=channels[link.id],
            alert_status=alert_statuses.get(link.id),
        )
        for link in links
    ]
