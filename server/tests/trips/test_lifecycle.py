"""Compares random sequences of API calls, worker steps and elapsed time with a reference model."""

from datetime import timedelta
from functools import partial

import hypothesis
from hypothesis import strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import delete, select

from bydusk.clock import get_current_time
from bydusk.models import Delivery, DeliveryStatus, Trip, User
from bydusk.worker import enqueue_due_notices
from tests.factories import insert_contact_link, insert_user
from tests.trips.support import TravellerClient, get_status_path

RUNNING_STATES = {"active", "overdue"}
ALERT_KINDS = {"overdue", "overdue_repeat", "help_called", "reopened"}
CLOSING_KINDS_BY_STATE = {"ended": "is_back", "resolved_reached": "reached"}

durations = strategies.sampled_from([timedelta(minutes=count) for count in (200, 0, 15, 45, 1500)])
queue_delays = strategies.sampled_from([timedelta(minutes=count) for count in (0, 10, 300)])
contact_indexes = strategies.integers(0, 9)
trip_options = {
    "grace_min": strategies.sampled_from([0, 15, 120]),
    "send_plan": strategies.booleans(),
    # Random steps alone rarely reach the later states within stateful_step_count.
    "initial_state": strategies.sampled_from(["resolved_reached", "overdue", "active"]),
}


def require_state(*states):
    return precondition(lambda machine: machine.state in states)


