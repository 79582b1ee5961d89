from typing import Annotated

from fastapi import APIRouter, Depends, Form
from fastapi.responses import RedirectResponse

from bydusk.account.schemas import UserResponse
from bydusk.account.service import delete_user_session
from bydusk.adapters.apple import CALLBACK_PATH
from bydusk.auth.apple_callback import AppleCallbackForm, build_app_redirect_url
from bydusk.auth.dependencies import CurrentUserSession
from bydusk.auth.schemas import CreateSessionRequest, SessionResponse
from bydusk.auth.service import VerifiedSignIn, upsert_user, verify_sign_in
from bydusk.auth.sessions import delete_expired_sessions, issue_session_token
from bydusk.dependencies import AppAdapters, AppSettings, DatabaseSession

router = APIRouter(tags=["auth"])


async def get_verified_sign_in(
    body: CreateSessionRequest, settings: AppSettings, adapters: AppAdapters
) -> VerifiedSignIn:
    return await verify_sign_in(settings, adapters, body)


# sign_in precedes session, so the provider requests finish before the transaction begins.
@router.post("/auth/session")
def create_session(
    sign_in: Annotated[VerifiedSignIn, Depends(get_verified_sign_in)], session: DatabaseSession
) -> SessionResponse:
    user = upsert_user(session, sign_in)
    delete_expired_sessions(session, user)
    return SessionResponse(
        session_token=issue_session_token(session, user), user=UserResponse.model_validate(user)
    )


@router.delete("/auth/session", status_code=204)
def delete_session(session: DatabaseSession, user_session: CurrentUserSession) -> None:
    """Sign out, and remove the device that this session registered."""
    delete_user_session(session, user_session)


@router.post(CALLBACK_PATH, status_code=303, response_class=RedirectResponse)
async def relay_apple_callback(form: Annotated[AppleCallbackForm, Form()]) -> str:
    return build_app_redirect_url(form)
