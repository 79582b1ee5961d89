"""Loads every settings group of the production entry and reports all their errors at once."""

from dataclasses import dataclass
from typing import TypeVar

from pydantic import ValidationError
from pydantic_settings import EnvSettingsSource

from bydusk.settings import (
    ApnsSettings,
    AppleSettings,
    EnvironmentSettings,
    GoogleSettings,
    Settings,
    WeatherSettings,
)

GroupT = TypeVar("GroupT", bound=EnvironmentSettings)


@dataclass(frozen=True)
class ProductionSettings:
    common: Settings
    apple: AppleSettings | None
    google: GoogleSettings | None
    apns: ApnsSettings | None
    weather: WeatherSettings | None


def has_any_variable(group: type[EnvironmentSettings]) -> bool:
    return bool(EnvSettingsSource(group)())


def load_group(group: type[GroupT], error_messages: list[str]) -> GroupT | None:
    """Return the group, or append one message per invalid variable to error_messages."""
    try:
        return group()
    except ValidationError as validation_error:
        for error in validation_error.errors():
            name = f"{group.model_config['env_prefix']}{error['loc'][0]}".upper()
            reason = "is required" if error["type"] == "missing" else f"is invalid: {error['msg']}"
            error_messages.append(f"{name} {reason}")
        return None


def load_optional_group(group: type[GroupT], error_messages: list[str]) -> GroupT | None:
    return load_group(group, error_messages) if has_any_variable(group) else None


def load_production_settings() -> ProductionSettings:
    error_messages: list[str] = []
    common = load_group(Settings, error_messages)
    apple = load_optional_group(AppleSettings, error_messages)
    google = load_optional_group(GoogleSettings, error_messages)
    apns = load_optional_group(ApnsSettings, error_messages)
    weather = load_optional_group(WeatherSettings, error_messages)
    if not (has_any_variable(AppleSettings) or has_any_variable(GoogleSettings)):
        error_messages.append("APPLE_CLIENT_ID or GOOGLE_CLIENT_ID is required")
    if common is None or error_messages:
        raise ValueError("\n".join(error_messages))
    return ProductionSettings(common, apple, google, apns, weather)
