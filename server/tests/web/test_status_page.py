from functools import partial
from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient
from markupsafe import Markup

from bydusk.web import status_page
from tests.concurrency import run_concurrently
from tests.trips.support import get_event_kinds
from tests.web.support import get_heading

pytestmark = pytest.mark.usefixtures("overdue_trip_id")


@pytest.fixture
def submit_form(client, status_page_path):
    return lambda action, note="": client.post(f"{status_page_path}/{action}", data={"note": note})


@pytest.mark.parametrize("trip_overrides", [{"route_name": "<b>Ridge</b> & lake"}])
def test_page_shows_every_text_of_the_payload(
    client, status_page_path, get_status, upload_position
):
    upload_position()
    status = get_status()
    expected_texts = [
        status["headline"],
        status["summary"],
        *status["suggested_steps"],
        *status["dispatcher_prompts"],
        *(fact["value"] for fact in status["plan_facts"] + status["dispatcher_facts"]),
        *(entry["description"] for entry in status["contacts"] + status["events"]),
    ]

    page_text = Markup(client.get(status_page_path).text).striptags()

    assert [text for text in expected_texts if text.replace("\n", " ") not in page_text] == []


@pytest.mark.parametrize("action", ["reached", "help-called"])
def test_double_submit_records_one_event(submit_form, get_status, action):
    submit = partial(submit_form, action, "At the car")

    responses = run_concurrently(submit, submit)

    assert [response.status_code for response in responses] == [200, 200]
    assert get_event_kinds(get_status()).count(action.replace("-", "_")) == 1


def test_second_help_call_with_a_new_note_is_recorded(submit_form, get_status):
    submit_form("help-called")
    submit_form("help-called", "Case 4471")

    assert get_event_kinds(get_status()).count("help_called") == 2


def test_browser_line_breaks_count_as_one_character(submit_form, get_status):
    submit_form("help-called", "a\r\n" * 249 + "aa")

    assert get_status()["events"][-1]["note"] == "a\n" * 249 + "aa"


def test_oversized_note_is_returned_with_its_error(submit_form):
    response = submit_form("reached", "a" * 501)

    assert response.status_code == 422
    assert "The note can be at most 500 characters." in response.text
    assert f">{'a' * 501}</textarea>" in response.text


def test_action_after_the_return_shows_the_outcome_and_keeps_the_note(submit_form, maya, trip_id):
    maya.end_trip(trip_id)

    response = submit_form("help-called", "Case 4471")

    assert (response.status_code, get_heading(response)) == (409, "Maya is back")
    assert ">Case 4471</textarea>" in response.text


def test_twenty_first_action_in_an_hour_is_refused_and_keeps_the_note(submit_form):
    for index in range(20):
        submit_form("help-called", f"Call {index}").raise_for_status()

    response = submit_form("help-called", "One more")

    assert response.status_code == 429
    assert ">One more</textarea>" in response.text


def test_unexpected_error_keeps_the_note(app, status_page_path, monkeypatch):
    monkeypatch.setattr(status_page, "record_action_once", Mock(side_effect=RuntimeError))
    client = TestClient(app, raise_server_exceptions=False)

    response = client.post(f"{status_page_path}/help-called", data={"note": "Case 4471"})

    assert response.status_code == 500
    assert ">Case 4471</textarea>" in response.text


def test_opt_out_ends_access(client, submit_form, status_page_path):
    assert get_heading(submit_form("opt-out")) == "You’ve opted out"
    assert client.get(status_page_path).status_code == 404


def test_opt_out_does_not_reveal_the_invite_token(submit_form, dad):
    response = submit_form("opt-out")

    assert dad.invite_token not in f"{response.url} {response.text}"
