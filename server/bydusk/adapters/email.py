from dataclasses import dataclass, field
from typing import Protocol


@dataclass(frozen=True)
class EmailContent:
    subject: str
    text: str
    html: str
    headers: dict[str, str] = field(default_factory=dict)


class EmailSender(Protocol):
    async def send(self, recipient: str, content: EmailContent, message_id: str) -> None: ...
