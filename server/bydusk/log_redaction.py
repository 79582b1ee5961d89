"""structlog processors that keep tokens, email addresses and coordinates out of the logs."""

import re
import traceback
from collections.abc import Iterator

from structlog.typing import EventDict, ExcInfo, WrappedLogger

from bydusk.tokens import TOKEN_LENGTH

SENSITIVE_TEXT_PATTERN = re.compile(
    rf"""
    (?<!\S)[^\s@]*@\S+                      # email address, or URL with credentials
    | \?\S+                                 # query string
    | (?<![\w-])(?![0-9a-f]{{8}}-[0-9a-f-]{{27}}\b)
      [\w-]{{{TOKEN_LENGTH},}}              # token, unless it is a UUID
    | (?<![\d.])-?\d{{1,3}}\.\d+(?!\.?\d)   # decimal degrees
    """,
    re.VERBOSE,
)
# Event names are constants, and can be as long as a token.
EVENT_NAME_PATTERN = re.compile(r"[a-z]+(_[a-z]+)+")


def redact_text(text: str) -> str:
    """Keep the first line only: PostgreSQL and Pydantic quote input values on later lines."""
    return SENSITIVE_TEXT_PATTERN.sub("[redacted]", text.partition("\n")[0])


def redact_value(value: object) -> object:
    if value is None or isinstance(value, int):
        return value
    text = str(value)
    return text if EVENT_NAME_PATTERN.fullmatch(text) else redact_text(text)


def redact_fields(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Redact each field except exc_info, which format_redacted_exception renders."""
    return {
        name: value if name == "exc_info" else redact_value(value) for name, value in event.items()
    }


def generate_traceback_lines(exception: traceback.TracebackException) -> Iterator[str]:
    if cause := exception.__cause__ or exception.__context__:
        yield from generate_traceback_lines(cause)
    for grouped_exception in exception.exceptions or []:
        yield from generate_traceback_lines(grouped_exception)
    for frame in exception.stack:
        yield f'  File "{frame.filename}", line {frame.lineno}, in {frame.name}'
    yield redact_text(next(exception.format_exception_only()))


def format_redacted_exception(exc_info: ExcInfo) -> str:
    exception = traceback.TracebackException(*exc_info, lookup_lines=False)
    return "\n".join(generate_traceback_lines(exception))
