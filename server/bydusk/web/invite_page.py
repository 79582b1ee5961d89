from email.utils import parseaddr
from urllib.parse import urlsplit

from fastapi import APIRouter, Response

from bydusk.contacts import invites
from bydusk.dependencies import AppSettings, DatabaseSession
from bydusk.status.facts import list_initial_steps
from bydusk.web.rendering import PageState, redirect_to_page, render_page

PAGE_PATH = "/web/invites/{token}"

router = APIRouter(prefix=PAGE_PATH)


@router.api_route("", methods=["GET", "HEAD"])
def show_invite_page(
    session: DatabaseSession,
    settings: AppSettings,
    token: str,
    action: str | None = None,
    result: str | None = None,
) -> Response:
    link = invites.get_contact_link_by_token(session, token)
    invite = invites.build_invite_response(link)
    can_open_app = invite.can_link_account or link.contact_user_id is not None
    return render_page(
        f"invite/{invite.state}.html",
        page=PageState(PAGE_PATH.format(token=token), open_action=action),
        traveller_name=invite.traveller_name,
        can_accept=invites.is_invite_open(link),
        is_newly_accepted=result == "accepted",
        sender_address=parseaddr(settings.mail_from)[1],
        public_host=urlsplit(settings.public_url).hostname,
        sample_steps=list_initial_steps(invite.traveller_name),
        app_url=f"bydusk://invites/{token}" if can_open_app else None,
    )


@router.post("/accept")
def submit_acceptance(session: DatabaseSession, token: str) -> Response:
    link = invites.get_contact_link_by_token(session, token)
    # For an invite that expired while its page was open, the redirect shows the expired page.
    if invites.is_invite_open(link):
        invites.accept_invite(session, link)
    return redirect_to_page(f"{PAGE_PATH.format(token=token)}?result=accepted")


@router.post("/decline")
@router.post("/opt-out")
def submit_refusal(session: DatabaseSession, token: str) -> Response:
    invites.decline_invite(session, invites.get_contact_link_by_token(session, token))
    return redirect_to_page(PAGE_PATH.format(token=token))
