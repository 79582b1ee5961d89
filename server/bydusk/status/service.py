"""Builds the status payload that both the web page and the app render."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from bydusk.clock import get_current_time
from bydusk.formatting import format_decimal_degrees, format_instant
from bydusk.models import Position, Trip, TripContact, TripState
from bydusk.status import facts
from bydusk.status.contacts import find_alerted_link_ids, get_status_contacts
from bydusk.status.guidance import build_guidance, build_later_alert_guidance
from bydusk.status.positions import get_reported_positions
from bydusk.status.schemas import (
    ContactAction,
    StatusContact,
    StatusEvent,
    StatusPosition,
    StatusResponse,
)
from bydusk.trips import transitions
from bydusk.trips.events import build_event_response, get_events
from bydusk.trips.photos import has_photo
from bydusk.trips.positions import get_track
from bydusk.trips.schemas import LabelledPoint

TRANSITIONS_BY_ACTION = {
    ContactAction.REACHED: transitions.record_reached,
    ContactAction.HELP_CALLED: transitions.record_help_called,
    ContactAction.REOPEN: transitions.reopen_trip,
}


def list_available_actions(trip: Trip) -> list[ContactAction]:
    if trip.state is TripState.OVERDUE:
        return [ContactAction.REACHED, ContactAction.HELP_CALLED]
    return [ContactAction.REOPEN] if transitions.can_reopen_trip(trip) else []


def get_status_events(session: Session, trip: Trip) -> list[StatusEvent]:
    return [
        StatusEvent(
            **dict(build_event_response(event, trip.time_zone)),
            time_label=format_instant(event.at, trip.time_zone),
        )
        for event in get_events(session, trip)
    ]


def build_status_position(trip: Trip, position: Position | None) -> StatusPosition | None:
    if position is None:
        return None
    offset_label = facts.describe_offset_from_start(trip, position)
    return StatusPosition(
        lat=position.lat,
        lon=position.lon,
        accuracy_m=position.accuracy_m,
        recorded_at=position.recorded_at,
        battery_level=position.battery_level,
        time_label=format_instant(position.recorded_at, trip.time_zone),
        coordinates_label=format_decimal_degrees(position.lat, position.lon),
        description=f"{facts.describe_accuracy(position)} · {offset_label}",
    )


def build_outcome_status(session: Session, trip: Trip) -> StatusResponse:
    """Return the part of the payload that remains visible while trip.ended_at is set."""
    now = get_current_time()
    events = get_status_events(session, trip)
    guidance = build_guidance(trip, events, now)
    return StatusResponse(
        generated_at=now,
        state=trip.state,
        severity=guidance.severity,
        traveller_name=trip.owner.display_name,
        headline=guidance.headline,
        summary=guidance.summary,
        suggested_steps=guidance.steps,
        available_actions=list_available_actions(trip),
        route_name=trip.route_name,
        time_zone=trip.time_zone,
        started_at=trip.started_at,
        return_at=trip.return_at,
        deadline_at=trip.deadline_at,
        ended_at=trip.ended_at,
        start_point=None,
        last_position=None,
        last_precise_position=None,
        track=[],
        photo_path=None,
        gpx_path=None,
        plan_facts=facts.build_schedule_facts(trip),
        dispatcher_facts=[],
        dispatcher_prompts=[],
        contacts=[],
        events=events,
    )


def add_search_details(session: Session, trip: Trip, status: StatusResponse) -> None:
    last, last_precise = get_reported_positions(session, [trip.id])[trip.id]
    status.start_point = LabelledPoint(
        label=trip.start_label, lat=trip.start_lat, lon=trip.start_lon
    )
    status.last_position = build_status_position(trip, last)
    status.last_precise_position = build_status_position(trip, last_precise)
    status.track = get_track(session, trip.id)
    status.plan_facts = facts.build_plan_facts(trip)
    status.dispatcher_facts = facts.build_dispatcher_facts(
        trip, last, last_precise, status.generated_at
    )
    status.dispatcher_prompts = facts.build_dispatcher_prompts(trip)


def apply_later_alert_guidance(trip: Trip, status: StatusResponse) -> None:
    guidance = build_later_alert_guidance(trip)
    status.severity = guidance.severity
    status.headline = guidance.headline
    status.summary = guidance.summary
    status.suggested_steps = guidance.steps


def personalize_status(
    status: StatusResponse,
    viewer: TripContact,
    contacts: dict[UUID, StatusContact],
    is_photo_visible: bool,
) -> StatusResponse:
    status_path = f"/status/{viewer.status_token}"
    viewer_status = status.model_copy()
    viewer_status.photo_path = f"{status_path}/photo" if is_photo_visible else None
    viewer_status.gpx_path = f"{status_path}/track.gpx" if status.last_position else None
    viewer_status.contacts = [
        contact.model_copy(update={"is_viewer": link_id == viewer.contact_link_id})
        for link_id, contact in contacts.items()
    ]
    return viewer_status


def build_statuses(session: Session, viewers: Sequence[TripContact]) -> dict[str, StatusResponse]:
    """Return the payloads of viewers of the same trip by status token, loading the trip once."""
    if not viewers:
        return {}
    trip = viewers[0].trip
    status = build_outcome_status(session, trip)
    # The last position of an ended trip can be the traveller's home.
    is_running = trip.ended_at is None
    if is_running:
        add_search_details(session, trip, status)
    is_photo_visible = is_running and has_photo(session, trip.id)
    contacts = get_status_contacts(session, trip)
    later_alert_link_ids = set() if is_running else find_alerted_link_ids(session, trip.owner_id)

    statuses = {}
    for viewer in viewers:
        viewer_status = personalize_status(status, viewer, contacts, is_photo_visible)
        if viewer.contact_link_id in later_alert_link_ids:
            apply_later_alert_guidance(trip, viewer_status)
        statuses[viewer.status_token] = viewer_status
    return statuses


def build_status(session: Session, viewer: TripContact) -> StatusResponse:
    return build_statuses(session, [viewer])[viewer.status_token]
