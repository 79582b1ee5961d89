"""Grants and revokes the access of contacts to trips."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from bydusk.changes import publish_trip_changes
from bydusk.clock import get_current_time
from bydusk.database import match_any
from bydusk.errors import ConflictError, InvalidInputError, NotFoundError
from bydusk.models import (
    RUNNING_STATES,
    ContactLink,
    ContactState,
    EventKind,
    NoticeKind,
    Trip,
    TripContact,
    TripState,
)
from bydusk.notifications.enqueue import (
    Notice,
    cancel_outdated_deliveries,
    cancel_queued_deliveries,
    enqueue_notices,
    enqueue_opt_out_notice,
)
from bydusk.tokens import generate_token
from bydusk.trips.events import record_contact_event
from bydusk.trips.locks import lock_trip, lock_trips
from bydusk.trips.schedule import IS_TRIP_UNEXPIRED

# revoke_trip_access leaves revoked_at unset on expired trips, so the link's state counts too.
HAS_ACCESS = TripContact.revoked_at.is_(None) & (ContactLink.state == ContactState.ACCEPTED)
CONTACT_LINKS_QUERY = (
    select(ContactLink)
    .join(TripContact)
    .where(TripContact.trip_id == bindparam("trip_id"), HAS_ACCESS)
    .order_by(ContactLink.contact_name, ContactLink.id)
)


def get_trip_contact_links(session: Session, trip: Trip) -> Sequence[ContactLink]:
    """Return the links whose access to the trip is not revoked, ordered by name."""
    return session.scalars(CONTACT_LINKS_QUERY, {"trip_id": trip.id}).all()


def lock_accepted_links(
    session: Session, owner_id: UUID, contact_link_ids: Sequence[UUID]
) -> list[ContactLink]:
    """Return the accepted links among contact_link_ids.

    The share lock makes a concurrent removal wait, so that it revokes the access granted here.
    """
    links = session.scalars(
        select(ContactLink)
        .where(ContactLink.id.in_(contact_link_ids))
        .order_by(ContactLink.id)
        .with_for_update(read=True)
        .execution_options(populate_existing=True)
    ).all()
    if any(link.owner_id != owner_id for link in links):
        raise NotFoundError()
    return [link for link in links if link.state is ContactState.ACCEPTED]


def add_trip_contact(session: Session, trip: Trip, contact_link_id: UUID) -> None:
    links = lock_accepted_links(session, trip.owner_id, [contact_link_id])
    if not links:
        raise InvalidInputError(
            "contact_not_accepted", "Pick a contact who has accepted your invite."
        )
    lock_trip(session, trip.id)
    if trip.state not in RUNNING_STATES:
        raise ConflictError("trip_not_running", "This trip has already ended.")

    trip_contact = session.get(TripContact, (trip.id, contact_link_id))
    if trip_contact is None:
        trip_contact = TripContact(trip_id=trip.id, contact_link_id=contact_link_id)
        session.add(trip_contact)
    elif trip_contact.revoked_at is not None:
        trip_contact.revoked_at = None
        trip_contact.status_token = generate_token()
    else:
        return

    event = record_contact_event(session, trip, EventKind.CONTACT_ADDED, links[0])
    # A queued notice of this contact's opt-out would precede, and so delay, their alert.
    cancel_outdated_deliveries(session, [trip.id])
    if trip.state is TripState.OVERDUE:
        trip_contact.alerted_at = event.at
        notice = Notice(
            NoticeKind.OVERDUE, trip.id, [contact_link_id], includes_owner=False, event_id=event.id
        )
        enqueue_notices(session, [notice])


def revoke_trip_access(session: Session, contact_link: ContactLink, is_opt_out: bool) -> None:
    """Revoke the unexpired status tokens and cancel the deliveries of a locked contact_link."""
    is_granted = (TripContact.contact_link_id == contact_link.id) & TripContact.revoked_at.is_(None)
    visible_trips = lock_trips(
        session,
        Trip.id.in_(select(TripContact.trip_id).where(is_granted)),
        IS_TRIP_UNEXPIRED,
    )
    visible_trip_ids = [trip.id for trip in visible_trips]
    session.execute(
        update(TripContact)
        .where(is_granted, match_any(TripContact.trip_id, visible_trip_ids))
        .values(revoked_at=get_current_time())
    )
    cancel_queued_deliveries(session, contact_link_id=contact_link.id)
    publish_trip_changes(session, visible_trip_ids)

    if is_opt_out:
        running_trip = next((trip for trip in visible_trips if trip.state in RUNNING_STATES), None)
        if running_trip is not None:
            record_contact_event(session, running_trip, EventKind.CONTACT_OPTED_OUT, contact_link)
        enqueue_opt_out_notice(session, contact_link, running_trip)
