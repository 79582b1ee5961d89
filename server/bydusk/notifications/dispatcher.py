import asyncio
from collections.abc import Callable

import structlog

from bydusk.adapters import Adapters
from bydusk.database import SessionFactory
from bydusk.models import Channel
from bydusk.notifications.claims import Claim, claim_deliveries
from bydusk.notifications.results import SendResult, record_results
from bydusk.notifications.sending import attempt_delivery
from bydusk.settings import Settings
from bydusk.worker_loop import WorkerLoop

PUSH_CONCURRENCY = 20

logger = structlog.get_logger()


class Dispatcher:
    """Claims and sends the deliveries of one channel.

    A delivery occupies a slot from its claim until its result is committed. A claimed delivery
    therefore never waits in memory, where its checks and content would go stale, and a crash
    repeats at most one send per slot.
    """

    def __init__(
        self,
        channel: Channel,
        session_factory: SessionFactory,
        adapters: Adapters,
        settings: Settings,
        can_take_over_leases: Callable[[], bool],
    ) -> None:
        self._channel = channel
        self._session_factory = session_factory
        self._adapters = adapters
        self._settings = settings
        self._can_take_over_leases = can_take_over_leases
        self._slot_count = (
            settings.smtp_connection_count if channel is Channel.EMAIL else PUSH_CONCURRENCY
        )
        self._send_tasks: set[asyncio.Task[SendResult]] = set()
        self.loop = WorkerLoop(channel.value, self.run_iteration, is_periodic=False)

    @property
    def is_idle(self) -> bool:
        return not self._send_tasks

    async def run_iteration(self) -> None:
        """Record the finished sends and fill the free slots."""
        finished_tasks = {task for task in self._send_tasks if task.done()}
        results = [task.result() for task in finished_tasks]
        free_slot_count = self._slot_count - len(self._send_tasks - finished_tasks)
        # After a database error, finished_tasks stay in _send_tasks for the next iteration.
        claims = await asyncio.to_thread(self._record_and_claim, results, free_slot_count)
        self._send_tasks -= finished_tasks
        for claim in claims:
            task = asyncio.create_task(attempt_delivery(claim, self._adapters, self._settings))
            task.add_done_callback(lambda _task: self.loop.wake())
            self._send_tasks.add(task)
            # Yield, so that the network waits of earlier sends overlap the rendering of later ones.
            await asyncio.sleep(0)

    async def finish_sends(self, timeout_seconds: float | None) -> None:
        """Record the sends that finish in time. The others are retried when their leases expire."""
        if self.is_idle:
            return
        finished_tasks, pending_tasks = await asyncio.wait(
            self._send_tasks, timeout=timeout_seconds
        )
        self._send_tasks.clear()
        for task in pending_tasks:
            task.cancel()
        results = [task.result() for task in finished_tasks]
        await asyncio.to_thread(self._record_and_claim, results, claim_limit=0)

    def _record_and_claim(self, results: list[SendResult], claim_limit: int) -> list[Claim]:
        with self._session_factory.begin() as session:
            record_results(session, results)
            claims = claim_deliveries(
                session, self._channel, claim_limit, self._can_take_over_leases()
            )
        if sent_count := sum(result.failure is None for result in results):
            logger.info("deliveries_sent", channel=self._channel, count=sent_count)
        return claims
