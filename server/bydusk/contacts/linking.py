"""Links contacts to accounts by verified email. An owner is never their own contact."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from bydusk.account.service import publish_user_change
from bydusk.models import ContactLink, ContactState, User


def find_contact_user_id(session: Session, owner: User, contact_email: str) -> UUID | None:
    """Return the newest account with contact_email. One address can have one per provider."""
    return session.scalar(
        select(User.id)
        .where(User.email == contact_email, User.id != owner.id)
        .order_by(User.created_at.desc())
        .limit(1)
        # Skips an account whose deletion commits before the link would reference it.
        .with_for_update(read=True, key_share=True)
    )


def link_contacts_by_email(session: Session, user: User) -> None:
    if user.email is None:
        return
    session.execute(
        update(ContactLink)
        .where(
            ContactLink.contact_email == user.email,
            ContactLink.contact_user_id.is_(None),
            ContactLink.owner_id != user.id,
            ContactLink.state != ContactState.REMOVED,
        )
        .values(contact_user_id=user.id)
    )
    publish_user_change(session, user)
