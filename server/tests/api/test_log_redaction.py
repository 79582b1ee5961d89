import sys

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from bydusk.log_redaction import format_redacted_exception, redact_value

TOKEN = "-yBKzApDPLDWob27X0HbqIDwFDs-vIa_"


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [
        (f"GET /status/{TOKEN}/photo", "GET /status/[redacted]/photo"),
        (f"POST /3/device/{'ab' * 32}", "POST /3/device/[redacted]"),
        ("550 <zoë.o'neil@example.com> unknown", "550 [redacted] unknown"),
        ("smtps://user:password@mail.test", "[redacted]"),
        ("GET /v1/forecast?latitude=46&apikey=k failed", "GET /v1/forecast[redacted] failed"),
        ("at 46.5,-121.4512.", "at [redacted],[redacted]."),
        (46.523, "[redacted]"),
        ({"lat": 46.523}, "{'lat': [redacted]}"),
    ],
)
def test_sensitive_value_is_redacted(value, expected_text):
    assert redact_value(value) == expected_text


@pytest.mark.parametrize(
    "value",
    [
        "identity_provider_not_configured",
        "/status/{token}/live",
        "Error connecting to 127.0.0.1 on port 1025",
        "57a74035-06e1-4204-8510-705613c781a5",
        503,
        None,
    ],
)
def test_diagnostic_value_is_kept(value):
    assert redact_value(value) == value


def test_database_error_does_not_quote_the_failing_row(session):
    with pytest.raises(IntegrityError, match="Maya") as raised:
        session.execute(text("INSERT INTO users (display_name) VALUES (:name)"), {"name": "Maya"})

    formatted_exception = format_redacted_exception((raised.type, raised.value, raised.tb))

    assert "NotNullViolation" in formatted_exception
    assert "Maya" not in formatted_exception


def test_causes_and_grouped_exceptions_are_redacted():
    try:
        raise ExceptionGroup("sends", [KeyError(TOKEN)]) from ValueError("sam@example.com")
    except ExceptionGroup:
        lines = format_redacted_exception(sys.exc_info()).splitlines()

    assert lines[:2] == ["ValueError: [redacted]", "KeyError: '[redacted]'"]
