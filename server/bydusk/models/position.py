from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from bydusk.clock import get_current_time
from bydusk.models.base import Base


class Position(Base):
    """The primary key (trip_id, recorded_at) makes a repeated upload idempotent."""

    __tablename__ = "positions"

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    recorded_at: Mapped[datetime] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lon: Mapped[float]
    accuracy_m: Mapped[float]
    # Fraction from 0 to 1.
    battery_level: Mapped[float | None]
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)
