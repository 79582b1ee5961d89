from sqlalchemy import func, select
from sqlalchemy.orm import Session

from bydusk.models import Channel, ContactLink, Delivery, DeliveryStatus, NoticeKind, Trip

# The kinds of notice that contacts receive about a trip.
NOTICE_LABELS = {
    NoticeKind.TRIP_PLAN: "Your trip plan",
    NoticeKind.OVERDUE: "The overdue alert",
    NoticeKind.OVERDUE_REPEAT: "A repeat of the alert",
    NoticeKind.EXTENDED: "The news that you added time",
    NoticeKind.IS_BACK: "The news that you’re back",
    NoticeKind.REACHED: "The news that you were reached",
    NoticeKind.HELP_CALLED: "The news that help was called",
    NoticeKind.REOPENED: "The reopened alert",
}
CHANNEL_LABELS = {Channel.EMAIL: "by email", Channel.PUSH: "in the app"}


def describe_failed_deliveries(session: Session, trip: Trip) -> list[str]:
    """Return one sentence per contact, notice kind and channel that failed, oldest first."""
    rows = session.execute(
        select(ContactLink.contact_name, Delivery.kind, Delivery.channel)
        .join_from(Delivery, ContactLink)
        .where(
            Delivery.trip_id == trip.id,
            Delivery.status == DeliveryStatus.FAILED,
            Delivery.kind.in_(NOTICE_LABELS),
        )
        .group_by(ContactLink.id, Delivery.kind, Delivery.channel)
        .order_by(func.min(Delivery.sequence_number))
    )
    return [
        f"{NOTICE_LABELS[kind]} could not be delivered to {name} {CHANNEL_LABELS[channel]}."
        for name, kind, channel in rows
    ]
