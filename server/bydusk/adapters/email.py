from dataclasses import dataclass, field
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class EmailContent:
    subject: str
    text: str
    html: str
    # Values must be printable ASCII. They are sent unfolded.
    headers: dict[str, str] = field(default_factory=dict)


class EmailError(Exception):
    """A failed send. reason is stored and logged, so it never quotes the server's reply text."""

    def __init__(self, reason: str, is_permanent: bool = False) -> None:
        super().__init__(reason)
        self.reason = reason
        self.is_permanent = is_permanent


class EmailSender(Protocol):
    # Whether the server rejected the login in the latest send or check_login that reached it.
    is_login_rejected: bool
    # Since when every send and check_login has failed on the connection, TLS or sender address.
    unavailable_since: datetime | None

    async def send(self, recipient: str, content: EmailContent, message_id: str) -> None:
        """Return once the server has accepted the message, or raise EmailError."""

    async def check_login(self) -> None:
        """Update both attributes without sending a message. Raise EmailError on any failure."""

    async def aclose(self) -> None: ...
