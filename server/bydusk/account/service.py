from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from bydusk.account.schemas import UpdateAccountRequest
from bydusk.auth.sessions import InvalidSessionError, lock_user
from bydusk.changes import (
    CONTACTS_CHANNEL,
    WATCHING_CHANNEL,
    publish_changes,
    publish_trip_changes,
)
from bydusk.models import RUNNING_STATES, ContactLink, ContactState, Device, Trip, User, UserSession


def publish_user_change(session: Session, user: User) -> None:
    """Notify the users whose Contacts or Watching list shows this user's name or channels."""
    owner_ids = select(ContactLink.owner_id).where(
        ContactLink.contact_user_id == user.id, ContactLink.state == ContactState.ACCEPTED
    )
    watcher_ids = select(User.id).where(
        ContactLink.contact_user_id == User.id, ContactLink.owner_id == user.id
    )
    publish_changes(session, CONTACTS_CHANNEL, session.scalars(owner_ids))
    publish_changes(session, WATCHING_CHANNEL, session.scalars(watcher_ids))


def update_user(session: Session, user: User, request: UpdateAccountRequest) -> None:
    lock_user(session, user)
    for field_name, value in request.model_dump(exclude_none=True).items():
        setattr(user, field_name, value)
    if request.display_name is not None:
        running_trip_ids = select(Trip.id).where(
            Trip.owner_id == user.id, Trip.state.in_(RUNNING_STATES)
        )
        publish_trip_changes(session, session.scalars(running_trip_ids))
        publish_user_change(session, user)


def replace_device(session: Session, user_session: UserSession, push_token: str) -> None:
    """Make push_token the only device of user_session, taking it from any other account."""
    lock_user(session, user_session.user)
    # A concurrent sign-out may have committed while this transaction waited for the lock.
    if session.get(UserSession, user_session.id, populate_existing=True) is None:
        raise InvalidSessionError
    session.execute(delete(Device).where(Device.user_session_id == user_session.id))
    owner_columns = {"user_id": user_session.user_id, "user_session_id": user_session.id}
    session.execute(
        insert(Device)
        .values(push_token=push_token, **owner_columns)
        .on_conflict_do_update(index_elements=[Device.push_token], set_=owner_columns)
    )
    publish_user_change(session, user_session.user)


def delete_device(session: Session, user_session: UserSession) -> None:
    lock_user(session, user_session.user)
    session.execute(delete(Device).where(Device.user_session_id == user_session.id))
    publish_user_change(session, user_session.user)


def delete_user_session(session: Session, user_session: UserSession) -> None:
    """Delete user_session and, by cascade, its device."""
    lock_user(session, user_session.user)
    session.execute(delete(UserSession).where(UserSession.id == user_session.id))
    publish_user_change(session, user_session.user)
