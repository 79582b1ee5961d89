from datetime import datetime
from enum import StrEnum

from pydantic import BaseModel, Field
from pydantic.json_schema import SkipJsonSchema

from bydusk.fields import OptionalNote
from bydusk.models import DeliveryStatus, TripState
from bydusk.trips.schemas import LabelledPoint, PositionReport, TrackPoint, TripEventResponse


class ContactActionRequest(BaseModel):
    note: OptionalNote = None


class ContactAction(StrEnum):
    """Each value is the last path segment of the action's route."""

    REACHED = "reached"
    HELP_CALLED = "help-called"
    REOPEN = "reopen"


class StatusSeverity(StrEnum):
    INFO = "info"
    WARNING = "warning"
    DANGER = "danger"
    SUCCESS = "success"
    NEUTRAL = "neutral"


class StatusPosition(PositionReport):
    time_label: str = Field(examples=["Sat 9 Oct, 1:05 PM PDT"])
    coordinates_label: str = Field(examples=["46.52300, -121.45120"])
    description: str = Field(examples=["Within 8 m · 3.1 km north-east of the start point"])


class StatusFact(BaseModel):
    label: str
    value: str
    is_copyable: bool
    # Start of the elapsed time that `value` mentions, which the web page keeps counting.
    elapsed_since: SkipJsonSchema[datetime | None] = Field(None, exclude=True)


class StatusContact(BaseModel):
    contact_name: str
    is_viewer: bool
    alert_status: DeliveryStatus | None
    description: str = Field(examples=["Alert sent", "Alert could not be delivered"])


class StatusEvent(TripEventResponse):
    time_label: str


class StatusResponse(BaseModel):
    """Everything that the web page and the app's status screen display."""

    generated_at: datetime
    state: TripState
    severity: StatusSeverity
    traveller_name: str
    headline: str = Field(examples=["Maya is 52 minutes past their return time"])
    summary: str
    suggested_steps: list[str]
    available_actions: list[ContactAction]
    route_name: str | None
    time_zone: str
    started_at: datetime
    return_at: datetime
    deadline_at: datetime
    ended_at: datetime | None
    start_point: LabelledPoint | None = Field(description="Null while ended_at is set.")
    last_position: StatusPosition | None
    last_precise_position: StatusPosition | None = Field(
        description="An earlier, more accurate position; set only if last_position is imprecise."
    )
    track: list[TrackPoint]
    photo_path: str | None
    gpx_path: str | None
    plan_facts: list[StatusFact] = Field(description="Start point, departure, return, grace end.")
    dispatcher_facts: list[StatusFact]
    dispatcher_prompts: list[str]
    contacts: list[StatusContact]
    events: list[StatusEvent] = Field(description="Oldest first.")
