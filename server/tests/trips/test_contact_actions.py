import pytest

from bydusk.models import DeliveryStatus, NoticeKind
from tests.trips.support import format_timestamp, get_error, get_recipient_names


@pytest.mark.parametrize(
    ("action", "kind"), [("reached", NoticeKind.REACHED), ("help-called", NoticeKind.HELP_CALLED)]
)
def test_action_notifies_owner_and_other_contacts(
    session, sam, overdue_trip_id, post_contact_action, run_worker_at, action, kind
):
    post_contact_action(sam, action)

    run_worker_at("14:16")

    assert get_recipient_names(session, kind) == ["Dad", "owner"]


@pytest.mark.parametrize("action", ["reached", "help-called"])
@pytest.mark.parametrize("trip_fixture", ["trip_id", "resolved_trip_id"])
def test_action_requires_overdue_trip(request, dad, post_contact_action, action, trip_fixture):
    request.getfixturevalue(trip_fixture)

    assert get_error(post_contact_action(dad, action)) == (409, "trip_not_overdue")


def test_action_is_logged_with_actor_and_note(maya, sam, overdue_trip_id, post_contact_action):
    post_contact_action(sam, "help-called", "Sheriff’s office, case {4417}")

    event = maya.get_trip(overdue_trip_id)["events"][-1]

    assert event["description"] == "Sam called for help"
    assert event["note"] == "Sheriff’s office, case {4417}"


def test_help_call_leaves_trip_overdue(maya, sam, overdue_trip_id, post_contact_action):
    post_contact_action(sam, "help-called")

    trip = maya.get_trip(overdue_trip_id)

    assert (trip["state"], trip["was_help_called"]) == ("overdue", True)


def test_reached_resolves_trip(maya, resolved_trip_id):
    trip = maya.get_trip(resolved_trip_id)

    assert (trip["state"], trip["ended_at"]) == ("resolved_reached", format_timestamp("14:15"))


def test_reopen_returns_trip_to_overdue(maya, dad, resolved_trip_id, post_contact_action, set_time):
    set_time("14:14", day_offset=1)
    post_contact_action(dad, "reopen")

    trip = maya.get_trip(resolved_trip_id)

    assert (trip["state"], trip["ended_at"]) == ("overdue", None)


def test_reopen_notifies_owner_and_other_contacts(
    session, dad, resolved_trip_id, post_contact_action, run_worker_at
):
    post_contact_action(dad, "reopen")

    run_worker_at("14:16")

    assert get_recipient_names(session, NoticeKind.REOPENED) == ["Sam", "owner"]


def test_reopen_cancels_queued_reached_notices(session, sam, resolved_trip_id, post_contact_action):
    post_contact_action(sam, "reopen")

    cancelled_names = get_recipient_names(session, NoticeKind.REACHED, DeliveryStatus.CANCELLED)
    assert cancelled_names == ["Dad", "owner"]


def test_reopen_of_overdue_trip_is_rejected(sam, overdue_trip_id, post_contact_action):
    assert get_error(post_contact_action(sam, "reopen")) == (409, "trip_already_overdue")


def test_reopen_after_24_hours_is_rejected(sam, resolved_trip_id, post_contact_action, set_time):
    set_time("14:15", day_offset=1)

    assert get_error(post_contact_action(sam, "reopen")) == (409, "trip_not_reopenable")


def test_reopen_after_owner_confirmation_is_rejected(
    maya, sam, resolved_trip_id, post_contact_action
):
    maya.end_trip(resolved_trip_id)

    assert get_error(post_contact_action(sam, "reopen")) == (409, "trip_not_reopenable")


def test_reopen_after_next_trip_starts_is_rejected(
    maya, sam, resolved_trip_id, post_contact_action
):
    maya.start_trip([sam]).raise_for_status()

    assert get_error(post_contact_action(sam, "reopen")) == (409, "trip_not_reopenable")


def test_reopen_after_next_trip_is_deleted_is_rejected(
    maya, sam, resolved_trip_id, post_contact_action
):
    next_trip_id = maya.start_trip([sam]).json()["id"]
    maya.end_trip(next_trip_id)
    maya.delete_trip(next_trip_id).raise_for_status()

    assert get_error(post_contact_action(sam, "reopen")) == (409, "trip_not_reopenable")


class TestActionRateLimit:
    @pytest.fixture(autouse=True)
    def post_20_actions(self, sam, overdue_trip_id, post_contact_action):
        for _ in range(20):
            post_contact_action(sam, "help-called").raise_for_status()

    def test_next_action_is_rejected(self, sam, post_contact_action):
        assert get_error(post_contact_action(sam, "reached")) == (429, "too_many_actions")

    def test_limit_expires_after_one_hour(self, sam, post_contact_action, set_time):
        set_time("15:15")

        assert post_contact_action(sam, "reached").status_code == 200

    def test_other_contact_is_not_limited(self, dad, post_contact_action):
        assert post_contact_action(dad, "reached").status_code == 200
