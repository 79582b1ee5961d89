"""Read-only queries about channels and delivery results."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import any_, bindparam, exists, select
from sqlalchemy.orm import Session

from bydusk.database import match_any
from bydusk.models import (
    Channel,
    ContactLink,
    ContactState,
    Delivery,
    DeliveryStatus,
    Device,
    NoticeKind,
    Trip,
    User,
)

ALERT_KINDS = (NoticeKind.OVERDUE, NoticeKind.OVERDUE_REPEAT, NoticeKind.REOPENED)
STATUS_PRECEDENCE = (DeliveryStatus.SENT, DeliveryStatus.QUEUED, DeliveryStatus.FAILED)

USER_CHANNEL_COLUMNS = (User.email.is_not(None), exists().where(Device.user_id == User.id))
USER_CHANNELS_QUERY = select(*USER_CHANNEL_COLUMNS).where(User.id == bindparam("user_id"))
OWNER_CHANNELS_QUERY = (
    select(Trip.id, *USER_CHANNEL_COLUMNS)
    .join(Trip.owner)
    .where(Trip.id == any_(bindparam("trip_ids")))
)
PUSH_LINK_IDS_QUERY = select(ContactLink.id).where(
    ContactLink.id == any_(bindparam("link_ids")),
    exists().where(Device.user_id == ContactLink.contact_user_id),
)
ALERTS_QUERY = (
    select(Delivery)
    .where(Delivery.trip_id == bindparam("trip_id"), Delivery.kind.in_(ALERT_KINDS))
    .order_by(Delivery.sequence_number)
)


def is_push_enabled(session: Session) -> bool:
    return bool(session.info["is_push_enabled"])


def list_channels(has_email: bool, has_push: bool) -> list[Channel]:
    availability = {Channel.EMAIL: has_email, Channel.PUSH: has_push}
    return [channel for channel, is_available in availability.items() if is_available]


def list_user_channels(session: Session, has_email: bool, has_device: bool) -> list[Channel]:
    return list_channels(has_email, has_push=has_device and is_push_enabled(session))


def get_user_channels(session: Session, user_id: UUID) -> list[Channel]:
    has_email, has_device = session.execute(USER_CHANNELS_QUERY, {"user_id": user_id}).one()
    return list_user_channels(session, has_email, has_device)


def get_owner_channels(session: Session, trip_ids: list[UUID]) -> dict[UUID, list[Channel]]:
    """Return the channels of each trip's owner by trip id."""
    if not trip_ids:
        return {}
    rows = session.execute(OWNER_CHANNELS_QUERY, {"trip_ids": trip_ids})
    return {
        trip_id: list_user_channels(session, has_email, has_device)
        for trip_id, has_email, has_device in rows
    }


def find_push_contact_link_ids(session: Session, link_ids: Iterable[UUID]) -> set[UUID]:
    if not is_push_enabled(session):
        return set()
    return set(session.scalars(PUSH_LINK_IDS_QUERY, {"link_ids": list(link_ids)}))


def get_channels(
    session: Session, contact_links: Collection[ContactLink]
) -> dict[UUID, list[Channel]]:
    """Push is listed only after acceptance, as it reveals that the address has an account."""
    push_link_ids = find_push_contact_link_ids(
        session, (link.id for link in contact_links if link.state is ContactState.ACCEPTED)
    )
    return {
        link.id: list_channels(has_email=True, has_push=link.id in push_link_ids)
        for link in contact_links
    }


def get_alert_statuses(session: Session, trip: Trip) -> dict[UUID, DeliveryStatus]:
    """Return each contact's best result over the channels and repeats of their latest alert."""
    deliveries = session.scalars(ALERTS_QUERY, {"trip_id": trip.id})
    latest_alerts: dict[UUID, list[Delivery]] = defaultdict(list)
    for delivery in deliveries:
        if delivery.contact_link_id is None:
            continue
        alert = latest_alerts[delivery.contact_link_id]
        is_repeat = delivery.kind is NoticeKind.OVERDUE_REPEAT
        if alert and not is_repeat and delivery.notice_id != alert[0].notice_id:
            alert.clear()
        alert.append(delivery)
    return {link_id: get_best_status(alert) for link_id, alert in latest_alerts.items()}


def get_best_status(deliveries: Iterable[Delivery]) -> DeliveryStatus:
    statuses = {
        DeliveryStatus.SENT if delivery.sent_at else delivery.status for delivery in deliveries
    }
    return next(
        (status for status in STATUS_PRECEDENCE if status in statuses), DeliveryStatus.CANCELLED
    )


def get_invite_statuses(session: Session, link_ids: Iterable[UUID]) -> dict[UUID, DeliveryStatus]:
    """Return the status of each link's latest invite email."""
    rows = session.execute(
        select(Delivery.contact_link_id, Delivery.status)
        .where(
            match_any(Delivery.contact_link_id, link_ids),
            Delivery.kind == NoticeKind.INVITE,
            Delivery.channel == Channel.EMAIL,
        )
        .order_by(Delivery.sequence_number)
    )
    return {row.contact_link_id: row.status for row in rows}
