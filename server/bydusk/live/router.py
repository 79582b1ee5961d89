from fastapi import APIRouter, WebSocket

from bydusk.live.status_stream import stream_status
from bydusk.live.user_stream import stream_user_topics
from bydusk.settings import Settings
from bydusk.status.schemas import StatusResponse

router = APIRouter(tags=["live"])


def render_json_message(status: StatusResponse, _status_token: str, _settings: Settings) -> str:
    return status.model_dump_json()


@router.websocket("/status/{token}/live")
async def serve_status_socket(websocket: WebSocket, token: str) -> None:
    await stream_status(websocket, token, render_json_message)


@router.websocket("/live")
async def serve_user_socket(websocket: WebSocket) -> None:
    await stream_user_topics(websocket)
