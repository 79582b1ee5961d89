import asyncio
import ssl
import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from email.utils import formataddr, parseaddr
from typing import NamedTuple
from urllib.parse import SplitResult, unquote, urlsplit

import structlog
from aiosmtplib import (
    SMTP,
    SMTPAuthenticationError,
    SMTPDataError,
    SMTPException,
    SMTPNotSupported,
    SMTPRecipientRefused,
    SMTPRecipientsRefused,
    SMTPResponseException,
)
from email_validator import validate_email

from bydusk.adapters.email import EmailContent, EmailError
from bydusk.adapters.mime import serialize_message
from bydusk.clock import get_current_time
from bydusk.settings import Settings

SMTP_SCHEMES = ("smtp", "smtp+starttls", "smtps")
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")
LOGIN_REPLY_CODES = (530, 535)
# A firewall can drop an older connection silently, and a send on it would run into its timeout.
MAX_IDLE_SECONDS = 30

logger = structlog.get_logger()


class IdleConnection(NamedTuple):
    client: SMTP
    released_at: float


def parse_smtp_url(smtp_url: str) -> SplitResult:
    url = urlsplit(smtp_url)
    if url.scheme not in SMTP_SCHEMES:
        raise ValueError(
            f"SMTP_URL scheme must be smtp, smtp+starttls or smtps, got {url.scheme!r}"
        )
    if not url.hostname or url.path.strip("/") or url.query or url.fragment:
        raise ValueError("SMTP_URL must be scheme://[user:password@]host[:port], percent-encoded")
    if url.username and url.scheme == "smtp" and url.hostname not in LOOPBACK_HOSTS:
        raise ValueError("SMTP_URL with a login must use smtp+starttls or smtps, got 'smtp'")
    return url


class SmtpEmailSender:
    """Sends over a pool of at most settings.smtp_connection_count connections."""

    def __init__(self, settings: Settings) -> None:
        self.is_login_rejected = False
        self.unavailable_since: datetime | None = None
        self._url = parse_smtp_url(settings.smtp_url.get_secret_value())
        self._port = self._url.port
        self._tls_context = None if self._url.scheme == "smtp" else ssl.create_default_context()
        self._local_hostname = urlsplit(settings.public_url).hostname
        sender_name, self._sender_address = parseaddr(settings.mail_from)
        self._from_header = formataddr((sender_name, self._sender_address))
        self._semaphore = asyncio.Semaphore(settings.smtp_connection_count)
        self._idle_connections: list[IdleConnection] = []

    async def send(self, recipient: str, content: EmailContent, message_id: str) -> None:
        if not recipient.isascii():
            # An internationalized domain has an ASCII form; a non-ASCII local part has none.
            address = validate_email(recipient, check_deliverability=False)
            recipient = address.ascii_email or recipient
        message = serialize_message(self._from_header, recipient, content, message_id)
        async with self._semaphore:
            client = self._acquire_client()
            try:
                with self._translate_errors():
                    await self._send_with_reconnect(client, recipient, message)
            finally:
                if client.is_connected:
                    self._idle_connections.append(IdleConnection(client, time.monotonic()))

    async def check_login(self) -> None:
        with self._translate_errors():
            async with self._create_client() as client:
                # A server that requires a login reports a missing one only in reply to MAIL.
                await client.mail(self._sender_address)

    async def aclose(self) -> None:
        while self._idle_connections:
            self._idle_connections.pop().client.close()

    def _create_client(self) -> SMTP:
        return SMTP(
            hostname=self._url.hostname,
            port=self._port,
            username=self._url.username and unquote(self._url.username),
            password=self._url.password and unquote(self._url.password),
            use_tls=self._url.scheme == "smtps",
            start_tls=self._url.scheme == "smtp+starttls",
            tls_context=self._tls_context,
            local_hostname=self._local_hostname,
        )

    def _acquire_client(self) -> SMTP:
        while self._idle_connections:
            client, released_at = self._idle_connections.pop()
            if client.is_connected and time.monotonic() - released_at < MAX_IDLE_SECONDS:
                return client
            client.close()
        return self._create_client()

    async def _send_with_reconnect(self, client: SMTP, recipient: str, message: bytes) -> None:
        if client.is_connected:
            try:
                return await self._transmit_message(client, recipient, message)
            except SMTPException:
                # Servers close a connection after an idle period or a number of messages.
                if client.is_connected:
                    raise
                logger.info("smtp_connection_lost")
                client.close()
        await client.connect()
        return await self._transmit_message(client, recipient, message)

    async def _transmit_message(self, client: SMTP, recipient: str, message: bytes) -> None:
        mail_options = [] if recipient.isascii() else ["SMTPUTF8"]
        await client.sendmail(self._sender_address, recipient, message, mail_options=mail_options)

    @contextmanager
    def _translate_errors(self) -> Iterator[None]:
        """Raise EmailError with no cause attached, as reply text often quotes the recipient."""
        try:
            yield
        except SMTPRecipientsRefused as error:
            raise self._classify_reply(error.recipients[0]) from None
        except SMTPResponseException as error:
            raise self._classify_reply(error) from None
        except SMTPNotSupported as error:
            raise EmailError(error.message, is_permanent=True) from None
        except (SMTPException, OSError) as error:
            self._record_availability(is_available=False)
            raise EmailError(f"{type(error).__name__}: {error}") from None
        self.is_login_rejected = False
        self._record_availability(is_available=True)

    def _record_availability(self, is_available: bool) -> None:
        if is_available:
            self.unavailable_since = None
        elif self.unavailable_since is None:
            self.unavailable_since = get_current_time()

    def _classify_reply(self, reply: SMTPResponseException) -> EmailError:
        if isinstance(reply, SMTPAuthenticationError) or reply.code in LOGIN_REPLY_CODES:
            self.is_login_rejected = True
            self._record_availability(is_available=True)
            return EmailError(f"SMTP {reply.code}: login rejected")
        # A 5xx reply before RCPT concerns the configuration, which an operator can still correct.
        is_message_refused = isinstance(reply, SMTPRecipientRefused | SMTPDataError)
        self._record_availability(is_available=is_message_refused)
        return EmailError(f"SMTP {reply.code}", is_message_refused and reply.code >= 500)
