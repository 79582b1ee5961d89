"""Commands that reach two server processes in the moments around the deadline."""

import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from itertools import cycle

import pytest
from sqlalchemy import select, update

from bydusk.clock import get_current_time
from bydusk.deadlines.jobs import DeadlineJobWriter
from bydusk.models import DeliveryStatus, Trip, TripState
from tests.bulk_factories import insert_active_trips
from tests.concurrency import run_concurrently
from tests.processes import wait_until
from tests.trips.support import TravellerClient
from tests.worker.support import count_deliveries

# Offsets of the commands from the deadline.
OFFSETS = [timedelta(milliseconds=offset_ms) for offset_ms in range(-200, 200, 25)]


def send_back_command(traveller, trip_id):
    return traveller.end_trip(trip_id)


def send_extend_command(traveller, trip_id):
    return traveller.extend_trip(trip_id, (get_current_time() + timedelta(hours=2)).isoformat())


@pytest.fixture
def race_deadline(session, start_server):
    def race_deadline(send_command):
        """Send one command per offset, each for its own trip, and return the trips."""
        clients = cycle(server.client for server in run_concurrently(start_server, start_server))
        insert_active_trips(session, len(OFFSETS), get_current_time() + timedelta(minutes=30))
        trips = session.scalars(select(Trip)).all()
        travellers = [TravellerClient(next(clients), session, trip.owner) for trip in trips]
        deadline_at = get_current_time() + timedelta(seconds=2)
        session.execute(update(Trip).values(deadline_at=deadline_at))
        session.commit()
        DeadlineJobWriter(session.get_bind()).replace_job(trips[-1].id, deadline_at)

        def send_command_at_offset(traveller, trip, offset):
            time.sleep(max(0, (deadline_at + offset - get_current_time()).total_seconds()))
            send_command(traveller, trip.id).raise_for_status()

        with ThreadPoolExecutor(len(OFFSETS)) as executor:
            list(executor.map(send_command_at_offset, travellers, trips, OFFSETS))
        wait_until(lambda: count_deliveries(session, DeliveryStatus.QUEUED) == 0)
        session.expire_all()
        return trips

    return race_deadline


@pytest.mark.parametrize(
    ("send_command", "expected_state", "closing_phrase"),
    [
        (send_back_command, TripState.ENDED, "is back"),
        (send_extend_command, TripState.ACTIVE, "extended"),
    ],
)
def test_command_racing_deadline_averts_alert_or_closes_it(
    race_deadline, smtp_sink, send_command, expected_state, closing_phrase
):
    for trip in race_deadline(send_command):
        assert trip.state is expected_state
        for contact in trip.contacts:
            subjects = smtp_sink.get_subjects(contact.contact_link.contact_email)
            kinds = ["closing" if closing_phrase in subject else "alert" for subject in subjects]
            assert kinds in ([["alert", "closing"], ["closing"]] if trip.overdue_at else [[]])
