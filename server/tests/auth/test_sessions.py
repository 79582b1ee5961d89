from datetime import timedelta

import time_machine
from sqlalchemy import delete, select

from bydusk.auth.sessions import SESSION_LIFETIME, authenticate_session_token
from bydusk.clock import get_current_time
from bydusk.models import UserSession
from tests.factories import create_auth_headers


def test_session_token_is_stored_hashed(session, post_session):
    session_token = post_session().json()["session_token"]

    assert session_token not in session.scalar(select(UserSession.token_hash))


def test_unused_session_expires(client, owner_headers):
    with time_machine.travel(get_current_time() + SESSION_LIFETIME):
        assert client.get("/account", headers=owner_headers).status_code == 401


def test_use_extends_the_session(client, owner_headers):
    with time_machine.travel(get_current_time() + SESSION_LIFETIME - timedelta(minutes=1)) as clock:
        client.get("/account", headers=owner_headers)
        clock.shift(timedelta(days=30))

        assert client.get("/account", headers=owner_headers).status_code == 200


def test_renewal_during_sign_out_raises_no_error(session_factory, session, owner, owner_headers):
    session_token = owner_headers["Authorization"].removeprefix("Bearer ")
    session.execute(delete(UserSession))

    with (
        time_machine.travel(get_current_time() + timedelta(days=2)),
        session_factory.begin() as request_session,
    ):
        user_session = authenticate_session_token(request_session, session_token)
        session.commit()

    assert user_session.user_id == owner.id


def test_sign_in_deletes_expired_sessions(session, post_session):
    post_session()

    with time_machine.travel(get_current_time() + SESSION_LIFETIME):
        post_session()

    assert len(session.scalars(select(UserSession)).all()) == 1


def test_sign_out_ends_the_session(client, owner_headers):
    assert client.delete("/auth/session", headers=owner_headers).status_code == 204

    assert client.get("/account", headers=owner_headers).status_code == 401


def test_sign_out_keeps_other_sessions(client, session, owner, owner_headers):
    client.delete("/auth/session", headers=create_auth_headers(session, owner))

    assert client.get("/account", headers=owner_headers).status_code == 200
