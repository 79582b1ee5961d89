from dataclasses import asdict, dataclass

import structlog
from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from bydusk.adapters import Adapters
from bydusk.adapters.identity import InvalidCredentialError, ProviderUnavailableError
from bydusk.auth.display_names import choose_display_name
from bydusk.auth.refresh_tokens import encrypt_refresh_token
from bydusk.auth.schemas import CreateSessionRequest
from bydusk.contacts.linking import link_contacts_by_email
from bydusk.errors import AuthenticationError, ServiceUnavailableError
from bydusk.models import ProviderName, User
from bydusk.settings import Settings

SIGN_IN_FAILED_MESSAGE = "Sign-in failed, try again"

logger = structlog.get_logger()


@dataclass(frozen=True)
class VerifiedSignIn:
    provider: ProviderName
    subject: str
    display_name: str
    email: str | None
    encrypted_refresh_token: str | None


async def verify_sign_in(
    settings: Settings, adapters: Adapters, request: CreateSessionRequest
) -> VerifiedSignIn:
    provider = adapters.identity_providers.get(request.provider)
    if provider is None:
        logger.warning("identity_provider_not_configured", provider=request.provider)
        raise AuthenticationError("unsupported_provider", SIGN_IN_FAILED_MESSAGE)
    try:
        identity = await provider.verify_identity_token(request.identity_token, request.nonce)
        refresh_token = await provider.obtain_refresh_token(
            request.authorization_code, request.refresh_token
        )
    except InvalidCredentialError as error:
        logger.info("sign_in_rejected", provider=request.provider, reason=str(error))
        raise AuthenticationError("invalid_credential", SIGN_IN_FAILED_MESSAGE) from error
    except ProviderUnavailableError as error:
        logger.exception("identity_provider_unavailable", provider=request.provider)
        raise ServiceUnavailableError("provider_unavailable", SIGN_IN_FAILED_MESSAGE) from error
    return VerifiedSignIn(
        provider=request.provider,
        subject=identity.subject,
        display_name=choose_display_name(
            request.display_name or identity.name, identity.verified_email
        ),
        email=identity.verified_email,
        encrypted_refresh_token=refresh_token and encrypt_refresh_token(settings, refresh_token),
    )


def upsert_user(session: Session, sign_in: VerifiedSignIn) -> User:
    """An existing user keeps display_name, and each value that sign_in lacks."""
    user = session.scalars(
        insert(User)
        .values(asdict(sign_in))
        .on_conflict_do_update(
            index_elements=[User.provider, User.subject],
            set_={
                "email": func.coalesce(sign_in.email, User.email),
                "encrypted_refresh_token": func.coalesce(
                    sign_in.encrypted_refresh_token, User.encrypted_refresh_token
                ),
            },
        )
        .returning(User)
    ).one()
    link_contacts_by_email(session, user)
    return user
