from datetime import timedelta
from zoneinfo import ZoneInfo

import structlog

from bydusk.adapters.weather import Forecast, WeatherSource, WeatherUnavailableError
from bydusk.clock import get_current_time
from bydusk.errors import ServiceUnavailableError
from bydusk.geo import Coordinates
from bydusk.weather.conditions import get_condition
from bydusk.weather.packing_note import build_packing_note
from bydusk.weather.schemas import WeatherBrief

UNAVAILABLE_MESSAGE = "Weather unavailable"

logger = structlog.get_logger()


def build_weather_brief(forecast: Forecast) -> WeatherBrief:
    today = get_current_time().astimezone(ZoneInfo(forecast.time_zone)).date()
    tomorrow = today + timedelta(days=1)
    day = forecast.days.get(tomorrow)
    if day is None:
        raise WeatherUnavailableError(f"forecast.days has no entry for {tomorrow}")
    return WeatherBrief(
        date=tomorrow,
        time_zone=forecast.time_zone,
        condition=get_condition(day.weather_code),
        tmin=day.tmin,
        tmax=day.tmax,
        precip_mm=day.precip_mm,
        wind_max=day.wind_max,
        sunset=day.sunset,
        today_sunset=forecast.days[today].sunset if today in forecast.days else None,
        note=build_packing_note(day),
        attribution=forecast.attribution,
    )


async def fetch_weather_brief(
    source: WeatherSource | None, coordinates: Coordinates
) -> WeatherBrief:
    if source is None:
        raise ServiceUnavailableError("weather_not_configured", UNAVAILABLE_MESSAGE)
    try:
        return build_weather_brief(await source.fetch_forecast(coordinates))
    except WeatherUnavailableError as error:
        logger.warning("weather_unavailable", exc_info=error)
        raise ServiceUnavailableError("weather_unavailable", UNAVAILABLE_MESSAGE) from error
