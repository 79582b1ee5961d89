from fastapi import FastAPI

from bydusk.account.router import router as account_router
from bydusk.adapters import Adapters
from bydusk.auth.router import router as auth_router
from bydusk.contacts.router import router as contacts_router
from bydusk.database import create_database_engine, create_session_factory
from bydusk.error_handlers import register_error_handlers
from bydusk.health.router import router as health_router
from bydusk.live.router import router as live_router
from bydusk.settings import Settings
from bydusk.status.router import router as status_router
from bydusk.trips.router import router as trips_router
from bydusk.watching.router import router as watching_router
from bydusk.weather.router import router as weather_router
from bydusk.web.router import router as web_router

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


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = FastAPI(title="Bydusk", version="1.0.0", docs_url=None, redoc_url=None)
    app.state.settings = settings
    app.state.adapters = adapters
    app.state.engine = create_database_engine(settings.database_url)
    app.state.session_factory = create_session_factory(app.state.engine)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
