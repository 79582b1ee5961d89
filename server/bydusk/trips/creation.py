"""Starts a trip. The request can arrive late, repeatedly, or after the trip has ended."""

from datetime import datetime

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from bydusk.auth.sessions import lock_user
from bydusk.clock import get_current_time
from bydusk.errors import ConflictError, InvalidInputError, NotFoundError
from bydusk.models import (
    RUNNING_STATES,
    ContactLink,
    EventKind,
    NoticeKind,
    Trip,
    TripContact,
    TripState,
    User,
)
from bydusk.notifications.enqueue import Notice, enqueue_notices
from bydusk.trips import schedule
from bydusk.trips.events import record_owner_event
from bydusk.trips.locks import lock_trips
from bydusk.trips.schemas import CreateTripRequest
from bydusk.trips.start_points import record_start_point_use
from bydusk.trips.trip_contacts import lock_accepted_links


def create_trip(
    session: Session, owner: User, request: CreateTripRequest, idempotency_key: str | None = None
) -> Trip:
    # The lock on the owner serializes their starts.
    lock_user(session, owner)
    existing_trip = session.get(Trip, request.id)
    if existing_trip is not None:
        if existing_trip.owner_id != owner.id:
            raise NotFoundError()
        return existing_trip

    return_at = compute_return_time(request)
    links = lock_accepted_links(session, owner.id, request.contact_link_ids)
    if not links and request.ended_at is None:
        raise InvalidInputError(
            "no_accepted_contact", "No alert is set. Add an accepted contact, then start again."
        )
    supersede_previous_trips(session, owner, is_new_trip_running=request.ended_at is None)

    trip = build_trip(owner, request, return_at, links)
    insert_trip(session, trip)
    event = record_owner_event(session, trip, EventKind.START, trip.started_at, idempotency_key)
    record_start_point_use(session, owner.id, request.start_point)
    owner.default_grace_min = request.grace_min

    if request.send_plan and trip.ended_at is None and trip.deadline_at > get_current_time():
        link_ids = [link.id for link in links]
        notice = Notice(
            NoticeKind.TRIP_PLAN, trip.id, link_ids, includes_owner=False, event_id=event.id
        )
        enqueue_notices(session, [notice])
    return trip


def compute_return_time(request: CreateTripRequest) -> datetime:
    """Validate return_at and convert it to server time.

    A future started_at proves that the device clock is ahead, and the alert would be late by the
    same amount. A clock that is behind cannot be distinguished from a start queued offline.
    """
    if request.return_at - request.started_at < schedule.MIN_PLANNED_DURATION:
        raise InvalidInputError(
            "return_too_soon", "Pick a return time at least 15 minutes from now."
        )
    if request.ended_at is not None:
        return request.return_at
    clock_skew = request.started_at - get_current_time()
    is_clock_ahead = clock_skew > schedule.MAX_CLOCK_SKEW
    return_at = request.return_at - clock_skew if is_clock_ahead else request.return_at
    schedule.validate_return_lead(return_at)
    return return_at


def supersede_previous_trips(session: Session, owner: User, is_new_trip_running: bool) -> None:
    """Prevent a second running trip, now or through the reopening of a resolved one."""
    previous_trips = lock_trips(
        session,
        Trip.owner_id == owner.id,
        Trip.state.in_([*RUNNING_STATES, TripState.RESOLVED_REACHED]),
        Trip.is_superseded.is_(False),
    )
    for previous_trip in previous_trips:
        if previous_trip.state is TripState.RESOLVED_REACHED:
            previous_trip.is_superseded = True
        elif is_new_trip_running:
            raise ConflictError(
                "trip_already_running",
                "You already have a trip running. End it before you start another.",
            )


def build_trip(
    owner: User, request: CreateTripRequest, return_at: datetime, links: list[ContactLink]
) -> Trip:
    trip = Trip(
        id=request.id,
        owner=owner,
        start_label=request.start_point.label,
        start_lat=request.start_point.lat,
        start_lon=request.start_point.lon,
        route_name=request.route_name,
        route_description=request.route_description,
        gear_description=request.gear_description,
        vehicle_description=request.vehicle_description,
        time_zone=request.time_zone,
        started_at=min(request.started_at, get_current_time()),
        grace_min=request.grace_min,
        contacts=[TripContact(contact_link=link) for link in links],
    )
    schedule.set_return_time(trip, return_at)
    if request.ended_at is not None:
        trip.state = TripState.ENDED
        trip.ended_at = schedule.clamp_device_time(trip, request.ended_at)
        trip.reminder_at = None
    return trip


def insert_trip(session: Session, trip: Trip) -> None:
    session.add(trip)
    try:
        session.flush()
    except IntegrityError as error:
        # Another user has concurrently inserted a trip with the same id.
        raise NotFoundError() from error
