"""Runs the server with test logins, after creating, migrating and seeding its database."""

import argparse
import gc
import signal
from contextlib import ExitStack

import email_validator
import psycopg
import structlog
import uvicorn
from sqlalchemy import make_url

from bydusk.log_config import configure_logging
from dev.app import DevSettings, ListenSettings, create_dev_app
from dev.databases import (
    connect_to_maintenance_database,
    create_missing_database,
    create_temporary_database,
    migrate_database,
)
from dev.seed import seed_empty_database


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--prepare-only", action="store_true", help="exit after preparing the database"
    )
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    return parser.parse_args()


def prepare_database(database_url: str) -> None:
    with connect_to_maintenance_database(database_url) as connection:
        # Serializes dev servers that start together on one database.
        database_name = make_url(database_url).database
        connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [database_name])
        create_missing_database(database_url)
        migrate_database(database_url)
        seed_empty_database(database_url)


def run_server(settings: DevSettings) -> None:
    configure_logging(structlog.dev.ConsoleRenderer(colors=False))
    # Allows addresses under the reserved .test domain.
    email_validator.TEST_ENVIRONMENT = True
    app = create_dev_app(settings)
    gc.freeze()
    address = ListenSettings()
    uvicorn.run(
        app, host=address.host, port=address.port, log_config=None, ws_per_message_deflate=False
    )


def main() -> None:
    arguments = parse_arguments()
    settings = DevSettings()
    # uvicorn re-raises SIGTERM after its shutdown, and the default action would skip exit_stack.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with ExitStack() as exit_stack:
        try:
            if arguments.temporary_database:
                settings.database_url = exit_stack.enter_context(create_temporary_database())
            prepare_database(settings.database_url)
        except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
            reason = str(error).splitlines()[0].rpartition("failed: ")[2]
            raise SystemExit(
                f"Cannot use PostgreSQL at {make_url(settings.database_url)} ({reason}). "
                "Start it, or set DATABASE_URL to a server and role that can create databases."
            ) from error
        if not arguments.prepare_only:
            run_server(settings)


if __name__ == "__main__":
    main()
