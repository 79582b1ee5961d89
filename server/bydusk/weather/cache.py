from collections import OrderedDict
from datetime import datetime, timedelta
from typing import NamedTuple

from bydusk.adapters.weather import Forecast, WeatherSource
from bydusk.clock import get_current_time
from bydusk.geo import Coordinates

CACHE_LIFETIME = timedelta(minutes=30)
MAX_ENTRY_COUNT = 5_000
# Two decimals are about 1 km, which also keeps the exact start point from the weather service.
COORDINATE_DECIMALS = 2


class CacheEntry(NamedTuple):
    forecast: Forecast
    expires_at: datetime


class CachedWeatherSource:
    """Caches forecasts in this process by rounded coordinates. Failures are not cached."""

    def __init__(self, source: WeatherSource) -> None:
        self._source = source
        self._entries: OrderedDict[Coordinates, CacheEntry] = OrderedDict()

    async def fetch_forecast(self, coordinates: Coordinates) -> Forecast:
        key = Coordinates(*(round(degrees, COORDINATE_DECIMALS) for degrees in coordinates))
        entry = self._entries.get(key)
        if entry is not None and get_current_time() < entry.expires_at:
            return entry.forecast
        forecast = await self._source.fetch_forecast(key)
        self._entries[key] = CacheEntry(forecast, get_current_time() + CACHE_LIFETIME)
        self._entries.move_to_end(key)
        if len(self._entries) > MAX_ENTRY_COUNT:
            self._entries.popitem(last=False)
        return forecast
