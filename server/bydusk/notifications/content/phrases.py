"""Sentence fragments and sections that several kinds of notice share."""

import unicodedata
from collections.abc import Sequence

from bydusk.formatting import format_instant, join_phrases
from bydusk.models import ContactLink, EventKind, Trip, TripEvent
from bydusk.notifications.content.context import TripSnapshot
from bydusk.notifications.content.structure import Note, Section

MAX_LISTED_NAME_COUNT = 3
MAX_PUSH_NOTE_LENGTH = 120
RIGHT_TO_LEFT_BIDI_CLASSES = frozenset({"R", "AL"})
ACTION_PHRASES = {
    EventKind.REACHED: "ended the alert",
    EventKind.HELP_CALLED: "called for help",
    EventKind.REOPENED: "reopened the alert",
}


def format_inline(user_text: str) -> str:
    """Return user_text as one line that cannot reorder the sentence around it."""
    line = " ".join(user_text.split())
    bidi_classes = map(unicodedata.bidirectional, line)
    if line.isascii() or RIGHT_TO_LEFT_BIDI_CLASSES.isdisjoint(bidi_classes):
        return line
    return f"\N{FIRST STRONG ISOLATE}{line}\N{POP DIRECTIONAL ISOLATE}"


def format_traveller_name(trip: Trip) -> str:
    return format_inline(trip.owner.display_name)


def format_contact_names(contact_links: Sequence[ContactLink]) -> str:
    """Return text such as 'Dad and Sam' or 'Ana, Dad and 4 others' for one or more links."""
    names = [format_inline(link.contact_name) for link in contact_links]
    if len(names) > MAX_LISTED_NAME_COUNT:
        listed_names = names[: MAX_LISTED_NAME_COUNT - 1]
        names = [*listed_names, f"{len(names) - len(listed_names)} others"]
    return join_phrases(names)


def format_route_suffix(trip: Trip) -> str:
    return f" from {format_inline(trip.route_name)}" if trip.route_name else ""


def format_return_time(trip: Trip) -> str:
    return format_instant(trip.return_at, trip.time_zone)


def format_deadline(trip: Trip) -> str:
    return format_instant(trip.deadline_at, trip.time_zone)


def describe_due_time(trip: Trip) -> str:
    return f"Due back {format_return_time(trip)}{format_route_suffix(trip)}."


def describe_action(trip: Trip, action: TripEvent) -> str:
    time_label = format_instant(action.at, trip.time_zone)
    return f"{format_inline(action.actor)} {ACTION_PHRASES[action.kind]} on {time_label}."


def build_note_sections(action: TripEvent | None) -> list[Section]:
    if action is None or not action.note:
        return []
    return [Section(f"{format_inline(action.actor)}’s note", notes=[Note(text=action.note)])]


def build_note_push_sentences(action: TripEvent | None) -> list[str]:
    if action is None or not action.note:
        return []
    ellipsis = "…" if len(action.note) > MAX_PUSH_NOTE_LENGTH else ""
    return [f"Their note: “{format_inline(action.note[:MAX_PUSH_NOTE_LENGTH])}{ellipsis}”"]


def build_emergency_update_sections(snapshot: TripSnapshot) -> list[Section]:
    """Return the request to update the emergency services, if a contact has called for help."""
    help_calls = snapshot.get_actions(EventKind.HELP_CALLED)
    if not help_calls:
        return []
    request = (
        f"{describe_action(snapshot.trip, help_calls[-1])} "
        "Please update the emergency services now: a search may be under way, "
        "and Bydusk can’t contact them."
    )
    return [Section("Help was called", paragraphs=[request], is_warning=True)]


def get_paragraphs(sections: Sequence[Section]) -> list[str]:
    return [paragraph for section in sections for paragraph in section.paragraphs]
