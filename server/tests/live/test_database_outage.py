from contextlib import contextmanager

import pytest
from psycopg import sql
from sqlalchemy import make_url

from bydusk.changes import publish_trip_changes
from bydusk.live.listener import APPLICATION_NAME
from dev.databases import connect_to_maintenance_database
from tests.factories import insert_position
from tests.live.support import receive_close_code, receive_json

TERMINATE_STATEMENT = """
    SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
        AND pid <> pg_backend_pid() AND (application_name = %s) = %s
"""


@pytest.fixture
def cut_connections(database_url, session):
    """Terminate the listener's connection or all the others, except that of `session`."""
    database_name = sql.Identifier(make_url(database_url).database)
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")

    @contextmanager
    def cut_connections(is_listener):
        connection = session.connection()
        with connect_to_maintenance_database(database_url) as maintenance_connection:
            maintenance_connection.execute(statement.format(database_name, False))
            try:
                rows = connection.exec_driver_sql(
                    TERMINATE_STATEMENT, (APPLICATION_NAME, is_listener)
                )
                assert rows.all()
                yield
            finally:
                maintenance_connection.execute(statement.format(database_name, True))

    return cut_connections


def test_change_during_listener_outage_arrives_after_reconnection(
    open_status_socket, cut_connections, session, dad, trip
):
    socket = open_status_socket(dad)

    with cut_connections(is_listener=True):
        insert_position(session, trip, lat=47)

    assert receive_json(socket)["last_position"]["lat"] == 47


def test_notifications_resume_after_reconnection(
    open_status_socket, cut_connections, maya, dad, trip
):
    socket = open_status_socket(dad)
    with cut_connections(is_listener=True):
        pass
    assert receive_json(socket)["state"] == "active"

    maya.end_trip(trip.id)

    assert receive_json(socket)["state"] == "ended"


def test_app_refetches_everything_after_listener_outage(
    open_user_socket, cut_connections, owner_headers
):
    socket = open_user_socket(owner_headers)

    with cut_connections(is_listener=True):
        pass

    assert {receive_json(socket)["topic"] for _ in range(3)} == {"trip", "contacts", "watching"}


def test_failed_load_closes_the_socket_with_a_retry_code(
    open_status_socket, cut_connections, session, dad, trip
):
    socket = open_status_socket(dad)

    with cut_connections(is_listener=False):
        publish_trip_changes(session, [trip.id])
        session.commit()

        assert receive_close_code(socket) == 1013
