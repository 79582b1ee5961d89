"""Notices that tell a contact how an alert ended.

The recipient may not have received the overdue notice, so each one explains the alert. None
contains a position or the start point, either of which can be the traveller's home.
"""

from bydusk.formatting import format_instant
from bydusk.models import EventKind, TripEvent, TripState
from bydusk.notifications.content.context import ContactContext
from bydusk.notifications.content.links import build_status_link
from bydusk.notifications.content.phrases import (
    build_emergency_update_sections,
    build_note_push_sentences,
    build_note_sections,
    format_deadline,
    format_inline,
    format_return_time,
    format_route_suffix,
    format_traveller_name,
    get_paragraphs,
)
from bydusk.notifications.content.structure import NoticeContent, Section
from bydusk.status.facts import describe_end_time
from bydusk.status.schemas import StatusSeverity


def build_is_back_content(context: ContactContext) -> NoticeContent:
    trip = context.snapshot.trip
    if trip.state != TripState.ENDED or trip.ended_at is None:
        raise ValueError(f"is_back requires trip.state 'ended' and ended_at, got '{trip.state}'")
    statement = "didn’t go on their trip" if context.snapshot.is_cancelled else "is back"
    return build_closing_content(
        context,
        severity=StatusSeverity.SUCCESS,
        headline=f"{format_traveller_name(trip)} {statement}",
        subject_suffix="the alert is over",
        summary=f"They told us so themselves on {describe_end_time(trip, trip.ended_at)}.",
        outcome="The alert is over.",
    )


def build_reached_content(context: ContactContext) -> NoticeContent:
    trip = context.snapshot.trip
    action = context.get_action(EventKind.REACHED)
    actor, name = format_inline(action.actor), format_traveller_name(trip)
    return build_closing_content(
        context,
        severity=StatusSeverity.SUCCESS,
        headline=f"{actor} reached {name}",
        subject_suffix="the alert is over",
        summary=f"That means {name} has either returned or is with help.",
        outcome=f"The alert ended on {format_instant(action.at, trip.time_zone)}.",
        action=action,
    )


def build_extended_content(context: ContactContext) -> NoticeContent:
    trip = context.snapshot.trip
    return build_closing_content(
        context,
        severity=StatusSeverity.INFO,
        headline=f"{format_traveller_name(trip)} has extended their trip",
        subject_suffix=f"now due back {format_return_time(trip)}",
        summary=f"They are still out, and now due back {format_return_time(trip)}.",
        outcome=(
            "They changed the time themselves, so the alert is over. We’ll alert you again if we "
            f"haven’t heard from them by {format_deadline(trip)}."
        ),
    )


def build_account_deleted_content(context: ContactContext) -> NoticeContent:
    trip = context.snapshot.trip
    return build_closing_content(
        context,
        severity=StatusSeverity.WARNING,
        headline=f"{format_traveller_name(trip)} deleted their Bydusk account",
        subject_suffix="please check on them",
        summary=(
            "We don’t know whether they have returned, so please check on them. "
            f"They had planned to be back by {format_return_time(trip)}."
        ),
        outcome=(
            "There will be no more alerts or updates. "
            "If you can’t reach them and are worried, call the emergency services."
        ),
    )


def build_deleted_trip_content(context: ContactContext) -> NoticeContent:
    """Choose by trip.state: no later notice can correct this one."""
    match context.snapshot.trip.state:
        case TripState.ENDED:
            return build_is_back_content(context)
        case TripState.RESOLVED_REACHED:
            return build_reached_content(context)
        case _:
            return build_account_deleted_content(context)


def build_closing_content(
    context: ContactContext,
    severity: StatusSeverity,
    headline: str,
    subject_suffix: str,
    summary: str,
    outcome: str,
    action: TripEvent | None = None,
) -> NoticeContent:
    trip = context.snapshot.trip
    cause = (
        f"Bydusk raised an alert because {format_traveller_name(trip)} hadn’t reported back"
        f"{format_route_suffix(trip)} in time."
    )
    update_sections = build_emergency_update_sections(context.snapshot)
    if update_sections:
        subject_suffix = "please update the emergency services"
    return NoticeContent(
        subject=f"{headline}: {subject_suffix}",
        severity=severity,
        headline=headline,
        summary=summary,
        sections=[
            *update_sections,
            *build_note_sections(action),
            Section(
                "What happened", paragraphs=[cause, outcome], button=build_status_link(context)
            ),
        ],
        push_sentences=[
            *get_paragraphs(update_sections),
            *build_note_push_sentences(action),
            cause,
            outcome,
        ],
    )
