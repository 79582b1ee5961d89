"""Leases due deliveries to one worker at a time."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, any_, bindparam, exists, or_, select, update
from sqlalchemy.orm import Session, aliased

from bydusk.clock import get_current_time
from bydusk.database import match_any
from bydusk.models import Channel, Delivery, DeliveryStatus
from bydusk.notifications.closing import purge_detached_deliveries
from bydusk.notifications.enqueue import cancel_deliveries
from bydusk.notifications.render import NoticeContext, load_notice_contexts
from bydusk.notifications.validity import IS_OUTDATED

SEND_TIMEOUT_SECONDS = 20
# LEASE_DURATION must exceed SEND_TIMEOUT_SECONDS, or a second worker claims the row mid-send.
LEASE_DURATION = timedelta(seconds=30)

EarlierDelivery = aliased(Delivery)
# A cancelled delivery can still be in flight, so its lease also holds back its successors.
HAS_UNFINISHED_PREDECESSOR = exists().where(
    EarlierDelivery.trip_id == Delivery.trip_id,
    EarlierDelivery.contact_link_id.is_not_distinct_from(Delivery.contact_link_id),
    EarlierDelivery.channel == Delivery.channel,
    EarlierDelivery.sequence_number < Delivery.sequence_number,
    or_(
        EarlierDelivery.status == DeliveryStatus.QUEUED,
        EarlierDelivery.lease_expires_at > bindparam("now"),
    ),
)
IS_CLAIMABLE = and_(
    Delivery.status == DeliveryStatus.QUEUED,
    Delivery.next_attempt_at <= bindparam("now"),
    or_(Delivery.lease_expires_at.is_(None), Delivery.lease_expires_at <= bindparam("now")),
    ~HAS_UNFINISHED_PREDECESSOR,
)
LOCK_STATEMENT = (
    select(Delivery.id)
    .where(Delivery.channel == bindparam("channel"), IS_CLAIMABLE)
    .where(or_(Delivery.lease_expires_at.is_(None), bindparam("includes_expired_leases")))
    .order_by(Delivery.priority, Delivery.next_attempt_at, Delivery.sequence_number)
    .limit(bindparam("limit"))
    .with_for_update(skip_locked=True)
)
LEASE_STATEMENT = (
    update(Delivery)
    .where(Delivery.id == any_(bindparam("delivery_ids")), ~IS_OUTDATED)
    .values(lease_expires_at=bindparam("expires_at"))
    .returning(Delivery)
    .execution_options(synchronize_session=False)
)


@dataclass(frozen=True)
class Claim:
    delivery: Delivery
    # None for a delivery that has a rendered_message.
    context: NoticeContext | None


def claim_deliveries(
    session: Session, channel: Channel, limit: int, includes_expired_leases: bool = True
) -> list[Claim]:
    """Lease up to limit due deliveries, and cancel the outdated ones found on the way."""
    parameters = {
        "channel": channel,
        "limit": limit,
        "includes_expired_leases": includes_expired_leases,
        "now": get_current_time(),
    }
    while delivery_ids := session.scalars(LOCK_STATEMENT, parameters).all():
        if deliveries := lease_valid_deliveries(session, delivery_ids):
            contexts = load_notice_contexts(session, deliveries)
            return [Claim(delivery, contexts.get(delivery.id)) for delivery in deliveries]
    return []


def lease_valid_deliveries(session: Session, delivery_ids: Sequence[UUID]) -> Sequence[Delivery]:
    parameters = {"delivery_ids": delivery_ids, "expires_at": get_current_time() + LEASE_DURATION}
    deliveries = session.scalars(LEASE_STATEMENT, parameters).all()
    if outdated_ids := set(delivery_ids) - {delivery.id for delivery in deliveries}:
        cancel_deliveries(session, match_any(Delivery.id, outdated_ids))
        purge_detached_deliveries(session, outdated_ids)
    return deliveries


def has_unclaimed_delivery(session: Session, min_wait: timedelta) -> bool:
    """Return whether a claimable delivery has been due for at least min_wait."""
    now = get_current_time()
    is_waiting = exists().where(IS_CLAIMABLE, Delivery.next_attempt_at <= now - min_wait)
    return session.execute(select(is_waiting), {"now": now}).scalar_one()
