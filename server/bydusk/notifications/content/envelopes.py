"""Links and footers. Each recipient is given only their own tokens."""

from bydusk.models import ContactLink, Trip
from bydusk.notifications.content.context import (
    ContactContext,
    InviteContext,
    NoticeContext,
    OptOutContext,
    OwnerContext,
)
from bydusk.notifications.content.message import Envelope, Link
from bydusk.notifications.content.phrases import format_inline, format_traveller_name

OWNER_ENVELOPE = Envelope(
    app_path="/trip/active",
    footer="Don’t forward this email: anyone who has its link can change your trip.",
)


def build_invite_link(contact_link: ContactLink, label: str) -> Link:
    return Link(label, f"/web/invites/{contact_link.invite_token}")


def build_owner_link(trip: Trip, label: str = "End or extend my trip") -> Link:
    return Link(label, f"/web/trips/{trip.owner_token}")


def build_status_link(context: ContactContext, label: str = "Open the status page") -> Link | None:
    if context.is_trip_deleted:
        return None
    return Link(label, f"/web/status/{context.trip_contact.status_token}")


def build_envelope(context: NoticeContext) -> Envelope:
    match context:
        case ContactContext():
            return build_contact_envelope(context)
        case InviteContext():
            return build_invite_envelope(context.contact_link)
        case OptOutContext(snapshot=None):
            return Envelope("/contacts", "You got this email because you have a Bydusk account.")
        case OptOutContext() | OwnerContext():
            return OWNER_ENVELOPE


def build_contact_envelope(context: ContactContext) -> Envelope:
    name = format_traveller_name(context.snapshot.trip)
    footer = f"You got this email because you agreed to be {name}’s contact on Bydusk."
    if context.is_trip_deleted:
        return Envelope("/watching", footer)
    return Envelope(
        app_path=f"/status/{context.trip_contact.status_token}",
        footer=footer,
        footer_link=build_invite_link(context.trip_contact.contact_link, "Stop being a contact"),
    )


def build_invite_envelope(contact_link: ContactLink) -> Envelope:
    name = format_inline(contact_link.owner.display_name)
    return Envelope(
        app_path=f"/invites/{contact_link.invite_token}",
        footer=f"Don’t know {name}? Ignore this email. You get no alerts unless you accept.",
        unsubscribe_path=f"/invites/{contact_link.invite_token}/decline",
    )
