from fastapi import APIRouter, Depends

from bydusk.auth.dependencies import require_sign_in
from bydusk.dependencies import AppAdapters
from bydusk.fields import Latitude, Longitude
from bydusk.geo import Coordinates
from bydusk.weather.schemas import WeatherBrief
from bydusk.weather.service import fetch_weather_brief

router = APIRouter(tags=["weather"])


@router.get("/weather", dependencies=[Depends(require_sign_in)])
async def get_weather(adapters: AppAdapters, lat: Latitude, lon: Longitude) -> WeatherBrief:
    return await fetch_weather_brief(adapters.weather_source, Coordinates(lat, lon))
