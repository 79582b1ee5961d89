import re
from datetime import timedelta

import pytest
import time_machine

from tests.factories import insert_contact_link, insert_trip


def test_owner_sees_accepted_after_the_contact_follows_the_emailed_link(
    client, post_contact, get_contacts, smtp_sink, run_worker_until_idle
):
    post_contact()
    run_worker_until_idle()
    (message,) = smtp_sink.get_messages("sam@example.com")
    token = re.search(r"/web/invites/([\w-]{32})", message.get_body("plain").get_content())[1]

    client.post(f"/invites/{token}/accept")

    assert get_contacts()[0]["state"] == "accepted"


def test_invite_names_the_traveller_and_the_contact(client, invite_path):
    invite = client.get(invite_path).json()

    assert (invite["traveller_name"], invite["contact_name"]) == ("Maya", "Sam")


@pytest.mark.parametrize(
    ("actions", "expected_state"),
    [
        ([], "pending"),
        (["accept"], "accepted"),
        (["accept", "accept"], "accepted"),
        (["decline"], "declined"),
        (["decline", "decline"], "declined"),
        (["decline", "accept"], "accepted"),
        (["opt-out"], "declined"),
        (["accept", "opt-out"], "opted_out"),
        (["accept", "decline"], "opted_out"),
    ],
    ids=str,
)
def test_actions_set_the_invite_state(client, invite_path, actions, expected_state):
    for action in actions:
        client.post(f"{invite_path}/{action}").raise_for_status()

    assert client.get(invite_path).json()["state"] == expected_state


def test_invite_can_be_accepted_until_the_end_of_day_14(client, invited_link, invite_path):
    with time_machine.travel(invited_link.invited_at + timedelta(days=14, minutes=-1)):
        assert client.post(f"{invite_path}/accept").json()["state"] == "accepted"


def test_expired_invite_cannot_be_accepted(client, invited_link, invite_path):
    with time_machine.travel(invited_link.invited_at + timedelta(days=14, seconds=1)):
        response = client.post(f"{invite_path}/accept")

    assert response.status_code == 409
    assert response.json()["message"] == "This invite has expired. Ask Maya to send a new one."


def test_owner_sees_that_an_invite_expired(invited_link, get_contacts):
    with time_machine.travel(invited_link.invited_at + timedelta(days=15)):
        assert get_contacts()[0]["is_invite_expired"] is True


def test_accepted_contact_can_opt_out_after_the_invite_expired(client, invited_link, invite_path):
    client.post(f"{invite_path}/accept")

    with time_machine.travel(invited_link.invited_at + timedelta(days=400)):
        assert client.post(f"{invite_path}/opt-out").json()["state"] == "opted_out"


def test_repeated_opt_out_tells_the_owner_once(
    client, invite_path, smtp_sink, run_worker_until_idle
):
    for action in ("accept", "opt-out", "opt-out"):
        client.post(f"{invite_path}/{action}")

    run_worker_until_idle()

    assert [message["To"] for message in smtp_sink.messages] == ["maya@example.com"]


def test_opt_out_ends_access_to_the_running_trip(client, session, owner):
    link = insert_contact_link(session, owner)
    status_path = f"/status/{insert_trip(session, owner, [link]).contacts[0].status_token}"
    client.get(status_path).raise_for_status()

    client.post(f"/invites/{link.invite_token}/opt-out")

    assert client.get(status_path).status_code == 404


@pytest.mark.parametrize("action", ["accept", "decline", "opt-out"])
def test_unknown_token_is_not_available(client, action):
    response = client.post(f"/invites/{'x' * 32}/{action}")

    assert (response.status_code, response.json()["message"]) == (404, "Not available")
