from collections.abc import AsyncIterator, Iterator
from typing import Annotated, cast

from anyio import Semaphore
from anyio.lowlevel import RunVar
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from bydusk.adapters import Adapters
from bydusk.errors import NotFoundError
from bydusk.settings import Settings

# Must be below the engine's 15 connections. A request holds its connection between thread pool
# calls, so requests that waited for a connection inside a thread would deadlock the thread pool.
MAX_REQUEST_TRANSACTION_COUNT = 12

transaction_semaphore = RunVar[Semaphore]("transaction_semaphore")


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_adapters(connection: HTTPConnection) -> Adapters:
    return cast(Adapters, connection.app.state.adapters)


async def reject_nul_in_path(connection: HTTPConnection) -> None:
    """PostgreSQL rejects NUL in a text parameter, and no valid token contains it."""
    if "\x00" in connection.scope["path"]:
        raise NotFoundError


async def limit_open_transactions() -> AsyncIterator[None]:
    if transaction_semaphore.get(None) is None:
        transaction_semaphore.set(Semaphore(MAX_REQUEST_TRANSACTION_COUNT))
    async with transaction_semaphore.get():
        yield


def open_transaction(
    connection: HTTPConnection,
    _limit: Annotated[None, Depends(limit_open_transactions, scope="function")],
) -> Iterator[Session]:
    with connection.app.state.session_factory.begin() as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
AppAdapters = Annotated[Adapters, Depends(get_adapters)]
# scope="function" commits before the response is sent, so a 2xx status implies a durable write.
DatabaseSession = Annotated[Session, Depends(open_transaction, scope="function")]
