"""Change notifications for WebSocket clients. PostgreSQL delivers them at commit."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from bydusk.models import ContactLink

# The payload is a trip id.
TRIP_CHANNEL = "trip_changed"
# The payload of these two is the id of the user whose list changed.
CONTACTS_CHANNEL = "contacts_changed"
WATCHING_CHANNEL = "watching_changed"


def publish_changes(session: Session, channel: str, ids: Iterable[UUID]) -> None:
    session.execute(
        text("SELECT pg_notify(:channel, id::text) FROM unnest(CAST(:ids AS uuid[])) AS id"),
        {"channel": channel, "ids": list(ids)},
    )


def publish_trip_changes(session: Session, trip_ids: Iterable[UUID]) -> None:
    publish_changes(session, TRIP_CHANNEL, trip_ids)


def publish_contact_link_change(session: Session, contact_link: ContactLink) -> None:
    publish_changes(session, CONTACTS_CHANNEL, [contact_link.owner_id])
    if contact_link.contact_user_id is not None:
        publish_changes(session, WATCHING_CHANNEL, [contact_link.contact_user_id])
