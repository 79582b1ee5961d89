import pytest

from bydusk.models import DeliveryStatus, NoticeKind
from bydusk.notifications.claims import LEASE_DURATION
from bydusk.notifications.results import Failure
from tests.notifications.support import claim_emails, commit_results, get_email_delivery
from tests.trips.support import format_timestamp

TRANSIENT_FAILURE = Failure("SMTP 451")
PERMANENT_FAILURE = Failure("SMTP 550", is_permanent=True)


def get_alert_statuses(traveller, trip_id):
    contacts = traveller.get_trip(trip_id)["contacts"]
    return {contact["contact_name"]: contact["alert_status"] for contact in contacts}


@pytest.mark.parametrize("failure", [None, TRANSIENT_FAILURE, PERMANENT_FAILURE])
def test_result_does_not_overwrite_cancellation(
    session_factory, session, maya, sam, unsent_trip_id, failure
):
    deliveries = claim_emails(session_factory)
    maya.end_trip(unsent_trip_id).raise_for_status()

    commit_results(session_factory, deliveries, failure)

    assert get_email_delivery(session, sam, NoticeKind.OVERDUE).status is DeliveryStatus.CANCELLED


@pytest.mark.parametrize("failure", [None, TRANSIENT_FAILURE])
def test_result_recorded_twice_counts_as_one_attempt(
    session_factory, session, sam, unsent_trip_id, failure
):
    deliveries = claim_emails(session_factory)

    commit_results(session_factory, deliveries, failure)
    commit_results(session_factory, deliveries, failure)

    assert get_email_delivery(session, sam, NoticeKind.OVERDUE).attempts == 1


def test_late_failure_does_not_release_lease_of_another_worker(
    session_factory, session, sam, unsent_trip_id, time_machine
):
    expired_deliveries = claim_emails(session_factory)
    time_machine.shift(LEASE_DURATION)
    claim_emails(session_factory)

    commit_results(session_factory, expired_deliveries, TRANSIENT_FAILURE)

    assert get_email_delivery(session, sam, NoticeKind.OVERDUE).lease_expires_at is not None


def test_unsent_alert_is_shown_as_queued(maya, unsent_trip_id):
    assert get_alert_statuses(maya, unsent_trip_id) == {"Sam": "queued", "Dad": "queued"}


def test_alert_cancelled_before_send_is_shown_as_cancelled(maya, unsent_trip_id):
    maya.end_trip(unsent_trip_id).raise_for_status()

    assert get_alert_statuses(maya, unsent_trip_id) == {"Sam": "cancelled", "Dad": "cancelled"}


def test_alert_cancelled_during_successful_send_is_shown_as_sent(
    session_factory, maya, unsent_trip_id
):
    deliveries = claim_emails(session_factory)
    maya.end_trip(unsent_trip_id).raise_for_status()

    commit_results(session_factory, deliveries)

    assert get_alert_statuses(maya, unsent_trip_id) == {"Sam": "sent", "Dad": "sent"}


def test_alert_is_shown_as_failed_only_if_every_channel_failed(
    maya, sam_device, trip_id, run_worker_at, smtp_sink
):
    smtp_sink.data_reply = "554 Refused"

    run_worker_at("14:15")

    assert get_alert_statuses(maya, trip_id) == {"Sam": "sent", "Dad": "failed"}


def test_earlier_alert_does_not_hide_failure_of_second_deadline(
    maya, overdue_trip_id, run_worker_at, smtp_sink
):
    maya.extend_trip(overdue_trip_id, format_timestamp("15:00")).raise_for_status()
    smtp_sink.data_reply = "554 Refused"

    run_worker_at("15:15")

    assert get_alert_statuses(maya, overdue_trip_id) == {"Sam": "failed", "Dad": "failed"}


def test_alert_is_shown_as_failed_after_last_retry(maya, failed_trip_id):
    assert get_alert_statuses(maya, failed_trip_id) == {"Sam": "failed", "Dad": "failed"}


def test_sent_repeat_clears_failed_status(maya, failed_trip_id, run_worker_at):
    run_worker_at("14:45")

    assert get_alert_statuses(maya, failed_trip_id) == {"Sam": "sent", "Dad": "sent"}
