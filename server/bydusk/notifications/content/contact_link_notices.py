"""Notices about becoming a contact and ceasing to be one."""

from bydusk.models import INVITE_LIFETIME
from bydusk.notifications.content.context import InviteContext, OptOutContext, TripSnapshot
from bydusk.notifications.content.links import build_invite_link, build_owner_link
from bydusk.notifications.content.phrases import (
    describe_due_time,
    format_contact_names,
    format_inline,
)
from bydusk.notifications.content.structure import NoticeContent, Section
from bydusk.status.schemas import StatusSeverity


def build_invite_content(context: InviteContext) -> NoticeContent:
    name = format_inline(context.contact_link.owner.display_name)
    return NoticeContent(
        subject=f"{name} asks you to be their safety contact",
        severity=StatusSeverity.INFO,
        headline=f"Will you be {name}’s safety contact?",
        summary=f"{name} goes on trips alone, and wants you to know if they’re ever late back.",
        sections=[
            Section(
                "What it means",
                steps=[
                    f"Before setting out, {name} tells Bydusk where they’re going and when "
                    "they’ll return.",
                    "If they return on time, there’s nothing for you to do.",
                    "If they don’t, we email you their last known position and what to do next. "
                    "It could be at any hour.",
                ],
                button=build_invite_link(context.contact_link),
                hints=[
                    "You don’t need an account or an app, and you can stop at any time. "
                    f"This invite lasts {INVITE_LIFETIME.days} days.",
                    "Bydusk never calls anyone. You decide whether to call for help.",
                ],
            )
        ],
        is_time_sensitive=False,
    )


def build_opt_out_content(context: OptOutContext) -> NoticeContent:
    name = format_inline(context.contact_link.contact_name)
    snapshot = context.snapshot
    if snapshot and not snapshot.contact_links:
        return build_no_contact_content(name, snapshot)
    advice = "You can add another contact in the Bydusk app."
    if snapshot:
        advice = f"Your trip still has {format_contact_names(snapshot.contact_links)}. {advice}"
    headline = f"{name} is no longer your contact"
    return NoticeContent(
        subject=headline,
        severity=StatusSeverity.WARNING if snapshot else StatusSeverity.NEUTRAL,
        headline=headline,
        summary="They opted out, so they won’t be told if you’re late.",
        sections=[
            Section(
                "What you can do",
                paragraphs=[advice],
                button=build_owner_link(snapshot.trip, "Open my trip") if snapshot else None,
            )
        ],
        push_sentences=[advice],
        is_time_sensitive=snapshot is not None,
    )


def build_no_contact_content(name: str, snapshot: TripSnapshot) -> NoticeContent:
    steps = [
        "Open the Bydusk app and add a contact to this trip.",
        "If you can’t, tell someone yourself where you are and when you’ll be back.",
    ]
    return NoticeContent(
        subject=f"No one will be alerted if you’re late: {name} opted out",
        severity=StatusSeverity.DANGER,
        headline="No one will be alerted",
        summary=f"{name} opted out, and your running trip has no contact left.",
        sections=[
            Section(
                "What to do now",
                steps=steps,
                button=build_owner_link(snapshot.trip, "Open my trip"),
                hints=[describe_due_time(snapshot.trip)],
            )
        ],
        push_sentences=steps,
    )
