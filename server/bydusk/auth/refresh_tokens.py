"""Encryption at rest and revocation of identity providers' refresh tokens."""

import base64
import hmac

import structlog
from cryptography.fernet import Fernet, InvalidToken

from bydusk.adapters import Adapters
from bydusk.adapters.identity import ProviderUnavailableError
from bydusk.models import User
from bydusk.settings import Settings

logger = structlog.get_logger()


def create_cipher(settings: Settings) -> Fernet:
    key = hmac.digest(settings.secret_key.get_secret_value().encode(), b"refresh_token", "sha256")
    return Fernet(base64.urlsafe_b64encode(key))


def encrypt_refresh_token(settings: Settings, refresh_token: str) -> str:
    return create_cipher(settings).encrypt(refresh_token.encode()).decode()


async def revoke_sign_in(settings: Settings, adapters: Adapters, user: User) -> None:
    """Revoke a deleted user's refresh token. A failure is logged, since the deletion stands."""
    provider = adapters.identity_providers.get(user.provider)
    if provider is None or user.encrypted_refresh_token is None:
        logger.warning("sign_in_revocation_skipped", provider=user.provider)
        return
    try:
        refresh_token = create_cipher(settings).decrypt(user.encrypted_refresh_token).decode()
        await provider.revoke_refresh_token(refresh_token)
    except (InvalidToken, ProviderUnavailableError):
        logger.exception("sign_in_revocation_failed", provider=user.provider)
