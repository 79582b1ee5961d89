"""Configuration. Each field is read from the variable env_prefix + name, in upper case."""

import base64
import re
from email.utils import parseaddr
from typing import Annotated
from urllib.parse import urlsplit

from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import AfterValidator, Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

ASCII_ADDRESS_PATTERN = re.compile(r"[!-~]+@[!-~]+")


def validate_url_scheme(url: str, *schemes: str) -> None:
    if (scheme := urlsplit(url).scheme) not in schemes:
        raise ValueError(f"scheme must be one of {', '.join(schemes)}, got {scheme!r}")


def validate_database_url(url: str) -> str:
    validate_url_scheme(url, "postgresql", "postgres", "postgresql+psycopg")
    return url


def normalize_base_url(url: str) -> str:
    validate_url_scheme(url, "https", "http")
    return url.rstrip("/")


def validate_origin(url: str) -> str:
    parts = urlsplit(url)
    if not parts.hostname or parts.path or parts.query or parts.fragment:
        raise ValueError("must be scheme://host[:port], with no path")
    return url


def validate_mailbox(mailbox: str) -> str:
    if not ASCII_ADDRESS_PATTERN.fullmatch(parseaddr(mailbox)[1]):
        raise ValueError("must be 'Name <user@domain>' or 'user@domain', with an ASCII address")
    return mailbox


def normalize_private_key(private_key: SecretStr) -> SecretStr:
    """Accept a PEM document whose line breaks are literal or escaped."""
    pem = private_key.get_secret_value().replace("\\n", "\n")
    if not isinstance(load_pem_private_key(pem.encode(), None), EllipticCurvePrivateKey):
        raise ValueError("must be the contents of a .p8 file with an elliptic-curve key")
    return SecretStr(pem)


def validate_base64_secret(secret: SecretStr) -> SecretStr:
    base64.b64decode(secret.get_secret_value(), altchars="-_", validate=True)
    return secret


Base64Secret = Annotated[SecretStr, AfterValidator(validate_base64_secret)]
BaseUrl = Annotated[str, AfterValidator(normalize_base_url)]
DatabaseUrl = Annotated[str, AfterValidator(validate_database_url)]
Mailbox = Annotated[str, AfterValidator(validate_mailbox)]
Origin = Annotated[BaseUrl, AfterValidator(validate_origin)]
PrivateKey = Annotated[SecretStr, AfterValidator(normalize_private_key)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class Settings(EnvironmentSettings):
    """Configuration common to every entry."""

    database_url: DatabaseUrl
    smtp_url: SecretStr
    public_url: Origin
    mail_from: Mailbox
    secret_key: SecretStr = Field(min_length=32)
    smtp_connection_count: PositiveInt = 10
    google_maps_static_key: str | None = None
    google_maps_signing_secret: Base64Secret | None = None


class AppleSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="APPLE_")

    # The Services ID, which is the audience of identity tokens in the web flow.
    client_id: str
    team_id: str
    key_id: str
    private_key: PrivateKey


class GoogleSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_")

    client_id: str


class ApnsSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="APNS_")

    team_id: str
    key_id: str
    private_key: PrivateKey
    # The app's bundle identifier.
    topic: str
    use_sandbox: bool = False


class WeatherSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="WEATHER_")

    url: BaseUrl
    api_key: SecretStr | None = None
