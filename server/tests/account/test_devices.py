from sqlalchemy import select

from bydusk.models import Device
from tests.factories import create_auth_headers, insert_user

PUSH_TOKEN = "ab" * 32
OTHER_PUSH_TOKEN = "cd" * 32


def register_device(client, headers, push_token=PUSH_TOKEN):
    response = client.put("/account/device", json={"push_token": push_token}, headers=headers)
    assert response.status_code == 204


def get_device_owners(session):
    return {device.push_token: device.user_id for device in session.scalars(select(Device))}


def test_repeated_registration_stores_one_device(client, session, owner, owner_headers):
    register_device(client, owner_headers)
    register_device(client, owner_headers, PUSH_TOKEN.upper())

    assert get_device_owners(session) == {PUSH_TOKEN: owner.id}


def test_new_token_replaces_the_sessions_earlier_token(client, session, owner, owner_headers):
    register_device(client, owner_headers)
    register_device(client, owner_headers, OTHER_PUSH_TOKEN)

    assert get_device_owners(session) == {OTHER_PUSH_TOKEN: owner.id}


def test_each_session_has_its_own_device(client, session, owner, owner_headers):
    register_device(client, owner_headers)
    register_device(client, create_auth_headers(session, owner), OTHER_PUSH_TOKEN)

    assert get_device_owners(session).keys() == {PUSH_TOKEN, OTHER_PUSH_TOKEN}


def test_device_moves_to_the_phones_next_account(client, session, owner_headers):
    next_user = insert_user(session, "Sam")
    register_device(client, owner_headers)

    register_device(client, create_auth_headers(session, next_user))

    assert get_device_owners(session) == {PUSH_TOKEN: next_user.id}


def test_late_sign_out_keeps_the_next_accounts_device(client, session, owner_headers):
    register_device(client, owner_headers)
    register_device(client, create_auth_headers(session, insert_user(session, "Sam")))

    client.delete("/auth/session", headers=owner_headers)

    assert PUSH_TOKEN in get_device_owners(session)


def test_sign_out_removes_the_device(client, session, owner_headers):
    register_device(client, owner_headers)

    client.delete("/auth/session", headers=owner_headers)

    assert get_device_owners(session) == {}


def test_unregistration_removes_only_the_sessions_device(client, session, owner, owner_headers):
    register_device(client, owner_headers)
    register_device(client, create_auth_headers(session, owner), OTHER_PUSH_TOKEN)

    client.delete("/account/device", headers=owner_headers)

    assert get_device_owners(session) == {OTHER_PUSH_TOKEN: owner.id}


def test_unregistration_without_a_device_succeeds(client, owner_headers):
    assert client.delete("/account/device", headers=owner_headers).status_code == 204
