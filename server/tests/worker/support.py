from collections import Counter
from contextlib import contextmanager

from psycopg import sql
from sqlalchemy import func, make_url, select

from bydusk.models import Delivery, DeliveryStatus
from dev.databases import connect_to_maintenance_database
from tests.processes import wait_until


def count_deliveries(session, status, **filters):
    query = select(func.count()).select_from(Delivery).filter_by(status=status, **filters)
    return session.scalar(query)


def wait_until_sent(session, expected_count, **filters):
    wait_until(lambda: count_deliveries(session, DeliveryStatus.SENT, **filters) >= expected_count)


def count_messages_by_recipient(smtp_sink):
    return Counter(message["To"] for message in smtp_sink.messages)


def terminate_connections(database_url):
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND backend_type = 'client backend'",
            [make_url(database_url).database],
        )


@contextmanager
def simulate_database_outage(database_url):
    """Terminate and refuse the connections to the database of database_url alone."""
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    database_name = sql.Identifier(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(statement.format(database_name, False))
        try:
            terminate_connections(database_url)
            yield
        finally:
            connection.execute(statement.format(database_name, True))
