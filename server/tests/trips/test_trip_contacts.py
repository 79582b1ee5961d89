import pytest

from bydusk.models import ContactState, NoticeKind
from tests.factories import insert_contact_link, insert_ended_trips
from tests.trips.support import get_error, get_event_kinds, get_recipient_names, get_status_path


@pytest.fixture
def priya(session, maya):
    return insert_contact_link(session, maya.user, "Priya")


def test_contact_added_to_active_trip_is_alerted_at_deadline(
    session, maya, priya, trip_id, run_worker_at
):
    maya.add_contact(trip_id, priya)

    run_worker_at("14:15")

    assert get_recipient_names(session, NoticeKind.OVERDUE) == ["Dad", "Priya", "Sam", "owner"]


def test_contact_added_to_overdue_trip_is_alerted_immediately_and_once(
    session, maya, priya, overdue_trip_id, run_worker_at
):
    maya.add_contact(overdue_trip_id, priya)
    maya.add_contact(overdue_trip_id, priya).raise_for_status()

    run_worker_at("14:15")

    assert get_recipient_names(session, NoticeKind.OVERDUE) == ["Dad", "Priya", "Sam", "owner"]


def test_contact_added_to_overdue_trip_gets_closing_notice(
    session, maya, priya, overdue_trip_id, run_worker_at
):
    maya.add_contact(overdue_trip_id, priya)
    maya.end_trip(overdue_trip_id)

    run_worker_at("14:16")

    assert get_recipient_names(session, NoticeKind.IS_BACK) == ["Dad", "Priya", "Sam"]


def test_invited_contact_cannot_be_added(session, maya, trip_id):
    link = insert_contact_link(session, maya.user, state=ContactState.INVITED)

    assert get_error(maya.add_contact(trip_id, link)) == (422, "contact_not_accepted")


def test_contact_cannot_be_added_to_ended_trip(maya, priya, trip_id):
    maya.end_trip(trip_id)

    assert get_error(maya.add_contact(trip_id, priya)) == (409, "trip_not_running")


def test_removal_revokes_status_tokens_of_every_trip(client, session, maya, sam, trip_id):
    maya.end_trip(trip_id)
    trip_ids = [trip_id, maya.start_trip([sam]).json()["id"]]

    maya.remove_contact(sam)

    status_paths = [get_status_path(session, trip_id, sam) for trip_id in trip_ids]
    assert [client.get(path).status_code for path in status_paths] == [404, 404]


def test_removed_contact_is_not_listed_on_expired_trip(session, maya, sam, dad):
    expired_trip = insert_ended_trips(session, maya.user, [sam, dad], trip_count=8)[-1]

    maya.remove_contact(sam)

    contacts = maya.get_trip(expired_trip.id)["contacts"]
    assert [contact["contact_name"] for contact in contacts] == ["Dad"]


def test_removed_contact_gets_404_after_clock_rollback(client, session, maya, sam, set_time):
    expired_trip = insert_ended_trips(session, maya.user, [sam], trip_count=8)[-1]
    maya.remove_contact(sam)

    set_time("08:00", day_offset=-3)

    assert client.get(get_status_path(session, expired_trip.id, sam)).status_code == 404


def test_removal_keeps_access_of_other_contacts(client, session, maya, sam, dad, trip_id):
    maya.remove_contact(sam)

    assert client.get(get_status_path(session, trip_id, dad)).status_code == 200


def test_removed_contact_gets_no_closing_notice(session, maya, sam, overdue_trip_id, run_worker_at):
    maya.end_trip(overdue_trip_id)
    maya.remove_contact(sam)

    run_worker_at("14:16")

    assert get_recipient_names(session, NoticeKind.IS_BACK) == ["Dad"]


def test_opt_out_is_logged_on_running_trip(client, maya, sam, trip_id):
    client.post(f"/invites/{sam.invite_token}/opt-out")

    assert get_event_kinds(maya.get_trip(trip_id)) == ["start", "contact_opted_out"]


@pytest.mark.parametrize("is_trip_running", [True, False])
def test_opt_out_notifies_owner_once(
    client, session, maya, sam, trip_id, run_worker_at, is_trip_running
):
    if not is_trip_running:
        maya.end_trip(trip_id)
    client.post(f"/invites/{sam.invite_token}/opt-out")

    run_worker_at("08:01")

    assert len(get_recipient_names(session, NoticeKind.CONTACT_OPTED_OUT)) == 1


def test_contact_added_again_after_opt_out_gets_new_status_token(
    client, session, maya, sam, trip_id
):
    revoked_path = get_status_path(session, trip_id, sam)
    client.post(f"/invites/{sam.invite_token}/opt-out")
    client.post(f"/invites/{sam.invite_token}/accept")

    maya.add_contact(trip_id, sam)

    assert client.get(revoked_path).status_code == 404
    assert client.get(get_status_path(session, trip_id, sam)).status_code == 200
