import pytest


@pytest.mark.parametrize(
    ("smtp_reply", "expected_description"),
    [
        ("451 Try again later", "Still trying to send the alert"),
        ("550 No such user", "Alert could not be delivered"),
    ],
)
def test_contact_is_shown_as_alerted_only_after_a_sent_delivery(
    get_status, smtp_sink, sam, run_worker_at, smtp_reply, expected_description
):
    smtp_sink.recipient_replies[sam.contact_email] = smtp_reply

    run_worker_at("14:15")

    descriptions = [contact["description"] for contact in get_status()["contacts"]]
    assert descriptions == ["Alert sent", expected_description]


def test_cancelled_retry_is_not_shown_as_an_alert(
    get_status, smtp_sink, maya, trip_id, run_worker_at
):
    smtp_sink.data_reply = "451 Try again later"
    run_worker_at("14:15")

    maya.end_trip(trip_id)

    assert {contact["description"] for contact in get_status()["contacts"]} == {"Not alerted"}


def test_only_the_holder_of_the_token_is_the_viewer(get_status):
    contacts = get_status()["contacts"]

    assert [contact["contact_name"] for contact in contacts if contact["is_viewer"]] == ["Dad"]


def test_removed_contact_is_not_listed(get_status, maya, sam):
    maya.remove_contact(sam)

    assert [contact["contact_name"] for contact in get_status()["contacts"]] == ["Dad"]


def test_event_log_shows_who_did_what(get_status, overdue_trip_id, post_contact_action, sam):
    post_contact_action(sam, "help-called", "Case 4471")

    event = get_status()["events"][-1]

    assert (event["description"], event["note"]) == ("Sam called for help", "Case 4471")


def test_action_needs_no_request_body(client, status_path, overdue_trip_id):
    assert client.post(f"{status_path}/reached").json()["state"] == "resolved_reached"
