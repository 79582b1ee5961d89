"""The background tasks of every server process: enqueue what is due, then send it."""

import asyncio
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import AsyncExitStack, asynccontextmanager, contextmanager
from datetime import timedelta

import structlog
from apscheduler.schedulers.base import BaseScheduler
from fastapi import FastAPI
from sqlalchemy import RowMapping, event, text
from sqlalchemy.orm import Session

from bydusk.adapters import Adapters
from bydusk.adapters.email import EmailError, EmailSender
from bydusk.clock import get_current_time
from bydusk.database import SessionFactory, create_database_engine, create_session_factory
from bydusk.deadlines.jobs import run_scheduler
from bydusk.models import Channel
from bydusk.notifications.dispatcher import Dispatcher
from bydusk.notifications.enqueue import HAS_NEW_DELIVERIES
from bydusk.settings import Settings
from bydusk.trips.timed_notices import enqueue_due_reminders, enqueue_due_repeats
from bydusk.trips.transitions import mark_overdue_trips
from bydusk.worker_loop import POLL_INTERVAL_SECONDS, WorkerLoop

# Below PostgreSQL's deadlock_timeout of 1 s, so that the worker, which retries, is the one to
# abort when it and a request lock the same deliveries in different orders.
LOCK_TIMEOUT_MS = 500
SHUTDOWN_TIMEOUT_SECONDS = 8
LOGIN_CHECK_INTERVAL_SECONDS = 300
# Not used for a rejected login, because relays lock an account after repeated failures.
RELAY_RECHECK_INTERVAL_SECONDS = 10
# Leases expire during a database outage although their holders are alive. The holders get this
# long after it to record their results, before another process repeats their sends.
OUTAGE_RECOVERY_PERIOD = timedelta(seconds=10)

# The only statement of an idle iteration. min() reads each partial index, whereas with EXISTS
# outdated statistics can make the planner scan the table.
DUE_WORK_QUERY = text("""
    SELECT
        (SELECT min(deadline_at) FROM trips WHERE state = 'active') <= :now AS has_due_deadlines,
        (SELECT min(next_notice_at) FROM trips) <= :now AS has_due_repeats,
        (SELECT min(reminder_at) FROM trips) <= :now AS has_due_reminders,
        (
            SELECT min(next_attempt_at) FROM deliveries WHERE status = 'queued'
        ) <= :now AS has_due_deliveries
""")
# By column of DUE_WORK_QUERY, in order of execution.
ENQUEUE_STEPS = {
    "has_due_deadlines": mark_overdue_trips,
    "has_due_repeats": enqueue_due_repeats,
    "has_due_reminders": enqueue_due_reminders,
}

logger = structlog.get_logger()


def enqueue_due_notices(
    session_factory: SessionFactory, step_names: Iterable[str] = ENQUEUE_STEPS
) -> None:
    # Separate transactions: an error in a later step must not roll back an overdue notice.
    for step_name in step_names:
        with session_factory.begin() as session:
            ENQUEUE_STEPS[step_name](session)


class Worker:
    """The main loop finds due work. Each channel sends in its own loop, so none delays another."""

    def __init__(
        self, session_factory: SessionFactory, adapters: Adapters, settings: Settings
    ) -> None:
        self._session_factory = session_factory
        self.main_loop = WorkerLoop("main", self.run_iteration, is_periodic=True)
        self.dispatchers = [
            Dispatcher(channel, session_factory, adapters, settings, self.can_take_over_leases)
            for channel in Channel
        ]

    async def run_iteration(self) -> None:
        due_work = await asyncio.to_thread(self._find_due_work)
        if due_work["has_due_deliveries"]:
            self._wake_dispatchers()
        if step_names := [name for name in ENQUEUE_STEPS if due_work[name]]:
            await asyncio.to_thread(enqueue_due_notices, self._session_factory, step_names)

    def can_take_over_leases(self) -> bool:
        error_at = self.main_loop.last_error_at
        return error_at is None or get_current_time() - error_at >= OUTAGE_RECOVERY_PERIOD

    @contextmanager
    def wake_on_enqueue(self, session_factory: SessionFactory) -> Iterator[None]:
        """Wake the dispatchers whenever a session of session_factory commits new deliveries."""
        event_loop = asyncio.get_running_loop()

        def handle_commit(session: Session) -> None:
            if session.info.pop(HAS_NEW_DELIVERIES, False):
                event_loop.call_soon_threadsafe(self._wake_dispatchers)

        event.listen(session_factory, "after_commit", handle_commit)
        try:
            yield
        finally:
            event.remove(session_factory, "after_commit", handle_commit)

    @asynccontextmanager
    async def run_loops(self) -> AsyncIterator[None]:
        loops = [self.main_loop, *(dispatcher.loop for dispatcher in self.dispatchers)]
        loop_tasks = [asyncio.create_task(loop.run()) for loop in loops]
        try:
            yield
        finally:
            for loop in loops:
                loop.stop()
            await asyncio.gather(*loop_tasks)
            await asyncio.gather(
                *(
                    dispatcher.finish_sends(SHUTDOWN_TIMEOUT_SECONDS)
                    for dispatcher in self.dispatchers
                )
            )

    def _find_due_work(self) -> RowMapping:
        with self._session_factory() as session:
            return session.execute(DUE_WORK_QUERY, {"now": get_current_time()}).mappings().one()

    def _wake_dispatchers(self) -> None:
        for dispatcher in self.dispatchers:
            dispatcher.loop.wake()


async def poll_job_store(scheduler: BaseScheduler) -> None:
    """A sleeping scheduler does not see the jobs that requests and other processes store."""
    while True:
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
        scheduler.wakeup()


async def monitor_smtp_login(email_sender: EmailSender) -> None:
    """Let /health report a rejected login or an unavailable relay before an alert fails."""
    while True:
        try:
            await email_sender.check_login()
        except EmailError as error:
            logger.error("smtp_check_failed", reason=error.reason)
        for _ in range(round(LOGIN_CHECK_INTERVAL_SECONDS / RELAY_RECHECK_INTERVAL_SECONDS)):
            await asyncio.sleep(RELAY_RECHECK_INTERVAL_SECONDS)
            if email_sender.unavailable_since is not None:
                break


@asynccontextmanager
async def run_worker(app: FastAPI) -> AsyncIterator[None]:
    """Run the worker. On exit, finish the sends in flight and close the senders."""
    settings: Settings = app.state.settings
    adapters: Adapters = app.state.adapters
    # A pool of its own, which requests cannot exhaust.
    engine = create_database_engine(settings.database_url, LOCK_TIMEOUT_MS)
    session_factory = create_session_factory(
        engine, is_push_enabled=adapters.push_sender is not None
    )
    worker = app.state.worker = Worker(session_factory, adapters, settings)
    async with AsyncExitStack() as stack:
        stack.callback(engine.dispose)
        stack.push_async_callback(adapters.email_sender.aclose)
        if adapters.push_sender is not None:
            stack.push_async_callback(adapters.push_sender.aclose)
        stack.enter_context(worker.wake_on_enqueue(session_factory))
        stack.enter_context(worker.wake_on_enqueue(app.state.session_factory))
        await stack.enter_async_context(worker.run_loops())
        scheduler = await stack.enter_async_context(run_scheduler(engine, worker.main_loop.wake))
        stack.callback(asyncio.create_task(poll_job_store(scheduler)).cancel)
        stack.callback(asyncio.create_task(monitor_smtp_login(adapters.email_sender)).cancel)
        yield
