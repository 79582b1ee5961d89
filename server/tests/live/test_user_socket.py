import pytest

from bydusk.models import ContactState
from tests.factories import (
    create_auth_headers,
    insert_contact_link,
    insert_ended_trips,
    insert_user,
)
from tests.live.support import receive_close_code, receive_json


@pytest.fixture
def accept_new_invite(client, session):
    def accept_new_invite(owner):
        link = insert_contact_link(session, owner, state=ContactState.INVITED)
        client.post(f"/invites/{link.invite_token}/accept").raise_for_status()

    return accept_new_invite


def test_owner_hears_of_an_accepted_invite(
    open_user_socket, owner, owner_headers, accept_new_invite
):
    socket = open_user_socket(owner_headers)

    accept_new_invite(owner)

    assert receive_json(socket) == {"topic": "contacts"}


def test_owner_hears_of_a_trip_change(open_user_socket, owner_headers, client, trip):
    socket = open_user_socket(owner_headers)

    client.post(f"/web/trips/{trip.owner_token}/back")

    assert receive_json(socket) == {"topic": "trip"}


def test_contact_with_an_account_hears_of_a_trip_change(open_user_socket, session, maya, sam, trip):
    sam.contact_user = insert_user(session, "Sam")
    socket = open_user_socket(create_auth_headers(session, sam.contact_user))

    maya.end_trip(trip.id)

    assert receive_json(socket) == {"topic": "watching"}


def test_removed_contact_does_not_hear_of_an_expired_trip(
    open_user_socket, session, maya, sam, accept_new_invite
):
    sam.contact_user = insert_user(session, "Sam")
    expired_trip = insert_ended_trips(session, maya.user, [sam], trip_count=8)[-1]
    maya.remove_contact(sam).raise_for_status()
    socket = open_user_socket(create_auth_headers(session, sam.contact_user))

    maya.delete_trip(expired_trip.id).raise_for_status()
    accept_new_invite(sam.contact_user)

    assert receive_json(socket) == {"topic": "contacts"}


def test_unrelated_user_hears_only_of_their_own_changes(
    open_user_socket, session, maya, trip, accept_new_invite
):
    jonas = insert_user(session, "Jonas")
    socket = open_user_socket(create_auth_headers(session, jonas))

    maya.end_trip(trip.id)
    accept_new_invite(jonas)

    assert receive_json(socket) == {"topic": "contacts"}


@pytest.mark.parametrize(
    "message", ['{"session_token": "unknown"}', '{"session_token": "\\ud800"}', "{", "[]", b"\x00"]
)
def test_invalid_first_message_closes_the_socket(open_socket, message):
    socket = open_socket("/live")

    socket.send(message)

    assert receive_close_code(socket) == 4401


def test_signed_out_session_gets_no_further_topic(
    open_user_socket, client, owner_headers, maya, trip
):
    socket = open_user_socket(owner_headers)
    client.delete("/auth/session", headers=owner_headers).raise_for_status()

    maya.end_trip(trip.id)

    assert receive_close_code(socket) == 4401
