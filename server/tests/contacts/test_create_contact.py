from functools import partial

from bydusk.models import ContactState
from tests.concurrency import run_concurrently
from tests.factories import insert_contact_link, insert_device, insert_user
from tests.queries import count_queries


def test_new_contact_is_listed_as_invited(post_contact, get_contacts):
    contact = post_contact().json()

    assert contact["state"] == "invited"
    assert get_contacts() == [contact]


def test_address_is_normalized(post_contact):
    assert post_contact(" Sam@Example.COM ").json()["contact_email"] == "sam@example.com"


def test_address_that_differs_in_case_and_spaces_is_a_duplicate(post_contact):
    post_contact("sam@example.com")

    response = post_contact(" Sam@Example.COM ")

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_contact")


def test_concurrent_duplicates_create_one_contact(post_contact):
    responses = run_concurrently(*[post_contact] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_another_users_contact_is_not_a_duplicate(session, post_contact):
    insert_contact_link(session, insert_user(session, "Jonas"), contact_email="sam@example.com")

    assert post_contact().status_code == 200


def test_own_address_is_rejected(post_contact):
    response = post_contact("Maya@example.com")

    assert (response.status_code, response.json()["code"]) == (422, "own_email")


def test_eleventh_contact_is_rejected(session, owner, post_contact):
    for _ in range(10):
        insert_contact_link(session, owner)

    response = post_contact()

    assert (response.status_code, response.json()["code"]) == (409, "contact_limit")


def test_concurrent_requests_do_not_exceed_the_limit(session, owner, post_contact, get_contacts):
    for _ in range(8):
        insert_contact_link(session, owner)

    run_concurrently(*(partial(post_contact, f"sam{index}@example.com") for index in range(8)))

    assert len(get_contacts()) == 10


def test_removed_contacts_do_not_count_toward_the_limit(session, owner, post_contact):
    for _ in range(10):
        insert_contact_link(session, owner, state=ContactState.REMOVED)

    assert post_contact().status_code == 200


def test_bounced_invite_is_shown_as_failed(
    post_contact, get_contacts, smtp_sink, run_worker_until_idle
):
    smtp_sink.recipient_replies["sam@example.com"] = "550 No such user"
    post_contact()

    run_worker_until_idle()

    assert get_contacts()[0]["invite_status"] == "failed"


def test_list_excludes_other_users_contacts(session, get_contacts):
    insert_contact_link(session, insert_user(session, "Jonas"))

    assert get_contacts() == []


def test_list_query_count_is_constant(app, session, owner, get_contacts):
    query_counts = set()
    for _ in range(3):
        contact_user = insert_user(session, "Sam")
        insert_device(session, contact_user)
        insert_contact_link(session, owner, contact_user=contact_user)
        query_counts.add(count_queries(app.state.engine, get_contacts))

    assert len(query_counts) == 1
