"""Derives the packing note. It contains no units, because the app chooses them by locale."""

from collections.abc import Iterator
from typing import NamedTuple

from bydusk.adapters.weather import DailyForecast
from bydusk.formatting import join_phrases
from bydusk.weather.conditions import get_condition
from bydusk.weather.schemas import WeatherCondition

FREEZING_CELSIUS = 0
COLD_CELSIUS = 7
HOT_CELSIUS = 27
WET_DAY_MM = 1
STRONG_WIND_KMH = 35
SHORT_DAYLIGHT_SECONDS = 9 * 3600


class Advice(NamedTuple):
    reason: str
    item: str


SHOWERS_ADVICE = Advice("showers", "a rain shell")
ADVICE_BY_PRECIPITATION: dict[WeatherCondition | None, Advice] = {
    WeatherCondition.SHOWERS: SHOWERS_ADVICE,
    WeatherCondition.RAIN: Advice("rain", "waterproofs"),
    WeatherCondition.SNOW: Advice("snow", "shoe spikes"),
    WeatherCondition.THUNDERSTORM: Advice("thunderstorms", "waterproofs"),
}


def generate_advice(day: DailyForecast) -> Iterator[Advice]:
    condition = get_condition(day.weather_code)
    if day.tmax is not None and day.tmax <= FREEZING_CELSIUS:
        yield Advice("freezing all day", "winter layers")
    elif day.tmin is not None and day.tmin <= FREEZING_CELSIUS:
        yield Advice("freezing start", "warm layers")
    elif day.tmin is not None and day.tmin <= COLD_CELSIUS:
        yield Advice("cold start", "a warm layer")
    if day.tmax is not None and day.tmax >= HOT_CELSIUS:
        yield Advice("hot afternoon", "extra water")

    if condition in ADVICE_BY_PRECIPITATION:
        yield ADVICE_BY_PRECIPITATION[condition]
    elif day.precip_mm is not None and day.precip_mm >= WET_DAY_MM:
        yield SHOWERS_ADVICE
    elif condition is WeatherCondition.CLEAR:
        yield Advice("clear skies", "sun protection")

    if condition is WeatherCondition.FOG:
        yield Advice("fog", "a compass")
    if day.wind_max is not None and day.wind_max >= STRONG_WIND_KMH:
        yield Advice("strong wind", "a windproof layer")
    if day.daylight_seconds is not None and day.daylight_seconds < SHORT_DAYLIGHT_SECONDS:
        yield Advice("little daylight", "spare batteries")


def build_packing_note(day: DailyForecast) -> str:
    advice = list(generate_advice(day))
    if not advice:
        return "Pack water, a spare layer and a headlamp."
    reasons = join_phrases([entry.reason for entry in advice])
    items = join_phrases([*(entry.item for entry in advice), "a headlamp"])
    note = f"{reasons.capitalize()}. Pack {items}."
    if get_condition(day.weather_code) is WeatherCondition.THUNDERSTORM:
        return f"{note} Stay off ridges and open water."
    return note
