from functools import partial

from bydusk.clock import get_current_time
from bydusk.contacts.invites import lock_contact_link
from bydusk.models import ContactState, NoticeKind, Trip, TripContact
from bydusk.trips import transitions
from bydusk.trips.creation import create_trip
from bydusk.trips.deletion import delete_trip
from bydusk.trips.locks import lock_trip
from bydusk.trips.schemas import CreateTripRequest
from bydusk.trips.trip_contacts import revoke_trip_access
from tests.concurrency import run_concurrently
from tests.factories import create_trip_payload, insert_contact_link
from tests.trips.support import (
    create_position_payload,
    format_timestamp,
    get_error,
    get_event_kinds,
    get_recipient_names,
    get_status_path,
)


def create_uncommitted_trip(session, owner, link):
    return create_trip(session, owner, CreateTripRequest(**create_trip_payload([link])))


def remove_contact_without_commit(session, link):
    lock_contact_link(session, link)
    link.state = ContactState.REMOVED
    revoke_trip_access(session, link, is_opt_out=False)


def test_concurrent_starts_create_one_running_trip(maya, sam):
    responses = run_concurrently(*[partial(maya.start_trip, [sam])] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_concurrent_replays_of_start_all_succeed(maya, sam):
    send_start = partial(maya.post, "/trips", create_trip_payload([sam]), "start-key")

    responses = run_concurrently(*[send_start] * 4)

    assert [get_event_kinds(response.json()) for response in responses] == [["start"]] * 4


def test_concurrent_replays_of_check_in_log_one_event(maya, trip_id):
    send_check_in = partial(maya.check_in, trip_id, format_timestamp("08:00"), "check-in-key")

    responses = run_concurrently(*[send_check_in] * 4)

    event_kinds = [get_event_kinds(response.json()) for response in responses]
    assert event_kinds == [["start", "checkin"]] * 4


def test_start_with_id_being_inserted_by_another_user_is_rejected(
    session, maya, jonas, sam, send_blocked_request
):
    jonas_link = insert_contact_link(session, jonas.user)
    trip = create_uncommitted_trip(session, maya.user, sam)
    start = send_blocked_request(lambda: jonas.start_trip([jonas_link], id=trip.id))
    session.commit()

    assert get_error(start.result()) == (404, "not_found")


def test_removal_during_start_revokes_new_status_token(
    client, session, maya, sam, send_blocked_request
):
    trip = create_uncommitted_trip(session, maya.user, sam)
    removal = send_blocked_request(lambda: maya.remove_contact(sam))
    session.commit()
    removal.result().raise_for_status()

    assert client.get(get_status_path(session, trip.id, sam)).status_code == 404


def test_start_during_removal_drops_contact(session, maya, sam, dad, send_blocked_request):
    remove_contact_without_commit(session, sam)
    start = send_blocked_request(lambda: maya.start_trip([sam, dad]))
    session.commit()

    assert [contact["contact_name"] for contact in start.result().json()["contacts"]] == ["Dad"]


def test_reached_during_removal_is_rejected(
    client, session, sam, overdue_trip_id, send_blocked_request
):
    status_path = get_status_path(session, overdue_trip_id, sam)
    remove_contact_without_commit(session, sam)
    reached = send_blocked_request(lambda: client.post(f"{status_path}/reached", json={}))
    session.commit()

    assert get_error(reached.result()) == (404, "not_found")


def test_removal_during_deadline_transition_does_not_deadlock(
    session, maya, sam, trip_id, set_time, run_worker_at, send_blocked_request
):
    set_time("14:15")
    lock_trip(session, trip_id)
    removal = send_blocked_request(lambda: maya.remove_contact(sam))
    transitions.mark_overdue_trips(session)
    session.commit()
    removal.result().raise_for_status()

    run_worker_at("14:15")

    assert get_recipient_names(session, NoticeKind.OVERDUE) == ["Dad", "owner"]


def test_account_deletion_during_deadline_transition_does_not_deadlock(
    session, maya, trip_id, set_time, send_blocked_request
):
    set_time("14:15")
    lock_trip(session, trip_id)
    deletion = send_blocked_request(lambda: maya.request("DELETE", "/account"))
    transitions.mark_overdue_trips(session)
    session.commit()

    assert deletion.result().status_code == 204


def test_cancel_during_deadline_transition_notifies_contacts(
    session, maya, trip_id, set_time, run_worker_at, send_blocked_request
):
    set_time("14:15")
    transitions.mark_overdue_trips(session)
    cancel = send_blocked_request(lambda: maya.cancel_trip(trip_id))
    session.commit()
    cancel.result().raise_for_status()

    run_worker_at("14:15")

    assert get_recipient_names(session, NoticeKind.IS_BACK) == ["Dad", "Sam"]


def test_deadline_during_back_sends_no_email(session, trip_id, run_worker_at, smtp_sink):
    transitions.end_trip(session, session.get(Trip, trip_id), get_current_time())
    run_worker_at("14:15")
    session.commit()

    run_worker_at("14:16")

    assert smtp_sink.messages == []


def test_start_during_reopen_is_rejected(
    session, maya, sam, resolved_trip_id, send_blocked_request
):
    transitions.reopen_trip(session, session.get(TripContact, (resolved_trip_id, sam.id)), None)
    start = send_blocked_request(lambda: maya.start_trip([sam]))
    session.commit()

    assert get_error(start.result()) == (409, "trip_already_running")


def test_reopen_during_start_is_rejected(
    client, session, maya, sam, resolved_trip_id, send_blocked_request
):
    status_path = get_status_path(session, resolved_trip_id, sam)
    create_uncommitted_trip(session, maya.user, sam)
    reopen = send_blocked_request(lambda: client.post(f"{status_path}/reopen", json={}))
    session.commit()

    assert get_error(reopen.result()) == (409, "trip_not_reopenable")


def test_position_upload_during_deletion_is_not_found(
    session, settings, maya, trip_id, send_blocked_request
):
    maya.end_trip(trip_id)
    delete_trip(session, settings, session.get(Trip, trip_id))
    positions = [create_position_payload("08:00")]
    upload = send_blocked_request(lambda: maya.upload_positions(trip_id, positions))
    session.commit()

    assert get_error(upload.result()) == (404, "not_found")
