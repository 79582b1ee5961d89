"""In-process fan-out of change notifications to WebSocket handlers."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

from bydusk.changes import CHANNELS

# The longest interval between two access checks, and between two status messages.
REFRESH_INTERVAL_SECONDS = 60


class Subscription:
    """Coalesces notifications, so that a slow client accumulates no backlog."""

    def __init__(self) -> None:
        self._changed_channels: set[str] = set()
        self._change_event = asyncio.Event()

    def mark_changed(self, *channels: str) -> None:
        self._changed_channels.update(channels)
        self._change_event.set()

    async def wait_for_changes(self) -> set[str]:
        """Return the channels notified since the previous call; empty on a timeout."""
        with suppress(TimeoutError):
            async with asyncio.timeout(REFRESH_INTERVAL_SECONDS):
                await self._change_event.wait()
        self._change_event.clear()
        changed_channels, self._changed_channels = self._changed_channels, set()
        return changed_channels


class SubscriptionRegistry:
    """Subscriptions keyed by notification payload: a trip id or a user id."""

    def __init__(self) -> None:
        self._subscriptions: defaultdict[str, set[Subscription]] = defaultdict(set)

    @contextmanager
    def open_subscription(self, entity_id: UUID) -> Iterator[Subscription]:
        payload, subscription = str(entity_id), Subscription()
        self._subscriptions[payload].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[payload].remove(subscription)
            if not self._subscriptions[payload]:
                del self._subscriptions[payload]

    def dispatch_notification(self, channel: str, payload: str) -> None:
        for subscription in self._subscriptions.get(payload, ()):
            subscription.mark_changed(channel)

    def mark_all_changed(self) -> None:
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.mark_changed(*CHANNELS)
