from bydusk.models import NoticeKind
from tests.factories import insert_contact_link
from tests.trips.support import format_timestamp, get_recipient_names


def test_back_ends_trip_at_device_time(maya, trip_id, set_time):
    set_time("13:30")

    trip = maya.end_trip(trip_id, format_timestamp("13:00")).json()

    assert (trip["state"], trip["ended_at"]) == ("ended", format_timestamp("13:00"))


def test_back_before_deadline_sends_no_email(maya, trip_id, run_worker_at, smtp_sink):
    maya.end_trip(trip_id)

    run_worker_at("14:15")

    assert smtp_sink.messages == []


def test_back_on_overdue_trip_notifies_contacts(session, maya, overdue_trip_id, run_worker_at):
    maya.end_trip(overdue_trip_id)

    run_worker_at("14:16")

    assert get_recipient_names(session, NoticeKind.IS_BACK) == ["Dad", "Sam"]


def test_back_after_help_call_and_extend_notifies_every_alerted_contact(
    session, maya, sam, overdue_trip_id, post_contact_action, run_worker_at
):
    post_contact_action(sam, "help-called")
    maya.extend_trip(overdue_trip_id, format_timestamp("16:00"))
    maya.end_trip(overdue_trip_id)

    run_worker_at("14:16")

    assert get_recipient_names(session, NoticeKind.IS_BACK) == ["Dad", "Sam"]


def test_back_skips_contact_who_was_never_alerted(session, maya, overdue_trip_id, run_worker_at):
    maya.extend_trip(overdue_trip_id, format_timestamp("16:00"))
    maya.add_contact(overdue_trip_id, insert_contact_link(session, maya.user, "Priya"))
    maya.end_trip(overdue_trip_id)

    run_worker_at("14:16")

    assert get_recipient_names(session, NoticeKind.IS_BACK) == ["Dad", "Sam"]


def test_back_on_resolved_trip_records_only_confirmation(maya, resolved_trip_id, set_time):
    set_time("15:00")

    trip = maya.end_trip(resolved_trip_id).json()

    assert (trip["state"], trip["ended_at"]) == ("resolved_reached", format_timestamp("14:15"))
    assert trip["owner_confirmed_at"] == format_timestamp("15:00")


def test_cancel_of_active_trip_sets_cancelled_state(maya, trip_id):
    trip = maya.cancel_trip(trip_id).json()

    assert (trip["state"], trip["ended_at"]) == ("cancelled", format_timestamp("08:00"))


def test_cancelled_trip_sends_no_email(maya, sam, run_worker_at, smtp_sink):
    maya.cancel_trip(maya.start_trip([sam], send_plan=True).json()["id"])

    run_worker_at("14:15")

    assert smtp_sink.messages == []


def test_cancel_received_after_alert_ends_trip(maya, overdue_trip_id):
    assert maya.cancel_trip(overdue_trip_id, format_timestamp("08:05")).json()["state"] == "ended"


def test_cancel_received_after_alert_notifies_contacts(
    session, maya, overdue_trip_id, run_worker_at
):
    maya.cancel_trip(overdue_trip_id, format_timestamp("08:05"))

    run_worker_at("14:16")

    assert get_recipient_names(session, NoticeKind.IS_BACK) == ["Dad", "Sam"]


def test_cancel_after_back_changes_nothing(maya, trip_id):
    ended_trip = maya.end_trip(trip_id).json()

    assert maya.cancel_trip(trip_id).json() == ended_trip


def test_back_after_cancel_changes_nothing(maya, trip_id):
    cancelled_trip = maya.cancel_trip(trip_id).json()

    assert maya.end_trip(trip_id).json() == cancelled_trip
