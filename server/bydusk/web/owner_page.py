"""The owner link, which ends or extends a trip from any browser."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, BackgroundTasks, Form, Response
from sqlalchemy.orm import Session

from bydusk.clock import get_current_time
from bydusk.deadlines.jobs import DeadlineJobs
from bydusk.dependencies import DatabaseSession
from bydusk.errors import ConflictError, InvalidInputError
from bydusk.models import EventKind, Trip
from bydusk.status.access import get_trip_by_owner_token
from bydusk.status.contacts import get_status_contacts
from bydusk.status.service import get_status_events
from bydusk.trips.dependencies import sync_deadline_job
from bydusk.trips.locks import lock_trip
from bydusk.trips.transitions import end_trip, extend_trip
from bydusk.web.failed_deliveries import describe_failed_deliveries
from bydusk.web.rendering import PageState, redirect_to_page, render_page

PAGE_PATH = "/web/trips/{owner_token}"
EXTENSION_LABELS_BY_MINUTES = {
    30: "30 min",
    60: "1 hour",
    120: "2 hours",
    240: "4 hours",
    720: "12 hours",
    1440: "1 day",
}

router = APIRouter(prefix=PAGE_PATH)


def render_owner_page(
    session: Session, trip: Trip, page: PageState, status_code: int = 200, result: str | None = None
) -> Response:
    events = get_status_events(session, trip)
    return render_page(
        "owner.html",
        status_code,
        page=page,
        trip=trip,
        now=get_current_time(),
        events=events,
        was_help_called=any(event.kind is EventKind.HELP_CALLED for event in events),
        is_newly_extended=result == "extended",
        contacts=list(get_status_contacts(session, trip).values()),
        failed_deliveries=describe_failed_deliveries(session, trip),
        extension_labels=EXTENSION_LABELS_BY_MINUTES,
        form_id=uuid4(),
    )


@router.api_route("", methods=["GET", "HEAD"])
def show_owner_page(
    session: DatabaseSession, owner_token: str, action: str | None = None, result: str | None = None
) -> Response:
    trip = get_trip_by_owner_token(session, owner_token)
    page = PageState(PAGE_PATH.format(owner_token=owner_token), open_action=action)
    return render_owner_page(session, trip, page, result=result)


@router.post("/back")
def submit_return(
    session: DatabaseSession, tasks: BackgroundTasks, jobs: DeadlineJobs, owner_token: str
) -> Response:
    trip = get_trip_by_owner_token(session, owner_token)
    end_trip(session, trip, get_current_time())
    tasks.add_task(sync_deadline_job, jobs, trip)
    return redirect_to_page(PAGE_PATH.format(owner_token=owner_token))


@router.post("/extend")
def submit_extension(
    session: DatabaseSession,
    tasks: BackgroundTasks,
    jobs: DeadlineJobs,
    owner_token: str,
    extension_min: Annotated[int, Form(gt=0, le=max(EXTENSION_LABELS_BY_MINUTES))],
    form_id: Annotated[UUID, Form()],
) -> Response:
    trip = lock_trip(session, get_trip_by_owner_token(session, owner_token).id)
    page_path = PAGE_PATH.format(owner_token=owner_token)
    return_at = max(get_current_time(), trip.return_at) + timedelta(minutes=extension_min)
    try:
        with session.begin_nested():
            extend_trip(session, trip, return_at, idempotency_key=f"{form_id}:{extension_min}")
    except (ConflictError, InvalidInputError) as error:
        page = PageState(page_path, error_message=error.message)
        return render_owner_page(session, trip, page, error.status_code)
    tasks.add_task(sync_deadline_job, jobs, trip)
    return redirect_to_page(f"{page_path}?result=extended")
