"""The data that notices are rendered from, loaded for a batch of deliveries at a time."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from uuid import UUID

from sqlalchemy import any_, bindparam, exists, select
from sqlalchemy.orm import Session, joinedload

from bydusk.clock import get_current_time
from bydusk.database import match_any
from bydusk.models import (
    CONTACT_ACTION_KINDS,
    RUNNING_STATES,
    ContactLink,
    Delivery,
    EventKind,
    NoticeKind,
    Trip,
    TripContact,
    TripEvent,
    TripPhoto,
)
from bydusk.status.facts import build_dispatcher_facts, is_action_current
from bydusk.status.positions import ReportedPositions, get_reported_positions
from bydusk.status.schemas import StatusFact

CONTACT_LINK_NOTICE_KINDS = (NoticeKind.INVITE, NoticeKind.CONTACT_OPTED_OUT)

TRIPS_QUERY = (
    select(
        Trip,
        exists().where(TripPhoto.trip_id == Trip.id),
        exists().where(TripEvent.trip_id == Trip.id, TripEvent.kind == EventKind.CANCEL),
    )
    .where(Trip.id == any_(bindparam("trip_ids")))
    .options(
        joinedload(Trip.owner, innerjoin=True),
        # PostgreSQL evaluates an inner join nested in this outer join for every trip's contacts.
        joinedload(Trip.contacts).joinedload(TripContact.contact_link, innerjoin=False),
    )
)
CONTACT_ACTIONS_QUERY = (
    select(TripEvent)
    .where(TripEvent.trip_id == any_(bindparam("trip_ids")))
    .where(TripEvent.kind.in_(CONTACT_ACTION_KINDS))
    .order_by(TripEvent.sequence_number)
)


@dataclass(frozen=True)
class TripSnapshot:
    """A trip at the instant `now`, shared by all of that trip's deliveries in a batch."""

    trip: Trip
    now: datetime
    positions: ReportedPositions
    # Events of CONTACT_ACTION_KINDS, oldest first.
    contact_actions: list[TripEvent]
    has_photo: bool
    # True after a cancel, which leaves a trip that was already alerted in the ended state.
    is_cancelled: bool

    @cached_property
    def contact_links(self) -> list[ContactLink]:
        """The contacts whose access to the trip is not revoked, ordered by name."""
        links = [contact.contact_link for contact in self.trip.contacts if not contact.revoked_at]
        return sorted(links, key=lambda link: link.contact_name.casefold())

    @cached_property
    def dispatcher_facts(self) -> list[StatusFact]:
        return build_dispatcher_facts(
            self.trip, self.positions.last, self.positions.last_precise, self.now
        )

    @cached_property
    def current_actions(self) -> list[TripEvent]:
        return [event for event in self.contact_actions if is_action_current(self.trip, event.at)]

    def get_actions(self, kind: EventKind) -> list[TripEvent]:
        return [event for event in self.contact_actions if event.kind == kind]


@dataclass(frozen=True)
class InviteContext:
    recipient_email: str
    recipient_user_id: UUID | None
    contact_link: ContactLink


@dataclass(frozen=True)
class OptOutContext:
    recipient_email: str | None
    recipient_user_id: UUID
    contact_link: ContactLink
    # None unless the contact left a trip that is still running.
    snapshot: TripSnapshot | None


@dataclass(frozen=True)
class TripNoticeContext:
    recipient_email: str | None
    recipient_user_id: UUID | None
    kind: NoticeKind
    event_id: UUID | None
    snapshot: TripSnapshot

    def get_action(self, kind: EventKind) -> TripEvent:
        """Return the contact action with id event_id, or else the latest one of `kind`."""
        actions = self.snapshot.get_actions(kind)
        return next((action for action in actions if action.id == self.event_id), actions[-1])


@dataclass(frozen=True)
class OwnerContext(TripNoticeContext):
    """A notice to the owner of snapshot.trip."""


@dataclass(frozen=True)
class ContactContext(TripNoticeContext):
    """A notice to one contact of snapshot.trip."""

    trip_contact: TripContact
    # True if the trip's rows, and so its tokens, will not exist when the notice is read.
    is_trip_deleted: bool


