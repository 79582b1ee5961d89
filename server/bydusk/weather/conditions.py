from bydusk.weather.schemas import WeatherCondition

# WMO weather interpretation codes.
CODES_BY_CONDITION = {
    WeatherCondition.CLEAR: (0, 1),
    WeatherCondition.PARTLY_CLOUDY: (2,),
    WeatherCondition.CLOUDY: (3,),
    WeatherCondition.FOG: (45, 48),
    WeatherCondition.SHOWERS: (51, 53, 55, 56, 57, 80, 81, 82),
    WeatherCondition.RAIN: (61, 63, 65, 66, 67),
    WeatherCondition.SNOW: (71, 73, 75, 77, 85, 86),
    WeatherCondition.THUNDERSTORM: (95, 96, 99),
}


def get_condition(weather_code: int | None) -> WeatherCondition | None:
    for condition, codes in CODES_BY_CONDITION.items():
        if weather_code in codes:
            return condition
    return None
