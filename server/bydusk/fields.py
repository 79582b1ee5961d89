"""Validated field types shared by the request schemas."""

import re
import unicodedata
from datetime import UTC, datetime
from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, EmailStr, Field

MAX_CONTACT_COUNT = 10
MAX_NAME_LENGTH = 100
MAX_NOTE_LENGTH = 500
# NFC composes at most four code points into one, so longer text exceeds every field's max_length.
MAX_NORMALIZED_LENGTH = 4 * MAX_NOTE_LENGTH
MIN_INSTANT = datetime(2000, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff\ufffe\uffff]")
# An unterminated override or isolate would reorder the text that follows a name, digits included.
BIDI_CONTROL_PATTERN = re.compile(r"[\u202a-\u202e\u2066-\u2069]")
TIME_ZONE_NAMES = frozenset(available_timezones())


def normalize_text(value: object) -> object:
    """Trim and NFC-normalize a string. Other types pass through to the type validator."""
    if not isinstance(value, str):
        return value
    text = "\n".join(BIDI_CONTROL_PATTERN.sub("", value).strip().splitlines())
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise ValueError("contains a character that can’t be saved")
    # NFC takes quadratic time on a run of combining marks, and holds the GIL meanwhile.
    return text if len(text) > MAX_NORMALIZED_LENGTH else unicodedata.normalize("NFC", text)


def normalize_line(value: object) -> object:
    """Apply normalize_text after collapsing each whitespace run, line breaks included."""
    return normalize_text(" ".join(value.split()) if isinstance(value, str) else value)


def convert_empty_to_none(text: str | None) -> str | None:
    return text or None


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONE_NAMES:
        raise ValueError("isn’t a known time zone")
    return time_zone


def normalize_instant(instant: datetime) -> datetime:
    if not MIN_INSTANT <= instant <= MAX_INSTANT:
        raise ValueError("is too far in the past or future")
    return instant.astimezone(UTC)


Name = Annotated[
    str, Field(min_length=1, max_length=MAX_NAME_LENGTH), BeforeValidator(normalize_line)
]
OptionalName = Annotated[
    Annotated[str, Field(max_length=MAX_NAME_LENGTH)] | None,
    BeforeValidator(normalize_line),
    AfterValidator(convert_empty_to_none),
]
OptionalNote = Annotated[
    Annotated[str, Field(max_length=MAX_NOTE_LENGTH)] | None,
    BeforeValidator(normalize_text),
    AfterValidator(convert_empty_to_none),
]
EmailAddress = Annotated[EmailStr, BeforeValidator(normalize_line), AfterValidator(str.lower)]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
Instant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
GraceMinutes = Literal[0, 15, 30, 60, 120]
