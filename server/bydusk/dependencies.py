from collections.abc import Iterator
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from bydusk.adapters import Adapters
from bydusk.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_adapters(connection: HTTPConnection) -> Adapters:
    return cast(Adapters, connection.app.state.adapters)


def open_transaction(connection: HTTPConnection) -> Iterator[Session]:
    with connection.app.state.session_factory.begin() as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
AppAdapters = Annotated[Adapters, Depends(get_adapters)]
# scope="function" commits before the response is sent, so a 2xx status implies a durable write.
DatabaseSession = Annotated[Session, Depends(open_transaction, scope="function")]
