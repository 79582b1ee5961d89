import pytest
from PIL import Image
from sqlalchemy import func, select

from bydusk.models import Delivery, Position, Trip, TripContact, TripEvent, TripPhoto, deadline_jobs
from tests.trips.support import create_position_payload, encode_image, get_error, get_status_path


def test_deleting_one_of_three_trips_leaves_two(maya, sam):
    trip_ids = [maya.end_trip(maya.start_trip([sam]).json()["id"]).json()["id"] for _ in range(3)]

    maya.delete_trip(trip_ids[0])

    assert {trip["id"] for trip in maya.get_json("/trips")["trips"]} == set(trip_ids[1:])


def test_status_link_of_deleted_trip_is_not_available(client, session, maya, sam, trip_id):
    status_path = get_status_path(session, trip_id, sam)
    maya.end_trip(trip_id)
    maya.delete_trip(trip_id)

    response = client.get(status_path)

    assert (response.status_code, response.json()["message"]) == (404, "Not available")


def test_deletion_leaves_no_row_job_or_photo(session, maya, resolved_trip_id, run_worker_at):
    maya.upload_positions(resolved_trip_id, [create_position_payload("10:00")])
    maya.upload_photo(resolved_trip_id, encode_image(Image.new("RGB", (8, 8))))
    run_worker_at("14:16")
    tables = [Trip, TripContact, TripEvent, TripPhoto, Position, Delivery, deadline_jobs]
    count_queries = [select(func.count()).select_from(table) for table in tables]
    assert all(session.scalar(query) for query in count_queries)

    maya.delete_trip(resolved_trip_id)

    assert [session.scalar(query) for query in count_queries] == [0] * len(tables)


@pytest.mark.parametrize("trip_fixture", ["trip_id", "overdue_trip_id"])
def test_running_trip_cannot_be_deleted(request, maya, trip_fixture):
    response = maya.delete_trip(request.getfixturevalue(trip_fixture))

    assert get_error(response) == (409, "trip_running")


def test_queued_closing_notices_are_sent_after_deletion(
    maya, sam, dad, overdue_trip_id, run_worker_at, smtp_sink
):
    smtp_sink.messages.clear()
    maya.end_trip(overdue_trip_id)
    maya.delete_trip(overdue_trip_id).raise_for_status()

    run_worker_at("14:16")

    recipients = [message["To"].addresses[0].addr_spec for message in smtp_sink.messages]
    assert sorted(recipients) == sorted([sam.contact_email, dad.contact_email])


def test_deletion_removes_start_point_that_no_other_trip_used(maya, trip_id):
    maya.end_trip(trip_id)

    maya.delete_trip(trip_id)

    assert maya.get_json("/start-points") == []


def test_deletion_keeps_start_point_of_another_trip_60_m_away(maya, sam, trip_id):
    maya.end_trip(trip_id)
    maya.start_trip([sam], start_point={"label": "Car park", "lat": 46.50384, "lon": -121.4798})

    maya.delete_trip(trip_id).raise_for_status()

    assert [point["label"] for point in maya.get_json("/start-points")] == ["Car park"]
