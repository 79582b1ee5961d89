"""The test identity provider. Its tokens pass through the production verifier."""

from datetime import timedelta
from uuid import NAMESPACE_URL, uuid4, uuid5

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from bydusk.adapters.identity import IdentityTokenVerifier, hash_nonce
from bydusk.auth.schemas import CreateSessionRequest
from bydusk.clock import get_current_time
from bydusk.models import ProviderName
from bydusk.tokens import generate_token

ISSUER = "https://identity.bydusk.test"
AUDIENCE = "bydusk-dev"
PROVIDER_NAME = ProviderName.APPLE
TOKEN_LIFETIME = timedelta(minutes=10)


def derive_subject(email: str) -> str:
    return uuid5(NAMESPACE_URL, f"mailto:{email}").hex


class IdentityTokenSigner:
    """Signs identity tokens with a generated RSA key."""

    def __init__(self) -> None:
        self.key_id = uuid4().hex
        self._private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    def sign_identity_token(self, raw_nonce: str, /, **claims: object) -> str:
        now = get_current_time()
        payload = {"iat": now, "exp": now + TOKEN_LIFETIME, "nonce": hash_nonce(raw_nonce)} | claims
        signing_key = jwt.Key.load(self._private_key, "RS256")
        return jwt.encode(payload, signing_key, "RS256", headers={"kid": self.key_id})

    def serve_key_set(self, _request: httpx.Request) -> httpx.Response:
        key = RSAAlgorithm.to_jwk(self._private_key.public_key(), as_dict=True)
        return httpx.Response(200, json={"keys": [{**key, "kid": self.key_id, "alg": "RS256"}]})


class FakeIdentityProvider(IdentityTokenVerifier):
    def __init__(self, signer: IdentityTokenSigner) -> None:
        http_client = httpx.AsyncClient(transport=httpx.MockTransport(signer.serve_key_set))
        super().__init__(http_client, f"{ISSUER}/keys", [ISSUER], AUDIENCE)
        self._signer = signer
        self.revoked_refresh_tokens: list[str] = []

    def create_session_request(self, display_name: str, email: str) -> CreateSessionRequest:
        nonce = generate_token()
        identity_token = self._signer.sign_identity_token(
            nonce,
            iss=ISSUER,
            aud=AUDIENCE,
            sub=derive_subject(email),
            name=display_name,
            email=email,
            email_verified=True,
        )
        return CreateSessionRequest(
            provider=PROVIDER_NAME, identity_token=identity_token, nonce=nonce
        )

    async def obtain_refresh_token(
        self, authorization_code: str | None, client_refresh_token: str | None
    ) -> str:
        return generate_token()

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        self.revoked_refresh_tokens.append(refresh_token)
