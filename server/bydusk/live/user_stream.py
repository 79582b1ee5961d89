"""Tells a signed-in app which of its data to fetch again. The messages carry no data."""

import asyncio
from uuid import UUID

from fastapi import WebSocket
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, ValidationError

from bydusk.auth.sessions import authenticate_session_token
from bydusk.changes import CONTACTS_CHANNEL, OWN_TRIP_CHANNEL, WATCHING_CHANNEL
from bydusk.database import SessionFactory
from bydusk.errors import AuthenticationError
from bydusk.live.sockets import CloseCode, run_until_disconnect
from bydusk.live.subscriptions import SubscriptionRegistry

AUTHENTICATION_TIMEOUT_SECONDS = 30
TOPICS_BY_CHANNEL = {
    OWN_TRIP_CHANNEL: "trip",
    CONTACTS_CHANNEL: "contacts",
    WATCHING_CHANNEL: "watching",
}


class AuthenticationMessage(BaseModel):
    """The client's first message. A token in the URL would end up in proxy logs."""

    session_token: str


def find_user_id(session_factory: SessionFactory, session_token: str) -> UUID | None:
    try:
        with session_factory.begin() as session:
            return authenticate_session_token(session, session_token).user_id
    except AuthenticationError:
        return None


async def send_topic_messages(websocket: WebSocket, session_token: str) -> CloseCode:
    session_factory: SessionFactory = websocket.app.state.session_factory
    registry: SubscriptionRegistry = websocket.app.state.subscription_registry
    user_id = await run_in_threadpool(find_user_id, session_factory, session_token)
    if user_id is None:
        return CloseCode.UNAUTHENTICATED
    with registry.open_subscription(TOPICS_BY_CHANNEL, user_id) as subscription:
        await websocket.send_json({"topic": "ready"})
        while True:
            changed_channels = await subscription.wait_for_changes()
            if await run_in_threadpool(find_user_id, session_factory, session_token) is None:
                return CloseCode.UNAUTHENTICATED
            for channel, topic in TOPICS_BY_CHANNEL.items():
                if channel in changed_channels:
                    await websocket.send_json({"topic": topic})


async def stream_user_topics(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        event = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if event["type"] == "websocket.disconnect":
            return
        token = AuthenticationMessage.model_validate_json(event.get("text") or "").session_token
    except TimeoutError:
        # UNAUTHENTICATED would sign out an app that only has a weak connection.
        await websocket.close(CloseCode.TRY_AGAIN_LATER)
    except ValidationError:
        await websocket.close(CloseCode.UNAUTHENTICATED)
    else:
        await run_until_disconnect(websocket, lambda: send_topic_messages(websocket, token))
