"""Converts Pydantic validation errors to sentences for users. Input values are never echoed."""

from collections.abc import Mapping
from typing import Any

UNREADABLE_REQUEST_MESSAGE = "That request couldn’t be read. Please try again."

FIELD_LABELS = {
    "accuracy_m": "accuracy",
    "checked_in_at": "check-in time",
    "contact_email": "email address",
    "contact_link_id": "contact",
    "contact_link_ids": "contact list",
    "contact_name": "name",
    "default_grace_min": "grace period",
    "display_name": "name",
    "ended_at": "end time",
    "grace_min": "grace period",
    "label": "start point’s name",
    "lat": "latitude",
    "lon": "longitude",
    "positions": "list of positions",
    "recorded_at": "position’s time",
    "reminder_leads_min": "reminder setting",
    "return_at": "return time",
    "started_at": "start time",
}

# Keyed by Pydantic error type. Placeholders are keys of the error's `ctx`.
PREDICATE_TEMPLATES = {
    "finite_number": "must be a number",
    "float_parsing": "must be a number",
    "greater_than_equal": "must be at least {ge:g}",
    "less_than_equal": "must be at most {le:g}",
    "literal_error": "must be {expected}",
    "missing": "is missing",
    "string_too_long": "can be at most {max_length} characters",
    "string_too_short": "can’t be empty",
    "string_unicode": "contains a character that can’t be saved",
    "timezone_aware": "needs a time zone",
    "too_long": "can have at most {max_length} entries",
}
DEFAULT_PREDICATE = "isn’t valid"


def format_validation_error(error: Mapping[str, Any]) -> str:
    # loc[0] is the request part (body, query, header); integers are list indexes.
    field_names = [part for part in error["loc"][1:] if isinstance(part, str)]
    if not field_names:
        return UNREADABLE_REQUEST_MESSAGE
    label = FIELD_LABELS.get(field_names[-1], field_names[-1].replace("_", " "))
    context = error.get("ctx", {})
    # The validators in bydusk.fields raise ValueError with a predicate as the message.
    if isinstance(context.get("error"), ValueError):
        return f"The {label} {context['error']}."
    predicate = PREDICATE_TEMPLATES.get(error["type"], DEFAULT_PREDICATE).format(**context)
    return f"The {label} {predicate}."
