import pytest

from bydusk.models import DeliveryStatus, NoticeKind
from bydusk.trips.transitions import mark_overdue_trips
from tests.trips.support import format_timestamp, get_error, get_recipient_names


def test_extend_moves_return_time_and_deadline(maya, trip_id):
    trip = maya.extend_trip(trip_id, format_timestamp("15:00")).json()

    assert trip["return_at"] == format_timestamp("15:00")
    assert trip["deadline_at"] == format_timestamp("15:15")


def test_extend_at_1358_sends_no_notice_at_1415(maya, trip_id, set_time, run_worker_at, smtp_sink):
    set_time("13:58")
    maya.extend_trip(trip_id, format_timestamp("15:00"))

    run_worker_at("14:15")

    assert smtp_sink.messages == []


def test_extend_keeps_planned_duration(maya, trip_id):
    trip = maya.extend_trip(trip_id, format_timestamp("15:00")).json()

    assert trip["planned_duration_min"] == 360


def test_extend_event_names_new_time_in_trip_zone(maya, trip_id):
    events = maya.extend_trip(trip_id, format_timestamp("21:00")).json()["events"]

    assert events[-1]["description"] == "Maya extended the trip to Sat 9 Oct, 2:00 PM PDT"


def test_extend_never_moves_return_time_earlier(maya, trip_id):
    trip = maya.extend_trip(trip_id, format_timestamp("13:00")).json()

    assert trip["return_at"] == format_timestamp("14:00")


def test_extend_beyond_seven_days_is_rejected(maya, trip_id):
    response = maya.extend_trip(trip_id, format_timestamp("08:01", 7))

    assert get_error(response) == (422, "return_too_late")


def test_extend_reactivates_overdue_trip(maya, overdue_trip_id):
    trip = maya.extend_trip(overdue_trip_id, format_timestamp("16:00")).json()

    assert (trip["state"], trip["was_overdue"]) == ("active", True)


def test_extend_of_overdue_trip_notifies_contacts(session, maya, overdue_trip_id, run_worker_at):
    maya.extend_trip(overdue_trip_id, format_timestamp("16:00"))

    run_worker_at("14:16")

    assert get_recipient_names(session, NoticeKind.EXTENDED) == ["Dad", "Sam"]


def test_extend_cancels_queued_overdue_notices(session, maya, trip_id, set_time):
    set_time("14:15")
    mark_overdue_trips(session)
    session.commit()

    maya.extend_trip(trip_id, format_timestamp("16:00"))

    cancelled_names = get_recipient_names(session, NoticeKind.OVERDUE, DeliveryStatus.CANCELLED)
    assert cancelled_names == ["Dad", "Sam", "owner"]


def test_second_deadline_sends_new_overdue_notice(session, maya, overdue_trip_id, run_worker_at):
    maya.extend_trip(overdue_trip_id, format_timestamp("16:00"))

    run_worker_at("16:15")

    assert get_recipient_names(session, NoticeKind.OVERDUE).count("Sam") == 2


def test_extend_with_elapsed_deadline_leaves_trip_overdue(maya, overdue_trip_id, set_time):
    set_time("15:15")

    trip = maya.extend_trip(overdue_trip_id, format_timestamp("15:00")).json()

    assert (trip["state"], trip["return_at"]) == ("overdue", format_timestamp("15:00"))


def test_extend_of_resolved_trip_is_rejected(maya, resolved_trip_id):
    response = maya.extend_trip(resolved_trip_id, format_timestamp("16:00"))

    assert get_error(response) == (409, "trip_not_running")


@pytest.mark.parametrize("command", ["back", "cancel"])
def test_extend_after_end_command_is_rejected(maya, trip_id, command):
    maya.post(f"/trips/{trip_id}/{command}", {"ended_at": format_timestamp("08:00")})

    response = maya.extend_trip(trip_id, format_timestamp("16:00"))

    assert get_error(response) == (409, "trip_not_running")
