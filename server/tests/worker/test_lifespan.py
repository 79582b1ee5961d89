from datetime import timedelta

import pytest
from sqlalchemy import func, select

from bydusk import worker, worker_loop
from bydusk.clock import get_current_time
from bydusk.live import listener
from bydusk.models import Delivery, DeliveryStatus
from bydusk.notifications.claims import LEASE_DURATION
from tests.bulk_factories import RECIPIENTS_PER_TRIP, insert_active_trips
from tests.factories import insert_user
from tests.notifications.support import claim_emails
from tests.processes import wait_until
from tests.trips.support import TravellerClient
from tests.worker.support import count_deliveries, simulate_database_outage


@pytest.fixture
def client_without_polling(client, monkeypatch):
    """A client whose worker has finished its first iteration and now runs only when woken."""
    monkeypatch.setattr(worker_loop, "POLL_INTERVAL_SECONDS", 3600)
    with client:
        main_loop = client.app.state.worker.main_loop
        started_at = get_current_time()
        client.portal.call(main_loop.wake)
        wait_until(lambda: main_loop.last_iteration_at > started_at)
        yield client


def test_deadline_job_wakes_worker(app, session, client_without_polling, smtp_sink):
    deadline_at = get_current_time() + timedelta(seconds=0.5)
    [trip_id] = insert_active_trips(session, 1, deadline_at)

    app.state.deadline_jobs.replace_job(trip_id, deadline_at)

    assert wait_until(lambda: len(smtp_sink.messages) == RECIPIENTS_PER_TRIP)


def test_delivery_enqueued_by_request_wakes_worker(session, client_without_polling, smtp_sink):
    traveller = TravellerClient(client_without_polling, session, insert_user(session))

    traveller.post("/contacts", {"contact_name": "Sam", "contact_email": "sam@example.com"})

    assert wait_until(lambda: smtp_sink.get_messages("sam@example.com"))


def test_poll_sends_retry_once_it_is_due(session, client, smtp_sink, time_machine):
    smtp_sink.data_reply = "451 Try again later"
    insert_active_trips(session, 1, get_current_time())
    with client:
        wait_until(
            lambda: (
                count_deliveries(session, DeliveryStatus.QUEUED, attempts=1) == RECIPIENTS_PER_TRIP
            )
        )
        smtp_sink.data_reply = "250 OK"

        time_machine.move_to(get_current_time() + timedelta(minutes=1))

        assert wait_until(lambda: len(smtp_sink.messages) == RECIPIENTS_PER_TRIP)


def test_lease_that_expired_in_outage_is_taken_over_only_after_recovery_period(
    app, client, database_url, session_factory, session, smtp_sink, time_machine
):
    insert_active_trips(session, 1, get_current_time())
    worker.enqueue_due_notices(session_factory)
    claim_emails(session_factory)
    with client:
        with simulate_database_outage(database_url):
            time_machine.move_to(get_current_time() + LEASE_DURATION, tick=False)
            wait_until(lambda: app.state.worker.main_loop.last_error_at == get_current_time())
        for dispatcher in app.state.worker.dispatchers:
            client.portal.call(dispatcher.run_iteration)
        assert session.scalar(select(func.max(Delivery.lease_expires_at))) <= get_current_time()

        time_machine.move_to(get_current_time() + worker.OUTAGE_RECOVERY_PERIOD, tick=True)

        assert wait_until(lambda: len(smtp_sink.messages) == RECIPIENTS_PER_TRIP)


def test_shutdown_leaves_hanging_sends_queued(session, client, smtp_sink, monkeypatch):
    monkeypatch.setattr(worker, "SHUTDOWN_TIMEOUT_SECONDS", 0.1)
    smtp_sink.hang_after(0)
    insert_active_trips(session, 1, get_current_time())

    with client:
        wait_until(lambda: len(smtp_sink.messages) == RECIPIENTS_PER_TRIP)

    assert count_deliveries(session, DeliveryStatus.QUEUED, attempts=0) == RECIPIENTS_PER_TRIP


def test_defect_in_change_listener_does_not_stop_worker(session, client, smtp_sink, monkeypatch):
    async def raise_error(_database_url):
        raise RuntimeError("simulated defect")

    monkeypatch.setattr(listener, "open_listener_connection", raise_error)

    with client:
        insert_active_trips(session, 1, get_current_time())

        assert wait_until(lambda: len(smtp_sink.messages) == RECIPIENTS_PER_TRIP)
