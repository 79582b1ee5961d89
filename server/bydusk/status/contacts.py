"""The contacts of a trip with their alert results, without addresses or tokens."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from bydusk.models import DeliveryStatus, Trip, TripContact, TripState
from bydusk.notifications.queries import get_alert_statuses
from bydusk.status.schemas import StatusContact
from bydusk.trips.trip_contacts import get_trip_contact_links

ALERT_STATUS_DESCRIPTIONS = {
    DeliveryStatus.SENT: "Alert sent",
    DeliveryStatus.QUEUED: "Still trying to send the alert",
    DeliveryStatus.FAILED: "Alert could not be delivered",
    DeliveryStatus.CANCELLED: "Not alerted",
    None: "Not alerted",
}


def describe_alert_status(trip: Trip, alert_status: DeliveryStatus | None) -> str:
    if alert_status is None and trip.state is TripState.ACTIVE:
        return "Will get an alert if the trip runs overdue"
    return ALERT_STATUS_DESCRIPTIONS[alert_status]


def get_status_contacts(session: Session, trip: Trip) -> dict[UUID, StatusContact]:
    """Return the unrevoked contacts by contact link id, each with is_viewer=False."""
    alert_statuses = get_alert_statuses(session, trip)
    return {
        link.id: StatusContact(
            contact_name=link.contact_name,
            is_viewer=False,
            alert_status=alert_statuses.get(link.id),
            description=describe_alert_status(trip, alert_statuses.get(link.id)),
        )
        for link in get_trip_contact_links(session, trip)
    }


def find_alerted_link_ids(session: Session, owner_id: UUID) -> set[UUID]:
    """Return the unrevoked contact links of the owner's overdue trip, if there is one."""
    return set(
        session.scalars(
            select(TripContact.contact_link_id)
            .join(TripContact.trip)
            .where(
                Trip.owner_id == owner_id,
                Trip.state == TripState.OVERDUE,
                TripContact.revoked_at.is_(None),
            )
        )
    )
