from bydusk.models import NoticeKind
from tests.trips.support import (
    create_position_payload,
    format_timestamp,
    get_event_kinds,
    get_recipient_names,
)


def test_early_check_in_does_not_prevent_alert(maya, trip_id, run_worker_at):
    maya.check_in(trip_id, format_timestamp("08:00"))

    run_worker_at("14:15")

    assert get_event_kinds(maya.get_trip(trip_id)) == ["start", "checkin", "overdue_sent"]


def test_late_check_in_moves_return_time_15_minutes_past_it(maya, trip_id, set_time):
    set_time("14:10")

    trip = maya.check_in(trip_id, format_timestamp("14:10")).json()

    assert trip["return_at"] == format_timestamp("14:25")
    assert trip["deadline_at"] == format_timestamp("14:40")


def test_check_in_on_overdue_trip_notifies_contacts(session, maya, overdue_trip_id, run_worker_at):
    maya.check_in(overdue_trip_id, format_timestamp("14:15"))

    run_worker_at("14:16")

    assert get_recipient_names(session, NoticeKind.EXTENDED) == ["Dad", "Sam"]


def test_stale_check_in_leaves_trip_overdue(maya, overdue_trip_id):
    assert maya.check_in(overdue_trip_id, format_timestamp("10:00")).json()["state"] == "overdue"


def test_queued_check_in_is_logged_at_its_original_time(maya, trip_id, set_time):
    set_time("12:00")

    events = maya.check_in(trip_id, format_timestamp("10:00")).json()["events"]

    assert events[-1]["at"] == format_timestamp("10:00")


def test_check_in_stores_position(maya, trip_id):
    position = create_position_payload("08:00", battery_level=0.5)

    trip = maya.check_in(trip_id, format_timestamp("08:00"), position=position).json()

    assert trip["last_position"] == position


def test_check_in_with_invalid_position_succeeds_without_it(maya, trip_id):
    position = create_position_payload("08:00", lat=91)

    trip = maya.check_in(trip_id, format_timestamp("08:00"), position=position).json()

    assert (get_event_kinds(trip), trip["last_position"]) == (["start", "checkin"], None)


def test_check_in_on_resolved_trip_sets_no_deadline(maya, resolved_trip_id):
    trip = maya.check_in(resolved_trip_id, format_timestamp("14:15")).json()

    assert (trip["state"], trip["deadline_at"]) == ("resolved_reached", format_timestamp("14:15"))
