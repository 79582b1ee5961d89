"""The recipients of each notice about a trip."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.orm import Session

from bydusk.clock import get_current_time
from bydusk.database import match_any
from bydusk.models import NoticeKind, TripContact, TripEvent
from bydusk.notifications.enqueue import Notice, enqueue_notices

ALERTED_LINK_IDS_QUERY = select(TripContact.contact_link_id).where(
    TripContact.trip_id == bindparam("trip_id"),
    TripContact.alerted_at.is_not(None),
    TripContact.revoked_at.is_(None),
)


def enqueue_alerts(
    session: Session, trip_ids: Sequence[UUID], kind: NoticeKind, event_ids: Mapping[UUID, UUID]
) -> None:
    """Enqueue an overdue notice to the owner and every contact of each trip, and set alerted_at."""
    trip_contacts = session.execute(
        update(TripContact)
        .where(match_any(TripContact.trip_id, trip_ids), TripContact.revoked_at.is_(None))
        .values(alerted_at=func.coalesce(TripContact.alerted_at, get_current_time()))
        .returning(TripContact.trip_id, TripContact.contact_link_id)
    )
    link_ids_by_trip_id = defaultdict(list)
    for trip_id, link_id in trip_contacts:
        link_ids_by_trip_id[trip_id].append(link_id)
    notices = [
        Notice(
            kind,
            trip_id,
            link_ids_by_trip_id[trip_id],
            includes_owner=True,
            event_id=event_ids.get(trip_id),
        )
        for trip_id in trip_ids
    ]
    enqueue_notices(session, notices)


def enqueue_alert_update(session: Session, event: TripEvent, kind: NoticeKind) -> None:
    """Enqueue a notice to the owner and the alerted contacts, except the actor of `event`."""
    alerted_link_ids = session.scalars(ALERTED_LINK_IDS_QUERY, {"trip_id": event.trip_id})
    link_ids = [link_id for link_id in alerted_link_ids if link_id != event.contact_link_id]
    is_contact_action = event.contact_link_id is not None
    notice = Notice(
        kind, event.trip_id, link_ids, includes_owner=is_contact_action, event_id=event.id
    )
    enqueue_notices(session, [notice])
