from functools import partial
from uuid import uuid4

import pytest

from bydusk.models import NoticeKind
from tests.concurrency import run_concurrently
from tests.queries import count_queries
from tests.trips.support import format_timestamp, get_event_kinds, get_recipient_names
from tests.web.support import get_heading


@pytest.fixture
def submit_extension(client, owner_page_path):
    """Every call submits the form of the same page load."""
    form_id = str(uuid4())
    return lambda minutes: client.post(
        f"{owner_page_path}/extend", data={"extension_min": minutes, "form_id": form_id}
    )


def test_extension_adds_to_a_future_return_time(submit_extension):
    assert "You’re now due back Sat 9 Oct, 3:00 PM UTC." in submit_extension(60).text


def test_extension_of_overdue_trip_counts_from_now(submit_extension, maya, overdue_trip_id):
    submit_extension(30)

    trip = maya.get_trip(overdue_trip_id)
    assert (trip["state"], trip["return_at"]) == ("active", format_timestamp("14:45"))


def test_double_submit_extends_once(submit_extension, maya, trip_id):
    run_concurrently(partial(submit_extension, 60), partial(submit_extension, 60))

    assert maya.get_trip(trip_id)["return_at"] == format_timestamp("15:00")


@pytest.mark.parametrize("trip_overrides", [{"return_at": format_timestamp("07:00", 7)}])
def test_extension_beyond_seven_days_shows_the_limit(submit_extension):
    response = submit_extension(120)

    assert (response.status_code, get_heading(response)) == (422, "Your alert is set")
    assert "within the next 7 days" in response.text


@pytest.mark.parametrize("minutes", [0, -30, 10**30, "soon"])
def test_invalid_extension_is_refused(submit_extension, minutes):
    assert submit_extension(minutes).status_code == 422


def test_extension_of_resolved_trip_says_that_no_alert_is_set(submit_extension, resolved_trip_id):
    response = submit_extension(60)

    assert (response.status_code, get_heading(response)) == (409, "Sam says they reached you")
    assert "no alert is set" in response.text


def test_return_tells_the_alerted_contacts(
    client, session, owner_page_path, overdue_trip_id, run_worker_until_idle
):
    client.post(f"{owner_page_path}/back")
    run_worker_until_idle()

    assert get_recipient_names(session, NoticeKind.IS_BACK) == ["Dad", "Sam"]


def test_double_submit_ends_the_trip_once(client, owner_page_path, maya, trip_id):
    responses = [client.post(f"{owner_page_path}/back") for _ in range(2)]

    assert [get_heading(response) for response in responses] == ["Welcome back"] * 2
    assert get_event_kinds(maya.get_trip(trip_id)) == ["start", "back"]


def test_failed_alert_is_listed(client, owner_page_path, smtp_sink, dad, run_worker_at):
    smtp_sink.recipient_replies[dad.contact_email] = "550 No such user"
    run_worker_at("14:15")

    html = client.get(owner_page_path).text

    assert "The overdue alert could not be delivered to Dad by email." in html
    assert "delivered to Sam" not in html


def test_failed_closing_notice_is_listed(
    client, owner_page_path, smtp_sink, maya, dad, overdue_trip_id, run_worker_until_idle
):
    smtp_sink.recipient_replies[dad.contact_email] = "550 No such user"
    maya.end_trip(overdue_trip_id)
    run_worker_until_idle()

    assert "you’re back could not be delivered to Dad" in client.get(owner_page_path).text


def test_trip_without_contacts_says_that_no_one_is_alerted(client, owner_page_path, maya, sam, dad):
    maya.remove_contact(sam)
    maya.remove_contact(dad)

    assert get_heading(client.get(owner_page_path)) == "No one will be alerted"


def test_status_token_is_not_an_owner_token(client, status_path):
    response = client.post(status_path.replace("/status/", "/web/trips/") + "/back")

    assert response.status_code == 404


def test_link_expires_seven_days_after_the_end(client, owner_page_path, maya, trip_id, set_time):
    maya.cancel_trip(trip_id)
    assert get_heading(client.get(owner_page_path)) == "You cancelled this trip"

    set_time("08:00", day_offset=7)

    assert get_heading(client.get(owner_page_path)) == "Not available"


def test_query_count_does_not_grow_with_events_and_failures(
    app, client, owner_page_path, smtp_sink, run_worker_at
):
    get_page = partial(client.get, owner_page_path)
    expected_count = count_queries(app.state.engine, get_page)
    smtp_sink.data_reply = "550 Rejected"
    run_worker_at("14:15")

    assert count_queries(app.state.engine, get_page) == expected_count
