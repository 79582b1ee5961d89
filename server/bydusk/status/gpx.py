from gpxpy.gpx import GPX, GPXTrack, GPXTrackPoint, GPXTrackSegment, GPXWaypoint
from sqlalchemy import select
from sqlalchemy.orm import Session

from bydusk.models import Position, Trip
from bydusk.status.facts import describe_accuracy
from bydusk.status.positions import get_reported_positions


def build_waypoints(session: Session, trip: Trip) -> list[GPXWaypoint]:
    last, last_precise = get_reported_positions(session, [trip.id])[trip.id]
    start = GPXWaypoint(trip.start_lat, trip.start_lon, name=f"Start: {trip.start_label}")
    return [start] + [
        GPXWaypoint(
            position.lat,
            position.lon,
            time=position.recorded_at,
            name=name,
            description=describe_accuracy(position),
        )
        for name, position in [("Last position", last), ("Last precise position", last_precise)]
        if position is not None
    ]


def build_gpx_document(session: Session, trip: Trip) -> str:
    """Return every stored position of the trip as GPX 1.1."""
    rows = session.execute(
        select(Position.lat, Position.lon, Position.recorded_at)
        .where(Position.trip_id == trip.id)
        .order_by(Position.recorded_at)
    )
    points = [GPXTrackPoint(lat, lon, time=recorded_at) for lat, lon, recorded_at in rows]
    track = GPXTrack(name=f"{trip.owner.display_name}: {trip.route_name or trip.start_label}")
    track.segments.append(GPXTrackSegment(points))
    document = GPX()
    document.creator = "Bydusk"
    document.waypoints = build_waypoints(session, trip)
    document.tracks.append(track)
    return document.to_xml()
