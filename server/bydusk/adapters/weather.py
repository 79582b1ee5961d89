import datetime as dt
from dataclasses import dataclass
from typing import Protocol

from bydusk.geo import Coordinates


class WeatherUnavailableError(Exception):
    """The forecast request failed or returned an unusable response."""


@dataclass(frozen=True)
class DailyForecast:
    """None means that the source has no value. sunset is also None in polar day and night."""

    # WMO weather interpretation code.
    weather_code: int | None = None
    tmin: float | None = None
    tmax: float | None = None
    precip_mm: float | None = None
    wind_max: float | None = None
    sunset: dt.datetime | None = None
    daylight_seconds: float | None = None


@dataclass(frozen=True)
class Forecast:
    time_zone: str
    # Keyed by the date in time_zone.
    days: dict[dt.date, DailyForecast]
    attribution: str


class WeatherSource(Protocol):
    async def fetch_forecast(self, coordinates: Coordinates) -> Forecast: ...
