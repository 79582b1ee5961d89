from fastapi import APIRouter, Response
from sqlalchemy.orm import Session

from bydusk.dependencies import DatabaseSession
from bydusk.status.access import get_running_trip_by_status_token, get_trip_contact_by_token
from bydusk.status.dependencies import SnapshotSession
from bydusk.status.gpx import build_gpx_document
from bydusk.status.schemas import ContactAction, ContactActionRequest, StatusResponse
from bydusk.status.service import TRANSITIONS_BY_ACTION, build_status
from bydusk.trips.photos import get_photo_response

GPX_MEDIA_TYPE = "application/gpx+xml"

router = APIRouter(prefix="/status/{token}", tags=["status"])


@router.get("")
def get_status(session: SnapshotSession, token: str) -> StatusResponse:
    return build_status(session, get_trip_contact_by_token(session, token))


@router.get("/photo", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}})
def get_status_photo(session: SnapshotSession, token: str) -> Response:
    return get_photo_response(session, get_running_trip_by_status_token(session, token).id)


@router.get(
    "/track.gpx", response_class=Response, responses={200: {"content": {GPX_MEDIA_TYPE: {}}}}
)
def download_status_track(session: SnapshotSession, token: str) -> Response:
    return Response(
        build_gpx_document(session, get_running_trip_by_status_token(session, token)),
        media_type=GPX_MEDIA_TYPE,
        headers={"Content-Disposition": 'attachment; filename="bydusk-track.gpx"'},
    )


def apply_action(
    session: Session, token: str, action: ContactAction, body: ContactActionRequest | None
) -> StatusResponse:
    viewer = get_trip_contact_by_token(session, token)
    TRANSITIONS_BY_ACTION[action](session, viewer, body.note if body else None)
    return build_status(session, viewer)


@router.post("/reached")
def record_reached(
    session: DatabaseSession, token: str, body: ContactActionRequest | None = None
) -> StatusResponse:
    return apply_action(session, token, ContactAction.REACHED, body)


@router.post("/help-called")
def record_help_called(
    session: DatabaseSession, token: str, body: ContactActionRequest | None = None
) -> StatusResponse:
    return apply_action(session, token, ContactAction.HELP_CALLED, body)


@router.post("/reopen")
def reopen_trip(
    session: DatabaseSession, token: str, body: ContactActionRequest | None = None
) -> StatusResponse:
    return apply_action(session, token, ContactAction.REOPEN, body)
