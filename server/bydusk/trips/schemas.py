from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import (
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    Field,
    OnErrorOmit,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from bydusk.fields import (
    MAX_CONTACT_COUNT,
    GraceMinutes,
    Instant,
    Latitude,
    Longitude,
    Name,
    OptionalName,
    OptionalNote,
    TimeZoneName,
)
from bydusk.models import Channel, DeliveryStatus, EventKind, TripState

MAX_POSITION_BATCH_SIZE = 500


def convert_invalid_to_none(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


# For sensor data, whose errors must not reject the enclosing position or command.
NONE_IF_INVALID = WrapValidator(convert_invalid_to_none)


def validate_batch_size(value: object) -> object:
    """Count the entries before validation; max_length counts only those that OnErrorOmit keeps."""
    if isinstance(value, list) and len(value) > MAX_POSITION_BATCH_SIZE:
        raise ValueError(f"can have at most {MAX_POSITION_BATCH_SIZE} entries")
    return value


class TrackPoint(BaseModel, from_attributes=True):
    lat: Latitude
    lon: Longitude


class LabelledPoint(TrackPoint):
    label: Name


class PositionReport(TrackPoint):
    accuracy_m: float = Field(ge=0, le=1_000_000, allow_inf_nan=False)
    recorded_at: Instant
    battery_level: Annotated[float | None, Field(ge=0, le=1), NONE_IF_INVALID] = None


class CreateTripRequest(BaseModel):
    id: UUID
    start_point: LabelledPoint
    route_name: OptionalName = None
    started_at: Instant
    return_at: Instant
    grace_min: GraceMinutes
    time_zone: TimeZoneName
    contact_link_ids: list[UUID] = Field(max_length=MAX_CONTACT_COUNT)
    ended_at: Instant | None = Field(None, description="Set if the trip ended before it synced.")
    route_description: OptionalNote = None
    gear_description: OptionalNote = None
    vehicle_description: OptionalNote = None
    send_plan: bool = Field(False, description="Email the plan to the contacts at the start.")


class ExtendTripRequest(BaseModel):
    return_at: Instant


class CheckInRequest(BaseModel):
    checked_in_at: AwareDatetime = Field(description="Clamped to the trip's start and server time.")
    position: Annotated[PositionReport | None, NONE_IF_INVALID] = None


class EndTripRequest(BaseModel):
    ended_at: AwareDatetime = Field(description="Clamped to the trip's start and server time.")


class AddTripContactRequest(BaseModel):
    contact_link_id: UUID


class PositionBatchRequest(BaseModel):
    positions: Annotated[
        list[OnErrorOmit[PositionReport]],
        Field(max_length=MAX_POSITION_BATCH_SIZE),
        BeforeValidator(validate_batch_size),
    ]


class PositionBatchResponse(BaseModel):
    last_position: PositionReport | None


class TripContactResponse(BaseModel):
    contact_link_id: UUID
    contact_name: str
    channels: list[Channel]
    alert_status: DeliveryStatus | None = Field(
        description="Result of the overdue notices over all channels; null if none was issued."
    )


class TripEventResponse(BaseModel):
    id: UUID
    kind: EventKind
    actor: str
    note: str | None
    at: datetime
    description: str = Field(description="The event as a phrase, such as 'Sam called for help'.")


class TripSummary(BaseModel):
    id: UUID
    state: TripState
    start_point: LabelledPoint
    route_name: str | None
    time_zone: str
    started_at: datetime
    return_at: datetime
    ended_at: datetime | None
    was_overdue: bool
    was_help_called: bool


class TripResponse(TripSummary):
    grace_min: GraceMinutes
    deadline_at: datetime
    planned_duration_min: int = Field(description="From started_at to the initial return_at.")
    owner_confirmed_at: datetime | None
    route_description: str | None
    gear_description: str | None
    vehicle_description: str | None
    has_photo: bool
    last_position: PositionReport | None
    contacts: list[TripContactResponse] = Field(description="Excludes revoked contacts.")
    events: list[TripEventResponse] = Field(description="Oldest first.")


class LatestTripResponse(BaseModel):
    trip: TripResponse | None = Field(description="The running trip, else the most recent one.")


class TripPage(BaseModel):
    trips: list[TripSummary] = Field(description="Trips that are not running, newest first.")
    next_cursor: str | None


class TrackResponse(BaseModel):
    points: list[TrackPoint] = Field(description="Downsampled for display, oldest first.")


class StartPointResponse(LabelledPoint):
    id: UUID
    last_used_at: datetime
