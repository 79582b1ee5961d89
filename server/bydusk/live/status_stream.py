from fastapi import WebSocket

from bydusk.changes import TRIP_CHANNEL
from bydusk.live.sockets import CloseCode, run_until_disconnect
from bydusk.live.status_loader import MessageKey, MessageRenderer, StatusLoader
from bydusk.live.subscriptions import SubscriptionRegistry


async def send_status_messages(websocket: WebSocket, key: MessageKey) -> CloseCode:
    loader: StatusLoader = websocket.app.state.status_loader
    registry: SubscriptionRegistry = websocket.app.state.subscription_registry
    trip_id = await loader.find_trip_id(key.status_token)
    if trip_id is not None:
        # The subscription precedes the first load, so that no change falls between the two.
        with registry.open_subscription([TRIP_CHANNEL], trip_id) as subscription:
            while message := await loader.load_message(trip_id, key):
                await websocket.send_text(message)
                await subscription.wait_for_changes()
    return CloseCode.NOT_AVAILABLE


async def stream_status(
    websocket: WebSocket, status_token: str, render_message: MessageRenderer
) -> None:
    """Send the status on connect, on each change and each minute, until access ends."""
    await websocket.accept()
    key = MessageKey(status_token, render_message)
    await run_until_disconnect(websocket, lambda: send_status_messages(websocket, key))
