import httpx

from bydusk.adapters import Adapters
from bydusk.adapters.apns import ApnsPushSender
from bydusk.adapters.apple import AppleIdentityProvider
from bydusk.adapters.google import GoogleIdentityProvider
from bydusk.adapters.identity import IdentityProvider
from bydusk.adapters.open_meteo import OpenMeteoWeatherSource
from bydusk.adapters.push import PushSender
from bydusk.adapters.smtp import SmtpEmailSender
from bydusk.adapters.weather import WeatherSource
from bydusk.database import create_database_engine, create_session_factory
from bydusk.models import ProviderName
from bydusk.production_settings import ProductionSettings
from bydusk.weather.cache import CachedWeatherSource


def create_identity_providers(
    settings: ProductionSettings, http_client: httpx.AsyncClient
) -> dict[ProviderName, IdentityProvider]:
    providers: dict[ProviderName, IdentityProvider] = {}
    if settings.apple is not None:
        providers[ProviderName.APPLE] = AppleIdentityProvider(
            http_client, settings.apple, settings.common.public_url
        )
    if settings.google is not None:
        providers[ProviderName.GOOGLE] = GoogleIdentityProvider(http_client, settings.google)
    return providers


def create_push_sender(settings: ProductionSettings) -> PushSender | None:
    if settings.apns is None:
        return None
    session_factory = create_session_factory(create_database_engine(settings.common.database_url))
    # A separate client, so that a hanging weather service cannot exhaust the pushes' pool.
    return ApnsPushSender(settings.apns, session_factory, httpx.AsyncClient(http2=True))


def create_weather_source(
    settings: ProductionSettings, http_client: httpx.AsyncClient
) -> WeatherSource | None:
    if settings.weather is None:
        return None
    return CachedWeatherSource(OpenMeteoWeatherSource(http_client, settings.weather))


def create_adapters(settings: ProductionSettings, http_client: httpx.AsyncClient) -> Adapters:
    return Adapters(
        email_sender=SmtpEmailSender(settings.common),
        push_sender=create_push_sender(settings),
        identity_providers=create_identity_providers(settings, http_client),
        weather_source=create_weather_source(settings, http_client),
    )
