from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks
from pydantic import BaseModel, Field
from sqlalchemy import update
from sqlalchemy.orm import Session

from bydusk.auth.schemas import CreateSessionRequest
from bydusk.changes import publish_contact_link_change, publish_trip_changes
from bydusk.clock import get_current_time
from bydusk.deadlines.jobs import DeadlineJobs
from bydusk.dependencies import DatabaseSession
from bydusk.errors import ConflictError, NotFoundError
from bydusk.fields import EmailAddress, Name
from bydusk.models import (
    INVITE_LIFETIME,
    ContactLink,
    Delivery,
    DeliveryStatus,
    Trip,
    TripEvent,
    TripState,
)
from bydusk.trips.locks import lock_trip
from bydusk.trips.schedule import set_return_time
from dev.fake_identity_provider import FakeIdentityProvider
from dev.fake_push_sender import FakePushSender, RecordedPush
from dev.logins import DEV_LOGINS, DevLogin


class IdentityTokenRequest(BaseModel):
    display_name: Name
    email: EmailAddress


class TripDueRequest(BaseModel):
    delay_seconds: float = Field(10, ge=-86_400, le=86_400)


def get_contact_link(session: Session, link_id: UUID) -> ContactLink:
    link = session.get(ContactLink, link_id)
    if link is None:
        raise NotFoundError
    return link


def shift_trip_times(session: Session, trip: Trip, offset: timedelta) -> None:
    trip.started_at += offset
    set_return_time(trip, trip.return_at + offset)
    session.execute(
        update(TripEvent)
        .where(TripEvent.trip_id == trip.id)
        .values(at=TripEvent.at + offset, return_at=TripEvent.return_at + offset)
    )
    publish_trip_changes(session, [trip.id])


def create_dev_router(
    identity_provider: FakeIdentityProvider, push_sender: FakePushSender
) -> APIRouter:
    router = APIRouter(prefix="/dev", tags=["dev"])

    @router.get("/logins")
    async def list_logins() -> list[DevLogin]:
        return DEV_LOGINS

    @router.post("/identity-tokens", response_model_exclude_none=True)
    async def create_identity_token(body: IdentityTokenRequest) -> CreateSessionRequest:
        """Return a complete body for POST /auth/session."""
        return identity_provider.create_session_request(body.display_name, body.email)

    @router.get("/pushes")
    async def list_pushes() -> list[RecordedPush]:
        return push_sender.pushes

    @router.post("/trips/{trip_id}/due", status_code=204)
    def make_trip_due(
        session: DatabaseSession,
        deadline_jobs: DeadlineJobs,
        background_tasks: BackgroundTasks,
        trip_id: UUID,
        body: TripDueRequest | None = None,
    ) -> None:
        """Shift an active trip's times so that its deadline is delay_seconds ahead."""
        trip = lock_trip(session, trip_id)
        if trip.state is not TripState.ACTIVE:
            raise ConflictError("trip_not_active", "Only an active trip can be made due.")
        delay = timedelta(seconds=(body or TripDueRequest()).delay_seconds)
        shift_trip_times(session, trip, get_current_time() + delay - trip.deadline_at)
        background_tasks.add_task(deadline_jobs.replace_job, trip.id, trip.deadline_at)

    @router.post("/contacts/{contact_id}/expire-invite", status_code=204)
    def expire_invite(session: DatabaseSession, contact_id: UUID) -> None:
        link = get_contact_link(session, contact_id)
        link.invited_at -= INVITE_LIFETIME
        publish_contact_link_change(session, link)

    @router.post("/contacts/{contact_id}/fail-deliveries", status_code=204)
    def fail_deliveries(session: DatabaseSession, contact_id: UUID) -> None:
        """Mark every delivery to this contact as failed, without the wait for its retries."""
        link = get_contact_link(session, contact_id)
        trip_ids = session.scalars(
            update(Delivery)
            .where(Delivery.contact_link_id == link.id)
            .values(status=DeliveryStatus.FAILED, sent_at=None)
            .returning(Delivery.trip_id)
        )
        publish_trip_changes(session, filter(None, trip_ids))
        publish_contact_link_change(session, link)

    return router