class TripLifecycleMachine(RuleBasedStateMachine):
    def __init__(self, client, session, time_machine, run_worker_until_idle):
        super().__init__()
        self.client = client
        self.session = session
        self.time_machine = time_machine
        self.run_worker_until_idle = run_worker_until_idle
        self.traveller = TravellerClient(client, session, insert_user(session))
        self.links = [insert_contact_link(session, self.traveller.user) for _ in range(2)]
        self.state = None

    @property
    def is_past_deadline(self):
        return self.return_at + self.grace <= get_current_time()

    def postpone_return(self, return_at):
        if self.state in RUNNING_STATES and return_at > self.return_at:
            self.return_at = return_at
            if not self.is_past_deadline:
                self.state = "active"

    def post_contact_action(self, contact_index, action):
        link = self.links[contact_index % len(self.links)]
        self.client.post(f"{get_status_path(self.session, self.trip_id, link)}/{action}", json={})
        return link

    def get_sent_kinds(self, link):
        return self.session.scalars(
            select(Delivery.kind)
            .filter_by(trip_id=self.trip_id, contact_link_id=link.id, status=DeliveryStatus.SENT)
            .order_by(Delivery.sequence_number)
        ).all()

    @initialize(**trip_options)
    def start_trip(self, grace_min, send_plan, initial_state):
        self.return_at = get_current_time() + timedelta(minutes=30)
        response = self.traveller.start_trip(
            self.links, return_at=self.return_at, grace_min=grace_min, send_plan=send_plan
        )
        self.trip_id = response.json()["id"]
        self.sent_commands = [response.request]
        self.grace = timedelta(minutes=grace_min)
        self.state = "active"
        self.was_overdue = False
        self.reopenable_until = None
        # The contact whose action set the current state gets no notice about it.
        self.acting_link = None
        self.worker_mode = "sending"
        if initial_state != "active":
            self.advance_time(self.return_at + self.grace - get_current_time())
            self.run_worker_and_verify()
        if initial_state == "resolved_reached":
            self.record_reached(contact_index=0)

    @require_state("ended", "cancelled", "resolved_reached")
    @rule(**trip_options)
    def start_next_trip(self, **options):
        self.send_and_verify_notices()
        self.start_trip(**options)

    @rule(duration=durations)
    def advance_time(self, duration):
        self.time_machine.shift(duration)

    @require_state(*RUNNING_STATES)
    @rule(worker_mode=strategies.sampled_from(["sending", "enqueuing", "stopped"]))
    def set_worker_mode(self, worker_mode):
        self.worker_mode = worker_mode

    def apply_deadline(self):
        if self.state == "active" and self.is_past_deadline:
            self.state = "overdue"
            self.was_overdue = True
            self.acting_link = None

    @rule(lead=durations, queue_delay=queue_delays)
    def extend_trip(self, lead, queue_delay):
        return_at = get_current_time() - queue_delay + lead
        response = self.traveller.extend_trip(self.trip_id, return_at.isoformat())
        if self.state in RUNNING_STATES:
            self.sent_commands.append(response.raise_for_status().request)
        self.postpone_return(return_at)

    @rule(queue_delay=queue_delays)
    def check_in(self, queue_delay):
        checked_in_at = get_current_time() - queue_delay
        response = self.traveller.check_in(self.trip_id, checked_in_at.isoformat())
        self.sent_commands.append(response.raise_for_status().request)
        self.postpone_return(checked_in_at + timedelta(minutes=15))

    @rule(is_cancel=strategies.booleans())
    def end_trip(self, is_cancel):
        send_command = self.traveller.cancel_trip if is_cancel else self.traveller.end_trip
        self.sent_commands.append(send_command(self.trip_id).raise_for_status().request)
        self.reopenable_until = None
        if self.state in RUNNING_STATES:
            self.state = "cancelled" if is_cancel and not self.was_overdue else "ended"
            self.acting_link = None

    @rule(data=strategies.data())
    def replay_command(self, data):
        command_index = data.draw(strategies.integers(0, len(self.sent_commands) - 1))
        self.client.send(self.sent_commands[command_index]).raise_for_status()

    @require_state("overdue")
    @rule(contact_index=contact_indexes)
    def record_help_called(self, contact_index):
        self.post_contact_action(contact_index, "help-called")

    @require_state("overdue")
    @rule(contact_index=contact_indexes)
    def record_reached(self, contact_index):
        self.acting_link = self.post_contact_action(contact_index, "reached")
        self.state = "resolved_reached"
        self.reopenable_until = get_current_time() + timedelta(hours=24)

    @require_state("resolved_reached")
    @rule(contact_index=contact_indexes)
    def reopen_trip(self, contact_index):
        link = self.post_contact_action(contact_index, "reopen")
        if self.reopenable_until and get_current_time() < self.reopenable_until:
            self.state = "overdue"
            self.acting_link = link

    @precondition(lambda self: len(self.links) < 4)
    @require_state(*RUNNING_STATES)
    @rule()
    def add_contact(self):
        self.links.append(insert_contact_link(self.session, self.traveller.user))
        self.traveller.add_contact(self.trip_id, self.links[-1]).raise_for_status()

    @precondition(lambda self: len(self.links) > 1)
    @rule()
    def remove_contact(self):
        self.traveller.remove_contact(self.links.pop(0)).raise_for_status()

    def send_and_verify_notices(self):
        self.run_worker_until_idle()
        self.apply_deadline()
        for link in self.links:
            if link is not self.acting_link:
                self.verify_notices(self.get_sent_kinds(link))

    def verify_notices(self, sent_kinds):
        if not self.was_overdue:
            assert set(sent_kinds) <= {"trip_plan"}
        elif self.state == "overdue":
            assert ALERT_KINDS.intersection(sent_kinds[-1:])
        elif ALERT_KINDS.intersection(sent_kinds):
            assert sent_kinds[-1] == CLOSING_KINDS_BY_STATE.get(self.state, "extended")

    @invariant()
    def run_worker_and_verify(self):
        if self.worker_mode == "sending":
            self.send_and_verify_notices()
        elif self.worker_mode == "enqueuing":
            enqueue_due_notices(self.client.app.state.session_factory)
            self.apply_deadline()
        self.verify_stored_trip()

    def verify_stored_trip(self):
        query = select(Trip.state, Trip.deadline_at, Trip.ended_at.is_(None))
        stored_values = self.session.execute(query.where(Trip.id == self.trip_id)).one()
        is_running = self.state in RUNNING_STATES
        assert stored_values == (self.state, self.return_at + self.grace, is_running)

    def teardown(self):
        try:
            if self.state is not None:
                self.send_and_verify_notices()
        finally:
            self.session.execute(delete(User))
            self.session.commit()


def test_contacts_are_notified_correctly_in_any_command_order(
    client, session, time_machine, run_worker_until_idle
):
    run_state_machine_as_test(
        partial(TripLifecycleMachine, client, session, time_machine, run_worker_until_idle),
        settings=hypothesis.settings(
            max_examples=40,
            stateful_step_count=10,
            derandomize=True,
            deadline=None,
            suppress_health_check=list(hypothesis.HealthCheck),
        ),
    )
