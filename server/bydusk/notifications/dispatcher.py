import asyncio

from bydusk.adapters import Adapters
from bydusk.database import SessionFactory
from bydusk.models import Channel
from bydusk.notifications.claims import Claim, claim_deliveries
from bydusk.notifications.results import SendResult, record_results
from bydusk.notifications.sending import attempt_delivery
from bydusk.polling import PollingLoop
from bydusk.settings import Settings

PUSH_CONCURRENCY = 20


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
    ) -> None:
        self._channel = channel
        self._session_factory = session_factory
        self._adapters = adapters
        self._settings = settings
        self._slot_count = (
            settings.smtp_connection_count if channel is Channel.EMAIL else PUSH_CONCURRENCY
        )
        self._send_tasks: set[asyncio.Task[SendResult]] = set()
        self.polling_loop = PollingLoop(channel.value, self.run_iteration)

    async def run_iteration(self) -> None:
        await self._record_finished_sends()
        if free_slot_count := self._slot_count - len(self._send_tasks):
            for claim in await asyncio.to_thread(self._commit_claims, free_slot_count):
                task = asyncio.create_task(attempt_delivery(claim, self._adapters, self._settings))
                task.add_done_callback(lambda _task: self.polling_loop.wake())
                self._send_tasks.add(task)

    @property
    def is_idle(self) -> bool:
        return not self._send_tasks

    async def finish_sends(self, timeout_seconds: float | None) -> None:
        """Record the sends that finish in time. The others are retried when their leases expire."""
        if self.is_idle:
            return
        _, unfinished_tasks = await asyncio.wait(self._send_tasks, timeout=timeout_seconds)
        self._send_tasks -= unfinished_tasks
        for task in unfinished_tasks:
            task.cancel()
        await self._record_finished_sends()

    async def _record_finished_sends(self) -> None:
        # After a database error the tasks stay in _send_tasks, so the next iteration retries.
        if finished_tasks := {task for task in self._send_tasks if task.done()}:
            results = [task.result() for task in finished_tasks]
            await asyncio.to_thread(self._commit_results, results)
            self._send_tasks -= finished_tasks

    def _commit_results(self, results: list[SendResult]) -> None:
        with self._session_factory.begin() as session:
            record_results(session, results)

    def _commit_claims(self, limit: int) -> list[Claim]:
        with self._session_factory.begin() as session:
            return claim_deliveries(session, self._channel, limit)
