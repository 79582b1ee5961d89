from datetime import timedelta

import httpx
import jwt
import pytest
import time_machine

from bydusk.adapters.identity import hash_nonce
from bydusk.clock import get_current_time
from dev.fake_identity_provider import IdentityTokenSigner
from tests.fakes.identity_server import APPLE_KEYS_URL, NONCE, PROVIDER_CLAIMS

REJECTION = {"code": "invalid_credential", "message": "Sign-in failed, try again"}


@pytest.mark.parametrize(
    ("provider", "issuer"),
    [
        ("apple", "https://appleid.apple.com"),
        ("google", "https://accounts.google.com"),
        ("google", "accounts.google.com"),
    ],
)
def test_valid_token_is_accepted(post_session, provider, issuer):
    assert post_session(provider, iss=issuer).status_code == 200


@pytest.mark.parametrize("provider", ["apple", "google"])
@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://issuer.example.com"},
        {"aud": "another-app"},
        {"exp": 1_000_000_000},
        {"exp": None},
        {"nonce": hash_nonce("another-nonce")},
        {"nonce": NONCE},
        {"nonce": None},
        {"sub": None},
    ],
    ids=str,
)
def test_token_with_invalid_claim_is_rejected(post_session, provider, claims):
    response = post_session(provider, **claims)

    assert (response.status_code, response.json()) == (401, REJECTION)


def test_token_signed_with_another_key_is_rejected(post_session, token_signer):
    other_signer = IdentityTokenSigner()
    other_signer.key_id = token_signer.key_id
    token = other_signer.sign_identity_token(NONCE, sub="subject-1", **PROVIDER_CLAIMS["apple"])

    assert post_session(fields={"identity_token": token}).json() == REJECTION


@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256"))]
)
def test_token_with_another_algorithm_is_rejected(
    post_session, identity_server, token_signer, algorithm, key
):
    valid_token = identity_server.create_session_payload()["identity_token"]
    claims = jwt.decode(valid_token, options={"verify_signature": False})
    token = jwt.encode(claims, key, algorithm, headers={"kid": token_signer.key_id})

    assert post_session(fields={"identity_token": token}).json() == REJECTION


@pytest.mark.parametrize("token", ["garbage", "a.b.c", "e30.e30.", "W10.W10.", "é\x00.é.é"])
def test_malformed_token_is_rejected(post_session, token):
    assert post_session(fields={"identity_token": token}).json() == REJECTION


@pytest.mark.parametrize(
    "failure",
    [
        httpx.ConnectTimeout("timed out"),
        httpx.Response(502),
        httpx.Response(200, text="<html>"),
        httpx.Response(200, json={"keys": []}),
    ],
)
def test_key_server_outage_returns_503(post_session, identity_server, failure):
    identity_server.failures[APPLE_KEYS_URL] = failure

    assert post_session().status_code == 503


def test_sign_in_recovers_after_key_server_outage(post_session, identity_server):
    identity_server.failures[APPLE_KEYS_URL] = httpx.Response(502)
    post_session()
    identity_server.failures.clear()

    assert post_session().status_code == 200


def test_key_set_is_cached(post_session, identity_server):
    post_session()
    post_session()

    assert identity_server.requested_urls == [APPLE_KEYS_URL]


def test_rotated_key_is_fetched(post_session, identity_server):
    post_session()
    identity_server.signer = IdentityTokenSigner()

    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        assert post_session().status_code == 200


def test_unknown_key_id_does_not_refetch_a_fresh_key_set(post_session, identity_server):
    with time_machine.travel(get_current_time(), tick=False):
        post_session()
        identity_server.signer = IdentityTokenSigner()
        post_session()

    assert identity_server.requested_urls == [APPLE_KEYS_URL]
