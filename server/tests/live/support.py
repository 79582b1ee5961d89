import json

import pytest
from websockets.exceptions import ConnectionClosed

from bydusk.clock import get_current_time
from tests.processes import WAIT_TIMEOUT_SECONDS


def receive_json(socket):
    return json.loads(socket.recv(WAIT_TIMEOUT_SECONDS))


def receive_close_code(socket):
    """Return the server's close code, and fail if a message precedes it."""
    with pytest.raises(ConnectionClosed) as error_info:
        socket.recv(WAIT_TIMEOUT_SECONDS)
    return error_info.value.rcvd.code


def upload_position(traveller, trip, lat=46.523):
    recorded_at = get_current_time().isoformat()
    position = {"lat": lat, "lon": -121.4512, "accuracy_m": 8, "recorded_at": recorded_at}
    traveller.upload_positions(trip.id, [position]).raise_for_status()
