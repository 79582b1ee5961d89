import pytest

from bydusk.models import ContactState
from tests.factories import insert_contact_link
from tests.web.support import get_heading


@pytest.fixture
def invite_path(session, maya):
    link = insert_contact_link(session, maya.user, state=ContactState.INVITED)
    return f"/web/invites/{link.invite_token}"


def test_pending_invite_names_the_traveller(client, invite_path):
    assert get_heading(client.get(invite_path)) == "Maya asks you to be their safety contact"


def test_acceptance_shows_sender_sample_and_app_link(client, invite_path):
    html = client.post(f"{invite_path}/accept").text

    assert "alerts@example.com" in html
    assert "Only an example" in html
    assert invite_path.replace("/web/", "bydusk://") in html


def test_sample_subject_matches_the_real_alert(
    client, accepted_invite_path, overdue_trip_id, smtp_sink, dad
):
    [subject] = smtp_sink.get_subjects(dad.contact_email)

    assert subject.partition(" (")[0] in client.get(accepted_invite_path).text


def test_later_visit_says_already_accepted(client, accepted_invite_path):
    assert "You’ve already accepted" in client.get(accepted_invite_path).text


def test_declined_invite_can_still_be_accepted(client, invite_path):
    response = client.post(f"{invite_path}/decline")

    assert get_heading(response) == "You declined this invite"
    assert f'action="{invite_path}/accept"' in response.text


def test_acceptance_after_fourteen_days_shows_the_expired_page(client, invite_path, set_time):
    set_time("08:00", day_offset=14)

    response = client.post(f"{invite_path}/accept")

    assert get_heading(response) == "This invite has expired"
    assert "<form" not in response.text


def test_accepted_contact_can_opt_out_after_expiry(client, accepted_invite_path, set_time):
    set_time("08:00", day_offset=100)

    assert get_heading(client.post(f"{accepted_invite_path}/opt-out")) == "You’ve opted out"


def test_app_link_is_absent_once_no_account_can_be_linked(client, accepted_invite_path, set_time):
    set_time("08:00", day_offset=14)

    assert "bydusk://" not in client.get(accepted_invite_path).text


def test_invite_of_removed_contact_is_not_available(client, accepted_invite_path, maya, dad):
    maya.remove_contact(dad)

    assert get_heading(client.get(accepted_invite_path)) == "Not available"
