from fastapi import APIRouter, Request, Response, status

from bydusk.dependencies import AppAdapters
from bydusk.health.schemas import HealthResponse
from bydusk.health.service import find_failed_checks

router = APIRouter(tags=["health"])


@router.get("/health", responses={status.HTTP_503_SERVICE_UNAVAILABLE: {"model": HealthResponse}})
def get_health(request: Request, response: Response, adapters: AppAdapters) -> HealthResponse:
    last_iteration_at = request.app.state.worker.main_loop.last_iteration_at
    failed_checks = find_failed_checks(
        request.app.state.session_factory, adapters.email_sender, last_iteration_at
    )
    if failed_checks:
        response.status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    return HealthResponse(
        status="failing" if failed_checks else "ok",
        failed_checks=failed_checks,
        last_iteration_at=last_iteration_at,
    )
