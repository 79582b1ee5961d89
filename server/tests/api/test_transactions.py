from functools import partial

from fastapi.testclient import TestClient

from bydusk.dependencies import DatabaseSession
from bydusk.models import User
from tests.concurrency import run_concurrently


def test_more_requests_than_threads_and_connections_all_succeed(client, owner_headers):
    get_contacts = partial(client.get, "/contacts", headers=owner_headers)

    with client:
        responses = run_concurrently(*[get_contacts] * 150)

    assert {response.status_code for response in responses} == {200}


def test_failed_commit_is_not_reported_as_success(app):
    @app.post("/invalid-row")
    def insert_invalid_row(session: DatabaseSession):
        session.add(User())

    response = TestClient(app, raise_server_exceptions=False).post("/invalid-row")

    assert response.status_code == 500
