import datetime as dt
from typing import Any

import httpx
from pydantic import BaseModel, FiniteFloat, NaiveDatetime

from bydusk.adapters.weather import DailyForecast, Forecast, WeatherUnavailableError
from bydusk.fields import TimeZoneName
from bydusk.geo import Coordinates
from bydusk.settings import WeatherSettings

ATTRIBUTION = "Weather data by Open-Meteo.com (CC BY 4.0)"
# The third day is "tomorrow" for a forecast that stays cached across local midnight.
FORECAST_DAY_COUNT = 3
# daylight_duration in polar night and polar day, when the sunset value is a placeholder.
POLAR_DAYLIGHT_SECONDS = (0, 86_400)


class OpenMeteoDay(BaseModel):
    time: dt.date
    weather_code: int | None = None
    temperature_2m_min: FiniteFloat | None = None
    temperature_2m_max: FiniteFloat | None = None
    precipitation_sum: FiniteFloat | None = None
    wind_speed_10m_max: FiniteFloat | None = None
    sunset: NaiveDatetime | None = None
    daylight_duration: FiniteFloat | None = None


class OpenMeteoResponse(BaseModel):
    timezone: TimeZoneName
    # Applies to every local time in the response, also across a daylight saving transition.
    utc_offset_seconds: int
    # Parallel arrays, keyed by variable name.
    daily: dict[str, list[Any]]


DAILY_VARIABLES = ",".join(name for name in OpenMeteoDay.model_fields if name != "time")


def convert_day(day: OpenMeteoDay, utc_offset: dt.timedelta) -> DailyForecast:
    sunset = None if day.daylight_duration in POLAR_DAYLIGHT_SECONDS else day.sunset
    return DailyForecast(
        weather_code=day.weather_code,
        tmin=day.temperature_2m_min,
        tmax=day.temperature_2m_max,
        precip_mm=day.precipitation_sum,
        wind_max=day.wind_speed_10m_max,
        sunset=sunset.replace(tzinfo=dt.UTC) - utc_offset if sunset else None,
        daylight_seconds=day.daylight_duration,
    )


def parse_forecast(body: bytes) -> Forecast:
    response = OpenMeteoResponse.model_validate_json(body)
    utc_offset = dt.timedelta(seconds=response.utc_offset_seconds)
    days = [
        OpenMeteoDay.model_validate(dict(zip(response.daily, values, strict=True)))
        for values in zip(*response.daily.values(), strict=True)
    ]
    days_by_date = {day.time: convert_day(day, utc_offset) for day in days}
    return Forecast(response.timezone, days_by_date, ATTRIBUTION)


class OpenMeteoWeatherSource:
    def __init__(self, http_client: httpx.AsyncClient, settings: WeatherSettings) -> None:
        self._http_client = http_client
        self._settings = settings

    async def fetch_forecast(self, coordinates: Coordinates) -> Forecast:
        parameters: dict[str, str | float] = {
            "latitude": coordinates.lat,
            "longitude": coordinates.lon,
            "timezone": "auto",
            "forecast_days": FORECAST_DAY_COUNT,
            "daily": DAILY_VARIABLES,
        }
        if self._settings.api_key is not None:
            parameters["apikey"] = self._settings.api_key.get_secret_value()
        url = f"{self._settings.url}/v1/forecast"
        try:
            response = await self._http_client.get(url, params=parameters)
            return parse_forecast(response.raise_for_status().content)
        except (httpx.HTTPError, ValueError) as error:
            raise WeatherUnavailableError(f"GET {url} failed") from error
