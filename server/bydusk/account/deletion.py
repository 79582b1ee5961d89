from sqlalchemy import Text, cast, delete, or_, select
from sqlalchemy.orm import Session

from bydusk.account.service import publish_user_change
from bydusk.auth.sessions import lock_user
from bydusk.changes import publish_trip_changes
from bydusk.models import ContactLink, Trip, User, deadline_jobs
from bydusk.notifications.closing import detach_account_notices
from bydusk.settings import Settings
from bydusk.trips.locks import lock_trips


def delete_user(session: Session, settings: Settings, user: User) -> None:
    """Delete user and, by cascade, all their rows. Other owners' links become email-only."""
    lock_user(session, user)
    session.execute(
        select(ContactLink.id)
        .where(or_(ContactLink.owner_id == user.id, ContactLink.contact_user_id == user.id))
        .order_by(ContactLink.id)
        .with_for_update(key_share=True)
    )
    trips = lock_trips(session, Trip.owner_id == user.id)

    detach_account_notices(session, settings, user.id, trips)
    publish_trip_changes(session, [trip.id for trip in trips])
    publish_user_change(session, user)

    # The job store has no foreign key. Deleting here makes the removal atomic with the rest.
    job_ids = select(cast(Trip.id, Text)).where(Trip.owner_id == user.id)
    session.execute(delete(deadline_jobs).where(deadline_jobs.c.id.in_(job_ids)))
    session.execute(delete(User).where(User.id == user.id))
