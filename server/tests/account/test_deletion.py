from datetime import datetime
from functools import partial

import pytest
import time_machine
from sqlalchemy import select

from bydusk.clock import get_current_time
from bydusk.models import Base, ContactState, TripContact, TripPhoto
from tests.concurrency import run_concurrently
from tests.factories import (
    create_auth_headers,
    create_trip_payload,
    insert_contact_link,
    insert_device,
    insert_row,
    insert_track,
    insert_user,
)


def get_nonempty_table_names(session):
    tables = Base.metadata.tables
    return {name for name, table in tables.items() if session.execute(select(table)).first()}


@pytest.fixture
def link(session, owner):
    return insert_contact_link(session, owner)


@pytest.fixture
def trip(client, link, owner_headers):
    headers = owner_headers | {"Idempotency-Key": "start"}
    return client.post("/trips", json=create_trip_payload([link]), headers=headers).json()


@pytest.fixture
def overdue_trip(trip, run_worker_until_idle):
    with time_machine.travel(datetime.fromisoformat(trip["deadline_at"])):
        run_worker_until_idle()
        yield trip


@pytest.fixture
def delete_account(client, owner_headers):
    return lambda: client.delete("/account", headers=owner_headers).raise_for_status()


def test_deletion_leaves_no_row_in_any_table(
    client, session, owner, owner_headers, trip, delete_account
):
    insert_device(session, owner)
    insert_track(session, trip["id"], position_count=3)
    insert_row(session, TripPhoto(trip_id=trip["id"], jpeg_bytes=b"jpeg"))
    insert_contact_link(session, owner, state=ContactState.REMOVED)
    payload = {"contact_name": "Dad", "contact_email": "dad@example.com"}
    client.post("/contacts", json=payload, headers=owner_headers)
    assert get_nonempty_table_names(session) == Base.metadata.tables.keys()

    delete_account()

    assert get_nonempty_table_names(session) == set()


def test_deletion_ends_every_session(client, session, owner, delete_account):
    other_device_headers = create_auth_headers(session, owner)

    delete_account()

    assert client.get("/account", headers=other_device_headers).status_code == 401


def test_deletion_ends_status_links(client, session, trip, delete_account):
    status_token = session.scalar(select(TripContact.status_token))

    delete_account()

    assert client.get(f"/status/{status_token}").status_code == 404


def test_deletion_ends_an_active_trip_silently(
    trip, delete_account, smtp_sink, run_worker_until_idle
):
    delete_account()

    with time_machine.travel(datetime.fromisoformat(trip["deadline_at"])):
        run_worker_until_idle()

    assert smtp_sink.messages == []


def test_alerted_contact_gets_a_closing_notice_that_does_not_say_is_back(
    overdue_trip, link, delete_account, smtp_sink, run_worker_until_idle
):
    delete_account()
    run_worker_until_idle()

    _overdue_subject, closing_subject = smtp_sink.get_subjects(link.contact_email)
    assert "deleted" in closing_subject
    assert "Maya is back" not in closing_subject


def test_unsent_is_back_notice_survives_the_deletion(
    client, owner_headers, overdue_trip, link, delete_account, smtp_sink, run_worker_until_idle
):
    client.post(
        f"/trips/{overdue_trip['id']}/back",
        json={"ended_at": get_current_time().isoformat()},
        headers=owner_headers | {"Idempotency-Key": "back"},
    )

    delete_account()
    run_worker_until_idle()

    assert "Maya is back" in smtp_sink.get_subjects(link.contact_email)[-1]


def test_no_row_remains_after_the_closing_notice_is_sent(
    session, overdue_trip, delete_account, run_worker_until_idle
):
    delete_account()
    run_worker_until_idle()

    assert get_nonempty_table_names(session) == set()


def test_deleted_contact_remains_as_email_only(client, session, owner, delete_account):
    traveller = insert_user(session, "Jonas")
    insert_device(session, owner)
    insert_contact_link(session, traveller, "Maya", contact_user=owner)

    delete_account()

    (contact,) = client.get("/contacts", headers=create_auth_headers(session, traveller)).json()
    assert contact["state"] == "accepted"
    assert (contact["channels"], contact["linked_display_name"]) == (["email"], None)


def test_mutual_contacts_can_delete_their_accounts_concurrently(client, session):
    for _ in range(5):
        users = [insert_user(session), insert_user(session)]
        insert_contact_link(session, users[0], contact_user=users[1])
        insert_contact_link(session, users[1], contact_user=users[0])
        all_headers = [create_auth_headers(session, user) for user in users]

        run_concurrently(
            *(partial(client.delete, "/account", headers=headers) for headers in all_headers)
        )

    assert get_nonempty_table_names(session) == set()
