from collections.abc import Iterable
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Engine, any_, create_engine, literal, make_url
from sqlalchemy.orm import QueryableAttribute, Session, sessionmaker

CONNECT_TIMEOUT_SECONDS = 5
# Bounds the wait for a database host that vanished without closing its connections.
TCP_TIMEOUT_SECONDS = 10
# Bounds the time for which a frozen process can hold a trip's row lock, and so delay its alert.
IDLE_TRANSACTION_TIMEOUT_SECONDS = 60

SessionFactory = sessionmaker[Session]


def create_database_engine(database_url: str, lock_timeout_ms: int = 0) -> Engine:
    """Create an engine with its own pool. lock_timeout_ms=0 waits for locks indefinitely."""
    options = (
        f"-c timezone=UTC -c lock_timeout={lock_timeout_ms}"
        f" -c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT_SECONDS}s"
        # Compiling a burst's statements takes longer than running them.
        " -c jit=off"
    )
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_pre_ping=True,
        # Bound parameters contain tokens, addresses and coordinates, which must not be logged.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "keepalives_idle": TCP_TIMEOUT_SECONDS,
            "keepalives_interval": 1,
            "tcp_user_timeout": TCP_TIMEOUT_SECONDS * 1000,
            # A prepared statement keeps the plan chosen for an empty queue during a burst, and
            # its generic plan cannot match a bound parameter to a partial index.
            "prepare_threshold": None,
            "options": options,
        },
    )


def create_session_factory(engine: Engine, is_push_enabled: bool = True) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False, info={"is_push_enabled": is_push_enabled})


def match_any(column: QueryableAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like column.in_(values), with one array parameter instead of one parameter per value."""
    return column == any_(literal(list(values), ARRAY(column.type)))
