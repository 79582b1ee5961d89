from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from bydusk.clock import get_current_time
from bydusk.models.base import Base


class EventKind(StrEnum):
    START = "start"
    EXTEND = "extend"
    CHECKIN = "checkin"
    REMINDER = "reminder"
    OVERDUE_SENT = "overdue_sent"
    REACHED = "reached"
    HELP_CALLED = "help_called"
    BACK = "back"
    CANCEL = "cancel"
    REOPENED = "reopened"
    CONTACT_ADDED = "contact_added"
    CONTACT_OPTED_OUT = "contact_opted_out"


CONTACT_ACTION_KINDS = (EventKind.REACHED, EventKind.HELP_CALLED, EventKind.REOPENED)


class TripEvent(Base):
    __tablename__ = "trip_events"
    __table_args__ = (UniqueConstraint("trip_id", "idempotency_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Insertion order; `at` values can be equal.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id", ondelete="CASCADE"))
    kind: Mapped[EventKind]
    # Display name of the owner or contact who acted, or "Bydusk".
    actor: Mapped[str]
    contact_link_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contact_links.id", ondelete="SET NULL"), index=True
    )
    note: Mapped[str | None]
    # The trip's return_at after a start, extend or check-in.
    return_at: Mapped[datetime | None]
    at: Mapped[datetime] = mapped_column(default=get_current_time)
    idempotency_key: Mapped[str | None]
