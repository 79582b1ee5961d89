from datetime import datetime, timedelta

import structlog
from sqlalchemy.exc import SQLAlchemyError

from bydusk.adapters.email import EmailSender
from bydusk.clock import get_current_time
from bydusk.database import SessionFactory
from bydusk.health.schemas import HealthCheck
from bydusk.notifications.claims import has_unclaimed_delivery

MAX_ITERATION_AGE = timedelta(seconds=30)
MAX_DELIVERY_WAIT = timedelta(seconds=60)
MAX_RELAY_OUTAGE = timedelta(seconds=60)

logger = structlog.get_logger()


def find_failed_checks(
    session_factory: SessionFactory, email_sender: EmailSender, last_iteration_at: datetime
) -> list[HealthCheck]:
    failed_checks = []
    try:
        with session_factory() as session:
            if has_unclaimed_delivery(session, MAX_DELIVERY_WAIT):
                failed_checks.append(HealthCheck.DELIVERY_BACKLOG)
    except SQLAlchemyError:
        logger.exception("health_query_failed")
        failed_checks.append(HealthCheck.DATABASE)
    if get_current_time() - last_iteration_at > MAX_ITERATION_AGE:
        failed_checks.append(HealthCheck.WORKER)
    if email_sender.is_login_rejected:
        failed_checks.append(HealthCheck.SMTP_LOGIN)
    unavailable_since = email_sender.unavailable_since
    if unavailable_since and get_current_time() - unavailable_since >= MAX_RELAY_OUTAGE:
        failed_checks.append(HealthCheck.SMTP_RELAY)
    return failed_checks
