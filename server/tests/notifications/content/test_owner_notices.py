import pytest

from bydusk.models import EventKind, NoticeKind
from tests.notifications.content.notices import assert_each_contains, insert_event, revoke_contacts


def test_reminder_says_who_will_be_alerted_and_when(render_notice):
    notice = render_notice(NoticeKind.REMINDER, "owner")

    assert_each_contains(
        [notice.email.subject, *notice.bodies],
        "Are you back?",
        "We’ll alert Dad and Sam on Sat 9 Oct, 2:15 PM PDT",
    )


def test_overdue_omits_revoked_contact(render_notice, trip, contact_link):
    revoke_contacts(trip, contact_link)

    assert_each_contains(render_notice(NoticeKind.OVERDUE, "owner").bodies, "We’re alerting Sam.")


@pytest.mark.parametrize(
    "kind", [NoticeKind.REMINDER, NoticeKind.OVERDUE, NoticeKind.OVERDUE_REPEAT]
)
def test_trip_without_contacts_promises_no_alert(
    render_notice, trip, contact_link, other_contact_link, kind
):
    revoke_contacts(trip, contact_link, other_contact_link)

    notice = render_notice(kind, "owner")

    assert_each_contains([notice.email.subject, *notice.bodies], "no one can be alerted")


@pytest.mark.parametrize(
    ("kind", "expected_action"),
    [
        (NoticeKind.HELP_CALLED, "Sam called for help"),
        (NoticeKind.REACHED, "Sam says they reached you"),
        (NoticeKind.REOPENED, "Sam reopened the alert"),
    ],
)
def test_contact_action_shows_actor_and_note(render_notice, kind, expected_action):
    notice = render_notice(kind, "owner", note="Case 4417")

    assert_each_contains(notice.bodies, expected_action, "Case 4417")


def test_reached_says_that_no_alert_is_set(render_notice):
    notice = render_notice(NoticeKind.REACHED, "owner")

    assert_each_contains([notice.email.subject, *notice.bodies], "No alert is set any more")


def test_reached_offers_a_new_trip(render_notice):
    assert_each_contains(render_notice(NoticeKind.REACHED, "owner").bodies, "start a new trip")


@pytest.mark.parametrize("kind", [NoticeKind.HELP_CALLED, NoticeKind.REACHED])
def test_owner_is_asked_to_update_services_after_help_call(render_notice, session, trip, kind):
    insert_event(session, trip, EventKind.HELP_CALLED)

    assert_each_contains(render_notice(kind, "owner").bodies, "update the emergency services")
