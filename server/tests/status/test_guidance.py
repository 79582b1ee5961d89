import pytest


def get_outline(status):
    return status["severity"], status["headline"], status["available_actions"]


def test_active_trip_names_the_alert_time(get_status):
    status = get_status()

    assert get_outline(status) == ("info", "Maya is out on a trip", [])
    assert "Sat 9 Oct, 2:15 PM UTC" in status["suggested_steps"][0]


def test_trip_in_grace_period_is_a_warning(get_status, set_time):
    set_time("14:05")

    assert get_outline(get_status()) == ("warning", "Maya is 5 minutes past their return time", [])


def test_passed_deadline_shows_overdue_steps_before_the_worker_runs(get_status, set_time):
    set_time("14:20")

    status = get_status()

    assert (status["state"], status["severity"]) == ("active", "danger")
    assert status["suggested_steps"][0] == "Try to reach Maya."


def test_cancelled_trip_says_that_the_traveller_did_not_go(get_status, maya, trip_id):
    maya.cancel_trip(trip_id)

    assert get_outline(get_status()) == ("neutral", "Maya didn’t go", [])


@pytest.mark.usefixtures("overdue_trip_id")
class TestAfterAlert:
    def test_overdue_trip_offers_both_actions(self, get_status, set_time):
        set_time("14:52")

        assert get_outline(get_status()) == (
            "danger",
            "Maya is 52 minutes past their return time",
            ["reached", "help-called"],
        )

    def test_help_call_replaces_the_first_steps(self, get_status, post_contact_action, sam):
        post_contact_action(sam, "help-called")

        status = get_status()

        assert status["summary"].endswith("Sam called for help on Sat 9 Oct, 2:15 PM UTC.")
        assert status["suggested_steps"][0] == "Keep trying to reach Maya."

    def test_help_call_before_an_extend_does_not_count_for_the_next_alert(
        self, get_status, post_contact_action, maya, sam, trip_id, run_worker_at
    ):
        post_contact_action(sam, "help-called")
        maya.extend_trip(trip_id, "2027-10-09T16:00:00Z")
        run_worker_at("16:15")

        assert "Call emergency services" in get_status()["suggested_steps"][2]

    def test_help_call_still_counts_after_an_extend_that_leaves_the_trip_overdue(
        self, get_status, post_contact_action, maya, sam, trip_id, set_time
    ):
        post_contact_action(sam, "help-called")
        set_time("18:00")

        maya.extend_trip(trip_id, "2027-10-09T16:00:00Z")

        assert "Sam called for help" in get_status()["summary"]

    def test_extend_says_that_time_was_added(self, get_status, maya, trip_id):
        maya.extend_trip(trip_id, "2027-10-09T16:00:00Z")

        assert get_outline(get_status()) == ("info", "Maya added more time", [])

    def test_reached_trip_can_be_reopened(self, get_status, resolved_trip_id):
        assert get_outline(get_status()) == ("success", "Sam reached Maya", ["reopen"])

    def test_owner_confirmation_removes_the_reopen_action(self, get_status, maya, resolved_trip_id):
        maya.end_trip(resolved_trip_id)

        status = get_status()

        assert status["available_actions"] == []
        assert status["summary"].endswith("Maya has confirmed they’re back.")

    def test_ended_trip_says_that_the_traveller_is_back(self, get_status, maya, trip_id):
        maya.end_trip(trip_id)

        assert get_outline(get_status()) == ("success", "Maya is back", [])

    @pytest.mark.parametrize(("clock_time", "is_explained"), [("13:50", True), ("14:15", False)])
    def test_return_that_precedes_the_alert_is_explained(
        self, get_status, maya, trip_id, clock_time, is_explained
    ):
        maya.end_trip(trip_id, f"2027-10-09T{clock_time}:00Z")

        assert ("until after the alert" in get_status()["summary"]) is is_explained

    def test_late_cancel_is_not_described_as_a_return(self, get_status, maya, trip_id):
        maya.cancel_trip(trip_id)

        assert get_status()["headline"] == "Maya didn’t go"

    def test_return_after_help_call_says_to_update_emergency_services(
        self, get_status, post_contact_action, maya, sam, trip_id
    ):
        post_contact_action(sam, "help-called")
        maya.end_trip(trip_id)

        assert get_status()["suggested_steps"] == [
            "Help was called earlier. Make sure emergency services know that Maya is back."
        ]


class TestLinkOfEarlierTrip:
    @pytest.fixture(autouse=True)
    def end_earlier_trip(self, maya, trip_id):
        maya.end_trip(trip_id).raise_for_status()

    def test_reports_alert_of_later_trip(self, get_status, maya, dad, run_worker_at):
        maya.start_trip([dad])
        run_worker_at("14:15")

        assert get_outline(get_status()) == ("danger", "Maya is overdue on a later trip", [])

    def test_does_not_reveal_later_trip_that_is_on_time(self, get_status, maya, dad):
        maya.start_trip([dad]).raise_for_status()

        assert get_status()["headline"] == "Maya is back"

    def test_does_not_reveal_alert_of_other_contacts(self, get_status, maya, sam, run_worker_at):
        maya.start_trip([sam]).raise_for_status()
        run_worker_at("14:15")

        assert get_status()["headline"] == "Maya is back"
