from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import Field, SecretStr

from bydusk.adapters import Adapters
from bydusk.adapters.smtp import SmtpEmailSender
from bydusk.app import create_app
from bydusk.settings import BaseUrl, DatabaseUrl, EnvironmentSettings, Settings
from bydusk.weather.cache import CachedWeatherSource
from dev.databases import DEFAULT_DATABASE_URL
from dev.fake_identity_provider import PROVIDER_NAME, FakeIdentityProvider, IdentityTokenSigner
from dev.fake_push_sender import FakePushSender
from dev.router import create_dev_router
from tests.fakes.weather_source import FakeWeatherSource

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


class ListenSettings(EnvironmentSettings):
    host: str = "127.0.0.1"
    port: int = 8000

    @property
    def url(self) -> str:
        return f"http://{self.host}:{self.port}"


class DevSettings(Settings):
    database_url: DatabaseUrl = DEFAULT_DATABASE_URL
    smtp_url: SecretStr = SecretStr("smtp://127.0.0.1:1025")
    public_url: BaseUrl = Field(default_factory=lambda: ListenSettings().url)
    mail_from: str = "Bydusk <alerts@bydusk.example>"
    secret_key: SecretStr = SecretStr("development-key-that-protects-nothing")


def create_dev_app(settings: Settings) -> FastAPI:
    identity_provider = FakeIdentityProvider(IdentityTokenSigner())
    push_sender = FakePushSender()
    adapters = Adapters(
        email_sender=SmtpEmailSender(settings),
        push_sender=push_sender,
        identity_providers={PROVIDER_NAME: identity_provider},
        weather_source=CachedWeatherSource(FakeWeatherSource()),
    )
    app = create_app(settings, adapters)
    app.include_router(create_dev_router(identity_provider, push_sender))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date"],
    )
    return app
