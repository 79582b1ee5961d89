from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header

from bydusk.auth.dependencies import CurrentUser
from bydusk.dependencies import DatabaseSession
from bydusk.errors import NotFoundError
from bydusk.models import Trip


def get_owned_trip(session: DatabaseSession, user: CurrentUser, trip_id: UUID) -> Trip:
    trip = session.get(Trip, trip_id)
    if trip is None or trip.owner_id != user.id:
        raise NotFoundError()
    return trip


OwnedTrip = Annotated[Trip, Depends(get_owned_trip)]
IdempotencyKey = Annotated[str | None, Header(pattern=r"^[ -~]{1,200}$")]
