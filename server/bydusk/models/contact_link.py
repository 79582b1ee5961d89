from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bydusk.clock import get_current_time
from bydusk.models.base import Base
from bydusk.models.user import User
from bydusk.tokens import generate_token

INVITE_LIFETIME = timedelta(days=14)


class ContactState(StrEnum):
    INVITED = "invited"
    ACCEPTED = "accepted"
    # With accepted_at set, DECLINED means that the contact opted out after accepting.
    DECLINED = "declined"
    REMOVED = "removed"


class ContactLink(Base):
    __tablename__ = "contact_links"
    __table_args__ = (
        Index(
            "uq_contact_links_owner_id_contact_email",
            "owner_id",
            "contact_email",
            unique=True,
            postgresql_where=text("state <> 'removed'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    contact_name: Mapped[str]
    contact_email: Mapped[str] = mapped_column(index=True)
    contact_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    state: Mapped[ContactState] = mapped_column(default=ContactState.INVITED)
    invite_token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    invited_at: Mapped[datetime] = mapped_column(default=get_current_time)
    accepted_at: Mapped[datetime | None]
    # First decline or opt-out since the address last accepted. It outlasts a new invite or removal.
    declined_at: Mapped[datetime | None]

    owner: Mapped[User] = relationship(foreign_keys=[owner_id])
    contact_user: Mapped[User | None] = relationship(foreign_keys=[contact_user_id])

    @property
    def invite_expires_at(self) -> datetime:
        return self.invited_at + INVITE_LIFETIME
