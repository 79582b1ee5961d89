import asyncio
from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta

import structlog

from bydusk.clock import get_current_time

POLL_INTERVAL_SECONDS = 1

logger = structlog.get_logger()


class PollingLoop:
    """Calls run_iteration after each wake() or POLL_INTERVAL_SECONDS, and survives its errors."""

    def __init__(self, name: str, run_iteration: Callable[[], Awaitable[None]]) -> None:
        # End of the latest iteration that raised no error.
        self.last_iteration_at = get_current_time()
        self._last_error_at: datetime | None = None
        self._name = name
        self._run_iteration = run_iteration
        self._wake_event = asyncio.Event()
        self._is_stopped = False

    async def run(self) -> None:
        while not self._is_stopped:
            self._wake_event.clear()
            try:
                await self._run_iteration()
                self.last_iteration_at = get_current_time()
            except Exception:
                self._last_error_at = get_current_time()
                logger.exception("worker_iteration_failed", loop=self._name)
            timer = asyncio.get_running_loop().call_later(POLL_INTERVAL_SECONDS, self.wake)
            await self._wake_event.wait()
            timer.cancel()

    def has_failed_within(self, period: timedelta) -> bool:
        return self._last_error_at is not None and get_current_time() - self._last_error_at < period

    def wake(self) -> None:
        self._wake_event.set()

    def stop(self) -> None:
        """Make run() return after the current iteration."""
        self._is_stopped = True
        self.wake()
