"""Every state transition of a trip.

    deadline passes    active            -> overdue
    extend, check-in   active, overdue   -> active
    back               active, overdue   -> ended
    cancel             never overdue     -> cancelled (otherwise as back)
    help called        overdue           -> overdue
    reached            overdue           -> resolved_reached
    reopen             resolved_reached  -> overdue

Each transition locks the trip, cancels the queued notices that it makes obsolete, logs an event
and enqueues its own notice. The owner's commands can arrive late or repeatedly from the app's
offline queue, so a command that changes nothing succeeds.
"""

from datetime import datetime

from sqlalchemy import update
from sqlalchemy.orm import Session

from bydusk.clock import get_current_time
from bydusk.database import match_any
from bydusk.errors import ConflictError, NotFoundError
from bydusk.models import (
    RUNNING_STATES,
    EventKind,
    NoticeKind,
    Trip,
    TripContact,
    TripEvent,
    TripState,
)
from bydusk.notifications.enqueue import cancel_outdated_deliveries, cancel_queued_deliveries
from bydusk.trips import events, notices, schedule
from bydusk.trips.locks import lock_due_trip_ids, lock_trip
from bydusk.trips.rate_limit import check_contact_action_limit

END_EVENT_KINDS = (EventKind.BACK, EventKind.CANCEL)


def mark_overdue_trips(session: Session) -> int:
    """Move the active trips whose deadline has passed to overdue, and return their count."""
    trip_ids = lock_due_trip_ids(session, TripState.ACTIVE, Trip.deadline_at)
    if not trip_ids:
        return 0
    now = get_current_time()
    session.execute(
        update(Trip)
        .where(match_any(Trip.id, trip_ids))
        .values(
            state=TripState.OVERDUE,
            overdue_at=now,
            next_notice_at=schedule.compute_next_notice_time(now, now),
            reminder_at=None,
        )
    )
    event_ids = events.record_system_events(session, trip_ids, EventKind.OVERDUE_SENT)
    cancel_outdated_deliveries(session, trip_ids)
    notices.enqueue_alerts(session, trip_ids, NoticeKind.OVERDUE, event_ids)
    return len(trip_ids)


def extend_trip(
    session: Session, trip: Trip, return_at: datetime, idempotency_key: str | None = None
) -> None:
    lock_trip(session, trip.id)
    if return_at <= trip.return_at or events.is_replay(session, trip, idempotency_key):
        return
    schedule.validate_return_lead(return_at)
    now = get_current_time()
    if trip.state in RUNNING_STATES:
        postpone_return(session, trip, return_at, EventKind.EXTEND, now, idempotency_key)
    else:
        reject_future_deadline(trip, return_at)


def check_in_trip(
    session: Session, trip: Trip, checked_in_at: datetime, idempotency_key: str | None = None
) -> None:
    lock_trip(session, trip.id)
    if events.is_replay(session, trip, idempotency_key):
        return
    checked_in_at = schedule.clamp_device_time(trip, checked_in_at)
    return_at = max(trip.return_at, checked_in_at + schedule.CHECK_IN_EXTENSION)
    if trip.state in RUNNING_STATES and return_at > trip.return_at:
        postpone_return(session, trip, return_at, EventKind.CHECKIN, checked_in_at, idempotency_key)
    elif not is_ended_by_owner(session, trip):
        events.record_owner_event(session, trip, EventKind.CHECKIN, checked_in_at, idempotency_key)


def reject_future_deadline(trip: Trip, return_at: datetime) -> None:
    """Raise for a trip that is not running if success would imply a pending alert."""
    if schedule.compute_deadline(trip, return_at) > get_current_time():
        raise ConflictError(
            "trip_not_running",
            "This trip has already ended, so no alert is set. Still out? Start a new trip.",
        )


def postpone_return(
    session: Session,
    trip: Trip,
    return_at: datetime,
    kind: EventKind,
    at: datetime,
    idempotency_key: str | None,
) -> None:
    schedule.set_return_time(trip, return_at)
    event = events.record_owner_event(session, trip, kind, at, idempotency_key)
    if trip.state is TripState.ACTIVE:
        cancel_queued_deliveries(session, trip_id=trip.id, kinds=[NoticeKind.REMINDER])
    elif trip.deadline_at > get_current_time():
        trip.state = TripState.ACTIVE
        trip.next_notice_at = None
        cancel_outdated_deliveries(session, [trip.id])
        notices.enqueue_alert_update(session, event, NoticeKind.EXTENDED)
    else:
        # The new deadline has also passed, so the trip remains overdue.
        trip.reminder_at = None


