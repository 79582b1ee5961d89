from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import cast

import structlog
from apscheduler.job import Job
from apscheduler.jobstores.base import BaseJobStore
from apscheduler.jobstores.sqlalchemy import SQLAlchemyJobStore
from apscheduler.schedulers.base import BaseScheduler
from sqlalchemy import delete

from bydusk.models import deadline_jobs

logger = structlog.get_logger()


@contextmanager
def log_job_store_error(operation: str) -> Iterator[None]:
    """Log an error instead of raising it: without its job, an alert is at most one poll late."""
    try:
        yield
    except Exception:
        logger.exception("job_store_failed", operation=operation)


class DeadlineJobStore(SQLAlchemyJobStore):  # type: ignore[misc]
    """An error from remove_job or get_next_run_time would terminate the scheduler's thread."""

    def start(self, scheduler: BaseScheduler, alias: str) -> None:
        # Skips the superclass's CREATE TABLE: Alembic manages the table.
        BaseJobStore.start(self, scheduler, alias)

    def get_due_jobs(self, now: datetime) -> list[Job]:
        """Coalesce the due jobs into one, as the scheduler spends a transaction on each."""
        due_jobs: list[Job] = super().get_due_jobs(now)
        if len(due_jobs) > 1:
            is_due = deadline_jobs.c.next_run_time <= now.timestamp()
            with self.engine.begin() as connection:
                connection.execute(delete(deadline_jobs).where(is_due))
        return due_jobs[:1]

    def get_next_run_time(self) -> datetime | None:
        with log_job_store_error("get_next_run_time"):
            return cast(datetime | None, super().get_next_run_time())
        return None

    def remove_job(self, job_id: str) -> None:
        """Remove the job if it exists. Another process or a request may have removed it."""
        with log_job_store_error("remove_job"), self.engine.begin() as connection:
            connection.execute(delete(deadline_jobs).where(deadline_jobs.c.id == job_id))
