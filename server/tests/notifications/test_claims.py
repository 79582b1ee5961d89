from sqlalchemy import update

from bydusk.clock import get_current_time
from bydusk.models import (
    Channel,
    ContactLink,
    ContactState,
    DeliveryStatus,
    NoticeKind,
    Trip,
    TripContact,
    TripState,
)
from bydusk.notifications.claims import LEASE_DURATION, claim_deliveries
from bydusk.notifications.results import Failure
from bydusk.worker import enqueue_due_notices
from tests.notifications.support import claim_emails, commit_results, get_deliveries, get_kinds

CONTACT_PAYLOAD = {"contact_name": "Noor", "contact_email": "noor@example.com"}


def test_overdue_notices_to_contacts_are_claimed_first(
    session_factory, maya, sam, dad, trip_id, set_time
):
    maya.post("/contacts", CONTACT_PAYLOAD).raise_for_status()
    set_time("14:15")
    enqueue_due_notices(session_factory)

    deliveries = claim_emails(session_factory, limit=2)

    assert {delivery.contact_link_id for delivery in deliveries} == {sam.id, dad.id}


def test_concurrent_claims_are_disjoint(session_factory, unsent_trip_id):
    with session_factory.begin() as session:
        [uncommitted_claim] = claim_deliveries(session, Channel.EMAIL, limit=1)

        other_ids = [delivery.id for delivery in claim_emails(session_factory)]

    assert len(other_ids) == 2
    assert uncommitted_claim.delivery.id not in other_ids


def test_leased_delivery_is_not_claimed(session_factory, unsent_trip_id):
    claim_emails(session_factory)

    assert claim_emails(session_factory) == []


def test_delivery_is_claimed_again_after_lease_expires(
    session_factory, unsent_trip_id, time_machine
):
    claim_emails(session_factory)
    time_machine.shift(LEASE_DURATION)

    assert len(claim_emails(session_factory)) == 3


def test_notice_waits_for_earlier_notice_that_awaits_retry(
    session_factory, sam, unsent_trip_id, post_contact_action
):
    commit_results(session_factory, claim_emails(session_factory), Failure("SMTP 451"))

    post_contact_action(sam, "help-called").raise_for_status()

    assert claim_emails(session_factory) == []


def test_retry_for_one_recipient_does_not_delay_another(
    maya, sam, dad, unsent_trip_id, post_contact_action, run_worker_until_idle, smtp_sink
):
    smtp_sink.recipient_replies[maya.user.email] = "451 Try again later"
    post_contact_action(sam, "help-called").raise_for_status()

    run_worker_until_idle()

    assert len(smtp_sink.get_messages(dad.contact_email)) == 2


def test_closing_notice_waits_until_cancelled_send_in_flight_ends(
    session_factory, maya, unsent_trip_id
):
    overdue_deliveries = claim_emails(session_factory)
    maya.end_trip(unsent_trip_id).raise_for_status()
    assert claim_emails(session_factory) == []

    commit_results(session_factory, overdue_deliveries)

    assert get_kinds(claim_emails(session_factory)) == {NoticeKind.IS_BACK}


def test_trip_plan_that_awaits_retry_does_not_delay_alert(
    maya, sam, run_worker_during_smtp_outage, run_worker_at, smtp_sink
):
    maya.start_trip([sam], send_plan=True).raise_for_status()
    run_worker_during_smtp_outage("14:14:59")

    run_worker_at("14:15")

    [subject] = smtp_sink.get_subjects(sam.contact_email)
    assert "overdue" in subject


def test_claim_cancels_notice_that_is_untrue_in_trip_state(
    session_factory, session, unsent_trip_id
):
    session.execute(update(Trip).values(state=TripState.ENDED))
    session.commit()

    assert claim_emails(session_factory, limit=1) == []
    assert {delivery.status for delivery in get_deliveries(session)} == {DeliveryStatus.CANCELLED}


def test_claim_skips_contact_whose_access_is_revoked(
    session_factory, session, sam, dad, unsent_trip_id
):
    session.execute(
        update(TripContact).filter_by(contact_link_id=sam.id).values(revoked_at=get_current_time())
    )
    session.commit()

    deliveries = claim_emails(session_factory)

    assert {delivery.contact_link_id for delivery in deliveries} == {dad.id, None}


def test_claim_skips_invite_of_removed_contact(session_factory, session, maya):
    maya.post("/contacts", CONTACT_PAYLOAD).raise_for_status()
    session.execute(update(ContactLink).values(state=ContactState.REMOVED))
    session.commit()

    assert claim_emails(session_factory) == []
