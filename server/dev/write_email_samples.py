"""Writes a sample of every notice: python -m dev.write_email_samples OUTPUT_DIRECTORY

NAME.html is the email's HTML part. NAME.txt has the subject, the push and the plain-text part.
"""

import argparse
from collections.abc import Sequence
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import uuid4

from bydusk.models import (
    ContactLink,
    Delivery,
    EventKind,
    NoticeKind,
    Position,
    Trip,
    TripContact,
    TripEvent,
    TripState,
    User,
)
from bydusk.notifications.content.context import (
    ContactContext,
    NoticeContext,
    OwnerContext,
    TripSnapshot,
    build_link_context,
)
from bydusk.notifications.render import render_email, render_push
from bydusk.settings import Settings
from bydusk.status.positions import ReportedPositions
from bydusk.tokens import generate_token

RETURN_AT = datetime(2027, 10, 9, 21, tzinfo=UTC)
DEADLINE_AT = RETURN_AT + timedelta(minutes=30)
ACTION_INTERVAL = timedelta(minutes=22)
ACTION_NOTES = {
    EventKind.HELP_CALLED: "Called the county sheriff, case 4417.\nHer car is at the trailhead.",
    EventKind.REACHED: "She’s at the ranger station with a twisted ankle. I’m driving her home.",
}
LAST_POSITION = Position(
    lat=46.523,
    lon=-121.4512,
    accuracy_m=8,
    battery_level=0.23,
    recorded_at=RETURN_AT - timedelta(minutes=55),
)


def create_contact_link(owner: User, contact_name: str) -> ContactLink:
    return ContactLink(
        id=uuid4(), owner=owner, contact_name=contact_name, invite_token=generate_token()
    )


def create_snapshot(
    state: TripState, *action_kinds: EventKind, contact_names: Sequence[str] = ("Dad", "Sam")
) -> TripSnapshot:
    """Return an unsaved trip on which Sam has recorded action_kinds, in that order."""
    owner = User(display_name="Maya")
    links = [create_contact_link(owner, contact_name) for contact_name in contact_names]
    actions = [
        TripEvent(
            id=uuid4(),
            kind=kind,
            actor="Sam",
            note=ACTION_NOTES.get(kind),
            at=DEADLINE_AT + index * ACTION_INTERVAL,
        )
        for index, kind in enumerate(action_kinds, start=1)
    ]
    now = actions[-1].at if actions else DEADLINE_AT
    trip = Trip(
        owner=owner,
        state=state,
        owner_token=generate_token(),
        start_label="Eagle Ridge trailhead",
        start_lat=46.5033,
        start_lon=-121.4798,
        route_name="Eagle Ridge loop",
        route_description="Clockwise over the ridge, then down by Snow Lake.",
        gear_description="Red jacket, grey cap, green 30 L pack, headlamp",
        vehicle_description="Silver Subaru Outback, WA plate BXK 4821",
        time_zone="America/Los_Angeles",
        started_at=RETURN_AT - timedelta(hours=6, minutes=6),
        return_at=RETURN_AT,
        grace_min=30,
        deadline_at=DEADLINE_AT,
        ended_at=now + ACTION_INTERVAL if state == TripState.ENDED else None,
        contacts=[
            TripContact(contact_link=link, contact_link_id=link.id, status_token=generate_token())
            for link in links
        ],
    )
    positions = ReportedPositions(LAST_POSITION)
    return TripSnapshot(trip, now, positions, actions, has_photo=True, is_cancelled=False)


def create_contact_context(
    kind: NoticeKind, snapshot: TripSnapshot, is_trip_deleted: bool = False
) -> NoticeContext:
    trip_contact = snapshot.trip.contacts[0]
    return ContactContext(None, None, kind, None, snapshot, trip_contact, is_trip_deleted)


def create_owner_context(kind: NoticeKind, snapshot: TripSnapshot) -> NoticeContext:
    return OwnerContext(None, None, kind, None, snapshot)


