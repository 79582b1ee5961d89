"""ASGI middleware: request body limit, default response headers and access log."""

import re
import time
from dataclasses import dataclass

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 256 * 1024
MULTIPART_OVERHEAD_BYTES = 4 * 1024
MAX_PHOTO_BODY_BYTES = 15 * 1024 * 1024 + MULTIPART_OVERHEAD_BYTES
PHOTO_PATH_PATTERN = re.compile(r"/trips/[^/]+/photo")

DEFAULT_RESPONSE_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}

logger = structlog.get_logger()


@dataclass
class BodyLimitMiddleware:
    """Raises from `receive`, so that the error handlers render the 413 response.

    Starlette's RequestBodyLimitMiddleware replaces that response with plain text.
    """

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        is_photo_upload = scope["method"] == "PUT" and PHOTO_PATH_PATTERN.fullmatch(scope["path"])
        max_bytes = MAX_PHOTO_BODY_BYTES if is_photo_upload else MAX_BODY_BYTES
        declared_bytes = int(Headers(scope=scope).get("Content-Length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > max_bytes:
                raise HTTPException(413)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise HTTPException(413)
            return message

        await self.app(scope, receive_within_limit, send)


@dataclass
class DefaultHeadersMiddleware:
    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in DEFAULT_RESPONSE_HEADERS.items():
                    headers.setdefault(name, value)
            await send(message)

        await self.app(scope, receive, send_with_headers)


@dataclass
class AccessLogMiddleware:
    """Logs the route template, because paths contain tokens and queries contain coordinates."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return
        start_time = time.perf_counter()
        # Starlette sends 500 from outside this middleware if the app raises before responding.
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "websocket.accept":
                status_code = 101
            elif message["type"] == "websocket.close" and status_code != 101:
                status_code = 403
            elif "status" in message:
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "request_completed",
                method=scope.get("method", "WEBSOCKET"),
                route=getattr(scope.get("route"), "path", None),
                status_code=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000),
            )
