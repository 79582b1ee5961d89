"""What a contact does and tells an emergency dispatcher. Shared by page, app and email."""

from datetime import datetime

from bydusk.formatting import (
    format_compass_direction,
    format_decimal_degrees,
    format_degrees_minutes,
    format_distance,
    format_duration,
    format_instant,
    format_utm,
)
from bydusk.geo import Coordinates, compute_distance_m
from bydusk.models import Position, Trip, TripState
from bydusk.status.projection import compute_bearing_degrees
from bydusk.status.schemas import StatusFact

# Below this distance, the direction from the start point is measurement noise.
START_POINT_RADIUS_M = 25


def create_fact(label: str, value: str, elapsed_since: datetime | None = None) -> StatusFact:
    return StatusFact(label=label, value=value, is_copyable=False, elapsed_since=elapsed_since)


def describe_accuracy(position: Position) -> str:
    return f"Within {format_distance(position.accuracy_m)}"


def describe_offset_from_start(trip: Trip, position: Position) -> str:
    start = Coordinates(trip.start_lat, trip.start_lon)
    target = Coordinates(position.lat, position.lon)
    distance_m = compute_distance_m(start, target)
    if distance_m < START_POINT_RADIUS_M:
        return "At the start point"
    direction = format_compass_direction(compute_bearing_degrees(start, target))
    return f"{format_distance(distance_m)} {direction} of the start point"


def describe_end_time(trip: Trip, ended_at: datetime) -> str:
    """Return ended_at as text, with the reason if it precedes the alert that it ended."""
    time_label = format_instant(ended_at, trip.time_zone)
    if trip.overdue_at is not None and ended_at < trip.overdue_at:
        return f"{time_label}, but their phone didn’t get through until after the alert"
    return time_label


def build_coordinate_facts(subject: str, lat: float, lon: float) -> list[StatusFact]:
    """Return one fact per coordinate format, decimal degrees first."""
    values = {
        "decimal degrees": format_decimal_degrees(lat, lon),
        "degrees and decimal minutes": format_degrees_minutes(lat, lon),
        "UTM": format_utm(lat, lon),
    }
    return [
        StatusFact(label=f"{subject} in {format_name}", value=value, is_copyable=True)
        for format_name, value in values.items()
        if value is not None
    ]


def build_position_facts(
    subject: str, trip: Trip, position: Position, now: datetime
) -> list[StatusFact]:
    time_label = format_instant(position.recorded_at, trip.time_zone)
    age_label = format_duration(now - position.recorded_at)
    value = (
        f"{time_label} ({age_label} ago)\n"
        f"{describe_offset_from_start(trip, position)}\n"
        f"Accurate to within {format_distance(position.accuracy_m)}"
    )
    return [
        create_fact(subject, value, elapsed_since=position.recorded_at),
        *build_coordinate_facts(subject, position.lat, position.lon),
    ]


def build_rescuer_facts(trip: Trip) -> list[StatusFact]:
    values = {
        "Route": "\n".join(filter(None, [trip.route_name, trip.route_description])),
        "Clothing and gear": trip.gear_description,
        "Vehicle": trip.vehicle_description,
    }
    return [create_fact(label, value) for label, value in values.items() if value]


def build_schedule_facts(trip: Trip) -> list[StatusFact]:
    return [
        create_fact("Departure", format_instant(trip.started_at, trip.time_zone)),
        create_fact("Due back", format_instant(trip.return_at, trip.time_zone)),
    ]


def build_plan_facts(trip: Trip) -> list[StatusFact]:
    return [
        create_fact("Start point", trip.start_label),
        *build_schedule_facts(trip),
        create_fact("Grace period ends", format_instant(trip.deadline_at, trip.time_zone)),
    ]


def build_dispatcher_facts(
    trip: Trip,
    last_position: Position | None,
    last_precise_position: Position | None,
    now: datetime,
) -> list[StatusFact]:
    start_facts = build_coordinate_facts("Start point", trip.start_lat, trip.start_lon)
    facts = [
        create_fact("Name", trip.owner.display_name),
        create_fact("Start point", trip.start_label),
        # Without a position, a search begins at the start point, which then needs every format.
        *(start_facts if last_position is None else start_facts[:1]),
        *build_schedule_facts(trip),
    ]
    if last_position is None:
        facts.append(create_fact("Last position", "No position reported"))
    else:
        facts += build_position_facts("Last position", trip, last_position, now)
        if last_position.battery_level is not None:
            battery_label = f"{last_position.battery_level:.0%} at the last position"
            facts.append(create_fact("Phone battery", battery_label))
    if last_precise_position is not None:
        facts += build_position_facts("Last precise position", trip, last_precise_position, now)
    return facts + build_rescuer_facts(trip)


def build_dispatcher_prompts(trip: Trip) -> list[str]:
    name = trip.owner.display_name
    return [
        f"Call the emergency services where the trip is. If you live somewhere else, ask to be "
        f"put through to the ones that cover {trip.start_label}.",
        f"Give them {name}’s phone number. Bydusk doesn’t store it, and it can help them locate "
        f"the phone.",
        f"Tell them {name}’s age, and any medical needs you know of.",
    ]


def list_initial_steps(traveller_name: str) -> list[str]:
    return [
        f"Try to reach {traveller_name}.",
        "Check the start point, if you safely can.",
        "No answer? Call emergency services and read them the details below.",
        "Record what you did.",
    ]


def is_action_current(trip: Trip, action_at: datetime) -> bool:
    """Return False for a contact's action during an earlier alert.

    That alert has ended, so a call for help made during it may have been withdrawn.
    """
    if trip.state is TripState.OVERDUE and trip.overdue_at is not None:
        return action_at >= trip.overdue_at
    return action_at >= trip.deadline_at


def build_suggested_steps(trip: Trip, help_called_at: datetime | None = None) -> list[str]:
    """Return the steps for an overdue trip, regardless of trip.state."""
    name = trip.owner.display_name
    if help_called_at is None or not is_action_current(trip, help_called_at):
        return list_initial_steps(name)
    return [
        f"Keep trying to reach {name}.",
        "Keep your phone on, in case rescuers call.",
        "If you learn anything new, tell emergency services.",
        f"If you reach {name}, record it.",
    ]