def create_link_context(kind: NoticeKind, snapshot: TripSnapshot | None = None) -> NoticeContext:
    link = create_contact_link(User(display_name="Maya"), "Priya")
    return build_link_context(Delivery(kind=kind), link, snapshot)


def create_sample_contexts() -> dict[str, NoticeContext]:
    active = create_snapshot(TripState.ACTIVE)
    no_contacts = create_snapshot(TripState.ACTIVE, contact_names=())
    overdue = create_snapshot(TripState.OVERDUE)
    long_overdue = replace(overdue, now=DEADLINE_AT + timedelta(hours=2))
    one_contact = create_snapshot(TripState.OVERDUE, contact_names=["Dad"])
    no_position = replace(one_contact, positions=ReportedPositions(), has_photo=False)
    help_called = create_snapshot(TripState.OVERDUE, EventKind.HELP_CALLED)
    reopened = create_snapshot(TripState.OVERDUE, EventKind.REACHED, EventKind.REOPENED)
    reached = create_snapshot(TripState.RESOLVED_REACHED, EventKind.REACHED)
    ended = create_snapshot(TripState.ENDED)
    cancelled = replace(ended, is_cancelled=True)
    ended_after_help = create_snapshot(TripState.ENDED, EventKind.HELP_CALLED)
    return {
        "contact-invite": create_link_context(NoticeKind.INVITE),
        "contact-trip-plan": create_contact_context(NoticeKind.TRIP_PLAN, active),
        "contact-overdue": create_contact_context(NoticeKind.OVERDUE, overdue),
        "contact-overdue-no-position": create_contact_context(NoticeKind.OVERDUE, no_position),
        "contact-overdue-repeat": create_contact_context(NoticeKind.OVERDUE_REPEAT, long_overdue),
        "contact-help-called": create_contact_context(NoticeKind.HELP_CALLED, help_called),
        "contact-reopened": create_contact_context(NoticeKind.REOPENED, reopened),
        "contact-extended": create_contact_context(NoticeKind.EXTENDED, active),
        "contact-reached": create_contact_context(NoticeKind.REACHED, reached),
        "contact-is-back": create_contact_context(NoticeKind.IS_BACK, ended),
        "contact-cancelled": create_contact_context(NoticeKind.IS_BACK, cancelled),
        "contact-is-back-after-help": create_contact_context(NoticeKind.IS_BACK, ended_after_help),
        "contact-is-back-trip-deleted": create_contact_context(
            NoticeKind.IS_BACK, ended, is_trip_deleted=True
        ),
        "contact-account-deleted": create_contact_context(
            NoticeKind.ACCOUNT_DELETED, overdue, is_trip_deleted=True
        ),
        "owner-reminder": create_owner_context(NoticeKind.REMINDER, active),
        "owner-overdue": create_owner_context(NoticeKind.OVERDUE, overdue),
        "owner-overdue-repeat": create_owner_context(NoticeKind.OVERDUE_REPEAT, long_overdue),
        "owner-help-called": create_owner_context(NoticeKind.HELP_CALLED, help_called),
        "owner-reopened": create_owner_context(NoticeKind.REOPENED, reopened),
        "owner-reached": create_owner_context(NoticeKind.REACHED, reached),
        "owner-contact-opted-out": create_link_context(NoticeKind.CONTACT_OPTED_OUT),
        "owner-contact-opted-out-mid-trip": create_link_context(
            NoticeKind.CONTACT_OPTED_OUT, active
        ),
        "owner-last-contact-opted-out": create_link_context(
            NoticeKind.CONTACT_OPTED_OUT, no_contacts
        ),
    }


def write_email_samples(output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    # Rendering reads only public_url.
    settings = Settings.model_construct(public_url="https://bydusk.example")
    for name, context in create_sample_contexts().items():
        email, push = render_email(context, settings), render_push(context)
        preamble = f"Subject: {email.subject}\nPush title: {push.title}\nPush body: {push.body}"
        (output_directory / f"{name}.html").write_text(email.html, "utf-8")
        (output_directory / f"{name}.txt").write_text(f"{preamble}\n\n{email.text}", "utf-8")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    write_email_samples(parser.parse_args().output_directory)
