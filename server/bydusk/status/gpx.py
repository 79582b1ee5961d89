from datetime import UTC, datetime

from jinja2 import Environment, PackageLoader, StrictUndefined
from markupsafe import Markup
from sqlalchemy import text
from sqlalchemy.orm import Session

from bydusk.models import Trip
from bydusk.status.facts import describe_accuracy
from bydusk.status.positions import get_reported_positions

GPX_TEMPLATE = Environment(
    loader=PackageLoader("bydusk.status"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
).get_template("track.gpx")

# Formatting 20,000 rows in Python is slower, and competes with the worker for the GIL.
# Coordinates are xsd:decimal, which the cast to numeric writes without an exponent.
TRACK_POINTS_QUERY = text("""
    SELECT coalesce(string_agg(
        format(
            '<trkpt lat="%s" lon="%s"><time>%s</time></trkpt>',
            CAST(lat AS numeric),
            CAST(lon AS numeric),
            to_char(recorded_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24\\:MI\\:SS.US"Z"')
        ),
        E'\\n' ORDER BY recorded_at
    ), '')
    FROM positions WHERE trip_id = :trip_id
""")


def format_gpx_time(instant: datetime) -> str:
    return f"{instant.astimezone(UTC):%Y-%m-%dT%H:%M:%S.%fZ}"


def build_gpx_document(session: Session, trip: Trip) -> str:
    """Return every stored position of the trip as GPX 1.1."""
    last, last_precise = get_reported_positions(session, [trip.id])[trip.id]
    return GPX_TEMPLATE.render(
        trip=trip,
        waypoints={"Last position": last, "Last precise position": last_precise},
        track_points=Markup(session.scalar(TRACK_POINTS_QUERY, {"trip_id": trip.id})),
        format_gpx_time=format_gpx_time,
        describe_accuracy=describe_accuracy,
    )
