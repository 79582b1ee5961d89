from collections.abc import Sequence

from fastapi import APIRouter, BackgroundTasks, Response, status

from bydusk.auth.dependencies import CurrentUser
from bydusk.deadlines.jobs import DeadlineJobs
from bydusk.dependencies import AppSettings, DatabaseSession
from bydusk.models import StartPoint, Trip, TripState
from bydusk.trips import (
    creation,
    deletion,
    history,
    photos,
    positions,
    start_points,
    transitions,
    trip_contacts,
)
from bydusk.trips.dependencies import EncodedPhoto, IdempotencyKey, OwnedTrip
from bydusk.trips.responses import build_trip_response
from bydusk.trips.schemas import (
    AddTripContactRequest,
    CheckInRequest,
    CreateTripRequest,
    EndTripRequest,
    ExtendTripRequest,
    LatestTripResponse,
    PositionBatchRequest,
    PositionBatchResponse,
    StartPointResponse,
    TrackResponse,
    TripPage,
    TripResponse,
)

router = APIRouter(tags=["trips"])


def sync_deadline_job(tasks: BackgroundTasks, jobs: DeadlineJobs, trip: Trip) -> None:
    """Store or remove the trip's deadline job after the request's transaction commits."""
    if trip.state is TripState.ACTIVE:
        tasks.add_task(jobs.replace_job, trip.id, trip.deadline_at)
    else:
        tasks.add_task(jobs.remove_job, trip.id)


@router.post("/trips")
def create_trip(
    session: DatabaseSession,
    user: CurrentUser,
    body: CreateTripRequest,
    tasks: BackgroundTasks,
    jobs: DeadlineJobs,
    idempotency_key: IdempotencyKey = None,
) -> TripResponse:
    trip = creation.create_trip(session, user, body, idempotency_key)
    sync_deadline_job(tasks, jobs, trip)
    return build_trip_response(session, trip)


@router.post("/trips/{trip_id}/extend")
def extend_trip(
    session: DatabaseSession,
    trip: OwnedTrip,
    body: ExtendTripRequest,
    tasks: BackgroundTasks,
    jobs: DeadlineJobs,
    idempotency_key: IdempotencyKey = None,
) -> TripResponse:
    transitions.extend_trip(session, trip, body.return_at, idempotency_key)
    sync_deadline_job(tasks, jobs, trip)
    return build_trip_response(session, trip)


@router.post("/trips/{trip_id}/checkin")
def check_in_trip(
    session: DatabaseSession,
    trip: OwnedTrip,
    body: CheckInRequest,
    tasks: BackgroundTasks,
    jobs: DeadlineJobs,
    idempotency_key: IdempotencyKey = None,
) -> TripResponse:
    transitions.check_in_trip(session, trip, body.checked_in_at, idempotency_key)
    if body.position is not None:
        positions.store_positions(session, trip, [body.position])
    sync_deadline_job(tasks, jobs, trip)
    return build_trip_response(session, trip)


@router.post("/trips/{trip_id}/back")
def end_trip(
    session: DatabaseSession,
    trip: OwnedTrip,
    body: EndTripRequest,
    tasks: BackgroundTasks,
    jobs: DeadlineJobs,
    idempotency_key: IdempotencyKey = None,
) -> TripResponse:
    transitions.end_trip(session, trip, body.ended_at, idempotency_key)
    sync_deadline_job(tasks, jobs, trip)
    return build_trip_response(session, trip)


@router.post("/trips/{trip_id}/cancel")
def cancel_trip(
    session: DatabaseSession,
    trip: OwnedTrip,
    body: EndTripRequest,
    tasks: BackgroundTasks,
    jobs: DeadlineJobs,
    idempotency_key: IdempotencyKey = None,
) -> TripResponse:
    transitions.cancel_trip(session, trip, body.ended_at, idempotency_key)
    sync_deadline_job(tasks, jobs, trip)
    return build_trip_response(session, trip)


@router.post("/trips/{trip_id}/contacts")
def add_trip_contact(
    session: DatabaseSession, trip: OwnedTrip, body: AddTripContactRequest
) -> TripResponse:
    trip_contacts.add_trip_contact(session, trip, body.contact_link_id)
    return build_trip_response(session, trip)


@router.post("/trips/{trip_id}/positions")
def upload_positions(
    session: DatabaseSession, trip: OwnedTrip, body: PositionBatchRequest
) -> PositionBatchResponse:
    positions.store_positions(session, trip, body.positions)
    return PositionBatchResponse(last_position=positions.get_last_position(session, trip.id))


@router.get("/trips")
def list_trips(session: DatabaseSession, user: CurrentUser, cursor: str | None = None) -> TripPage:
    return history.get_trip_page(session, user.id, cursor)


@router.get("/trips/latest")
def get_latest_trip(session: DatabaseSession, user: CurrentUser) -> LatestTripResponse:
    trip = history.find_latest_trip(session, user.id)
    return LatestTripResponse(trip=None if trip is None else build_trip_response(session, trip))


@router.get("/trips/{trip_id}")
def get_trip(session: DatabaseSession, trip: OwnedTrip) -> TripResponse:
    return build_trip_response(session, trip)


@router.get("/trips/{trip_id}/track")
def get_track(session: DatabaseSession, trip: OwnedTrip) -> TrackResponse:
    return TrackResponse(points=positions.get_track(session, trip.id))


@router.put("/trips/{trip_id}/photo", status_code=status.HTTP_204_NO_CONTENT)
def upload_photo(
    # jpeg_bytes precedes session, so that no database connection is held during encoding.
    jpeg_bytes: EncodedPhoto,
    session: DatabaseSession,
    trip: OwnedTrip,
) -> None:
    photos.store_photo(session, trip, jpeg_bytes)


@router.get(
    "/trips/{trip_id}/photo",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}},
)
def get_photo(session: DatabaseSession, trip: OwnedTrip) -> Response:
    return photos.get_photo_response(session, trip.id)


@router.delete("/trips/{trip_id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_trip(
    session: DatabaseSession,
    settings: AppSettings,
    trip: OwnedTrip,
    tasks: BackgroundTasks,
    jobs: DeadlineJobs,
) -> None:
    deletion.delete_trip(session, settings, trip)
    tasks.add_task(jobs.remove_job, trip.id)


@router.get("/start-points", response_model=list[StartPointResponse])
def list_start_points(session: DatabaseSession, user: CurrentUser) -> Sequence[StartPoint]:
    return start_points.get_start_points(session, user.id)
