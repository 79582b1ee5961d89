from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Configuration common to every entry, read from environment variables of the same names."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    smtp_url: SecretStr
    public_url: str
    mail_from: str
    secret_key: SecretStr
    smtp_connection_count: int = 10
    google_maps_static_key: str | None = None
    google_maps_signing_secret: SecretStr | None = None

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")
