"""One APScheduler date job per active trip. A job only wakes the worker."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from typing import Annotated, cast
from uuid import UUID

import structlog
from apscheduler.events import EVENT_JOB_EXECUTED
from apscheduler.schedulers.background import BackgroundScheduler
from apscheduler.schedulers.base import BaseScheduler
from apscheduler.triggers.date import DateTrigger
from fastapi import Depends, Request
from sqlalchemy import Engine

from bydusk.deadlines.job_store import DeadlineJobStore, log_job_store_error

logger = structlog.get_logger()


def log_deadline() -> None:
    """The function of every job. Stored jobs refer to it by module and name."""
    logger.debug("deadline_reached")


class PausedScheduler(BaseScheduler):  # type: ignore[misc]
    """A scheduler that only writes to its job store, and so needs no thread."""

    def wakeup(self) -> None:
        """Do nothing: there is no thread to wake."""

    def shutdown(self, wait: bool = True) -> None:
        super().shutdown(wait)


class DeadlineJobWriter:
    """Stores jobs for request handlers, and logs errors instead of raising them.

    It has its own scheduler because the running one holds a lock while it processes due jobs.
    """

    def __init__(self, engine: Engine) -> None:
        self._scheduler = PausedScheduler(timezone=UTC)
        self._scheduler.add_jobstore(DeadlineJobStore(engine=engine))
        self._scheduler.start(paused=True)

    def replace_job(self, trip_id: UUID, deadline_at: datetime) -> None:
        with log_job_store_error("replace_job"):
            self._scheduler.add_job(
                log_deadline,
                DateTrigger(deadline_at, timezone=UTC),
                id=str(trip_id),
                replace_existing=True,
                misfire_grace_time=None,
            )

    def remove_job(self, trip_id: UUID) -> None:
        self._scheduler.remove_job(str(trip_id))


@asynccontextmanager
async def run_scheduler(
    engine: Engine, on_deadline: Callable[[], None]
) -> AsyncIterator[BackgroundScheduler]:
    """Call on_deadline in the running event loop whenever a stored job is due."""
    event_loop = asyncio.get_running_loop()
    scheduler = BackgroundScheduler(timezone=UTC)
    scheduler.add_jobstore(DeadlineJobStore(engine=engine))
    scheduler.add_listener(
        lambda _event: event_loop.call_soon_threadsafe(on_deadline), EVENT_JOB_EXECUTED
    )
    scheduler.start()
    try:
        yield scheduler
    finally:
        # remove_jobstore waits for the current pass. shutdown alone can deadlock with that pass,
        # as the two acquire the executor and job store locks in opposite orders.
        await asyncio.to_thread(scheduler.remove_jobstore, "default", shutdown=False)
        await asyncio.to_thread(scheduler.shutdown)


async def get_deadline_jobs(request: Request) -> DeadlineJobWriter:
    return cast(DeadlineJobWriter, request.app.state.deadline_jobs)


DeadlineJobs = Annotated[DeadlineJobWriter, Depends(get_deadline_jobs)]
