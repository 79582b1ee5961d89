from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from bydusk.auth.dependencies import CurrentUser
from bydusk.contacts import invites, service
from bydusk.contacts.schemas import ContactResponse, CreateContactRequest, InviteResponse
from bydusk.dependencies import DatabaseSession
from bydusk.models import ContactLink

router = APIRouter(tags=["contacts"])


def get_invited_link(session: DatabaseSession, token: str) -> ContactLink:
    return invites.get_contact_link_by_token(session, token)


InvitedLink = Annotated[ContactLink, Depends(get_invited_link)]


@router.get("/contacts")
def list_contacts(session: DatabaseSession, user: CurrentUser) -> list[ContactResponse]:
    return service.build_contact_responses(session, service.get_contact_links(session, user))


@router.post("/contacts")
def create_contact(
    session: DatabaseSession, user: CurrentUser, body: CreateContactRequest
) -> ContactResponse:
    link = service.create_contact_link(session, user, body)
    return service.build_contact_responses(session, [link])[0]


@router.post("/contacts/{contact_id}/resend")
def resend_invite(session: DatabaseSession, user: CurrentUser, contact_id: UUID) -> ContactResponse:
    """Send a pending, expired or declined invite again, valid for another 14 days."""
    link = service.lock_owned_contact_link(session, user, contact_id)
    service.renew_invite(session, user, link)
    return service.build_contact_responses(session, [link])[0]


@router.delete("/contacts/{contact_id}", status_code=204)
def remove_contact(session: DatabaseSession, user: CurrentUser, contact_id: UUID) -> None:
    service.remove_contact_link(session, service.lock_owned_contact_link(session, user, contact_id))


@router.get("/invites/{token}")
def get_invite(link: InvitedLink) -> InviteResponse:
    return invites.build_invite_response(link)


@router.post("/invites/{token}/accept")
def accept_invite(session: DatabaseSession, link: InvitedLink) -> InviteResponse:
    invites.accept_invite(session, link)
    return invites.build_invite_response(link)


@router.post("/invites/{token}/decline")
@router.post("/invites/{token}/opt-out", name="opt_out_contact")
def decline_invite(session: DatabaseSession, link: InvitedLink) -> InviteResponse:
    """Decline a pending invite, or opt out of an accepted one."""
    invites.decline_invite(session, link)
    return invites.build_invite_response(link)


@router.post("/invites/{token}/link")
def link_invite(session: DatabaseSession, user: CurrentUser, link: InvitedLink) -> InviteResponse:
    """Accept the invite and link it to the signed-in account."""
    invites.link_account(session, link, user)
    return invites.build_invite_response(link)
