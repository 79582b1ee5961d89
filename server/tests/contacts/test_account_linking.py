from datetime import timedelta

import pytest
import time_machine

from bydusk.account.deletion import delete_user
from tests.factories import create_auth_headers, insert_device, insert_user


@pytest.fixture
def relay_headers(sign_in):
    return sign_in("Samuel", "x7k2p@privaterelay.appleid.com")


def get_inviter_names(client, headers):
    invites = client.get("/watching", headers=headers).json()["invites"]
    return [invite["traveller_name"] for invite in invites]


def test_invite_is_linked_to_an_existing_account(client, sign_in, post_contact):
    headers = sign_in("Samuel", "sam@example.com")

    post_contact(" Sam@Example.COM ")

    assert get_inviter_names(client, headers) == ["Maya"]


def test_sign_in_links_earlier_invites(client, sign_in, post_contact):
    post_contact()

    assert get_inviter_names(client, sign_in("Samuel", "Sam@example.com")) == ["Maya"]


def test_sign_in_does_not_take_a_link_from_another_account(
    client, invite_path, relay_headers, sign_in, get_contacts
):
    client.post(f"{invite_path}/link", headers=relay_headers)

    sign_in("Another Sam", "sam@example.com")

    assert get_contacts()[0]["linked_display_name"] == "Samuel"


def test_pending_invite_does_not_reveal_the_account(session, post_contact):
    insert_device(session, insert_user(session, "Samuel", email="sam@example.com"))

    contact = post_contact().json()

    assert (contact["linked_display_name"], contact["channels"]) == (None, ["email"])


def test_confirming_in_the_app_accepts_and_links(client, invite_path, relay_headers, get_contacts):
    client.post(f"{invite_path}/link", headers=relay_headers)

    (contact,) = get_contacts()
    assert (contact["state"], contact["linked_display_name"]) == ("accepted", "Samuel")


def test_linked_account_with_a_device_has_the_push_channel(
    client, invite_path, relay_headers, get_contacts
):
    client.post(f"{invite_path}/link", headers=relay_headers)

    client.put("/account/device", json={"push_token": "ab" * 32}, headers=relay_headers)

    assert get_contacts()[0]["channels"] == ["email", "push"]


def test_linking_is_idempotent(client, invite_path, relay_headers):
    responses = [client.post(f"{invite_path}/link", headers=relay_headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]


def test_second_account_cannot_be_linked(client, invite_path, relay_headers, sign_in):
    client.post(f"{invite_path}/link", headers=relay_headers)

    response = client.post(f"{invite_path}/link", headers=sign_in("Jonas", "jonas@example.com"))

    assert (response.status_code, response.json()["code"]) == (409, "already_linked")


def test_owner_cannot_link_their_own_invite(client, invite_path, owner_headers):
    response = client.post(f"{invite_path}/link", headers=owner_headers)

    assert (response.status_code, response.json()["code"]) == (409, "own_invite")


def test_accepted_invite_cannot_be_linked_after_14_days(
    client, invited_link, invite_path, relay_headers
):
    client.post(f"{invite_path}/accept")

    with time_machine.travel(invited_link.invited_at + timedelta(days=15)):
        response = client.post(f"{invite_path}/link", headers=relay_headers)

    assert (response.status_code, response.json()["code"]) == (409, "invite_expired")


def test_invite_during_deletion_of_the_invited_account_succeeds(
    session, settings, post_contact, send_blocked_request
):
    delete_user(session, settings, insert_user(session, "Samuel", email="sam@example.com"))
    pending_response = send_blocked_request(post_contact)

    session.commit()

    assert pending_response.result().status_code == 200


def test_linking_during_deletion_of_the_account_is_rejected(
    client, session, settings, invite_path, send_blocked_request
):
    user = insert_user(session, "Samuel")
    headers = create_auth_headers(session, user)
    delete_user(session, settings, user)
    pending_response = send_blocked_request(
        lambda: client.post(f"{invite_path}/link", headers=headers)
    )

    session.commit()

    assert pending_response.result().status_code == 401
