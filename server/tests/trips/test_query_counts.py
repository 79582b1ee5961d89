from uuid import uuid4

from tests.factories import insert_contact_link, insert_ended_trips, insert_track
from tests.queries import count_queries
from tests.trips.support import create_position_payload, format_timestamp


def count_queries_by_route(app, session, traveller, row_count):
    """Use every route with row_count contacts, past trips, events and positions per batch."""
    links = [insert_contact_link(session, traveller.user) for _ in range(row_count)]
    insert_ended_trips(session, traveller.user, links, row_count)
    trip_id = uuid4()
    start_count = count_queries(app.state.engine, lambda: traveller.start_trip(links, id=trip_id))
    insert_track(session, trip_id, row_count * 100)
    for _ in range(row_count):
        traveller.check_in(trip_id, format_timestamp("08:00"))
    positions = [create_position_payload(f"08:01:{index:02}") for index in range(row_count)]
    requests = {
        "history": lambda: traveller.get_json("/trips"),
        "latest": lambda: traveller.get_json("/trips/latest"),
        "trip": lambda: traveller.get_trip(trip_id),
        "track": lambda: traveller.get_json(f"/trips/{trip_id}/track"),
        "positions": lambda: traveller.upload_positions(trip_id, positions),
        "checkin": lambda: traveller.check_in(trip_id, format_timestamp("08:00")),
        "extend": lambda: traveller.extend_trip(trip_id, format_timestamp("15:00")),
        "back": lambda: traveller.end_trip(trip_id),
        "delete": lambda: traveller.delete_trip(trip_id).raise_for_status(),
    }
    counts = {name: count_queries(app.state.engine, send) for name, send in requests.items()}
    return {"start": start_count, **counts}


def test_query_counts_do_not_grow_with_data(app, session, maya, jonas):
    expected_counts = count_queries_by_route(app, session, maya, row_count=1)

    assert count_queries_by_route(app, session, jonas, row_count=10) == expected_counts
