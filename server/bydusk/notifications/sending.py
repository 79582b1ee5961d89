"""Renders and sends one claimed delivery."""

import asyncio
from urllib.parse import urlsplit

import structlog

from bydusk.adapters import Adapters
from bydusk.adapters.email import EmailError, EmailSender
from bydusk.adapters.push import PushResult, PushSender
from bydusk.notifications.claims import SEND_TIMEOUT_SECONDS, Claim
from bydusk.notifications.messages import (
    MESSAGE_ADAPTER,
    OutgoingEmail,
    OutgoingMessage,
    OutgoingPush,
    render_message,
)
from bydusk.notifications.results import Failure, SendResult
from bydusk.settings import Settings

logger = structlog.get_logger()


async def attempt_delivery(claim: Claim, adapters: Adapters, settings: Settings) -> SendResult:
    """Return every error as a Failure, so that it affects no other delivery."""
    delivery = claim.delivery
    log_fields = {"delivery_id": delivery.id, "kind": delivery.kind, "channel": delivery.channel}
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            failure = await send_claim(claim, adapters, settings)
    except TimeoutError:
        failure = Failure(f"no reply within {SEND_TIMEOUT_SECONDS} s")
    except Exception as error:
        logger.exception("delivery_raised_error", **log_fields)
        failure = Failure(f"internal error: {type(error).__name__}")
    if failure is not None:
        logger.warning("delivery_attempt_failed", reason=failure.reason, **log_fields)
    return SendResult(delivery, failure)


async def send_claim(claim: Claim, adapters: Adapters, settings: Settings) -> Failure | None:
    message = build_outgoing_message(claim, settings)
    match message:
        case OutgoingEmail():
            # The same in every attempt, so that a mailbox can discard a duplicate.
            message_id = f"<{claim.delivery.id}@{urlsplit(settings.public_url).hostname}>"
            return await send_email(adapters.email_sender, message, message_id)
        case OutgoingPush():
            return await send_push(adapters.push_sender, message)
        case None:
            return Failure("the recipient no longer has this channel", is_permanent=True)


def build_outgoing_message(claim: Claim, settings: Settings) -> OutgoingMessage | None:
    if claim.context is None:
        return MESSAGE_ADAPTER.validate_python(claim.delivery.rendered_message)
    return render_message(claim.delivery.channel, claim.context, settings)


async def send_email(sender: EmailSender, email: OutgoingEmail, message_id: str) -> Failure | None:
    try:
        await sender.send(email.recipient, email.content, message_id)
    except EmailError as error:
        return Failure(error.reason, error.is_permanent)
    return None


async def send_push(sender: PushSender | None, push: OutgoingPush) -> Failure | None:
    if sender is None:
        return Failure("push is not configured", is_permanent=True)
    content = push.content
    result = await sender.send(
        push.user_id, content.title, content.body, content.data, content.time_sensitive
    )
    if result is PushResult.SENT:
        return None
    return Failure(f"push {result}", is_permanent=result is PushResult.REJECTED)
