from datetime import UTC, datetime, timedelta

import pytest

from bydusk.models import EventKind, NoticeKind, TripContact, TripPhoto
from bydusk.status.facts import build_dispatcher_prompts, build_suggested_steps
from tests.factories import insert_contact_link, insert_position, insert_row
from tests.notifications.content.notices import (
    ALERT_KINDS,
    DEADLINE_AT,
    RETURN_AT,
    assert_each_contains,
    insert_event,
    prepare_delivery,
    revoke_contacts,
)


def test_overdue_subject_says_who_is_late_and_what_to_do(render_notice):
    assert render_notice(NoticeKind.OVERDUE).email.subject == (
        "Maya is overdue: please try to reach them now (due Sat 9 Oct, 2:00 PM PDT)"
    )


@pytest.mark.parametrize("kind", ALERT_KINDS)
def test_alert_has_trip_and_position_on_every_channel(render_notice, position, kind):
    assert_each_contains(
        render_notice(kind).bodies,
        "Maya",
        "Eagle Ridge trailhead",
        "Due back Sat 9 Oct, 2:00 PM PDT from Eagle Ridge loop.",
        "46.52300, -121.45120",
        "Sat 9 Oct, 1:05 PM PDT (1 hour 10 minutes ago)",
    )


@pytest.mark.parametrize(
    "kind", [NoticeKind.OVERDUE, NoticeKind.OVERDUE_REPEAT, NoticeKind.REOPENED]
)
def test_alert_has_suggested_steps(render_notice, trip, kind):
    assert_each_contains(render_notice(kind).bodies, *build_suggested_steps(trip))


def test_help_called_has_follow_up_steps(render_notice):
    assert_each_contains(render_notice(NoticeKind.HELP_CALLED).bodies, "Keep trying to reach Maya")


@pytest.mark.parametrize("kind", ALERT_KINDS)
def test_alert_email_has_all_dispatcher_facts(render_notice, trip, position, kind):
    assert_each_contains(
        render_notice(kind).email_bodies,
        "46.50330, -121.47980",
        "Sat 9 Oct, 8:00 AM PDT",
        "46°31.380′N 121°27.072′W",
        "10T 618791E 5153324N",
        "8 m",
        "3.1 km north-east of the start point",
        "23%",
        "Clockwise over the ridge",
        "Red jacket",
        "Silver Subaru",
        *build_dispatcher_prompts(trip),
    )


@pytest.mark.parametrize("kind", ALERT_KINDS)
def test_alert_push_is_time_sensitive(render_notice, kind):
    assert render_notice(kind).push.time_sensitive


def test_overdue_without_position_says_so(render_notice):
    assert_each_contains(render_notice(NoticeKind.OVERDUE).bodies, "No position reported")


def test_imprecise_position_does_not_hide_precise_one(render_notice, session, trip, position):
    insert_position(session, trip, lat=46.55, accuracy_m=2200, recorded_at=RETURN_AT)

    notice = render_notice(NoticeKind.OVERDUE)

    assert_each_contains(notice.bodies, "46.55000", "2.2 km", "46.52300", "8 m")


def test_retry_shows_true_position_age(render_notice, position, time_machine):
    render_notice(NoticeKind.OVERDUE)
    time_machine.shift(timedelta(minutes=21))

    assert_each_contains(render_notice(NoticeKind.OVERDUE).bodies, "(1 hour 31 minutes ago)")


def test_retry_shows_newest_position(render_notice, session, trip, position, time_machine):
    render_notice(NoticeKind.OVERDUE)
    insert_position(session, trip, lat=46.51, recorded_at=DEADLINE_AT + timedelta(minutes=2))
    time_machine.shift(timedelta(minutes=6))

    notice = render_notice(NoticeKind.OVERDUE)

    assert_each_contains(notice.bodies, "46.51000", "2:17 PM PDT (4 minutes ago)")
    assert "46.52300" not in notice.raw_content


def test_email_states_the_instant_that_ages_count_from(render_notice):
    notice = render_notice(NoticeKind.OVERDUE)

    assert_each_contains(notice.email_bodies, "As of Sat 9 Oct, 2:15 PM PDT")


