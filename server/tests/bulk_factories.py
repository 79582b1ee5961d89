"""Set-based inserts for bursts and benchmarks."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import SQLColumnExpression, func, insert, literal, select, true

from bydusk.models import ContactLink, ContactState, Position, ProviderName, Trip, TripContact, User

CONTACTS_PER_TRIP = 3
# The contacts and the owner.
RECIPIENTS_PER_TRIP = CONTACTS_PER_TRIP + 1
CONTACT_DOMAIN = "contacts.example.com"
RANDOM_UUID = func.gen_random_uuid()
RANDOM_TOKEN = func.md5(func.concat(RANDOM_UUID))


def insert_per_row(session, model, source_query, **values):
    """Insert one row per row of source_query. Each value is a constant or an SQL expression."""
    columns = [
        value
        if isinstance(value, SQLColumnExpression)
        else literal(value, getattr(model, name).type)
        for name, value in values.items()
    ]
    rows = source_query.with_only_columns(*columns, maintain_column_froms=True)
    session.execute(insert(model).from_select(list(values), rows))


def insert_active_trips(session, trip_count, deadline_at):
    """Commit trips, each with its own owner, contacts and position, and return their ids."""
    batch_id = uuid4().hex
    owners = select(User).where(User.subject.startswith(batch_id))
    trips = owners.join(Trip)
    insert_per_row(
        session,
        User,
        select(func.generate_series(1, trip_count).table_valued("number")),
        id=RANDOM_UUID,
        provider=ProviderName.APPLE,
        subject=func.concat(batch_id, RANDOM_TOKEN),
        display_name="Maya",
        email=func.concat(RANDOM_TOKEN, "@owners.example.com"),
    )
    insert_per_row(
        session,
        ContactLink,
        owners.join(func.generate_series(1, CONTACTS_PER_TRIP).table_valued("number"), true()),
        id=RANDOM_UUID,
        owner_id=User.id,
        contact_name="Sam",
        contact_email=func.concat(RANDOM_TOKEN, f"@{CONTACT_DOMAIN}"),
        state=ContactState.ACCEPTED,
        invite_token=RANDOM_TOKEN,
    )
    insert_per_row(
        session,
        Trip,
        owners,
        id=RANDOM_UUID,
        owner_id=User.id,
        owner_token=RANDOM_TOKEN,
        start_label="Eagle Ridge trailhead",
        start_lat=46.5033,
        start_lon=-121.4798,
        route_name="Eagle Ridge loop",
        route_description="Up the north ridge to the lookout, then down past the lake.",
        gear_description="Red jacket, grey backpack, headlamp",
        vehicle_description="Blue hatchback at the trailhead",
        time_zone="America/Los_Angeles",
        started_at=deadline_at - timedelta(hours=6),
        return_at=deadline_at - timedelta(minutes=15),
        grace_min=15,
        deadline_at=deadline_at,
    )
    insert_per_row(
        session,
        TripContact,
        trips.join(ContactLink, ContactLink.owner_id == User.id),
        trip_id=Trip.id,
        contact_link_id=ContactLink.id,
        status_token=RANDOM_TOKEN,
    )
    insert_per_row(
        session,
        Position,
        trips,
        trip_id=Trip.id,
        recorded_at=deadline_at - timedelta(hours=1),
        lat=46.523,
        lon=-121.4512,
        accuracy_m=8,
        battery_level=0.4,
    )
    trip_ids = session.scalars(trips.with_only_columns(Trip.id)).all()
    session.commit()
    return trip_ids