NoticeContext = InviteContext | OptOutContext | OwnerContext | ContactContext


def load_notice_contexts(
    session: Session, deliveries: Sequence[Delivery], *, is_trip_deleted: bool = False
) -> dict[UUID, NoticeContext]:
    """Return the contexts by delivery id, using at most four queries.

    A delivery whose trip or contact link has been deleted is absent from the result.
    """
    snapshots = load_trip_snapshots(
        session, {delivery.trip_id for delivery in deliveries if delivery.trip_id}
    )
    contact_links = load_contact_links(
        session,
        {
            delivery.contact_link_id
            for delivery in deliveries
            if delivery.contact_link_id and delivery.kind in CONTACT_LINK_NOTICE_KINDS
        },
    )
    contexts: dict[UUID, NoticeContext] = {}
    for delivery in deliveries:
        snapshot = snapshots.get(delivery.trip_id) if delivery.trip_id else None
        if delivery.kind in CONTACT_LINK_NOTICE_KINDS:
            if delivery.contact_link_id in contact_links:
                link = contact_links[delivery.contact_link_id]
                contexts[delivery.id] = build_link_context(delivery, link, snapshot)
        elif snapshot and (context := build_trip_context(delivery, snapshot, is_trip_deleted)):
            contexts[delivery.id] = context
    return contexts


def build_link_context(
    delivery: Delivery, link: ContactLink, snapshot: TripSnapshot | None
) -> InviteContext | OptOutContext:
    if delivery.kind == NoticeKind.INVITE:
        return InviteContext(link.contact_email, link.contact_user_id, link)
    is_running = snapshot is not None and snapshot.trip.state in RUNNING_STATES
    return OptOutContext(link.owner.email, link.owner_id, link, snapshot if is_running else None)


def build_trip_context(
    delivery: Delivery, snapshot: TripSnapshot, is_trip_deleted: bool
) -> OwnerContext | ContactContext | None:
    if delivery.contact_link_id is None:
        owner = snapshot.trip.owner
        return OwnerContext(owner.email, owner.id, delivery.kind, delivery.event_id, snapshot)
    for trip_contact in snapshot.trip.contacts:
        if trip_contact.contact_link_id == delivery.contact_link_id:
            return ContactContext(
                recipient_email=trip_contact.contact_link.contact_email,
                recipient_user_id=trip_contact.contact_link.contact_user_id,
                kind=delivery.kind,
                event_id=delivery.event_id,
                snapshot=snapshot,
                trip_contact=trip_contact,
                is_trip_deleted=is_trip_deleted or delivery.kind == NoticeKind.ACCOUNT_DELETED,
            )
    return None


def load_trip_snapshots(session: Session, trip_ids: set[UUID]) -> dict[UUID, TripSnapshot]:
    if not trip_ids:
        return {}
    trip_rows = session.execute(TRIPS_QUERY, {"trip_ids": list(trip_ids)}).unique()
    positions = get_reported_positions(session, trip_ids)
    contact_actions = load_contact_actions(session, trip_ids)
    now = get_current_time()
    return {
        trip.id: TripSnapshot(
            trip, now, positions[trip.id], contact_actions[trip.id], has_photo, is_cancelled
        )
        for trip, has_photo, is_cancelled in trip_rows
    }


def load_contact_actions(
    session: Session, trip_ids: set[UUID]
) -> defaultdict[UUID, list[TripEvent]]:
    events = session.scalars(CONTACT_ACTIONS_QUERY, {"trip_ids": list(trip_ids)})
    events_by_trip_id = defaultdict(list)
    for event in events:
        events_by_trip_id[event.trip_id].append(event)
    return events_by_trip_id


def load_contact_links(session: Session, link_ids: set[UUID]) -> dict[UUID, ContactLink]:
    if not link_ids:
        return {}
    links = session.scalars(
        select(ContactLink)
        .where(match_any(ContactLink.id, link_ids))
        .options(joinedload(ContactLink.owner, innerjoin=True))
    )
    return {link.id: link for link in links}
