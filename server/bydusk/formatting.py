"""Text forms of lists, instants, durations, distances and coordinates."""

from datetime import datetime, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

import utm

COMPASS_DIRECTIONS = (
    "north",
    "north-east",
    "east",
    "south-east",
    "south",
    "south-west",
    "west",
    "north-west",
)
MIN_UTM_LAT = -80
MAX_UTM_LAT = 84


def join_phrases(phrases: list[str]) -> str:
    *leading_phrases, last_phrase = phrases
    return f"{', '.join(leading_phrases)} and {last_phrase}" if leading_phrases else last_phrase


def format_zone_name(local_time: datetime) -> str:
    """Return the zone's abbreviation, or an offset such as UTC+5:45 if it has none."""
    zone_name = f"{local_time:%Z}"
    if zone_name.isalpha():
        return zone_name
    offset = f"{local_time:%z}"
    return f"UTC{offset[0]}{int(offset[1:3])}:{offset[3:5]}".removesuffix(":00")


def format_clock_time(instant: datetime, time_zone: str) -> str:
    """Return text such as '2:00 PM PDT'."""
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return f"{local_time.hour % 12 or 12}:{local_time:%M %p} {format_zone_name(local_time)}"


# A trip's notices format the same few instants once per sentence and recipient.
@lru_cache(maxsize=1024)
def format_instant(instant: datetime, time_zone: str) -> str:
    """Return text such as 'Sat 9 Oct, 2:00 PM PDT'."""
    local_time = instant.astimezone(ZoneInfo(time_zone))
    date_label = f"{local_time:%a} {local_time.day} {local_time:%b}"
    return f"{date_label}, {format_clock_time(instant, time_zone)}"


def format_duration(duration: timedelta) -> str:
    """Return text such as '1 hour 47 minutes', rounded down. Negative durations count as zero."""
    total_hours, minutes = divmod(max(0, duration // timedelta(minutes=1)), 60)
    days, hours = divmod(total_hours, 24)
    counts = {"day": days, "hour": hours} if days else {"hour": hours, "minute": minutes}
    parts = [
        f"{count} {unit}" if count == 1 else f"{count} {unit}s"
        for unit, count in counts.items()
        if count
    ]
    return " ".join(parts) or "less than a minute"


def format_distance(distance_m: float) -> str:
    if round(distance_m) < 1000:
        return f"{max(1, round(distance_m))} m"
    return f"{distance_m / 1000:,.1f}".removesuffix(".0") + " km"


def format_compass_direction(bearing_degrees: float) -> str:
    return COMPASS_DIRECTIONS[round(bearing_degrees / 45) % len(COMPASS_DIRECTIONS)]


def format_decimal_degrees(lat: float, lon: float) -> str:
    """Return text such as '46.52300, -121.45120'."""
    return f"{lat:z.5f}, {lon:z.5f}"


def format_angle_minutes(angle: float, hemisphere: str) -> str:
    # Rounding precedes the split, so that 46.999995 carries into the degrees.
    degrees, minute_thousandths = divmod(round(abs(angle) * 60_000), 60_000)
    return f"{degrees}°{minute_thousandths / 1000:06.3f}′{hemisphere}"


def format_degrees_minutes(lat: float, lon: float) -> str:
    """Return text such as '46°31.380′N 121°27.072′W'."""
    lat_label = format_angle_minutes(lat, "S" if lat < 0 else "N")
    lon_label = format_angle_minutes(lon, "W" if lon < 0 else "E")
    return f"{lat_label} {lon_label}"


def format_utm(lat: float, lon: float) -> str | None:
    """Return text such as '10T 618792E 5153325N', or None in the polar regions outside UTM."""
    if not MIN_UTM_LAT <= lat <= MAX_UTM_LAT:
        return None
    easting, northing, zone_number, zone_letter = utm.from_latlon(lat, lon)
    return f"{zone_number}{zone_letter} {easting:.0f}E {northing:.0f}N"
