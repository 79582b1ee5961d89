from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class PushContent:
    title: str
    body: str
    # data["path"] is the app route that a tap opens.
    data: dict[str, str]
    time_sensitive: bool


class PushResult(StrEnum):
    SENT = "sent"
    FAILED = "failed"
    # A failure that a retry cannot fix, such as a user without a registered device.
    REJECTED = "rejected"


class PushSender(Protocol):
    async def send(
        self, user_id: UUID, title: str, body: str, data: dict[str, str], time_sensitive: bool
    ) -> PushResult: ...

    async def aclose(self) -> None: ...
