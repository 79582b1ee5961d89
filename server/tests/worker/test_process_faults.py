"""Real server processes against real PostgreSQL and SMTP."""

from datetime import timedelta
from functools import partial

from sqlalchemy import func, select, update

from bydusk.clock import get_current_time
from bydusk.deadlines.jobs import DeadlineJobWriter
from bydusk.models import Channel, ContactLink, Delivery, DeliveryStatus, deadline_jobs
from tests.bulk_factories import CONTACTS_PER_TRIP, RECIPIENTS_PER_TRIP, insert_active_trips
from tests.concurrency import run_concurrently
from tests.factories import insert_device, insert_user
from tests.processes import wait_until
from tests.worker.support import (
    count_deliveries,
    count_messages_by_recipient,
    simulate_database_outage,
    terminate_connections,
    wait_until_sent,
)

CONNECTION_COUNT = 5
BURST_TRIP_COUNT = 25
BURST_EMAIL_COUNT = BURST_TRIP_COUNT * RECIPIENTS_PER_TRIP
BURST_PUSH_COUNT = BURST_TRIP_COUNT * CONTACTS_PER_TRIP


def schedule_trips(session, trip_count, delay_seconds=0):
    """Insert trips with their deadline jobs, and return the deadline."""
    deadline_at = get_current_time() + timedelta(seconds=delay_seconds)
    job_writer = DeadlineJobWriter(session.get_bind())
    for trip_id in insert_active_trips(session, trip_count, deadline_at):
        job_writer.replace_job(trip_id, deadline_at)
    return deadline_at


def schedule_burst_with_pushes(session):
    schedule_trips(session, BURST_TRIP_COUNT)
    device = insert_device(session, insert_user(session))
    session.execute(update(ContactLink).values(contact_user_id=device.user_id))
    session.commit()


def start_stalled_burst(session, start_server, smtp_sink):
    """Return a server that is mid-burst, with a stored but unanswered message per connection."""
    smtp_sink.hang_after(20)
    schedule_trips(session, BURST_TRIP_COUNT)
    server = start_server(SMTP_CONNECTION_COUNT=CONNECTION_COUNT)
    wait_until(lambda: len(smtp_sink.messages) == 20 + CONNECTION_COUNT)
    return server


def assert_each_recipient_gets_one_email(session, smtp_sink, recipient_count):
    wait_until_sent(session, recipient_count, channel=Channel.EMAIL)
    assert count_deliveries(session, DeliveryStatus.QUEUED, channel=Channel.EMAIL) == 0
    assert list(count_messages_by_recipient(smtp_sink).values()) == [1] * recipient_count


def count_attempts(session, channel):
    return session.scalar(select(func.sum(Delivery.attempts)).filter_by(channel=channel))


def test_server_stopped_across_deadline_sends_once_on_restart(session, start_server, smtp_sink):
    server = start_server()
    deadline_at = schedule_trips(session, 1, delay_seconds=2)
    server.stop()
    wait_until(lambda: get_current_time() > deadline_at)

    start_server()

    assert_each_recipient_gets_one_email(session, smtp_sink, RECIPIENTS_PER_TRIP)


def test_four_processes_send_each_notice_once(session, start_server, smtp_sink):
    run_concurrently(*[partial(start_server, SMTP_CONNECTION_COUNT=CONNECTION_COUNT)] * 4)
    smtp_sink.hang_after(0)

    schedule_trips(session, BURST_TRIP_COUNT, delay_seconds=2)
    wait_until(lambda: len(smtp_sink.connections) == 4 * CONNECTION_COUNT)
    smtp_sink.resume()

    assert_each_recipient_gets_one_email(session, smtp_sink, BURST_EMAIL_COUNT)


def test_trip_with_deleted_job_is_alerted(session, start_server, smtp_sink):
    start_server()
    schedule_trips(session, 1, delay_seconds=1)

    session.execute(deadline_jobs.delete())
    session.commit()

    assert_each_recipient_gets_one_email(session, smtp_sink, RECIPIENTS_PER_TRIP)


def test_sigkill_mid_burst_loses_none_and_repeats_at_most_one_per_connection(
    session, start_server, smtp_sink
):
    server = start_stalled_burst(session, start_server, smtp_sink)

    server.kill()
    smtp_sink.resume()
    # Equivalent to waiting for the killed process's leases to expire.
    is_leased = Delivery.lease_expires_at.is_not(None)
    session.execute(update(Delivery).where(is_leased).values(lease_expires_at=get_current_time()))
    session.commit()
    start_server()

    wait_until_sent(session, BURST_EMAIL_COUNT)
    assert len(count_messages_by_recipient(smtp_sink)) == BURST_EMAIL_COUNT
    assert len(smtp_sink.messages) <= BURST_EMAIL_COUNT + CONNECTION_COUNT


def test_sigterm_mid_burst_repeats_nothing(session, start_server, smtp_sink):
    server = start_stalled_burst(session, start_server, smtp_sink)

    server.process.terminate()
    wait_until(lambda: not server.is_listening())
    smtp_sink.resume()
    wait_until(lambda: server.process.poll() is not None)
    start_server()

    assert_each_recipient_gets_one_email(session, smtp_sink, BURST_EMAIL_COUNT)


def test_sends_that_finish_during_database_outage_are_not_repeated(
    database_url, session, start_server, smtp_sink, capfd
):
    start_stalled_burst(session, start_server, smtp_sink)

    with simulate_database_outage(database_url):
        smtp_sink.resume()
        wait_until(lambda: '"loop": "email"' in capfd.readouterr().out)

    assert_each_recipient_gets_one_email(session, smtp_sink, BURST_EMAIL_COUNT)


def test_connections_terminated_throughout_burst_lose_and_repeat_nothing(
    database_url, session, start_server, smtp_sink
):
    start_server(SMTP_CONNECTION_COUNT=CONNECTION_COUNT)
    schedule_trips(session, BURST_TRIP_COUNT)

    for message_count in range(10, BURST_EMAIL_COUNT, 20):
        wait_until(lambda expected_count=message_count: len(smtp_sink.messages) >= expected_count)
        terminate_connections(database_url)

    assert_each_recipient_gets_one_email(session, smtp_sink, BURST_EMAIL_COUNT)


def test_deadline_during_database_outage_is_alerted_without_restart(
    database_url, session, start_server, smtp_sink
):
    server = start_server()
    deadline_at = schedule_trips(session, 1, delay_seconds=1)

    with simulate_database_outage(database_url):
        wait_until(lambda: get_current_time() > deadline_at + timedelta(seconds=1))
        assert server.client.get("/health").status_code == 503

    assert_each_recipient_gets_one_email(session, smtp_sink, RECIPIENTS_PER_TRIP)


def test_hanging_smtp_server_does_not_delay_pushes(session, start_server, smtp_sink):
    smtp_sink.hang_after(0)
    schedule_burst_with_pushes(session)

    start_server()

    wait_until_sent(session, BURST_PUSH_COUNT, channel=Channel.PUSH)
    assert count_attempts(session, Channel.EMAIL) == 0


def test_hanging_push_sender_does_not_delay_emails(session, start_server):
    schedule_burst_with_pushes(session)

    start_server(PUSH_DELAY_SECONDS=3600)

    wait_until_sent(session, BURST_EMAIL_COUNT, channel=Channel.EMAIL)
    assert count_attempts(session, Channel.PUSH) == 0
