from bydusk.fields import CONTROL_CHARACTER_PATTERN, MAX_NAME_LENGTH, normalize_line

DEFAULT_DISPLAY_NAME = "Bydusk user"
APPLE_RELAY_DOMAIN = "privaterelay.appleid.com"


def sanitize_display_name(name: str) -> str:
    """Make a provider's name a valid Name. The user cannot correct it during sign-in."""
    line = normalize_line(CONTROL_CHARACTER_PATTERN.sub(" ", name))
    return str(line)[:MAX_NAME_LENGTH].strip()


def choose_display_name(name: str | None, email: str | None) -> str:
    local_part, _, domain = (email or "").partition("@")
    # The local part of a relay address is random, so contacts would not recognize it.
    email_name = "" if domain == APPLE_RELAY_DOMAIN else local_part
    return sanitize_display_name(name or email_name) or DEFAULT_DISPLAY_NAME
