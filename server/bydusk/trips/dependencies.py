import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends, Header, UploadFile

from bydusk.auth.dependencies import CurrentUser, require_sign_in
from bydusk.deadlines.jobs import DeadlineJobs
from bydusk.dependencies import DatabaseSession
from bydusk.errors import NotFoundError
from bydusk.models import Trip, TripState
from bydusk.trips.photos import encode_photo

# Bounds memory use, as a decoded image takes up to 200 MB, and keeps the request threads free.
photo_executor = ThreadPoolExecutor(max_workers=2)


def get_owned_trip(session: DatabaseSession, user: CurrentUser, trip_id: UUID) -> Trip:
    trip = session.get(Trip, trip_id)
    if trip is None or trip.owner_id != user.id:
        raise NotFoundError()
    return trip


async def encode_uploaded_photo(
    photo: UploadFile, _sign_in: Annotated[None, Depends(require_sign_in)]
) -> bytes:
    return await asyncio.wrap_future(photo_executor.submit(encode_photo, photo.file))


EncodedPhoto = Annotated[bytes, Depends(encode_uploaded_photo)]
OwnedTrip = Annotated[Trip, Depends(get_owned_trip)]
IdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[ -~]{1,200}$")]


def sync_deadline_job(jobs: DeadlineJobs, trip: Trip) -> None:
    if trip.state is TripState.ACTIVE:
        jobs.replace_job(trip.id, trip.deadline_at)
    else:
        jobs.remove_job(trip.id)


async def schedule_job_sync(trip: OwnedTrip, tasks: BackgroundTasks, jobs: DeadlineJobs) -> None:
    """Store or remove the trip's deadline job after the request's transaction commits."""
    tasks.add_task(sync_deadline_job, jobs, trip)


DEADLINE_JOB_SYNC = Depends(schedule_job_sync)
