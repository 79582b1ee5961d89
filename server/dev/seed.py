"""Seed data for the test logins. No trip is running, so seeding causes no notice."""

from datetime import time, timedelta
from functools import partial
from secrets import token_hex

from sqlalchemy import select
from sqlalchemy.orm import Session

from bydusk.auth.sessions import SESSION_LIFETIME
from bydusk.clock import get_current_time
from bydusk.contacts.linking import find_contact_user_id
from bydusk.database import create_database_engine, create_session_factory
from bydusk.models import (
    ContactLink,
    ContactState,
    Device,
    EventKind,
    StartPoint,
    Trip,
    User,
    UserSession,
)
from dev.fake_identity_provider import PROVIDER_NAME, derive_subject
from dev.logins import TRAVELLER_LOGIN, WATCHER_LOGIN
from dev.seed_trips import SeedEvent, SeedRoute, insert_finished_trip

EAGLE_RIDGE = SeedRoute(
    name="Eagle Ridge loop",
    start_label="Eagle Ridge trailhead",
    lat=46.5033,
    lon=-121.4798,
    start_time=time(7, 54),
    planned_duration_min=360,
    loop_radius_m=2200,
    description="Clockwise: up the creek trail to the lookout, back along the ridge",
)
RIVER_RUN = SeedRoute(
    name="River trail run",
    start_label="Skate Creek bridge",
    lat=46.6187,
    lon=-121.6843,
    start_time=time(8, 20),
    planned_duration_min=120,
    loop_radius_m=1500,
)
PACKWOOD_LAKE = SeedRoute(
    name="Fishing at Packwood Lake",
    start_label="Packwood Lake trailhead",
    lat=46.6085,
    lon=-121.6271,
    start_time=time(7, 15),
    planned_duration_min=360,
    loop_radius_m=1900,
    description="Lake trail to the outlet, then along the north shore",
)
SNOWGRASS_FLAT = SeedRoute(
    name="Snowgrass Flat and Goat Lake",
    start_label="Berry Patch trailhead",
    lat=46.4674,
    lon=-121.5281,
    start_time=time(7, 30),
    planned_duration_min=420,
    loop_radius_m=3000,
)


def insert_user(session: Session, display_name: str, email: str) -> User:
    user = User(
        provider=PROVIDER_NAME,
        subject=derive_subject(email),
        display_name=display_name,
        email=email,
    )
    session.add(user)
    session.flush()
    return user


def insert_device(session: Session, user: User) -> None:
    expires_at = get_current_time() + SESSION_LIFETIME
    user_session = UserSession(token_hash=token_hex(), user=user, expires_at=expires_at)
    session.add(user_session)
    session.flush()
    session.add(Device(push_token=token_hex(), user_id=user.id, user_session_id=user_session.id))


def insert_link(
    session: Session,
    owner: User,
    contact_name: str,
    days_ago: int,
    state: ContactState = ContactState.ACCEPTED,
) -> ContactLink:
    contact_email = f"{contact_name.lower()}@example.com"
    invited_at = get_current_time() - timedelta(days=days_ago)
    link = ContactLink(
        owner=owner,
        contact_name=contact_name,
        contact_email=contact_email,
        contact_user_id=find_contact_user_id(session, owner, contact_email),
        state=state,
        invited_at=invited_at,
        accepted_at=invited_at if state is ContactState.ACCEPTED else None,
        declined_at=invited_at if state is ContactState.DECLINED else None,
    )
    session.add(link)
    session.flush()
    return link


def insert_history(session: Session, sam: ContactLink, dad: ContactLink) -> list[Trip]:
    """Insert Maya's trips, oldest first."""
    insert_trip = partial(insert_finished_trip, session)
    return [
        insert_trip(76, EAGLE_RIDGE, [dad], SeedEvent(EventKind.BACK, 341)),
        insert_trip(
            62,
            SNOWGRASS_FLAT,
            [sam, dad],
            SeedEvent(EventKind.REMINDER, 420),
            SeedEvent(EventKind.OVERDUE_SENT, 450),
            SeedEvent(EventKind.HELP_CALLED, 505, dad, "The sheriff is checking the trailhead."),
            SeedEvent(EventKind.BACK, 538),
        ),
        insert_trip(47, RIVER_RUN, [sam], SeedEvent(EventKind.BACK, 84)),
        insert_trip(
            34,
            PACKWOOD_LAKE,
            [sam, dad],
            SeedEvent(EventKind.REMINDER, 360),
            SeedEvent(EventKind.OVERDUE_SENT, 390),
            SeedEvent(EventKind.REACHED, 402, sam, "All fine. She’s at the car and forgot to tap."),
        ),
        insert_trip(20, EAGLE_RIDGE, [sam, dad], SeedEvent(EventKind.CANCEL, 12)),
        insert_trip(
            13,
            SNOWGRASS_FLAT,
            [sam, dad],
            SeedEvent(EventKind.CHECKIN, 215),
            SeedEvent(EventKind.EXTEND, 388, extension_min=60),
            SeedEvent(EventKind.BACK, 462),
        ),
        insert_trip(6, RIVER_RUN, [sam], SeedEvent(EventKind.BACK, 78)),
        insert_trip(
            3,
            EAGLE_RIDGE,
            [sam, dad],
            SeedEvent(EventKind.CHECKIN, 170),
            SeedEvent(EventKind.BACK, 327),
        ),
    ]


def insert_start_points(session: Session, trips: list[Trip]) -> None:
    latest_trips = {trip.start_label: trip for trip in trips}
    session.add_all(
        StartPoint(
            owner_id=trip.owner_id,
            label=trip.start_label,
            lat=trip.start_lat,
            lon=trip.start_lon,
            last_used_at=trip.started_at,
        )
        for trip in latest_trips.values()
    )


def insert_seed_data(session: Session) -> None:
    maya = insert_user(session, TRAVELLER_LOGIN.display_name, TRAVELLER_LOGIN.email)
    sam = insert_user(session, WATCHER_LOGIN.display_name, WATCHER_LOGIN.email)
    priya = insert_user(session, "Priya", "priya@example.com")
    jonas = insert_user(session, "Jonas", "jonas@example.com")
    insert_device(session, sam)

    sam_link = insert_link(session, maya, "Sam", days_ago=90)
    dad_link = insert_link(session, maya, "Dad", days_ago=89)
    insert_link(session, maya, "Theo", days_ago=40, state=ContactState.DECLINED)
    insert_link(session, maya, "Rosa", days_ago=20, state=ContactState.INVITED)
    insert_link(session, maya, "Noor", days_ago=1, state=ContactState.INVITED)
    insert_start_points(session, insert_history(session, sam_link, dad_link))

    priya_link = insert_link(session, priya, "Maya", days_ago=30)
    insert_finished_trip(session, 1, RIVER_RUN, [priya_link], SeedEvent(EventKind.BACK, 95))
    insert_link(session, jonas, "Maya", days_ago=2, state=ContactState.INVITED)


def seed_empty_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    with create_session_factory(engine).begin() as session:
        if session.scalar(select(User.id).limit(1)) is None:
            insert_seed_data(session)
    engine.dispose()
