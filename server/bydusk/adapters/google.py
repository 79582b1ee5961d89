import httpx

from bydusk.adapters.identity import IdentityTokenVerifier, ProviderUnavailableError
from bydusk.settings import GoogleSettings

ISSUERS = ("https://accounts.google.com", "accounts.google.com")
KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
REVOKE_URL = "https://oauth2.googleapis.com/revoke"


class GoogleIdentityProvider(IdentityTokenVerifier):
    def __init__(self, http_client: httpx.AsyncClient, settings: GoogleSettings) -> None:
        super().__init__(http_client, KEYS_URL, ISSUERS, settings.client_id)

    async def obtain_refresh_token(
        self, authorization_code: str | None, client_refresh_token: str | None
    ) -> str | None:
        # The app exchanges the code itself, because it holds the PKCE verifier.
        return client_refresh_token

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        try:
            response = await self._http_client.post(REVOKE_URL, data={"token": refresh_token})
            response.raise_for_status()
        except httpx.HTTPError as error:
            raise ProviderUnavailableError(f"POST {REVOKE_URL} failed") from error
