"""The owner's side of a link: list, add, resend and remove."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from bydusk.auth.sessions import lock_user
from bydusk.changes import publish_contact_link_change
from bydusk.clock import get_current_time
from bydusk.contacts.invite_limits import enforce_invite_limits
from bydusk.contacts.invites import get_invite_state, lock_contact_link
from bydusk.contacts.linking import find_contact_user_id
from bydusk.contacts.schemas import ContactResponse, CreateContactRequest, InviteState
from bydusk.errors import ConflictError, InvalidInputError, NotFoundError
from bydusk.fields import MAX_CONTACT_COUNT
from bydusk.models import Channel, ContactLink, ContactState, DeliveryStatus, User
from bydusk.notifications.enqueue import enqueue_invite
from bydusk.notifications.queries import get_channels, get_invite_statuses
from bydusk.tokens import generate_token
from bydusk.trips.trip_contacts import revoke_trip_access


def get_contact_links(session: Session, owner: User) -> Sequence[ContactLink]:
    return session.scalars(
        select(ContactLink)
        .where(ContactLink.owner_id == owner.id, ContactLink.state != ContactState.REMOVED)
        .options(joinedload(ContactLink.contact_user))
        .order_by(ContactLink.invited_at, ContactLink.id)
    ).all()


def lock_owned_contact_link(session: Session, owner: User, link_id: UUID) -> ContactLink:
    lock_user(session, owner)
    link = session.get(ContactLink, link_id)
    if link is None or link.owner_id != owner.id:
        raise NotFoundError
    lock_contact_link(session, link)
    return link


def create_contact_link(
    session: Session, owner: User, request: CreateContactRequest
) -> ContactLink:
    if request.contact_email == owner.email:
        raise InvalidInputError(
            "own_email", "That’s your own address. Add someone who can check on you."
        )
    lock_user(session, owner)
    existing_links = get_contact_links(session, owner)
    for existing_link in existing_links:
        if existing_link.contact_email == request.contact_email:
            raise ConflictError(
                "duplicate_contact",
                f"That address is already in your contacts as {existing_link.contact_name}.",
            )
    if len(existing_links) >= MAX_CONTACT_COUNT:
        raise ConflictError(
            "contact_limit",
            f"You can have up to {MAX_CONTACT_COUNT} contacts. Remove one to add another.",
        )
    link = ContactLink(owner_id=owner.id, **request.model_dump())
    session.add(link)
    send_invite(session, owner, link)
    return link


def renew_invite(session: Session, owner: User, link: ContactLink) -> None:
    invite_state = get_invite_state(link)
    if invite_state is InviteState.ACCEPTED:
        raise ConflictError("already_accepted", f"{link.contact_name} has already accepted.")
    # A pending invite keeps its token, so that the links in both emails work.
    if invite_state is not InviteState.PENDING:
        link.invite_token = generate_token()
    link.state = ContactState.INVITED
    link.invited_at = get_current_time()
    link.accepted_at = None
    send_invite(session, owner, link)


def send_invite(session: Session, owner: User, link: ContactLink) -> None:
    enforce_invite_limits(session, link)
    if link.contact_user_id is None:
        link.contact_user_id = find_contact_user_id(session, owner, link.contact_email)
    session.flush()
    enqueue_invite(session, link)
    publish_contact_link_change(session, link)


def remove_contact_link(session: Session, link: ContactLink) -> None:
    link.state = ContactState.REMOVED
    revoke_trip_access(session, link, is_opt_out=False)
    publish_contact_link_change(session, link)


def build_contact_response(
    link: ContactLink, channels: list[Channel], invite_status: DeliveryStatus | None
) -> ContactResponse:
    # Until the contact accepts, the owner must not learn whether the address has an account.
    contact_user = link.contact_user if link.state is ContactState.ACCEPTED else None
    return ContactResponse(
        id=link.id,
        contact_name=link.contact_name,
        contact_email=link.contact_email,
        state=link.state,
        channels=channels,
        linked_display_name=contact_user.display_name if contact_user else None,
        invited_at=link.invited_at,
        accepted_at=link.accepted_at,
        is_invite_expired=get_invite_state(link) is InviteState.EXPIRED,
        invite_status=invite_status,
    )


def build_contact_responses(
    session: Session, links: Sequence[ContactLink]
) -> list[ContactResponse]:
    channels = get_channels(session, links)
    invite_statuses = get_invite_statuses(session, [link.id for link in links])
    return [
        build_contact_response(link, channels[link.id], invite_statuses.get(link.id))
        for link in links
    ]
