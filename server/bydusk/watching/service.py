from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from bydusk.contacts.invites import get_invite_state
from bydusk.contacts.schemas import InviteState
from bydusk.database import match_any
from bydusk.models import ContactLink, ContactState, Trip, TripContact, TripState, User
from bydusk.trips.schedule import IS_TRIP_UNEXPIRED
from bydusk.watching.schemas import PendingInvite, WatchedTraveller, WatchedTrip, WatchingResponse


def get_visible_trips(session: Session, link_ids: Iterable[UUID]) -> dict[UUID, WatchedTrip]:
    """Return, by link id, the latest trip for which that contact has a valid status token."""
    rows = session.execute(
        select(TripContact.contact_link_id, TripContact.status_token, Trip)
        .join(TripContact.trip)
        .where(
            match_any(TripContact.contact_link_id, link_ids),
            TripContact.revoked_at.is_(None),
            IS_TRIP_UNEXPIRED,
        )
        # A later row replaces an earlier one in the result, so a running trip comes last.
        .order_by(Trip.ended_at.asc().nulls_last())
    )
    return {
        link_id: WatchedTrip(
            status_token=status_token,
            state=trip.state,
            route_name=trip.route_name,
            return_at=trip.return_at,
            deadline_at=trip.deadline_at,
            ended_at=trip.ended_at,
        )
        for link_id, status_token, trip in rows
    }


def get_sort_key(traveller: WatchedTraveller) -> tuple[bool, bool, str]:
    state = traveller.trip.state if traveller.trip else None
    return (
        state is not TripState.OVERDUE,
        state is not TripState.ACTIVE,
        traveller.traveller_name.casefold(),
    )


def build_watching_response(session: Session, user: User) -> WatchingResponse:
    links = session.scalars(
        select(ContactLink)
        .where(
            ContactLink.contact_user_id == user.id,
            ContactLink.state.in_([ContactState.INVITED, ContactState.ACCEPTED]),
        )
        .options(joinedload(ContactLink.owner, innerjoin=True))
        .order_by(ContactLink.invited_at.desc())
    ).all()
    accepted_links = [link for link in links if link.state is ContactState.ACCEPTED]
    trips = get_visible_trips(session, (link.id for link in accepted_links))
    travellers = [
        WatchedTraveller(
            invite_token=link.invite_token,
            traveller_name=link.owner.display_name,
            trip=trips.get(link.id),
        )
        for link in accepted_links
    ]
    invites = [
        PendingInvite(
            invite_token=link.invite_token,
            traveller_name=link.owner.display_name,
            expires_at=link.invite_expires_at,
        )
        for link in links
        if get_invite_state(link) is InviteState.PENDING
    ]
    return WatchingResponse(travellers=sorted(travellers, key=get_sort_key), invites=invites)
