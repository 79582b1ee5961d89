from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from bydusk.fields import GraceMinutes, Name


def normalize_reminder_leads(leads_min: list[int]) -> list[int]:
    return sorted(set(leads_min), reverse=True)


ReminderLeads = Annotated[
    list[Annotated[int, Field(ge=1, le=1440)]],
    Field(max_length=5),
    AfterValidator(normalize_reminder_leads),
]


class UserResponse(BaseModel, from_attributes=True):
    id: UUID
    display_name: str
    email: str | None
    default_grace_min: GraceMinutes
    reminder_leads_min: list[int]
    is_weather_enabled: bool


class UpdateAccountRequest(BaseModel):
    """Omitted and null fields keep their values."""

    display_name: Name | None = None
    default_grace_min: GraceMinutes | None = None
    reminder_leads_min: ReminderLeads | None = None
    is_weather_enabled: bool | None = None


class RegisterDeviceRequest(BaseModel):
    push_token: str = Field(pattern=r"^[0-9a-fA-F]{32,200}$", description="APNs device token.")
