"""The status sentence and next steps for each trip state."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from bydusk.formatting import format_duration, format_instant
from bydusk.models import EventKind, Trip, TripState
from bydusk.status.facts import build_suggested_steps, describe_end_time, is_action_current
from bydusk.status.schemas import StatusEvent, StatusSeverity

LatestEvents = dict[EventKind, StatusEvent]


@dataclass(frozen=True)
class Guidance:
    severity: StatusSeverity
    headline: str
    summary: str
    steps: list[str]


def describe_return_time(trip: Trip) -> str:
    route_clause = f" from {trip.route_name}" if trip.route_name else ""
    return f"Due back {format_instant(trip.return_at, trip.time_zone)}{route_clause}."


def describe_lateness(trip: Trip, now: datetime) -> str:
    duration_label = format_duration(now - trip.return_at)
    return f"{trip.owner.display_name} is {duration_label} past their return time"


def build_services_update_steps(latest_events: LatestEvents, outcome: str) -> list[str]:
    if EventKind.HELP_CALLED not in latest_events:
        return []
    return [f"Help was called earlier. Make sure emergency services know that {outcome}."]


def build_active_guidance(trip: Trip, latest_events: LatestEvents, now: datetime) -> Guidance:
    name = trip.owner.display_name
    deadline_label = format_instant(trip.deadline_at, trip.time_zone)
    alert_step = f"If {name} isn’t back by {deadline_label}, we’ll email you."
    update_steps = build_services_update_steps(latest_events, f"{name} has added more time")
    steps = [*update_steps, alert_step] if update_steps else [f"Nothing yet. {alert_step}"]
    if now >= trip.return_at:
        summary = f"{describe_return_time(trip)} That’s still within the grace period they chose."
        return Guidance(StatusSeverity.WARNING, describe_lateness(trip, now), summary, steps)
    headline = f"{name} added more time" if trip.overdue_at else f"{name} is out on a trip"
    return Guidance(StatusSeverity.INFO, headline, describe_return_time(trip), steps)


def build_overdue_guidance(trip: Trip, latest_events: LatestEvents, now: datetime) -> Guidance:
    help_event = latest_events.get(EventKind.HELP_CALLED)
    if help_event and is_action_current(trip, help_event.at):
        detail = f"{help_event.actor} called for help on {help_event.time_label}."
    else:
        detail = "It may only be a delay."
    steps = build_suggested_steps(trip, help_event.at if help_event else None)
    summary = f"{describe_return_time(trip)} {detail}"
    return Guidance(StatusSeverity.DANGER, describe_lateness(trip, now), summary, steps)


def build_reached_guidance(trip: Trip, latest_events: LatestEvents) -> Guidance:
    name = trip.owner.display_name
    event = latest_events[EventKind.REACHED]
    summary = f"{event.actor} ended the alert on {event.time_label}."
    if trip.owner_confirmed_at is not None:
        summary += f" {name} has confirmed they’re back."
    steps = build_services_update_steps(latest_events, f"{name} has been reached") or [
        f"Nothing more. {event.actor} says {name} is back or with help."
    ]
    return Guidance(StatusSeverity.SUCCESS, f"{event.actor} reached {name}", summary, steps)


def build_ended_guidance(trip: Trip, latest_events: LatestEvents, ended_at: datetime) -> Guidance:
    name = trip.owner.display_name
    time_label = describe_end_time(trip, ended_at)
    # A cancel that arrives after the alert leaves the trip in the ended state.
    if trip.state is TripState.CANCELLED or EventKind.CANCEL in latest_events:
        severity, headline, verb = StatusSeverity.NEUTRAL, f"{name} didn’t go", "cancelled"
    else:
        severity, headline, verb = StatusSeverity.SUCCESS, f"{name} is back", "ended"
    steps = build_services_update_steps(latest_events, headline) or [
        f"Nothing more. Thank you for looking out for {name}."
    ]
    return Guidance(severity, headline, f"They {verb} this trip on {time_label}.", steps)


def build_later_alert_guidance(trip: Trip) -> Guidance:
    """Replaces the outcome of an ended trip, which would pass for that of the open alert."""
    name = trip.owner.display_name
    return Guidance(
        StatusSeverity.DANGER,
        f"{name} is overdue on a later trip",
        "This page is about an earlier trip, which has ended.",
        [
            f"Open our newest email about {name}. It has the details and the right link.",
            f"No email? Try to reach {name}. If you can’t, call emergency services.",
        ],
    )


def build_guidance(trip: Trip, events: Sequence[StatusEvent], now: datetime) -> Guidance:
    """`events` must be ordered oldest first."""
    latest_events = {event.kind: event for event in events}
    if trip.state is TripState.RESOLVED_REACHED:
        return build_reached_guidance(trip, latest_events)
    if trip.ended_at is not None:
        return build_ended_guidance(trip, latest_events, trip.ended_at)
    # An active trip past deadline_at is one that the worker has yet to mark overdue.
    if trip.state is TripState.OVERDUE or now >= trip.deadline_at:
        return build_overdue_guidance(trip, latest_events, now)
    return build_active_guidance(trip, latest_events, now)
