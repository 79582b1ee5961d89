"""Notices that become due with time and do not change a trip's state."""

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from bydusk.clock import get_current_time
from bydusk.database import match_any
from bydusk.models import EventKind, NoticeKind, Trip, TripState
from bydusk.notifications.enqueue import Notice, enqueue_notices
from bydusk.trips.events import record_system_events
from bydusk.trips.locks import lock_due_trip_ids
from bydusk.trips.notices import enqueue_alerts
from bydusk.trips.schedule import compute_next_notice_time


def enqueue_due_reminders(session: Session) -> int:
    """Enqueue the owner's reminder where reminder_at has passed, and return the trip count."""
    trip_ids = lock_due_trip_ids(session, TripState.ACTIVE, Trip.reminder_at)
    if not trip_ids:
        return 0
    session.execute(update(Trip).where(match_any(Trip.id, trip_ids)).values(reminder_at=None))
    event_ids = record_system_events(session, trip_ids, EventKind.REMINDER)
    notices = [
        Notice(NoticeKind.REMINDER, trip_id, [], includes_owner=True, event_id=event_id)
        for trip_id, event_id in event_ids.items()
    ]
    enqueue_notices(session, notices)
    return len(trip_ids)


def enqueue_due_repeats(session: Session) -> int:
    """Repeat the overdue notice where next_notice_at has passed, and return the trip count."""
    trip_ids = lock_due_trip_ids(session, TripState.OVERDUE, Trip.next_notice_at)
    if not trip_ids:
        return 0
    now = get_current_time()
    trips = session.execute(select(Trip.id, Trip.overdue_at).where(match_any(Trip.id, trip_ids)))
    next_notice_times = [
        {"id": trip.id, "next_notice_at": compute_next_notice_time(trip.overdue_at, now)}
        for trip in trips
    ]
    session.execute(update(Trip), next_notice_times)
    enqueue_alerts(session, trip_ids, NoticeKind.OVERDUE_REPEAT, event_ids={})
    return len(trip_ids)
