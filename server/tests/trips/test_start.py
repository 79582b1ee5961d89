import pytest

from bydusk.models import ContactState, NoticeKind
from tests.factories import create_trip_payload, insert_contact_link, insert_device, insert_user
from tests.trips.support import format_timestamp, get_error, get_recipient_names


def test_start_sets_deadline_to_return_time_plus_grace(maya, sam):
    trip = maya.start_trip([sam], grace_min=30).json()

    assert (trip["state"], trip["deadline_at"]) == ("active", format_timestamp("14:30"))


def test_start_updates_default_grace(maya, sam):
    maya.start_trip([sam], grace_min=120)

    assert maya.get_json("/account")["default_grace_min"] == 120


@pytest.mark.parametrize("field", ["route_description", "gear_description", "vehicle_description"])
def test_start_stores_trimmed_rescuer_text(maya, sam, field):
    trip_id = maya.start_trip([sam], **{field: " Red <b>\nCitroën "}).json()["id"]

    assert maya.get_trip(trip_id)[field] == "Red <b>\nCitroën"


def test_start_lists_channels_of_each_contact(session, maya, dad):
    contact_user = insert_user(session, "Priya")
    insert_device(session, contact_user)
    priya = insert_contact_link(session, maya.user, "Priya", contact_user=contact_user)

    contacts = maya.start_trip([priya, dad]).json()["contacts"]

    assert {contact["contact_name"]: contact["channels"] for contact in contacts} == {
        "Dad": ["email"],
        "Priya": ["email", "push"],
    }


@pytest.mark.parametrize("return_at", [format_timestamp("08:15"), format_timestamp("08:00", 7)])
def test_start_accepts_return_time_at_limit(maya, sam, return_at):
    assert maya.start_trip([sam], return_at=return_at).json()["return_at"] == return_at


@pytest.mark.parametrize(
    ("return_at", "expected_code"),
    [
        (format_timestamp("08:14:59"), "return_too_soon"),
        (format_timestamp("08:00:01", 7), "return_too_late"),
    ],
)
def test_start_rejects_return_time_beyond_limit(maya, sam, return_at, expected_code):
    assert get_error(maya.start_trip([sam], return_at=return_at)) == (422, expected_code)


@pytest.mark.parametrize(
    "state", [ContactState.INVITED, ContactState.DECLINED, ContactState.REMOVED]
)
def test_start_without_accepted_contact_is_rejected(session, maya, state):
    link = insert_contact_link(session, maya.user, state=state)

    assert get_error(maya.start_trip([link])) == (422, "no_accepted_contact")


def test_start_drops_removed_contact(maya, sam, dad):
    maya.remove_contact(dad)

    contacts = maya.start_trip([sam, dad]).json()["contacts"]

    assert [contact["contact_name"] for contact in contacts] == ["Sam"]


def test_start_ignores_duplicate_contact_id(maya, sam):
    assert len(maya.start_trip([sam, sam]).json()["contacts"]) == 1


@pytest.mark.parametrize("trip_fixture", ["trip_id", "overdue_trip_id"])
def test_start_during_running_trip_is_rejected(request, maya, sam, trip_fixture):
    request.getfixturevalue(trip_fixture)

    assert get_error(maya.start_trip([sam])) == (409, "trip_already_running")


def test_start_sends_no_email_by_default(trip_id, run_worker_at, smtp_sink):
    run_worker_at("08:01")

    assert smtp_sink.messages == []


def test_start_with_send_plan_emails_each_contact_once(session, maya, sam, dad, run_worker_at):
    payload = create_trip_payload([sam, dad], send_plan=True)
    maya.post("/trips", payload, "start-key")
    maya.post("/trips", payload, "start-key")

    run_worker_at("08:01")

    assert get_recipient_names(session, NoticeKind.TRIP_PLAN) == ["Dad", "Sam"]
