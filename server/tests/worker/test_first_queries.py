"""Module-level statements are shared by threads, and compile on their first use in a process."""

import sys
from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from multiprocessing import get_context
from threading import Barrier

from bydusk.database import create_database_engine, create_session_factory
from bydusk.notifications.content.context import load_trip_snapshots
from tests.factories import insert_contact_link, insert_position, insert_trip, insert_user

THREAD_COUNT = 8


def load_latitudes_concurrently(database_url, trip_id):
    sys.setswitchinterval(1e-6)
    session_factory = create_session_factory(create_database_engine(database_url))
    barrier = Barrier(THREAD_COUNT, timeout=60)

    def load_latitude(_thread_index):
        with session_factory() as session:
            session.connection()
            barrier.wait()
            return load_trip_snapshots(session, {trip_id})[trip_id].positions.last.lat

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        return list(executor.map(load_latitude, range(THREAD_COUNT)))


def test_new_process_loads_its_first_notice_in_concurrent_threads(session, database_url):
    owner = insert_user(session)
    trip = insert_trip(session, owner, [insert_contact_link(session, owner)])
    position = insert_position(session, trip)

    with ProcessPoolExecutor(1, get_context("spawn")) as executor:
        latitudes = executor.submit(load_latitudes_concurrently, database_url, trip.id).result()

    assert latitudes == [position.lat] * THREAD_COUNT
