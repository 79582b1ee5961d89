from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel, Field

from bydusk.fields import EmailAddress, Name
from bydusk.models import Channel, ContactState, DeliveryStatus


class CreateContactRequest(BaseModel):
    contact_name: Name
    contact_email: EmailAddress


class ContactResponse(BaseModel):
    id: UUID
    contact_name: str
    contact_email: str
    state: ContactState
    channels: list[Channel] = Field(description="Channels on which a notice can be sent now.")
    linked_display_name: str | None = Field(description="Name on the contact's own account.")
    invited_at: datetime
    accepted_at: datetime | None = Field(description="Set on a declined contact who opted out.")
    is_invite_expired: bool
    invite_status: DeliveryStatus | None = Field(description="Result of the latest invite email.")


class InviteState(StrEnum):
    PENDING = "pending"
    EXPIRED = "expired"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    OPTED_OUT = "opted_out"


class InviteResponse(BaseModel):
    state: InviteState
    traveller_name: str
    contact_name: str
    expires_at: datetime
    can_link_account: bool
