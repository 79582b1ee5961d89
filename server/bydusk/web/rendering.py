"""The Jinja environment and the response headers of every page."""

import base64
import hashlib
import re
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined
from markupsafe import Markup, escape

from bydusk.fields import MAX_NOTE_LENGTH
from bydusk.formatting import format_duration, format_instant

STATIC_DIRECTORY = Path(__file__).parent / "static"
# The two halves of format_instant's text: "Sat 9 Oct," and "2:00 PM PDT".
DATE_OR_TIME_PATTERN = re.compile(
    r"\b[A-Z][a-z]{2} \d\d? [A-Z][a-z]{2},|\b\d\d?:\d\d [AP]M [A-Z]{3}"
)


def read_static_files(*file_names: str) -> Markup:
    return Markup("".join((STATIC_DIRECTORY / name).read_text("utf-8") for name in file_names))


def compute_hash_source(content: str) -> str:
    digest = hashlib.sha256(content.encode()).digest()
    return f"'sha256-{base64.b64encode(digest).decode()}'"


# These are inlined, so that a page is complete after one request on a weak connection.
STYLESHEET = read_static_files(
    "tokens.css", "layout.css", "controls.css", "trip.css", "map.css", "status.css", "print.css"
)
FORMS_SCRIPT = read_static_files("forms.js")
STATUS_SCRIPT = read_static_files("status.js")

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'none'",
        f"style-src {compute_hash_source(STYLESHEET)}",
        f"script-src {compute_hash_source(FORMS_SCRIPT)} {compute_hash_source(STATUS_SCRIPT)}",
        "img-src 'self' data: https://maps.googleapis.com/maps/api/staticmap",
        "connect-src 'self'",
        "form-action 'self'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
    ]
)
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}


@dataclass(frozen=True)
class PageState:
    """The `page` variable of a template. Each form posts to {path}/{action}."""

    path: str
    # The action whose confirmation sheet is open.
    open_action: str | None = None
    # The error and the note of a rejected submission, which the page shows again.
    error_message: str | None = None
    note: str = ""


def mark_elapsed_time(text: str, since: datetime | None, now: datetime) -> str:
    """Wrap the duration from `since` to `now` in an element that the page script keeps counting."""
    if since is None or since > now:
        return text
    prefix, duration_label, suffix = text.rpartition(format_duration(now - since))
    if not duration_label:
        return text
    return Markup('{}<span data-elapsed-since="{}">{}</span>{}').format(
        prefix, since.isoformat(), duration_label, suffix
    )


def prevent_time_wrapping(text: str) -> Markup:
    # Given a Markup string, re.sub would escape the replacement.
    html = str(escape(text))
    return Markup(DATE_OR_TIME_PATTERN.sub(r'<span class="nowrap">\g<0></span>', html))


templates = Environment(
    loader=PackageLoader("bydusk.web"),
    autoescape=True,
    auto_reload=False,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.filters.update(
    format_instant=format_instant,
    format_duration=format_duration,
    mark_elapsed_time=mark_elapsed_time,
    prevent_time_wrapping=prevent_time_wrapping,
)
templates.globals.update(
    STYLESHEET=STYLESHEET,
    FORMS_SCRIPT=FORMS_SCRIPT,
    STATUS_SCRIPT=STATUS_SCRIPT,
    MAX_NOTE_LENGTH=MAX_NOTE_LENGTH,
)


def render_page(template_name: str, status_code: int = 200, /, **context: object) -> HTMLResponse:
    html = templates.get_template(template_name).render(context)
    return HTMLResponse(html, status_code, PAGE_HEADERS)


def redirect_to_page(path: str) -> RedirectResponse:
    """Answer a form submission with 303, so that a reload does not submit it again."""
    return RedirectResponse(path, 303, PAGE_HEADERS)
