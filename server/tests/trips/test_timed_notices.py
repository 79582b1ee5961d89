import pytest

from bydusk.models import DeliveryStatus, NoticeKind
from bydusk.trips.timed_notices import enqueue_due_reminders
from tests.trips.support import format_timestamp, get_recipient_names


@pytest.fixture
def count_repeats_at(session, run_worker_at):
    def count_repeats_at(clock_time, day_offset=0):
        run_worker_at(clock_time, day_offset)
        return get_recipient_names(session, NoticeKind.OVERDUE_REPEAT).count("Dad")

    return count_repeats_at


@pytest.mark.parametrize(
    ("grace_min", "earlier_time", "reminder_time"),
    [(0, "13:44:59", "13:45"), (15, "13:59:59", "14:00"), (120, "13:59:59", "14:00")],
)
def test_owner_is_reminded_at_return_time_or_15_minutes_before_deadline(
    session, maya, sam, run_worker_at, grace_min, earlier_time, reminder_time
):
    maya.start_trip([sam], grace_min=grace_min)

    run_worker_at(earlier_time)
    assert get_recipient_names(session, NoticeKind.REMINDER) == []

    run_worker_at(reminder_time)
    assert get_recipient_names(session, NoticeKind.REMINDER) == ["owner"]


def test_reminder_is_sent_once(session, trip_id, run_worker_at):
    run_worker_at("14:00")
    run_worker_at("14:05")

    assert get_recipient_names(session, NoticeKind.REMINDER) == ["owner"]


def test_extend_schedules_new_reminder(session, maya, trip_id, run_worker_at):
    run_worker_at("14:00")
    maya.extend_trip(trip_id, format_timestamp("15:00"))

    run_worker_at("15:00")

    assert get_recipient_names(session, NoticeKind.REMINDER) == ["owner", "owner"]


def test_extend_cancels_queued_reminder(session, maya, trip_id, set_time):
    set_time("14:00")
    enqueue_due_reminders(session)
    session.commit()

    maya.extend_trip(trip_id, format_timestamp("15:00"))

    assert get_recipient_names(session, NoticeKind.REMINDER, DeliveryStatus.CANCELLED) == ["owner"]


def test_reminder_missed_until_deadline_is_skipped(session, trip_id, run_worker_at):
    run_worker_at("14:20")

    assert get_recipient_names(session, NoticeKind.REMINDER) == []


def test_overdue_notice_repeats_five_times_on_schedule(overdue_trip_id, count_repeats_at):
    expected_counts = {
        ("14:44", 0): 0,
        ("14:45", 0): 1,
        ("16:14", 0): 1,
        ("16:15", 0): 2,
        ("20:14", 0): 2,
        ("20:15", 0): 3,
        ("02:14", 1): 3,
        ("02:15", 1): 4,
        ("14:14", 1): 4,
        ("14:15", 1): 5,
        ("14:15", 6): 5,
    }

    assert {time: count_repeats_at(*time) for time in expected_counts} == expected_counts


def test_missed_repeats_collapse_into_one(overdue_trip_id, count_repeats_at):
    assert [count_repeats_at("21:00"), count_repeats_at("21:01")] == [1, 1]


@pytest.mark.parametrize("action", ["reached", "help-called"])
def test_contact_action_stops_repeats(
    sam, overdue_trip_id, post_contact_action, count_repeats_at, action
):
    post_contact_action(sam, action)

    assert count_repeats_at("16:15") == 0


def test_extend_stops_repeats(maya, overdue_trip_id, count_repeats_at):
    maya.extend_trip(overdue_trip_id, format_timestamp("18:00"))

    assert count_repeats_at("16:15") == 0


def test_extend_with_elapsed_deadline_keeps_repeats(
    maya, overdue_trip_id, set_time, count_repeats_at
):
    set_time("14:40")
    maya.extend_trip(overdue_trip_id, format_timestamp("14:20"))

    assert count_repeats_at("14:45") == 1


def test_reopen_restarts_repeat_schedule(
    sam, resolved_trip_id, post_contact_action, set_time, count_repeats_at
):
    set_time("18:00")
    post_contact_action(sam, "reopen")

    assert [count_repeats_at("18:29"), count_repeats_at("18:30")] == [0, 1]
