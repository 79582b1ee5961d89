"""The one LISTEN connection of a server process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg
import structlog
from fastapi import FastAPI
from psycopg import sql
from sqlalchemy import make_url

from bydusk.changes import CHANNELS
from bydusk.database import CONNECT_TIMEOUT_SECONDS
from bydusk.live.status_loader import StatusLoader
from bydusk.live.subscriptions import SubscriptionRegistry

APPLICATION_NAME = "bydusk-change-listener"
RECONNECT_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


async def open_listener_connection(database_url: str) -> psycopg.AsyncConnection:
    url = make_url(database_url).set(drivername="postgresql")
    return await psycopg.AsyncConnection.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        # This connection sends no queries, so only TCP keepalives detect a silent network failure.
        keepalives_idle=10,
        keepalives_interval=5,
        keepalives_count=3,
    )


async def listen_for_changes(
    database_url: str, registry: SubscriptionRegistry, first_attempt_event: asyncio.Event
) -> None:
    while True:
        try:
            async with await open_listener_connection(database_url) as connection:
                for channel in CHANNELS:
                    await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
                # PostgreSQL does not replay the notifications sent while no connection listened.
                registry.mark_all_changed()
                first_attempt_event.set()
                async for notification in connection.notifies():
                    registry.dispatch_notification(notification.channel, notification.payload)
        except Exception as error:
            # An error that escaped would cancel the lifespan, and with it the alert worker.
            logger.warning("change_listener_disconnected", error_type=type(error).__name__)
        first_attempt_event.set()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_change_listener(app: FastAPI) -> AsyncIterator[None]:
    registry = app.state.subscription_registry = SubscriptionRegistry()
    app.state.status_loader = StatusLoader(app.state.session_factory, app.state.settings)
    first_attempt_event = asyncio.Event()
    async with asyncio.TaskGroup() as task_group:
        listener_task = task_group.create_task(
            listen_for_changes(app.state.settings.database_url, registry, first_attempt_event)
        )
        await first_attempt_event.wait()
        yield
        listener_task.cancel()
