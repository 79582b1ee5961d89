import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import datetime

import structlog

from bydusk.clock import get_current_time

POLL_INTERVAL_SECONDS = 1
RETRY_DELAY_SECONDS = 1

logger = structlog.get_logger()


class WorkerLoop:
    """Calls run_iteration after each wake(), after each error and, if is_periodic, as a poll."""

    def __init__(
        self, name: str, run_iteration: Callable[[], Awaitable[None]], is_periodic: bool
    ) -> None:
        # End of the latest iteration that raised no error.
        self.last_iteration_at = get_current_time()
        self.last_error_at: datetime | None = None
        self._name = name
        self._run_iteration = run_iteration
        self._poll_interval_seconds = POLL_INTERVAL_SECONDS if is_periodic else None
        self._wake_event = asyncio.Event()
        self._is_stopped = False

    async def run(self) -> None:
        while not self._is_stopped:
            self._wake_event.clear()
            timeout_seconds = self._poll_interval_seconds
            try:
                await self._run_iteration()
                self.last_iteration_at = get_current_time()
            except Exception:
                logger.exception("worker_iteration_failed", loop=self._name)
                self.last_error_at = get_current_time()
                timeout_seconds = RETRY_DELAY_SECONDS
            with suppress(TimeoutError):
                async with asyncio.timeout(timeout_seconds):
                    await self._wake_event.wait()

    def wake(self) -> None:
        self._wake_event.set()

    def stop(self) -> None:
        """Make run() return after the current iteration."""
        self._is_stopped = True
        self.wake()
