from uuid import uuid4

import pytest
from sqlalchemy import event

from bydusk.models import Delivery, NoticeKind
from bydusk.notifications.render import load_notice_contexts, render_push
from tests.factories import insert_contact_link, insert_position, insert_trip, insert_user
from tests.notifications.content.notices import prepare_delivery


@pytest.mark.parametrize("kind", [NoticeKind.INVITE, NoticeKind.OVERDUE])
def test_contact_notice_is_addressed_to_the_contact(session, trip, contact_link, kind):
    contact_link.contact_user = insert_user(session, "Dad")
    delivery = prepare_delivery(session, trip, kind, contact_link)

    context = load_notice_contexts(session, [delivery])[delivery.id]

    assert context.recipient_email == contact_link.contact_email
    assert context.recipient_user_id == contact_link.contact_user.id


def test_delivery_without_contact_is_addressed_to_the_owner(session, owner, trip):
    delivery = prepare_delivery(session, trip, NoticeKind.OVERDUE, None)

    context = load_notice_contexts(session, [delivery])[delivery.id]

    assert (context.recipient_email, context.recipient_user_id) == (owner.email, owner.id)


def test_opt_out_is_addressed_to_the_owner(session, owner, trip, contact_link):
    delivery = prepare_delivery(session, trip, NoticeKind.CONTACT_OPTED_OUT, contact_link)

    context = load_notice_contexts(session, [delivery])[delivery.id]

    assert (context.recipient_email, context.recipient_user_id) == (owner.email, owner.id)


def test_deliveries_of_deleted_rows_have_no_context(session, trip):
    deliveries = [
        Delivery(id=uuid4(), kind=NoticeKind.OVERDUE, trip_id=uuid4()),
        Delivery(id=uuid4(), kind=NoticeKind.OVERDUE, trip_id=trip.id, contact_link_id=uuid4()),
        Delivery(id=uuid4(), kind=NoticeKind.INVITE, contact_link_id=uuid4()),
    ]

    assert load_notice_contexts(session, deliveries) == {}


def test_batch_keeps_each_recipients_own_status_token(session, trip):
    deliveries = [
        prepare_delivery(session, trip, NoticeKind.OVERDUE, trip_contact.contact_link)
        for trip_contact in trip.contacts
    ]

    contexts = load_notice_contexts(session, deliveries)

    assert [render_push(contexts[delivery.id]).data["path"] for delivery in deliveries] == [
        f"/watched-trips/{trip_contact.status_token}" for trip_contact in trip.contacts
    ]


@pytest.mark.parametrize("trip_count", [1, 20])
def test_query_count_is_constant(session, session_factory, trip_count):
    deliveries = []
    for _ in range(trip_count):
        owner = insert_user(session)
        contact_link = insert_contact_link(session, owner)
        trip = insert_trip(session, owner, [contact_link])
        insert_position(session, trip)
        deliveries += [
            prepare_delivery(session, trip, NoticeKind.INVITE, contact_link),
            prepare_delivery(session, trip, NoticeKind.HELP_CALLED, contact_link),
            prepare_delivery(session, trip, NoticeKind.OVERDUE, None),
        ]
    queries = []

    with session_factory() as load_session:
        connection = load_session.connection()
        event.listen(connection, "before_cursor_execute", lambda *query: queries.append(query))
        contexts = load_notice_contexts(load_session, deliveries)
        for delivery in deliveries:
            render_push(contexts[delivery.id])

    assert len(queries) == 4
