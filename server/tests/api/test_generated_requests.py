"""Requests generated from openapi.json. For a longer run, set EXAMPLES_PER_OPERATION."""

import os
from datetime import timedelta
from uuid import uuid4

import hypothesis
import pytest
import requests
import schemathesis
from hypothesis import strategies
from PIL import Image

from bydusk.clock import get_current_time
from bydusk.models import ContactState, TripPhoto, TripState
from bydusk.trips import transitions
from tests import factories
from tests.processes import SERVER_DIRECTORY
from tests.trips.support import encode_image

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
# /health has no input, and needs a running worker.
OPERATIONS = [result.ok() for result in SCHEMA.exclude(path="/health").get_all_operations()]
CHECKS = [
    schemathesis.checks.not_a_server_error,
    schemathesis.checks.status_code_conformance,
    schemathesis.checks.content_type_conformance,
    schemathesis.checks.response_schema_conformance,
]
HYPOTHESIS_SETTINGS = hypothesis.settings(
    max_examples=int(os.environ.get("EXAMPLES_PER_OPERATION", "10")),
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
# The operations that fail on an overdue trip, each with a state in which it succeeds.
REQUIRED_TRIP_STATES = {
    "DELETE /trips/{trip_id}": TripState.ENDED,
    "POST /status/{token}/reopen": TripState.RESOLVED_REACHED,
    "POST /trips": TripState.ENDED,
}
PHOTO = encode_image(Image.new("RGB", (8, 8)))


def apply_transitions(session, trip, target_state):
    if target_state in (TripState.OVERDUE, TripState.RESOLVED_REACHED):
        transitions.mark_overdue_trips(session)
    match target_state:
        case TripState.RESOLVED_REACHED:
            transitions.record_reached(session, trip.contacts[0], note=None)
        case TripState.ENDED:
            transitions.end_trip(session, trip, get_current_time())
        case TripState.CANCELLED:
            transitions.cancel_trip(session, trip, get_current_time())


class Scenario:
    """A signed-in owner with one trip, that trip's contact, and a second contact link."""

    def __init__(self, session, identity_provider, trip_state, link_state):
        return_at = get_current_time() - timedelta(hours=1)
        owner = factories.insert_user(session)
        self.link = factories.insert_contact_link(session, owner, state=link_state)
        trip_links = [factories.insert_contact_link(session, owner)]
        self.trip = factories.insert_trip(session, owner, trip_links, return_at)
        apply_transitions(session, self.trip, trip_state)
        session.add(TripPhoto(trip_id=self.trip.id, jpeg_bytes=PHOTO))
        factories.insert_position(session, self.trip)
        self._session = session
        self._identity_provider = identity_provider

    def create_auth_headers(self, path):
        # An owner cannot link their own invite.
        is_invite_path = path.startswith("/invites/")
        user = factories.insert_user(self._session) if is_invite_path else self.trip.owner
        return factories.create_auth_headers(self._session, user)

    def build_valid_values(self, path):
        """Return, by parameter or field name, the valid values that the schema cannot express."""
        contact = self.trip.contacts[0]
        sign_in = self._identity_provider.create_session_request("Lena", "lena@example.com")
        trip_payload = factories.create_trip_payload([contact.contact_link])
        trip_fields = ("id", "started_at", "return_at", "time_zone", "contact_link_ids")
        is_invite_path = path.startswith("/invites/")
        return {
            "trip_id": str(self.trip.id),
            "contact_id": str(self.link.id),
            "token": self.link.invite_token if is_invite_path else contact.status_token,
            "contact_link_id": str(contact.contact_link_id),
            "contact_email": f"{uuid4().hex}@example.com",
            "photo": PHOTO,
            "recorded_at": get_current_time().isoformat(),
            **{name: trip_payload[name] for name in trip_fields},
            **sign_in.model_dump(mode="json", include={"provider", "identity_token", "nonce"}),
        }


def substitute_valid_values(data, value, valid_values):
    """Replace about four in five of the generated fields that valid_values names."""
    if isinstance(value, list):
        return [substitute_valid_values(data, item, valid_values) for item in value]
    if not isinstance(value, dict):
        return value
    return {
        name: valid_values[name]
        if name in valid_values and data.draw(strategies.integers(1, 5)) < 5
        else substitute_valid_values(data, item, valid_values)
        for name, item in value.items()
    }


def send_case(client, case, headers):
    """case.call(app=...) would start the lifespan, and keep its worker running after the test."""
    options = case.as_transport_kwargs(str(client.base_url), headers)
    request = requests.Request(**options).prepare()
    return client.request(
        request.method,
        request.url,
        headers={name: value.encode("latin-1") for name, value in request.headers.items()},
        content=request.body,
        follow_redirects=False,
    )


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_requests_get_documented_responses(operation, client, session, identity_provider):
    # Hypothesis starts with the first choice of each strategy, which yields a valid request.
    cases = strategies.one_of(*map(operation.as_strategy, schemathesis.GenerationMode))
    trip_states = [REQUIRED_TRIP_STATES.get(operation.label, TripState.OVERDUE), *TripState]
    status_codes = set()

    @HYPOTHESIS_SETTINGS
    @hypothesis.given(
        case=cases,
        trip_state=strategies.sampled_from(trip_states),
        link_state=strategies.sampled_from(ContactState),
        data=strategies.data(),
    )
    def check_case(case, trip_state, link_state, data):
        scenario = Scenario(session, identity_provider, trip_state, link_state)
        valid_values = scenario.build_valid_values(case.path)
        case.path_parameters = substitute_valid_values(data, case.path_parameters, valid_values)
        case.body = substitute_valid_values(data, case.body, valid_values)

        response = send_case(client, case, scenario.create_auth_headers(case.path))

        status_codes.add(response.status_code)
        case.validate_response(response, checks=CHECKS)

    check_case()

    assert min(status_codes) < 400, "every request was rejected"
