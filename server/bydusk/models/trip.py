from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bydusk.models.base import Base
from bydusk.models.contact_link import ContactLink
from bydusk.models.user import User
from bydusk.tokens import generate_token


class TripState(StrEnum):
    ACTIVE = "active"
    OVERDUE = "overdue"
    RESOLVED_REACHED = "resolved_reached"
    ENDED = "ended"
    CANCELLED = "cancelled"


RUNNING_STATES = (TripState.ACTIVE, TripState.OVERDUE)


class StartPoint(Base):
    __tablename__ = "start_points"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    label: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    last_used_at: Mapped[datetime]


class Trip(Base):
    __tablename__ = "trips"
    __table_args__ = (
        Index(
            "uq_trips_running_owner_id",
            "owner_id",
            unique=True,
            postgresql_where=text("state IN ('active', 'overdue')"),
        ),
        Index(None, "owner_id", "started_at", "id"),
        Index(None, "deadline_at", postgresql_where=text("state = 'active'")),
        Index(None, "reminder_at", postgresql_where=text("reminder_at IS NOT NULL")),
        Index(None, "next_notice_at", postgresql_where=text("next_notice_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    state: Mapped[TripState] = mapped_column(default=TripState.ACTIVE)
    owner_token: Mapped[str] = mapped_column(unique=True, default=generate_token)

    start_label: Mapped[str]
    start_lat: Mapped[float]
    start_lon: Mapped[float]
    route_name: Mapped[str | None]
    route_description: Mapped[str | None]
    gear_description: Mapped[str | None]
    vehicle_description: Mapped[str | None]

    time_zone: Mapped[str]
    started_at: Mapped[datetime]
    return_at: Mapped[datetime]
    grace_min: Mapped[int]
    deadline_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    # Due time of the owner's reminder; NULL once it is enqueued.
    reminder_at: Mapped[datetime | None]
    # Latest entry into the overdue state; NULL if the trip has never been overdue.
    overdue_at: Mapped[datetime | None]
    # Due time of the next repeat of the overdue notice.
    next_notice_at: Mapped[datetime | None]
    # Set by the owner's "I'm back" on a trip that a contact resolved.
    owner_confirmed_at: Mapped[datetime | None]
    # Set on a resolved trip when its owner starts another; it outlives the later trip's deletion.
    is_superseded: Mapped[bool] = mapped_column(server_default=false())

    owner: Mapped[User] = relationship()
    contacts: Mapped[list["TripContact"]] = relationship(
        back_populates="trip", cascade="all, delete-orphan", passive_deletes=True
    )


class TripContact(Base):
    __tablename__ = "trip_contacts"

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    contact_link_id: Mapped[UUID] = mapped_column(
        ForeignKey("contact_links.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    status_token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    # Time at which the first overdue notice was enqueued. Delivery rows hold the send results.
    alerted_at: Mapped[datetime | None]
    # Set by removal or opt-out, unless status_token has expired; it is invalid from then on.
    revoked_at: Mapped[datetime | None]

    trip: Mapped[Trip] = relationship(back_populates="contacts")
    contact_link: Mapped[ContactLink] = relationship(lazy="joined", innerjoin=True)


class TripPhoto(Base):
    __tablename__ = "trip_photos"

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    jpeg_bytes: Mapped[bytes]
