import httpx
import pytest
from pydantic import SecretStr
from sqlalchemy import select

from bydusk.models import User
from tests.fakes.identity_server import (
    APPLE_AUTHORIZATION_CODE,
    APPLE_REFRESH_TOKEN,
    APPLE_REVOKE_URL,
    APPLE_TOKEN_URL,
)

APPLE_FIELDS = {"authorization_code": APPLE_AUTHORIZATION_CODE}


def delete_account(client, session_response):
    session_token = session_response.json()["session_token"]
    return client.delete("/account", headers={"Authorization": f"Bearer {session_token}"})


def test_refresh_token_is_stored_encrypted(session, post_session):
    post_session(fields=APPLE_FIELDS)

    assert APPLE_REFRESH_TOKEN not in session.scalar(select(User.encrypted_refresh_token))


def test_account_deletion_revokes_the_apple_token(client, post_session, identity_server):
    delete_account(client, post_session(fields=APPLE_FIELDS))

    assert identity_server.revoked_tokens == [APPLE_REFRESH_TOKEN]


def test_account_deletion_revokes_the_google_token(client, post_session, identity_server):
    delete_account(client, post_session("google", fields={"refresh_token": "1//google"}))

    assert identity_server.revoked_tokens == ["1//google"]


def test_sign_in_without_refresh_token_keeps_the_stored_one(client, post_session, identity_server):
    post_session("google", fields={"refresh_token": "1//first"})

    delete_account(client, post_session("google"))

    assert identity_server.revoked_tokens == ["1//first"]


@pytest.mark.parametrize("failure", [httpx.ReadTimeout("timed out"), httpx.Response(400)])
def test_account_is_deleted_when_revocation_fails(
    client, session, post_session, identity_server, failure
):
    identity_server.failures[APPLE_REVOKE_URL] = failure

    response = delete_account(client, post_session(fields=APPLE_FIELDS))

    assert response.status_code == 204
    assert session.scalar(select(User)) is None


def test_account_is_deleted_after_secret_key_changed(client, session, settings, post_session):
    session_response = post_session(fields=APPLE_FIELDS)
    settings.secret_key = SecretStr("another-secret-key-of-at-least-32-characters")

    delete_account(client, session_response)

    assert session.scalar(select(User)) is None


def test_used_authorization_code_is_rejected(post_session):
    post_session(fields=APPLE_FIELDS)

    assert post_session(fields=APPLE_FIELDS).status_code == 401


@pytest.mark.parametrize(
    "failure",
    [
        httpx.ConnectError("refused"),
        httpx.Response(503, text="<html>"),
        httpx.Response(400, json={"error": "invalid_client"}),
    ],
)
def test_code_exchange_failure_returns_503(post_session, identity_server, failure):
    identity_server.failures[APPLE_TOKEN_URL] = failure

    assert post_session(fields=APPLE_FIELDS).status_code == 503


def test_no_database_connection_is_held_during_provider_requests(
    app, client, identity_http_client, post_session
):
    connection_counts = []

    async def record_connection_count(_request):
        connection_counts.append(app.state.engine.pool.checkedout())

    identity_http_client.event_hooks["request"].append(record_connection_count)

    delete_account(client, post_session(fields=APPLE_FIELDS))

    assert connection_counts == [0, 0, 0]
