import logging
import sys

import structlog
from structlog.typing import Processor

from bydusk.log_redaction import format_redacted_exception, redact_fields

# uvicorn logs each WebSocket handshake, with client address and path, to uvicorn.error.
WEBSOCKET_HANDSHAKE_FORMAT = '%s - "WebSocket %s"'
# At INFO, these log each request URL or scheduler action. AccessLogMiddleware logs requests.
VERBOSE_LOGGER_NAMES = ("apscheduler", "httpx", "uvicorn.access")


def exclude_websocket_handshake(record: logging.LogRecord) -> bool:
    return not str(record.msg).startswith(WEBSOCKET_HANDSHAKE_FORMAT)


def configure_logging(renderer: Processor) -> None:
    """Write structlog's and the standard library's records, redacted, to standard output."""
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    formatter = structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            redact_fields,
            structlog.processors.ExceptionRenderer(format_redacted_exception),
            structlog.processors.TimeStamper(fmt="iso"),
            renderer,
        ]
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(formatter)
    handler.addFilter(exclude_websocket_handshake)
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.captureWarnings(True)

    # The uvicorn command installs its own handler before it imports the app.
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    for logger_name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
