from dataclasses import replace

from bydusk.database import create_session_factory
from bydusk.models import Channel, ContactState, DeliveryStatus
from bydusk.notifications.queries import get_channels
from bydusk.worker import enqueue_due_notices
from tests.factories import insert_device
from tests.notifications.support import get_deliveries


def test_contacts_get_push_and_email_at_deadline_while_phone_is_offline(
    sam, dad, sam_device, trip_id, run_worker_at, smtp_sink, push_sender
):
    run_worker_at("14:15")

    for link in (sam, dad):
        [subject] = smtp_sink.get_subjects(link.contact_email)
        assert "Maya is overdue" in subject
    [push] = push_sender.pushes
    assert (push.user_id, push.time_sensitive) == (sam_device.user_id, True)


def test_contacts_get_nothing_during_grace_period(
    sam, sam_device, trip_id, run_worker_at, smtp_sink, push_sender
):
    run_worker_at("14:14:59")

    assert smtp_sink.get_messages(sam.contact_email) == []
    assert push_sender.pushes == []


def test_owner_without_address_gets_only_push(session, maya, trip_id, run_worker_at):
    maya.user.email = None
    insert_device(session, maya.user)

    run_worker_at("14:15")

    [delivery] = get_deliveries(session, contact_link_id=None)
    assert (delivery.channel, delivery.status) == (Channel.PUSH, DeliveryStatus.SENT)


def test_push_is_not_enqueued_without_sender(engine, session, sam_device, trip_id, set_time):
    set_time("14:15")

    enqueue_due_notices(create_session_factory(engine, is_push_enabled=False))

    assert {delivery.channel for delivery in get_deliveries(session)} == {Channel.EMAIL}


def test_queued_push_fails_once_sender_is_unconfigured(
    app, session, sam_device, unsent_trip_id, run_worker_until_idle
):
    app.state.adapters = replace(app.state.adapters, push_sender=None)

    run_worker_until_idle()

    [delivery] = get_deliveries(session, channel=Channel.PUSH)
    assert delivery.status is DeliveryStatus.FAILED


def test_queued_push_fails_once_contact_has_no_account(
    session, sam, sam_device, unsent_trip_id, run_worker_until_idle
):
    sam.contact_user = None
    session.commit()

    run_worker_until_idle()

    [delivery] = get_deliveries(session, channel=Channel.PUSH)
    assert delivery.status is DeliveryStatus.FAILED


def test_push_is_listed_only_for_contact_with_device(session, sam, dad, sam_device):
    assert get_channels(session, [sam, dad]) == {
        sam.id: [Channel.EMAIL, Channel.PUSH],
        dad.id: [Channel.EMAIL],
    }


def test_channels_of_invited_contact_reveal_no_account(session, sam, sam_device):
    sam.state = ContactState.INVITED

    assert get_channels(session, [sam]) == {sam.id: [Channel.EMAIL]}
