from dataclasses import replace

import pytest

from bydusk.adapters.apple import AppleIdentityProvider
from bydusk.adapters.google import GoogleIdentityProvider
from bydusk.models import ProviderName
from bydusk.settings import AppleSettings, GoogleSettings
from tests.fakes.identity_server import (
    APPLE_CLIENT_ID,
    APPLE_KEY_ID,
    APPLE_TEAM_ID,
    GOOGLE_CLIENT_ID,
)


@pytest.fixture
def adapters(adapters, settings, identity_server, identity_http_client):
    """The production identity adapters, connected to identity_server."""
    apple_settings = AppleSettings(
        client_id=APPLE_CLIENT_ID,
        team_id=APPLE_TEAM_ID,
        key_id=APPLE_KEY_ID,
        private_key=identity_server.apple_private_key_pem,
    )
    google_settings = GoogleSettings(client_id=GOOGLE_CLIENT_ID)
    identity_providers = {
        ProviderName.APPLE: AppleIdentityProvider(
            identity_http_client, apple_settings, settings.public_url
        ),
        ProviderName.GOOGLE: GoogleIdentityProvider(identity_http_client, google_settings),
    }
    return replace(adapters, identity_providers=identity_providers)


@pytest.fixture
def post_session(client, identity_server):
    """A function that posts a token with the given claims, and any further body fields."""

    def post(provider="apple", fields=None, **claims):
        payload = identity_server.create_session_payload(provider, **claims)
        return client.post("/auth/session", json=payload | (fields or {}))

    return post
