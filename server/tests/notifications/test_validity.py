"""Queued notices that a later trip or a later answer has made untrue."""

import pytest

from bydusk.models import NoticeKind
from tests.notifications.support import get_deliveries
from tests.trips.support import format_timestamp, get_recipient_names


@pytest.fixture(params=[NoticeKind.IS_BACK, NoticeKind.REACHED])
def closing_kind(
    request, maya, sam, overdue_trip_id, post_contact_action, run_worker_during_smtp_outage
):
    """The kind of a closing notice whose first attempt failed at 14:15."""
    if request.param is NoticeKind.IS_BACK:
        maya.end_trip(overdue_trip_id).raise_for_status()
    else:
        post_contact_action(sam, "reached").raise_for_status()
    run_worker_during_smtp_outage("14:15")
    return request.param


def opt_out_and_accept(client, link):
    for action in ("opt-out", "accept"):
        client.post(f"/invites/{link.invite_token}/{action}").raise_for_status()


def start_elapsed_trip(traveller, contact_links):
    """Send a start that was queued offline until after its deadline."""
    traveller.start_trip(
        contact_links, started_at=format_timestamp("13:00"), return_at=format_timestamp("14:00")
    ).raise_for_status()


def test_closing_retry_does_not_follow_alert_of_next_trip(
    maya, dad, closing_kind, run_worker_at, smtp_sink
):
    start_elapsed_trip(maya, [dad])
    run_worker_at("14:15")

    run_worker_at("14:16")

    assert smtp_sink.get_subjects(dad.contact_email)[-1].startswith("Maya is overdue")


def test_closing_retry_of_deleted_trip_does_not_follow_alert_of_next_trip(
    maya, dad, trip_id, closing_kind, run_worker_at, smtp_sink
):
    maya.delete_trip(trip_id).raise_for_status()
    start_elapsed_trip(maya, [dad])
    run_worker_at("14:15")

    run_worker_at("14:16")

    assert smtp_sink.get_subjects(dad.contact_email)[-1].startswith("Maya is overdue")


def test_account_deletion_drops_closing_retry_that_precedes_an_alert(
    maya, dad, closing_kind, run_worker_at, smtp_sink
):
    start_elapsed_trip(maya, [dad])
    run_worker_at("14:15")
    maya.request("DELETE", "/account").raise_for_status()

    run_worker_at("14:16")

    subjects = smtp_sink.get_subjects(dad.contact_email)
    assert [subject for subject in subjects if "the alert is over" in subject] == []


def test_opt_out_stops_closing_retry_of_deleted_trip(
    client, maya, dad, trip_id, closing_kind, run_worker_at, smtp_sink
):
    maya.delete_trip(trip_id).raise_for_status()
    client.post(f"/invites/{dad.invite_token}/opt-out").raise_for_status()

    run_worker_at("14:16")

    assert smtp_sink.get_subjects(dad.contact_email)[-1].startswith("Maya is overdue")


def test_outdated_closing_notice_of_deleted_trip_is_purged(
    session, maya, dad, trip_id, closing_kind, run_worker_at
):
    maya.delete_trip(trip_id).raise_for_status()
    maya.remove_contact(dad).raise_for_status()

    run_worker_at("14:16")

    assert get_deliveries(session, kind=closing_kind) == []


def test_closing_retry_reaches_contact_who_is_not_on_next_trip(
    session, maya, sam, closing_kind, run_worker_at
):
    start_elapsed_trip(maya, [sam])

    run_worker_at("14:16")

    assert "Dad" in get_recipient_names(session, closing_kind)


def test_closing_retry_is_sent_while_next_trip_is_on_time(
    session, maya, dad, closing_kind, run_worker_at
):
    maya.start_trip([dad]).raise_for_status()

    run_worker_at("14:16")

    assert "Dad" in get_recipient_names(session, closing_kind)


def test_owner_of_a_new_trip_is_not_told_that_no_alert_is_set(
    session, maya, sam, resolved_trip_id, run_worker_at
):
    maya.start_trip([sam]).raise_for_status()

    run_worker_at("14:16")

    assert get_recipient_names(session, NoticeKind.REACHED) == ["Dad"]


def test_failing_opt_out_notice_does_not_delay_alert_of_contact_added_again(
    client, session, maya, sam, overdue_trip_id, run_worker_at, smtp_sink
):
    smtp_sink.recipient_replies[maya.user.email] = "451 Try again later"
    opt_out_and_accept(client, sam)
    run_worker_at("14:16")

    maya.add_contact(overdue_trip_id, sam).raise_for_status()
    run_worker_at("14:16")

    assert get_recipient_names(session, NoticeKind.OVERDUE).count("Sam") == 2


def test_opt_out_from_running_trip_is_reported_despite_new_acceptance(
    client, maya, sam, trip_id, run_worker_until_idle, smtp_sink
):
    opt_out_and_accept(client, sam)

    run_worker_until_idle()

    assert smtp_sink.get_subjects(maya.user.email) == ["Sam is no longer your contact"]


def test_withdrawn_opt_out_between_trips_is_not_reported(
    client, sam, run_worker_until_idle, smtp_sink
):
    opt_out_and_accept(client, sam)

    run_worker_until_idle()

    assert smtp_sink.messages == []
