"""Closing notices that outlive a deleted trip or account."""

from collections.abc import Sequence

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from bydusk.database import match_any
from bydusk.models import RUNNING_STATES, Delivery, DeliveryStatus, NoticeKind, Trip
from bydusk.notifications.enqueue import Notice, enqueue_notices
from bydusk.notifications.messages import MESSAGE_ADAPTER, render_message
from bydusk.notifications.render import load_notice_contexts
from bydusk.settings import Settings

CLOSING_KINDS = (NoticeKind.IS_BACK, NoticeKind.REACHED, NoticeKind.ACCOUNT_DELETED)


def detach_closing_notices(session: Session, settings: Settings, trips: Sequence[Trip]) -> None:
    """Render the contacts' unsent closing notices into rows that reference no other row.

    Call it before deleting trips, with their rows locked. A running trip, which only the deletion
    of an account removes, gets an ACCOUNT_DELETED notice for the contacts who were alerted.
    """
    running_trips = [trip for trip in trips if trip.state in RUNNING_STATES]
    enqueue_notices(session, [create_account_deleted_notice(trip) for trip in running_trips])

    unfinished_deliveries = session.scalars(
        select(Delivery)
        .where(
            match_any(Delivery.trip_id, (trip.id for trip in trips)),
            Delivery.contact_link_id.is_not(None),
            or_(Delivery.status == DeliveryStatus.QUEUED, Delivery.lease_expires_at.is_not(None)),
        )
        .with_for_update()
    ).all()
    closing_deliveries = [
        delivery
        for delivery in unfinished_deliveries
        if delivery.kind in CLOSING_KINDS and delivery.status is DeliveryStatus.QUEUED
    ]
    contexts = load_notice_contexts(session, closing_deliveries, is_trip_deleted=True)
    for delivery in closing_deliveries:
        message = render_message(delivery.channel, contexts[delivery.id], settings)
        if message is not None:
            defer_past_leases(delivery, unfinished_deliveries)
            delivery.rendered_message = MESSAGE_ADAPTER.dump_python(message, mode="json")
            delivery.trip_id = delivery.event_id = delivery.contact_link_id = None
    session.flush()


def create_account_deleted_notice(trip: Trip) -> Notice:
    alerted_link_ids = [
        contact.contact_link_id
        for contact in trip.contacts
        if contact.alerted_at is not None and contact.revoked_at is None
    ]
    return Notice(NoticeKind.ACCOUNT_DELETED, trip.id, alerted_link_ids, includes_owner=False)


def defer_past_leases(delivery: Delivery, unfinished_deliveries: Sequence[Delivery]) -> None:
    """Keep delivery behind its recipient's sends in flight, whose rows are about to be deleted."""
    for other in unfinished_deliveries:
        if (
            other.lease_expires_at is not None
            and other.sequence_number < delivery.sequence_number
            and (other.contact_link_id, other.channel)
            == (delivery.contact_link_id, delivery.channel)
        ):
            delivery.next_attempt_at = max(delivery.next_attempt_at, other.lease_expires_at)
