import pytest

from tests.live.support import receive_close_code, receive_json, upload_position
from tests.processes import WAIT_TIMEOUT_SECONDS, wait_until
from tests.trips.support import get_status_path


def test_change_in_another_process_reaches_the_socket(open_status_socket, maya, dad, trip):
    socket = open_status_socket(dad)

    upload_position(maya, trip)

    assert receive_json(socket)["last_position"]["lat"] == 46.523


def test_each_contact_receives_their_own_payload(open_status_socket, session, maya, sam, dad, trip):
    sockets = {link: open_status_socket(link) for link in (sam, dad)}

    upload_position(maya, trip)

    for link, socket in sockets.items():
        assert receive_json(socket)["gpx_path"].startswith(get_status_path(session, trip.id, link))


def test_burst_of_changes_arrives_in_order_and_ends_with_the_last(
    open_status_socket, maya, dad, trip
):
    socket = open_status_socket(dad)
    for lat in range(1, 11):
        upload_position(maya, trip, lat)

    received_lats = []
    while 10 not in received_lats:
        received_lats.append(receive_json(socket)["last_position"]["lat"])

    assert received_lats == sorted(received_lats)


def test_removed_contact_is_disconnected_without_the_next_position(
    open_status_socket, maya, sam, dad, trip
):
    sam_socket, dad_socket = open_status_socket(sam), open_status_socket(dad)

    maya.remove_contact(sam)
    upload_position(maya, trip)

    assert receive_close_code(sam_socket) == 4404
    assert wait_until(lambda: receive_json(dad_socket)["last_position"])["lat"] == 46.523


def test_trip_deletion_closes_the_socket(open_status_socket, maya, dad, trip):
    socket = open_status_socket(dad)
    maya.end_trip(trip.id)
    assert receive_json(socket)["state"] == "ended"

    maya.delete_trip(trip.id)

    assert receive_close_code(socket) == 4404


def test_account_deletion_closes_the_socket(open_status_socket, maya, dad):
    socket = open_status_socket(dad)

    maya.request("DELETE", "/account")

    assert receive_close_code(socket) == 4404


@pytest.mark.parametrize("path", ["/status/unknown/live", "/web/status/unknown/live"])
def test_unknown_token_closes_the_socket(open_socket, path):
    assert receive_close_code(open_socket(path)) == 4404


def test_client_messages_are_ignored(open_status_socket, maya, dad, trip):
    socket = open_status_socket(dad)
    socket.send("text")
    socket.send(b"\x00")

    maya.end_trip(trip.id)

    assert receive_json(socket)["state"] == "ended"


def test_page_socket_sends_html(open_socket, session, dad, trip):
    socket = open_socket(f"/web{get_status_path(session, trip.id, dad)}/live")

    assert "<h1>Maya is out on a trip</h1>" in socket.recv(WAIT_TIMEOUT_SECONDS)
