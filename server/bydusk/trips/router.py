from collections.abc import Sequence

from fastapi import APIRouter, BackgroundTasks, Response

from bydusk.auth.dependencies import CurrentUser
from bydusk.deadlines.jobs import DeadlineJobs
from bydusk.dependencies import AppSettings, DatabaseSession
from bydusk.models import StartPoint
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
from bydusk.trips.dependencies import (
    DEADLINE_JOB_SYNC,
    EncodedPhoto,
    IdempotencyKey,
    OwnedTrip,
    sync_deadline_job,
)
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


@router.post("/trips")
def create_trip(
    session: DatabaseSession,
    user: CurrentUser,
    body: CreateTripRequest,
    tasks: BackgroundTasks,
    jobs: DeadlineJobs,
    key: IdempotencyKey = None,
) -> TripResponse:
    trip = creation.create_trip(session, user, body, key)
    tasks.add_task(sync_deadline_job, jobs, trip)
    return build_trip_response(session, trip)


@router.post("/trips/{trip_id}/extend", dependencies=[DEADLINE_JOB_SYNC])
def extend_trip(
    session: DatabaseSession, trip: OwnedTrip, body: ExtendTripRequest, key: IdempotencyKey = None
) -> TripResponse:
    transitions.extend_trip(session, trip, body.return_at, key)
    return build_trip_response(session, trip)


@router.post("/trips/{trip_id}/checkin", dependencies=[DEADLINE_JOB_SYNC])
def check_in_trip(
    session: DatabaseSession, trip: OwnedTrip, body: CheckInRequest, key: IdempotencyKey = None
) -> TripResponse:
    transitions.check_in_trip(session, trip, body.checked_in_at, key)
    if body.position is not None:
        positions.store_positions(session, trip, [body.position])
    return build_trip_response(session, trip)


@router.post("/trips/{trip_id}/back", dependencies=[DEADLINE_JOB_SYNC])
def end_trip(
    session: DatabaseSession, trip: OwnedTrip, body: EndTripRequest, key: IdempotencyKey = None
) -> TripResponse:
    transitions.end_trip(session, trip, body.ended_at, key)
    return build_trip_response(session, trip)


@router.post("/trips/{trip_id}/cancel", dependencies=[DEADLINE_JOB_SYNC])
def cancel_trip(
    session: DatabaseSession, trip: OwnedTrip, body: EndTripRequest, key: IdempotencyKey = None
) -> TripResponse:
    transitions.cancel_trip(session, trip, body.ended_at, key)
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


@router.put("/trips/{trip_id}/photo", status_code=204)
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


@router.delete("/trips/{trip_id}", status_code=204, dependencies=[DEADLINE_JOB_SYNC])
def delete_trip(session: DatabaseSession, settings: AppSettings, trip: OwnedTrip) -> None:
    deletion.delete_trip(session, settings, trip)


@router.get("/start-points", response_model=list[StartPointResponse])
def list_start_points(session: DatabaseSession, user: CurrentUser) -> Sequence[StartPoint]:
    return start_points.get_start_points(session, user.id)
