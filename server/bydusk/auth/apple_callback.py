"""Relays Apple's form_post response to the app, which checks `state` and creates the session."""

from urllib.parse import quote, urlencode

import structlog
from pydantic import AliasPath, BaseModel, Field, ValidationError

from bydusk.auth.display_names import sanitize_display_name
from bydusk.auth.schemas import Credential

APP_REDIRECT_URL = "bydusk://auth/apple"

logger = structlog.get_logger()


class AppleCallbackForm(BaseModel):
    state: Credential | None = None
    code: Credential | None = None
    id_token: Credential | None = None
    user: Credential | None = Field(None, description="JSON; sent on the first sign-in only.")
    error: Credential | None = None


class AppleUser(BaseModel):
    first_name: str | None = Field(None, validation_alias=AliasPath("name", "firstName"))
    last_name: str | None = Field(None, validation_alias=AliasPath("name", "lastName"))


def parse_display_name(user_json: str) -> str | None:
    try:
        user = AppleUser.model_validate_json(user_json)
    except ValidationError:
        logger.warning("apple_user_field_invalid")
        return None
    return sanitize_display_name(f"{user.first_name or ''} {user.last_name or ''}")


def build_app_redirect_url(form: AppleCallbackForm) -> str:
    if form.error or not form.id_token:
        parameters = {"error": form.error or "invalid_request", "state": form.state}
    else:
        parameters = {
            "code": form.code,
            "id_token": form.id_token,
            "state": form.state,
            "display_name": form.user and parse_display_name(form.user),
        }
    query = urlencode({name: value for name, value in parameters.items() if value}, quote_via=quote)
    return f"{APP_REDIRECT_URL}?{query}"
