from functools import partial

import time_machine

from tests.concurrency import run_concurrently
from tests.factories import insert_contact_link, insert_trip, insert_user


def test_removed_contact_is_not_listed(invited_link, remove_contact, get_contacts):
    assert remove_contact(invited_link.id).status_code == 204

    assert get_contacts() == []


def test_removal_invalidates_the_invite(client, invited_link, invite_path, remove_contact):
    remove_contact(invited_link.id)

    assert client.post(f"{invite_path}/accept").status_code == 404


def test_concurrent_acceptance_does_not_undo_a_removal(
    client, session, owner, remove_contact, get_contacts
):
    for _ in range(10):
        link = insert_contact_link(session, owner, state="invited")
        run_concurrently(
            partial(remove_contact, link.id),
            partial(client.post, f"/invites/{link.invite_token}/accept"),
        )

    assert get_contacts() == []


def test_removal_cancels_the_queued_invite(
    post_contact, remove_contact, smtp_sink, run_worker_until_idle
):
    remove_contact(post_contact().json()["id"])

    run_worker_until_idle()

    assert smtp_sink.messages == []


def test_removal_ends_only_that_contacts_status_access(client, session, owner, remove_contact):
    links = [insert_contact_link(session, owner, name) for name in ("Sam", "Dad")]
    trip = insert_trip(session, owner, links)

    remove_contact(links[0].id)

    responses = [client.get(f"/status/{contact.status_token}") for contact in trip.contacts]
    assert [response.status_code for response in responses] == [404, 200]


def test_removed_contact_is_not_alerted(
    session, owner, remove_contact, smtp_sink, run_worker_until_idle
):
    removed_link, other_link = (insert_contact_link(session, owner) for _ in range(2))
    trip = insert_trip(session, owner, [removed_link, other_link])
    remove_contact(removed_link.id)

    with time_machine.travel(trip.deadline_at):
        run_worker_until_idle()

    recipients = {message["To"] for message in smtp_sink.messages}
    assert recipients == {owner.email, other_link.contact_email}


def test_removal_refuses_another_users_contact(session, owner, remove_contact):
    link = insert_contact_link(session, insert_user(session, "Jonas"), contact_user=owner)

    assert remove_contact(link.id).status_code == 404
