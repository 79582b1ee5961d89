import datetime as dt
import math
from dataclasses import dataclass, field, replace

from bydusk.adapters.weather import DailyForecast, Forecast, WeatherUnavailableError
from bydusk.clock import get_current_time
from bydusk.geo import Coordinates

AXIAL_TILT_DEGREES = 23.44
MARCH_EQUINOX_DAY_OF_YEAR = 80

DAY_CYCLE = (
    DailyForecast(weather_code=80, tmin=3.2, tmax=14.1, precip_mm=4.0, wind_max=32.0),
    DailyForecast(weather_code=2, tmin=5.8, tmax=16.4, precip_mm=0.0, wind_max=14.5),
    DailyForecast(weather_code=0, tmin=4.1, tmax=18.7, precip_mm=0.0, wind_max=9.4),
    DailyForecast(weather_code=3, tmin=7.6, tmax=13.0, precip_mm=0.3, wind_max=21.2),
    DailyForecast(weather_code=63, tmin=6.0, tmax=10.2, precip_mm=12.6, wind_max=41.8),
)


def build_daily_forecast(coordinates: Coordinates, date: dt.date) -> DailyForecast:
    """Take the weather from DAY_CYCLE and approximate the sunset by the sunrise equation."""
    year_angle = math.tau * (date.timetuple().tm_yday - MARCH_EQUINOX_DAY_OF_YEAR) / 365
    declination = math.radians(AXIAL_TILT_DEGREES) * math.sin(year_angle)
    hour_angle_cosine = -math.tan(math.radians(coordinates.lat)) * math.tan(declination)
    daylight = dt.timedelta(days=math.acos(max(-1, min(1, hour_angle_cosine))) / math.pi)
    utc_noon = dt.datetime.combine(date, dt.time(12), dt.UTC)
    sunset = utc_noon - dt.timedelta(days=coordinates.lon / 360) + daylight / 2
    return replace(
        DAY_CYCLE[date.toordinal() % len(DAY_CYCLE)],
        sunset=sunset.replace(second=0, microsecond=0) if abs(hour_angle_cosine) < 1 else None,
        daylight_seconds=daylight.total_seconds(),
    )


@dataclass
class FakeWeatherSource:
    """Generates deterministic forecasts and records the requested coordinates."""

    is_available: bool = True
    requests: list[Coordinates] = field(default_factory=list)

    async def fetch_forecast(self, coordinates: Coordinates) -> Forecast:
        self.requests.append(coordinates)
        if not self.is_available:
            raise WeatherUnavailableError("is_available is False")
        utc_date = get_current_time().date()
        dates = [utc_date + dt.timedelta(days=offset) for offset in range(-1, 3)]
        return Forecast(
            # The sign in Etc zone names is inverted: Etc/GMT+8 is UTC-8.
            time_zone=f"Etc/GMT{-round(coordinates.lon / 15):+d}",
            days={date: build_daily_forecast(coordinates, date) for date in dates},
            attribution="Sample forecast",
        )
