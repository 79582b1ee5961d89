from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from bydusk.auth.sessions import authenticate_session_token
from bydusk.dependencies import DatabaseSession
from bydusk.models import User, UserSession

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def get_user_session(session: DatabaseSession, bearer: BearerCredentials) -> UserSession:
    return authenticate_session_token(session, bearer.credentials)


CurrentUserSession = Annotated[UserSession, Depends(get_user_session)]


async def get_current_user(user_session: CurrentUserSession) -> User:
    return user_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


def require_sign_in(request: Request, bearer: BearerCredentials) -> None:
    """Authenticate in a transaction that ends here, for handlers that call an outside service."""
    with request.app.state.session_factory.begin() as session:
        authenticate_session_token(session, bearer.credentials)
