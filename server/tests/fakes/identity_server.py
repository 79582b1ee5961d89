from urllib.parse import parse_qsl

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

APPLE_ISSUER = "https://appleid.apple.com"
APPLE_KEYS_URL = "https://appleid.apple.com/auth/keys"
APPLE_TOKEN_URL = "https://appleid.apple.com/auth/token"
APPLE_REVOKE_URL = "https://appleid.apple.com/auth/revoke"
APPLE_CLIENT_ID = "app.bydusk.signin"
APPLE_TEAM_ID = "TEAM123456"
APPLE_KEY_ID = "KEY1234567"
APPLE_AUTHORIZATION_CODE = "apple-authorization-code"
APPLE_REFRESH_TOKEN = "apple-refresh-token"
GOOGLE_CLIENT_ID = "1234.apps.googleusercontent.com"
NONCE = "raw-nonce"
PROVIDER_CLAIMS = {
    "apple": {"iss": APPLE_ISSUER, "aud": APPLE_CLIENT_ID},
    "google": {"iss": "https://accounts.google.com", "aud": GOOGLE_CLIENT_ID},
}


def parse_form(request):
    return dict(parse_qsl(request.content.decode()))


class FakeIdentityServer:
    """An httpx.MockTransport handler with Apple's and Google's key, token and revoke endpoints."""

    def __init__(self, signer):
        self.signer = signer
        self.requested_urls = []
        self.revoked_tokens = []
        # A response to return or an exception to raise, by URL.
        self.failures = {}
        self._unused_codes = {APPLE_AUTHORIZATION_CODE}
        self._apple_key = ec.generate_private_key(ec.SECP256R1())
        self.apple_private_key_pem = self._apple_key.private_bytes(
            Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
        ).decode()

    def create_session_payload(self, provider="apple", **claims):
        defaults = {"sub": "subject-1", "email": "maya@example.com", "email_verified": True}
        token_claims = defaults | PROVIDER_CLAIMS[provider] | claims
        identity_token = self.signer.sign_identity_token(NONCE, **token_claims)
        return {"provider": provider, "identity_token": identity_token, "nonce": NONCE}

    def handle_request(self, request):
        url = str(request.url)
        self.requested_urls.append(url)
        if isinstance(failure := self.failures.get(url), Exception):
            raise failure
        handlers = {
            APPLE_KEYS_URL: self.signer.serve_key_set,
            APPLE_TOKEN_URL: self._exchange_apple_code,
            APPLE_REVOKE_URL: self._revoke_apple_token,
            "https://www.googleapis.com/oauth2/v3/certs": self.signer.serve_key_set,
            "https://oauth2.googleapis.com/revoke": self._revoke_token,
        }
        return failure or handlers[url](request)

    def _verify_apple_client(self, form):
        client_secret = jwt.decode_complete(
            form["client_secret"],
            jwt.Key.load(self._apple_key.public_key(), "ES256"),
            algorithms=["ES256"],
            audience=APPLE_ISSUER,
            issuer=APPLE_TEAM_ID,
            subject=APPLE_CLIENT_ID,
            options={"require": ["exp", "iat", "sub"]},
        )
        assert client_secret["header"]["kid"] == APPLE_KEY_ID
        assert form["client_id"] == APPLE_CLIENT_ID

    def _exchange_apple_code(self, request):
        form = parse_form(request)
        self._verify_apple_client(form)
        assert form["grant_type"] == "authorization_code"
        assert form["redirect_uri"] == "http://testserver/auth/apple/callback"
        if form["code"] not in self._unused_codes:
            return httpx.Response(400, json={"error": "invalid_grant"})
        self._unused_codes.remove(form["code"])
        return httpx.Response(200, json={"refresh_token": APPLE_REFRESH_TOKEN})

    def _revoke_apple_token(self, request):
        self._verify_apple_client(parse_form(request))
        return self._revoke_token(request)

    def _revoke_token(self, request):
        self.revoked_tokens.append(parse_form(request)["token"])
        return httpx.Response(200)
