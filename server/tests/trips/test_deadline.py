from datetime import datetime

import pytest
from sqlalchemy import select

from bydusk.models import DeliveryStatus, NoticeKind, deadline_jobs
from bydusk.trips import locks
from bydusk.trips.transitions import mark_overdue_trips
from tests.factories import insert_trip, insert_user
from tests.trips.support import format_timestamp, get_recipient_names


def get_job_times(session):
    return session.scalars(select(deadline_jobs.c.next_run_time)).all()


def get_epoch_seconds(clock_time):
    return datetime.fromisoformat(format_timestamp(clock_time)).timestamp()


def test_trip_is_active_until_deadline(maya, trip_id, run_worker_at):
    run_worker_at("14:14:59")

    assert maya.get_trip(trip_id)["state"] == "active"


def test_deadline_alerts_contacts_and_owner_once(session, trip_id, run_worker_at):
    run_worker_at("14:15")
    run_worker_at("14:16")

    assert get_recipient_names(session, NoticeKind.OVERDUE) == ["Dad", "Sam", "owner"]


def test_overdue_trip_shows_alert_status_of_each_contact(maya, overdue_trip_id):
    contacts = maya.get_trip(overdue_trip_id)["contacts"]

    assert [contact["alert_status"] for contact in contacts] == ["sent", "sent"]


def test_deadline_without_remaining_contact_alerts_owner(
    session, maya, sam, dad, trip_id, run_worker_at
):
    maya.remove_contact(sam)
    maya.remove_contact(dad)

    run_worker_at("14:15")

    assert get_recipient_names(session, NoticeKind.OVERDUE) == ["owner"]


def test_deadline_cancels_queued_trip_plan(session, maya, sam, run_worker_at):
    maya.start_trip([sam], send_plan=True)

    run_worker_at("14:15")

    assert get_recipient_names(session, NoticeKind.TRIP_PLAN, DeliveryStatus.CANCELLED) == ["Sam"]


def test_due_trips_are_marked_in_bounded_batches(session, set_time, monkeypatch):
    monkeypatch.setattr(locks, "MAX_DUE_TRIP_COUNT", 2)
    for _ in range(3):
        insert_trip(session, insert_user(session), [])
    set_time("14:15")

    assert [mark_overdue_trips(session) for _ in range(3)] == [2, 1, 0]


def test_deadline_uses_elapsed_time_across_daylight_saving_change(maya, sam, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-11-06T20:00:00-06:00"))

    trip = maya.start_trip(
        [sam], return_at="2027-11-07T01:30:00-06:00", grace_min=60, time_zone="America/Denver"
    ).json()

    assert trip["deadline_at"] == "2027-11-07T08:30:00Z"


def test_start_stores_deadline_job(session, trip_id):
    assert get_job_times(session) == [get_epoch_seconds("14:15")]


def test_extend_replaces_deadline_job(session, maya, trip_id):
    maya.extend_trip(trip_id, format_timestamp("15:00"))

    assert get_job_times(session) == [get_epoch_seconds("15:15")]


def test_late_check_in_replaces_deadline_job(session, maya, trip_id, set_time):
    set_time("14:10")

    maya.check_in(trip_id, format_timestamp("14:10"))

    assert get_job_times(session) == [get_epoch_seconds("14:40")]


@pytest.mark.parametrize("command", ["back", "cancel"])
def test_end_command_removes_deadline_job(session, maya, trip_id, command):
    maya.post(f"/trips/{trip_id}/{command}", {"ended_at": format_timestamp("08:00")})

    assert get_job_times(session) == []
