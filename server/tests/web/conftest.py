import pytest

from bydusk.models import Trip
from tests.status.conftest import *  # noqa: F403


@pytest.fixture
def status_page_path(status_path):
    return f"/web{status_path}"


@pytest.fixture
def owner_page_path(session, trip_id):
    return f"/web/trips/{session.get(Trip, trip_id).owner_token}"


@pytest.fixture
def accepted_invite_path(dad):
    return f"/web/invites/{dad.invite_token}"
