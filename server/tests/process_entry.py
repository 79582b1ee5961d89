"""The app factory of tests.processes: settings from the environment, and a fake push sender."""

import gc
import os

import structlog

from bydusk.adapters import Adapters
from bydusk.adapters.smtp import SmtpEmailSender
from bydusk.app import create_app
from bydusk.log_config import configure_logging
from bydusk.settings import Settings
from dev.fake_push_sender import FakePushSender


def create_process_app():
    configure_logging(structlog.processors.JSONRenderer())
    settings = Settings()
    push_sender = FakePushSender(delay_seconds=float(os.environ.get("PUSH_DELAY_SECONDS", "0")))
    app = create_app(
        settings, Adapters(email_sender=SmtpEmailSender(settings), push_sender=push_sender)
    )
    # As in bydusk.main, so that the benchmarks measure the same configuration.
    gc.freeze()
    return app
