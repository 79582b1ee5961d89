"""In-process fan-out of change notifications to WebSocket handlers."""

import asyncio
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

# The longest interval between two access checks, and between two status messages.
REFRESH_INTERVAL_SECONDS = 60


class Subscription:
    """Coalesces notifications, so that a slow client accumulates no backlog."""

    def __init__(self) -> None:
        self._changed_channels: set[str] = set()
        self._change_event = asyncio.Event()

    def mark_changed(self, channel: str) -> None:
        self._changed_channels.add(channel)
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
    def __init__(self) -> None:
        # Keyed by channel and notification payload.
        self._subscriptions: defaultdict[tuple[str, str], set[Subscription]] = defaultdict(set)

    @contextmanager
    def open_subscription(self, channels: Iterable[str], entity_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        keys = [(channel, str(entity_id)) for channel in channels]
        for key in keys:
            self._subscriptions[key].add(subscription)
        try:
            yield subscription
        finally:
            for key in keys:
                self._subscriptions[key].remove(subscription)
                if not self._subscriptions[key]:
                    del self._subscriptions[key]

    def dispatch_notification(self, channel: str, payload: str) -> None:
        for subscription in self._subscriptions.get((channel, payload), ()):
            subscription.mark_changed(channel)

    def mark_all_changed(self) -> None:
        for channel, payload in self._subscriptions:
            self.dispatch_notification(channel, payload)
