from typing import Annotated

from fastapi import Depends
from sqlalchemy.orm import Session

from bydusk.dependencies import DatabaseSession
from bydusk.status.access import begin_snapshot


def get_snapshot_session(session: DatabaseSession) -> Session:
    begin_snapshot(session)
    return session


SnapshotSession = Annotated[Session, Depends(get_snapshot_session)]
