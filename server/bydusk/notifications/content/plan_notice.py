"""The plan that a traveller can have sent to their contacts at the start of a trip."""

from bydusk.notifications.content.context import ContactContext
from bydusk.notifications.content.links import build_status_link
from bydusk.notifications.content.phrases import (
    describe_due_time,
    format_deadline,
    format_return_time,
    format_traveller_name,
)
from bydusk.notifications.content.structure import NoticeContent, Section
from bydusk.status.facts import (
    build_coordinate_facts,
    build_rescuer_facts,
    build_schedule_facts,
    create_fact,
)
from bydusk.status.schemas import StatusSeverity


def build_trip_plan_content(context: ContactContext) -> NoticeContent:
    trip = context.snapshot.trip
    name = format_traveller_name(trip)
    alert_time = f"We’ll alert you if we haven’t heard from them by {format_deadline(trip)}."
    facts = [
        create_fact("Start point", trip.start_label),
        build_coordinate_facts("Start point", trip.start_lat, trip.start_lon)[0],
        *build_schedule_facts(trip),
        *build_rescuer_facts(trip),
    ]
    return NoticeContent(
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
