import pytest

from tests.concurrency import run_concurrently


def test_session_token_authenticates_the_new_user(client, post_session):
    body = post_session().json()

    response = client.get("/account", headers={"Authorization": f"Bearer {body['session_token']}"})

    assert response.json() == body["user"]


def test_same_subject_signs_in_to_the_same_account(post_session):
    first_user = post_session().json()["user"]

    assert post_session(email="new@example.com").json()["user"] == first_user | {
        "email": "new@example.com"
    }


def test_same_subject_and_email_at_another_provider_is_another_account(post_session):
    assert post_session("apple").json()["user"]["id"] != post_session("google").json()["user"]["id"]


def test_concurrent_first_sign_ins_create_one_account(post_session):
    responses = run_concurrently(*[post_session] * 4)

    assert len({response.json()["user"]["id"] for response in responses}) == 1


@pytest.mark.parametrize(
    ("email_verified", "expected_email"),
    [
        (True, "maya@example.com"),
        ("true", "maya@example.com"),
        (False, None),
        ("false", None),
        (None, None),
    ],
)
def test_only_a_verified_email_is_stored(post_session, email_verified, expected_email):
    response = post_session(email="Maya@Example.com", email_verified=email_verified)

    assert response.json()["user"]["email"] == expected_email


def test_token_without_email_keeps_the_stored_email(post_session):
    post_session()

    assert post_session(email=None).json()["user"]["email"] == "maya@example.com"


@pytest.mark.parametrize(
    ("fields", "claims", "expected_name"),
    [
        ({"display_name": " Maya  Lund "}, {}, "Maya Lund"),
        ({}, {"name": "Maya Lund"}, "Maya Lund"),
        ({}, {"name": "Maya\x00\nLund\u202e"}, "Maya Lund"),
        ({}, {"name": "M" * 300}, "M" * 100),
        ({}, {}, "maya"),
        ({}, {"email": "x7k2p@privaterelay.appleid.com"}, "Bydusk user"),
        ({}, {"email": None}, "Bydusk user"),
    ],
)
def test_display_name_comes_from_the_best_source(post_session, fields, claims, expected_name):
    assert post_session(fields=fields, **claims).json()["user"]["display_name"] == expected_name


def test_later_sign_in_keeps_the_display_name(post_session):
    post_session(name="Maya")

    assert post_session(name="M. Lund").json()["user"]["display_name"] == "Maya"
