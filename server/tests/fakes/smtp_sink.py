import asyncio
import math
import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


class SmtpSink:
    """A loopback SMTP server that stores parsed messages. server_options go to aiosmtpd."""

    def __init__(self, **server_options):
        self.messages = []
        # The messages that were answered with a data_reply other than 250.
        self.refused_messages = []
        self.data_reply = "250 OK"
        # An error reply to MAIL.
        self.sender_reply = None
        # Error replies to RCPT, by address.
        self.recipient_replies = {}
        # Every connection that has carried a message.
        self.connections = set()
        self.port = find_free_port()
        self.url = f"smtp://127.0.0.1:{self.port}"
        self._reply_limit = math.inf
        self._resume_event = asyncio.Event()
        self._controller = Controller(
            self, "127.0.0.1", self.port, server_hostname="localhost", **server_options
        )

    def __enter__(self):
        self._controller.start()
        return self

    def __exit__(self, *_exception_info):
        self._controller.stop()

    def get_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]

    def get_subjects(self, recipient):
        return [message["Subject"] for message in self.get_messages(recipient)]

    def hang_after(self, message_count):
        """Store the messages after the first message_count, but do not reply until resume()."""
        self._reply_limit = message_count

    def resume(self):
        self._controller.loop.call_soon_threadsafe(self._resume_event.set)

    def require_login(self):
        self._controller.SMTP_kwargs["auth_required"] = True

    def close_connections(self):
        for connection in self.connections:
            self._controller.loop.call_soon_threadsafe(connection.transport.close)

    async def handle_MAIL(self, _server, _session, envelope, address, _options):  # noqa: N802
        if self.sender_reply is not None:
            return self.sender_reply
        envelope.mail_from = address
        return "250 OK"

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address in self.recipient_replies:
            return self.recipient_replies[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, _session, envelope):  # noqa: N802
        self.connections.add(server)
        reply = self.data_reply
        target = self.messages if reply.startswith("250") else self.refused_messages
        target.append(message_from_bytes(envelope.content, policy=policy.default))
        if len(self.messages) + len(self.refused_messages) > self._reply_limit:
            await self._resume_event.wait()
        return reply
