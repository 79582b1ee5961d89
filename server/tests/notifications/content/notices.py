"""Every pair of notice kind and audience, and the rows that must exist to render one."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from html.parser import HTMLParser
from uuid import uuid4

from bydusk.adapters.email import EmailContent
from bydusk.adapters.push import PushContent
from bydusk.clock import get_current_time
from bydusk.models import RUNNING_STATES, Delivery, EventKind, NoticeKind, TripEvent
from bydusk.notifications.validity import REQUIRED_TRIP_STATES
from tests.factories import insert_row

# Sat 9 Oct, 2:00 PM PDT.
RETURN_AT = datetime(2027, 10, 9, 21, tzinfo=UTC)
DEADLINE_AT = RETURN_AT + timedelta(minutes=15)

ALERT_KINDS = [
    NoticeKind.OVERDUE,
    NoticeKind.OVERDUE_REPEAT,
    NoticeKind.HELP_CALLED,
    NoticeKind.REOPENED,
]
OUTCOME_KINDS = [NoticeKind.IS_BACK, NoticeKind.REACHED, NoticeKind.EXTENDED]
CLOSING_KINDS = [*OUTCOME_KINDS, NoticeKind.ACCOUNT_DELETED]
STATUS_LINK_KINDS = [NoticeKind.TRIP_PLAN, *ALERT_KINDS, *OUTCOME_KINDS]
OWNER_ONLY_KINDS = [NoticeKind.REMINDER, NoticeKind.CONTACT_OPTED_OUT]
OWNER_KINDS = [*OWNER_ONLY_KINDS, *ALERT_KINDS, NoticeKind.REACHED]
CONTACT_KINDS = [kind for kind in NoticeKind if kind not in OWNER_ONLY_KINDS]
KINDS_AND_AUDIENCES = [
    *((kind, "contact") for kind in CONTACT_KINDS),
    *((kind, "owner") for kind in OWNER_KINDS),
]
ACTION_EVENT_KINDS = {
    NoticeKind.HELP_CALLED: EventKind.HELP_CALLED,
    NoticeKind.REACHED: EventKind.REACHED,
    NoticeKind.REOPENED: EventKind.REOPENED,
}


class HtmlDocument(HTMLParser):
    """The start tags of a document, and the text of its body with <br> as a line break."""

    def __init__(self, html):
        super().__init__()
        self.tags = []
        self.text = ""
        self.feed(html)

    def handle_starttag(self, tag, attrs):
        self.tags.append(tag)
        if tag == "br":
            self.text += "\n"

    def handle_data(self, data):
        if "body" in self.tags:
            self.text += data.replace("\n", " ")


@dataclass
class RenderedNotice:
    email: EmailContent
    push: PushContent

    @property
    def email_bodies(self):
        return [self.email.text, HtmlDocument(self.email.html).text]

    @property
    def bodies(self):
        return [*self.email_bodies, f"{self.push.title}\n{self.push.body}"]

    @property
    def raw_content(self):
        """Every string that leaves the server, markup and headers included."""
        email_values = [self.email.subject, self.email.html, *self.email.headers.values()]
        return "\n".join([*self.bodies, *email_values, *self.push.data.values()])

    @property
    def urls(self):
        return set(re.findall(r"https?://[^\s\"<>]+", self.raw_content))


def assert_each_contains(texts, *expected_fragments):
    for text in texts:
        for expected_fragment in expected_fragments:
            assert expected_fragment in text, f"{expected_fragment!r} is not in {text!r}"


def insert_event(session, trip, kind, actor="Sam", note=None):
    return insert_row(session, TripEvent(trip_id=trip.id, kind=kind, actor=actor, note=note))


def prepare_delivery(session, trip, kind, contact_link, **event_values):
    """Put trip in the state that kind requires, and return an unsaved delivery of that kind."""
    trip.state = REQUIRED_TRIP_STATES.get(kind, trip.state)
    trip.ended_at = None if trip.state in RUNNING_STATES else get_current_time()
    session.commit()
    event_kind = ACTION_EVENT_KINDS.get(kind)
    return Delivery(
        id=uuid4(),
        kind=kind,
        trip_id=None if kind == NoticeKind.INVITE else trip.id,
        contact_link_id=contact_link.id if contact_link else None,
        event_id=insert_event(session, trip, event_kind, **event_values).id if event_kind else None,
    )


def get_trip_contact(trip, contact_link):
    return next(contact for contact in trip.contacts if contact.contact_link is contact_link)


def revoke_contacts(trip, *contact_links):
    for contact_link in contact_links:
        get_trip_contact(trip, contact_link).revoked_at = get_current_time()
