"""Renders a notice as an email or a push. Only load_notice_contexts queries the database."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from markupsafe import Markup, escape

from bydusk.adapters.email import EmailContent
from bydusk.adapters.push import PushContent
from bydusk.models import NoticeKind
from bydusk.notifications.content import alert_notices, closing_notices, owner_notices
from bydusk.notifications.content.contact_link_notices import (
    build_invite_content,
    build_opt_out_content,
)
from bydusk.notifications.content.context import (
    ContactContext,
    InviteContext,
    NoticeContext,
    OptOutContext,
    OwnerContext,
    load_notice_contexts,
)
from bydusk.notifications.content.links import build_app_path, build_footer
from bydusk.notifications.content.plan_notice import build_trip_plan_content
from bydusk.notifications.content.structure import Footer, NoticeContent
from bydusk.settings import Settings

__all__ = ["NoticeContext", "load_notice_contexts", "render_email", "render_push"]

CONTACT_CONTENT_BUILDERS = {
    NoticeKind.TRIP_PLAN: build_trip_plan_content,
    NoticeKind.OVERDUE: alert_notices.build_overdue_content,
    NoticeKind.OVERDUE_REPEAT: alert_notices.build_overdue_repeat_content,
    NoticeKind.HELP_CALLED: alert_notices.build_help_called_content,
    NoticeKind.REOPENED: alert_notices.build_reopened_content,
    NoticeKind.EXTENDED: closing_notices.build_extended_content,
    NoticeKind.IS_BACK: closing_notices.build_is_back_content,
    NoticeKind.REACHED: closing_notices.build_reached_content,
}
OWNER_CONTENT_BUILDERS = {
    NoticeKind.REMINDER: owner_notices.build_reminder_content,
    NoticeKind.OVERDUE: owner_notices.build_overdue_content,
    NoticeKind.OVERDUE_REPEAT: owner_notices.build_overdue_repeat_content,
    NoticeKind.HELP_CALLED: owner_notices.build_help_called_content,
    NoticeKind.REOPENED: owner_notices.build_reopened_content,
    NoticeKind.REACHED: owner_notices.build_reached_content,
}


def escape_multiline(text: str) -> Markup:
    """Escape text and convert its line breaks to <br>, because Outlook ignores white-space."""
    return Markup(str(escape(text)).replace("\n", "<br>"))


TEMPLATE_ENVIRONMENT = Environment(
    loader=PackageLoader("bydusk.notifications.content"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
TEMPLATE_ENVIRONMENT.filters["escape_multiline"] = escape_multiline
HTML_TEMPLATE = TEMPLATE_ENVIRONMENT.get_template("email.html")
TEXT_TEMPLATE = TEMPLATE_ENVIRONMENT.get_template("email.txt")


def render_email(context: NoticeContext, settings: Settings) -> EmailContent:
    content, footer = build_content(context), build_footer(context)
    variables = {"content": content, "footer": footer, "public_url": settings.public_url}
    return EmailContent(
        subject=content.subject,
        text=TEXT_TEMPLATE.render(variables),
        html=HTML_TEMPLATE.render(variables),
        headers=build_unsubscribe_headers(footer, settings.public_url),
    )


def render_push(context: NoticeContext) -> PushContent:
    content = build_content(context)
    return PushContent(
        title=content.headline,
        body=" ".join([content.summary, *content.push_sentences]),
        data={"path": build_app_path(context)},
        time_sensitive=content.is_time_sensitive,
    )


def build_content(context: NoticeContext) -> NoticeContent:
    match context:
        case ContactContext(is_trip_deleted=True):
            return closing_notices.build_deleted_trip_content(context)
        case ContactContext():
            return CONTACT_CONTENT_BUILDERS[context.kind](context)
        case OwnerContext():
            return OWNER_CONTENT_BUILDERS[context.kind](context)
        case InviteContext():
            return build_invite_content(context)
        case OptOutContext():
            return build_opt_out_content(context)


def build_unsubscribe_headers(footer: Footer, public_url: str) -> dict[str, str]:
    if footer.unsubscribe_path is None:
        return {}
    return {
        "List-Unsubscribe": f"<{public_url}{footer.unsubscribe_path}>",
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    }
