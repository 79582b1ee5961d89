"""The production entry: `uvicorn bydusk.main:app`."""

import httpx
import structlog

from bydusk.app import create_app
from bydusk.log_config import configure_logging
from bydusk.production_adapters import create_adapters
from bydusk.production_settings import load_production_settings

configure_logging(structlog.processors.JSONRenderer())
try:
    settings = load_production_settings()
    adapters = create_adapters(settings, httpx.AsyncClient())
except ValueError as error:
    raise SystemExit(f"Invalid configuration:\n{error}") from error
app = create_app(settings.common, adapters)
