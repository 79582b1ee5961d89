"""Change notifications for WebSocket clients. PostgreSQL delivers them at commit."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from bydusk.models import ContactLink

# The payload is a trip id.
TRIP_CHANNEL = "trip_changed"
# The payload of these three is the id of the user whose data changed.
OWN_TRIP_CHANNEL = "own_trip_changed"
CONTACTS_CHANNEL = "contacts_changed"
WATCHING_CHANNEL = "watching_changed"
CHANNELS = (TRIP_CHANNEL, OWN_TRIP_CHANNEL, CONTACTS_CHANNEL, WATCHING_CHANNEL)

PUBLISH_TRIP_CHANGES_STATEMENT = text(f"""
    SELECT pg_notify(channel, id::text)
    FROM (
        SELECT '{TRIP_CHANNEL}', unnest(CAST(:trip_ids AS uuid[]))
        UNION ALL
        SELECT '{OWN_TRIP_CHANNEL}', owner_id FROM trips WHERE id = ANY(:trip_ids)
        UNION ALL
        SELECT '{WATCHING_CHANNEL}', contact_user_id
        FROM trip_contacts JOIN contact_links ON contact_links.id = contact_link_id
        WHERE trip_id = ANY(:trip_ids) AND revoked_at IS NULL AND contact_user_id IS NOT NULL
            AND contact_links.state = 'accepted'
    ) AS changes (channel, id)
""")


def publish_changes(session: Session, channel: str, ids: Iterable[UUID]) -> None:
    session.execute(
        text("SELECT pg_notify(:channel, id::text) FROM unnest(CAST(:ids AS uuid[])) AS id"),
        {"channel": channel, "ids": list(ids)},
    )


def publish_trip_changes(session: Session, trip_ids: Iterable[UUID]) -> None:
    """Notify each trip's status pages, owner and watchers. Call it before deleting a trip."""
    session.execute(PUBLISH_TRIP_CHANGES_STATEMENT, {"trip_ids": list(trip_ids)})


def publish_contact_link_change(session: Session, contact_link: ContactLink) -> None:
    publish_changes(session, CONTACTS_CHANNEL, [contact_link.owner_id])
    if contact_link.contact_user_id is not None:
        publish_changes(session, WATCHING_CHANNEL, [contact_link.contact_user_id])
