from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Integer, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bydusk.clock import get_current_time
from bydusk.models.base import Base


class ProviderName(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("provider", "subject"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    provider: Mapped[ProviderName]
    subject: Mapped[str]
    display_name: Mapped[str]
    # NULL unless the identity provider has verified the address.
    email: Mapped[str | None] = mapped_column(index=True)
    encrypted_refresh_token: Mapped[str | None]
    default_grace_min: Mapped[int] = mapped_column(default=30)
    reminder_leads_min: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=lambda: [60, 15])
    is_weather_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    token_hash: Mapped[str] = mapped_column(unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class Device(Base):
    __tablename__ = "devices"

    push_token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    user_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )
