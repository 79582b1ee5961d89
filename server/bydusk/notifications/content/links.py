"""Links and footers. Each recipient is given only their own tokens."""

from bydusk.models import ContactLink, Trip
from bydusk.notifications.content.context import (
    ContactContext,
    InviteContext,
    NoticeContext,
    OptOutContext,
    OwnerContext,
)
from bydusk.notifications.content.phrases import format_inline, format_traveller_name
from bydusk.notifications.content.structure import Footer, Link

OWNER_LINK_FOOTER = Footer("Don’t forward this email: anyone with its link can change your trip.")
ACCOUNT_FOOTER = Footer("You got this email because you have a Bydusk account.")


def build_invite_link(contact_link: ContactLink) -> Link:
    return Link("Accept or decline", f"/web/invites/{contact_link.invite_token}")


def build_owner_link(trip: Trip, label: str = "End or extend my trip") -> Link:
    return Link(label, f"/web/trips/{trip.owner_token}")


def build_status_link(
    context: ContactContext, label: str = "Open the status page", query: str = ""
) -> Link | None:
    if context.is_trip_deleted:
        return None
    return Link(label, f"/web/status/{context.trip_contact.status_token}{query}")


def build_app_path(context: NoticeContext) -> str:
    """Return the app route that a tap on the push opens."""
    match context:
        case ContactContext(is_trip_deleted=True):
            return "/watching"
        case ContactContext():
            return f"/watched-trips/{context.trip_contact.status_token}"
        case InviteContext():
            return f"/invites/{context.contact_link.invite_token}"
        case OptOutContext(snapshot=None):
            return "/contacts"
        case OptOutContext() | OwnerContext():
            return "/trip/active"


def build_footer(context: NoticeContext) -> Footer:
    match context:
        case ContactContext():
            return build_contact_footer(context)
        case InviteContext():
            return build_invite_footer(context.contact_link)
        case OptOutContext(snapshot=None):
            return ACCOUNT_FOOTER
        case OptOutContext() | OwnerContext():
            return OWNER_LINK_FOOTER


def build_contact_footer(context: ContactContext) -> Footer:
    name = format_traveller_name(context.snapshot.trip)
    text = f"You got this email because you agreed to be {name}’s contact on Bydusk."
    # Alerts get forwarded, and invite_token would let their reader follow every later trip.
    return Footer(text, build_status_link(context, "Stop being a contact", "?action=opt-out"))


def build_invite_footer(contact_link: ContactLink) -> Footer:
    name = format_inline(contact_link.owner.display_name)
    return Footer(
        f"Don’t know {name}? Ignore this email. You get no alerts unless you accept.",
        unsubscribe_path=f"/invites/{contact_link.invite_token}/decline",
    )
