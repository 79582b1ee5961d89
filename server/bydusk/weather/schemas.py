import datetime as dt
from enum import StrEnum

from pydantic import BaseModel, Field


class WeatherCondition(StrEnum):
    CLEAR = "clear"
    PARTLY_CLOUDY = "partly_cloudy"
    CLOUDY = "cloudy"
    FOG = "fog"
    SHOWERS = "showers"
    RAIN = "rain"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"


class WeatherBrief(BaseModel):
    """Tomorrow's forecast at a point. Null means that the source has no value."""

    date: dt.date = Field(description="Tomorrow's date in time_zone.")
    time_zone: str
    condition: WeatherCondition | None
    tmin: float | None = Field(description="°C")
    tmax: float | None = Field(description="°C")
    precip_mm: float | None
    wind_max: float | None = Field(description="km/h")
    sunset: dt.datetime | None
    today_sunset: dt.datetime | None
    note: str
    attribution: str
