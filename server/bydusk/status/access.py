"""Resolves the tokens in emailed links. Unknown, expired and revoked ones are indistinguishable."""

from collections.abc import Iterable, Sequence

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session, contains_eager, joinedload

from bydusk.errors import NotFoundError
from bydusk.models import Trip, TripContact
from bydusk.trips.schedule import IS_TRIP_UNEXPIRED
from bydusk.trips.trip_contacts import HAS_ACCESS

TRIP_CONTACTS_QUERY = (
    select(TripContact)
    .join(TripContact.trip)
    .join(TripContact.contact_link)
    .where(TripContact.status_token == any_(bindparam("tokens")), HAS_ACCESS, IS_TRIP_UNEXPIRED)
    .options(
        contains_eager(TripContact.contact_link),
        contains_eager(TripContact.trip).joinedload(Trip.owner, innerjoin=True),
    )
)


def begin_snapshot(session: Session) -> None:
    """Start the transaction so that no later read sees rows newer than the access check."""
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def find_trip_contacts(session: Session, status_tokens: Iterable[str]) -> Sequence[TripContact]:
    return session.scalars(TRIP_CONTACTS_QUERY, {"tokens": list(status_tokens)}).all()


def get_trip_contact_by_token(session: Session, status_token: str) -> TripContact:
    trip_contacts = find_trip_contacts(session, [status_token])
    if not trip_contacts:
        raise NotFoundError
    return trip_contacts[0]


def get_running_trip_by_status_token(session: Session, status_token: str) -> Trip:
    trip = get_trip_contact_by_token(session, status_token).trip
    if trip.ended_at is not None:
        raise NotFoundError
    return trip


def get_trip_by_owner_token(session: Session, owner_token: str) -> Trip:
    trip = session.scalar(
        select(Trip)
        .where(Trip.owner_token == owner_token, IS_TRIP_UNEXPIRED)
        .options(joinedload(Trip.owner, innerjoin=True))
    )
    if trip is None:
        raise NotFoundError
    return trip
