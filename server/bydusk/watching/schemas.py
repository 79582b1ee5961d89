from datetime import datetime

from pydantic import BaseModel, Field

from bydusk.models import TripState


class WatchedTrip(BaseModel):
    status_token: str
    state: TripState
    route_name: str | None
    return_at: datetime
    deadline_at: datetime
    ended_at: datetime | None


class WatchedTraveller(BaseModel):
    invite_token: str = Field(description="Identifies the link in POST /invites/{token}/opt-out.")
    traveller_name: str
    trip: WatchedTrip | None = Field(description="The latest trip that this contact may see.")


class PendingInvite(BaseModel):
    invite_token: str
    traveller_name: str
    expires_at: datetime


class WatchingResponse(BaseModel):
    travellers: list[WatchedTraveller] = Field(description="Overdue first, then active.")
    invites: list[PendingInvite]
