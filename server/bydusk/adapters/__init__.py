from dataclasses import dataclass

from bydusk.adapters.email import EmailSender
from bydusk.adapters.push import PushSender


@dataclass(frozen=True)
class Adapters:
    email_sender: EmailSender
    # None disables the push channel.
    push_sender: PushSender | None
