from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response, WebSocket
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from bydusk.clock import get_current_time
from bydusk.contacts.invites import decline_invite
from bydusk.dependencies import AppSettings, DatabaseSession
from bydusk.errors import ConflictError, InvalidInputError, RateLimitError
from bydusk.live.status_stream import stream_status
from bydusk.models import EventKind, TripContact, TripEvent
from bydusk.settings import Settings
from bydusk.status.access import get_trip_contact_by_token
from bydusk.status.dependencies import SnapshotSession
from bydusk.status.schemas import ContactAction, ContactActionRequest, StatusResponse
from bydusk.status.service import TRANSITIONS_BY_ACTION, build_status
from bydusk.trips.locks import lock_trip
from bydusk.validation_messages import format_validation_error
from bydusk.web.plot import build_plot
from bydusk.web.rendering import PageState, redirect_to_page, render_page, templates
from bydusk.web.static_map import build_static_map_url

PAGE_PATH = "/web/status/{token}"
RESUBMISSION_WINDOW = timedelta(minutes=1)
EVENT_KINDS_BY_ACTION = {
    ContactAction.REACHED: EventKind.REACHED,
    ContactAction.HELP_CALLED: EventKind.HELP_CALLED,
    ContactAction.REOPEN: EventKind.REOPENED,
}

router = APIRouter(prefix=PAGE_PATH)


def build_page_context(
    status: StatusResponse, page: PageState, settings: Settings
) -> dict[str, object]:
    return {
        "page": page,
        "status": status,
        "plot": build_plot(status),
        "static_map_url": build_static_map_url(status, settings),
    }


def render_update_message(status: StatusResponse, status_token: str, settings: Settings) -> str:
    context = build_page_context(status, PageState(PAGE_PATH.format(token=status_token)), settings)
    return templates.get_template("status/update.html").render(context)


def validate_note(note: str) -> str | None:
    try:
        return ContactActionRequest(note=note).note
    except ValidationError as error:
        message = format_validation_error({**error.errors()[0], "loc": ("body", "note")})
        raise InvalidInputError("invalid_input", message) from error


def record_action_once(
    session: Session, viewer: TripContact, action: ContactAction, note: str | None
) -> None:
    """Record the action unless the trip's latest event is an identical, recent submission."""
    lock_trip(session, viewer.trip_id)
    latest_event = session.execute(
        select(TripEvent.kind, TripEvent.contact_link_id, TripEvent.note)
        .where(
            TripEvent.trip_id == viewer.trip_id,
            TripEvent.at > get_current_time() - RESUBMISSION_WINDOW,
        )
        .order_by(TripEvent.sequence_number.desc())
    ).first()
    if latest_event != (EVENT_KINDS_BY_ACTION[action], viewer.contact_link_id, note):
        TRANSITIONS_BY_ACTION[action](session, viewer, note)


@router.api_route("", methods=["GET", "HEAD"])
def show_status_page(
    session: SnapshotSession, settings: AppSettings, token: str, action: str | None = None
) -> Response:
    status = build_status(session, get_trip_contact_by_token(session, token))
    page = PageState(PAGE_PATH.format(token=token), open_action=action)
    return render_page("status/page.html", **build_page_context(status, page, settings))


@router.websocket("/live")
async def serve_page_socket(websocket: WebSocket, token: str) -> None:
    await stream_status(websocket, token, render_update_message)


@router.post("/opt-out")
def submit_opt_out(session: DatabaseSession, token: str) -> Response:
    viewer = get_trip_contact_by_token(session, token)
    decline_invite(session, viewer.contact_link)
    # No redirect to the invite page: a forwarded status link must not reveal the invite token.
    traveller_name = viewer.trip.owner.display_name
    return render_page("invite/opted_out.html", traveller_name=traveller_name, can_accept=False)


@router.post("/{action}")
def submit_contact_action(
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    token: str,
    action: ContactAction,
    note: Annotated[str, Form()] = "",
) -> Response:
    # After a server error, render_error_page offers to submit the note again.
    request.state.submitted_note = note
    viewer = get_trip_contact_by_token(session, token)
    page_path = PAGE_PATH.format(token=token)
    try:
        with session.begin_nested():
            record_action_once(session, viewer, action, validate_note(note))
    except (ConflictError, InvalidInputError, RateLimitError) as error:
        page = PageState(page_path, open_action=action, error_message=error.message, note=note)
        context = build_page_context(build_status(session, viewer), page, settings)
        return render_page("status/page.html", error.status_code, **context)
    return redirect_to_page(page_path)
