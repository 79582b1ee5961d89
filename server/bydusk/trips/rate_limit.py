from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from bydusk.clock import get_current_time
from bydusk.errors import RateLimitError
from bydusk.models import CONTACT_ACTION_KINDS, TripEvent

MAX_CONTACT_ACTIONS_PER_HOUR = 20

ACTION_COUNT_QUERY = select(func.count()).where(
    TripEvent.contact_link_id == bindparam("contact_link_id"),
    TripEvent.kind.in_(CONTACT_ACTION_KINDS),
    TripEvent.at > bindparam("since"),
)


def check_contact_action_limit(session: Session, contact_link_id: UUID) -> None:
    since = get_current_time() - timedelta(hours=1)
    parameters = {"contact_link_id": contact_link_id, "since": since}
    if session.scalars(ACTION_COUNT_QUERY, parameters).one() >= MAX_CONTACT_ACTIONS_PER_HOUR:
        raise RateLimitError(
            "too_many_actions", "You’ve sent a lot of updates in the last hour. Try again later."
        )
