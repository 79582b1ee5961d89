"""Sends pushes directly to the Apple Push Notification service."""

import asyncio
import hashlib
import json
from dataclasses import replace
from datetime import timedelta
from urllib.parse import quote
from uuid import UUID

import httpx
import jwt
import structlog
from sqlalchemy import delete, select

from bydusk.adapters.push import PushContent, PushResult
from bydusk.clock import get_current_time
from bydusk.database import SessionFactory
from bydusk.models import Device
from bydusk.settings import ApnsSettings

PRODUCTION_URL = "https://api.push.apple.com"
SANDBOX_URL = "https://api.sandbox.push.apple.com"
# APNs rejects a provider token that is older than 60 minutes or is replaced within 20.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
# The time for which APNs stores a push for an offline device.
PUSH_LIFETIME = timedelta(days=1)
MAX_PAYLOAD_BYTES = 4096

logger = structlog.get_logger()


def encode_payload(content: PushContent) -> bytes:
    """Serialize content, halving its body until the payload fits MAX_PAYLOAD_BYTES."""
    aps = {
        "alert": {"title": content.title, "body": content.body},
        "sound": "default",
        "interruption-level": "time-sensitive" if content.time_sensitive else "active",
    }
    payload = json.dumps({**content.data, "aps": aps}, ensure_ascii=False).encode()
    if len(payload) <= MAX_PAYLOAD_BYTES:
        return payload
    return encode_payload(replace(content, body=f"{content.body[: len(content.body) // 2]}…"))


def parse_error_reason(response: httpx.Response) -> str | None:
    """Return None for a success, which has no body, and for a proxy's error page."""
    try:
        return str(response.json()["reason"])
    except (ValueError, KeyError):
        return None


class ApnsPushSender:
    """http_client must have HTTP/2 enabled."""

    def __init__(
        self,
        settings: ApnsSettings,
        session_factory: SessionFactory,
        http_client: httpx.AsyncClient,
    ) -> None:
        self._settings = settings
        self._session_factory = session_factory
        self._http_client = http_client
        self._base_url = SANDBOX_URL if settings.use_sandbox else PRODUCTION_URL
        self._signing_key = jwt.Key.load(settings.private_key.get_secret_value(), "ES256")
        self._sign_provider_token()

    async def send(
        self, user_id: UUID, title: str, body: str, data: dict[str, str], time_sensitive: bool
    ) -> PushResult:
        """Send to each of the user's devices. The result is SENT if APNs accepts any of them."""
        payload = encode_payload(PushContent(title, body, data, time_sensitive))
        push_tokens = await asyncio.to_thread(self._get_push_tokens, user_id)
        results = await asyncio.gather(
            *(self._send_to_device(push_token, payload) for push_token in push_tokens)
        )
        if PushResult.SENT in results:
            return PushResult.SENT
        return PushResult.FAILED if PushResult.FAILED in results else PushResult.REJECTED

    async def aclose(self) -> None:
        await self._http_client.aclose()

    async def _send_to_device(self, push_token: str, payload: bytes) -> PushResult:
        try:
            response = await self._post_with_token_refresh(push_token, payload)
        except httpx.HTTPError as error:
            logger.warning("apns_request_failed", error_type=type(error).__name__)
            return PushResult.FAILED
        if response.is_success:
            return PushResult.SENT
        logger.warning(
            "apns_push_refused",
            status_code=response.status_code,
            reason=parse_error_reason(response),
        )
        if response.status_code == httpx.codes.GONE:
            await asyncio.to_thread(self._delete_device, push_token)
        if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
            return PushResult.FAILED
        return PushResult.REJECTED

    async def _post_with_token_refresh(self, push_token: str, payload: bytes) -> httpx.Response:
        if get_current_time() - self._token_issued_at >= PROVIDER_TOKEN_LIFETIME:
            self._sign_provider_token()
        used_token = self._provider_token
        response = await self._post_payload(push_token, payload)
        if parse_error_reason(response) != "ExpiredProviderToken":
            return response
        # A concurrent send may have replaced used_token already.
        if self._provider_token == used_token:
            self._sign_provider_token()
        return await self._post_payload(push_token, payload)

    async def _post_payload(self, push_token: str, payload: bytes) -> httpx.Response:
        return await self._http_client.post(
            f"{self._base_url}/3/device/{quote(push_token, safe='')}",
            content=payload,
            headers={
                "authorization": f"bearer {self._provider_token}",
                "apns-topic": self._settings.topic,
                "apns-push-type": "alert",
                "apns-priority": "10",
                # A push that is repeated after a crash replaces its first copy on the device.
                "apns-collapse-id": hashlib.sha256(payload).hexdigest(),
                "apns-expiration": str(int((get_current_time() + PUSH_LIFETIME).timestamp())),
            },
        )

    def _sign_provider_token(self) -> None:
        self._token_issued_at = get_current_time()
        self._provider_token = jwt.encode(
            {"iss": self._settings.team_id, "iat": self._token_issued_at},
            self._signing_key,
            algorithm="ES256",
            headers={"kid": self._settings.key_id},
        )

    def _get_push_tokens(self, user_id: UUID) -> list[str]:
        with self._session_factory() as session:
            return list(session.scalars(select(Device.push_token).where(Device.user_id == user_id)))

    def _delete_device(self, push_token: str) -> None:
        with self._session_factory.begin() as session:
            session.execute(delete(Device).where(Device.push_token == push_token))
