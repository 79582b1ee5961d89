"""The time rules of a trip."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import bindparam, or_

from bydusk.clock import get_current_time
from bydusk.errors import InvalidInputError
from bydusk.models import Trip

MIN_PLANNED_DURATION = timedelta(minutes=15)
MAX_RETURN_LEAD = timedelta(days=7)
CHECK_IN_EXTENSION = timedelta(minutes=15)
MIN_REMINDER_LEAD = timedelta(minutes=15)
REOPEN_WINDOW = timedelta(hours=24)
# Validity of a trip's status tokens after ended_at.
STATUS_LINK_LIFETIME = timedelta(days=7)
# A device timestamp further ahead of the server time than this comes from an incorrect clock.
MAX_CLOCK_SKEW = timedelta(minutes=5)
# Offsets from overdue_at at which the overdue notice is repeated.
REPEAT_OFFSETS = tuple(timedelta(hours=hours) for hours in (0.5, 2, 6, 12, 24))

# callable_ is evaluated at each execution.
IS_TRIP_UNEXPIRED = or_(
    Trip.ended_at.is_(None),
    Trip.ended_at
    > bindparam("min_ended_at", callable_=lambda: get_current_time() - STATUS_LINK_LIFETIME),
)


def validate_return_lead(return_at: datetime) -> None:
    if return_at > get_current_time() + MAX_RETURN_LEAD:
        raise InvalidInputError("return_too_late", "Pick a return time within the next 7 days.")


def compute_deadline(trip: Trip, return_at: datetime) -> datetime:
    return return_at + timedelta(minutes=trip.grace_min)


def set_return_time(trip: Trip, return_at: datetime) -> None:
    trip.return_at = return_at
    trip.deadline_at = compute_deadline(trip, return_at)
    trip.reminder_at = min(return_at, trip.deadline_at - MIN_REMINDER_LEAD)


def compute_next_notice_time(overdue_at: datetime, now: datetime) -> datetime | None:
    """Return the first repeat time after `now`, so that missed repeats collapse into one."""
    repeat_times = (overdue_at + offset for offset in REPEAT_OFFSETS)
    return next((repeat_at for repeat_at in repeat_times if repeat_at > now), None)


def clamp_device_time(trip: Trip, device_time: datetime) -> datetime:
    """Limit a device timestamp to the range from trip.started_at to the server time."""
    return min(max(device_time, trip.started_at), get_current_time()).astimezone(UTC)
