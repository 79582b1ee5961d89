import pytest

from bydusk.worker import enqueue_due_notices
from tests.notifications.support import register_contact_device


@pytest.fixture
def sam_device(session, sam):
    return register_contact_device(session, sam)


@pytest.fixture
def unsent_trip_id(session_factory, trip_id, set_time):
    """The trip at 14:15: overdue, with its notices enqueued and not yet claimed."""
    set_time("14:15")
    enqueue_due_notices(session_factory)
    return trip_id


@pytest.fixture
def run_worker_during_smtp_outage(run_worker_at, smtp_sink):
    def run_worker_during_smtp_outage(*clock_times):
        smtp_sink.data_reply = "451 Try again later"
        for clock_time in clock_times:
            run_worker_at(clock_time)
        smtp_sink.data_reply = "250 OK"

    return run_worker_during_smtp_outage


@pytest.fixture
def failed_trip_id(trip_id, run_worker_during_smtp_outage):
    """The trip at 14:40, after SMTP has answered 451 for the 25 minutes since its deadline."""
    run_worker_during_smtp_outage(*(f"14:{minute}" for minute in range(15, 41)))
    return trip_id
