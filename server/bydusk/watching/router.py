from fastapi import APIRouter

from bydusk.auth.dependencies import CurrentUser
from bydusk.dependencies import DatabaseSession
from bydusk.watching.schemas import WatchingResponse
from bydusk.watching.service import build_watching_response

router = APIRouter(tags=["watching"])


@router.get("/watching")
def get_watching(session: DatabaseSession, user: CurrentUser) -> WatchingResponse:
    return build_watching_response(session, user)
