"""Commands that arrive late, repeatedly, or from a device with an incorrect clock."""

import pytest

from bydusk.models import NoticeKind
from tests.factories import create_trip_payload
from tests.trips.support import format_timestamp, get_event_kinds, get_recipient_names


@pytest.fixture
def ended_start_payload(sam):
    return create_trip_payload([sam], ended_at=format_timestamp("13:59"), send_plan=True)


def test_replayed_start_returns_current_trip(maya, sam):
    payload = create_trip_payload([sam])
    maya.post("/trips", payload, "start-key")
    extended_trip = maya.extend_trip(payload["id"], format_timestamp("15:00")).json()

    assert maya.post("/trips", payload, "start-key").json() == extended_trip


def test_replayed_start_succeeds_after_last_contact_is_removed(maya, sam):
    payload = create_trip_payload([sam])
    maya.post("/trips", payload, "start-key")
    maya.remove_contact(sam)

    assert maya.post("/trips", payload, "start-key").json()["state"] == "active"


def test_replayed_check_in_does_not_move_return_time_again(maya, trip_id, set_time):
    set_time("14:00")
    first_trip = maya.check_in(trip_id, format_timestamp("18:00"), "check-in-key").json()
    set_time("14:10")

    assert maya.check_in(trip_id, format_timestamp("18:00"), "check-in-key").json() == first_trip


def test_replayed_extend_succeeds_after_trip_has_ended(maya, trip_id):
    body = {"return_at": format_timestamp("15:00")}
    maya.post(f"/trips/{trip_id}/extend", body, "extend-key")
    ended_trip = maya.end_trip(trip_id).json()

    assert maya.post(f"/trips/{trip_id}/extend", body, "extend-key").json() == ended_trip


def test_replayed_back_sends_one_notice(session, maya, overdue_trip_id, run_worker_at):
    body = {"ended_at": format_timestamp("14:15")}
    maya.post(f"/trips/{overdue_trip_id}/back", body, "back-key")
    maya.post(f"/trips/{overdue_trip_id}/back", body, "back-key").raise_for_status()

    run_worker_at("14:16")

    assert get_recipient_names(session, NoticeKind.IS_BACK) == ["Dad", "Sam"]


def test_notice_of_back_queued_before_the_alert_explains_the_delay(
    maya, sam, overdue_trip_id, run_worker_at, smtp_sink
):
    maya.end_trip(overdue_trip_id, format_timestamp("13:50"))

    run_worker_at("14:16")

    text = smtp_sink.get_messages(sam.contact_email)[-1].get_body("plain").get_content()
    assert "6:50 AM PDT, but their phone didn’t get through until after the alert." in text


def test_start_received_after_deadline_alerts_immediately(
    session, maya, sam, set_time, run_worker_at
):
    payload = create_trip_payload([sam])
    set_time("16:00")
    maya.post("/trips", payload)

    run_worker_at("16:00")

    assert get_recipient_names(session, NoticeKind.OVERDUE) == ["Sam", "owner"]


def test_start_with_ended_at_sends_no_email(
    maya, ended_start_payload, set_time, run_worker_at, smtp_sink
):
    set_time("14:05")
    maya.post("/trips", ended_start_payload).raise_for_status()

    run_worker_at("16:00")

    assert smtp_sink.messages == []


def test_commands_queued_behind_start_with_ended_at_succeed(maya, ended_start_payload, set_time):
    set_time("14:05")
    trip_id = ended_start_payload["id"]

    responses = [
        maya.post("/trips", ended_start_payload),
        maya.extend_trip(trip_id, format_timestamp("14:00")),
        maya.check_in(trip_id, format_timestamp("13:55")),
        maya.end_trip(trip_id, format_timestamp("13:59")),
    ]

    assert [response.json()["state"] for response in responses] == ["ended"] * 4
    assert get_event_kinds(responses[-1].json()) == ["start", "checkin", "back"]


def test_cancel_after_start_with_ended_at_leaves_trip_cancelled(
    maya, ended_start_payload, set_time
):
    set_time("16:00")
    maya.post("/trips", ended_start_payload)

    trip = maya.cancel_trip(ended_start_payload["id"], format_timestamp("13:59")).json()

    assert (trip["state"], trip["ended_at"]) == ("cancelled", format_timestamp("13:59"))


def test_start_with_ended_at_needs_no_remaining_contact(maya, sam, ended_start_payload):
    maya.remove_contact(sam)

    assert maya.post("/trips", ended_start_payload).json()["state"] == "ended"


def test_start_with_ended_at_is_accepted_during_another_trip(maya, trip_id, ended_start_payload):
    assert maya.post("/trips", ended_start_payload).json()["state"] == "ended"


def test_extend_with_elapsed_deadline_succeeds_on_resolved_trip(maya, resolved_trip_id, set_time):
    set_time("18:00")

    trip = maya.extend_trip(resolved_trip_id, format_timestamp("15:00")).json()

    assert (trip["state"], trip["return_at"]) == ("resolved_reached", format_timestamp("14:00"))


@pytest.mark.parametrize("skew_days", [1, 365])
def test_start_from_fast_clock_keeps_planned_duration_in_server_time(maya, sam, skew_days):
    trip = maya.start_trip(
        [sam],
        started_at=format_timestamp("08:00", skew_days),
        return_at=format_timestamp("10:00", skew_days),
    ).json()

    assert trip["started_at"] == format_timestamp("08:00")
    assert trip["return_at"] == format_timestamp("10:00")


def test_start_within_clock_skew_tolerance_keeps_return_time(maya, sam):
    trip = maya.start_trip([sam], started_at=format_timestamp("08:02")).json()

    assert trip["return_at"] == format_timestamp("14:00")


def test_check_in_from_fast_clock_does_not_postpone_deadline(maya, trip_id):
    trip = maya.check_in(trip_id, format_timestamp("08:00", 365)).json()

    assert trip["deadline_at"] == format_timestamp("14:15")


@pytest.mark.parametrize(
    ("ended_at", "expected_time"),
    [("0001-01-01T00:00:00+14:00", "08:00"), ("9999-12-31T23:59:59-12:00", "12:00")],
)
def test_back_from_incorrect_clock_ends_trip(maya, trip_id, set_time, ended_at, expected_time):
    set_time("12:00")

    assert maya.end_trip(trip_id, ended_at).json()["ended_at"] == format_timestamp(expected_time)
