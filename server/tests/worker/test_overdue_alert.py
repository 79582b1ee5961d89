from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import insert_contact_link, insert_device, insert_trip, insert_user

RETURN_AT = datetime(2027, 10, 9, 14, 0, tzinfo=UTC)
DEADLINE_AT = RETURN_AT + timedelta(minutes=15)


@pytest.fixture
def contact_link(session):
    """A contact with a device, on a trip that is due back at 14:00 with 15 minutes of grace."""
    owner, contact_user = insert_user(session), insert_user(session, "Sam")
    insert_device(session, contact_user)
    contact_link = insert_contact_link(session, owner, contact_user=contact_user)
    insert_trip(session, owner, [contact_link], return_at=RETURN_AT, grace_min=15)
    return contact_link


def test_contact_gets_push_and_email_at_deadline_while_phone_is_offline(
    contact_link, run_worker_until_idle, smtp_sink, push_sender, time_machine
):
    time_machine.move_to(DEADLINE_AT, tick=False)

    run_worker_until_idle()

    [subject] = smtp_sink.get_subjects(contact_link.contact_email)
    [push] = push_sender.pushes
    assert "Maya is overdue" in subject
    assert (push.user_id, push.time_sensitive) == (contact_link.contact_user_id, True)


def test_nothing_is_sent_to_contact_during_grace_period(
    contact_link, run_worker_until_idle, smtp_sink, push_sender, time_machine
):
    time_machine.move_to(DEADLINE_AT - timedelta(seconds=1), tick=False)

    run_worker_until_idle()

    assert smtp_sink.get_messages(contact_link.contact_email) == []
    assert push_sender.pushes == []
