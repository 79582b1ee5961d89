"""Maps every exception to an ErrorResponse, or to an HTML page under /web/."""

from collections.abc import Mapping
from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from bydusk.errors import DomainError
from bydusk.validation_messages import UNREADABLE_REQUEST_MESSAGE, format_validation_error
from bydusk.web.errors import render_error_page

logger = structlog.get_logger()


class ErrorResponse(BaseModel):
    code: str = Field(description="Stable identifier for clients.", examples=["not_found"])
    message: str = Field(description="Text to show the user.", examples=["Not available"])


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was rejected."},
    "5XX": {"model": ErrorResponse, "description": "The request failed and can be retried."},
}

BAD_REQUEST = ErrorResponse(code="bad_request", message=UNREADABLE_REQUEST_MESSAGE)
ERRORS_BY_STATUS_CODE = {
    401: ErrorResponse(code="invalid_session", message="Please sign in again."),
    404: ErrorResponse(code="not_found", message="Not available"),
    405: ErrorResponse(code="method_not_allowed", message="That can’t be done from this link."),
    413: ErrorResponse(code="payload_too_large", message="That’s too large to send."),
    500: ErrorResponse(
        code="internal_error", message="Something went wrong on our side. Please try again."
    ),
    503: ErrorResponse(
        code="service_unavailable", message="Bydusk is unavailable right now. Please try again."
    ),
}


def create_error_response(request: Request, status_code: int, error: ErrorResponse) -> Response:
    if request.scope["path"].startswith("/web/"):
        return render_error_page(request, status_code, error.message)
    return JSONResponse(error.model_dump(), status_code)


def create_status_response(
    request: Request, status_code: int, headers: Mapping[str, str] | None = None
) -> Response:
    error = ERRORS_BY_STATUS_CODE.get(status_code, BAD_REQUEST)
    response = create_error_response(request, status_code, error)
    response.headers.update(headers or {})
    return response


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> Response:
        body = ErrorResponse(code=error.code, message=error.message)
        return create_error_response(request, error.status_code, body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        # A malformed id or token gets the same response as an unknown one.
        if any(detail["loc"][0] == "path" for detail in error.errors()):
            return create_status_response(request, 404)
        message = format_validation_error(error.errors()[0])
        body = ErrorResponse(code="invalid_input", message=message)
        return create_error_response(request, 422, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        return create_status_response(request, error.status_code, error.headers)

    @app.exception_handler(InterfaceError)
    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> Response:
        logger.error("database_unavailable", exc_info=error)
        return create_status_response(request, 503)

    # Starlette re-raises the exception after this handler, and uvicorn logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> Response:
        return create_status_response(request, 500)
