"""Records the results of send attempts and schedules retries."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import ColumnElement, any_, bindparam, case, select, update
from sqlalchemy.orm import Session

from bydusk.changes import CONTACTS_CHANNEL, publish_changes, publish_trip_changes
from bydusk.clock import get_current_time
from bydusk.database import match_any
from bydusk.models import ContactLink, Delivery, DeliveryStatus, NoticeKind
from bydusk.notifications.closing import CLOSING_KINDS, purge_detached_deliveries
from bydusk.notifications.queries import ALERT_KINDS

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=15))


@dataclass(frozen=True)
class Failure:
    # Stored as last_error. It must not contain an address or a token.
    reason: str
    is_permanent: bool = False


@dataclass(frozen=True)
class SendResult:
    # The row as it was claimed.
    delivery: Delivery
    failure: Failure | None


def preserve_cancellation(new_status: DeliveryStatus) -> ColumnElement[str]:
    is_cancelled = Delivery.status == DeliveryStatus.CANCELLED
    return case((is_cancelled, Delivery.status), else_=new_status.value)


SUCCESS_STATEMENT = (
    update(Delivery)
    .where(Delivery.id == any_(bindparam("delivery_ids")), Delivery.sent_at.is_(None))
    .values(
        status=preserve_cancellation(DeliveryStatus.SENT),
        attempts=Delivery.attempts + 1,
        sent_at=bindparam("now"),
        lease_expires_at=None,
    )
    .execution_options(synchronize_session=False)
)


def record_results(session: Session, results: Sequence[SendResult]) -> None:
    """Record results. Repeating the call, as after a lost COMMIT reply, changes nothing."""
    if sent_ids := [result.delivery.id for result in results if result.failure is None]:
        session.execute(SUCCESS_STATEMENT, {"delivery_ids": sent_ids, "now": get_current_time()})
    for result in results:
        if result.failure is not None:
            record_failure(session, result.delivery, result.failure)
    deliveries = [result.delivery for result in results]
    # Not filtered by rendered_message, as a deletion can detach a delivery during its send.
    closing_ids = [delivery.id for delivery in deliveries if delivery.kind in CLOSING_KINDS]
    purge_detached_deliveries(session, closing_ids)
    publish_status_changes(session, deliveries)


def record_failure(session: Session, delivery: Delivery, failure: Failure) -> None:
    statement = (
        update(Delivery)
        # With another lease_expires_at, the row now belongs to another worker.
        .where(Delivery.id == delivery.id, Delivery.lease_expires_at == delivery.lease_expires_at)
        .values(attempts=Delivery.attempts + 1, last_error=failure.reason, lease_expires_at=None)
        .execution_options(synchronize_session=False)
    )
    if failure.is_permanent or delivery.attempts >= len(RETRY_DELAYS):
        session.execute(statement.values(status=preserve_cancellation(DeliveryStatus.FAILED)))
    else:
        next_attempt_at = get_current_time() + RETRY_DELAYS[delivery.attempts]
        session.execute(statement.values(next_attempt_at=next_attempt_at))


def publish_status_changes(session: Session, deliveries: Sequence[Delivery]) -> None:
    """Publish the results that clients display: those of alerts and invites."""
    alerts = [delivery for delivery in deliveries if delivery.kind in ALERT_KINDS]
    if alerts:
        publish_trip_changes(session, {alert.trip_id for alert in alerts if alert.trip_id})
    invites = [delivery for delivery in deliveries if delivery.kind is NoticeKind.INVITE]
    if invites:
        is_invited = match_any(ContactLink.id, (invite.contact_link_id for invite in invites))
        owner_ids = session.scalars(select(ContactLink.owner_id).where(is_invited))
        publish_changes(session, CONTACTS_CHANNEL, owner_ids)
