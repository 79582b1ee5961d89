"""Notices to the traveller about their own trip. Each email carries the owner link."""

from bydusk.formatting import format_duration
from bydusk.models import EventKind, Trip, TripEvent
from bydusk.notifications.content.context import OwnerContext, TripSnapshot
from bydusk.notifications.content.links import build_owner_link
from bydusk.notifications.content.phrases import (
    build_emergency_update_sections,
    build_note_push_sentences,
    build_note_sections,
    describe_action,
    describe_due_time,
    format_contact_names,
    format_deadline,
    format_inline,
    get_paragraphs,
)
from bydusk.notifications.content.structure import NoticeContent, Section
from bydusk.status.schemas import StatusSeverity

NO_CONTACT_SUBJECT_SUFFIX = "no one can be alerted"
NO_CONTACT_WARNING = f"Your trip has no contact left, so {NO_CONTACT_SUBJECT_SUFFIX}."


def build_reminder_content(context: OwnerContext) -> NoticeContent:
    trip, contact_links = context.snapshot.trip, context.snapshot.contact_links
    if contact_links:
        warning = f"We’ll alert {format_contact_names(contact_links)} on {format_deadline(trip)}."
    else:
        warning = NO_CONTACT_WARNING
    headline = "Are you back?"
    reply_section = build_reply_section(trip)
    return NoticeContent(
        subject=f"{headline} {warning.removesuffix('.')}",
        severity=StatusSeverity.WARNING,
        headline=headline,
        summary=f"{describe_due_time(trip)} {warning}",
        sections=[reply_section],
        push_sentences=reply_section.paragraphs,
    )


def build_overdue_content(context: OwnerContext) -> NoticeContent:
    return build_missed_deadline_content(context.snapshot, "You’re overdue")


def build_overdue_repeat_content(context: OwnerContext) -> NoticeContent:
    snapshot = context.snapshot
    delay_label = format_duration(snapshot.now - snapshot.trip.return_at)
    return build_missed_deadline_content(snapshot, f"You’re {delay_label} overdue")


def build_missed_deadline_content(snapshot: TripSnapshot, headline: str) -> NoticeContent:
    if not snapshot.contact_links:
        return build_alert_content(
            snapshot, headline, NO_CONTACT_SUBJECT_SUFFIX, NO_CONTACT_WARNING
        )
    # The contacts' deliveries can still fail, so the text never says that they were alerted.
    detail = f"We’re alerting {format_contact_names(snapshot.contact_links)}."
    return build_alert_content(snapshot, headline, "we’re alerting your contacts", detail)


def build_help_called_content(context: OwnerContext) -> NoticeContent:
    action = context.get_action(EventKind.HELP_CALLED)
    return build_alert_content(
        context.snapshot,
        headline=f"{format_inline(action.actor)} called for help",
        subject_suffix="if you’re safe, say so now",
        detail="Your trip is overdue.",
        action=action,
    )


def build_reopened_content(context: OwnerContext) -> NoticeContent:
    action = context.get_action(EventKind.REOPENED)
    return build_alert_content(
        context.snapshot,
        headline="You’re overdue again",
        subject_suffix=f"{format_inline(action.actor)} reopened the alert",
        detail=describe_action(context.snapshot.trip, action),
        action=action,
    )


def build_reached_content(context: OwnerContext) -> NoticeContent:
    trip = context.snapshot.trip
    action = context.get_action(EventKind.REACHED)
    actor = format_inline(action.actor)
    headline = "No alert is set any more"
    advice = (
        "No one will be told if you don’t get back. To set an alert, start a new trip in the app."
    )
    sections = [
        Section("Still out?", paragraphs=[advice], button=build_owner_link(trip, "Open my trip")),
        *build_emergency_update_sections(context.snapshot),
    ]
    return NoticeContent(
        subject=f"{headline}: {actor} says they reached you",
        severity=StatusSeverity.WARNING,
        headline=headline,
        summary=f"{actor} says they reached you, which ended your trip and its alert.",
        sections=[*sections, *build_note_sections(action)],
        push_sentences=[*get_paragraphs(sections), *build_note_push_sentences(action)],
    )


def build_alert_content(
    snapshot: TripSnapshot,
    headline: str,
    subject_suffix: str,
    detail: str,
    action: TripEvent | None = None,
) -> NoticeContent:
    sections = [build_reply_section(snapshot.trip), *build_emergency_update_sections(snapshot)]
    return NoticeContent(
        subject=f"{headline}: {subject_suffix}",
        severity=StatusSeverity.DANGER,
        headline=headline,
        summary=f"{describe_due_time(snapshot.trip)} {detail}",
        sections=[*sections, *build_note_sections(action)],
        push_sentences=[*get_paragraphs(sections), *build_note_push_sentences(action)],
    )


def build_reply_section(trip: Trip) -> Section:
    return Section(
        "Let us know you’re OK",
        paragraphs=["If you’re back, end the trip. If you need longer, extend it."],
        button=build_owner_link(trip),
        hints=[
            "This works in any browser, even if your phone is dead.",
            "In trouble? Call the emergency services. Bydusk never calls anyone itself.",
        ],
    )
