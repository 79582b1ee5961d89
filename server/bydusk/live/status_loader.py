"""Batches the status loads of all sockets on a trip into one set of queries."""

import asyncio
from collections.abc import Callable
from typing import NamedTuple
from uuid import UUID

from fastapi.concurrency import run_in_threadpool

from bydusk.database import SessionFactory
from bydusk.settings import Settings
from bydusk.status.access import begin_snapshot, find_trip_contacts
from bydusk.status.schemas import StatusResponse
from bydusk.status.service import build_statuses

# Leaves the remaining pool connections to HTTP requests when every socket reconnects at once.
MAX_CONCURRENT_LOAD_COUNT = 3

# Converts a payload and its status token to a WebSocket message.
MessageRenderer = Callable[[StatusResponse, str, Settings], str]


class MessageKey(NamedTuple):
    status_token: str
    render_message: MessageRenderer


class Batch(NamedTuple):
    keys: set[MessageKey]
    task: asyncio.Task[dict[MessageKey, str]]


class StatusLoader:
    def __init__(self, session_factory: SessionFactory, settings: Settings) -> None:
        self._session_factory = session_factory
        self._settings = settings
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_LOAD_COUNT)
        # Only batches that have not read yet, so that a caller never gets data older than its call.
        self._pending_batches: dict[UUID, Batch] = {}

    async def find_trip_id(self, status_token: str) -> UUID | None:
        async with self._semaphore:
            return await run_in_threadpool(self._query_trip_id, status_token)

    async def load_message(self, trip_id: UUID, key: MessageKey) -> str | None:
        """Return None if key.status_token no longer grants access."""
        if trip_id not in self._pending_batches:
            task = asyncio.create_task(self._run_batch(trip_id))
            self._pending_batches[trip_id] = Batch(set(), task)
        batch = self._pending_batches[trip_id]
        batch.keys.add(key)
        # A client's disconnect must not cancel the load for the other clients.
        return (await asyncio.shield(batch.task)).get(key)

    async def _run_batch(self, trip_id: UUID) -> dict[MessageKey, str]:
        async with self._semaphore:
            keys = self._pending_batches.pop(trip_id).keys
            return await run_in_threadpool(self._render_messages, keys)

    def _query_trip_id(self, status_token: str) -> UUID | None:
        with self._session_factory() as session:
            viewers = find_trip_contacts(session, [status_token])
            return viewers[0].trip_id if viewers else None

    def _render_messages(self, keys: set[MessageKey]) -> dict[MessageKey, str]:
        with self._session_factory() as session:
            begin_snapshot(session)
            viewers = find_trip_contacts(session, {key.status_token for key in keys})
            statuses = build_statuses(session, viewers)
        return {
            key: key.render_message(statuses[key.status_token], key.status_token, self._settings)
            for key in keys
            if key.status_token in statuses
        }
