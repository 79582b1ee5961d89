import pytest

from bydusk.models import NoticeKind
from bydusk.notifications.claims import LEASE_DURATION
from bydusk.notifications.results import Failure
from tests.notifications.support import claim_emails, commit_results, get_deliveries, get_kinds
from tests.trips.support import format_timestamp


def delete_account(traveller):
    traveller.request("DELETE", "/account").raise_for_status()


def test_account_deletion_before_any_alert_is_silent(maya, trip_id, run_worker_at, smtp_sink):
    delete_account(maya)

    run_worker_at("14:15")

    assert smtp_sink.messages == []


def test_account_deletion_while_overdue_does_not_say_is_back(
    maya, sam, overdue_trip_id, run_worker_until_idle, smtp_sink
):
    delete_account(maya)

    run_worker_until_idle()

    _, closing_subject = smtp_sink.get_subjects(sam.contact_email)
    assert "deleted" in closing_subject
    assert "is back" not in closing_subject


def test_account_deletion_after_back_says_is_back(
    maya, sam, overdue_trip_id, run_worker_until_idle, smtp_sink
):
    maya.end_trip(overdue_trip_id).raise_for_status()
    delete_account(maya)

    run_worker_until_idle()

    _, closing_subject = smtp_sink.get_subjects(sam.contact_email)
    assert "Maya is back" in closing_subject


def test_account_deletion_after_extend_notifies_alerted_contacts(session, maya, overdue_trip_id):
    maya.extend_trip(overdue_trip_id, format_timestamp("16:00")).raise_for_status()

    delete_account(maya)

    assert get_kinds(get_deliveries(session)) == {NoticeKind.ACCOUNT_DELETED}


def test_closing_push_outlives_account(
    maya, sam_device, overdue_trip_id, run_worker_until_idle, push_sender
):
    delete_account(maya)

    run_worker_until_idle()

    assert [push.user_id for push in push_sender.pushes] == [sam_device.user_id] * 2


def test_removed_contact_gets_no_closing_notice(
    maya, sam, overdue_trip_id, run_worker_until_idle, smtp_sink
):
    maya.remove_contact(sam).raise_for_status()
    delete_account(maya)

    run_worker_until_idle()

    assert len(smtp_sink.get_messages(sam.contact_email)) == 1


def test_reached_notice_outlives_trip(
    maya, dad, resolved_trip_id, run_worker_until_idle, smtp_sink
):
    maya.delete_trip(resolved_trip_id).raise_for_status()

    run_worker_until_idle()

    _, closing_subject = smtp_sink.get_subjects(dad.contact_email)
    assert "reached" in closing_subject


def test_notice_of_deleted_trip_outlives_account(
    maya, dad, resolved_trip_id, run_worker_until_idle, smtp_sink
):
    maya.delete_trip(resolved_trip_id).raise_for_status()
    delete_account(maya)

    run_worker_until_idle()

    _, closing_subject = smtp_sink.get_subjects(dad.contact_email)
    assert "reached" in closing_subject


def test_detached_notice_is_retried(
    maya, sam, overdue_trip_id, run_worker_during_smtp_outage, run_worker_at, smtp_sink
):
    delete_account(maya)
    run_worker_during_smtp_outage("14:15")

    run_worker_at("14:16")

    assert len(smtp_sink.get_messages(sam.contact_email)) == 2


def test_detached_notice_is_purged_after_send(
    session, maya, overdue_trip_id, run_worker_until_idle
):
    delete_account(maya)

    run_worker_until_idle()

    assert get_deliveries(session) == []


def test_detached_notice_is_purged_after_last_retry(
    session, maya, overdue_trip_id, run_worker_during_smtp_outage
):
    delete_account(maya)

    run_worker_during_smtp_outage("14:15", "14:16", "14:21", "14:36")

    assert get_deliveries(session) == []


@pytest.mark.parametrize("failure", [None, Failure("SMTP 550", is_permanent=True)])
def test_notice_detached_during_its_last_attempt_is_purged(
    session_factory, session, maya, overdue_trip_id, failure
):
    maya.end_trip(overdue_trip_id).raise_for_status()
    deliveries = claim_emails(session_factory)
    delete_account(maya)

    commit_results(session_factory, deliveries, failure)

    assert get_deliveries(session) == []


def test_detached_notice_waits_for_lease_of_alert_in_flight(
    session_factory, maya, unsent_trip_id, time_machine
):
    claim_emails(session_factory)
    delete_account(maya)
    assert claim_emails(session_factory) == []

    time_machine.shift(LEASE_DURATION)

    assert get_kinds(claim_emails(session_factory)) == {NoticeKind.ACCOUNT_DELETED}
