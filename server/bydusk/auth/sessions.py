import hashlib
from datetime import timedelta

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from bydusk.clock import get_current_time
from bydusk.errors import AuthenticationError
from bydusk.models import User, UserSession
from bydusk.tokens import generate_token

SESSION_LIFETIME = timedelta(days=180)
# Limits the sliding expiry to one write per session per interval.
SESSION_RENEWAL_INTERVAL = timedelta(days=1)

USER_SESSION_QUERY = select(UserSession).where(
    UserSession.token_hash == bindparam("token_hash"), UserSession.expires_at > bindparam("now")
)


class InvalidSessionError(AuthenticationError):
    def __init__(self) -> None:
        super().__init__("invalid_session", "Please sign in again.")


def hash_session_token(session_token: str) -> str:
    return hashlib.sha256(session_token.encode()).hexdigest()


def issue_session_token(session: Session, user: User) -> str:
    session_token = generate_token()
    session.add(
        UserSession(
            token_hash=hash_session_token(session_token),
            user=user,
            expires_at=get_current_time() + SESSION_LIFETIME,
        )
    )
    return session_token


def delete_expired_sessions(session: Session, user: User) -> None:
    session.execute(
        delete(UserSession).where(
            UserSession.user_id == user.id, UserSession.expires_at <= get_current_time()
        )
    )


def authenticate_session_token(session: Session, session_token: str) -> UserSession:
    now = get_current_time()
    user_session = session.scalar(
        USER_SESSION_QUERY, {"token_hash": hash_session_token(session_token), "now": now}
    )
    if user_session is None:
        raise InvalidSessionError
    if user_session.expires_at < now + SESSION_LIFETIME - SESSION_RENEWAL_INTERVAL:
        renew_user_session(session, user_session)
    return user_session


def renew_user_session(session: Session, user_session: UserSession) -> None:
    """Extend expires_at, unless a concurrent request is renewing or deleting the row."""
    unlocked_ids = (
        select(UserSession.id)
        .where(UserSession.id == user_session.id)
        .with_for_update(key_share=True, skip_locked=True)
    )
    session.execute(
        update(UserSession)
        .where(UserSession.id.in_(unlocked_ids))
        .values(expires_at=get_current_time() + SESSION_LIFETIME)
    )


def lock_user(session: Session, user: User) -> None:
    """Serialize this user's transactions. Raise if another one has deleted the account."""
    query = select(User.id).where(User.id == user.id).with_for_update(key_share=True)
    if session.scalar(query) is None:
        raise InvalidSessionError
