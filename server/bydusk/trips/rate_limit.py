from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from bydusk.clock import get_current_time
from bydusk.errors import RateLimitError
from bydusk.models import CONTACT_ACTION_KINDS, TripEvent

MAX_CONTACT_ACTIONS_PER_HOUR = 20


def check_contact_action_limit(session: Session, contact_link_id: UUID) -> None:
    action_count = session.scalars(
        select(func.count()).where(
            TripEvent.contact_link_id == contact_link_id,
            TripEvent.kind.in_(CONTACT_ACTION_KINDS),
            TripEvent.at > get_current_time() - timedelta(hours=1),
        )
    ).one()
    if action_count >= MAX_CONTACT_ACTIONS_PER_HOUR:
        raise RateLimitError(
            "too_many_actions", "You’ve sent a lot of updates in the last hour. Try again later."
        )
