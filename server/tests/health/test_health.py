from datetime import timedelta

import pytest
from pydantic import SecretStr

from bydusk import worker
from bydusk.clock import get_current_time
from tests.bulk_factories import insert_active_trips
from tests.processes import wait_until
from tests.worker.support import simulate_database_outage


def get_failed_checks(client):
    response = client.get("/health")
    failed_checks = response.json()["failed_checks"]
    assert response.status_code == (503 if failed_checks else 200)
    return failed_checks


def test_running_server_is_healthy(client):
    with client:
        assert get_failed_checks(client) == []


def test_health_fails_only_while_database_is_down(client, database_url):
    with client:
        with simulate_database_outage(database_url):
            assert get_failed_checks(client) == ["database"]

        assert get_failed_checks(client) == []


def test_health_fails_after_30_seconds_of_failing_iterations(
    client, session, monkeypatch, time_machine
):
    def raise_error(_session):
        raise RuntimeError("simulated defect")

    monkeypatch.setattr(worker, "mark_overdue_trips", raise_error)
    insert_active_trips(session, 1, get_current_time())
    with client:
        time_machine.move_to(get_current_time() + timedelta(seconds=31))

        assert get_failed_checks(client) == ["worker"]


@pytest.mark.parametrize(("wait_seconds", "is_failing"), [(59, False), (60, True)])
def test_health_fails_once_due_delivery_has_waited_60_seconds(
    client, session, settings, smtp_sink, time_machine, wait_seconds, is_failing
):
    time_machine.move_to(get_current_time(), tick=False)
    smtp_sink.hang_after(0)
    insert_active_trips(session, settings.smtp_connection_count, get_current_time())
    with client:
        wait_until(lambda: len(smtp_sink.messages) == settings.smtp_connection_count)

        time_machine.shift(wait_seconds)

        assert ("delivery_backlog" in get_failed_checks(client)) is is_failing
        smtp_sink.resume()


def test_health_fails_before_first_email_if_smtp_rejects_login(client, smtp_sink):
    smtp_sink.require_login()

    with client:
        assert wait_until(lambda: get_failed_checks(client)) == ["smtp_login"]


@pytest.fixture
def advance_relay_outage(adapters, time_machine):
    """A function that waits for the first SMTP failure, then moves the time that far past it."""

    def advance(outage_seconds):
        unavailable_since = wait_until(lambda: adapters.email_sender.unavailable_since)
        time_machine.move_to(unavailable_since + timedelta(seconds=outage_seconds), tick=False)

    return advance


def test_health_fails_until_relay_accepts_the_sender(
    client, smtp_sink, monkeypatch, advance_relay_outage
):
    monkeypatch.setattr(worker, "RELAY_RECHECK_INTERVAL_SECONDS", 0.05)
    smtp_sink.sender_reply = "553 Sender domain is not verified"
    with client:
        advance_relay_outage(61)
        assert "smtp_relay" in get_failed_checks(client)

        smtp_sink.sender_reply = None

        assert wait_until(lambda: get_failed_checks(client) == [])


class TestRelayWithoutRequiredTls:
    @pytest.fixture
    def settings(self, settings, smtp_sink):
        smtp_url = SecretStr(smtp_sink.url.replace("smtp:", "smtp+starttls:"))
        return settings.model_copy(update={"smtp_url": smtp_url})

    @pytest.mark.parametrize(("outage_seconds", "is_failing"), [(59, False), (61, True)])
    def test_health_fails_after_60_seconds(
        self, client, advance_relay_outage, outage_seconds, is_failing
    ):
        with client:
            advance_relay_outage(outage_seconds)

            assert ("smtp_relay" in get_failed_checks(client)) is is_failing
