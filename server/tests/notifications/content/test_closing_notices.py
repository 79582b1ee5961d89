import pytest

from bydusk.models import EventKind, NoticeKind, TripState
from tests.notifications.content.notices import (
    CLOSING_KINDS,
    KINDS_AND_AUDIENCES,
    assert_each_contains,
    insert_event,
    prepare_delivery,
)

ACCOUNT_DELETED_SUBJECT = "Maya deleted their Bydusk account: please check on them"
FINAL_KINDS_AND_SUBJECTS = [
    (NoticeKind.IS_BACK, "Maya is back: the alert is over"),
    (NoticeKind.REACHED, "Sam reached Maya: the alert is over"),
    (NoticeKind.ACCOUNT_DELETED, ACCOUNT_DELETED_SUBJECT),
]


@pytest.mark.parametrize("is_trip_deleted", [False, True])
@pytest.mark.parametrize(("kind", "expected_subject"), FINAL_KINDS_AND_SUBJECTS)
def test_subject_states_the_outcome(render_notice, kind, expected_subject, is_trip_deleted):
    assert render_notice(kind, is_trip_deleted=is_trip_deleted).email.subject == expected_subject


@pytest.mark.parametrize("kind", CLOSING_KINDS)
def test_closing_notice_explains_the_alert(render_notice, kind):
    assert_each_contains(
        render_notice(kind).bodies,
        "Bydusk raised an alert because Maya hadn’t reported back from Eagle Ridge loop in time.",
    )


@pytest.mark.parametrize("kind", CLOSING_KINDS)
def test_closing_notice_has_no_location_or_rescuer_text(render_notice, position, kind):
    raw_content = render_notice(kind).raw_content

    for private_text in ["46.5", "121.4", "46°", "trailhead", "Clockwise", "jacket", "Subaru"]:
        assert private_text not in raw_content


@pytest.mark.parametrize("kind", CLOSING_KINDS)
def test_closing_after_help_call_asks_to_update_services(render_notice, session, trip, kind):
    insert_event(session, trip, EventKind.HELP_CALLED)

    notice = render_notice(kind)

    assert_each_contains([notice.email.subject, *notice.bodies], "update the emergency services")


@pytest.mark.parametrize("kind", CLOSING_KINDS)
def test_closing_without_help_call_does_not_ask_to_update_services(render_notice, kind):
    assert "update the emergency services" not in render_notice(kind).raw_content


@pytest.mark.parametrize(("kind", "audience"), KINDS_AND_AUDIENCES)
def test_only_is_back_notice_says_is_back(render_notice, kind, audience):
    assert ("is back" in render_notice(kind, audience).raw_content) == (kind == NoticeKind.IS_BACK)


def test_is_back_is_rejected_for_running_trip(render_delivery, session, trip, contact_link):
    delivery = prepare_delivery(session, trip, NoticeKind.OVERDUE, contact_link)
    delivery.kind = NoticeKind.IS_BACK

    with pytest.raises(ValueError, match="got 'overdue'"):
        render_delivery(delivery)


def test_cancel_after_alert_says_that_the_traveller_did_not_go(render_notice, session, trip):
    insert_event(session, trip, EventKind.CANCEL, actor="Maya")

    assert render_notice(NoticeKind.IS_BACK).email.subject == (
        "Maya didn’t go on their trip: the alert is over"
    )


def test_reached_shows_the_note(render_notice):
    notice = render_notice(NoticeKind.REACHED, note="At the ranger station")

    assert_each_contains(notice.bodies, "At the ranger station")


def test_extended_has_return_time_and_next_deadline(render_notice):
    assert_each_contains(
        render_notice(NoticeKind.EXTENDED).bodies,
        "Maya has extended their trip",
        "now due back Sat 9 Oct, 2:00 PM PDT",
        "alert you again if we haven’t heard from them by Sat 9 Oct, 2:15 PM PDT",
    )


@pytest.mark.parametrize("state", [TripState.ACTIVE, TripState.OVERDUE])
def test_account_deleted_says_that_the_outcome_is_unknown(render_notice, trip, state):
    trip.state = state

    notice = render_notice(NoticeKind.ACCOUNT_DELETED)

    assert_each_contains(notice.bodies, "We don’t know whether they have returned")


def test_extended_for_deleted_trip_promises_no_further_alert(render_notice):
    notice = render_notice(NoticeKind.EXTENDED, is_trip_deleted=True)

    assert notice.email.subject == ACCOUNT_DELETED_SUBJECT
