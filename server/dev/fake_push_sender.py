import asyncio
from dataclasses import dataclass, field
from uuid import UUID

from bydusk.adapters.push import PushContent, PushResult


@dataclass(frozen=True)
class RecordedPush(PushContent):
    user_id: UUID


@dataclass
class FakePushSender:
    """Records pushes in memory. `result` and `delay_seconds` simulate failure and latency."""

    result: PushResult = PushResult.SENT
    delay_seconds: float = 0
    pushes: list[RecordedPush] = field(default_factory=list)

    async def send(
        self, user_id: UUID, title: str, body: str, data: dict[str, str], time_sensitive: bool
    ) -> PushResult:
        await asyncio.sleep(self.delay_seconds)
        if self.result is PushResult.SENT:
            self.pushes.append(RecordedPush(title, body, data, time_sensitive, user_id))
        return self.result

    async def aclose(self) -> None:
        """Do nothing: there is no connection to close."""
