from datetime import timedelta
from functools import partial

import pytest
import time_machine

from bydusk.clock import get_current_time
from tests.concurrency import run_concurrently


@pytest.fixture
def answer_invite(client, session, invited_link):
    def post_answer(action):
        session.refresh(invited_link)
        client.post(f"/invites/{invited_link.invite_token}/{action}").raise_for_status()

    return post_answer


@pytest.fixture
def twice_declined_link(invited_link, answer_invite, resend_invite):
    answer_invite("decline")
    resend_invite(invited_link.id).raise_for_status()
    answer_invite("decline")
    return invited_link


def test_address_gets_three_invites_a_day_under_concurrent_resends(invited_link, resend_invite):
    responses = run_concurrently(*[partial(resend_invite, invited_link.id)] * 5)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 429, 429]


def test_removal_does_not_reset_the_address_limit(post_contact, remove_contact, get_contacts):
    for _ in range(3):
        remove_contact(post_contact().json()["id"])

    assert post_contact().status_code == 429
    assert get_contacts() == []


def test_address_limit_ends_after_a_day(invited_link, resend_invite):
    for _ in range(3):
        resend_invite(invited_link.id)

    with time_machine.travel(get_current_time() + timedelta(days=1)):
        assert resend_invite(invited_link.id).status_code == 200


def test_user_can_send_thirty_invites_a_day(post_contact, remove_contact):
    for index in range(30):
        remove_contact(post_contact(f"sam{index}@example.com").json()["id"])

    response = post_contact()

    assert response.status_code == 429
    assert response.json()["message"] == "You’ve sent 30 invites today. Try again tomorrow."


def test_declined_contact_gets_no_second_invite_within_90_days(twice_declined_link, resend_invite):
    with time_machine.travel(get_current_time() + timedelta(days=89)):
        response = resend_invite(twice_declined_link.id)

    assert (response.status_code, response.json()["code"]) == (409, "contact_declined")


def test_declined_contact_can_be_invited_after_90_days(twice_declined_link, resend_invite):
    with time_machine.travel(get_current_time() + timedelta(days=90)):
        assert resend_invite(twice_declined_link.id).status_code == 200


def test_removal_does_not_erase_a_decline(twice_declined_link, remove_contact, post_contact):
    remove_contact(twice_declined_link.id)

    assert post_contact().json()["code"] == "contact_declined"


def test_acceptance_erases_a_decline(
    twice_declined_link, answer_invite, remove_contact, post_contact
):
    answer_invite("accept")
    remove_contact(twice_declined_link.id)

    assert post_contact().status_code == 200


def test_contact_cannot_accept_again_after_three_opt_outs_in_a_day(
    client, invite_path, answer_invite
):
    for action in ["accept", "opt-out"] * 3:
        answer_invite(action)

    assert client.post(f"{invite_path}/accept").status_code == 429
