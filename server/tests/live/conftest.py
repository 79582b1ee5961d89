"""Sockets connect to a server process, while `maya` commits changes in the test process."""

import json
from contextlib import ExitStack

import pytest
from websockets.sync.client import connect

from tests.factories import insert_contact_link, insert_trip
from tests.fakes.smtp_sink import SmtpSink
from tests.live.support import receive_json
from tests.processes import WAIT_TIMEOUT_SECONDS, run_server_process
from tests.trips.support import TravellerClient, get_status_path


@pytest.fixture(scope="module")
def server(database_url):
    with SmtpSink() as sink, run_server_process(database_url, sink.url) as server:
        yield server


@pytest.fixture
def open_socket(server):
    base_url = server.url.replace("http", "ws")
    with ExitStack() as sockets:
        yield lambda path: sockets.enter_context(
            connect(base_url + path, proxy=None, open_timeout=WAIT_TIMEOUT_SECONDS)
        )


@pytest.fixture
def maya(client, session, owner):
    return TravellerClient(client, session, owner)


@pytest.fixture
def sam(session, owner):
    return insert_contact_link(session, owner, "Sam")


@pytest.fixture
def dad(session, owner):
    return insert_contact_link(session, owner, "Dad")


@pytest.fixture
def trip(session, owner, sam, dad):
    return insert_trip(session, owner, [sam, dad])


@pytest.fixture
def open_status_socket(open_socket, session, trip):
    """A function that connects as a contact and consumes the initial message."""

    def open_status_socket(link):
        socket = open_socket(f"{get_status_path(session, trip.id, link)}/live")
        assert receive_json(socket)["traveller_name"] == "Maya"
        return socket

    return open_status_socket


@pytest.fixture
def open_user_socket(open_socket):
    """A function that connects with the session in auth_headers and waits until it is ready."""

    def open_user_socket(auth_headers):
        socket = open_socket("/live")
        session_token = auth_headers["Authorization"].removeprefix("Bearer ")
        socket.send(json.dumps({"session_token": session_token}))
        assert receive_json(socket) == {"topic": "ready"}
        return socket

    return open_user_socket
