from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI
from fastapi.middleware import Middleware
from fastapi.middleware.gzip import GZipMiddleware

from bydusk.account.router import router as account_router
from bydusk.adapters import Adapters
from bydusk.auth.router import router as auth_router
from bydusk.contacts.router import router as contacts_router
from bydusk.database import create_database_engine, create_session_factory
from bydusk.deadlines.jobs import DeadlineJobWriter
from bydusk.dependencies import reject_nul_in_path
from bydusk.error_handlers import ERROR_RESPONSES, register_error_handlers
from bydusk.health.router import router as health_router
from bydusk.live.listener import run_change_listener
from bydusk.live.router import router as live_router
from bydusk.middleware import AccessLogMiddleware, BodyLimitMiddleware, DefaultHeadersMiddleware
from bydusk.settings import Settings
from bydusk.status.router import router as status_router
from bydusk.trips.router import router as trips_router
from bydusk.watching.router import router as watching_router
from bydusk.weather.router import router as weather_router
from bydusk.web.router import router as web_router
from bydusk.worker import run_worker

ROUTERS = (
    auth_router,
    account_router,
    contacts_router,
    watching_router,
    trips_router,
    status_router,
    weather_router,
    live_router,
    health_router,
    web_router,
)
# Outermost first.
MIDDLEWARE = (
    Middleware(AccessLogMiddleware),
    Middleware(DefaultHeadersMiddleware),
    Middleware(GZipMiddleware, compresslevel=6),
    Middleware(BodyLimitMiddleware),
)


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    async with run_worker(app), run_change_listener(app):
        yield
    app.state.engine.dispose()


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = FastAPI(
        title="Bydusk",
        version="1.0.0",
        docs_url=None,
        redoc_url=None,
        lifespan=run_background_services,
        middleware=MIDDLEWARE,
        dependencies=[Depends(reject_nul_in_path)],
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
    )
    engine = create_database_engine(settings.database_url)
    app.state.settings = settings
    app.state.adapters = adapters
    app.state.engine = engine
    app.state.session_factory = create_session_factory(
        engine, is_push_enabled=adapters.push_sender is not None
    )
    app.state.deadline_jobs = DeadlineJobWriter(engine)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
