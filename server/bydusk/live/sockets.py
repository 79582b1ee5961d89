import asyncio
from collections.abc import Awaitable, Callable
from enum import IntEnum

import structlog
from fastapi import WebSocket, WebSocketDisconnect
from sqlalchemy.exc import SQLAlchemyError

logger = structlog.get_logger()


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401
    NOT_AVAILABLE = 4404


# Sends messages until the socket must close, then returns the reason.
Sender = Callable[[], Awaitable[CloseCode]]


async def send_then_close(websocket: WebSocket, sender: Sender) -> None:
    try:
        close_code = await sender()
    except SQLAlchemyError as error:
        # An open socket would tell the client that its data is current.
        logger.warning("websocket_database_unavailable", error_type=type(error).__name__)
        close_code = CloseCode.TRY_AGAIN_LATER
    await websocket.close(close_code)


async def run_until_disconnect(websocket: WebSocket, sender: Sender) -> None:
    """Run `sender` until the client disconnects. Incoming messages are discarded."""
    try:
        async with asyncio.TaskGroup() as task_group:
            sender_task = task_group.create_task(send_then_close(websocket, sender))
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            sender_task.cancel()
    except* WebSocketDisconnect:
        logger.debug("websocket_disconnected_during_send")
