"""Notices to a contact while a trip is overdue.

Any of them can be the first that its recipient reads, so each has the dispatcher facts.
"""

from collections.abc import Iterator, Sequence

from bydusk.formatting import (
    format_decimal_degrees,
    format_distance,
    format_duration,
    format_instant,
)
from bydusk.models import EventKind, Position, TripEvent
from bydusk.notifications.content.context import ContactContext, TripSnapshot
from bydusk.notifications.content.links import build_status_link
from bydusk.notifications.content.phrases import (
    build_note_push_sentences,
    describe_action,
    describe_due_time,
    format_contact_names,
    format_inline,
    format_return_time,
    format_traveller_name,
)
from bydusk.notifications.content.structure import Note, NoticeContent, Section
from bydusk.status.facts import build_dispatcher_prompts, build_suggested_steps
from bydusk.status.schemas import StatusSeverity

MAX_LISTED_ACTION_COUNT = 5


def build_overdue_content(context: ContactContext) -> NoticeContent:
    trip = context.snapshot.trip
    headline = f"{format_traveller_name(trip)} is overdue"
    return build_alert_content(
        context,
        subject=f"{headline}: please try to reach them now (due {format_return_time(trip)})",
        headline=headline,
        summary=f"{describe_due_time(trip)} {describe_response(context.snapshot)}",
    )


def build_overdue_repeat_content(context: ContactContext) -> NoticeContent:
    snapshot = context.snapshot
    headline = f"{format_traveller_name(snapshot.trip)} is still overdue"
    delay_label = format_duration(snapshot.now - snapshot.trip.return_at)
    response = describe_response(
        snapshot, "Since the alert, no one has recorded reaching them or calling for help."
    )
    return build_alert_content(
        context,
        subject=f"{headline} after {delay_label}: please act now",
        headline=headline,
        summary=f"{describe_due_time(snapshot.trip)} {response}",
    )


def build_help_called_content(context: ContactContext) -> NoticeContent:
    trip = context.snapshot.trip
    action = context.get_action(EventKind.HELP_CALLED)
    name = format_traveller_name(trip)
    return build_alert_content(
        context,
        subject=f"{format_inline(action.actor)} called for help: {name} is still overdue",
        headline=f"Help has been called for {name}",
        summary=f"{describe_due_time(trip)} {describe_action(trip, action)}",
        action=action,
    )


def build_reopened_content(context: ContactContext) -> NoticeContent:
    trip = context.snapshot.trip
    action = context.get_action(EventKind.REOPENED)
    actor = format_inline(action.actor)
    headline = f"{format_traveller_name(trip)} is overdue after all"
    correction = f"The report that they had been reached was withdrawn by {actor}."
    return build_alert_content(
        context,
        subject=f"{headline}: {actor} reopened the alert",
        headline=headline,
        summary=f"{correction} {describe_due_time(trip)}",
        action=action,
    )


def build_alert_content(
    context: ContactContext,
    subject: str,
    headline: str,
    summary: str,
    action: TripEvent | None = None,
) -> NoticeContent:
    snapshot = context.snapshot
    steps_section = build_steps_section(context)
    return NoticeContent(
        subject=subject,
        severity=StatusSeverity.DANGER,
        headline=headline,
        summary=summary,
        sections=[
            steps_section,
            *build_action_sections(snapshot),
            build_dispatcher_section(snapshot),
            Section("If you call", paragraphs=build_dispatcher_prompts(snapshot.trip)),
        ],
        push_sentences=generate_push_sentences(snapshot, action, steps_section.steps),
    )


def describe_response(snapshot: TripSnapshot, default: str = "It may only be a delay.") -> str:
    """Describe the current alert's latest contact action, or return `default` if it has none."""
    if not snapshot.current_actions:
        return default
    return describe_action(snapshot.trip, snapshot.current_actions[-1])


def generate_push_sentences(
    snapshot: TripSnapshot, action: TripEvent | None, steps: Sequence[str]
) -> Iterator[str]:
    yield from build_note_push_sentences(action) or steps
    yield f"Start point: {format_inline(snapshot.trip.start_label)}."
    last, last_precise = snapshot.positions
    if last is None:
        yield "No position reported."
    else:
        yield f"Last position: {describe_position(snapshot, last)}."
    if last_precise is not None:
        yield f"Last precise position: {describe_position(snapshot, last_precise)}."


def describe_position(snapshot: TripSnapshot, position: Position) -> str:
    coordinates = format_decimal_degrees(position.lat, position.lon)
    accuracy_label = format_distance(position.accuracy_m)
    time_label = format_instant(position.recorded_at, snapshot.trip.time_zone)
    age_label = format_duration(snapshot.now - position.recorded_at)
    return f"within {accuracy_label} of {coordinates} on {time_label} ({age_label} ago)"


def describe_other_contacts(context: ContactContext) -> str:
    own_link_id = context.trip_contact.contact_link_id
    other_links = [link for link in context.snapshot.contact_links if link.id != own_link_id]
    if not other_links:
        return "You are the only contact for this trip."
    advice = "" if context.snapshot.current_actions else " Don’t wait for them to act."
    return f"The alert also goes to {format_contact_names(other_links)}.{advice}"


def build_steps_section(context: ContactContext) -> Section:
    snapshot = context.snapshot
    help_calls = snapshot.get_actions(EventKind.HELP_CALLED)
    page_content = "the map and a departure photo" if snapshot.has_photo else "the map"
    return Section(
        "What to do now",
        steps=build_suggested_steps(snapshot.trip, help_calls[-1].at if help_calls else None),
        button=build_status_link(context),
        hints=[
            f"The page has {page_content}, and is where you record what you did.",
            f"{describe_other_contacts(context)} Bydusk never calls anyone itself.",
        ],
    )


def build_action_sections(snapshot: TripSnapshot) -> list[Section]:
    notes = [
        Note(describe_action(snapshot.trip, action), action.note)
        for action in snapshot.contact_actions[-MAX_LISTED_ACTION_COUNT:]
    ]
    heading = "What has been done" if snapshot.current_actions else "During an earlier alert"
    return [Section(heading, notes=notes)] if notes else []


def build_dispatcher_section(snapshot: TripSnapshot) -> Section:
    return Section(
        "Read this to the dispatcher",
        caption=f"As of {format_instant(snapshot.now, snapshot.trip.time_zone)}",
        facts=snapshot.dispatcher_facts,
    )
