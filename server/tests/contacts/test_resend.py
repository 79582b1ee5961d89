from datetime import timedelta

import pytest
import time_machine

from tests.factories import insert_contact_link, insert_user


def test_resend_of_a_pending_invite_emails_the_same_link(
    invited_link, resend_invite, smtp_sink, run_worker_until_idle
):
    resend_invite(invited_link.id)
    run_worker_until_idle()

    (message,) = smtp_sink.get_messages("sam@example.com")
    assert invited_link.invite_token in message.get_body("plain").get_content()


def test_resent_invite_can_be_accepted_after_the_first_expired(
    client, session, invited_link, resend_invite
):
    with time_machine.travel(invited_link.invited_at + timedelta(days=20)):
        resend_invite(invited_link.id)
        session.refresh(invited_link)

        assert client.post(f"/invites/{invited_link.invite_token}/accept").status_code == 200


def test_resend_does_not_revive_an_expired_token(client, invited_link, invite_path, resend_invite):
    with time_machine.travel(invited_link.invited_at + timedelta(days=20)):
        resend_invite(invited_link.id)

        assert client.post(f"{invite_path}/accept").status_code == 404


@pytest.mark.parametrize("actions", [["decline"], ["accept", "opt-out"]], ids=str)
def test_resend_invites_a_declined_contact_again(
    client, invited_link, invite_path, resend_invite, actions
):
    for action in actions:
        client.post(f"{invite_path}/{action}")

    contact = resend_invite(invited_link.id).json()

    assert (contact["state"], contact["accepted_at"]) == ("invited", None)


def test_resend_to_an_accepted_contact_is_rejected(session, owner, resend_invite):
    response = resend_invite(insert_contact_link(session, owner).id)

    assert (response.status_code, response.json()["code"]) == (409, "already_accepted")


def test_resend_refuses_another_users_contact(session, resend_invite):
    link = insert_contact_link(session, insert_user(session, "Jonas"), state="invited")

    assert resend_invite(link.id).status_code == 404
