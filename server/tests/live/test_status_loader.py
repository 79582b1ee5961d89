import asyncio

import pytest

from bydusk.live import subscriptions
from bydusk.live.router import render_json_message
from bydusk.live.status_loader import MessageKey, StatusLoader
from tests.queries import count_queries


@pytest.fixture
def start_loads(session_factory, settings, trip):
    def start_loads(count_per_contact):
        loader = StatusLoader(session_factory, settings)
        keys = [MessageKey(contact.status_token, render_json_message) for contact in trip.contacts]
        return [
            asyncio.create_task(loader.load_message(trip.id, key))
            for key in keys * count_per_contact
        ]

    return start_loads


def test_query_count_does_not_grow_with_the_socket_count(engine, start_loads):
    async def load_messages(count_per_contact):
        await asyncio.gather(*start_loads(count_per_contact))

    expected_count = count_queries(engine, lambda: asyncio.run(load_messages(1)))

    assert count_queries(engine, lambda: asyncio.run(load_messages(100))) == expected_count


def test_cancelled_load_does_not_cancel_its_batch(start_loads):
    async def cancel_first_load():
        first_load, second_load = start_loads(1)
        await asyncio.sleep(0)
        first_load.cancel()
        return await second_load

    assert "Maya is out on a trip" in asyncio.run(cancel_first_load())


def test_unchanged_status_is_resent_after_the_refresh_interval(client, trip, monkeypatch):
    monkeypatch.setattr(subscriptions, "REFRESH_INTERVAL_SECONDS", 0.01)

    with (
        client,
        client.websocket_connect(f"/status/{trip.contacts[0].status_token}/live") as socket,
    ):
        first_status, second_status = socket.receive_json(), socket.receive_json()

    assert first_status["generated_at"] != second_status["generated_at"]
