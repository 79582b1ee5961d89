from collections.abc import Mapping
from dataclasses import dataclass, field

from bydusk.adapters.email import EmailSender
from bydusk.adapters.identity import IdentityProvider
from bydusk.adapters.push import PushSender
from bydusk.adapters.weather import WeatherSource
from bydusk.models import ProviderName


@dataclass(frozen=True)
class Adapters:
    email_sender: EmailSender
    # None disables the push channel.
    push_sender: PushSender | None
    identity_providers: Mapping[ProviderName, IdentityProvider] = field(default_factory=dict)
    # None makes GET /weather return 503.
    weather_source: WeatherSource | None = None
