import pytest

from bydusk.adapters.weather import DailyForecast
from bydusk.weather.packing_note import build_packing_note


@pytest.mark.parametrize(
    ("day", "expected_note"),
    [
        (DailyForecast(), "Pack water, a spare layer and a headlamp."),
        (
            DailyForecast(weather_code=3, tmin=11, tmax=20, precip_mm=0, wind_max=6),
            "Pack water, a spare layer and a headlamp.",
        ),
        (DailyForecast(tmin=0, tmax=9), "Freezing start. Pack warm layers and a headlamp."),
        (DailyForecast(precip_mm=3), "Showers. Pack a rain shell and a headlamp."),
        (DailyForecast(weather_code=45), "Fog. Pack a compass and a headlamp."),
        (
            DailyForecast(daylight_seconds=0),
            "Little daylight. Pack spare batteries and a headlamp.",
        ),
        (
            DailyForecast(weather_code=0, tmin=18, tmax=33),
            "Hot afternoon and clear skies. Pack extra water, sun protection and a headlamp.",
        ),
        (
            DailyForecast(weather_code=75, tmin=-12, tmax=-3, wind_max=60),
            "Freezing all day, snow and strong wind. "
            "Pack winter layers, shoe spikes, a windproof layer and a headlamp.",
        ),
        (
            DailyForecast(weather_code=95, precip_mm=20),
            "Thunderstorms. Pack waterproofs and a headlamp. Stay off ridges and open water.",
        ),
    ],
)
def test_note_follows_the_forecast(day, expected_note):
    assert build_packing_note(day) == expected_note