def end_trip(
    session: Session, trip: Trip, ended_at: datetime, idempotency_key: str | None = None
) -> None:
    apply_end_command(session, trip, EventKind.BACK, ended_at, idempotency_key)


def cancel_trip(
    session: Session, trip: Trip, ended_at: datetime, idempotency_key: str | None = None
) -> None:
    """Cancel a trip silently or, if an alert preceded the command, end it as end_trip does."""
    apply_end_command(session, trip, EventKind.CANCEL, ended_at, idempotency_key)


def apply_end_command(
    session: Session, trip: Trip, kind: EventKind, ended_at: datetime, idempotency_key: str | None
) -> None:
    lock_trip(session, trip.id)
    if is_ended_by_owner(session, trip) or events.is_replay(session, trip, idempotency_key):
        return
    ended_at = schedule.clamp_device_time(trip, ended_at)
    event = events.record_owner_event(session, trip, kind, ended_at, idempotency_key)
    if trip.state is TripState.RESOLVED_REACHED:
        trip.owner_confirmed_at = ended_at
    elif kind is EventKind.CANCEL and trip.overdue_at is None:
        close_trip(session, trip, TripState.CANCELLED, ended_at)
    elif trip.state in RUNNING_STATES:
        close_trip(session, trip, TripState.ENDED, ended_at)
        notices.enqueue_alert_update(session, event, NoticeKind.IS_BACK)


def is_ended_by_owner(session: Session, trip: Trip) -> bool:
    """Return whether a back or cancel was applied. A start with ended_at precedes that command."""
    return trip.state not in RUNNING_STATES and events.has_event(
        session, trip, TripEvent.kind.in_(END_EVENT_KINDS)
    )


def close_trip(session: Session, trip: Trip, state: TripState, ended_at: datetime) -> None:
    trip.state = state
    trip.ended_at = ended_at
    trip.reminder_at = None
    trip.next_notice_at = None
    cancel_outdated_deliveries(session, [trip.id])


def record_help_called(session: Session, trip_contact: TripContact, note: str | None) -> None:
    trip = lock_trip_for_contact(session, trip_contact)
    require_overdue_state(trip)
    trip.next_notice_at = None
    event = events.record_contact_event(
        session, trip, EventKind.HELP_CALLED, trip_contact.contact_link, note
    )
    notices.enqueue_alert_update(session, event, NoticeKind.HELP_CALLED)


def record_reached(session: Session, trip_contact: TripContact, note: str | None) -> None:
    trip = lock_trip_for_contact(session, trip_contact)
    require_overdue_state(trip)
    event = events.record_contact_event(
        session, trip, EventKind.REACHED, trip_contact.contact_link, note
    )
    close_trip(session, trip, TripState.RESOLVED_REACHED, event.at)
    notices.enqueue_alert_update(session, event, NoticeKind.REACHED)


def can_reopen_trip(trip: Trip) -> bool:
    return (
        trip.state is TripState.RESOLVED_REACHED
        and trip.ended_at is not None
        and get_current_time() - trip.ended_at < schedule.REOPEN_WINDOW
        and trip.owner_confirmed_at is None
        and not trip.is_superseded
    )


def reopen_trip(session: Session, trip_contact: TripContact, note: str | None) -> None:
    trip = lock_trip_for_contact(session, trip_contact)
    if trip.state is TripState.OVERDUE:
        raise ConflictError("trip_already_overdue", "This alert is already open.")
    if not can_reopen_trip(trip):
        raise ConflictError(
            "trip_not_reopenable",
            "This alert can’t be reopened. If you’re worried, call emergency services.",
        )
    event = events.record_contact_event(
        session, trip, EventKind.REOPENED, trip_contact.contact_link, note
    )
    trip.state = TripState.OVERDUE
    trip.ended_at = None
    trip.overdue_at = event.at
    trip.next_notice_at = schedule.compute_next_notice_time(event.at, event.at)
    cancel_outdated_deliveries(session, [trip.id])
    notices.enqueue_alert_update(session, event, NoticeKind.REOPENED)


def lock_trip_for_contact(session: Session, trip_contact: TripContact) -> Trip:
    trip = lock_trip(session, trip_contact.trip_id)
    # A revocation can commit while this transaction waits for the lock.
    session.refresh(trip_contact, ["revoked_at"])
    if trip_contact.revoked_at is not None:
        raise NotFoundError()
    check_contact_action_limit(session, trip_contact.contact_link_id)
    return trip


def require_overdue_state(trip: Trip) -> None:
    if trip.state is TripState.RESOLVED_REACHED:
        raise ConflictError("trip_not_overdue", "Someone has already reached them.")
    if trip.state is not TripState.OVERDUE:
        raise ConflictError("trip_not_overdue", "This trip isn’t overdue, so no alert is open.")
