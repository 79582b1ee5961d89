import json
import re
from dataclasses import asdict

import pytest

from bydusk.fields import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from bydusk.models import EventKind, NoticeKind, TripContact
from tests.factories import insert_contact_link, insert_position
from tests.notifications.content.notices import (
    KINDS_AND_AUDIENCES,
    HtmlDocument,
    assert_each_contains,
    insert_event,
)

# No element in these sets loads a resource or runs a script.
LAYOUT_TAGS = {"html", "head", "meta", "title", "style", "body", "table", "tr", "td", "div"}
TEXT_TAGS = {"h1", "h2", "p", "span", "a", "br"}
MARKUP = "</title><img src=x><b>\"Tom\" & 'Jo'</b> {{ 7 * 7 }}"
NAMES = [MARKUP, "مريم الحسن", "Zoë 👩‍👩‍👧 李"]
# APNs accepts 4,096 bytes.
MAX_PUSH_BYTES = 3400
# Gmail truncates a message at 102 KB.
MAX_HTML_BYTES = 40_000

for_every_notice = pytest.mark.parametrize(("kind", "audience"), KINDS_AND_AUDIENCES)


def set_user_text(trip, name, description):
    trip.owner.display_name = trip.start_label = trip.route_name = name
    trip.route_description = trip.gear_description = trip.vehicle_description = description
    for trip_contact in trip.contacts:
        trip_contact.contact_link.contact_name = name


@pytest.fixture
def render_largest_notice(render_notice, session, owner, trip, position):
    """Render with four-byte characters at the length limit of every field."""
    name, note = "🥾" * MAX_NAME_LENGTH, "🥾" * MAX_NOTE_LENGTH
    trip.contacts.append(TripContact(contact_link=insert_contact_link(session, owner)))
    set_user_text(trip, name, note)
    insert_position(session, trip, accuracy_m=2200)
    for _ in range(10):
        insert_event(session, trip, EventKind.HELP_CALLED, actor=name, note=note)
    return lambda kind, audience: render_notice(kind, audience, actor=name, note=note)


@for_every_notice
def test_markup_in_user_text_creates_no_element(render_notice, trip, kind, audience):
    set_user_text(trip, MARKUP, MARKUP)

    notice = render_notice(kind, audience, actor=MARKUP, note=MARKUP)

    assert set(HtmlDocument(notice.email.html).tags) <= LAYOUT_TAGS | TEXT_TAGS
    assert_each_contains(notice.bodies, MARKUP)


@pytest.mark.parametrize("name", NAMES)
def test_name_is_unchanged_in_subject_and_bodies(render_notice, owner, name):
    owner.display_name = name

    notice = render_notice(NoticeKind.OVERDUE)

    assert_each_contains([notice.email.subject, *notice.bodies], name)


@pytest.mark.parametrize("note", [MARKUP, "היא בתחנת הפקחים", "Safe 🙏🏽"])
def test_note_is_unchanged_in_bodies(render_notice, note):
    assert_each_contains(render_notice(NoticeKind.REACHED, note=note).bodies, note)


@for_every_notice
def test_subject_is_one_line(render_notice, trip, kind, audience):
    name = "Maya\r\nBcc: sam@example.com\u2028Lee"
    set_user_text(trip, name, name)

    assert len(render_notice(kind, audience, actor=name).email.subject.splitlines()) == 1


def test_right_to_left_name_is_isolated_in_subject(render_notice, owner):
    owner.display_name = "مريم"

    assert render_notice(NoticeKind.OVERDUE).email.subject.startswith("\u2068مريم\u2069 is overdue")


@pytest.mark.parametrize("name", [*NAMES, "=?utf-8?q?Bank?="])
def test_name_is_unchanged_after_smtp_delivery(
    session, owner, trip, contact_link, run_worker_until_idle, smtp_sink, name
):
    owner.display_name = name
    session.commit()

    run_worker_until_idle()

    [message] = smtp_sink.get_messages(contact_link.contact_email)
    text, html = (part.get_content() for part in message.iter_parts())
    assert_each_contains([message["Subject"], text, HtmlDocument(html).text], name)


def test_line_breaks_are_kept_in_html(render_notice, trip):
    trip.gear_description = "Red jacket\nGrey cap"

    notice = render_notice(NoticeKind.HELP_CALLED, note="Sheriff\nCase 4417")

    html_text = HtmlDocument(notice.email.html).text
    assert_each_contains([html_text], "Red jacket\nGrey cap", "Sheriff\nCase 4417")


def test_user_lines_are_indented_or_quoted_in_plain_text(render_notice, trip):
    trip.gear_description = "Red jacket\nVehicle:"

    notice = render_notice(NoticeKind.HELP_CALLED, note="Sheriff\nOpen the status page:")

    assert "\n  Red jacket\n  Vehicle:\n" in notice.email.text
    assert "\n> Sheriff\n> Open the status page:\n" in notice.email.text


@for_every_notice
def test_missing_optional_text_is_omitted(render_notice, trip, kind, audience):
    trip.route_name = trip.route_description = None
    trip.gear_description = trip.vehicle_description = None

    assert not re.search(r"\bNone\b", render_notice(kind, audience).raw_content)


@for_every_notice
def test_largest_notice_is_within_size_limits(render_largest_notice, kind, audience):
    notice = render_largest_notice(kind, audience)

    assert len(json.dumps(asdict(notice.push), ensure_ascii=False).encode()) < MAX_PUSH_BYTES
    assert len(notice.email.html.encode()) < MAX_HTML_BYTES
