from datetime import timedelta

import httpx
import jwt

from bydusk.adapters.identity import (
    IdentityTokenVerifier,
    InvalidCredentialError,
    ProviderUnavailableError,
)
from bydusk.clock import get_current_time
from bydusk.settings import AppleSettings

ISSUER = "https://appleid.apple.com"
KEYS_URL = f"{ISSUER}/auth/keys"
TOKEN_URL = f"{ISSUER}/auth/token"
REVOKE_URL = f"{ISSUER}/auth/revoke"
CALLBACK_PATH = "/auth/apple/callback"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleIdentityProvider(IdentityTokenVerifier):
    def __init__(
        self, http_client: httpx.AsyncClient, settings: AppleSettings, public_url: str
    ) -> None:
        super().__init__(http_client, KEYS_URL, [ISSUER], settings.client_id)
        self._settings = settings
        self._signing_key = jwt.Key.load(settings.private_key.get_secret_value(), "ES256")
        self._redirect_uri = public_url + CALLBACK_PATH

    async def obtain_refresh_token(
        self, authorization_code: str | None, client_refresh_token: str | None
    ) -> str | None:
        if authorization_code is None:
            return None
        form = self._create_client_credentials() | {
            "code": authorization_code,
            "grant_type": "authorization_code",
            "redirect_uri": self._redirect_uri,
        }
        try:
            response = await self._http_client.post(TOKEN_URL, data=form)
            body = response.json()
        except (httpx.HTTPError, ValueError) as error:
            raise ProviderUnavailableError(f"POST {TOKEN_URL} failed") from error
        if body.get("error") == "invalid_grant":
            raise InvalidCredentialError("authorization_code is expired or already used")
        if "refresh_token" not in body:
            raise ProviderUnavailableError(
                f"POST {TOKEN_URL} returned {response.status_code}, error={body.get('error')!r}"
            )
        return str(body["refresh_token"])

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        form = self._create_client_credentials() | {
            "token": refresh_token,
            "token_type_hint": "refresh_token",
        }
        try:
            (await self._http_client.post(REVOKE_URL, data=form)).raise_for_status()
        except httpx.HTTPError as error:
            raise ProviderUnavailableError(f"POST {REVOKE_URL} failed") from error

    def _create_client_credentials(self) -> dict[str, str]:
        now = get_current_time()
        client_secret = jwt.encode(
            {
                "iss": self._settings.team_id,
                "sub": self._settings.client_id,
                "aud": ISSUER,
                "iat": now,
                "exp": now + CLIENT_SECRET_LIFETIME,
            },
            self._signing_key,
            algorithm="ES256",
            headers={"kid": self._settings.key_id},
        )
        return {"client_id": self._settings.client_id, "client_secret": client_secret}
