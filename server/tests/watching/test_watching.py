from datetime import timedelta

import pytest

from bydusk.clock import get_current_time
from bydusk.models import ContactState, TripState
from tests.factories import create_auth_headers, insert_contact_link, insert_trip, insert_user
from tests.queries import count_queries


@pytest.fixture
def watcher(session):
    return insert_user(session, "Sam")


@pytest.fixture
def link(session, owner, watcher):
    return insert_contact_link(session, owner, contact_user=watcher)


@pytest.fixture
def get_watching(client, session, watcher):
    headers = create_auth_headers(session, watcher)
    return lambda: client.get("/watching", headers=headers).json()


@pytest.fixture
def get_watched_trip(get_watching):
    return lambda: get_watching()["travellers"][0]["trip"]


def insert_ended_trip(session, link, days_ago):
    ended_at = get_current_time() - timedelta(days=days_ago)
    return insert_trip(
        session, link.owner, [link], ended_at, state=TripState.ENDED, ended_at=ended_at
    )


def insert_watched_trip(session, watcher, traveller_name, state):
    traveller = insert_user(session, traveller_name)
    link = insert_contact_link(session, traveller, contact_user=watcher)
    insert_trip(session, traveller, [link], state=state)


def test_traveller_without_a_trip_is_listed(link, get_watching):
    assert get_watching() == {
        "travellers": [{"invite_token": link.invite_token, "traveller_name": "Maya", "trip": None}],
        "invites": [],
    }


def test_trip_has_the_watchers_own_status_token(session, owner, link, get_watched_trip):
    trip = insert_trip(session, owner, [link, insert_contact_link(session, owner, "Dad")])

    assert get_watched_trip()["status_token"] == trip.contacts[0].status_token


def test_trip_with_other_contacts_is_hidden(session, owner, link, get_watched_trip):
    insert_trip(session, owner, [insert_contact_link(session, owner, "Dad")])

    assert get_watched_trip() is None


def test_running_trip_takes_precedence_over_ended_trips(session, owner, link, get_watched_trip):
    insert_trip(session, owner, [link], started_at=get_current_time() - timedelta(days=5))
    insert_ended_trip(session, link, days_ago=1)

    assert get_watched_trip()["state"] == "active"


def test_latest_ended_trip_is_shown(session, link, get_watched_trip):
    trips = [insert_ended_trip(session, link, days_ago) for days_ago in (3, 1, 6)]

    assert get_watched_trip()["status_token"] == trips[1].contacts[0].status_token


def test_trip_is_hidden_seven_days_after_it_ended(session, link, get_watched_trip):
    insert_ended_trip(session, link, days_ago=7)

    assert get_watched_trip() is None


def test_trip_stays_hidden_after_an_opt_out_is_undone(client, session, link, get_watched_trip):
    insert_trip(session, link.owner, [link])

    for action in ("opt-out", "accept"):
        client.post(f"/invites/{link.invite_token}/{action}")

    assert get_watched_trip() is None


def test_travellers_are_sorted_by_urgency_then_name(session, watcher, link, get_watching):
    insert_watched_trip(session, watcher, "Theo", TripState.ACTIVE)
    insert_watched_trip(session, watcher, "Zoe", TripState.OVERDUE)
    insert_watched_trip(session, watcher, "priya", TripState.ACTIVE)

    names = [traveller["traveller_name"] for traveller in get_watching()["travellers"]]

    assert names == ["Zoe", "priya", "Theo", "Maya"]


def test_pending_invite_is_listed(session, owner, watcher, get_watching):
    link = insert_contact_link(session, owner, contact_user=watcher, state=ContactState.INVITED)

    assert [invite["invite_token"] for invite in get_watching()["invites"]] == [link.invite_token]


@pytest.mark.parametrize(
    ("state", "age_days"),
    [(ContactState.DECLINED, 0), (ContactState.REMOVED, 0), (ContactState.INVITED, 14)],
)
def test_closed_link_is_not_listed(session, owner, watcher, get_watching, state, age_days):
    invited_at = get_current_time() - timedelta(days=age_days)
    insert_contact_link(session, owner, contact_user=watcher, state=state, invited_at=invited_at)

    assert get_watching() == {"travellers": [], "invites": []}


def test_other_watchers_links_are_not_listed(session, get_watching):
    insert_watched_trip(session, insert_user(session, "Dad"), "Maya", TripState.ACTIVE)

    assert get_watching()["travellers"] == []


def test_query_count_is_constant(app, session, watcher, get_watching):
    query_counts = set()
    for traveller_name in ("Maya", "Jonas", "Priya"):
        insert_watched_trip(session, watcher, traveller_name, TripState.ACTIVE)
        query_counts.add(count_queries(app.state.engine, get_watching))

    assert len(query_counts) == 1
