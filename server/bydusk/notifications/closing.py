"""Closing notices that outlive a deleted trip or account."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, or_, select, update
from sqlalchemy.orm import Session

from bydusk.database import match_any
from bydusk.models import RUNNING_STATES, ContactLink, Delivery, DeliveryStatus, NoticeKind, Trip
from bydusk.notifications.enqueue import Notice, cancel_deliveries, enqueue_notices
from bydusk.notifications.messages import MESSAGE_ADAPTER, render_message
from bydusk.notifications.render import load_notice_contexts
from bydusk.notifications.validity import IS_DETACHED, IS_OUTDATED
from bydusk.settings import Settings

CLOSING_KINDS = (NoticeKind.IS_BACK, NoticeKind.REACHED, NoticeKind.ACCOUNT_DELETED)


def detach_account_notices(
    session: Session, settings: Settings, owner_id: UUID, trips: Sequence[Trip]
) -> None:
    """Make the unsent closing notices of an account reference no other row.

    Call it before deleting the account, with its contact links and all its trips locked. A running
    trip gets an ACCOUNT_DELETED notice for the contacts who were alerted.
    """
    link_ids = select(ContactLink.id).where(ContactLink.owner_id == owner_id)
    is_contact_delivery = Delivery.contact_link_id.in_(link_ids)
    # Without contact_link_id, IS_OUTDATED can no longer be evaluated at send time.
    cancel_deliveries(session, is_contact_delivery, IS_OUTDATED)
    running_trips = [trip for trip in trips if trip.state in RUNNING_STATES]
    enqueue_notices(session, [create_account_deleted_notice(trip) for trip in running_trips])
    detach_trip_notices(session, settings, trips)
    session.execute(
        update(Delivery)
        .where(is_contact_delivery, IS_DETACHED, Delivery.status == DeliveryStatus.QUEUED)
        .values(contact_link_id=None)
    )


def detach_trip_notices(session: Session, settings: Settings, trips: Sequence[Trip]) -> None:
    """Render the contacts' unsent closing notices into rows that do not reference their trips.

    Call it before deleting trips, with their rows locked.
    """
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
            delivery.trip_id = delivery.event_id = None
    session.flush()


def purge_detached_deliveries(session: Session, delivery_ids: Collection[UUID]) -> None:
    """Delete those of delivery_ids that are detached and will not be attempted again."""
    if delivery_ids:
        is_finished = Delivery.status != DeliveryStatus.QUEUED
        session.execute(
            delete(Delivery).where(match_any(Delivery.id, delivery_ids), IS_DETACHED, is_finished)
        )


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
