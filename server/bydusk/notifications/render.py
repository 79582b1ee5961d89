"""Renders a notice as an email or a push. Only load_notice_contexts queries the database."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from bydusk.adapters.email import EmailContent
from bydusk.adapters.push import PushContent
from bydusk.models import NoticeKind
from bydusk.notifications.content import alert_messages, closing_messages, owner_messages
from bydusk.notifications.content.contact_link_messages import (
    build_invite_message,
    build_opt_out_message,
)
from bydusk.notifications.content.context import (
    ContactContext,
    InviteContext,
    NoticeContext,
    OptOutContext,
    OwnerContext,
    load_notice_contexts,
)
from bydusk.notifications.content.envelopes import build_envelope
from bydusk.notifications.content.message import Envelope, Message
from bydusk.notifications.content.plan_message import build_trip_plan_message
from bydusk.settings import Settings

__all__ = ["NoticeContext", "load_notice_contexts", "render_email", "render_push"]

CONTACT_MESSAGE_BUILDERS = {
    NoticeKind.TRIP_PLAN: build_trip_plan_message,
    NoticeKind.OVERDUE: alert_messages.build_overdue_message,
    NoticeKind.OVERDUE_REPEAT: alert_messages.build_overdue_repeat_message,
    NoticeKind.HELP_CALLED: alert_messages.build_help_called_message,
    NoticeKind.REOPENED: alert_messages.build_reopened_message,
    NoticeKind.EXTENDED: closing_messages.build_extended_message,
    NoticeKind.IS_BACK: closing_messages.build_is_back_message,
    NoticeKind.REACHED: closing_messages.build_reached_message,
}
OWNER_MESSAGE_BUILDERS = {
    NoticeKind.REMINDER: owner_messages.build_reminder_message,
    NoticeKind.OVERDUE: owner_messages.build_overdue_message,
    NoticeKind.OVERDUE_REPEAT: owner_messages.build_overdue_repeat_message,
    NoticeKind.HELP_CALLED: owner_messages.build_help_called_message,
    NoticeKind.REOPENED: owner_messages.build_reopened_message,
    NoticeKind.REACHED: owner_messages.build_reached_message,
}

TEMPLATE_ENVIRONMENT = Environment(
    loader=PackageLoader("bydusk.notifications.content"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
HTML_TEMPLATE = TEMPLATE_ENVIRONMENT.get_template("email.html")
TEXT_TEMPLATE = TEMPLATE_ENVIRONMENT.get_template("email.txt")


def render_email(context: NoticeContext, settings: Settings) -> EmailContent:
    message, envelope = build_message(context), build_envelope(context)
    variables = {"message": message, "envelope": envelope, "public_url": settings.public_url}
    return EmailContent(
        subject=message.subject,
        text=TEXT_TEMPLATE.render(variables),
        html=HTML_TEMPLATE.render(variables),
        headers=build_unsubscribe_headers(envelope, settings.public_url),
    )


def render_push(context: NoticeContext) -> PushContent:
    message = build_message(context)
    return PushContent(
        title=message.headline,
        body=" ".join([message.summary, *message.push_sentences]),
        data={"path": build_envelope(context).app_path},
        time_sensitive=message.is_time_sensitive,
    )


def build_message(context: NoticeContext) -> Message:
    match context:
        case ContactContext(is_trip_deleted=True):
            return closing_messages.build_deleted_trip_message(context)
        case ContactContext():
            return CONTACT_MESSAGE_BUILDERS[context.kind](context)
        case OwnerContext():
            return OWNER_MESSAGE_BUILDERS[context.kind](context)
        case InviteContext():
            return build_invite_message(context)
        case OptOutContext():
            return build_opt_out_message(context)


def build_unsubscribe_headers(envelope: Envelope, public_url: str) -> dict[str, str]:
    if envelope.unsubscribe_path is None:
        return {}
    return {
        "List-Unsubscribe": f"<{public_url}{envelope.unsubscribe_path}>",
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    }
