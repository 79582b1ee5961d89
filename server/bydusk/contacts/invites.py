"""The contact's side of a link: accept, decline, opt out and link an account."""

from sqlalchemy import select, update
from sqlalchemy.orm import Session, joinedload

from bydusk.auth.sessions import lock_user
from bydusk.changes import publish_contact_link_change
from bydusk.clock import get_current_time
from bydusk.contacts.invite_limits import enforce_acceptance_limit
from bydusk.contacts.schemas import InviteResponse, InviteState
from bydusk.errors import ConflictError, NotFoundError
from bydusk.models import ContactLink, ContactState, User
from bydusk.trips.trip_contacts import revoke_trip_access


def get_contact_link_by_token(session: Session, token: str) -> ContactLink:
    link = session.scalar(
        select(ContactLink)
        .where(ContactLink.invite_token == token, ContactLink.state != ContactState.REMOVED)
        .options(joinedload(ContactLink.owner, innerjoin=True))
    )
    if link is None:
        raise NotFoundError
    return link


def lock_contact_link(session: Session, link: ContactLink) -> None:
    """Lock and reload `link`. Raise NotFoundError if another transaction has removed it."""
    locked_link = session.scalar(
        select(ContactLink)
        .where(ContactLink.id == link.id, ContactLink.state != ContactState.REMOVED)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if locked_link is None:
        raise NotFoundError


def is_invite_open(link: ContactLink) -> bool:
    return get_current_time() < link.invite_expires_at


def get_invite_state(link: ContactLink) -> InviteState:
    if link.state is ContactState.ACCEPTED:
        return InviteState.ACCEPTED
    if link.state is ContactState.DECLINED:
        return InviteState.OPTED_OUT if link.accepted_at else InviteState.DECLINED
    return InviteState.PENDING if is_invite_open(link) else InviteState.EXPIRED


def build_invite_response(link: ContactLink) -> InviteResponse:
    return InviteResponse(
        state=get_invite_state(link),
        traveller_name=link.owner.display_name,
        contact_name=link.contact_name,
        expires_at=link.invite_expires_at,
        can_link_account=link.contact_user_id is None and is_invite_open(link),
    )


def require_open_invite(link: ContactLink) -> None:
    if not is_invite_open(link):
        raise ConflictError(
            "invite_expired",
            f"This invite has expired. Ask {link.owner.display_name} to send a new one.",
        )


def accept_invite(session: Session, link: ContactLink) -> None:
    """Accept an open invite, also after a decline or opt-out. Idempotent."""
    lock_contact_link(session, link)
    if link.state is ContactState.ACCEPTED:
        return
    require_open_invite(link)
    enforce_acceptance_limit(session, link)
    link.state = ContactState.ACCEPTED
    link.accepted_at = get_current_time()
    session.execute(
        update(ContactLink)
        .filter_by(owner_id=link.owner_id, contact_email=link.contact_email)
        .values(declined_at=None)
    )
    publish_contact_link_change(session, link)


def decline_invite(session: Session, link: ContactLink) -> None:
    """Decline an invite, or opt out if it was accepted. Idempotent, and allowed after expiry."""
    lock_contact_link(session, link)
    if link.state is ContactState.DECLINED:
        return
    is_opt_out = link.state is ContactState.ACCEPTED
    link.state = ContactState.DECLINED
    link.declined_at = link.declined_at or get_current_time()
    revoke_trip_access(session, link, is_opt_out)
    publish_contact_link_change(session, link)


def link_account(session: Session, link: ContactLink, user: User) -> None:
    """Accept the invite and set `user` as its account. A link's account is set only once."""
    lock_user(session, user)
    lock_contact_link(session, link)
    if link.owner_id == user.id:
        raise ConflictError(
            "own_invite", f"This is your own invite. Only {link.contact_name} can accept it."
        )
    if link.contact_user_id is None:
        require_open_invite(link)
        link.contact_user_id = user.id
        publish_contact_link_change(session, link)
    elif link.contact_user_id != user.id:
        raise ConflictError("already_linked", "This invite already belongs to another account.")
    accept_invite(session, link)
