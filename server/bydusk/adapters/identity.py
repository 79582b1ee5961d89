"""The identity provider interface and OpenID Connect token verification."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Protocol

import httpx
import jwt

from bydusk.clock import get_current_time

KEY_SET_LIFETIME = timedelta(hours=1)
# Minimum interval between the key set requests that unknown key ids cause.
KEY_SET_REFRESH_INTERVAL = timedelta(seconds=30)
CLOCK_SKEW = timedelta(seconds=60)


class InvalidCredentialError(Exception):
    """An identity token or authorization code is not valid."""


class ProviderUnavailableError(Exception):
    """A request to the identity provider failed or returned an unusable response."""


@dataclass(frozen=True)
class Identity:
    subject: str
    verified_email: str | None
    name: str | None


class IdentityProvider(Protocol):
    async def verify_identity_token(self, identity_token: str, nonce: str) -> Identity: ...

    async def obtain_refresh_token(
        self, authorization_code: str | None, client_refresh_token: str | None
    ) -> str | None:
        """Return the token to revoke at account deletion, given what the app sent."""

    async def revoke_refresh_token(self, refresh_token: str) -> None: ...


def hash_nonce(nonce: str) -> str:
    return hashlib.sha256(nonce.encode()).hexdigest()


class IdentityTokenVerifier:
    def __init__(
        self, http_client: httpx.AsyncClient, keys_url: str, issuers: Sequence[str], audience: str
    ) -> None:
        self._http_client = http_client
        self._keys_url = keys_url
        self._issuers = issuers
        self._audience = audience
        self._keys: dict[str | None, jwt.PyJWK] = {}
        self._keys_fetched_at = datetime.min.replace(tzinfo=UTC)

    async def verify_identity_token(self, identity_token: str, nonce: str) -> Identity:
        try:
            # Checking iss first rejects another issuer's token without a key set request.
            unverified_token = jwt.decode_complete(
                identity_token,
                issuer=self._issuers,
                options={"verify_signature": False, "verify_iss": True},
            )
            claims = jwt.decode(
                identity_token,
                await self._get_key(unverified_token["header"].get("kid")),
                algorithms=["RS256"],
                audience=self._audience,
                issuer=self._issuers,
                leeway=CLOCK_SKEW,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except jwt.InvalidTokenError as error:
            raise InvalidCredentialError(f"identity_token: {type(error).__name__}") from error
        if claims["nonce"] != hash_nonce(nonce):
            raise InvalidCredentialError("the nonce claim is not the SHA-256 of nonce")
        # Apple sends email_verified as a boolean or as a string.
        email = claims.get("email") if claims.get("email_verified") in (True, "true") else None
        return Identity(claims["sub"], email.lower() if email else None, claims.get("name"))

    async def _get_key(self, key_id: str | None) -> jwt.PyJWK:
        max_age = KEY_SET_LIFETIME if key_id in self._keys else KEY_SET_REFRESH_INTERVAL
        if get_current_time() - self._keys_fetched_at > max_age:
            await self._fetch_keys()
        if key_id not in self._keys:
            raise InvalidCredentialError("the kid header is not in the provider's key set")
        return self._keys[key_id]

    async def _fetch_keys(self) -> None:
        try:
            response = await self._http_client.get(self._keys_url)
            key_set = jwt.PyJWKSet.from_dict(response.raise_for_status().json())
        except (httpx.HTTPError, ValueError, jwt.PyJWKSetError) as error:
            raise ProviderUnavailableError(f"GET {self._keys_url} failed") from error
        self._keys = {key.key_id: key for key in key_set.keys}
        self._keys_fetched_at = get_current_time()
