from structlog.testing import capture_logs

from bydusk.adapters.push import PushResult
from bydusk.models import Channel, DeliveryStatus, NoticeKind
from bydusk.notifications import messages, sending
from bydusk.notifications.render import render_email
from tests.notifications.support import get_deliveries, get_email_delivery
from tests.trips.support import create_position_payload


def get_refused_messages(smtp_sink, link):
    return [
        message for message in smtp_sink.refused_messages if message["To"] == link.contact_email
    ]


def test_transient_failure_is_retried_after_1_5_and_15_minutes(sam, failed_trip_id, smtp_sink):
    attempt_times = [
        f"{message['Date'].datetime:%H:%M}" for message in get_refused_messages(smtp_sink, sam)
    ]

    assert attempt_times == ["14:15", "14:16", "14:21", "14:36"]


def test_message_id_is_stable_across_retries(sam, failed_trip_id, smtp_sink):
    message_ids = {message["Message-ID"] for message in get_refused_messages(smtp_sink, sam)}

    assert len(message_ids) == 1


def test_repeat_arrives_after_every_retry_failed(sam, failed_trip_id, run_worker_at, smtp_sink):
    run_worker_at("14:45")

    [subject] = smtp_sink.get_subjects(sam.contact_email)
    assert "overdue" in subject


def test_permanent_failure_is_not_retried(session, sam, trip_id, run_worker_at, smtp_sink):
    smtp_sink.recipient_replies[sam.contact_email] = "550 No such user"

    run_worker_at("14:15")

    assert get_email_delivery(session, sam, NoticeKind.OVERDUE).status is DeliveryStatus.FAILED


def test_push_is_retried_without_repeating_email(
    sam, sam_device, trip_id, run_worker_at, smtp_sink, push_sender
):
    push_sender.result = PushResult.FAILED
    run_worker_at("14:15")
    push_sender.result = PushResult.SENT

    run_worker_at("14:16")

    assert len(push_sender.pushes) == len(smtp_sink.get_messages(sam.contact_email)) == 1


def test_send_timeout_schedules_retry(session, sam, trip_id, run_worker_at, smtp_sink, monkeypatch):
    monkeypatch.setattr(sending, "SEND_TIMEOUT_SECONDS", 0.1)
    smtp_sink.hang_after(0)

    run_worker_at("14:15")

    delivery = get_email_delivery(session, sam, NoticeKind.OVERDUE)
    assert delivery.status is DeliveryStatus.QUEUED
    assert f"{delivery.next_attempt_at:%H:%M}" == "14:16"


def test_retry_contains_newest_position(
    maya, sam, trip_id, run_worker_during_smtp_outage, run_worker_at, smtp_sink
):
    run_worker_during_smtp_outage("14:15")
    position = create_position_payload("14:10", lat=46.54321)
    maya.upload_positions(trip_id, [position]).raise_for_status()

    run_worker_at("14:16")

    [message] = smtp_sink.get_messages(sam.contact_email)
    assert "46.54321" in message.get_body("plain").get_content()


def test_back_replaces_pending_retry_with_closing_notice(
    maya, sam, trip_id, run_worker_during_smtp_outage, set_time, run_worker_at, smtp_sink
):
    run_worker_during_smtp_outage("14:15")
    set_time("14:15:30")
    maya.end_trip(trip_id).raise_for_status()

    run_worker_at("14:16")

    [subject] = smtp_sink.get_subjects(sam.contact_email)
    assert "Maya is back" in subject


def test_render_error_fails_only_its_own_delivery(
    session, sam, trip_id, run_worker_at, monkeypatch
):
    def render_email_with_error(context, settings):
        if context.recipient_email == sam.contact_email:
            raise ValueError(context.recipient_email)
        return render_email(context, settings)

    monkeypatch.setattr(messages, "render_email", render_email_with_error)

    run_worker_at("14:15")

    [delivery] = get_deliveries(session, channel=Channel.EMAIL, sent_at=None)
    assert (delivery.contact_link_id, delivery.last_error) == (sam.id, "internal error: ValueError")


def test_address_in_smtp_reply_is_neither_stored_nor_logged(
    session, sam, trip_id, run_worker_at, smtp_sink
):
    smtp_sink.recipient_replies[sam.contact_email] = f"550 <{sam.contact_email}> is unknown"

    with capture_logs() as log_entries:
        run_worker_at("14:15")

    assert get_email_delivery(session, sam, NoticeKind.OVERDUE).last_error == "SMTP 550"
    assert "SMTP 550" in str(log_entries)
    assert sam.contact_email not in str(log_entries)
