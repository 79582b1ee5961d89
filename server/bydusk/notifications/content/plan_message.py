"""The plan that a traveller can have sent to their contacts at the start of a trip."""

from bydusk.formatting import format_instant
from bydusk.notifications.content.context import ContactContext
from bydusk.notifications.content.envelopes import build_status_link
from bydusk.notifications.content.message import Message, Section
from bydusk.notifications.content.phrases import (
    describe_due_time,
    format_deadline,
    format_return_time,
    format_traveller_name,
)
from bydusk.status.facts import build_coordinate_facts, build_rescuer_facts, create_fact
from bydusk.status.schemas import StatusSeverity


def build_trip_plan_message(context: ContactContext) -> Message:
    trip = context.snapshot.trip
    name = format_traveller_name(trip)
    alert_time = f"We’ll alert you if we haven’t heard from them by {format_deadline(trip)}."
    facts = [
        create_fact("Start point", trip.start_label),
        build_coordinate_facts("Start point", trip.start_lat, trip.start_lon)[0],
        create_fact("Left", format_instant(trip.started_at, trip.time_zone)),
        create_fact("Due back", format_return_time(trip)),
        *build_rescuer_facts(trip),
    ]
    return Message(
        subject=f"{name}’s trip plan: due back {format_return_time(trip)}",
        severity=StatusSeverity.INFO,
        headline=f"{name} has started a trip",
        summary=describe_due_time(trip),
        sections=[
            Section(
                "Nothing to do for now", paragraphs=[alert_time], button=build_status_link(context)
            ),
            Section("The plan", facts=facts),
        ],
        push_sentences=[alert_time],
        is_time_sensitive=False,
    )
