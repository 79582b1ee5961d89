from sqlalchemy import delete
from sqlalchemy.orm import Session

from bydusk.auth.sessions import lock_user
from bydusk.changes import publish_trip_changes
from bydusk.errors import ConflictError
from bydusk.models import RUNNING_STATES, Trip
from bydusk.notifications.closing import detach_trip_notices
from bydusk.settings import Settings
from bydusk.trips.locks import lock_trip
from bydusk.trips.start_points import delete_unused_start_points


def delete_trip(session: Session, settings: Settings, trip: Trip) -> None:
    """Delete a trip and, by cascade, its contacts, positions, events, photo and deliveries."""
    # Excludes a concurrent start, which could reuse a start point that is deleted here.
    lock_user(session, trip.owner)
    lock_trip(session, trip.id)
    if trip.state in RUNNING_STATES:
        raise ConflictError("trip_running", "End this trip before you delete it.")
    detach_trip_notices(session, settings, [trip])
    # publish_trip_changes reads its subscribers from the rows that are deleted next.
    publish_trip_changes(session, [trip.id])
    session.execute(delete(Trip).where(Trip.id == trip.id))
    delete_unused_start_points(session, trip.owner_id)
