"""Inserts and cancels deliveries in the caller's transaction. The worker sends them."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ColumnElement, any_, bindparam, func, insert, select, update
from sqlalchemy.orm import Session

from bydusk.database import match_any
from bydusk.models import Channel, ContactLink, Delivery, DeliveryStatus, NoticeKind, Trip
from bydusk.notifications.queries import (
    find_push_contact_link_ids,
    get_owner_channels,
    get_user_channels,
    list_channels,
)
from bydusk.notifications.validity import IS_DETACHED, IS_OPT_OUT, IS_OUTDATED

# Key in Session.info. The worker wakes when a session that has it commits.
HAS_NEW_DELIVERIES = "has_new_deliveries"


@dataclass(frozen=True)
class Notice:
    kind: NoticeKind
    trip_id: UUID
    contact_link_ids: Collection[UUID]
    includes_owner: bool
    event_id: UUID | None = None


class DeliveryRow(NamedTuple):
    notice_id: UUID
    kind: NoticeKind
    channel: Channel
    contact_link_id: UUID | None
    trip_id: UUID | None = None
    event_id: UUID | None = None

    @property
    def priority(self) -> int:
        if self.kind in (NoticeKind.OVERDUE, NoticeKind.REOPENED) and self.contact_link_id:
            return 0
        return 2 if self.kind in (NoticeKind.INVITE, NoticeKind.TRIP_PLAN) else 1


INSERTED_COLUMNS = (*DeliveryRow._fields, "priority")
UNNESTED_ARRAYS = [
    func.unnest(bindparam(f"{name}_array", type_=ARRAY(getattr(Delivery, name).type)))
    for name in INSERTED_COLUMNS
]
INSERT_STATEMENT = (
    insert(Delivery)
    .from_select(["id", *INSERTED_COLUMNS], select(func.gen_random_uuid(), *UNNESTED_ARRAYS))
    .execution_options(dml_strategy="raw")
)
QUEUED_IDS_QUERY = select(Delivery.id).where(
    Delivery.trip_id == any_(bindparam("trip_ids")), Delivery.status == DeliveryStatus.QUEUED
)


def enqueue_notices(session: Session, notices: Sequence[Notice]) -> None:
    """Insert one delivery per notice, recipient and available channel."""
    if not any(notice.contact_link_ids or notice.includes_owner for notice in notices):
        return
    push_link_ids = find_push_contact_link_ids(
        session, (link_id for notice in notices for link_id in notice.contact_link_ids)
    )
    owner_channels = get_owner_channels(
        session, [notice.trip_id for notice in notices if notice.includes_owner]
    )

    rows: list[DeliveryRow] = []
    for notice in notices:
        recipients: dict[UUID | None, list[Channel]] = {
            link_id: list_channels(has_email=True, has_push=link_id in push_link_ids)
            for link_id in notice.contact_link_ids
        }
        if notice.includes_owner:
            recipients[None] = owner_channels[notice.trip_id]
        notice_id = uuid4()
        rows.extend(
            DeliveryRow(notice_id, notice.kind, channel, link_id, notice.trip_id, notice.event_id)
            for link_id, channels in recipients.items()
            for channel in channels
        )
    insert_deliveries(session, rows)


def enqueue_invite(session: Session, contact_link: ContactLink) -> None:
    """Enqueue an invite that replaces any queued one for contact_link."""
    session.flush()
    cancel_queued_deliveries(session, contact_link_id=contact_link.id, kinds=[NoticeKind.INVITE])
    has_push = bool(find_push_contact_link_ids(session, [contact_link.id]))
    notice_id = uuid4()
    rows = [
        DeliveryRow(notice_id, NoticeKind.INVITE, channel, contact_link.id)
        for channel in list_channels(has_email=True, has_push=has_push)
    ]
    insert_deliveries(session, rows)


def enqueue_opt_out_notice(
    session: Session, contact_link: ContactLink, trip: Trip | None = None
) -> None:
    """Notify the owner of contact_link. trip is the running trip that the contact left."""
    trip_id = trip.id if trip else None
    notice_id = uuid4()
    rows = [
        DeliveryRow(notice_id, NoticeKind.CONTACT_OPTED_OUT, channel, contact_link.id, trip_id)
        for channel in get_user_channels(session, contact_link.owner_id)
    ]
    insert_deliveries(session, rows)


def insert_deliveries(session: Session, rows: Sequence[DeliveryRow]) -> None:
    """Insert rows in order, in one statement with an array parameter per column."""
    arrays = {f"{name}_array": [getattr(row, name) for row in rows] for name in INSERTED_COLUMNS}
    session.execute(INSERT_STATEMENT, arrays)
    session.info[HAS_NEW_DELIVERIES] = True


def cancel_queued_deliveries(
    session: Session,
    *,
    trip_id: UUID | None = None,
    contact_link_id: UUID | None = None,
    kinds: Iterable[NoticeKind] | None = None,
) -> None:
    """Cancel the queued deliveries that match every given filter."""
    if trip_id is None and contact_link_id is None:
        raise ValueError("trip_id or contact_link_id is required")
    # The worker cancels a detached delivery, because it also purges the row.
    conditions: list[ColumnElement[bool]] = [~IS_DETACHED]
    if trip_id is not None:
        conditions.append(Delivery.trip_id == trip_id)
    if contact_link_id is not None:
        conditions.append(Delivery.contact_link_id == contact_link_id)
        conditions.append(~IS_OPT_OUT)
    if kinds is not None:
        conditions.append(Delivery.kind.in_(kinds))
    cancel_deliveries(session, *conditions)


def cancel_outdated_deliveries(session: Session, trip_ids: Iterable[UUID]) -> None:
    """Cancel the queued deliveries that are untrue in the trips' current states."""
    # Usually none is queued, and planning IS_OUTDATED takes longer than this query.
    if queued_ids := session.scalars(QUEUED_IDS_QUERY, {"trip_ids": list(trip_ids)}).all():
        cancel_deliveries(session, match_any(Delivery.id, queued_ids), IS_OUTDATED)


def cancel_deliveries(session: Session, *conditions: ColumnElement[bool]) -> None:
    session.execute(
        update(Delivery)
        .where(Delivery.status == DeliveryStatus.QUEUED, *conditions)
        .values(status=DeliveryStatus.CANCELLED)
        .execution_options(synchronize_session=False)
    )
