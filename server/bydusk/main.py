"""The production entry: `uvicorn bydusk.main:app`."""

import gc
import sys

import httpx
import structlog
from uvicorn.config import STARTUP_FAILURE

from bydusk.app import create_app
from bydusk.log_config import configure_logging
from bydusk.production_adapters import create_adapters
from bydusk.production_settings import load_production_settings

configure_logging(structlog.processors.JSONRenderer())
try:
    settings = load_production_settings()
    adapters = create_adapters(settings, httpx.AsyncClient())
except ValueError as error:
    print(f"Invalid configuration:\n{error}", file=sys.stderr)
    # With --workers, uvicorn restarts a process that exits with any other status.
    sys.exit(STARTUP_FAILURE)
app = create_app(settings.common, adapters)
# Excludes the startup objects from full garbage collections, which pause the event loop.
gc.freeze()
