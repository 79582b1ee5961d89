import asyncio
import json
from datetime import timedelta

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec
from sqlalchemy import select

from bydusk.adapters.apns import MAX_PAYLOAD_BYTES, ApnsPushSender
from bydusk.adapters.push import PushResult
from bydusk.clock import get_current_time
from bydusk.models import Device
from bydusk.settings import ApnsSettings
from tests.factories import insert_device, insert_user

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
PRIVATE_KEY_PEM = PRIVATE_KEY.private_bytes(
    serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
).decode()
APNS_SETTINGS = ApnsSettings(
    team_id="TEAM", key_id="KEY", private_key=PRIVATE_KEY_PEM, topic="app.bydusk"
)


class FakeApnsServer:
    """Answers with the queued responses, then with 200."""

    def __init__(self):
        self.requests = []
        self.responses = []

    def enqueue_error(self, status_code, reason):
        self.responses.append(httpx.Response(status_code, json={"reason": reason}))

    def get_provider_tokens(self):
        return [request.headers["authorization"].split()[1] for request in self.requests]

    def handle_request(self, request):
        self.requests.append(request)
        response = self.responses.pop(0) if self.responses else httpx.Response(200)
        if isinstance(response, Exception):
            raise response
        return response


@pytest.fixture
def apns_server():
    return FakeApnsServer()


@pytest.fixture
def recipient(session):
    return insert_user(session)


@pytest.fixture
def device(session, recipient):
    return insert_device(session, recipient)


@pytest.fixture
def send_push(session_factory, apns_server, device):
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(apns_server.handle_request))
    sender = ApnsPushSender(APNS_SETTINGS, session_factory, http_client)

    def send_push(body="Due back at 2:00 PM.", user_id=device.user_id):
        data = {"path": "/watching"}
        return asyncio.run(sender.send(user_id, "Maya is overdue", body, data, time_sensitive=True))

    return send_push


def test_push_is_posted_to_device_as_immediate_alert(send_push, apns_server, device):
    assert send_push() is PushResult.SENT

    [request] = apns_server.requests
    assert request.url == f"https://api.push.apple.com/3/device/{device.push_token}"
    assert request.headers["apns-topic"] == "app.bydusk"
    assert request.headers["apns-push-type"] == "alert"
    assert request.headers["apns-priority"] == "10"
    assert int(request.headers["apns-expiration"]) > get_current_time().timestamp()


def test_payload_is_time_sensitive_with_data_beside_aps(send_push, apns_server):
    send_push()

    assert json.loads(apns_server.requests[0].content) == {
        "path": "/watching",
        "aps": {
            "alert": {"title": "Maya is overdue", "body": "Due back at 2:00 PM."},
            "sound": "default",
            "interruption-level": "time-sensitive",
        },
    }


def test_only_identical_pushes_share_collapse_id(send_push, apns_server):
    for body in ("Overdue", "Overdue", "Back"):
        send_push(body)

    first, repeated, other = (
        request.headers["apns-collapse-id"] for request in apns_server.requests
    )
    assert first == repeated != other


def test_oversized_body_is_truncated(send_push, apns_server):
    send_push(body="🏔" * 2000)

    assert len(apns_server.requests[0].content) <= MAX_PAYLOAD_BYTES


def test_provider_token_is_signed_with_team_key(send_push, apns_server):
    send_push()

    [token] = apns_server.get_provider_tokens()
    assert jwt.get_unverified_header(token)["kid"] == "KEY"
    assert (
        jwt.decode(token, jwt.Key.load(PRIVATE_KEY.public_key(), "ES256"), ["ES256"])["iss"]
        == "TEAM"
    )


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(20, 1), (59, 2)])
def test_provider_token_is_replaced_between_20_and_60_minutes(
    send_push, apns_server, time_machine, elapsed_minutes, expected_token_count
):
    send_push()
    time_machine.move_to(get_current_time() + timedelta(minutes=elapsed_minutes))

    send_push()

    assert len(set(apns_server.get_provider_tokens())) == expected_token_count


def test_expired_provider_token_is_replaced_and_push_repeated(send_push, apns_server):
    apns_server.enqueue_error(403, "ExpiredProviderToken")

    assert send_push() is PushResult.SENT
    assert len(set(apns_server.get_provider_tokens())) == 2


def test_expired_provider_token_is_retried_only_once(send_push, apns_server):
    for _ in range(3):
        apns_server.enqueue_error(403, "ExpiredProviderToken")

    send_push()

    assert len(apns_server.requests) == 2


@pytest.mark.parametrize(
    ("response", "expected_result"),
    [
        (httpx.Response(429, json={"reason": "TooManyRequests"}), PushResult.FAILED),
        (httpx.Response(500, json={"reason": "InternalServerError"}), PushResult.FAILED),
        (httpx.Response(503, text="Service unavailable"), PushResult.FAILED),
        (httpx.ConnectError("unreachable"), PushResult.FAILED),
        (httpx.Response(400, json={"reason": "BadDeviceToken"}), PushResult.REJECTED),
    ],
)
def test_response_decides_whether_push_can_be_retried(
    send_push, apns_server, response, expected_result
):
    apns_server.responses.append(response)

    assert send_push() is expected_result


def test_unregistered_device_is_deleted(send_push, apns_server, session):
    apns_server.enqueue_error(410, "Unregistered")

    send_push()

    assert session.scalars(select(Device)).all() == []


def test_push_is_sent_if_one_of_two_devices_accepts(send_push, apns_server, session, recipient):
    insert_device(session, recipient)
    apns_server.enqueue_error(410, "Unregistered")

    assert send_push() is PushResult.SENT


def test_user_without_device_is_rejected(send_push, session):
    assert send_push(user_id=insert_user(session).id) is PushResult.REJECTED