@pytest.mark.parametrize(
    ("transition_at", "expected_start_label", "expected_return_label"),
    [
        (datetime(2027, 11, 7, 8, tzinfo=UTC), "Sun 7 Nov, 1:00 AM MDT", "Sun 7 Nov, 1:00 AM MST"),
        (
            datetime(2027, 3, 14, 9, tzinfo=UTC),
            "Sun 14 Mar, 1:00 AM MST",
            "Sun 14 Mar, 3:00 AM MDT",
        ),
    ],
)
def test_zone_labels_and_age_follow_daylight_saving_change(
    render_notice,
    session,
    trip,
    time_machine,
    transition_at,
    expected_start_label,
    expected_return_label,
):
    trip.time_zone = "America/Denver"
    trip.started_at, trip.return_at = transition_at - timedelta(hours=1), transition_at
    insert_position(session, trip, recorded_at=trip.started_at)
    time_machine.move_to(transition_at + timedelta(minutes=15))

    assert_each_contains(
        render_notice(NoticeKind.OVERDUE).bodies,
        f"{expected_start_label} (1 hour 15 minutes ago)",
        f"Due back {expected_return_label}",
    )


def test_overdue_names_other_contacts(render_notice):
    assert_each_contains(render_notice(NoticeKind.OVERDUE).email_bodies, "also goes to Sam.")


def test_long_contact_list_is_abbreviated(render_notice, session, owner, trip):
    links = [insert_contact_link(session, owner, name) for name in ["Zoe", "ana", "Ben"]]
    trip.contacts += [TripContact(contact_link=link) for link in links]

    assert_each_contains(render_notice(NoticeKind.OVERDUE).email_bodies, "ana, Ben and 2 others")


def test_only_remaining_contact_is_told_so(render_notice, trip, other_contact_link):
    revoke_contacts(trip, other_contact_link)

    assert_each_contains(render_notice(NoticeKind.OVERDUE).email_bodies, "You are the only contact")


def test_overdue_mentions_existing_photo(render_notice, session, trip):
    insert_row(session, TripPhoto(trip_id=trip.id, jpeg_bytes=b"jpeg"))

    assert_each_contains(render_notice(NoticeKind.OVERDUE).email_bodies, "departure photo")


def test_overdue_does_not_mention_missing_photo(render_notice):
    assert "photo" not in render_notice(NoticeKind.OVERDUE).raw_content


def test_repeat_subject_states_the_delay(render_notice, time_machine):
    time_machine.shift(timedelta(hours=2))

    assert render_notice(NoticeKind.OVERDUE_REPEAT).email.subject == (
        "Maya is still overdue after 2 hours 15 minutes: please act now"
    )


@pytest.mark.parametrize("kind", [NoticeKind.OVERDUE, NoticeKind.OVERDUE_REPEAT])
def test_overdue_reports_an_earlier_help_call(render_notice, session, trip, kind):
    insert_event(session, trip, EventKind.HELP_CALLED)

    assert_each_contains(render_notice(kind).bodies, "Sam called for help on Sat 9 Oct, 2:15 PM")


@pytest.mark.parametrize("kind", [NoticeKind.OVERDUE, NoticeKind.OVERDUE_REPEAT])
def test_second_alert_does_not_present_help_call_of_the_first_as_current(
    render_notice, session, trip, time_machine, kind
):
    insert_event(session, trip, EventKind.HELP_CALLED)
    trip.deadline_at = trip.overdue_at = DEADLINE_AT + timedelta(hours=2)
    time_machine.move_to(trip.overdue_at)

    notice = render_notice(kind)

    assert "Sam called for help" not in notice.push.body
    assert_each_contains(notice.email_bodies, "During an earlier alert", "Don’t wait for them")


def test_help_called_shows_its_own_event_after_a_later_call(
    render_delivery, session, trip, contact_link
):
    delivery = prepare_delivery(
        session, trip, NoticeKind.HELP_CALLED, contact_link, note="Case 4417"
    )
    insert_event(session, trip, EventKind.HELP_CALLED, actor="Priya")

    notice = render_delivery(delivery)

    assert notice.email.subject == "Sam called for help: Maya is still overdue"
    assert_each_contains(notice.bodies, "Case 4417")


def test_reopened_subject_says_that_the_traveller_is_overdue(render_notice):
    assert render_notice(NoticeKind.REOPENED).email.subject == (
        "Maya is overdue after all: Sam reopened the alert"
    )
