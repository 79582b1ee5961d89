from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from bydusk.clock import get_current_time
from bydusk.models.base import Base


class NoticeKind(StrEnum):
    INVITE = "invite"
    TRIP_PLAN = "trip_plan"
    REMINDER = "reminder"
    OVERDUE = "overdue"
    OVERDUE_REPEAT = "overdue_repeat"
    EXTENDED = "extended"
    IS_BACK = "is_back"
    REACHED = "reached"
    HELP_CALLED = "help_called"
    REOPENED = "reopened"
    CONTACT_OPTED_OUT = "contact_opted_out"
    ACCOUNT_DELETED = "account_deleted"


class Channel(StrEnum):
    EMAIL = "email"
    PUSH = "push"


class DeliveryStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"
    CANCELLED = "cancelled"


class Delivery(Base):
    """One notice to one recipient on one channel. contact_link_id is NULL for the trip's owner."""

    __tablename__ = "deliveries"
    __table_args__ = (
        UniqueConstraint("notice_id", "contact_link_id", "channel"),
        Index(
            "ix_deliveries_claim_order",
            "channel",
            "priority",
            "next_attempt_at",
            "sequence_number",
            postgresql_where=text("status = 'queued'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    notice_id: Mapped[UUID] = mapped_column(default=uuid4)
    kind: Mapped[NoticeKind]
    channel: Mapped[Channel]
    trip_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), index=True
    )
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("trip_events.id", ondelete="CASCADE"), index=True
    )
    contact_link_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contact_links.id", ondelete="CASCADE"), index=True
    )
    # Recipient and content of a closing notice that must outlive its trip.
    rendered_message: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    # Lower values are claimed first.
    priority: Mapped[int] = mapped_column(default=1)
    status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.QUEUED)
    attempts: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Set while a worker is sending, also if the delivery is cancelled meanwhile.
    lease_expires_at: Mapped[datetime | None]
    # Also set on a cancelled delivery whose send was already in flight and succeeded.
    sent_at: Mapped[datetime | None]
