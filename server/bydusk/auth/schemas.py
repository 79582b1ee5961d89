from typing import Annotated

from pydantic import BaseModel, Field

from bydusk.account.schemas import UserResponse
from bydusk.fields import OptionalName
from bydusk.models import ProviderName

Credential = Annotated[str, Field(min_length=1, max_length=8192)]


class CreateSessionRequest(BaseModel):
    provider: ProviderName
    identity_token: Credential
    nonce: Credential = Field(description="The token's nonce claim is this value's hex SHA-256.")
    display_name: OptionalName = Field(None, description="Apple sends it outside the token, once.")
    authorization_code: Credential | None = Field(None, description="Apple only; for revocation.")
    refresh_token: Credential | None = Field(None, description="Google only; for revocation.")


class SessionResponse(BaseModel):
    session_token: str
    user: UserResponse
