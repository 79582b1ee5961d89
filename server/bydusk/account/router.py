from fastapi import APIRouter, BackgroundTasks

from bydusk.account.deletion import delete_user
from bydusk.account.schemas import RegisterDeviceRequest, UpdateAccountRequest, UserResponse
from bydusk.account.service import delete_device, replace_device, update_user
from bydusk.auth.dependencies import CurrentUser, CurrentUserSession
from bydusk.auth.refresh_tokens import revoke_sign_in
from bydusk.dependencies import AppAdapters, AppSettings, DatabaseSession

router = APIRouter(tags=["account"])


@router.get("/account")
async def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/account")
def update_account(
    session: DatabaseSession, user: CurrentUser, body: UpdateAccountRequest
) -> UserResponse:
    update_user(session, user, body)
    return UserResponse.model_validate(user)


@router.delete("/account", status_code=204)
def delete_account(
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    adapters: AppAdapters,
    background_tasks: BackgroundTasks,
) -> None:
    """Delete the account with all its data, then revoke the platform sign-in."""
    delete_user(session, settings, user)
    background_tasks.add_task(revoke_sign_in, settings, adapters, user)


@router.put("/account/device", status_code=204)
def register_device(
    session: DatabaseSession, user_session: CurrentUserSession, body: RegisterDeviceRequest
) -> None:
    replace_device(session, user_session, body.push_token.lower())


@router.delete("/account/device", status_code=204)
def unregister_device(session: DatabaseSession, user_session: CurrentUserSession) -> None:
    """Remove this session's device, if any, as when its notification permission is revoked."""
    delete_device(session, user_session)
